import type { Zone } from 'luxon';
import { memo } from 'react';

import { Button } from '../../components/Button';
import { backupDeletion } from '../../state/databases/changes';
import { useDatabaseJobs } from '../../hooks/databases/useDatabaseJobs';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { type Backup } from '../../panel/databases/backups';
import type { Database } from '../../panel/databases/list';
import { databaseTarget } from '../../state/targets';
import { formatExact, formatWhen } from '../../utils/times';
import { BackupFileRow } from '../shared/BackupFileRow';

interface Props {
  database: Database;
  backup: Backup;
  zone: Zone | undefined;
}

export const BackupRow = memo(function BackupRow({ database, backup, zone }: Props) {
  const { id, path, madeAt, isMissing } = backup;
  const t = useText();
  const start = useStartChange();
  const jobs = useDatabaseJobs();
  const disabled = useIsChanging(databaseTarget(database));

  const when = formatWhen(madeAt, zone);
  const time = formatExact(madeAt, zone);
  const label = t(id === null ? 'databases.source.safetyCopy' : 'databases.source.backup', { time });
  const isBeforeRestore = backup.isSafetyCopy;
  const isUnsound = backup.hasFailed;

  return (
    <BackupFileRow
      backup={isBeforeRestore || isUnsound ? { ...backup, note: '' } : backup}
      title={isBeforeRestore ? t('databases.backups.beforeRestore', { when }) : when}
      name={label}
      icon={isBeforeRestore ? 'shield-check-outline' : undefined}
      flaw={isUnsound ? t('databases.backups.failedCheck') : undefined}
      deletion={{ disabled, onPress: () => start(backupDeletion(database, backup, label)) }}
      button={
        !isMissing && (
          <Button
            variant="text"
            label={t('databases.restore.safe.action')}
            spokenLabel={t('databases.restore.spoken', { source: label })}
            writes
            disabled={disabled}
            onPress={() => jobs.restore(database, { label, path, isUnsound })}
          />
        )
      }
    />
  );
});
