import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { useText } from '../../locales/useText';
import { noteRule } from '../../panel/client/rules';
import type { Change } from '../../runtime/change';

const rule = z.object({ note: noteRule });

interface Props {
  title: string;
  note: string;
  change: (note: string) => Change;
  onDismiss: () => void;
}

export function NoteDialog({ note, change, ...dialog }: Props) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { note },
    change: (values) => change(values.note),
    onDone: dialog.onDismiss,
  });

  return (
    <FormDialog {...dialog} submit={{ ...submit, label: t('common.save') }} failure={failure}>
      <FormField
        control={form.control}
        name="note"
        label={t('common.note')}
        autoFocus
        autoCapitalize="sentences"
        onSubmitEditing={submit.onPress}
      />
    </FormDialog>
  );
}
