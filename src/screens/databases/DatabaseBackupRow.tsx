import type { Zone } from 'luxon';
import { memo } from 'react';

import { useDialog } from '../../components/DialogHost';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { Backup } from '../../panel/backups/backup';
import type { Database } from '../../panel/databases/list';
import { databaseBackupDeletion } from '../../state/backups/changes';
import { databaseTarget } from '../../state/targets';
import { BackupRow } from '../backups/BackupRow';
import { RestoreDialog } from './RestoreDialog';

interface Props {
  database: Database;
  backup: Backup;
  zone: Zone | undefined;
}

export const DatabaseBackupRow = memo(function DatabaseBackupRow({ database, backup, zone }: Props) {
  const { path } = backup;
  const t = useText();
  const dialog = useDialog();
  const disabled = useIsChanging(databaseTarget(database));

  return (
    <BackupRow
      backup={backup}
      zone={zone}
      downloads={[{ label: t('backups.row.download'), path }]}
      disabled={disabled}
      onRestore={(sourceName) =>
        dialog.open(<RestoreDialog database={database} path={path} sourceName={sourceName} />)
      }
      deletion={(sourceName) => databaseBackupDeletion(database, backup, sourceName)}
    />
  );
});
