import { type Area, table } from '../area';
import { v2 } from '../core/replies';
import { perEdition } from '../editions';
import { create, getAccess, remove, setAccess, setPassword, whileMysqlRuns } from './accounts';
import { backUp, deleteBackup } from './backups';
import { databaseJobs } from './jobs';
import { restoreJobs } from './restore';
import { safetyCopyJobs } from './safetyCopies';
import { seedDatabases } from './seed';
import { databasesOf } from './state';

const databaseTable = table({
  rows: (machine) => databasesOf(machine).all,
  present: ({ login, contents, charset, oddity, ...row }, { backups }) => ({
    ...row,
    db_type: row.sid === 0 ? 0 : 2,
    conn_config: {},
    backup_count: backups.all.filter(({ type, pid }) => type === 1 && pid === row.id).length,
    quota: { size: 0, used: 0 },
  }),
  answerMs: perEdition(36, 107, 9),
});

export const databases: Area = {
  routes: {
    '/database?action=AddDatabase': create,
    '/database?action=DeleteDatabase': whileMysqlRuns(remove),
    '/database?action=ResDatabasePassword': whileMysqlRuns(setPassword),
    '/v2/database?action=ResDatabasePassword': v2(whileMysqlRuns(setPassword)),
    '/database?action=GetDatabaseAccess': whileMysqlRuns(getAccess),
    '/database?action=SetDatabaseAccess': whileMysqlRuns(setAccess),
    '/database?action=ToBackup': whileMysqlRuns(backUp),
    '/database?action=DelBackup': deleteBackup,
  },
  jobs: { ...databaseJobs, ...restoreJobs, ...safetyCopyJobs },
  tables: { databases: databaseTable },
  seed: seedDatabases,
};
