import { execFileSync } from 'node:child_process';
import { linkSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { readHistory } from '../../src/panel/editor/history';
import { openText } from '../../src/panel/editor/open';
import { saveFile } from '../../src/panel/editor/save';
import { clientFor, watchedJob } from '../support/panel';
import { onBothHelpers, realServer } from '../support/realServer';
import { mountSmallDisk } from '../support/smallDisk';
import { startApache, startNginx, takenPort } from '../support/webStack';

const FOLDER = '/www/wwwroot/shop.test';
const PATH = `${FOLDER}/wp-config.php`;
const rulesOf = (site: string) => `/www/server/panel/vhost/rewrite/${site}.conf`;
const RULES = rulesOf('shop.test');

const save = (panel, file, text: string) => saveFile(panel, file, { ...file, text }, watchedJob());
const run = (...argv: string[]) => execFileSync(argv[0], argv.slice(1), { stdio: 'pipe' }).toString();

async function withSites(server) {
  const nginx = server.isReal ? await startNginx(server) : null;
  for (const site of ['blog.test', 'shop.test']) {
    await nginx?.addSite(site);
    server.disk.write(rulesOf(site), '# none\n');
  }
  return nginx;
}

onBothHelpers('a web-server config', {
  async 'is rolled back if it is broken, and reloaded once it is fixed'(server) {
    const { panel, disk } = server;
    const nginx = await withSites(server);
    const known = await openText(panel, RULES);
    await expect(save(panel, known, '\nretrun 418;\n')).rejects.toMatchObject({
      line: 2,
      message: 'Not saved: nginx refuses line 2.\nunknown directive "retrun"',
    });
    expect([disk.readText(RULES), disk.exists('/www/backup/file_history')]).toEqual(['# none\n', false]);

    expect(await save(panel, known, '\nreturn 418;\n')).toMatchObject({ isReloaded: true });
    if (nginx) await expect.poll(() => nginx.get('shop.test')).toMatchObject({ status: 418 });
  },

  async 'can be fixed while another file is broken too'(server) {
    const { panel, disk } = server;
    await withSites(server);
    for (const site of ['blog.test', 'shop.test']) disk.write(rulesOf(site), 'wrong;\n');
    expect(await save(panel, await openText(panel, RULES), '# fixed\n')).toMatchObject({
      isReloaded: false,
      fault: { file: rulesOf('blog.test'), line: 1 },
      warnings: [{ key: 'editor.stillBroken' }],
    });
    expect(await save(panel, await openText(panel, rulesOf('blog.test')), '')).toMatchObject({
      isReloaded: true,
    });
  },
});

describe('a config that passes the test and cannot be loaded is rolled back', () => {
  test('for nginx', async () => {
    const server = await realServer();
    await withSites(server);
    const saving = save(
      server.panel,
      await openText(server.panel, RULES),
      `listen 127.0.0.1:${await takenPort()};`,
    );
    await expect(saving).rejects.toThrow('already in use');
    expect(server.disk.readText(RULES)).toBe('# none\n');
  });

  test('for Apache, which exits and is started again', async () => {
    const server = await realServer();
    const apache = await startApache(server);
    const path = '/www/server/panel/vhost/apache/shop.test.conf';
    server.disk.write(path, 'Redirect gone /\n');
    const saving = save(
      server.panel,
      await openText(server.panel, path),
      `Listen 127.0.0.1:${await takenPort()}\n`,
    );
    await expect(saving).rejects.toThrow('Apache could not load');
    await expect.poll(() => apache.get('shop.test')).toMatchObject({ status: 410 });
    await expect.poll(apache.pid).toBeGreaterThan(0);
    expect(readFileSync(`/proc/${apache.pid()}/status`, 'utf8')).toMatch(/Umask:\s0022/);
  });
});

describe('a save that dies before its test has ended', () => {
  async function startSave() {
    const server = await realServer();
    const { panel, disk } = server;
    mkdirSync(server.path('/www/server/nginx'));
    disk.write('/www/server/nginx/sbin/nginx', '#!/bin/sh\nexec sleep 600\n', { mode: 0o755 });
    disk.write(RULES, 'old');
    const ended = save(panel, await openText(panel, RULES), 'untested').catch((error) => error);
    await expect.poll(() => disk.readText(RULES)).toBe('untested');
    return { ...server, ended };
  }

  test('is rolled back', async () => {
    const { disk, killJobs, ended } = await startSave();
    killJobs();
    expect(await ended).toMatchObject({ failure: { code: 'rolledBack' } });
    expect(disk.readText(RULES)).toBe('old');
  });

  test('leaves later work alone, and keeps the old text as an earlier version', async () => {
    const { disk, standIn, reboot, ended } = await startSave();
    await standIn.stop();
    await ended;
    await reboot();
    disk.write(RULES, 'fixed by hand', { mtime: Date.now() / 1000 + 600 });
    const panel = clientFor(standIn);
    const kept = async () =>
      (await readHistory(panel, RULES)).versions.map(({ path }) => disk.readText(path));
    await expect.poll(kept).toEqual(['old']);
    expect(disk.readText(RULES)).toBe('fixed by hand');
  });
});

test.each([1, 2])(
  'on a full disk, a file with %i names stays whole, and saves once there is room',
  async (names) => {
    const server = await realServer();
    const { panel, disk, path } = server;
    const small = mountSmallDisk(server, FOLDER);
    disk.write(PATH, 'old');
    if (names === 2) linkSync(path(PATH), path(`${FOLDER}/twin`));
    small.fill();
    const [known, text] = [await openText(panel, PATH), 'x'.repeat(20_000)];
    await expect(save(panel, known, text)).rejects.toThrow('The disk is full');
    expect(disk.readText(PATH)).toBe('old');

    disk.remove(`${FOLDER}/filler`);
    await save(panel, known, text);
    expect([disk.readText(PATH), readdirSync(path(FOLDER)).length]).toEqual([text, names]);
  },
);

test('ACLs stay', async () => {
  const { panel, disk, path } = await realServer();
  disk.write(PATH, 'a\r\n', { mode: 0o640 });
  run('setfacl', '-m', 'u:33:rw', path(PATH));
  const before = run('getfacl', path(PATH));
  await save(panel, await openText(panel, PATH), 'b\r\n');
  expect(run('getfacl', path(PATH))).toBe(before);
});

test(".user.ini stays locked, and the administrator's own lock is respected", async () => {
  const { panel, disk, path } = await realServer();
  for (const file of [PATH, `${FOLDER}/.user.ini`]) {
    disk.write(file, 'old');
    run('chattr', '+i', path(file));
  }
  const { file } = await save(panel, await openText(panel, `${FOLDER}/.user.ini`), 'new');
  expect([disk.readText(file.path), run('lsattr', path(file.path))[4]]).toEqual(['new', 'i']);
  await expect(save(panel, await openText(panel, PATH), 'new')).rejects.toThrow('is locked');
});
