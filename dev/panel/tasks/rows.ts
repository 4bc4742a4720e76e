import { DateTime } from 'luxon';

import type { Call } from '../core/call';
import type { Machine } from '../machine/machine';
import { defaultOptions, logPathOf, type TaskRow } from './state';

/** BaoTa and aaPanel's `/v2` share one generation of this code, and aaPanel's classic routes an older one. */
export const isModern = (call: Call, machine: Machine) => call.isV2 || machine.isBaota;

export function storedRow({ options, rname, ...classic }: TaskRow, modern: boolean) {
  return modern ? { ...classic, rname, ...defaultOptions, ...options } : classic;
}

function lastRunOf(task: TaskRow, machine: Machine) {
  const log = machine.disk.stat(logPathOf(task));
  return log && machine.localTime(DateTime.fromSeconds(log.mtime));
}

const typeInWords = ({ type, where1 }: TaskRow) =>
  ({
    day: 'Per Day',
    'day-n': `Every ${where1} Days`,
    hour: 'Per Hour',
    'hour-n': `Every ${where1} Hours`,
    'minute-n': `Every ${where1} Minutes`,
    week: 'Weekly',
    month: 'Monthly',
  })[type] ?? type;

/** Meant to take off the panel's own sudo, it cuts into any script that uses sudo. */
function withoutSudo(script: string) {
  if (!script.includes('sudo -u')) return script;
  return script.replace(/^.*?(bash -c '|<<'EOF'\n)/s, '').replace(/'+$|\nEOF$/, '');
}

export function listedRow(task: TaskRow, machine: Machine, modern: boolean) {
  const row = { ...storedRow(task, modern), cycle: typeInWords(task) };
  const lastRun = lastRunOf(task, machine);
  if (!modern) return { ...row, type: typeInWords(task), addtime: lastRun ?? task.addtime };

  const { second } = task.options;
  return {
    ...row,
    addtime: lastRun ?? ' ',
    rname: task.rname || task.name,
    sBody: withoutSudo(task.sBody),
    ...(!machine.isBaota && task.backupTo === 'localhost' && { backupTo: 'Local Disk' }),
    ...(second && {
      type: 'second-n',
      cycle: machine.say(`Execute every ${second} seconds`, `每隔${second}秒执行一次`),
    }),
  };
}
