import { z } from 'zod';

import { t } from '../../locales';
import { hasCode } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { panelTaskLosses, readContents } from '../databases/jobs/contents';
import { defineJob, HelperError, helperWrite } from '../helper';
import { deleteTask, setTaskEnabled } from '../tasks/control';
import type { Task } from '../tasks/list';
import { copiesRule, type TaskInput } from '../tasks/rules';
import { addTask, editTask } from '../tasks/save';
import type { Schedule } from '../tasks/schedule';
import { readTask } from '../tasks/stored';
import type { BackupOwner } from './owner';
import { backupScript } from './script';
import { covers, isTaskOf } from './status';

export const USUAL_COPIES = 7;

export const dailyBackupRule = z.object({
  time: z.object({ hour: z.number(), minute: z.number() }),
  copies: copiesRule,
});

interface Timing {
  schedule: Schedule;
  copies: number;
}

export const copiesOf = (task: Task) => task.ownBackup?.copies ?? task.copies;

/** The tasks that back a site or database up. Its own come first, and of those, ours. */
export function backupTasks(tasks: Task[], owner: BackupOwner) {
  const rank = (task: Task) => (isTaskOf(task, owner) ? 0 : 2) + (task.ownBackup ? 0 : 1);
  const covering = tasks.filter((task) => covers(task, owner)).sort((one, other) => rank(one) - rank(other));
  return {
    enabled: covering.filter(({ enabled }) => enabled),
    switchedOff: covering.find((task) => !task.enabled && isTaskOf(task, owner)),
  };
}

/** Copies the helper to where it survives a reboot. */
const installation = defineJob({
  name: 'databases.schedule',
  result: z.object({ python: z.string(), program: z.string() }),
});

const taskName = ({ name }: BackupOwner) => t('backups.backUp.title', { name: name.slice(0, 100) });

async function ownTask(
  panel: Panel,
  job: Job,
  owner: BackupOwner,
  { schedule, copies }: Timing,
): Promise<TaskInput> {
  const script = backupScript(await helperWrite(panel, installation, {}, job), { ...owner, copies });
  return { type: 'script', name: taskName(owner), schedule, script };
}

const panelTask = (owner: BackupOwner, timing: Timing): TaskInput => ({
  type: owner.kind,
  name: taskName(owner),
  target: owner.name,
  ...timing,
});

/** Ours loses nothing, so it also serves a database that cannot be looked into just now. */
const needsOwnTask = async (panel: Panel, owner: BackupOwner) =>
  owner.kind === 'site' ||
  readContents(panel, owner).then(
    (contents) => panelTaskLosses(panel.edition, contents).length > 0,
    (error: unknown) => error instanceof HelperError || Promise.reject(error),
  );

export async function addBackupTask(panel: Panel, job: Job, owner: BackupOwner, timing: Timing) {
  let task = panelTask(owner, timing);
  try {
    if (await needsOwnTask(panel, owner)) task = await ownTask(panel, job, owner, timing);
  } catch (error) {
    // A panel that is too old for the helper still has its own task.
    if (!hasCode(error, 'unsupported')) throw error;
  }
  return addTask(panel, task);
}

export async function editBackupTask(panel: Panel, job: Job, owner: BackupOwner, task: Task, timing: Timing) {
  const input = task.ownBackup ? await ownTask(panel, job, owner, timing) : panelTask(owner, timing);
  return editTask(panel, task.id, { ...input, name: task.name });
}

/** The panel's task stays beside ours if it also serves others, or uploads to cloud storage. */
export async function replaceBackupTask(
  panel: Panel,
  job: Job,
  owner: BackupOwner,
  task: Task,
  timing: Timing,
) {
  const { backupTo, body: exclusions } = await readTask(panel, task.id);
  const added = await addTask(panel, await ownTask(panel, job, owner, timing));
  const keepsOld = !added.verified || !isTaskOf(task, owner) || backupTo !== 'localhost';
  if (keepsOld) return { ...added, keepsOld };
  // A restore of its backups reads from the task what they leave out.
  const stopped = exclusions ? setTaskEnabled(panel, task.id, false) : deleteTask(panel, task.id);
  return { ...(await stopped), keepsOld };
}
