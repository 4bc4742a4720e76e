import { memo } from 'react';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useFetchAhead } from '../../hooks/panel/useFetchAhead';
import { useText } from '../../locales/useText';
import { databaseOwner } from '../../panel/backups/owner';
import { backupStatus, type BackupFacts } from '../../panel/backups/status';
import type { Database } from '../../panel/databases/list';
import { databaseBackupsQuery } from '../../state/backups/queries';
import { databaseBackup } from '../../state/databases/backup';
import { accessQuery, databaseQuery } from '../../state/databases/queries';
import { databaseTarget } from '../../state/targets';
import { joinFacts } from '../../utils/joinFacts';
import { formatBytes } from '../../utils/sizes';
import { formatAgo } from '../../utils/times';
import { useServerNavigation } from '../routes';

interface Props {
  database: Database;
  sizeBytes: number | undefined;
  /** Undefined while they load, and null if they could not be read. */
  facts: BackupFacts | null | undefined;
}

function BackupSummary({ database, facts }: Omit<Props, 'sizeBytes'>) {
  const t = useText();
  if (!facts) return t(facts === null ? 'backups.unchecked' : 'common.loading');
  const { usable, fault } = backupStatus(facts, databaseOwner(database));
  if (!fault) return t('backups.summary', { count: usable.length, ago: formatAgo(usable[0]?.madeAt ?? 0) });
  return (
    <>
      {usable.length > 0 && `${t('backups.count', { count: usable.length })} · `}
      <Text variant="caption" tone={fault === 'failed' ? 'bad' : 'warning'}>
        {t(`backups.fault.${fault}`)}
      </Text>
    </>
  );
}

export const DatabaseRow = memo(function DatabaseRow({ database, sizeBytes, facts }: Props) {
  const { id, name, username, note, isRemote } = database;
  const t = useText();
  const navigation = useServerNavigation();
  const { thenOpen } = useFetchAhead();
  const start = useStartChange();
  const isChanging = useIsChanging(databaseTarget(database));
  // The panel's web pages fill the note in with the name.
  const about = [
    username && t('databases.userNamed', { username }),
    isRemote && t('databases.remote'),
    note !== name && note,
  ];
  const open = () =>
    thenOpen([databaseBackupsQuery(database), databaseQuery(database), accessQuery(database)], () =>
      navigation.navigate('DatabaseDetail', { id, name, listed: database }),
    );

  return (
    <Row
      icon="database-outline"
      title={name}
      busy={isChanging}
      onPress={open}
      detail={
        <>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {joinFacts(about)}
          </Text>
          <Text variant="caption" tone="muted">
            {sizeBytes !== undefined && `${formatBytes(sizeBytes)} · `}
            <BackupSummary database={database} facts={facts} />
          </Text>
        </>
      }
      controls={
        <Button
          variant="text"
          label={t('backups.backUp.short')}
          spokenLabel={t('backups.backUp.title', { name })}
          writes
          needsHelper
          disabled={isChanging}
          onPress={() => start(databaseBackup(database))}
        />
      }
    />
  );
});
