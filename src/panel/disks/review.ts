import { isUsable, type BackupRow } from '../backups/backupRows';
import { nameOf } from '../files/paths';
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

const ownerOf = ({ ownerKind, ownerId }: BackupRow) => `${ownerKind} ${ownerId}`;

/** Oldest first. */
export function reviewBackups(scan: Scan, rows: BackupRow[]): ReviewedFile[] {
  const folder = scan.places.backups?.path ?? '';
  const latest = new Map<string, number>();
  const named = new Map<string, BackupRow[]>();
  for (const row of rows) {
    if (isUsable(row)) latest.set(ownerOf(row), Math.max(row.madeAt, latest.get(ownerOf(row)) ?? 0));
    if (!named.get(nameOf(row.path))?.push(row)) named.set(nameOf(row.path), [row]);
  }

  return filesIn(scan, 'backups')
    .filter(({ path }) => !path.startsWith(`${folder}/file_history/`))
    .sort((one, other) => one.mtime - other.mtime)
    .map((entry) => {
      // The scan has real paths, and the panel's may lead through a link.
      const row = named
        .get(nameOf(entry.path))
        ?.find(({ path }) => path.endsWith(entry.path.slice(folder.length)));
      return { entry, row, isNewest: row && isUsable(row) && row.madeAt === latest.get(ownerOf(row)) };
    });
}
