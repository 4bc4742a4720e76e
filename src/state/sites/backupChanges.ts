import { msg, t } from '../../locales';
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
import { siteBackupTarget } from '../targets';

const listsOfBackups = ({ id }: Pick<Site, 'id'>) => [queryKeys.sitePart(id, 'backups'), queryKeys.siteRows];

export const siteBackup = (site: Pick<Site, 'id' | 'label'>): Change => ({
  touches: [siteBackupTarget(site)],
  title: msg('sites.backups.job', { name: site.label }),
  run: (panel, job) => backUpSite(panel, site, job),
  done: () => msg('sites.backups.done', { name: site.label }),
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
  touches: [`backup:${backup.id}`],
  title: msg('sites.remove.job', { name: backup.fileName }),
  confirm: {
    title: t('sites.backups.deleteQuestion'),
    message: t('sites.backups.deleteMessage', { name: backup.fileName }),
    action: t('common.delete'),
    destructive: true,
  },
  run: (panel) => deleteSiteBackup(panel, site, backup),
  done: () => msg('sites.remove.done', { name: backup.fileName }),
  refresh: listsOfBackups(site),
});
