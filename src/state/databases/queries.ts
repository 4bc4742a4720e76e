import type { Panel } from '../../panel/client/panel';
import { readAccess } from '../../panel/databases/access';
import { listBackups } from '../../panel/databases/backups';
import { findDatabase, listAllDatabases, listDatabases, type DatabaseRef } from '../../panel/databases/list';
import { passwordObstacle, readPassword } from '../../panel/databases/password';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const databasesQuery = (search = '') => ({
  key: [...queryKeys.databases, 'list', search],
  readPage: (panel: Panel, page: number) => listDatabases(panel, page, search),
});

export const allDatabasesQuery = { key: [...queryKeys.databases, 'all'], read: listAllDatabases };

const aboutOne =
  <Subject extends DatabaseRef, Data>(
    topic: string,
    read: (panel: Panel, database: Subject) => Promise<Data>,
  ) =>
  (database: Subject) => ({
    key: [...queryKeys.databases, topic, database.id],
    read: (panel: Panel) => read(panel, database),
  });

export const databaseQuery = aboutOne('row', findDatabase);
export const backupsQuery = aboutOne('backups', listBackups);
export const accessQuery = aboutOne('access', readAccess);
export const passwordObstacleQuery = aboutOne('password-obstacle', passwordObstacle);
/** Use it with `gcTime: 0`. */
export const passwordQuery = aboutOne('password', readPassword);

export const firstDatabaseReads = (): AnyQuery[] => [databasesQuery()];
