import { useMemo, useState } from 'react';

import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { useServerNow } from '../../hooks/panel/useServerClock';
import { useTasks } from '../../hooks/tasks/useTasks';
import { useText } from '../../locales/useText';
import { matcherFor } from '../../panel/client/search';
import { describeServerZone } from '../../utils/times';
import { useServerNavigation } from '../routes';
import { TaskRow } from './TaskRow';

/** A list this short is taken in at a glance, and on a narrow phone the title needs the room. */
const MOST_WITHOUT_SEARCH = 7;

export function TasksScreen() {
  const t = useText();
  const navigation = useServerNavigation();
  const [search, setSearch] = useState('');
  const now = useServerNow(30_000);
  const query = useTasks();
  const { tasks, zone } = query.data ?? {};
  const rows = useMemo(() => {
    const isSought = matcherFor(search);
    return (
      zone &&
      tasks?.filter(({ name, target }) => isSought(`${name} ${target}`)).map((task) => ({ task, zone, now }))
    );
  }, [tasks, zone, now, search]);
  const listing = useLocalPages(query, rows);
  const isSearchable = search !== '' || (tasks?.length ?? 0) > MOST_WITHOUT_SEARCH;
  const add = { label: t('tasks.add.action'), writes: true, onPress: () => navigation.navigate('TaskForm') };

  return (
    <Screen
      title={t('tasks.title')}
      subtitle={tasks && zone && (describeServerZone(zone) ?? t('tasks.count', { count: tasks.length }))}
      search={isSearchable ? { label: t('tasks.search'), onSearch: setSearch } : undefined}
      onRefresh={query.refetch}
      fab={tasks?.length !== 0 && <Fab {...add} />}
    >
      <List
        query={listing}
        search={search}
        keyOf={({ task }) => task.id}
        renderRow={(row) => <TaskRow {...row} />}
        empty={{
          icon: 'calendar-clock-outline',
          title: t('tasks.empty'),
          message: t('tasks.emptyHint'),
          action: add,
        }}
      />
    </Screen>
  );
}
