import { msg, t } from '../../locales';
import { deleteTask, runTask, setTaskEnabled } from '../../panel/tasks/control';
import { isBackupTask } from '../../panel/tasks/lastRun';
import type { Task } from '../../panel/tasks/list';
import type { TaskInput } from '../../panel/tasks/rules';
import { addTask, editTask } from '../../panel/tasks/save';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { taskTarget } from '../targets';

type Named = Pick<Task, 'id' | 'name'>;

const reported = (verb: 'add' | 'edit' | 'enable' | 'disable' | 'delete', name: string) => ({
  title: msg(`tasks.${verb}.title`, { name }),
  done: () => msg(`tasks.${verb}.done`, { name }),
  refresh: [queryKeys.tasks],
});

export const taskCreation = (input: TaskInput): Change => ({
  ...reported('add', input.name),
  touches: [`new-task:${input.name}`],
  run: (panel) => addTask(panel, input),
});

export const taskChange = (task: Named, input: TaskInput): Change => ({
  ...reported('edit', input.name),
  touches: [taskTarget(task)],
  run: (panel) => editTask(panel, task.id, input),
});

export const taskSwitch = (task: Named, enabled: boolean): Change => ({
  ...reported(enabled ? 'enable' : 'disable', task.name),
  touches: [taskTarget(task)],
  run: (panel) => setTaskEnabled(panel, task.id, enabled),
});

export const taskDeletion = (task: Named): Change => ({
  ...reported('delete', task.name),
  touches: [taskTarget(task)],
  confirm: {
    title: t('tasks.delete.question', { name: task.name }),
    message: t('tasks.delete.message'),
    action: t('common.delete'),
    destructive: true,
  },
  run: (panel) => deleteTask(panel, task.id),
});

function runMessage(task: Task) {
  const { copies: count } = task.ownBackup ?? task;
  return count && isBackupTask(task) ? t('tasks.run.backupMessage', { count }) : t('tasks.run.message');
}

export const taskRun = (task: Task): Change => ({
  touches: [taskTarget(task)],
  title: msg('tasks.run.title', { name: task.name }),
  confirm: {
    title: t('tasks.run.question', { name: task.name }),
    message: runMessage(task),
    action: t('tasks.run.action'),
  },
  run: (panel) => runTask(panel, task.id),
  done: () => msg('tasks.run.done', { name: task.name }),
  refresh: [queryKeys.tasks, queryKeys.logs],
});
