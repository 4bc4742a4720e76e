import { t } from '../../locales';
import type { BackupRow } from '../../panel/backups/backupRows';
import {
  BACKUP_CHECKPOINT,
  backUpSite,
  backupCheckpoint,
  deleteSiteBackup,
  findBackupOutcome,
} from '../../panel/sites/backups';
import type { Site } from '../../panel/sites/sites';
import type { Change, Resumer } from '../../runtime/change';
import { queryKeys } from '../queryKeys';

const listsOfBackups = ({ id }: Pick<Site, 'id'>) => [queryKeys.sitePart(id, 'backups'), queryKeys.siteRows];

/** Apart from the site's own, so that a site can be stopped while it is being packed. */
export const siteBackupTarget = ({ id }: Pick<Site, 'id'>) => `site-backup:${id}`;

export const siteBackup = (site: Pick<Site, 'id' | 'label'>): Change => ({
  target: siteBackupTarget(site),
  title: t('sites.backups.job', { name: site.label }),
  run: (panel, job) => backUpSite(panel, site, job),
  done: () => t('sites.backups.done', { name: site.label }),
  refresh: listsOfBackups(site),
  long: true,
});

export const siteBackupResumer: Resumer = {
  kind: BACKUP_CHECKPOINT,
  resume(data) {
    const checkpoint = backupCheckpoint.parse(data);
    return { ...siteBackup(checkpoint), run: (panel) => findBackupOutcome(panel, checkpoint) };
  },
};

export const siteBackupDeletion = (site: Site, backup: BackupRow): Change => ({
  target: `backup:${backup.id}`,
  title: t('sites.remove.job', { name: backup.fileName }),
  confirm: {
    title: t('sites.backups.deleteQuestion'),
    message: t('sites.backups.deleteMessage', { name: backup.fileName }),
    action: t('common.delete'),
    destructive: true,
  },
  run: (panel) => deleteSiteBackup(panel, site, backup),
  done: () => t('sites.remove.done', { name: backup.fileName }),
  refresh: listsOfBackups(site),
});
