import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';

import { shellOf } from '../../dev/panel/helper/shell';
import { addSite } from '../../dev/panel/sites/state';
import { configPath, rewritePath, ruleFolder } from '../../dev/panel/sites/vhost';
import { testPasswords } from '../../dev/testLogins';
import { edited, readConfigs, writeConfigs } from '../../src/panel/sites/configEdits';
import { setSitePassword } from '../../src/panel/sites/password';
import { phpLimitsSetting } from '../../src/panel/sites/phpLimits';
import { applyPreset } from '../../src/panel/sites/presets';
import { redirectSetting } from '../../src/panel/sites/redirects';
import { deleteSite } from '../../src/panel/sites/remove';
import { phpSetting } from '../../src/panel/sites/php';
import { servedFolderSetting } from '../../src/panel/sites/servedFolder';
import { statusSetting } from '../../src/panel/sites/settings';
import { watchedJob } from '../support/panel';
import { isRoot, realServer } from '../support/realServer';
import { listedSite, set, SHOP, typedRedirect } from '../support/sites';
import { startNginx, startPhp } from '../support/webStack';

const ROOT = `/www/wwwroot/${SHOP}`;

/** The stand-in panel edits the config of a real nginx, which the real helper tests and reloads. */
async function serving(directives = (_path: (usual: string) => string) => '') {
  const server = await realServer();
  const [nginx] = await Promise.all([startNginx(server), startPhp(server)]);
  await nginx.addSite(SHOP, directives(server.path));

  // The app sees the usual paths in a config's text too, so an edit needs the test's folder back.
  const read = async (...call) =>
    JSON.parse(JSON.stringify(await server.panel.read(...call)).replaceAll(server.root, ''));
  const shell = shellOf(server.standIn.machine);
  const { run } = shell.program;
  const withRoot = (sent) => JSON.parse(JSON.stringify(sent).replace(/(?<=[ =])(?=\/www\/)/g, server.root));
  shell.program = {
    run: (command, ...rest) =>
      run({ ...command, request: command.request && withRoot(command.request) }, ...rest),
  };

  /** An old worker can answer for a moment after a reload. */
  const expectPage = (path: string) =>
    expect.poll(async () => (await nginx.get(SHOP, path)).body, { timeout: 5000 });
  return {
    ...server,
    panel: { ...server.panel, read },
    nginx,
    expectPage,
    site: await listedSite(server.panel),
  };
}

async function send(port: number, path: string, body?: Buffer) {
  const options = {
    host: '127.0.0.1',
    port,
    path,
    headers: { host: SHOP },
    method: body ? 'POST' : 'GET',
    agent: false,
  };
  const [reply] = await once(
    request(options)
      .on('error', () => undefined)
      .end(body),
    'response',
  );
  return reply.resume();
}

test('a change that nginx cannot load is taken back, and none is sent while it is broken', async () => {
  const { panel, disk, site } = await serving();
  const before = disk.readText(configPath(SHOP));
  await expect(set(panel, phpSetting, site, '74')).rejects.toThrow(/reverted.*enable-php-74.conf/);
  expect(disk.readText(configPath(SHOP))).toBe(before);

  disk.write(configPath('other.test'), 'proxy_nosuch on;\n');
  await expect(set(panel, statusSetting, site, 'stopped')).rejects.toThrow(
    `line 1 of ${configPath('other.test')}`,
  );
  expect(disk.readText(configPath(SHOP))).toBe(before);
});

test('edits of several files are all put back if nginx refuses one', async () => {
  const { panel, disk } = await serving();
  const { ini, rules, vhost } = await readConfigs(panel, {
    ini: `${ROOT}/.user.ini`,
    rules: rewritePath(SHOP),
    vhost: configPath(SHOP),
  });
  const before = disk.readText(vhost.path);
  const edits = [
    { ...ini, after: 'a=1' },
    edited(vhost, (text) => `${text}# More\n`),
    { ...rules, after: 'nosuch;' },
  ];
  await expect(writeConfigs(panel, { edits, reload: true }, watchedJob())).rejects.toThrow(
    /reverted.*"nosuch"/,
  );
  expect(edits.map(({ path }) => disk.readText(path))).toEqual([undefined, before, '']);
});

test('the served folder keeps its own .user.ini, open_basedir, and the config’s other paths', async () => {
  const { panel, disk, path, site, expectPage } = await serving(
    (real) =>
      `location /storage/ { root ${real(ROOT)}; }\n  location /files/ { alias ${real(ROOT)}/storage/; }`,
  );
  disk.write(`${ROOT}/.user.ini`, `open_basedir=${path(ROOT)}/:/tmp/`);
  if (isRoot) spawnSync('chattr', ['+i', path(`${ROOT}/.user.ini`)]);
  disk.write(`${ROOT}/storage/a.txt`, 'Stored');
  disk.write(`${ROOT}/公开/.user.ini`, 'memory_limit=512M');
  disk.write(`${ROOT}/公开/index.php`, '<?php echo ini_get("memory_limit"), " ", ini_get("open_basedir");');

  expect(await set(panel, servedFolderSetting, site, '公开/')).toMatchObject({
    verified: true,
    after: '/公开',
  });
  await expectPage('/').toBe(`512M ${path(ROOT)}/:/tmp/`);
  for (const file of ['/storage/a.txt', '/files/a.txt']) await expectPage(file).toBe('Stored');
  expect(disk.exists(`${ROOT}/.user.ini`)).toBe(false);
  if (isRoot) expect(() => disk.write(`${ROOT}/公开/.user.ini`, '')).toThrow('EPERM');
});

test.each([
  ['wordpress', '/index.php', 'PHP'],
  ['laravel', '/public/index.php', 'PHP'],
  ['thinkphp', '/public/index.php', 'PHP'],
  ['spa', '/index.html', '<?php echo "PHP";'],
] as const)('the %s preset sends an unknown path to %s', async (preset, page, body) => {
  const { panel, disk, site, expectPage } = await serving();
  await applyPreset(panel, site, preset, watchedJob());
  disk.write(ROOT + page, '<?php echo "PHP";');
  await expectPage('/orders/7?page=2').toBe(body);
});

test('a redirect matches exactly its path, whatever characters it has', async () => {
  const { panel, nginx, site } = await serving(
    (real) => `include ${real(ruleFolder('redirect', SHOP))}/*.conf;`,
  );
  const cases = [
    ['/blog', '/blog-new', '/blog?x=1', '/blog-new?x=1'],
    ['/old page (1', '/a b', '/old%20page%20(1', '/a%20b'],
    ['/c++;{v}', '/$web', '/c++;%7Bv%7D', '/%24web'],
    ['/%E6%97%A7', '/新#top', '/%E6%97%A7', '/%E6%96%B0#top'],
  ];
  for (const [from, to, asked, answer] of cases) {
    expect(
      (await set(panel, redirectSetting, await typedRedirect(panel, site, from, to), true)).verified,
    ).toBe(true);
    await expect
      .poll(async () => (await send(nginx.port, asked)).headers.location, { timeout: 5000 })
      .toBe(`https://${SHOP}${answer}`);
  }
  for (const other of ['/blog-new', '/blog/p']) expect((await send(nginx.port, other)).statusCode).toBe(404);
});

test('a password covers the site, but not the files that renew its certificate', async () => {
  const { panel, disk, site, expectPage } = await serving(() => 'location ~ \\.well-known{ allow all; }');
  for (const file of ['/index.php', '/.well-known/acme-challenge/t']) disk.write(ROOT + file, 'Open');
  for (const username of ['first', 'second']) {
    const login = { username, password: testPasswords.visitor };
    expect(await setSitePassword(panel, site, login, watchedJob())).toEqual({ verified: true });
  }
  await expectPage('/').toMatch('401');
  await expectPage('/.well-known/acme-challenge/t').toBe('Open');
});

test('a password that the config lets everyone past is not called done', async () => {
  const { panel, disk, site } = await serving(() => 'satisfy any; allow all;');
  disk.write(`${ROOT}/index.php`, 'Open');
  const login = { username: 'client', password: testPasswords.visitor };
  expect(await setSitePassword(panel, site, login, watchedJob())).toMatchObject({
    verified: false,
    warnings: [{ text: expect.stringContaining('can still open / without') }],
  });
});

test('a larger upload limit gets past nginx too', async () => {
  const { panel, disk, nginx } = await serving();
  disk.write(
    '/www/server/php/82/etc/php.ini',
    'upload_max_filesize = 2M\npost_max_size = 8M\nmax_execution_time = 30\n',
  );
  disk.write(`${ROOT}/index.php`, '<?php echo "Taken";');
  const upload = async () => (await send(nginx.port, '/index.php', Buffer.alloc(1_100_000))).statusCode;
  const changed = await set(panel, phpLimitsSetting, '82', { uploadMB: 64, memoryMB: 0, seconds: 300 });
  expect(changed).toMatchObject({ verified: true, before: { uploadMB: 1, seconds: 30 } });
  await expect.poll(upload, { timeout: 5000 }).toBe(200);
});

test('a deleted site’s namesake keeps its log, and nginx goes on writing to it', async () => {
  const { panel, standIn, disk, nginx, site } = await serving();
  const { name } = addSite(standIn.machine, { name: `${SHOP}.au` });
  await nginx.addSite(name);
  await nginx.get(name, '/before');
  expect(await deleteSite(panel, site, {}, watchedJob())).toMatchObject({ verified: true, warnings: [] });
  const logged = () => nginx.get(name, '/after').then(() => disk.readText(`/www/wwwlogs/${name}.log`));
  await expect.poll(logged, { timeout: 5000 }).toMatch(/before[^]*after/);
  expect(disk.exists(`/www/wwwlogs/${SHOP}.log`)).toBe(false);
});
