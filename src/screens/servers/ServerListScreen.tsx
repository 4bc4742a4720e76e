import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Fab } from '../../components/Fab';
import { Screen } from '../../components/screen/Screen';
import { useTroubledServers } from '../../hooks/servers/useAlerts';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useRefreshOnReturn } from '../../hooks/servers/useRefreshOnReturn';
import { useReachCounts, useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { useFleetNavigation } from '../routes';
import { ServerCards } from './ServerCards';
import { Welcome } from './Welcome';

export function ServerListScreen() {
  const t = useText();
  const navigation = useFleetNavigation();
  const servers = useServers();
  const troubled = useTroubledServers();
  const counts = useReachCounts();
  const { refreshAll } = useFleetActions();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<'all' | 'troubled'>('all');
  useRefreshOnReturn();

  const add = () => navigation.navigate('ServerForm');
  if (servers.length === 0) return <Welcome onAdd={add} />;

  const hasFilter = servers.length > 1 && !search;
  const isFiltered = hasFilter && filter === 'troubled';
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
      fab={<Fab label={t('servers.add')} onPress={add} showsLabel />}
    >
      {hasFilter && (
        <View role="radiogroup" style={[layout.wrap, layout.margins]}>
          <Chip
            role="radio"
            label={t('servers.filter.all', { total: servers.length })}
            selected={!isFiltered}
            onPress={() => setFilter('all')}
          />
          <Chip
            role="radio"
            label={t('servers.filter.troubled', { total: troubled.length })}
            selected={isFiltered}
            onPress={() => setFilter('troubled')}
          />
        </View>
      )}
      <ServerCards servers={isFiltered ? troubled : servers} search={search} isFiltered={isFiltered} />
    </Screen>
  );
}
