import { posix } from 'node:path';

import type { Area } from '../area';
import { binItems, RECYCLE_BIN } from '../files/recycleBin';
import { hasRecycleBin } from '../files/state';
import { JobError } from '../helper/job';
import { type Entry, sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { INODES, usedInodesOf } from '../system/volumes';

const BLOCK_BYTES = 4096;
const SCAN_MS = 1200;

interface ScanParams {
  path: string;
  places: Record<string, string>;
  programFolders: string[];
}

interface Counted {
  path: string;
  isDir: boolean;
  bytes: number;
  files: number;
  mtime: number;
}

const blocksOf = (entry: Entry) =>
  entry.kind === 'link' ? 0 : Math.ceil(sizeOf(entry) / BLOCK_BYTES) * BLOCK_BYTES;

/** An entry's total, followed by those of all that is inside it on the same disk. */
function count(machine: Machine, path: string, entry: Entry): [Counted, ...Counted[]] {
  const skipped = [RECYCLE_BIN, '/proc', '/run', ...machine.profile.disks.map((disk) => disk.path)];
  const children = entry.kind === 'folder' ? machine.disk.list(path) : [];
  const inside = children
    .filter((child) => !skipped.includes(child.path))
    .map((child) => count(machine, child.path, child.entry));
  const sum = (of: 'bytes' | 'files') => inside.reduce((total, [child]) => total + child[of], 0);
  const own = {
    path,
    isDir: entry.kind === 'folder',
    bytes: blocksOf(entry) + sum('bytes'),
    files: 1 + sum('files'),
    mtime: entry.mtime,
  };
  return [own, ...inside.flat()];
}

function entryAt({ disk }: Machine, path: string) {
  const entry = disk.lstat(path);
  if (!entry) throw new JobError('notFound', { path });
  return entry;
}

export const disks: Area = {
  jobs: {
    async 'disks.scan'({ path, places, programFolders }: ScanParams, machine, job) {
      const all = count(machine, path, entryAt(machine, path));
      const [top, ...entries] = all;
      await job.step('scanning', SCAN_MS, top.bytes, { files: top.files });
      const found = Object.entries(places).map(([name, place]) => [
        name,
        all.find((one) => one.path === place),
      ]);
      return { top, entries, places: Object.fromEntries(found), programFolders, unreadable: 0 };
    },

    'disks.summary'({ path }: { path: string }, machine) {
      const volume = machine.profile.disks.find((disk) => disk.path === path) ?? machine.profile.disks[0];
      if (!volume) throw new JobError('notFound', { path });
      const totalBytes = volume.sizeGB * 2 ** 30;
      const usedBytes = Math.round((totalBytes * volume.usedPct) / 100);
      const binned = volume.path === '/' ? binItems(machine) : [];
      const bytes = binned.reduce(
        (total, { place, entry }) => total + count(machine, place, entry)[0].bytes,
        0,
      );
      return {
        totalBytes,
        usedBytes,
        freeBytes: totalBytes - usedBytes,
        inodes: INODES,
        usedInodes: usedInodesOf(volume),
        bin: { isOn: hasRecycleBin(machine), items: binned.length, bytes, databaseBytes: 0 },
        held: { bytes: 0, program: '' },
      };
    },

    'disks.empty_log'({ path }: { path: string }, machine, job) {
      const entry = entryAt(machine, path);
      if (entry.kind !== 'file') throw new JobError('notFile', { path });
      if (entry.bytes.includes(0)) throw new JobError('notTextLog', { name: posix.basename(path) });
      job.commit();
      machine.disk.write(path, '');
      return { freedBytes: blocksOf(entry) };
    },
  },

  seed({ disk, profile }) {
    for (const { path } of profile.disks) disk.makeFolder(path);
  },
};
