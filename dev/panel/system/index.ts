import type { Area } from '../area';
import { envelope } from '../core/replies';
import { perEdition } from '../editions';
import { configInfo } from './configInfo';
import { reboot, restartPanel, startPanelProcess } from './restarts';
import { loadAverage, network, systemTotal, uptimeOf } from './status';
import { mountLine } from './volumes';

const FOLDERS = [
  '/home',
  '/var/log',
  '/www/backup/database',
  '/www/backup/site',
  '/www/server/panel',
  '/www/wwwlogs',
  '/www/wwwroot',
];

export const system: Area = {
  routes: {
    '/system?action=GetNetWork': (_, machine) => network(machine),
    '/v2/system?action=GetNetWork': (_, machine) => envelope(machine, network(machine)),
    '/system?action=GetSystemTotal': (_, machine) => systemTotal(machine),
    '/v2/system?action=GetSystemTotal': (_, machine) => envelope(machine, systemTotal(machine)),
    '/system?action=GetLoadAverage': (_, machine) => loadAverage(machine),
    '/system?action=GetConcifInfo': (_, machine) => configInfo(machine),
    '/system?action=ReWeb': restartPanel,
    '/system?action=RestartServer': reboot,
  },
  answerMs: {
    GetNetWork: perEdition(87, 202, 23, 760),
    GetSystemTotal: perEdition(20, 152, 25, 527),
    GetConcifInfo: perEdition(95, 138, 68),
  },
  seed(machine) {
    const { disk, profile } = machine;
    for (const folder of FOLDERS) disk.makeFolder(folder);
    disk.makeFolder('/root', { mode: 0o700 });
    disk.makeFolder('/tmp', { mode: 0o777 });
    disk.write('/etc/hostname', `${profile.hostName}\n`);
    disk.write('/etc/timezone', `${profile.zone}\n`);
    disk.write(`/usr/share/zoneinfo/${profile.zone}`, 'TZif2\0');
    disk.link('/etc/localtime', `/usr/share/zoneinfo/${profile.zone}`);
    disk.generate('/proc/self/mounts', () => profile.disks.map(mountLine).join(''));
    disk.generate('/proc/sys/kernel/hostname', () => `${profile.hostName}\n`);
    startPanelProcess(machine);
    disk.generate('/proc/uptime', () => {
      const seconds = uptimeOf(machine).as('seconds');
      const idleSeconds = seconds * profile.cores * (1 - profile.cpuPct / 100);
      return `${seconds.toFixed(2)} ${idleSeconds.toFixed(2)}\n`;
    });
    for (const { entry } of disk.walk('/')) entry.mtime = machine.bootedAt.toUnixInteger();
  },
};
