import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

import { addSite } from '../../dev/panel/sites/state';
import { configPath, rewritePath, ruleFolder } from '../../dev/panel/sites/vhost';
import { edited, readConfigs, writeConfigs } from '../../src/panel/sites/configEdits';
import { phpLimitsSetting } from '../../src/panel/sites/phpLimits';
import { phpSetting } from '../../src/panel/sites/phpSetting';
import { listProxies } from '../../src/panel/sites/proxies';
import { deleteSite } from '../../src/panel/sites/remove';
import { servedFolderSetting } from '../../src/panel/sites/servedFolder';
import { statusSetting } from '../../src/panel/sites/settings';
import { proxyAddition, proxyRemoval } from '../../src/state/sites/routingChanges';
import { watchedJob } from '../support/panel';
import { isRoot } from '../support/realServer';
import { servedSite, startTarget } from '../support/servedSite';
import { set, SHOP } from '../support/sites';

const ROOT = `/www/wwwroot/${SHOP}`;

test('a change that nginx cannot load is taken back, and none is sent while it is broken', async () => {
  const { panel, disk, site } = await servedSite('nginx');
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
  const { panel, disk } = await servedSite('nginx');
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

test.each([
  ['nginx', `location /storage/ { root ${ROOT}; }\n  location /files/ { alias ${ROOT}/storage/; }`],
  ['Apache', ''],
])(
  'on %s, the served folder keeps its own .user.ini, open_basedir, and other paths',
  async (kind, others) => {
    const { panel, disk, path, site, expectPage } = await servedSite(kind, others);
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
    for (const file of ['/storage/a.txt', '/files/a.txt'])
      await expectPage(file).toBe(others ? 'Stored' : 404);
    expect(disk.exists(`${ROOT}/.user.ini`)).toBe(false);
    if (isRoot) expect(() => disk.write(`${ROOT}/公开/.user.ini`, '')).toThrow('EPERM');
  },
);

test('a site without PHP gives out no source, and a proxy still gets its .php addresses', async () => {
  const { panel, disk, site, expectPage } = await servedSite(
    'nginx',
    `include ${ruleFolder('proxy', SHOP)}/*.conf;`,
  );
  disk.write('/www/server/nginx/conf/enable-php-00.conf', '');
  disk.write(`${ROOT}/config.php`, '<?php echo "Ran"; // Secret');
  for (const [version, page] of [
    ['00', 404],
    ['82', 'Ran'],
  ]) {
    await set(panel, phpSetting, site, version);
    await expectPage('/config.php').toBe(page);
  }

  await proxyAddition(site, { target: `${await startTarget()}`, path: '/', sentHost: '' }).run(
    panel,
    watchedJob(),
  );
  await expectPage('/config.php').toBe('Target /config.php');
  expect(disk.readText(configPath(SHOP))).not.toContain('return 404');
  await proxyRemoval(site, (await listProxies(panel, site))[0], '00').run(panel, watchedJob());
  await expectPage('/config.php').toBe(404);
});

test('a larger upload limit gets past nginx too', async () => {
  const { panel, disk, expectPage } = await servedSite('nginx');
  disk.write(
    '/www/server/php/82/etc/php.ini',
    'upload_max_filesize = 2M\npost_max_size = 8M\nmax_execution_time = 30\n',
  );
  disk.write(`${ROOT}/index.php`, '<?php echo "Taken";');
  const changed = await set(panel, phpLimitsSetting, '82', { uploadMB: 64, memoryMB: 0, seconds: 300 });
  expect(changed).toMatchObject({ verified: true, before: { uploadMB: 1, seconds: 30 } });
  await expectPage('/index.php', { body: Buffer.alloc(1_100_000) }).toBe('Taken');
});

test('a longer time limit gets past Apache too', async () => {
  const { panel, disk, path, reload, expectPage } = await servedSite('Apache');
  const defaults = '/www/server/apache/conf/extra/httpd-default.conf';
  disk.write(defaults, 'Timeout 1\n');
  disk.write(configPath('0.defaults', 'apache'), `Include ${path(defaults)}`);
  disk.write('/www/server/php/82/etc/php.ini', 'max_execution_time = 30\n');
  disk.write(`${ROOT}/index.php`, '<?php usleep(1200000); echo "Slow";');
  await reload();
  const changed = await set(panel, phpLimitsSetting, '82', { uploadMB: 0, memoryMB: 0, seconds: 300 });
  expect(changed).toMatchObject({ verified: true, before: { seconds: 1 } });
  await expectPage('/').toBe('Slow');
});

test('a deleted site’s namesake keeps its log, and nginx goes on writing to it', async () => {
  const { panel, standIn, disk, web: nginx, site } = await servedSite('nginx');
  const { name } = addSite(standIn.machine, { name: `${SHOP}.au` });
  await nginx.addSite(name);
  await nginx.get(name, '/before');
  expect(await deleteSite(panel, site, {}, watchedJob())).toMatchObject({ verified: true, warnings: [] });
  const logged = () => nginx.get(name, '/after').then(() => disk.readText(`/www/wwwlogs/${name}.log`));
  await expect.poll(logged, { timeout: 5000 }).toMatch(/before[^]*after/);
  expect(disk.exists(`/www/wwwlogs/${SHOP}.log`)).toBe(false);
});
