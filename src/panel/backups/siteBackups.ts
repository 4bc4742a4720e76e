import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import { listAllDatabases, type DatabaseRef } from '../databases/list';
import { canRestore, deleteBackupRow, fromRow, fromSafetyCopy, type Backup, type RowRef } from './backup';
import { dumpIdsIn, listBackupRows } from './backupRows';
import { readSiteCopies, removeSiteCopy, type SiteRef } from './siteJobs';

export interface Dump {
  database: DatabaseRef;
  /** Null where it is inside the site's archive. */
  path: string | null;
  sizeBytes: number;
  row?: RowRef;
}

export interface SiteBackup extends Backup {
  hasFiles: boolean;
  dumps: Dump[];
  /** Names a safety copy, whose files are a folder and not an archive. */
  copyKey?: string;
}

export async function listSiteBackups(panel: Panel, site: SiteRef): Promise<SiteBackup[]> {
  const [rows, databases] = await Promise.all([
    listBackupRows(panel, 'site', site.id),
    listAllDatabases(panel),
  ]);
  const linked = databases
    .filter(({ siteId }) => siteId === site.id)
    .map(({ id, name }) => ({ id, name }))
    .sort((one, other) => one.id - other.id);

  async function dumpsOf(database: DatabaseRef) {
    const usable = (await listBackupRows(panel, 'database', database.id)).filter(canRestore);
    return usable.map((row) => ({ database, path: row.path, sizeBytes: row.sizeBytes, row }));
  }
  const hasDumps = rows.some(({ fileName }) => dumpIdsIn(fileName).length > 0);
  const allDumps = hasDumps ? (await Promise.all(linked.map(dumpsOf))).flat() : [];

  return rows.map((row) => {
    const dumps: Dump[] = row.fileName.startsWith(`full_${site.name}_`)
      ? linked.slice(0, 1).map((database) => ({ database, path: null, sizeBytes: 0 }))
      : allDumps.filter((dump) => dumpIdsIn(row.fileName).includes(dump.row.id));
    const sizeBytes = dumps.reduce((sum, dump) => sum + dump.sizeBytes, row.sizeBytes);
    return { ...fromRow(row), sizeBytes, hasFiles: true, dumps };
  });
}

export async function listSiteCopies(panel: Panel, site: SiteRef): Promise<SiteBackup[]> {
  return (await readSiteCopies(panel, site)).map(
    ({ key, madeAt, expiresAt, filesPath, sizeBytes, dump }) => ({
      ...fromSafetyCopy({
        path: filesPath ?? dump?.path ?? '',
        fileName: '',
        sizeBytes: (sizeBytes ?? 0) + (dump?.sizeBytes ?? 0),
        madeAt,
        expiresAt,
      }),
      hasFiles: filesPath !== null,
      dumps: dump ? [dump] : [],
      copyKey: key,
    }),
  );
}

/** The archive goes first: a dump that is left over is still listed with its database. */
export async function deleteSiteBackup(
  panel: Panel,
  job: Job,
  site: SiteRef,
  backup: SiteBackup,
): Promise<Changed> {
  if (backup.copyKey) await removeSiteCopy(panel, job, site, backup.copyKey);
  let verified = true;
  for (const { row } of [backup, ...backup.dumps]) {
    if (row && !(await deleteBackupRow(panel, row)).verified) verified = false;
  }
  return { verified };
}
