import { posix } from 'node:path';

import type { Machine } from '../../machine/machine';
import { hasRecycleBin } from '../state';
import { ownerIn, requireFree, rowOf } from './entries';

export function create({ path, isDir }: { path: string; isDir: boolean }, machine: Machine) {
  const owner = ownerIn(machine, posix.dirname(path));
  requireFree(machine, path);
  if (isDir) machine.disk.makeFolder(path, owner);
  else machine.disk.write(path, '', owner);
  return rowOf(machine, path);
}

export function list(
  { path, search, most }: { path: string; search: string; most: number },
  machine: Machine,
) {
  if (machine.disk.stat(path)?.kind !== 'folder') return { folder: null };
  const found = machine.disk
    .list(path)
    .filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));
  const entries = found.slice(0, most).map((item) => rowOf(machine, item.path));
  return { folder: { entries, total: found.length, hasRecycleBin: hasRecycleBin(machine) } };
}
