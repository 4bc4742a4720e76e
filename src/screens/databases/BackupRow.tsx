import type { Zone } from 'luxon';

import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Warning } from '../../components/Warning';
import { useServices } from '../../hooks/app/useRuntime';
import { backupDeletion, databaseTarget } from '../../hooks/databases/changes';
import { useDatabaseJobs } from '../../hooks/databases/useDatabaseJobs';
import { fileDownload } from '../../hooks/files/download';
import { useIsChanging, useStartChange } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import { backupMarks, type Backup } from '../../panel/databases/backups';
import type { Database } from '../../panel/databases/list';
import { parentOf } from '../../panel/files/paths';
import { formatBytes } from '../../utils/sizes';
import { formatExact, formatWhen } from '../../utils/times';
import { useServerNavigation } from '../routes';

interface Props {
  database: Database;
  backup: Backup;
  zone: Zone | undefined;
}

export function BackupRow({ database, backup, zone }: Props) {
  const { id, path, fileName, sizeBytes, madeAt, note, isMissing } = backup;
  const t = useText();
  const navigation = useServerNavigation();
  const { files } = useServices();
  const start = useStartChange();
  const jobs = useDatabaseJobs();
  const isChanging = useIsChanging(databaseTarget(database));

  const label = t(id === null ? 'databases.source.safetyCopy' : 'databases.source.backup', {
    time: formatExact(madeAt, zone),
  });
  const isBeforeRestore = note === backupMarks.beforeRestore;
  const isUnsound = note === backupMarks.failedCheck;
  const trouble = isMissing
    ? t('databases.backups.missing')
    : isUnsound
      ? t('databases.backups.failedCheck')
      : null;
  const when = formatWhen(madeAt, zone);

  return (
    <Row
      icon={trouble ? 'archive-alert-outline' : isBeforeRestore ? 'shield-check-outline' : 'archive-outline'}
      iconTone={trouble ? 'bad' : undefined}
      title={isBeforeRestore ? t('databases.backups.beforeRestore', { when }) : when}
      wraps
      detail={
        <>
          <Text variant="caption" tone="muted" oneLine>
            {!isMissing && `${formatBytes(sizeBytes)} · `}
            <Text variant="caption" tone="muted" mono>
              {fileName}
            </Text>
          </Text>
          {trouble !== null && <Warning tone="bad" text={trouble} />}
          {note !== '' && !isBeforeRestore && !isUnsound && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {note}
            </Text>
          )}
        </>
      }
      controls={
        <>
          {!isMissing && (
            <Button
              look="text"
              label={t('databases.restore.safe.action')}
              spokenLabel={t('databases.restore.spoken', { source: label })}
              writes
              disabled={isChanging}
              onPress={() => jobs.restore(database, { label, path })}
            />
          )}
          <ActionMenu
            key={path}
            name={label}
            actions={[
              !isMissing && {
                label: t('databases.backups.download'),
                icon: 'download-outline',
                onPress: () => start(fileDownload(files, path)),
              },
              !isMissing && {
                label: t('databases.backups.showInFiles'),
                icon: 'folder-outline',
                onPress: () => navigation.push('Files', { path: parentOf(path) }),
              },
              {
                label: t('databases.deleteBackup.action'),
                icon: 'trash-can-outline',
                destructive: true,
                writes: true,
                disabled: isChanging,
                onPress: () => start(backupDeletion(database, backup, label)),
              },
            ]}
          />
        </>
      }
    />
  );
}
