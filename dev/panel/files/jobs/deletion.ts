import { posix } from 'node:path';

import type { Deletion } from '../../../../src/panel/files/deletion';
import type { BinSelection } from '../../../../src/panel/files/recycleBin';
import { JobError, type ActedJob } from '../../helper/job';
import { sizeOf } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { binItems, moveToBin } from '../recycleBin';
import { hasRecycleBin } from '../state';
import { inTurn, makeFolders, requireEntry, rowOf } from './entries';

interface Selected {
  selection: BinSelection | null;
}

function selectedItems(machine: Machine, { selection }: Selected) {
  if (!selection) return binItems(machine);
  const { count, from, to } = selection;
  return binItems(machine)
    .filter(({ path }) => (count === 1 ? path : posix.dirname(path)) === selection.path)
    .filter(({ deletedAt }) => deletedAt >= from && deletedAt <= to);
}

export async function deleteEntries({ folder, items, toBin }: Deletion, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  const pathOf = (name = '') => posix.join(disk.realPath(folder), name);
  if (!items.some(({ name }) => disk.lstat(pathOf(name)))) requireEntry(machine, pathOf(items[0]?.name));

  const ids = new Set<string>();
  const batch = await inTurn(job, items, ({ name, isDir }) => {
    const entry = disk.lstat(pathOf(name));
    if (entry && (entry.kind === 'folder') !== isDir) throw new JobError('fileChanged', { name });
    if (entry && toBin) ids.add(moveToBin(machine, pathOf(name)));
    else disk.remove(pathOf(name));
  });
  const binned = binItems(machine).filter(({ id }) => ids.has(id));
  const [last, first] = [binned[0], binned.at(-1)];
  if (!first || !last) return { ...batch, binned: null };
  const path = first === last ? first.path : pathOf();
  return { ...batch, binned: { path, count: ids.size, from: first.deletedAt, to: last.deletedAt } };
}

export function listBin(params: Selected & { search: string; most: number }, machine: Machine) {
  const words = params.search.toLowerCase().split(/\s+/);
  const found = selectedItems(machine, params).filter(({ path }) =>
    words.every((word) => path.toLowerCase().includes(word)),
  );
  const items = found.slice(0, params.most).map(({ path, entry, deletedAt }) => ({
    path,
    isDir: entry.kind === 'folder',
    sizeBytes: sizeOf(entry),
    deletedAt,
  }));
  return { isOn: hasRecycleBin(machine), total: found.length, items };
}

export async function restore(params: Selected & { replace: boolean }, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  const items = selectedItems(machine, params);
  const taken = items.filter(({ path }) => !params.replace && disk.lstat(path));
  const free = items.filter((item) => !taken.includes(item));

  const batch = await inTurn(job, free, ({ path, place }) => {
    makeFolders(machine, posix.dirname(path));
    if (disk.lstat(path)) moveToBin(machine, path);
    disk.move(place, path);
  });
  const rows = free
    .slice(0, batch.done)
    .map(({ path }) => ({ folder: posix.dirname(path), entry: rowOf(machine, path) }));
  return { ...batch, rows, taken: taken.map(({ path }) => posix.basename(path)).sort() };
}

export const purge = (params: Selected, machine: Machine, job: ActedJob) =>
  inTurn(job, selectedItems(machine, params), ({ place }) => machine.disk.remove(place));
