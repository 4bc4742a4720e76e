import { EmptyState } from '../../components/list/EmptyState';
import { List } from '../../components/list/List';
import { Loaded } from '../../components/list/Loaded';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { backupsQuery, databaseQuery } from '../../state/databases/queries';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useRefresh } from '../../hooks/panel/useRefresh';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { useText } from '../../locales/useText';
import { queryKeys } from '../../state/queryKeys';
import { describeServerZone } from '../../utils/times';
import type { ServerScreenProps } from '../routes';
import { BackupRow } from './BackupRow';
import { DatabaseCard } from './DatabaseCard';
import { DatabaseMenu } from './DatabaseMenu';
import { ScheduleSwitch } from './ScheduleSwitch';

export function DatabaseDetailScreen({ route: { params } }: ServerScreenProps<'DatabaseDetail'>) {
  const t = useText();
  const backups = usePanelQuery(backupsQuery(params));
  const row = usePanelQuery(databaseQuery(params));
  const pages = useLocalPages(backups, backups.data);
  const zone = useServerClock()?.zone;
  const [refreshDatabase, refreshTasks] = [useRefresh(queryKeys.databases), useRefresh(queryKeys.tasks)];

  const database = row.data === undefined ? params.listed : row.data;
  const refresh = () => Promise.all([refreshDatabase(), refreshTasks()]);

  function body() {
    if (!database) {
      return (
        <Loaded query={{ ...row, refetch: refresh }}>
          {() => (
            <EmptyState
              icon="database-off-outline"
              tone="muted"
              title={t('databases.gone', { name: params.name })}
            />
          )}
        </Loaded>
      );
    }
    const count = backups.data?.length ?? 0;
    const header = (
      <>
        <DatabaseCard database={database} />
        <ScheduleSwitch database={database} />
        {count > 0 && <SectionTitle>{t('databases.backups.count', { count })}</SectionTitle>}
      </>
    );
    return (
      <List
        query={{ ...pages, refetch: refresh }}
        header={header}
        keyOf={({ id, path }) => id ?? path}
        renderRow={(backup) => <BackupRow database={database} backup={backup} zone={zone} />}
        empty={{
          icon: 'archive-outline',
          title: t('databases.backups.empty'),
          message: t('databases.backups.emptyHint'),
        }}
      />
    );
  }

  return (
    <Screen
      title={params.name}
      subtitle={zone && describeServerZone(zone)}
      onRefresh={refresh}
      actions={database && <DatabaseMenu database={database} />}
    >
      {body()}
    </Screen>
  );
}
