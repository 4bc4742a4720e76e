export type LogRoutes = {
  Logs: { siteName: string } | { taskId: number } | undefined;
};
