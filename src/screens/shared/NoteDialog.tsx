import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useText } from '../../locales/useText';
import type { NoteEdit } from '../../state/noteEdit';

export function NoteDialog({ title, edit }: { title: string; edit: NoteEdit }) {
  const t = useText();
  const form = useEditForm(edit);

  return (
    <FormDialog title={title} form={form} action={t('common.save')}>
      <FormField
        control={form.control}
        name="note"
        label={t('common.note')}
        autoFocus
        autoCapitalize="sentences"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
