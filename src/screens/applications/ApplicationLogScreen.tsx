import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { applicationLogQuery } from '../../state/applications/queries';
import { space } from '../../styles/tokens';
import type { ServerScreenProps } from '../routes';

function toneOf(line: string) {
  if (/\[(error|crit|alert|emerg)\]|\] (error|alert):/i.test(line)) return 'bad';
  return /\[warn(ing)?\]|\] warning:/i.test(line) ? 'warning' : 'text';
}

export function ApplicationLogScreen({ route }: ServerScreenProps<'ApplicationLog'>) {
  const { id, name } = route.params;
  const t = useText();
  const [search, setSearch] = useState('');
  const query = usePanelQuery(applicationLogQuery(id));
  const { data: lines } = query;
  const newestFirst = useMemo(() => {
    const isSought = matcherFor(search);
    return lines === undefined
      ? undefined
      : [...(lines ?? []).entries()].filter(([, line]) => isSought(line)).reverse();
  }, [lines, search]);
  const listing = useLocalPages(query, newestFirst);

  return (
    <Screen
      title={t('applications.log.title')}
      subtitle={name}
      search={{ label: t('applications.log.search'), onSearch: setSearch }}
      onRefresh={query.refetch}
    >
      <List
        query={listing}
        search={search}
        keyOf={([number]) => number}
        renderRow={([, line]) => (
          <Text mono selectable variant="caption" tone={toneOf(line)} style={styles.line}>
            {line}
          </Text>
        )}
        empty={{ icon: 'text-box-outline', title: t('applications.log.empty') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
