import type { Zone } from 'luxon';
import { memo } from 'react';

import { useDialog } from '../../components/DialogHost';
import { useIsChanging } from '../../hooks/panel/useChanges';
import { useText } from '../../locales/useText';
import type { SiteBackup } from '../../panel/backups/siteBackups';
import type { Site } from '../../panel/sites/sites';
import { siteBackupDeletion } from '../../state/backups/changes';
import { siteBackupTarget } from '../../state/targets';
import { BackupRow } from './BackupRow';
import { SiteRestoreDialog } from './SiteRestoreDialog';
import { describeParts } from './wording';

interface Props {
  site: Site;
  backup: SiteBackup;
  zone: Zone | undefined;
}

export const SiteBackupRow = memo(function SiteBackupRow({ site, backup, zone }: Props) {
  const t = useText();
  const dialog = useDialog();
  const disabled = useIsChanging(siteBackupTarget(site));
  const dumps = backup.dumps.flatMap(({ database: { name }, path }) =>
    path ? { label: t('backups.row.downloadDatabase', { name }), path } : [],
  );

  return (
    <BackupRow
      backup={backup}
      zone={zone}
      parts={describeParts(backup)}
      downloads={
        backup.copyKey ? dumps : [{ label: t('backups.row.downloadFiles'), path: backup.path }, ...dumps]
      }
      folder={backup.copyKey && backup.hasFiles ? backup.path : undefined}
      disabled={disabled}
      onRestore={(sourceName) =>
        dialog.open(<SiteRestoreDialog site={site} backup={backup} sourceName={sourceName} />)
      }
      deletion={(sourceName) => siteBackupDeletion(site, backup, sourceName)}
    />
  );
});
