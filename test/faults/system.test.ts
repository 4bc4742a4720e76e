import { applicationCommand } from '../../src/state/applications/changes';
import { processKill } from '../../src/state/processes/changes';
import { commands } from '../../src/panel/applications/control';
import { listApplications } from '../../src/panel/applications/list';
import { listProcesses } from '../../src/panel/processes/processes';
import { serverClock } from '../../src/panel/system/clock';
import { identify } from '../../src/panel/system/identify';
import { readBootTime } from '../../src/panel/system/uptime';
import { readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';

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
    name: 'end a process',
    call: 'KillProcess',
    change: async ({ panel }) =>
      processKill((await listProcesses(panel)).find(({ name }) => name === 'cron')!),
    tookEffect: ({ machine }) => !machine.processes.all.some(({ name }) => name === 'cron'),
  },
]);

readsSurviveFaults({ listApplications, listProcesses, serverClock, identify, readBootTime });
