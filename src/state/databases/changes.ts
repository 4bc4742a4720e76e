import { msg } from '../../locales';
import { setAccess } from '../../panel/databases/access';
import type { Database, DatabaseRef } from '../../panel/databases/list';
import { createDatabase, setDatabaseNote } from '../../panel/databases/manage';
import { changePassword } from '../../panel/databases/password';
import type { NewDatabase } from '../../panel/databases/rules';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { databaseTarget } from '../targets';

const reported = (verb: 'create' | 'password' | 'access' | 'note', name: string) => ({
  touches: [databaseTarget({ name })],
  title: msg(`databases.${verb}.title`, { name }),
  done: () => msg(`databases.${verb}.done`, { name }),
  refresh: [queryKeys.databases],
});

export const databaseCreation = (input: NewDatabase, siteId?: number): Change => ({
  ...reported('create', input.name),
  run: (panel) => createDatabase(panel, input, siteId),
  quiet: true,
});

export const passwordChange = (database: Database, password: string): Change => ({
  ...reported('password', database.name),
  run: (panel) => changePassword(panel, database, password),
});

export const accessChange = (database: Database, access: string): Change => ({
  ...reported('access', database.name),
  run: (panel) => setAccess(panel, database, access),
});

export const noteChange = (database: DatabaseRef, note: string): Change => ({
  ...reported('note', database.name),
  run: (panel) => setDatabaseNote(panel, database, note),
});
