import type { Database } from '../../panel/databases/list';

export type DatabaseRoutes = {
  Databases: undefined;
  /** `listed` is shown until the row has been read again. */
  DatabaseDetail: { id: number; name: string; listed?: Database };
  DatabaseImport: { id: number; name: string };
  /** With a `siteId`, the new database is linked to that site. */
  CreateDatabase: { siteId?: number; name?: string } | undefined;
};
