import { StyleSheet, View } from 'react-native';

import { List } from '../../components/list/List';
import { Notice } from '../../components/Notice';
import type { FileSearch } from '../../hooks/files/useFileSearch';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useText } from '../../locales/useText';
import type { FileEntry } from '../../panel/files/entries';
import { searchLimits, type SearchResult } from '../../panel/files/search';
import { space } from '../../styles/tokens';
import { formatBytes } from '../../utils/sizes';
import { SearchHitRow } from './SearchHitRow';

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
  search: FileSearch;
  openEntry: (entry: FileEntry, line?: number) => void;
  openFolder: (path: string) => void;
}

export function SearchResults({ search: { query, text }, ...opening }: Props) {
  const t = useText();
  const listing = useLocalPages(query, query.data?.hits);

  return (
    <List
      query={listing}
      keyOf={({ entry }) => entry.path}
      header={query.data && <Limits result={query.data} />}
      renderRow={(hit) => <SearchHitRow hit={hit} text={text} {...opening} />}
      empty={{
        icon: 'magnify',
        title: t('common.noMatches', { search: text }),
        message: t('common.noMatchesHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  limits: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
