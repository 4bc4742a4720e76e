import { expect, test } from 'vitest';

import { PYTHON } from '../../../dev/panel/helper/command';
import { runtimeForTest } from '../../../test/support/runtimeForTest';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { listFolder } from '../../panel/files/listing';
import { unpacking } from './archiving';
import { entryCreation } from './changes';
import { deletion } from './deletions';
import { permissionsEdit } from './permissions';
import { folderQuery } from './queries';
import { copyOrMove, entryRenaming } from './transfers';

const NAMES = ['.env', 'index.php', 'logo.png'];
const filesNamed = (names: string[]) => names.map((name) => ({ path: `${SHOP}/${name}`, isDir: false }));

async function openApp() {
  const shop = await openShop();
  const app = await runtimeForTest([shop.standIn]);
  return {
    ...shop,
    app,
    folder: await listFolder(shop.panel, SHOP),
    start: (change) => app.changes.start('server-1', change),
    present: () => NAMES.filter((name) => shop.disk.exists(`${SHOP}/${name}`)),
  };
}

test.each([
  ['files.delete', () => deletion(filesNamed(NAMES), true)],
  ['files.transfer', (folder) => copyOrMove('move', folder, NAMES, `${SHOP}/assets`)],
])('a cancelled %s says how far it got, and can be undone', async (name, change) => {
  const { standIn, app, folder, start, present } = await openApp();
  const hold = standIn.helper.holdAt(name, 'next');
  const started = start(change(folder));
  await hold.reached;
  Object.values(app.changes.running.state.getState())[0].cancel();
  await expect.poll(() => [...standIn.helper.running.values()][0].isCancelled).toBe(true);
  hold.release();
  await started;
  expect(app.activity()[0]).toMatchObject({ outcome: 'stopped', summary: { text: 'Stopped after 1 of 3' } });
  expect(present()).toEqual(NAMES.slice(1));

  await app.changes.undo(app.activity()[0].id);
  expect(present()).toEqual(NAMES);
});

test.each([
  ['delete', () => deletion(filesNamed(NAMES), true)],
  ['move', (folder) => copyOrMove('move', folder, NAMES, `${SHOP}/assets`)],
  ['rename', () => entryRenaming(`${SHOP}/.env`, 'caf\udce9')],
])('a %s can be undone after the app has restarted', async (_name, change) => {
  const { app, folder, start, present } = await openApp();
  await start(change(folder));
  expect(present()).not.toEqual(NAMES);

  const restarted = await runtimeForTest([], { services: app.services });
  expect(await restarted.changes.undo(restarted.activity()[0].id)).toMatchObject({ kind: 'done' });
  expect(present()).toEqual(NAMES);
});

test('deleting 500 files is one job, and so is its Undo', async () => {
  const { standIn, app, disk, start } = await openApp();
  const names = Array.from({ length: 500 }, (_, number) => `cache/${number}.html`);
  for (const name of names) disk.write(`${SHOP}/${name}`, '');
  await start(deletion(filesNamed(names), true));
  await app.changes.undo(app.activity()[0].id);
  expect(disk.list(`${SHOP}/cache`)).toHaveLength(500);
  const jobs = standIn.calls.map(({ action }) => action).filter((action) => action?.startsWith('files.'));
  expect(jobs).toEqual(['files.delete', 'files.list_bin', 'files.restore']);
});

test('a result redraws the rows without a listing', async () => {
  const { app, folder, start } = await openApp();
  const key = ['server-1', ...folderQuery(SHOP).key];
  app.queries.setQueryData(key, folder);
  await start(entryCreation(SHOP, 'new', true));
  await start(entryRenaming(`${SHOP}/.env`, 'env'));
  await start(deletion(filesNamed(['index.php', 'logo.png']), true));

  const { entries, total } = app.queries.getQueryData(key);
  const others = folder.entries.map(({ name }) => name).filter((name) => !NAMES.includes(name));
  expect([entries.map(({ name }) => name), total]).toEqual([[...others, 'new', 'env'], folder.total - 1]);
});

test.each([
  [
    'files.unpack',
    'unpacking',
    unpacking.change({ archive: `${SHOP}/release-41.zip`, folder: `${SHOP}/out` }),
    undefined,
  ],
  ['files.delete', 'next', deletion(filesNamed(NAMES), true), 'files.delete'],
])('a %s that loses its link is followed up, not sent again', async (name, step, change, undoKind) => {
  const { standIn, app, start } = await openApp();
  const hold = standIn.helper.holdAt(name, step);
  const started = start(change);
  await hold.reached;
  await standIn.stop();
  await started;
  expect(app.activity()[0].outcome).toBe('unknown');

  hold.release();
  await standIn.start();
  await app.status.refreshAll('prompted');
  await expect.poll(() => app.activity()[0].outcome).toBe('done');
  expect(app.activity()[0].undo?.kind).toBe(undoKind);
  expect(standIn.calls.filter(({ action }) => action === name)).toHaveLength(1);
});

test('a new owner for everything inside leaves each mode alone', async () => {
  const { panel, disk, job } = await openShop();
  const edit = permissionsEdit({ path: SHOP, isDir: true });
  const typed = { folderMode: '', fileMode: '', owner: 'deploy', group: '', isRecursive: true };
  await edit.change(typed, await edit.read(panel)).run(panel, job);
  expect(disk.stat(`${SHOP}/.env`)).toMatchObject({ mode: 0o600, owner: 'deploy', group: 'www' });
});

test('a panel too old for the helper still lists, and asks for an update to change anything', async () => {
  const { panel, disk, job } = await openShop('aapanel-6.8');
  disk.remove(PYTHON);
  for (const name of ['a;b', 'a<b>', 'ab']) disk.write(`/srv/${name}`, '');
  expect(await listFolder(panel, '/srv')).toMatchObject({ entries: [{ name: 'ab' }], total: 3 });
  await expect(entryCreation(SHOP, 'new', true).run(panel, job)).rejects.toThrow('Update the panel');
});
