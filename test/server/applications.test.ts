import * as fs from 'node:fs';
import { expect, test } from 'vitest';

import { applyConfig, noteConfigSave } from '../../src/panel/applications/applyConfig';
import { openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { writeInitScript } from '../support/initScript';
import { watchedJob } from '../support/panel';
import { onBothHelpers, realServer } from '../support/realServer';
import { startPhp } from '../support/webStack';

const HOME = '/www/server/php/82';
const CONFIG = `${HOME}/etc/php-fpm.conf`;
const INI = `${HOME}/etc/php.ini`;
const PHP = { id: 'php-fpm-82', name: 'PHP 8.2' };
/** It passes PHP-FPM's test, and then cannot be bound. */
const BAD_SOCKET = 'listen = /nonexistent/php.sock\n';

async function withPhp(server, startWith = (command: string) => command) {
  if (!server.isReal) return { pid: () => server.standIn.machine.services[PHP.id].pid };
  const start = startWith(server.path(`${HOME}/sbin/php-fpm`));
  writeInitScript(server, PHP.id, { start, pidFile: server.path(`${HOME}/var/run/php-fpm.pid`) });
  return startPhp(server);
}

async function append(panel, path: string, lines: string) {
  const file = await openText(panel, path);
  return saveFile(panel, file, { ...file, text: file.text + lines }, watchedJob());
}

const statusOf = (pid: number) => fs.readFileSync(`/proc/${pid}/status`, 'utf8');

onBothHelpers('a PHP config', {
  async 'is not saved if PHP-FPM refuses it, and a sound one is loaded'(server) {
    const { panel, disk } = server;
    const php = await withPhp(server);
    const [pid, before] = [php.pid(), disk.readText(CONFIG)];
    await expect(append(panel, CONFIG, 'nosuch = 1\n')).rejects.toMatchObject({
      line: before.split('\n').length,
      message: expect.stringContaining("unknown entry 'nosuch'"),
    });
    expect(disk.readText(CONFIG)).toBe(before);

    await append(panel, CONFIG, 'pm.max_requests = 500\n');
    expect(php.pid()).toBe(pid);
    expect(await applyConfig(panel, PHP, watchedJob())).toEqual({ verified: true });
    expect(php.pid()).not.toBe(pid);
  },
});

test('a php.ini that PHP would read only half of is not saved', async () => {
  const server = await realServer();
  await withPhp(server);
  await expect(append(server.panel, INI, 'disable_functions = exec()\n')).rejects.toMatchObject({
    line: 4,
    message: expect.stringContaining('syntax error'),
  });
});

test('if PHP exits, the config that it ran with comes back, however many saves ago that was', async () => {
  const server = await realServer();
  const { panel, disk } = server;
  const php = await withPhp(server);
  const inUse = disk.readText(CONFIG);
  fs.utimesSync(server.path(`${HOME}/var/run/php-fpm.pid`), 1, 1);
  await append(panel, CONFIG, BAD_SOCKET);
  const { file } = await append(panel, CONFIG, 'pm.max_requests = 500\n');

  await expect(applyConfig(panel, PHP, watchedJob())).rejects.toThrow(
    /The old one is back, and it is running again.*unable to bind/s,
  );
  expect(disk.readText(CONFIG)).toBe(inUse);
  expect(disk.list(`/www/backup/file_history${CONFIG}`).map(({ path }) => disk.readText(path))).toContain(
    file.text,
  );
  await server.idle();
  expect(statusOf(php.pid())).toMatch(/Umask:\s+0022\nState:\s+[RS]/);
});

test('with the history off, the text from before the save comes back, and a slow start is waited for', async () => {
  const server = await realServer();
  const { panel, disk } = server;
  // Its script gives up long before it is up, as MySQL's does during a recovery.
  const php = await withPhp(server, (command) => `(sleep 5; ${command}) & return 1`);
  disk.write('/www/server/panel/data/not_file_history.pl', '');
  const { before } = await append(panel, CONFIG, BAD_SOCKET);
  // The stand-in's /proc knows only its own processes.
  disk.generate(`/proc/${php.pid()}/comm`, () => 'php-fpm\n');
  noteConfigSave(panel, { ...PHP, pid: php.pid() }, before);

  await expect(applyConfig(panel, PHP, watchedJob())).rejects.toThrow('it is running again');
  expect([disk.readText(CONFIG), php.pid() > 0]).toEqual([before.text, true]);
});
