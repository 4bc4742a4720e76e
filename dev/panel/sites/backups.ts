import type { Handler } from '../area';
import { orCrash } from '../core/call';
import { success } from '../core/replies';
import { packMembers } from '../files/archiveFormats';
import type { Machine } from '../machine/machine';
import { type Site, sitesOf } from './state';

export function backUpSite(machine: Machine, site: Site, time = machine.now(), claimedSize?: number) {
  const format = machine.isBaota ? 'tar.gz' : 'zip';
  const name = `${site.name}_${time.toFormat('yyyyMMdd_HHmmss')}.${format}`;
  const bytes = packMembers({ 'index.html': Buffer.from(`<h1>${site.name}</h1>\n`) }, format);
  const filename = `/www/backup/site/${machine.isBaota ? `${site.name}/` : ''}${name}`;
  // Without a root there is no archive, yet the row is added and the call succeeds.
  if (machine.disk.exists(site.path)) machine.disk.write(filename, bytes, { claimedSize });
  const ps = machine.say('No', '手动备份');
  machine.backups.add({ type: 0, pid: site.id, name, filename, addtime: machine.localTime(time), ps });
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
