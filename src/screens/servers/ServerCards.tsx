import { memo } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { RecyclingList } from '../../components/list/RecyclingList';
import { usePullToRefresh } from '../../components/list/usePullToRefresh';
import { useScreenWidth } from '../../components/screen/useScreenWidth';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { matcherFor } from '../../panel/client/search';
import type { Server } from '../../storage/servers';
import { layout } from '../../styles/layout';
import { FleetMatches } from './FleetMatches';
import { NothingTroubled } from './NothingTroubled';
import { ServerCard } from './ServerCard';

const NARROWEST_CARD = 330;

interface Props {
  servers: Server[];
  search: string;
  /** Only the servers that need attention are given. */
  isFiltered: boolean;
}

/** Memoised, because the header's count changes with every server that answers. */
export const ServerCards = memo(function ServerCards({ servers, search, isFiltered }: Props) {
  const pull = usePullToRefresh(useFleetActions().refreshAll);
  const width = useScreenWidth();
  const isSought = matcherFor(search);
  const matches = servers.filter(({ name, baseUrl }) => isSought(`${name} ${baseUrl}`));
  const showsAll = !search && !isFiltered;

  return (
    <RecyclingList
      data={matches}
      numColumns={Math.max(1, Math.floor(width / NARROWEST_CARD))}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ServerCard
          key={item.id}
          server={item}
          canMoveUp={showsAll && index > 0}
          canMoveDown={showsAll && index < servers.length - 1}
        />
      )}
      ListEmptyComponent={isFiltered ? <NothingTroubled /> : null}
      ListFooterComponent={search ? <FleetMatches search={search} hasServers={matches.length > 0} /> : null}
      refreshControl={<RefreshControl {...pull} />}
      contentContainerStyle={styles.cards}
    />
  );
});

const styles = StyleSheet.create({ cards: { ...layout.scrollEnd, paddingHorizontal: 10 } });
