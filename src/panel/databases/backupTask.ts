import { z } from 'zod';

import { ALL_TARGETS, type Task } from '../tasks/list';
import { copiesRule } from '../tasks/rules';

export const dailyBackupRule = z.object({
  time: z.object({ hour: z.number(), minute: z.number() }),
  copies: copiesRule,
});

/** The task that backs this database up, or else the one of its own that is switched off. */
export function backupTaskFor(tasks: Task[], name: string) {
  const find = (target: string, enabled: boolean) =>
    tasks.find((task) => task.type === 'database' && task.target === target && task.enabled === enabled);
  return find(name, true) ?? find(ALL_TARGETS, true) ?? find(name, false);
}
