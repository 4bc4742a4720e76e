import { posix } from 'node:path';

import { JobError } from '../../helper/job';
import type { Entry } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { requireFolder } from './entries';

export function refuseOtherKinds(machine: Machine, entry: Entry, path: string) {
  const old = machine.disk.lstat(path);
  if (!old) return;
  if ((old.kind === 'folder') !== (entry.kind === 'folder')) throw new JobError('otherKind', { path });
  if (entry.kind !== 'folder') return;
  for (const [name, child] of entry.children) refuseOtherKinds(machine, child, posix.join(path, name));
}

/** Takes what it merges out of a folder `entry`. Returns the paths of the sites' own .user.ini, which stay. */
export function place(machine: Machine, entry: Entry, path: string): string[] {
  const old = machine.disk.lstat(path);
  if (old?.kind === 'folder' && entry.kind === 'folder') {
    return [...entry.children].flatMap(([name, child]) => {
      const kept = place(machine, child, posix.join(path, name));
      if (kept.length === 0) entry.children.delete(name);
      return kept;
    });
  }
  if (old?.owner === 'root' && posix.basename(path) === '.user.ini') return [path];
  requireFolder(machine, posix.dirname(path)).children.set(posix.basename(path), entry);
  return [];
}
