import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { useChangeForm } from '../../../hooks/forms/useChangeForm';
import { useText } from '../../../locales/useText';
import type { Change } from '../../../runtime/change';

interface Props {
  title: string;
  action: string;
  folder: string;
  current?: string;
  rule: z.ZodType<string, string>;
  change: (name: string) => Change;
}

export function NameDialog({ title, action, folder, current = '', rule, change }: Props) {
  const t = useText();
  const form = useChangeForm({
    rule: z.object({ name: rule.refine((name) => name !== current, t('files.rename.same')) }),
    defaults: { name: current },
    change: ({ name }) => change(name),
  });

  return (
    <FormDialog title={title} form={form} action={action}>
      <FormField
        control={form.control}
        name="name"
        label={t('files.name')}
        hint={t('files.create.inFolder', { folder })}
        mono
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
