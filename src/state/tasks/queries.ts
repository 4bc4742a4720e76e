import { listAllBackupRows } from '../../panel/backups/backupRows';
import type { Panel } from '../../panel/client/panel';
import { readLoggedRun } from '../../panel/tasks/lastRun';
import { listTasks, type Task } from '../../panel/tasks/list';
import { readTask } from '../../panel/tasks/stored';
import { listBackupTargets, type BackupType } from '../../panel/tasks/targets';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const tasksQuery = { key: [...queryKeys.tasks, 'list'], read: listTasks };

/** A script or a URL can hold a secret, so it goes with its screen. */
export const storedTaskQuery = (id: number) => ({
  key: [...queryKeys.tasks, 'stored', id],
  read: (panel: Panel) => readTask(panel, id),
  gcTime: 0,
});

/** A task's last run is its log's modified time, so a new run has a new key. */
export const loggedRunQuery = (task: Task) => ({
  key: [...queryKeys.tasks, 'last-run', task.id, task.lastRunAt],
  read: (panel: Panel) => readLoggedRun(panel.background, task),
});

export const taskBackupsQuery = {
  key: [...queryKeys.tasks, 'backups'],
  read: (panel: Panel) => listAllBackupRows(panel.background),
};

export const backupTargetsQuery = (type: BackupType) => ({
  key: [...queryKeys.tasks, 'targets', type],
  read: (panel: Panel) => listBackupTargets(panel, type),
});

export const firstTaskReads = (): AnyQuery[] => [tasksQuery];
