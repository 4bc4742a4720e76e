import { listBackupRows, type BackupRow } from '../backups/backupRows';
import type { Panel } from '../client/panel';
import { sendNote } from '../client/table';
import { writeAndVerify } from '../client/writeAndVerify';
import { deleteEntries } from '../files/deletion';
import { unwatchedJob } from '../files/jobs';
import { nameOf, parentOf } from '../files/paths';
import { findFolder, statPath } from '../files/listing';
import { findDatabase, type DatabaseRef } from './list';

/** Notes that we leave on the panel's rows, where its web pages show them too. */
export const backupMarks = { beforeRestore: 'before restore', failedCheck: 'failed its check' };

export interface Backup extends Omit<BackupRow, 'id'> {
  /** Null for a safety copy, which is only a file. */
  id: number | null;
}

export const safetyFolder = (name: string) => `/www/backup/pilotlight/${name}`;

async function listSafetyCopies(panel: Panel, database: DatabaseRef): Promise<Backup[]> {
  const entries = (await findFolder(panel, safetyFolder(database.name), '.sql.gz'))?.entries ?? [];
  // A remote database has none: these belong to a local one of the same name.
  if (entries.length > 0 && (await findDatabase(panel, database))?.isRemote) return [];
  return entries
    .filter((entry) => !entry.isDir && entry.name.endsWith('.sql.gz'))
    .map(({ name: fileName, path, sizeBytes, modifiedAt }) => ({
      id: null,
      fileName,
      path,
      sizeBytes,
      madeAt: modifiedAt,
      note: backupMarks.beforeRestore,
      ownerKind: 'database' as const,
      ownerId: database.id,
      isInCloud: false,
      isSafetyCopy: true,
      hasFailed: false,
      isMissing: false,
    }));
}

/** The panel's backups and our safety copies together, newest first. */
export async function listBackups(panel: Panel, { id, name }: DatabaseRef): Promise<Backup[]> {
  const [rows, copies] = await Promise.all([
    listBackupRows(panel, 'database', id),
    listSafetyCopies(panel, { id, name }),
  ]);
  // Two aaPanel backups of the same second share one file, so deleting the "spare" would lose both.
  const byPath = new Map([...copies, ...rows].map((backup) => [backup.path, backup]));
  return [...byPath.values()].sort((one, other) => other.madeAt - one.madeAt);
}

/** The mark is only a label, so a failure to set it stops nothing. */
export const markBackup = (panel: Panel, { id }: BackupRow, mark: keyof typeof backupMarks) =>
  sendNote(panel, 'backup', id, backupMarks[mark]).catch(() => undefined);

export function deleteBackup(panel: Panel, database: DatabaseRef, { id, path }: Backup) {
  if (id === null) {
    return writeAndVerify({
      send: () =>
        deleteEntries(
          panel,
          { folder: parentOf(path), items: [{ name: nameOf(path), isDir: false }], toBin: true },
          unwatchedJob(),
        ),
      readBack: async () => (await statPath(panel, path)) === null,
    });
  }
  return writeAndVerify({
    send: () => panel.write('/database?action=DelBackup', { id }),
    readBack: async () =>
      (await listBackupRows(panel, 'database', database.id)).every((row) => row.id !== id),
  });
}
