import { applicationCommand } from '../../src/state/applications/changes';
import { configApplying } from '../../src/state/applications/configChanges';
import { backupFileDeletion, logEmptying } from '../../src/state/disks/changes';
import { processKill } from '../../src/state/processes/changes';
import { commands } from '../../src/panel/applications/control';
import { readApplicationLog } from '../../src/panel/applications/errorLog';
import { listApplications } from '../../src/panel/applications/list';
import { listAllBackupRows } from '../../src/panel/backups/backupRows';
import { reviewBackups } from '../../src/panel/disks/review';
import { scanFolder } from '../../src/panel/disks/scan';
import { listProcesses } from '../../src/panel/processes/processes';
import { serverClock } from '../../src/panel/system/clock';
import { identify } from '../../src/panel/system/identify';
import { readBootTime } from '../../src/panel/system/uptime';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';

const LOG = '/www/wwwlogs/nginx_error.log';
const REDIS_LOG = '/www/server/redis/redis.log';

writesSurviveFaults([
  ...commands
    .filter((command) => command !== 'reload')
    .map((command) => ({
      name: `${command} an application`,
      call: 'ServiceAdmin',
      async change({ panel, standIn }) {
        standIn.machine.services.nginx.running = command === 'stop';
        return applicationCommand((await listApplications(panel))[0], command);
      },
      tookEffect: ({ machine }) => machine.services.nginx.running === (command !== 'stop'),
    })),
  {
    name: "apply an application's config",
    call: 'applications.reload',
    change({ standIn }) {
      standIn.machine.disk.remove(REDIS_LOG);
      return configApplying({ id: 'redis', name: 'Redis' });
    },
    tookEffect: ({ machine }) => machine.disk.exists(REDIS_LOG),
  },
  {
    name: 'empty a log',
    call: 'disks.empty_log',
    change: () => logEmptying({ path: LOG, bytes: 4096 }),
    tookEffect: ({ machine }) => machine.disk.readText(LOG) === '',
  },
  {
    name: 'delete an old backup with its row',
    call: 'DelBackup',
    async change({ panel }) {
      const files = reviewBackups(await scanFolder(panel, '/'), await listAllBackupRows(panel));
      return backupFileDeletion(files.find(({ row }) => row?.id === 1));
    },
    tookEffect: ({ machine }) => !machine.backups.get(1),
  },
  {
    name: 'end a process',
    call: 'KillProcess',
    change: async ({ panel }) =>
      processKill((await listProcesses(panel)).find(({ name }) => name === 'cron')!),
    tookEffect: ({ machine }) => !machine.processes.all.some(({ name }) => name === 'cron'),
  },
]);

readsSurviveFaults({
  listApplications,
  readApplicationLog: (panel) => readApplicationLog(panel, 'nginx'),
  listProcesses,
  serverClock,
  identify,
  readBootTime,
});
