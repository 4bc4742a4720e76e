import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { userInfo } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';

import { applyConfig } from '../../src/panel/applications/applyConfig';
import { hasMysqlProcess } from '../../src/panel/applications/mysqlProcess';
import { openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { writeInitScript } from '../support/initScript';
import { watchedJob } from '../support/panel';
import { realServer } from '../support/realServer';
import { engines } from './privateMysql';

const CONFIG = '/etc/my.cnf';
const MYSQL = { id: 'mysqld', name: 'MySQL' };

/** A real server, laid out as the panel's. Its init script gives up before it is up, as during a long recovery. */
async function serverWith({ home, daemon, isMariadb }) {
  const server = await realServer();
  const [data, config] = [server.path('/www/server/data'), server.path(CONFIG)];
  const pidFile = `${data}/web-01.pid`;
  const places = [`--defaults-file=${config}`, `--datadir=${data}`];
  const start = `(sleep 4; ${daemon} ${places.join(' ')} --pid-file=${pidFile}) & return 1`;
  const script = writeInitScript(server, 'mysqld', { start, pidFile });
  const settings = [
    `user = ${userInfo().username}`,
    `datadir = ${data}`,
    `tmpdir = ${server.path('/www/server')}`,
    `socket = ${data}/sock`,
    `log-error = ${data}/web-01.err`,
    'skip-networking',
    'loose-mysqlx = OFF',
    'log-bin = mysql-bin',
    'server-id = 1',
    'innodb_log_file_size = 8M',
  ];
  fs.writeFileSync(config, `[mysqld]\n${settings.join('\n')}\n`);
  fs.mkdirSync(server.path('/www/server/mysql/bin'), { recursive: true });
  fs.symlinkSync(daemon, server.path('/www/server/mysql/bin/mysqld'));

  const run = (...argv: string[]) => void execFileSync(argv[0], argv.slice(1), { stdio: 'ignore' });
  if (isMariadb) run(`${home}/bin/mariadb-install-db`, ...places);
  else run(daemon, ...places, '--initialize-insecure');
  const stop = () => run(script, 'stop');
  onTestFinished(stop);
  expect(() => run(script, 'start')).toThrow();
  await expect.poll(() => fs.existsSync(pidFile), { timeout: 60_000 }).toBe(true);
  return { ...server, data, stop, pid: () => fs.readFileSync(pidFile, 'utf8') };
}

test.each(engines)('my.cnf is tested, applied and rolled back on $name', async (engine) => {
  const { panel, disk, data, pid, stop } = await serverWith(engine);
  async function append(line: string) {
    const file = await openText(panel, CONFIG);
    return saveFile(panel, file, { ...file, text: `${file.text}${line}\n` }, watchedJob());
  }
  const live = () => ({ pid: pid(), binaryLogs: fs.readFileSync(`${data}/mysql-bin.index`, 'utf8') });
  const untouched = live();

  await expect(append('max_conections = 200')).rejects.toThrow("unknown variable 'max_conections=200'");
  const { file } = await append('max_connections = 200');
  expect(live()).toEqual(untouched);

  expect(await applyConfig(panel, MYSQL, watchedJob())).toEqual({ verified: true });
  expect(pid()).not.toBe(untouched.pid);

  // The test lets a plugin's setting pass, so only the restart finds that this plugin is not installed.
  await append('validate_password_policy = LOW');
  await expect(applyConfig(panel, MYSQL, watchedJob())).rejects.toThrow(
    'The old one is back, and it is running again',
  );
  expect(disk.readText(CONFIG)).toBe(file.text);

  expect(await hasMysqlProcess(panel)).toBe(true);
  stop();
  await expect.poll(() => hasMysqlProcess(panel), { timeout: 20_000 }).toBe(false);
});
