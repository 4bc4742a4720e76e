import { expect, test } from 'vitest';

import { readConfigs, writeConfigs } from '../../src/panel/sites/configEdits';
import { keepLogs, returnLogs } from '../../src/panel/sites/neighbourLogs';
import { forgetServedFolder } from '../../src/panel/sites/servedFolder';
import { watchedJob } from '../support/panel';
import { panelRecords } from '../support/panelRecords';
import { onBothHelpers, realServer } from '../support/realServer';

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
