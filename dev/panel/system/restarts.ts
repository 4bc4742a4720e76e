import type { Handler } from '../area';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { machineState } from '../machine/state';
import { collectorOf, isCollecting } from '../monitoring';

const PANEL_DOWN_MS = 8000;
const SERVER_DOWN_MS = 25_000;

interface Power {
  /** An unfinished task of the software store, which forbids a reboot. */
  isInstalling: boolean;
  /** Set by the stand-in: once this answer is out, it does `restart` and answers nothing for a while. */
  goDown(downMs: number, restart: () => void, isReboot?: boolean): void;
}

export const powerOf = machineState((): Power => ({
  isInstalling: false,
  goDown: (_, restart) => restart(),
}));

export function startPanelProcess({ processes, disk }: Machine) {
  for (const { pid, name } of processes.all) if (name === 'BT-Panel') processes.end(pid);
  const { pid } = processes.spawn({ name: 'BT-Panel', cpuShare: 0.04, memoryShare: 0.04, threads: 2 });
  disk.write('/www/server/panel/logs/panel.pid', String(pid));
}

export const restartPanel: Handler = (_, machine) => {
  if (machine.edition === 'aapanel-6.8') {
    const collector = Object.assign(collectorOf(machine), { daysKept: 30 });
    if (!isCollecting(machine)) collector.spans.push({ from: machine.now().toSeconds(), to: Infinity });
  }
  powerOf(machine).goDown(PANEL_DOWN_MS, () => startPanelProcess(machine));
  return success(machine.say('Panel restarted', '面板已重启'));
};

export const reboot: Handler = (_, machine) => {
  if (powerOf(machine).isInstalling) {
    return failure(
      machine.say('Please run the program when all install tasks finished!', '请等待所有安装任务完成再执行!'),
    );
  }
  function boot() {
    machine.bootedAt = machine.now();
    startPanelProcess(machine);
    for (const service of Object.values(machine.services)) {
      service.running = false;
      service.running = service.installed && !service.brokenConfig;
    }
  }
  powerOf(machine).goDown(SERVER_DOWN_MS, boot, true);
  return success(machine.say('Command sent successfully!', '命令发送成功!'));
};
