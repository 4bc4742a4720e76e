import { z } from 'zod';

import { mysqlPaths } from '../applications/mainProcess';
import type { Panel } from '../client/panel';
import { isWithin, parentOf } from '../files/paths';
import { defineJob, helperRead } from '../helper';
import { knownSetup } from '../system/setup';

const SITE_LOGS = '/www/wwwlogs';
const PROGRAMS = '/www/server';

const entrySchema = z.object({
  path: z.string(),
  isDir: z.boolean(),
  /** In blocks on the disk, not the lengths of files. */
  bytes: z.number(),
  /** The inodes that it uses, its own included. */
  files: z.number(),
  mtime: z.number(),
});

const scanSchema = z
  .object({
    top: entrySchema,
    /** Only the largest, and the folders with the most files. */
    entries: z.array(entrySchema),
    /** Those that are on this disk. */
    places: z.object({ logs: entrySchema.optional(), backups: entrySchema.optional() }),
    /** The real paths of the panel's programs and of MySQL's data, which may have been moved. */
    programFolders: z.array(z.string()),
    unreadable: z.number(),
  })
  .transform((scan) => ({ ...scan, scannedAt: Date.now() }));

export type UsageEntry = z.infer<typeof entrySchema>;
export type Scan = z.infer<typeof scanSchema>;
export type Place = keyof Scan['places'];
export type Measure = 'bytes' | 'files';
export type Amount = Record<Measure, number>;

const scanJob = defineJob({ name: 'disks.scan', result: scanSchema });

interface ScanOptions {
  signal?: AbortSignal;
  onProgress?: (counted: Amount) => void;
}

/** Counts all that is under a folder on its own disk, apart from the recycle bin. */
export async function scanFolder(panel: Panel, path: string, { signal, onProgress }: ScanOptions = {}) {
  const [{ backupPath }, { dataFolder }] = await Promise.all([knownSetup(panel), mysqlPaths(panel)]);
  const places = { logs: SITE_LOGS, backups: backupPath };
  return helperRead(
    panel,
    scanJob,
    { path, places, programFolders: [PROGRAMS, dataFolder] },
    {
      signal,
      onProgress: ({ done, data }) => onProgress?.({ bytes: done ?? 0, files: Number(data.files) }),
    },
  );
}

/** A folder's listed entries, largest first, and what the rest of it adds up to. */
export function levelOf({ top, entries }: Scan, path: string, measure: Measure) {
  const folder = [top, ...entries].find((entry) => entry.path === path) ?? { bytes: 0, files: 1 };
  const listed = entries
    .filter((entry) => parentOf(entry.path) === path)
    .sort(
      (one, other) =>
        other[measure] - one[measure] || other.bytes - one.bytes || (one.path < other.path ? -1 : 1),
    );
  const unlisted = (of: Measure) =>
    Math.max(
      0,
      listed.reduce((left, entry) => left - entry[of], folder[of]),
    );
  return { listed, rest: { bytes: unlisted('bytes'), files: Math.max(0, unlisted('files') - 1) } };
}

export function filesIn({ entries, places }: Scan, place: Place) {
  const folder = places[place];
  return folder ? entries.filter(({ path, isDir }) => !isDir && isWithin(path, folder.path)) : [];
}

/** The scan as it would be after an entry has been deleted, or a file emptied. */
export function afterFreeing(scan: Scan, freed: UsageEntry, how: 'deleted' | 'emptied'): Scan {
  const files = how === 'deleted' ? freed.files : 0;
  const shrunk = (entry: UsageEntry) =>
    isWithin(freed.path, entry.path)
      ? { ...entry, bytes: Math.max(0, entry.bytes - freed.bytes), files: entry.files - files }
      : entry;
  const { logs, backups } = scan.places;
  return {
    ...scan,
    top: shrunk(scan.top),
    entries: scan.entries.filter(({ path }) => how === 'emptied' || !isWithin(path, freed.path)).map(shrunk),
    places: { logs: logs && shrunk(logs), backups: backups && shrunk(backups) },
  };
}
