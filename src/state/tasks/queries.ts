import type { Panel } from '../../panel/client/panel';
import { listTasks } from '../../panel/tasks/list';
import { readTask } from '../../panel/tasks/stored';
import { listBackupTargets, type BackupType } from '../../panel/tasks/targets';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const tasksQuery = { key: [...queryKeys.tasks, 'list'], read: listTasks };

/** A script or a URL can hold a secret, so read it with `gcTime: 0`. */
export const storedTaskQuery = (id: number) => ({
  key: [...queryKeys.tasks, 'stored', id],
  read: (panel: Panel) => readTask(panel, id),
});

export const backupTargetsQuery = (type: BackupType) => ({
  key: [...queryKeys.tasks, 'targets', type],
  read: (panel: Panel) => listBackupTargets(panel, type),
});

export const firstTaskReads = (): AnyQuery[] => [tasksQuery];
