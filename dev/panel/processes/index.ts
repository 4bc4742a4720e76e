import type { Area, Handler } from '../area';
import { orCrash } from '../core/call';
import { success } from '../core/replies';
import { perEdition } from '../editions';
import type { NewProcess } from '../machine/processes';
import { drift, readingsAt, round } from '../machine/readings';
import { uptimeOf } from '../system/status';

/** The services start their own. */
const DEMO_PROCESSES: NewProcess[] = [
  { name: 'cron' },
  { name: 'BT-Task', cpuShare: 0.01, memoryShare: 0.015, threads: 10 },
  { name: 'fail2ban-server', cpuShare: 0.01, memoryShare: 0.012, threads: 5 },
  { name: 'node', user: 'www', cpuShare: 0.12, memoryShare: 0.11, threads: 11 },
];

const listProcesses: Handler = (_, machine) => {
  const seconds = machine.now().toSeconds();
  const { cpuPct, memoryPct } = readingsAt(machine.profile, seconds);
  const busySeconds = (uptimeOf(machine).as('seconds') * machine.profile.cpuPct) / 100;
  return machine.processes.all
    .map(({ name, pid, user, cpuShare, memoryShare, threads }) => ({
      name,
      pid,
      status: name === 'BT-Panel' ? 'running' : 'sleeping',
      user,
      // Of one core, so it can pass 100.
      cpu_percent: round(cpuPct * machine.profile.cores * cpuShare * drift(seconds + pid, 29, 0.2), 1),
      cpu_times: round(busySeconds * cpuShare),
      memory_percent: round(memoryPct * memoryShare, 3),
      threads,
    }))
    .sort((one, other) => other.cpu_times - one.cpu_times);
};

/** It sends SIGKILL, so a service that is ended this way leaves stale files. */
const killProcess: Handler = (call, machine) => {
  const { pid, name } = orCrash(machine.processes.get(Number(call.need('pid'))));
  machine.processes.end(pid);
  return success(
    machine.say(`Ended processes[${pid}][${name}] Successfully!`, `结束进程[${pid}][${name}]成功!`),
  );
};

export const processes: Area = {
  routes: { '/ajax?action=GetProcessList': listProcesses, '/ajax?action=KillProcess': killProcess },
  answerMs: { GetProcessList: perEdition(1551, 1506, 1551), KillProcess: perEdition(42, 100, 42) },
  seed(machine) {
    for (const process of DEMO_PROCESSES) machine.processes.spawn(process);
  },
};
