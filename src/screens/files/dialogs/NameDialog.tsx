import { z } from 'zod';

import { FormDialog } from '../../../components/form/FormDialog';
import { FormField } from '../../../components/form/FormField';
import { useChangeForm } from '../../../hooks/panel/useChangeForm';
import { useText } from '../../../locales/useText';
import type { Change } from '../../../runtime/change';

interface Props {
  title: string;
  action: string;
  folder: string;
  current?: string;
  rule: z.ZodType<string, string>;
  change: (name: string) => Change;
  onDismiss: () => void;
}

export function NameDialog({ title, action, folder, current = '', rule, change, onDismiss }: Props) {
  const t = useText();
  const { form, submit, failure } = useChangeForm({
    rule: z.object({ name: rule.refine((name) => name !== current, t('files.rename.same')) }),
    defaults: { name: current },
    change: ({ name }) => change(name),
    onDone: onDismiss,
  });

  return (
    <FormDialog title={title} submit={{ ...submit, label: action }} failure={failure} onDismiss={onDismiss}>
      <FormField
        control={form.control}
        name="name"
        label={t('files.name')}
        hint={t('files.create.inFolder', { folder })}
        mono
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submit.onPress}
      />
    </FormDialog>
  );
}
