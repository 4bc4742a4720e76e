import { z } from 'zod';

import { msg, t } from '../../locales';
import type { BackupOwner } from '../../panel/backups/owner';
import {
  addBackupTask,
  backupTasks,
  copiesOf,
  dailyBackupRule,
  editBackupTask,
  replaceBackupTask,
  USUAL_COPIES,
} from '../../panel/backups/schedule';
import { isTaskOf } from '../../panel/backups/status';
import { PanelError } from '../../panel/client/errors';
import { setTaskEnabled } from '../../panel/tasks/control';
import { listTasks, type Task } from '../../panel/tasks/list';
import { describeSchedule } from '../../panel/tasks/schedule';
import type { Change } from '../../runtime/change';
import { defineEdit } from '../edit';
import { queryKeys } from '../queryKeys';
import { taskTarget } from '../targets';
import { backupFactsQuery } from './queries';

const USUAL_TIME = { kind: 'daily', hour: 3, minute: 0 } as const;

/** `Daily 03:00 · keeps 7 copies` */
export function describeBackupTask(task: Task) {
  const count = copiesOf(task);
  const timing = task.schedule ? describeSchedule(task.schedule) : task.panelSchedule;
  return count ? `${timing} · ${t('backups.schedule.keeps', { count })}` : timing;
}

const reported = (verb: 'save' | 'off' | 'replace', { kind, id, name }: BackupOwner, tasks: Task[]) => ({
  touches: [`backup-schedule:${kind}-${id}`, ...tasks.map(taskTarget)],
  title: msg(`backups.schedule.${verb}.title`, { name }),
  done: () => msg(`backups.schedule.${verb}.done`, { name }),
  refresh: [queryKeys.tasks, backupFactsQuery.key],
});

/** Edits the site's or database's own backup task, or adds one where there is none. */
export const backupScheduleEdit = (owner: BackupOwner) =>
  defineEdit({
    read: async (panel) =>
      backupTasks(await listTasks(panel), owner).enabled.find((task) => isTaskOf(task, owner)) ?? null,
    // `kind` is not shown, but saving replaces it.
    rule: () => dailyBackupRule.extend({ kind: z.string().optional() }),
    values(task) {
      const { hour, minute } = task?.schedule?.kind === 'daily' ? task.schedule : USUAL_TIME;
      return {
        kind: task?.schedule?.kind,
        time: { hour, minute },
        copies: String((task && copiesOf(task)) ?? USUAL_COPIES),
      };
    },
    describe: (task) => (task ? describeBackupTask(task) : ''),
    change({ time, copies }, task): Change {
      const timing = { schedule: { kind: 'daily', ...time }, copies } as const;
      return {
        ...reported('save', owner, task ? [task] : []),
        run: (panel, job) =>
          task ? editBackupTask(panel, job, owner, task, timing) : addBackupTask(panel, job, owner, timing),
      };
    },
  });

/** Disables every task that covers it. One that serves others too is disabled only if the user agrees. */
export const backupsOff = (owner: BackupOwner, shown: Task[]): Change => ({
  ...reported('off', owner, shown),
  async run(panel, job) {
    const going: Task[] = [];
    const staying: Task[] = [];
    for (const task of backupTasks(await listTasks(panel), owner).enabled) {
      const goes =
        isTaskOf(task, owner) ||
        (await job.confirm({
          title: t('backups.schedule.off.question', { task: task.name }),
          message: t(`backups.schedule.off.${task.ownBackup ? 'withSite' : owner.kind}`),
          action: t('backups.schedule.off.action'),
          decline: t('backups.schedule.off.decline'),
          destructive: true,
        }));
      (goes ? going : staying).push(task);
    }
    if (going.length === 0 && staying.length > 0) throw new PanelError('cancelled');

    let verified = true;
    for (const { id } of going) if (!(await setTaskEnabled(panel, id, false)).verified) verified = false;
    return { verified, warnings: staying.map(({ name }) => msg('backups.schedule.stays', { task: name })) };
  },
});

export const lossyTaskReplacement = (owner: BackupOwner, task: Task): Change => ({
  ...reported('replace', owner, [task]),
  confirm: {
    title: t('backups.schedule.replace.question', { task: task.name }),
    message: `${t(`backups.schedule.replace.${owner.kind}`)} ${t('backups.schedule.replace.message')}`,
    action: t('backups.schedule.replace.action'),
  },
  async run(panel, job) {
    const timing = { schedule: task.schedule ?? USUAL_TIME, copies: task.copies ?? USUAL_COPIES };
    const { verified, keepsOld } = await replaceBackupTask(panel, job, owner, task, timing);
    return { verified, warnings: keepsOld ? [msg('backups.schedule.stays', { task: task.name })] : [] };
  },
});
