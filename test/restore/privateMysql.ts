import { execFile, execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';

import { testPasswords } from '../../dev/testLogins';

function engineIn(home: string) {
  const daemon = ['sbin/mariadbd', 'bin/mariadbd', 'bin/mysqld']
    .map((path) => join(home, path))
    .find(existsSync);
  const [, release] = /Ver (\d+\.\d+)/.exec(execFileSync(daemon, ['--no-defaults', '--version']).toString());
  const isMariadb = daemon.endsWith('mariadbd');
  return { home, daemon, isMariadb, name: `${isMariadb ? 'MariaDB' : 'MySQL'} ${release}` };
}

const mariadbPrograms = process.env.PATH.split(':').find((folder) =>
  existsSync(`${folder}/mariadb-install-db`),
);
if (!mariadbPrograms) throw new Error('These tests need MariaDB: mariadb-install-db is not on PATH.');

/** MariaDB, and the MySQL installed in each folder of MYSQL_HOMES. */
export const engines = [join(mariadbPrograms, '..'), ...(process.env.MYSQL_HOMES ?? '').split(':')]
  .filter(Boolean)
  .map(engineIn);
export type Engine = (typeof engines)[number];

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as { port: number };
  await promisify(probe.close).call(probe);
  return port;
}

const UNSYNCED = ['--innodb-flush-log-at-trx-commit=2', '--sync-binlog=0', '--innodb-log-file-size=8M'];

/** A server of the test's own with the binary log and GTID on. It has a port only if asked for one. */
export async function startMysql(
  engine: Engine,
  { hasPort = false, settings = UNSYNCED, parent = tmpdir() } = {},
) {
  const home = mkdtempSync(join(parent, 'mysql-'));
  const socket = join(home, 'mysql.sock');
  const port = hasPort ? await freePort() : 0;
  // Nothing inherited, such as MYSQL_HOST, can send a client elsewhere.
  const env = { PATH: process.env.PATH, HOME: home, TMPDIR: home, MYSQL_PWD: '' };
  const program = (name: string) => join(engine.home, 'bin', name);
  const login = ['--no-defaults', '-S', socket, '-uroot', '--loose-default-character-set=utf8mb4'];

  const files = ['--no-defaults', `--datadir=${home}/data`, `--user=${userInfo().username}`, ...settings];
  await (engine.isMariadb
    ? promisify(execFile)(
        program('mariadb-install-db'),
        [...files, '--auth-root-authentication-method=normal', '--skip-test-db'],
        { env },
      )
    : promisify(execFile)(engine.daemon, [...files, '--initialize-insecure'], { env }));

  /** Runs statements as root, and gives their rows as lines. */
  const sql = (input: string | Buffer, ...options: string[]) =>
    execFileSync(program('mysql'), [...login, '-N', '--comments', ...options], { env, input, stdio: 'pipe' })
      .toString()
      .trim();

  let daemon;
  async function start() {
    const options = [
      `--socket=${socket}`,
      `--pid-file=${home}/pid`,
      ...(port ? ['--bind-address=127.0.0.1', `--port=${port}`] : ['--skip-networking']),
      ...['--log-bin=binlog', '--server-id=1', '--loose-mysqlx=OFF', '--performance-schema=OFF'],
      ...(engine.isMariadb
        ? []
        : [
            '--gtid-mode=ON',
            '--enforce-gtid-consistency=ON',
            `--lc-messages-dir=${engine.home}/share/mysql`,
            `--plugin-dir=${engine.home}/lib/plugin`,
          ]),
    ];
    daemon = spawn(engine.daemon, [...files, ...options], { env, stdio: 'ignore' });
    await vi.waitFor(() => sql('do 1'), { timeout: 120_000, interval: 100 });
  }
  async function crash() {
    if (daemon.kill('SIGKILL')) await once(daemon, 'exit');
  }

  await start();
  sql(`alter user root@localhost identified by '${testPasswords.mysqlRoot}'`);
  env.MYSQL_PWD = testPasswords.mysqlRoot;

  return {
    engine,
    home,
    socket,
    port,
    sql,
    start,
    crash,
    /** The engine's own mysqldump, which goes on past a broken view. */
    dump: (...options: string[]) =>
      spawnSync(program('mysqldump'), [...login, '--loose-set-gtid-purged=OFF', '--force', ...options], {
        env,
        maxBuffer: Infinity,
      }).stdout,
    spawn: (name: string, ...options: string[]) => spawn(program(name), [...login, ...options], { env }),
    async stop() {
      await crash();
      rmSync(home, { recursive: true });
    },
  };
}

export type Mysql = Awaited<ReturnType<typeof startMysql>>;
