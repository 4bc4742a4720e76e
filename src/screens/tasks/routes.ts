import type { BackupType } from '../../panel/tasks/targets';

export type TaskRoutes = {
  Tasks: undefined;
  TaskDetail: { taskId: number };
  /** Edits a task, or adds one. With `backup`, it opens filled in for that site or database. */
  TaskForm: { taskId: number } | { backup: { type: BackupType; target: string } } | undefined;
};
