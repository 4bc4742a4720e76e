import { z } from 'zod';

import { t } from '../../locales';
import { listBackupRows, type BackupRow } from '../backups/backupRows';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { verified } from '../client/verified';
import { checkWhole } from '../files/fileJob';
import { writeSite, type Site } from './sites';

export const listSiteBackups = (panel: Panel, { id }: Pick<Site, 'id'>) => listBackupRows(panel, 'site', id);

export const BACKUP_TRAIL = 'site-backup';
export const backupTrail = z.object({ id: z.number(), label: z.string(), newestBefore: z.number() });
type Trail = z.infer<typeof backupTrail>;

/** The panel adds a row and reports success even when it could not write the archive. */
const findNewBackup = async (panel: Panel, trail: Trail) =>
  (await listSiteBackups(panel, trail)).find(({ id, sizeBytes }) => id > trail.newestBefore && sizeBytes > 0);

export async function backUpSite(panel: Panel, { id, label }: Pick<Site, 'id' | 'label'>, job: Job) {
  const [newest] = await listSiteBackups(panel, { id });
  const trail = { id, label, newestBefore: newest?.id ?? 0 };
  await job.leaveTrail(BACKUP_TRAIL, trail);
  let backup: BackupRow | undefined;
  await verified({
    send: () => panel.write('/site?action=ToBackup', { id }, { pace: 'long' }),
    readBack: async () => (backup = await findNewBackup(panel, trail)) !== undefined,
    noEffect: t('sites.backups.notMade'),
  });
  return backup ? checkWhole(panel, backup.path) : { verified: false };
}

/** With no row yet, the panel may still be packing. */
export async function findBackupOutcome(panel: Panel, trail: Trail) {
  const backup = await findNewBackup(panel, trail);
  if (!backup) throw new PanelError('unknown', t('sites.backups.notListedYet', { name: trail.label }));
  return checkWhole(panel, backup.path);
}

export const deleteSiteBackup = (panel: Panel, site: Site, backup: BackupRow) =>
  verified({
    send: () => writeSite(panel, 'DelBackup', { id: backup.id }),
    readBack: async () => !(await listSiteBackups(panel, site)).some(({ id }) => id === backup.id),
  });
