export type FileRoutes = {
  Files: { path: string } | undefined;
  RecycleBin: undefined;
};
