import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { testPasswords } from '../../dev/testLogins';
import { python, type RealServer } from './realServer';

const RUN_SQLITE = `
import json, sqlite3, sys
records = sqlite3.connect(sys.argv[1], isolation_level=None)
records.row_factory = sqlite3.Row
print(json.dumps([dict(row) for statement in sys.argv[2:] for row in records.execute(statement)]))`;

/** Each under the name of the file that BaoTa keeps it in. */
const TABLES = [
  'panel.config (id integer primary key, backup_path text, mysql_root text)',
  'crontab.crontab (sType text, sName text, sBody text)',
  "site.sites (id integer primary key autoincrement, name text, path text, project_config default '{}')",
  `database.databases (id integer primary key autoincrement, pid integer default 0, name text, username text,
    password text, db_type integer default 0, conn_config text default '{}', sid integer default 0,
    type text default 'MySQL')`,
  'database.database_servers (id integer primary key, db_host text, db_port real, db_user text, db_password text)',
  `backup.backup (id integer primary key autoincrement, type integer, name text, pid integer, filename text,
    size integer, addtime text, ps text)`,
];

/** Makes the panel's own SQLite files if they are not there yet, and gives a way to run statements on them. */
export function panelRecords({ path, standIn }: Pick<RealServer, 'path' | 'standIn'>) {
  const { isBaota } = standIn.machine;
  const data = path('/www/server/panel/data');
  mkdirSync(`${data}/db`, { recursive: true });
  const files = isBaota ? [...new Set(TABLES.map((table) => table.split('.')[0]))] : [];
  const attachments = files.map((name) => `attach '${data}/db/${name}.db' as '${name}'`);
  const records = (...statements: string[]) =>
    JSON.parse(
      execFileSync(python, [
        '-S',
        '-c',
        RUN_SQLITE,
        `${data}/default.db`,
        ...attachments,
        ...statements,
      ]).toString(),
    );
  records(
    ...TABLES.map((table) => `create table if not exists ${isBaota ? table : table.replace(/^\w+\./, '')}`),
    `insert or ignore into config values (1, '${path('/www/backup')}', '${testPasswords.mysqlRoot}')`,
  );
  return records;
}
