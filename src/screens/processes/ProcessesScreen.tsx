import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { processesQuery } from '../../state/processes/queries';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { layout } from '../../styles/layout';
import type { ServerScreenProps } from '../routes';
import { ProcessRow } from './ProcessRow';

export function ProcessesScreen({ route }: ServerScreenProps<'Processes'>) {
  const t = useText();
  const [sortBy, setSortBy] = useState(route.params?.sortBy ?? 'cpuPct');
  const [search, setSearch] = useState('');
  const query = usePanelQuery(processesQuery);
  const { data: processes } = query;
  const sorted = useMemo(() => {
    const isSought = matcherFor(search);
    return processes
      ?.filter(({ name, user, pid }) => isSought(`${name} ${user} ${pid}`))
      .sort((a, b) => b[sortBy] - a[sortBy]);
  }, [processes, search, sortBy]);
  const listing = useLocalPages(query, sorted);

  return (
    <Screen
      title={t('processes.title')}
      subtitle={processes && t('processes.count', { count: processes.length })}
      search={{ label: t('processes.search'), onSearch: setSearch }}
      onRefresh={query.refetch}
    >
      <View style={layout.aboveContent}>
        <Segments
          label={t('processes.sortBy')}
          value={sortBy}
          onChange={setSortBy}
          choices={[
            { value: 'cpuPct', label: t('overview.cpu') },
            { value: 'memoryPct', label: t('overview.memory') },
          ]}
        />
      </View>
      <List
        query={listing}
        search={search}
        keyOf={({ pid }) => pid}
        renderRow={(process) => <ProcessRow process={process} percent={process[sortBy]} />}
        empty={{ icon: 'chip', title: t('processes.empty') }}
      />
    </Screen>
  );
}
