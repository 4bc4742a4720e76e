import { memo } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/list/EmptyState';
import { RecyclingList } from '../../components/list/RecyclingList';
import { usePullToRefresh } from '../../components/list/usePullToRefresh';
import { useScreenWidth } from '../../components/screen/useScreenWidth';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { layout } from '../../styles/layout';
import { ServerCard } from './ServerCard';

const NARROWEST_CARD = 330;

/** Memoised, because the header's count changes with every server that answers. */
export const ServerCards = memo(function ServerCards({ search }: { search: string }) {
  const t = useText();
  const servers = useServers();
  const pull = usePullToRefresh(useFleetActions().refreshAll);
  const width = useScreenWidth();
  const isSought = matcherFor(search);
  const matches = servers.filter(({ name, baseUrl }) => isSought(`${name} ${baseUrl}`));

  return (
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
  );
});

const styles = StyleSheet.create({ cards: { ...layout.scrollEnd, paddingHorizontal: 10 } });
