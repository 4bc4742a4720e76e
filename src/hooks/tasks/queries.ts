import type { Panel } from '../../panel/client/panel';
import { listTasks } from '../../panel/tasks/list';
import { readTask } from '../../panel/tasks/stored';
import { listBackupTargets, type BackupType } from '../../panel/tasks/targets';
import type { AnyQuery } from '../panel/queries';

export const tasksKey = ['tasks'];

export const tasksQuery = { key: [...tasksKey, 'list'], read: listTasks };

export const storedTaskQuery = (id: number) => ({
  key: [...tasksKey, 'stored', id],
  read: (panel: Panel) => readTask(panel, id),
});

export const backupTargetsQuery = (type: BackupType) => ({
  key: [...tasksKey, 'targets', type],
  read: (panel: Panel) => listBackupTargets(panel, type),
});

export const firstTaskReads = (): AnyQuery[] => [tasksQuery];
