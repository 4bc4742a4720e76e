import { z } from 'zod';

import { msg, t } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import { readAccess } from '../../panel/databases/access';
import { backupTaskFor, dailyBackupRule } from '../../panel/databases/backupTask';
import { findDatabase, type Database, type DatabaseRef } from '../../panel/databases/list';
import { accessRule } from '../../panel/databases/rules';
import { listTasks } from '../../panel/tasks/list';
import { defineEdit } from '../edit';
import { noteEdit } from '../noteEdit';
import { taskChange, taskCreation } from '../tasks/changes';
import { describeTask } from '../tasks/edits';
import { accessChange, noteChange } from './changes';

export const databaseNoteEdit = (database: DatabaseRef) =>
  noteEdit(
    async (panel) => {
      const row = await findDatabase(panel, database);
      if (!row) throw new PanelError('failed', msg('databases.gone', { name: database.name }));
      return row;
    },
    (note) => noteChange(database, note),
  );

export const accessEdit = (database: Database) =>
  defineEdit({
    read: (panel) => readAccess(panel, database),
    rule: () => z.object({ access: accessRule }),
    values: ({ hosts }) => ({ access: hosts.join(', ') }),
    describe: ({ hosts }) => hosts.join('\n'),
    change: ({ access }) => accessChange(database, access),
  });

const usualBackup = { schedule: { kind: 'daily', hour: 3, minute: 0 }, copies: 7 } as const;

/** Edits the database's own backup task, or adds one where there is none. */
export const backupScheduleEdit = ({ name }: DatabaseRef) =>
  defineEdit({
    async read(panel) {
      const task = backupTaskFor(await listTasks(panel), name);
      return task?.target === name ? task : null;
    },
    // `kind` is not shown, but saving replaces it.
    rule: () => dailyBackupRule.extend({ kind: z.string().optional() }),
    values(task) {
      const { hour, minute } = task?.schedule?.kind === 'daily' ? task.schedule : usualBackup.schedule;
      return {
        kind: task?.schedule?.kind,
        time: { hour, minute },
        copies: String(task?.copies ?? usualBackup.copies),
      };
    },
    describe: (task) => (task ? describeTask(task) : ''),
    change({ time, copies }, task) {
      const input = { type: 'database', target: name, copies, schedule: { kind: 'daily', ...time } } as const;
      return task
        ? taskChange(task, { ...input, name: task.name })
        : taskCreation({ ...input, name: t('databases.schedule.title', { name }) });
    },
  });
