import { posix } from 'node:path';

import { describe, JobError, type ActedJob } from '../../helper/job';
import { sizeOf } from '../../machine/entries';
import type { Machine } from '../../machine/machine';

export const octal = (mode: number) => mode.toString(8).padStart(3, '0');

export function rowOf({ disk }: Machine, path: string) {
  const [entry, target] = [disk.lstat(path), disk.stat(path)];
  return {
    name: posix.basename(path),
    linkTarget: entry?.kind === 'link' ? entry.target : null,
    isDir: target?.kind === 'folder',
    sizeBytes: target ? sizeOf(target) : 0,
    modifiedAt: (target?.mtime ?? 0) * 1000,
    perms: octal((target?.mode ?? 0) & 0o777),
    owner: target?.owner ?? '',
  };
}

export function requireEntry({ disk }: Machine, path: string) {
  const entry = disk.lstat(path);
  if (!entry) throw new JobError('notFound', { path });
  return entry;
}

export function requireFolder(machine: Machine, path: string) {
  const entry = requireEntry(machine, machine.disk.realPath(path));
  if (entry.kind !== 'folder') throw new JobError('notFolder', { path });
  return entry;
}

export function requireFile(machine: Machine, path: string) {
  const entry = requireEntry(machine, machine.disk.realPath(path));
  if (entry.kind !== 'file') throw new JobError('notFile', { path });
  return entry;
}

export function requireFree({ disk }: Machine, path: string) {
  if (disk.lstat(path)) throw new JobError('exists', { path });
}

/** What is made in a folder takes its owner and group. */
export function ownerIn(machine: Machine, folder: string) {
  const { owner, group } = requireFolder(machine, folder);
  return { owner, group };
}

export function makeFolders(machine: Machine, path: string) {
  if (machine.disk.exists(path)) return;
  makeFolders(machine, posix.dirname(path));
  machine.disk.makeFolder(path, ownerIn(machine, posix.dirname(path)));
}

/** A test can hold the job at the step `items`, or after the first item at `next`. */
export async function inTurn<Item>(job: ActedJob, items: Item[], act: (item: Item) => unknown) {
  const total = items.length;
  for (const [done, item] of items.entries()) {
    try {
      if (done < 2) await job.step(done === 0 ? 'items' : 'next', 0, total);
      act(item);
    } catch (error) {
      if (done === 0) throw error;
      return { done, total, stop: describe(error) };
    }
  }
  return { done: total, total, stop: null };
}
