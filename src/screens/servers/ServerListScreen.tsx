import { useState } from 'react';

import { Fab } from '../../components/Fab';
import { EmptyState } from '../../components/list/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useRefreshOnReturn } from '../../hooks/servers/useRefreshOnReturn';
import { useReachCounts, useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { useFleetNavigation } from '../routes';
import { ServerCards } from './ServerCards';

export function ServerListScreen() {
  const t = useText();
  const navigation = useFleetNavigation();
  const servers = useServers();
  const counts = useReachCounts();
  const { refreshAll } = useFleetActions();
  const [search, setSearch] = useState('');
  useRefreshOnReturn();

  const add = { label: t('servers.add'), onPress: () => navigation.navigate('ServerForm') };
  if (servers.length === 0) {
    return (
      <Screen title={t('servers.title')}>
        <EmptyState
          icon="server-plus"
          title={t('servers.empty')}
          message={t('servers.emptyHint')}
          action={{ ...add, icon: 'plus' }}
        />
      </Screen>
    );
  }

  const summary = (['online', 'offline', 'auth_error'] as const)
    .filter((reach) => counts[reach] > 0)
    .map((reach) => t('servers.count', { count: counts[reach], status: t(`servers.status.${reach}`) }));

  return (
    <Screen
      wide
      title={t('servers.title')}
      subtitle={summary.join(' · ')}
      search={{ label: t('servers.search'), onSearch: setSearch }}
      onRefresh={refreshAll}
      fab={<Fab {...add} showsLabel />}
    >
      <ServerCards search={search} />
    </Screen>
  );
}
