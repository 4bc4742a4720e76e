import { z } from 'zod';

import { t } from '../../locales';
import { PanelError } from '../client/errors';
import { numeric, optionalText, text } from '../client/fields';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { readTablePage, readWholeTable } from '../client/table';
import { verified } from '../client/verified';
import { writeSite, type Site } from './sites';

const backupRow = z
  .object({ id: numeric, name: text, filename: text, size: numeric.catch(0), addtime: optionalText })
  .transform((row) => ({ id: row.id, name: row.name, path: row.filename, sizeBytes: row.size, madeAt: row.addtime }));

export type SiteBackup = z.infer<typeof backupRow>;

const backupsOf = (siteId: number) => ({ table: 'backup', type: 0, search: siteId });

export const listSiteBackups = (panel: Panel, siteId: number, page: number) =>
  readTablePage(panel, backupsOf(siteId), backupRow, page);

export const BACKUP_TRAIL = 'site-backup';
export const backupTrail = z.object({ id: z.number(), label: z.string(), newestBefore: z.number() });

/** The panel adds a row and reports success even when it could not write the archive. */
async function hasNewBackup(panel: Panel, { id, newestBefore }: z.infer<typeof backupTrail>) {
  const { rows } = await listSiteBackups(panel, id, 1);
  return rows.some((backup) => backup.id > newestBefore && backup.sizeBytes > 0);
}

export async function backUpSite(panel: Panel, { id, label }: Pick<Site, 'id' | 'label'>, job: Job) {
  const { rows } = await listSiteBackups(panel, id, 1);
  const trail = { id, label, newestBefore: rows[0]?.id ?? 0 };
  await job.leaveTrail(BACKUP_TRAIL, trail);
  return verified({
    send: () => panel.write('/site?action=ToBackup', { id }, { pace: 'long' }),
    readBack: () => hasNewBackup(panel, trail),
    noEffect: t('sites.backups.notMade'),
  });
}

/** With no row yet, the panel may still be packing. */
export async function findBackupOutcome(panel: Panel, trail: z.infer<typeof backupTrail>) {
  if (!(await hasNewBackup(panel, trail))) throw new PanelError('unknown');
  return { verified: true };
}

export const deleteSiteBackup = (panel: Panel, site: Site, { id }: SiteBackup) =>
  verified({
    send: () => writeSite(panel, 'DelBackup', { id }),
    readBack: async () => !(await readWholeTable(panel, backupsOf(site.id), backupRow)).some((row) => row.id === id),
  });
