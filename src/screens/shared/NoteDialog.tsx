import { z } from 'zod';

import { FormDialog } from '../../components/form/FormDialog';
import { FormField } from '../../components/form/FormField';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useText } from '../../locales/useText';
import { noteRule } from '../../panel/client/rules';
import type { Change } from '../../runtime/change';

const rule = z.object({ note: noteRule });

interface Props {
  title: string;
  note: string;
  change: (note: string) => Change;
}

export function NoteDialog({ title, note, change }: Props) {
  const t = useText();
  const form = useChangeForm({
    rule,
    defaults: { note },
    change: (values) => change(values.note),
  });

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
