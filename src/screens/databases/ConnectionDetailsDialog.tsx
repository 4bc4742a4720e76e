import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogHost';
import type { Database } from '../../panel/databases/list';
import { accessQuery, passwordQuery } from '../../state/databases/queries';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { LoginDialog } from './LoginDialog';
import { PasswordDialog } from './PasswordDialog';
import { WaitingDialog } from './WaitingDialog';

/** The password is read when this opens, and forgotten when it closes. */
export function ConnectionDetailsDialog({ database }: { database: Database }) {
  const t = useText();
  const { replace } = useDialog();
  const password = usePanelQuery(passwordQuery(database), { gcTime: 0 });
  const access = usePanelQuery(accessQuery(database), { enabled: false });
  const title = t('databases.login.title');

  if (password.data === undefined) return <WaitingDialog title={title} query={password} />;
  return (
    <LoginDialog title={title} login={{ ...database, password: password.data }} hosts={access.data?.hosts}>
      <Button
        variant="outlined"
        icon="key-outline"
        label={t('databases.password.action')}
        writes
        onPress={() => replace(<ChangePasswordDialog database={database} />)}
      />
    </LoginDialog>
  );
}

/** Ends on the connection details, from which the new password can be copied. */
export function ChangePasswordDialog({ database }: { database: Database }) {
  const { replace } = useDialog();
  return (
    <PasswordDialog
      database={database}
      onDone={() => replace(<ConnectionDetailsDialog database={database} />)}
    />
  );
}
