export type DatabaseRoutes = {
  Databases: undefined;
  DatabaseDetail: { id: number; name: string };
  /** With a `siteId`, the new database is linked to that site. */
  CreateDatabase: { siteId?: number; name?: string } | undefined;
};
