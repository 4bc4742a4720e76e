import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { vi } from 'vitest';

import { parseJobReport } from '../../src/panel/databases/jobReport';

const ROOT_PASSWORD = 'Private-Root-51';
const shippedScript = readFileSync(join(__dirname, '../../src/panel/databases/db-job.sh'), 'utf8');

/** A MariaDB of the test's own, with no network, and the part of a panel that the script reads. */
export async function startPrivateServer() {
  const home = mkdtempSync(join(tmpdir(), 'restore-'));
  const socket = join(home, 'mysql.sock');
  // Nothing inherited, such as MYSQL_HOST, can send a client elsewhere.
  const env = { NODE_ENV: 'test', PATH: '/usr/sbin:/usr/bin:/sbin:/bin', HOME: home, TMPDIR: home } as const;

  const script = shippedScript
    .replace(/^server=.*/m, `server=${home}/server`)
    .replace(/^socket=.*/m, `socket=${socket}`);
  if (/\/www\/|\/tmp\/mysql\.sock/.test(script))
    throw new Error('The script still names a path of a real server');

  function write(name: string, content: string | Buffer, mode = 0o600) {
    const path = join(home, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, content, { mode });
    return path;
  }

  const client = (tool: string, args: string[], input = '', password = ROOT_PASSWORD) =>
    execFileSync(
      tool,
      ['--no-defaults', '-S', socket, '-uroot', '--default-character-set=utf8mb4', ...args],
      {
        env: { ...env, MYSQL_PWD: password },
        input,
        stdio: 'pipe',
      },
    );

  const files = [
    '--no-defaults',
    `--datadir=${home}/data`,
    `--user=${userInfo().username}`,
    '--innodb-log-file-size=8M',
  ];
  execFileSync(
    'mariadb-install-db',
    [...files, '--auth-root-authentication-method=normal', '--skip-test-db'],
    { env, stdio: 'ignore' },
  );
  const daemon = spawn(
    'mariadbd',
    [...files, `--socket=${socket}`, `--pid-file=${home}/pid`, '--skip-networking', '--log-bin=binlog'],
    { env, stdio: 'ignore' },
  );
  const ended = once(daemon, 'exit');
  await vi.waitFor(() => client('mysql', [], `set password = password('${ROOT_PASSWORD}')`, ''), {
    timeout: 60_000,
    interval: 250,
  });
  write('server/panel/pyenv/bin/python', `#!/bin/sh\necho ${ROOT_PASSWORD}\n`, 0o700);

  let jobs = 0;
  function startJob(...args: string[]) {
    const child = spawn('bash', [write(`jobs/${(jobs += 1)}/db-job.sh`, `exec 2>&1\n${script}`), ...args], {
      env,
      cwd: home,
      detached: true,
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    const result = text(child.stdout).then((output) => ({ output, ...parseJobReport(output) }));
    return { result, terminate: (signal = 'SIGTERM') => process.kill(-child.pid!, signal) };
  }

  return {
    home,
    write,
    startJob,
    sql: (statements: string) => client('mysql', ['-N'], statements).toString().trim(),
    dump: (...args: string[]) => client('mysqldump', args),
    async stop() {
      daemon.kill();
      await ended;
      rmSync(home, { recursive: true });
    },
  };
}
