import { execFileSync } from 'node:child_process';

import { testPasswords } from '../../dev/testLogins';
import { python, type RealServer } from './realServer';

const RUN_SQLITE = `
import json, sqlite3, sys
records = sqlite3.connect(sys.argv[1], isolation_level=None)
records.row_factory = sqlite3.Row
print(json.dumps([dict(row) for statement in sys.argv[2:] for row in records.execute(statement)]))`;

const TABLES = [
  'config (id integer primary key, backup_path text, mysql_root text)',
  'crontab (sType text, sName text, sBody text)',
  'sites (id integer primary key autoincrement, name text, path text)',
  `databases (id integer primary key autoincrement, pid integer default 0, name text, username text,
    password text, db_type integer default 0, conn_config text default '{}', sid integer default 0,
    type text default 'MySQL')`,
  'database_servers (id integer primary key, db_host text, db_port real, db_user text, db_password text)',
  `backup (id integer primary key autoincrement, type integer, name text, pid integer, filename text,
    size integer, addtime text, ps text)`,
];

/** Makes the panel's own SQLite file if it is not there yet, and gives a way to run statements on it. */
export function panelRecords({ path }: Pick<RealServer, 'path'>) {
  const file = path('/www/server/panel/data/default.db');
  const records = (...statements: string[]) =>
    JSON.parse(execFileSync(python, ['-S', '-c', RUN_SQLITE, file, ...statements]).toString());
  records(
    ...TABLES.map((table) => `create table if not exists ${table}`),
    `insert or ignore into config values (1, '${path('/www/backup')}', '${testPasswords.mysqlRoot}')`,
  );
  return records;
}
