import type { ReactNode } from 'react';

import { ConnectionDialog } from '../../components/ConnectionDialog';
import { useServer } from '../../hooks/panel/useServer';
import { useText } from '../../locales/useText';
import { LOCALHOST } from '../../panel/databases/rules';
import { hostOf } from '../../panel/servers/address';

interface Props {
  title: string;
  login: { name: string; username: string; password: string; isRemote?: boolean };
  /** From where the user may connect. */
  hosts?: string[];
  children?: ReactNode;
}

export function LoginDialog({ login, hosts = [], ...dialog }: Props) {
  const t = useText();
  const { baseUrl } = useServer();
  const isOpen = hosts.some((host) => host !== LOCALHOST);
  const addresses = [
    { label: t('databases.login.host'), value: LOCALHOST },
    ...(isOpen ? [{ label: t('databases.login.outsideHost'), value: hostOf(baseUrl) }] : []),
  ];
  return (
    <ConnectionDialog
      {...dialog}
      details={[
        ...(login.isRemote ? [] : addresses),
        { label: t('databases.login.database'), value: login.name },
        { label: t('databases.user'), value: login.username },
        { label: t('common.password'), value: login.password, secret: true },
      ]}
    />
  );
}
