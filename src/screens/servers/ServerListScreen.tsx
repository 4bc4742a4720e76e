import { useState } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions } from 'react-native';

import { Fab } from '../../components/Fab';
import { EmptyState } from '../../components/list/EmptyState';
import { RecyclingList } from '../../components/list/RecyclingList';
import { usePullToRefresh } from '../../components/list/usePullToRefresh';
import { Screen } from '../../components/screen/Screen';
import { DRAWER_WIDTH, useIsWide } from '../../components/screen/useIsWide';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useRefreshOnReturn } from '../../hooks/servers/useRefreshOnReturn';
import { useReachCounts, useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { useFleetNavigation } from '../routes';
import { ServerCard } from './ServerCard';

const NARROWEST_CARD = 330;

export function ServerListScreen() {
  const t = useText();
  const navigation = useFleetNavigation();
  const servers = useServers();
  const counts = useReachCounts();
  const { refreshAll } = useFleetActions();
  const pull = usePullToRefresh(refreshAll);
  const [search, setSearch] = useState('');
  const width = useWindowDimensions().width - (useIsWide() ? DRAWER_WIDTH : 0);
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

  const matches = servers.filter(({ name, baseUrl }) =>
    `${name} ${baseUrl}`.toLowerCase().includes(search.toLowerCase()),
  );
  const summary = (['online', 'offline', 'auth_error'] as const)
    .filter((reach) => counts[reach] > 0)
    .map((reach) => t('servers.count', { count: counts[reach], status: t(`servers.status.${reach}`) }));

  return (
    <Screen
      wide
      title={t('servers.title')}
      subtitle={summary.join(' · ')}
      search={{ label: t('servers.search'), onSearch: setSearch }}
      onRefresh={pull.onRefresh}
      fab={<Fab {...add} showsLabel />}
    >
      <RecyclingList
        data={matches}
        numColumns={Math.max(1, Math.floor(width / NARROWEST_CARD))}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ServerCard
            key={item.id}
            server={item}
            canMoveUp={!search && index > 0}
            canMoveDown={!search && index < servers.length - 1}
          />
        )}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches', { search })} />}
        refreshControl={<RefreshControl {...pull} />}
        contentContainerStyle={styles.cards}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { ...layout.scrollEnd, paddingHorizontal: 10 } });
