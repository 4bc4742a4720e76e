import { expect, test, vi } from 'vitest';

import { writeDump } from '../../dev/panel/databases/dumps';
import { planImport } from '../../src/panel/databases/jobs/plan';
import { listSafetyCopies } from '../../src/panel/databases/jobs/safetyCopies';
import { databaseBackup } from '../../src/state/databases/backup';
import { databaseImport } from '../../src/state/databases/import';
import { appWithShop, newestRestore, shopBackups, shopDatabase } from '../support/databaseJobs';

const NOW = 'as they are now';

test('a backup on a full disk fails, and adds no row', async () => {
  const { standIn, machine, start, entry } = await appWithShop();
  machine.profile.disks = [{ path: '/', sizeGB: 40, usedPct: 100 }];
  await start(databaseBackup(shopDatabase));
  expect([entry().outcome, shopBackups(standIn).length]).toEqual(['failed', 4]);
});

test('a backup that the app was closed on is found, and not made again', async () => {
  const { standIn, start, restart, entry, sent } = await appWithShop();
  const held = standIn.helper.holdAt('databases.backup', 'dumping');
  void start(databaseBackup(shopDatabase));
  await held.reached.then(restart).then(held.release);
  await expect.poll(() => entry().summary.text).toMatch(/^Backed up shop_db: 5 tables/);
  expect(sent('databases.backup')).toBe(1);
});

test('a restore lists its steps, and can be cancelled until the swap', async () => {
  const { standIn, shop, start, running } = await appWithShop();
  const loading = standIn.helper.holdAt('databases.restore', 'loading');
  const first = start(newestRestore(standIn));
  await expect.poll(() => running()?.current?.index).toBe(1);
  expect(running().steps).toHaveLength(4);
  running().cancel();
  await expect.poll(() => [...standIn.helper.running.values()][0].isCancelled).toBe(true);
  loading.release();
  expect([await first, shop.contents.rows]).toEqual([{ kind: 'skipped' }, NOW]);

  const swapping = standIn.helper.holdAt('databases.restore', 'swapping');
  const second = start(newestRestore(standIn));
  await expect.poll(() => running()?.current?.index).toBe(2);
  expect(running().cancel).toBeUndefined();
  swapping.release();
  expect([(await second).kind, shop.contents.rows]).toEqual(['done', 'as backed up']);
});

test('a remote restore is followed after a restart, and its Undo first says that the site goes down', async () => {
  const scene = await appWithShop();
  const { standIn, shop, start, restart, entry, undo, sent } = scene;
  Object.assign(shop, { sid: 1, oddity: 'no-scratch' });
  const held = standIn.helper.holdAt('databases.restore', 'loading');
  void start(newestRestore(standIn, { way: 'inPlace' }));
  await held.reached.then(restart).then(held.release);
  await expect.poll(() => entry().outcome).toBe('done');
  expect(sent('databases.restore')).toBe(1);

  const confirm = vi.spyOn(scene.app.questions, 'confirm');
  await undo();
  expect(confirm.mock.calls.map(([question]) => question)).toMatchObject([
    { typedName: 'shop_db' },
    { message: expect.stringContaining('site will be down') },
  ]);
  expect(shop.contents.rows).toBe(NOW);
});

test('Activity keeps a lost trigger’s warning and Undo through a restart', async () => {
  const { standIn, shop, start, restart, entry, undo } = await appWithShop();
  shop.oddity = 'trigger-does-not-fit';
  await start(newestRestore(standIn));
  await restart();
  expect(entry().warnings).toMatchObject([{ text: expect.stringContaining('orders_audit') }]);
  expect(entry().details.at(-1).text).toContain('stock_reserve');
  await undo();
  expect(shop.contents).toMatchObject({ rows: NOW, triggers: ['orders_audit', 'stock_reserve'] });
});

test('Undo is withdrawn once the safety copy has gone', async () => {
  const { standIn, machine, start, undo, sent } = await appWithShop();
  await start(newestRestore(standIn));
  machine.disk.remove('/www/backup/pilotlight');
  expect(await undo()).toMatchObject({ kind: 'failed' });
  expect(sent('databases.restore')).toBe(1);
});

test('going on without a safety copy is a choice of its own, and has no Undo', async () => {
  const { standIn, shop, start, toast, entry } = await appWithShop();
  shop.oddity = 'unreadable-table';
  await start(newestRestore(standIn));
  expect([shop.contents.rows, toast().action.label]).toEqual([NOW, 'Skip the safety copy']);
  toast().action.onPress();
  await expect.poll(() => entry().outcome).toBe('done');
  expect([shop.contents.rows, entry().undo]).toEqual(['as backed up', undefined]);
});

test('a patch that fails names its statement, and is undone only when asked', async () => {
  const { machine, panel, shop, start, entry, undo } = await appWithShop();
  const source = { name: 'patch.sql', path: '/root/patch.sql' };
  machine.disk.write(source.path, 'UPDATE orders SET total = 0;\nDELETE FROM carts;\n');
  await start(databaseImport(shopDatabase, source, await planImport(panel, shopDatabase, source.path), true));
  expect(entry().outcome).toBe('stopped');
  expect(entry().warnings[0].text).toMatch(/line 2.*DELETE FROM carts/s);
  expect(shop.contents.rows).toBe('imported');
  await undo();
  expect(shop.contents.rows).toBe(NOW);
});

test('a safety copy that 1.0 made lists and restores', async () => {
  const { standIn, machine, panel, shop, start } = await appWithShop();
  const path = '/www/backup/pilotlight/shop_db/shop_db_20260101_030000.sql.gz';
  writeDump(machine, path, { ...shop.contents, rows: 'a year ago' }, 1);
  expect(await listSafetyCopies(panel, shopDatabase)).toMatchObject([{ path, expiresAt: null }]);
  await start(newestRestore(standIn, { path }));
  expect(shop.contents.rows).toBe('a year ago');
});
