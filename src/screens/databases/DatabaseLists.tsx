import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { List } from '../../components/list/List';
import { SectionTitle } from '../../components/SectionTitle';
import { Segments } from '../../components/Segments';
import { useBackupList } from '../../hooks/backups/useBackupList';
import { useLocalPages } from '../../hooks/panel/useLocalPages';
import { usePanelQuery } from '../../hooks/panel/usePanelQuery';
import { useServerClock } from '../../hooks/panel/useServerClock';
import { t } from '../../locales';
import { useText } from '../../locales/useText';
import type { Backup } from '../../panel/backups/backup';
import { databaseOwner } from '../../panel/backups/owner';
import type { Contents } from '../../panel/databases/jobs/contents';
import type { Database } from '../../panel/databases/list';
import { databaseBackupsQuery, databaseCopiesQuery } from '../../state/backups/queries';
import { contentsQuery } from '../../state/databases/queries';
import { space } from '../../styles/tokens';
import { describeServerZone } from '../../utils/times';
import { BackupsHeading } from '../backups/BackupsHeading';
import { FaultNotice } from '../backups/FaultNotice';
import { ScheduleSwitch } from '../backups/ScheduleSwitch';
import { DatabaseBackupRow } from './DatabaseBackupRow';
import { DatabaseCard } from './DatabaseCard';
import { TableRow, type Table } from './TableRow';

const lists = ['backups', 'tables'] as const;
const objectKinds = ['tables', 'views', 'triggers', 'routines', 'events'] as const;

function describeContents({ tables, counts }: Contents) {
  const all = { ...counts, tables: tables.length };
  return objectKinds
    .filter((kind) => all[kind] > 0)
    .map((kind) => t(`databases.counted.${kind}`, { count: all[kind] }))
    .join(' · ');
}

/** A database's backups or its tables, under its card. */
export function DatabaseLists({
  database,
  refresh,
}: {
  database: Database;
  refresh: () => Promise<unknown>;
}) {
  const t = useText();
  const zone = useServerClock()?.zone;
  const [shown, setShown] = useState<(typeof lists)[number]>('backups');
  const { listing, ...counts } = useBackupList(databaseBackupsQuery(database), databaseCopiesQuery(database));
  const contents = usePanelQuery(contentsQuery(database));
  const largestFirst = useMemo(
    () => contents.data && [...contents.data.tables].sort((one, other) => other.sizeBytes - one.sizeBytes),
    [contents.data],
  );
  const tables = useLocalPages(contents, largestFirst);
  const losses = contents.data?.panelTaskLosses.map((loss) => t(`backups.loss.${loss}`));
  const owner = databaseOwner(database);

  const header = (
    <>
      <DatabaseCard database={database} sizeBytes={contents.data?.sizeBytes} />
      <ScheduleSwitch owner={owner} loss={losses?.join('\n') || undefined} />
      <FaultNotice owner={owner} />
      <View style={styles.choice}>
        <Segments
          label={t('databases.lists.label')}
          choices={lists.map((value) => ({ value, label: t(`databases.lists.${value}`) }))}
          value={shown}
          onChange={setShown}
        />
      </View>
      {shown === 'backups' && <BackupsHeading {...counts} clock={zone && describeServerZone(zone)} />}
      {shown === 'tables' && contents.data?.tables[0] && (
        <SectionTitle>{describeContents(contents.data)}</SectionTitle>
      )}
    </>
  );

  return (
    <List<Backup | Table>
      query={{ ...(shown === 'backups' ? listing : tables), refetch: refresh }}
      header={header}
      keyOf={(item) => ('path' in item ? item.path : item.name)}
      renderRow={(item) =>
        'path' in item ? (
          <DatabaseBackupRow database={database} backup={item} zone={zone} />
        ) : (
          <TableRow table={item} />
        )
      }
      empty={
        shown === 'backups'
          ? { icon: 'archive-outline', title: t('backups.empty'), message: t('backups.emptyHint') }
          : { icon: 'table', title: t('databases.tables.empty'), message: t('databases.tables.emptyHint') }
      }
    />
  );
}

const styles = StyleSheet.create({ choice: { marginHorizontal: space.lg, marginTop: space.md } });
