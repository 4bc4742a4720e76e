import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { useChangeForm } from '../../../hooks/forms/useChangeForm';
import { useText } from '../../../locales/useText';
import { shown } from '../../../panel/files/names';
import { typedNameRule } from '../../../panel/files/rules';
import type { Change } from '../../../runtime/change';

interface Props {
  title: string;
  action: string;
  folder: string;
  current?: string;
  change: (name: string) => Change;
}

export function NameDialog({ title, action, folder, current = '', change }: Props) {
  const t = useText();
  const form = useChangeForm({
    rule: z.object({ name: typedNameRule.refine((name) => name !== current, t('files.rename.same')) }),
    defaults: { name: current },
    change: ({ name }) => change(name),
  });

  return (
    <FormDialog title={title} form={form} action={action}>
      <FormField
        control={form.control}
        name="name"
        label={t('files.name')}
        hint={t('files.create.inFolder', { folder: shown(folder) })}
        mono
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
