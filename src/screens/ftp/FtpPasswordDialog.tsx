import { FormDialog } from '../../components/form/FormDialog';
import { PasswordField } from '../../components/form/PasswordField';
import { Text } from '../../components/Text';
import { usePasswordGenerator } from '../../hooks/app/usePasswordGenerator';
import { ftpPasswordChange } from '../../state/ftp/changes';
import { useChangeForm } from '../../hooks/forms/useChangeForm';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { ftpPasswordHint, newFtpAccountRule } from '../../panel/ftp/rules';

export function FtpPasswordDialog({ account }: { account: FtpAccount }) {
  const t = useText();
  const generate = usePasswordGenerator();
  const { edition } = useServer();
  const form = useChangeForm({
    rule: newFtpAccountRule(edition).pick({ password: true }),
    defaults: { password: '' },
    change: ({ password }) => ftpPasswordChange(account, password),
  });

  return (
    <FormDialog
      title={t('ftp.password.title', { name: account.username })}
      form={form}
      action={t('common.save')}
    >
      <Text tone="muted">{t('ftp.password.message', { name: account.username })}</Text>
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('ftp.form.newPassword')}
        hint={ftpPasswordHint(edition)}
        generate={generate}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
