import { z } from 'zod';

import { msg } from '../../locales';
import { listBackupRows, type BackupRow } from '../backups/backupRows';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { writeAndVerify } from '../client/writeAndVerify';
import { writeSite, type Site } from './sites';

export const listSiteBackups = (panel: Panel, { id }: Pick<Site, 'id'>) => listBackupRows(panel, 'site', id);

export const BACKUP_CHECKPOINT = 'site-backup';
export const backupCheckpoint = z.object({ id: z.number(), label: z.string(), newestBefore: z.number() });
type Checkpoint = z.infer<typeof backupCheckpoint>;

/** The panel adds a row and reports success even when it could not write the archive. */
const findNewBackup = async (panel: Panel, checkpoint: Checkpoint) =>
  (await listSiteBackups(panel, checkpoint)).find(
    ({ id, sizeBytes }) => id > checkpoint.newestBefore && sizeBytes > 0,
  );

export async function backUpSite(panel: Panel, { id, label }: Pick<Site, 'id' | 'label'>, job: Job) {
  const [newest] = await listSiteBackups(panel, { id });
  const checkpoint = { id, label, newestBefore: newest?.id ?? 0 };
  await job.saveCheckpoint(BACKUP_CHECKPOINT, checkpoint);
  let backup: BackupRow | undefined;
  await writeAndVerify({
    send: () => panel.write('/site?action=ToBackup', { id }, { pace: 'long' }),
    readBack: async () => (backup = await findNewBackup(panel, checkpoint)) !== undefined,
    noEffect: msg('sites.backups.notMade'),
  });
  return { verified: backup !== undefined };
}

/** With no row yet, the panel may still be packing. */
export async function findBackupOutcome(panel: Panel, checkpoint: Checkpoint) {
  const backup = await findNewBackup(panel, checkpoint);
  if (!backup) throw new PanelError('unknown', msg('sites.backups.notListedYet', { name: checkpoint.label }));
  return { verified: true };
}

export const deleteSiteBackup = (panel: Panel, site: Site, backup: BackupRow) =>
  writeAndVerify({
    send: () => writeSite(panel, 'DelBackup', { id: backup.id }),
    readBack: async () => !(await listSiteBackups(panel, site)).some(({ id }) => id === backup.id),
  });
