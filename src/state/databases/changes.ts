import { msg, t } from '../../locales';
import { setAccess } from '../../panel/databases/access';
import { deleteBackup, type Backup } from '../../panel/databases/backups';
import type { Database, DatabaseRef } from '../../panel/databases/list';
import { createDatabase, deleteDatabase, setDatabaseNote } from '../../panel/databases/manage';
import { changePassword } from '../../panel/databases/password';
import type { NewDatabase } from '../../panel/databases/rules';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { databaseTarget } from '../targets';

const reported = (verb: 'create' | 'password' | 'access' | 'note' | 'delete', name: string) => ({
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

export const databaseDeletion = ({ id, name, isRemote, backupCount }: Database): Change => ({
  ...reported('delete', name),
  confirm: {
    title: t('databases.delete.question', { name }),
    message: t(backupCount > 0 ? 'databases.delete.message' : 'databases.delete.messageNoBackup'),
    action: t('common.delete'),
    destructive: true,
    typedName: name,
  },
  run: (panel) => deleteDatabase(panel, { id, name, isRemote }),
  long: true,
});

export function backupDeletion(database: DatabaseRef, backup: Backup, label: string): Change {
  const named = { name: database.name, source: label, file: backup.fileName };
  return {
    touches: [databaseTarget(database)],
    title: msg('databases.deleteBackup.title', named),
    confirm: {
      title: t('databases.deleteBackup.question', named),
      message: t('databases.deleteBackup.message', named),
      action: t('databases.deleteBackup.action'),
      destructive: true,
    },
    run: (panel) => deleteBackup(panel, database, backup),
    done: () => msg('databases.deleteBackup.done', named),
    refresh: [queryKeys.databases],
  };
}
