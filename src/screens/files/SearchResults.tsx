import { StyleSheet, View } from 'react-native';

import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import type { FileEntry } from '../../panel/files/entries';
import { searchLimits, type Search, type SearchResult } from '../../panel/files/search';
import { searchQuery } from '../../state/files/queries';
import { space } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';
import { SearchHitRow } from './SearchHitRow';

/** A search is heavy on the server, so coming back from a hit does not repeat it. */
const FRESH_MS = 5 * 60_000;

function Limits({ result: { limit, unread } }: { result: SearchResult }) {
  const t = useText();
  const { mostHits: most, seconds, largestBytes } = searchLimits;
  return (
    <View style={styles.limits}>
      {limit && <Notice tone="warning" text={t(`files.search.${limit}`, { most, seconds })} />}
      {unread > 0 && (
        <Notice text={t('files.search.unread', { count: unread, size: formatBytes(largestBytes) })} />
      )}
    </View>
  );
}

interface Props {
  search: Search;
  openEntry: (entry: FileEntry, line?: number) => void;
  openFolder: (path: string) => void;
}

export function SearchResults({ search, ...opening }: Props) {
  const t = useText();
  const query = usePanelQuery(searchQuery(search), { staleTime: FRESH_MS, gcTime: FRESH_MS });
  const listing = useLocalPages(query, query.data?.hits);

  return (
    <List
      query={listing}
      keyOf={({ entry }) => entry.path}
      header={query.data && <Limits result={query.data} />}
      renderRow={(hit) => <SearchHitRow hit={hit} text={search.text} {...opening} />}
      empty={{
        icon: 'magnify',
        title: t('common.noMatches', { search: search.text }),
        message: t('common.noMatchesHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  limits: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
