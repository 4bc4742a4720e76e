import type { Panel } from '../../panel/client/panel';
import { listAllDatabases, listDatabases } from '../../panel/databases/list';
import type { AnyQuery } from '../panel/queries';

export const databasesKey = ['databases'];

export const databasesQuery = (search = '') => ({
  key: [...databasesKey, 'list', search],
  readPage: (panel: Panel, page: number) => listDatabases(panel, page, search),
});

export const allDatabasesQuery = { key: [...databasesKey, 'all'], read: listAllDatabases };

export const firstDatabaseReads = (): AnyQuery[] => [databasesQuery()];
