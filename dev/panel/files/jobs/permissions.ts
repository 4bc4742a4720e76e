import { posix } from 'node:path';

import type { Permissions } from '../../../../src/panel/files/permissions';
import { JobError, type ActedJob } from '../../helper/job';
import type { Entry } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { octal, requireEntry, rowOf } from './entries';

const ACCOUNTS = ['root', 'www', 'mysql', 'redis', 'deploy', 'nobody'];

export function readPermissions({ path }: { path: string }, machine: Machine) {
  const { mode, owner, group } = requireEntry(machine, path);
  return { mode: octal(mode), owner, group };
}

/** False if the entry is private, and so did not get all that was asked. */
function change(entry: Entry, params: Permissions) {
  const typedMode = { folder: params.folderMode, file: params.fileMode, link: undefined }[entry.kind];
  const mode = typedMode ? parseInt(typedMode, 8) : entry.mode;
  const { owner = entry.owner, group = entry.group } = params;
  const isPrivate = params.keepPrivate && !(entry.mode & 0o004);
  Object.assign(entry, isPrivate ? { mode: entry.mode & (mode | 0o7000) } : { mode, owner, group });
  return entry.mode === mode && entry.owner === owner && entry.group === group;
}

export async function setPermissions(params: Permissions, machine: Machine, job: ActedJob) {
  const { path, owner, group } = params;
  const top = { name: posix.basename(path), path, entry: requireEntry(machine, path) };
  if (top.entry.kind === 'link') throw new JobError('permissionsOfLink', { name: top.name });
  if (owner && !ACCOUNTS.includes(owner)) throw new JobError('noSuchUser', { name: owner });
  if (group && !ACCOUNTS.includes(group)) throw new JobError('noSuchGroup', { name: group });

  await job.step('entries');
  const inside = params.isRecursive ? machine.disk.walk(path) : [];
  const names = [top, ...inside.filter(({ name, entry }) => name !== '.user.ini' || entry.owner !== 'root')]
    .filter(({ entry }) => !change(entry, params))
    .map((item) => posix.relative(path, item.path) || item.name)
    .sort();
  return { entry: rowOf(machine, path), skipped: { count: names.length, names: names.slice(0, 5) } };
}
