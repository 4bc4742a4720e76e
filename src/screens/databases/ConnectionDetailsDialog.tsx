import { Button } from '../../components/Button';
import { accessQuery, passwordQuery } from '../../state/databases/queries';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { DatabaseDialogProps } from './dialogs';
import { LoginDialog } from './LoginDialog';
import { WaitingDialog } from './WaitingDialog';

/** The password is read when this opens, and forgotten when it closes. */
export function ConnectionDetailsDialog({ database, onDismiss, onOpen }: DatabaseDialogProps) {
  const t = useText();
  const password = usePanelQuery(passwordQuery(database), { gcTime: 0 });
  const access = usePanelQuery(accessQuery(database), { enabled: false });
  const dialog = { title: t('databases.login.title'), onDismiss };

  if (password.data === undefined) return <WaitingDialog {...dialog} query={password} />;
  return (
    <LoginDialog {...dialog} login={{ ...database, password: password.data }} hosts={access.data?.hosts}>
      <Button
        variant="outlined"
        icon="key-outline"
        label={t('databases.password.action')}
        writes
        onPress={() => onOpen('password')}
      />
    </LoginDialog>
  );
}
