import { FormDialog } from '../../components/form/FormDialog';
import { PasswordField } from '../../components/form/PasswordField';
import { Text } from '../../components/Text';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { ftpPasswordChange } from '../../state/ftp/changes';
import { useChangeForm } from '../../hooks/panel/useChangeForm';
import { useText } from '../../locales/useText';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { newFtpAccountRule } from '../../panel/ftp/rules';

const rule = newFtpAccountRule.pick({ password: true });

export function FtpPasswordDialog({ account, onDismiss }: { account: FtpAccount; onDismiss: () => void }) {
  const t = useText();
  const generate = usePasswordGenerator();
  const { form, submit, failure } = useChangeForm({
    rule,
    defaults: { password: '' },
    change: ({ password }) => ftpPasswordChange(account, password),
    onDone: onDismiss,
  });

  return (
    <FormDialog
      title={t('ftp.password.title', { name: account.username })}
      submit={{ ...submit, label: t('common.save') }}
      failure={failure}
      onDismiss={onDismiss}
    >
      <Text tone="muted">{t('ftp.password.message', { name: account.username })}</Text>
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('ftp.form.newPassword')}
        hint={t('ftp.form.passwordHint')}
        generate={generate}
        onSubmitEditing={submit.onPress}
      />
    </FormDialog>
  );
}
