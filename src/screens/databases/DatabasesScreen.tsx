import { useState } from 'react';

import { Fab } from '../../components/Fab';
import { List } from '../../components/list/List';
import { Screen } from '../../components/screen/Screen';
import { backupFactsQuery } from '../../state/backups/queries';
import { databaseSizesQuery, databasesQuery } from '../../state/databases/queries';
import { usePanelPages } from '../../hooks/panel/usePanelPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useText } from '../../locales/useText';
import { useServerNavigation } from '../routes';
import { DatabaseRow } from './DatabaseRow';

export function DatabasesScreen() {
  const t = useText();
  const navigation = useServerNavigation();
  const [search, setSearch] = useState('');
  const databases = usePanelPages(databasesQuery(search));
  const facts = usePanelQuery(backupFactsQuery);
  // Opening the helper's socket would hold up the rows.
  const sizes = usePanelQuery(databaseSizesQuery, { enabled: Boolean(databases.total) });
  const refresh = () => Promise.all([databases.refetch(), facts.refetch(), sizes.refetch()]);
  const create = {
    label: t('databases.create.action'),
    writes: true,
    onPress: () => navigation.navigate('CreateDatabase'),
  };

  return (
    <Screen
      title={t('databases.title')}
      subtitle={databases.total ? t('databases.count', { count: databases.total }) : undefined}
      search={{ label: t('databases.search'), onSearch: setSearch }}
      onRefresh={refresh}
      fab={(databases.total !== 0 || search !== '') && <Fab {...create} />}
    >
      <List
        query={{ ...databases, refetch: refresh }}
        search={search}
        keyOf={({ id }) => id}
        renderRow={(database) => (
          <DatabaseRow
            database={database}
            sizeBytes={sizes.data?.[database.id]}
            facts={facts.error || (facts.isPaused && !facts.data) ? null : facts.data}
          />
        )}
        empty={{
          icon: 'database-outline',
          title: t('databases.empty'),
          message: t('databases.emptyHint'),
          action: create,
        }}
      />
    </Screen>
  );
}
