import { posix } from 'node:path';

import { JobError } from '../../helper/job';
import type { Entry } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { requireFolder } from './entries';

interface Link {
  path: string;
  target: string;
}

/** Refuses a folder that meets a file. Returns the links to folders that a merge would follow. */
export function checkPlace(machine: Machine, entry: Entry, path: string): Link[] {
  const { disk } = machine;
  const old = disk.lstat(path);
  if (!old || (old.kind !== 'folder' && entry.kind !== 'folder')) return [];
  if (entry.kind !== 'folder' || disk.stat(path)?.kind !== 'folder')
    throw new JobError('otherKind', { path });
  const target = disk.realPath(path);
  const inner = [...entry.children].flatMap(([name, child]) =>
    checkPlace(machine, child, posix.join(target, name)),
  );
  return old.kind === 'link' && entry.children.size > 0 ? [{ path, target }, ...inner] : inner;
}

export function requireAgreedLinks(links: Link[], agreedTargets: string[]) {
  if (links.some(({ target }) => !agreedTargets.includes(target)))
    throw new JobError('linkedFolders', { links });
}

/** Takes what it merges out of a folder `entry`. Returns the paths of the sites' own .user.ini, which stay. */
export function place(machine: Machine, entry: Entry, path: string): string[] {
  const old = machine.disk.lstat(path);
  if (old && entry.kind === 'folder') {
    return [...entry.children].flatMap(([name, child]) => {
      const kept = place(machine, child, posix.join(machine.disk.realPath(path), name));
      if (kept.length === 0) entry.children.delete(name);
      return kept;
    });
  }
  if (old?.owner === 'root' && posix.basename(path) === '.user.ini') return [path];
  requireFolder(machine, posix.dirname(path)).children.set(posix.basename(path), entry);
  return [];
}
