export type TaskRoutes = {
  Tasks: undefined;
  TaskDetail: { taskId: number };
  /** Edits a task, or adds one. */
  TaskForm: { taskId: number } | undefined;
};
