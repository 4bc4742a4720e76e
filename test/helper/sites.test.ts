import { mkdirSync } from 'node:fs';
import { expect, test } from 'vitest';

import { addNodeProject } from '../../dev/panel/sites/nodeProjects';
import { configPath } from '../../dev/panel/sites/vhost';
import { readConfigs, writeConfigs } from '../../src/panel/sites/configEdits';
import { createSite } from '../../src/panel/sites/create';
import { keepLogs, returnLogs } from '../../src/panel/sites/neighbourLogs';
import { controlNodeProject } from '../../src/panel/sites/nodeProjects';
import { forgetServedFolder, servedFolderSetting } from '../../src/panel/sites/servedFolder';
import { vhostQuery } from '../../src/state/sites/queries';
import { watchedJob } from '../support/panel';
import { panelRecords } from '../support/panelRecords';
import { onBothHelpers, realServer } from '../support/realServer';
import { listedSite, set, siteForm } from '../support/sites';

const ROOT = '/www/wwwroot/shop.test';
const site = { id: 1, name: 'shop.test', label: 'shop.test', path: ROOT };

onBothHelpers('sites', {
  async 'changes, makes and removes files as one, unless one has changed'({ panel, disk }) {
    disk.write(`${ROOT}/a.conf`, 'é\r\n', { mode: 0o600 });
    disk.write(`${ROOT}/.user.ini`, 'a=1');
    const paths = { a: `${ROOT}/a.conf`, from: `${ROOT}/.user.ini`, to: `${ROOT}/public/.user.ini` };
    const { a, from, to } = await readConfigs(panel, paths);
    const edits = [
      { ...a, after: `${a.before}b\r\n` },
      { ...to, after: 'a=1' },
      { ...from, after: null },
    ];
    const write = () => writeConfigs(panel, { edits, folders: [`${ROOT}/public`] }, watchedJob());
    const texts = () => Object.values(paths).map((path) => disk.readText(path));

    disk.write(paths.from, 'a=2');
    await expect(write()).rejects.toThrow('changed on the server');
    expect(texts()).toEqual(['é\r\n', 'a=2', undefined]);

    disk.write(paths.from, 'a=1');
    await write();
    expect(texts()).toEqual(['é\r\nb\r\n', undefined, 'a=1']);
    expect([paths.a, `${ROOT}/public`, paths.to].map((path) => disk.stat(path).mode)).toEqual([
      0o600, 0o755, 0o644,
    ]);
  },

  async 'a new site keeps its folder’s .user.ini files, but for another site’s open_basedir'({
    panel,
    disk,
  }) {
    const files = {
      '': [
        'open_basedir=/www/wwwroot/old/\nmemory_limit=1G',
        `open_basedir=${ROOT}/:/tmp/\nmemory_limit=1G\n`,
      ],
      '/a/b': ['; Mine\r\nupload_max_filesize=1G\r\n'],
      '/blog': [`open_basedir=${ROOT}/blog/:/tmp/`],
      '/public': ['open_basedir=/www/wwwroot/old/:/tmp/', undefined],
    };
    const pathOf = (folder) => `${ROOT}${folder}/.user.ini`;
    for (const [folder, [text]] of Object.entries(files)) disk.write(pathOf(folder), text, { mode: 0o640 });
    expect(await createSite(panel, siteForm(site.name, { phpVersion: '83' }), watchedJob())).toMatchObject({
      warnings: [],
    });
    for (const [folder, texts] of Object.entries(files))
      expect(disk.readText(pathOf(folder))).toBe(texts.at(-1));
    expect(disk.stat(pathOf('/a/b')).mode).toBe(0o640);
  },

  async 'gives other sites their logs back, with what was logged meanwhile'({ panel, disk }) {
    const log = (name) => `/www/wwwlogs/shop.test${name}`;
    const names = ['.log', '.au.log', '.au.log-1.gz', '.au.error.log'];
    for (const name of names) disk.write(log(name), 'old\n');
    await keepLogs(panel, site, ['shop.test.au'], watchedJob());
    for (const name of names.slice(0, 3)) disk.remove(log(name));
    disk.write(log('.au.log'), 'new\n');
    await returnLogs(panel, site, watchedJob());
    await returnLogs(panel, site, watchedJob());
    expect(names.map((name) => disk.readText(log(name)))).toEqual([
      undefined,
      'old\nnew\n',
      'old\n',
      'old\n',
    ]);
  },
});

test('clears only the served folder from BaoTa’s notes on a site', async () => {
  const server = await realServer('baota-11.8');
  const records = panelRecords(server);
  records(`insert into sites values (1, 'shop.test', '', '{"php_run_path": "/public", "other": 1}')`);
  await forgetServedFolder(server.panel, site, watchedJob());
  expect(JSON.parse(records('select * from sites')[0].project_config)).toEqual({ other: 1 });
});

test('a Node project’s automatic start is off from Stop until Start', async () => {
  const server = await realServer('aapanel-8.29');
  const records = panelRecords(server);
  const program = addNodeProject(server.standIn.machine, 'worker', 3100);
  const notes = () => JSON.parse(records('select * from sites')[0].project_config);
  records(`insert into sites values (1, 'worker', '', '{"is_power_on": 1, "port": 3100}')`);
  await controlNodeProject(server.panel, 'worker', 'stop', watchedJob());
  expect(notes()).toMatchObject({ is_power_on: 0 });
  program.isAutostartPaused = notes().pilotlight_paused;
  await controlNodeProject(server.panel, 'worker', 'start', watchedJob());
  expect(notes()).toEqual({ is_power_on: 1, port: 3100 });
});

test('OpenLiteSpeed gets the served folder and a reload, which is not called tested', async () => {
  const { panel, disk, path } = await realServer();
  const shop = await listedSite(panel);
  const vhost = (root) =>
    `virtualhost a {\nvhRoot ${root}\n}\nvirtualhost a_sub {\nvhRoot ${shop.path}/sub\n}\n`;
  mkdirSync(path('/usr/local/lsws/bin'), { recursive: true });
  disk.write('/usr/local/lsws/bin/lswsctrl', `#!/bin/sh\necho "$@" >> ${path('/root/calls')}`, {
    mode: 0o755,
  });
  disk.write(configPath(shop.name), `server { root ${shop.path}; }`);
  disk.write(configPath(shop.name, 'openlitespeed'), vhost(shop.path));
  disk.write(`${shop.path}/public/index.php`, '');

  expect(await set(panel, servedFolderSetting, shop, '/public')).toMatchObject({ verified: false });
  expect(disk.readText(configPath(shop.name, 'openlitespeed'))).toBe(vhost(`${shop.path}/public`));
  expect(disk.readText('/root/calls')).toBe('reload\n');
  expect(await vhostQuery(shop).read(panel)).toMatchObject({
    servedFolder: '/public',
    protection: 'unsupported',
  });
});
