import { useState } from 'react';

import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { useFtpAccounts } from '../../hooks/ftp/useFtpAccounts';
import { useFtpServer } from '../../hooks/ftp/useFtpServer';
import { useText } from '../../locales/useText';
import { joinFacts } from '../../utils/joinFacts';
import { useServerNavigation, type ServerScreenProps } from '../routes';
import { FtpAccountRow } from './FtpAccountRow';
import { FtpServerNotice } from './FtpServerNotice';

export function FtpAccountsScreen({ route }: ServerScreenProps<'FtpAccounts'>) {
  const site = route.params?.site;
  const t = useText();
  const navigation = useServerNavigation();
  const [search, setSearch] = useState('');
  const accounts = useFtpAccounts(search, site);
  const server = useFtpServer();
  const count = !!accounts.total && t('ftp.count', { count: accounts.total });
  const refresh = () => Promise.all([accounts.refetch(), server.refetch()]);
  const emptyStateExplains = server.isMissing && !accounts.total;
  const create = {
    label: t('ftp.create.action'),
    writes: true,
    onPress: () => navigation.navigate('FtpForm', { site }),
  };

  return (
    <Screen
      title={t('ftp.title')}
      subtitle={joinFacts([site?.label, count])}
      search={{ label: t('ftp.search'), onSearch: setSearch }}
      onRefresh={refresh}
      fab={!server.isMissing && accounts.total !== 0 && <Fab {...create} />}
    >
      {!emptyStateExplains && <FtpServerNotice />}
      <List
        query={{ ...accounts, refetch: refresh }}
        search={search}
        keyOf={({ id }) => id}
        renderRow={(account) => <FtpAccountRow account={account} />}
        empty={
          server.isMissing
            ? {
                icon: 'server-off',
                tone: 'warning',
                title: t('ftp.noServer'),
                message: t('ftp.noServerHint'),
              }
            : {
                icon: 'folder-network-outline',
                title: t('ftp.empty'),
                message: t('ftp.emptyHint'),
                action: create,
              }
        }
      />
    </Screen>
  );
}
