import { t } from '../../locales';
import type { Task } from '../../panel/tasks/list';
import { describeSchedule } from '../../panel/tasks/schedule';
import { readTask, type StoredTask } from '../../panel/tasks/stored';
import { defineEdit } from '../edit';
import { taskChange } from './changes';
import { storedTaskFields, taskFormRule } from './fields';

export function describeTask({
  name,
  type,
  schedule,
  panelSchedule,
  copies,
  body,
  url,
}: (Task | StoredTask) & { body?: string; url?: string }) {
  const work =
    type === 'script'
      ? body
      : type === 'url'
        ? url
        : copies && t('backups.schedule.keeps', { count: copies });
  return [name, schedule ? describeSchedule(schedule) : panelSchedule, work].filter(Boolean).join('\n');
}

export const taskEdit = (id: number) =>
  defineEdit({
    read: (panel) => readTask(panel, id),
    rule: () => taskFormRule,
    values: storedTaskFields,
    describe: describeTask,
    change: (input, task) => taskChange(task, input),
  });
