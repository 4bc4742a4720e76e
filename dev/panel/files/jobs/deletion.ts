import { posix } from 'node:path';

import { JobError, type ActedJob } from '../../helper/job';
import { sizeOf } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { binItems, moveToBin } from '../recycleBin';
import { hasRecycleBin } from '../state';
import { inTurn, makeFolders, requireEntry, rowOf } from './entries';

interface Deletion {
  folder: string;
  items: { name: string; isDir: boolean }[];
  toBin: boolean;
}

export function deleteEntries({ folder, items, toBin }: Deletion, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  const pathOf = (name = '') => posix.join(disk.realPath(folder), name);
  if (!items.some(({ name }) => disk.lstat(pathOf(name)))) requireEntry(machine, pathOf(items[0]?.name));

  return inTurn(job, items, ({ name, isDir }) => {
    const entry = disk.lstat(pathOf(name));
    if (!entry) return null;
    if ((entry.kind === 'folder') !== isDir) throw new JobError('fileChanged', { name });
    if (toBin) return moveToBin(machine, pathOf(name));
    disk.remove(pathOf(name));
    return null;
  });
}

export function listBin({ search, most }: { search: string; most: number }, machine: Machine) {
  const words = search.toLowerCase().split(/\s+/);
  const found = binItems(machine).filter(({ path }) =>
    words.every((word) => path.toLowerCase().includes(word)),
  );
  const items = found.slice(0, most).map(({ id, path, entry, deletedAt }) => ({
    id,
    path,
    isDir: entry.kind === 'folder',
    sizeBytes: sizeOf(entry),
    deletedAt,
  }));
  return { isOn: hasRecycleBin(machine), total: found.length, items };
}

export async function restore(
  { ids, replace }: { ids: string[]; replace: boolean },
  machine: Machine,
  job: ActedJob,
) {
  const { disk } = machine;
  const all = binItems(machine);
  const items = ids.flatMap((id) => all.find((item) => item.id === id) ?? []);
  const taken = items.filter(({ path }) => !replace && disk.lstat(path));

  const batch = await inTurn(
    job,
    items.filter((item) => !taken.includes(item)),
    ({ path, place }) => {
      makeFolders(machine, posix.dirname(path));
      if (disk.lstat(path)) moveToBin(machine, path);
      disk.move(place, path);
      return { folder: posix.dirname(path), entry: rowOf(machine, path) };
    },
  );
  return { ...batch, taken: taken.map(({ id, path }) => ({ id, path })) };
}

export async function purge({ ids }: { ids: string[] | null }, machine: Machine, job: ActedJob) {
  const items = binItems(machine).filter(({ id }) => ids?.includes(id) ?? true);
  const { done, stop } = await inTurn(job, items, ({ place }) => machine.disk.remove(place));
  return { count: done.length, total: items.length, stop };
}
