export type TaskRoutes = {
  Tasks: undefined;
};
