import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { noteChange } from '../../hooks/databases/changes';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { useText } from '../../locales/useText';
import { noteRule } from '../../panel/client/rules';
import type { DatabaseDialogProps } from './dialogs';

const rule = z.object({ note: noteRule });

export function NoteDialog({ database, onDismiss }: DatabaseDialogProps) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { note: database.note },
    change: ({ note }) => noteChange(database, note),
    onDone: onDismiss,
  });
  return (
    <FormDialog
      title={t('databases.note.title', { name: database.name })}
      submit={{ ...submit, label: t('common.save') }}
      failure={failure}
      onDismiss={onDismiss}
    >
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
