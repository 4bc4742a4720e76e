import { posix } from 'node:path';

import type { DateTime } from 'luxon';

import type { Handler } from '../area';
import { orCrash } from '../core/call';
import { success } from '../core/replies';
import { packMembers } from '../files/archiveFormats';
import { JobError } from '../helper/job';
import { clone, type Entry } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { type Site, sitesOf } from '../sites/state';

/** The folder that each archive was made from, with the owners, modes and claimed sizes that its bytes lack. */
const folders = new WeakMap<Buffer, Entry>();

export function writeArchive({ disk }: Machine, root: string, path: string) {
  const folder = disk.stat(root);
  if (!folder) return;
  const members = disk
    .walk(root)
    .flatMap(({ path: inner, entry }) =>
      entry.kind === 'file' ? [[posix.relative(root, inner), entry.bytes]] : [],
    );
  const bytes = packMembers(Object.fromEntries(members), path.endsWith('.zip') ? 'zip' : 'tar.gz');
  folders.set(bytes, clone(folder));
  disk.write(path, bytes, {
    mode: 0o600,
    claimedSize: Math.max(bytes.length, Math.round(disk.size(root) * 0.6)),
  });
}

export function readArchive({ disk }: Machine, path: string) {
  const bytes = disk.read(path);
  if (!bytes) throw new JobError('notFound', { path });
  const folder = folders.get(bytes);
  if (!folder) throw new JobError('damagedArchive');
  return clone(folder);
}

export function addBackupRow(machine: Machine, site: Site, time: DateTime) {
  const name = `${site.name}_${time.toFormat('yyyyMMdd_HHmmss')}.${machine.isBaota ? 'tar.gz' : 'zip'}`;
  const filename = `/www/backup/site/${machine.isBaota ? `${site.name}/` : ''}${name}`;
  const ps = machine.say('No', '手动备份');
  return machine.backups.add({ type: 0, pid: site.id, name, filename, addtime: machine.localTime(time), ps });
}

/** As the panel does. Without a root there is no archive, yet the row is added and the call succeeds. */
export function backUpSite(machine: Machine, site: Site, time = machine.now()) {
  const row = addBackupRow(machine, site, time);
  writeArchive(machine, site.path, row.filename);
  return row;
}

export const backupRoutes: Record<string, Handler> = {
  '/site?action=ToBackup'(call, machine) {
    backUpSite(machine, orCrash(sitesOf(machine).get(call.need('id'))));
    return success(machine.say('Backup Succeeded!', '备份成功!'));
  },
  '/site?action=DelBackup'(call, machine) {
    const backup = orCrash(machine.backups.get(call.need('id')));
    machine.disk.remove(backup.filename);
    machine.backups.remove(backup.id);
    return success(machine.say('Successfully deleted', '删除成功'));
  },
};
