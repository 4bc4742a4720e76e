export type FileRoutes = {
  Files: { path: string } | undefined;
};
