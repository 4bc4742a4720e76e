import { ConnectionDialog } from '../../components/ConnectionDialog';
import { Fact } from '../../components/Fact';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { ftpLoginQuery } from '../../state/ftp/queries';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import type { FtpAccount } from '../../panel/ftp/accounts';
import { hostOf } from '../../panel/servers/address';
import { errorMessage } from '../../utils/errorMessage';

export function FtpConnectionDialog({ account }: { account: FtpAccount }) {
  const t = useText();
  const { data: login, error, isPaused, refetch } = usePanelQuery(ftpLoginQuery(account.id), { gcTime: 0 });
  const host = { label: t('ftp.host'), value: hostOf(useServer().baseUrl) };
  const username = { label: t('ftp.username'), value: account.username };
  const details = login
    ? [
        host,
        { label: t('ftp.port'), value: String(login.port) },
        username,
        { label: t('common.password'), value: login.password, secret: true },
      ]
    : [host, username];

  return (
    <ConnectionDialog title={t('ftp.connection')} details={details} isPartial={!login}>
      {!login && !error && <Notice text={t(isPaused ? 'common.waitingForLink' : 'common.loading')} />}
      {error && <RetryNotice tone="bad" text={errorMessage(error)} onRetry={refetch} />}
      <Fact mono label={t('ftp.path')} value={account.path} />
      {!account.enabled && <Notice tone="warning" text={t('ftp.disabledLogin')} />}
    </ConnectionDialog>
  );
}
