import type { Panel } from '../../panel/client/panel';
import { readAccess } from '../../panel/databases/access';
import { panelTaskLosses, readContents, readSizes } from '../../panel/databases/jobs/contents';
import { planImport, planRestore } from '../../panel/databases/jobs/plan';
import { findDatabase, listAllDatabases, listDatabases, type DatabaseRef } from '../../panel/databases/list';
import { passwordChangeRefusal, readPassword } from '../../panel/databases/password';
import type { Progress } from '../../panel/helper';
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const databasesQuery = (search = '') => ({
  key: [...queryKeys.databases, 'list', search],
  readPage: (panel: Panel, page: number) => listDatabases(panel, page, search),
});

export const allDatabasesQuery = { key: [...queryKeys.databases, 'all'], read: listAllDatabases };

export const databaseSizesQuery = { key: [...queryKeys.databases, 'sizes'], read: readSizes };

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
export const contentsQuery = aboutOne('contents', async (panel, database) => {
  const contents = await readContents(panel, database);
  return { ...contents, panelTaskLosses: panelTaskLosses(panel.edition, contents) };
});
export const accessQuery = aboutOne('access', readAccess);
export const passwordChangeRefusalQuery = aboutOne('password-refusal', passwordChangeRefusal);
/** Use it with `gcTime: 0`. */
export const passwordQuery = aboutOne('password', readPassword);

/** Null where no database is to be restored. */
export const restorePlanQuery = (database: DatabaseRef | undefined) => ({
  key: [...queryKeys.databases, 'restore-plan', database?.id],
  read: async (panel: Panel) => (database ? planRestore(panel, database) : null),
});

/** Apart from the other reads, since no refresh should read a large file through again. */
export const importPlanQuery = (
  database: DatabaseRef,
  path: string,
  onProgress: (progress: Progress) => void,
) => ({
  key: [...queryKeys.importPlan, database.id, path],
  read: (panel: Panel, { signal }: { signal: AbortSignal }) =>
    planImport(panel, database, path, { signal, onProgress }),
});

export const firstDatabaseReads = (): AnyQuery[] => [databasesQuery()];
