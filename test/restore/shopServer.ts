import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished } from 'vitest';

import { testPasswords } from '../../dev/testLogins';
import { backUpDatabase } from '../../src/panel/databases/jobs/backup';
import { planImport, planRestore } from '../../src/panel/databases/jobs/plan';
import { restoreDatabase, type RestoreRequest } from '../../src/panel/databases/jobs/restore';
import { watchedJob } from '../support/panel';
import { panelRecords } from '../support/panelRecords';
import { realServer } from '../support/realServer';
import { engines, startMysql, type Engine, type Mysql } from './privateMysql';

export const DUMPS = join(__dirname, 'dumps');
export const sample = (name: string) => readFileSync(join(DUMPS, name));
/** Three tables with a view, a trigger, two routines and an event. */
export const SHOP = sample('migration-0-base.sql').toString();

/** Small tables, as a WordPress's plugins make them. */
export const pluginTables = (count: number) =>
  Array.from(
    { length: count },
    (
      _,
      at,
    ) => `create table plugin_${at} (id int auto_increment primary key, name varchar(80), value text, key (name))
        collate utf8mb4_unicode_520_ci;
      insert into plugin_${at} (name, value) values ('ab', 'c'), ('订单', null);`,
  ).join('\n');

const SYSTEM_DATABASES = ['information_schema', 'mysql', 'performance_schema', 'sys'];

const lines = (text: string) => text.split('\n').filter(Boolean);
const databasesOf = (mysql: Mysql) =>
  lines(mysql.sql('show databases')).filter((name) => !SYSTEM_DATABASES.includes(name));
const accountsOf = (mysql: Mysql) =>
  lines(
    mysql.sql(`select concat(quote(user), '@', quote(host)) from mysql.user
      where user not in ('root', 'PUBLIC') and user not like 'm%.%' order by 1`),
  );

/** Leaves only a database and its user, as the panel makes them. */
function reset(mysql: Mysql, name: string, charset: string) {
  mysql.sql(`set foreign_key_checks = 0;
    ${databasesOf(mysql)
      .map((other) => `drop database \`${other}\`;`)
      .join('')}
    ${accountsOf(mysql)
      .map((account) => `drop user ${account};`)
      .join('')}
    create database \`${name}\` character set ${charset};
    create user shop@localhost identified by '${testPasswords.database}';
    grant all on \`${name}\`.* to shop@localhost`);
}

/** A panel with one database in this MySQL, and the real helper. */
export async function shopServer(
  mysql: Mysql,
  { contents = SHOP, name = 'shop', charset = 'utf8mb4', edition = undefined } = {},
) {
  const server = await realServer(edition);
  const { panel } = server;
  const database = { id: 1, name };
  const sql = (statements: string | Buffer) => mysql.sql(statements, name);
  reset(mysql, name, charset);
  sql(contents);

  function write(path: string, content: string | Uint8Array) {
    mkdirSync(dirname(server.path(path)), { recursive: true });
    writeFileSync(server.path(path), content);
    return path;
  }
  let files = 0;
  const upload = (content: string | Uint8Array) => write(`/www/wwwroot/file-${(files += 1)}.sql`, content);

  const records = panelRecords(server);
  records(
    `insert into databases (name, username, password) values ('${name}', 'shop', '${testPasswords.database}')`,
  );
  write('/etc/my.cnf', `[client]\nsocket = ${mysql.socket}\n`);
  symlinkSync(mysql.engine.home, server.path('/www/server/mysql'));

  async function importRequest(
    content: string | Uint8Array,
    keepsOtherTables = true,
  ): Promise<RestoreRequest> {
    const path = upload(content);
    const { way, file } = await planImport(panel, database, path);
    return { database, path, way, import: { fingerprint: file.fingerprint, keepsOtherTables } };
  }

  return {
    ...server,
    mysql,
    database,
    sql,
    write,
    upload,
    records,
    importRequest,
    tables: () => lines(sql('show tables')),
    /** All that the database holds, in the words of the engine's own mysqldump. */
    state: () => mysql.dump('--skip-comments', '--hex-blob', '--routines', '--events', name).toString(),
    /** As the panel takes one: without triggers. */
    panelBackup: (...options: string[]) =>
      upload(mysql.dump('--routines', '--events', '--skip-triggers', ...options, name)),
    backUp: (job = watchedJob()) => backUpDatabase(panel, job, database),
    inspect: (content: string | Uint8Array) => planImport(panel, database, upload(content)),
    async restore(path: string, flags: Partial<RestoreRequest> = {}, job = watchedJob()) {
      const way = flags.way ?? (await planRestore(panel, database)).way;
      return restoreDatabase(panel, job, { database, path, way, ...flags });
    },
    import: async (content: string | Uint8Array, { keepsOtherTables = true, ...flags } = {}) =>
      restoreDatabase(panel, watchedJob(), { ...(await importRequest(content, keepsOtherTables)), ...flags }),

    /** Runs statements in a connection that stays open until `end` or the end of the test. */
    async holdOpen(statements: string) {
      const client = mysql.spawn('mysql', '--unbuffered', '-N', name);
      onTestFinished(() => void client.kill());
      client.stdin.write(`${statements}; select 1;\n`);
      await once(client.stdout, 'data');
      return { end: () => client.stdin.end('commit;') };
    },

    /** No scratch or set-aside database, account, journal or staged file. */
    expectNoLeftovers() {
      expect(databasesOf(mysql).filter((other) => other.includes('pilotlight'))).toEqual([]);
      expect(accountsOf(mysql).filter((account) => account.includes('pl_load'))).toEqual([]);
      const kept = readdirSync(server.path('/root'), { recursive: true }).map(String);
      expect(kept.filter((path) => /\.json$|stage-/.test(path))).toEqual([]);
    },
  };
}

export type ShopServer = Awaited<ReturnType<typeof shopServer>>;
type Open = (options?: Parameters<typeof shopServer>[1]) => Promise<ShopServer>;

/** Starts each engine once for the tests that `define` declares. */
export function onEachEngine(
  define: (open: Open, engine: Engine) => void,
  options?: Parameters<typeof startMysql>[1],
) {
  describe.each(engines.map((engine) => [engine.name, engine] as const))('%s', (_name, engine) => {
    let mysql: Mysql;
    beforeAll(async () => void (mysql = await startMysql(engine, options)));
    afterAll(() => mysql?.stop());
    define((shop) => shopServer(mysql, shop), engine);
  });
}

/** For `expect(…).rejects.toMatchObject`. */
export const failure = (code: string, data: object = {}) => ({ failure: { code, data } });
