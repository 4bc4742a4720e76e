import { isUsable, type BackupRow } from '../backups/backupRows';
import { filesIn, type Scan, type UsageEntry } from './scan';

export interface ReviewedFile {
  entry: UsageEntry;
  /** The panel's record of it, for a backup that has one. */
  row?: BackupRow;
  /** Its site or database has no later backup that is usable. */
  isNewest?: boolean;
}

/** Largest first. */
export const reviewLogs = (scan: Scan): ReviewedFile[] =>
  filesIn(scan, 'logs')
    .filter(({ bytes }) => bytes > 0)
    .sort((one, other) => other.bytes - one.bytes)
    .map((entry) => ({ entry }));

/** Oldest first. */
export function reviewBackups(scan: Scan, rows: BackupRow[]): ReviewedFile[] {
  const folder = scan.places.backups?.path ?? '';
  const isNewest = (row: BackupRow) =>
    isUsable(row) &&
    !rows.some(
      (other) =>
        other.ownerKind === row.ownerKind &&
        other.ownerId === row.ownerId &&
        other.madeAt > row.madeAt &&
        isUsable(other),
    );

  return filesIn(scan, 'backups')
    .filter(({ path }) => !path.startsWith(`${folder}/file_history/`))
    .sort((one, other) => one.mtime - other.mtime)
    .map((entry) => {
      // The scan has real paths, and the panel's may lead through a link.
      const row = rows.find(({ path }) => path.endsWith(entry.path.slice(folder.length)));
      return { entry, row, isNewest: row && isNewest(row) };
    });
}
