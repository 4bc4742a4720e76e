import { EmptyState } from '../../components/list/EmptyState';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useText } from '../../locales/useText';
import { databaseQuery } from '../../state/databases/queries';
import { queryKeys } from '../../state/queryKeys';
import type { ServerScreenProps } from '../routes';
import { DatabaseLists } from './DatabaseLists';
import { DatabaseMenu } from './DatabaseMenu';

export function DatabaseDetailScreen({ route: { params } }: ServerScreenProps<'DatabaseDetail'>) {
  const t = useText();
  const row = usePanelQuery(databaseQuery(params));
  const refresh = useRefresh(queryKeys.backups, queryKeys.databases, queryKeys.tasks);
  const database = row.data === undefined ? params.listed : row.data;

  return (
    <Screen
      title={params.name}
      onRefresh={refresh}
      actions={database && <DatabaseMenu database={database} />}
    >
      {database ? (
        <DatabaseLists database={database} refresh={refresh} />
      ) : (
        <Loaded query={{ ...row, refetch: refresh }}>
          {() => (
            <EmptyState
              icon="database-off-outline"
              tone="muted"
              title={t('databases.gone', { name: params.name })}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
