export type DatabaseRoutes = {
  Databases: undefined;
  DatabaseDetail: { id: number; name: string };
};
