import { readdirSync, rmSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';

import { remedyFor } from '../../src/panel/databases/jobs/restore';
import { listSafetyCopies } from '../../src/panel/databases/jobs/safetyCopies';
import { engines, startMysql } from '../restore/privateMysql';
import { failure, SHOP, shopServer } from '../restore/shopServer';
import { realServer } from '../support/realServer';
import { mountSmallDisk } from '../support/smallDisk';

const noise = (rows: number) => `insert into noise select random_bytes(1000) from seq_1_to_${rows};`;
const NOISE = 'create table noise (a blob);';

async function open(contents: string, parent?: string) {
  const mysql = await startMysql(engines[0], { parent });
  onTestFinished(mysql.stop);
  return shopServer(mysql, { contents });
}

test('on a full backup disk, a backup fails and a restore asks before it goes without a safety copy', async () => {
  const shop = await open(SHOP);
  const [before, backup] = [shop.state(), shop.panelBackup()];
  mountSmallDisk(shop, '/www/backup').fill();

  await expect(shop.backUp()).rejects.toThrow('The disk is full');
  expect([shop.records('select * from backup'), readdirSync(shop.path('/www/backup'))]).toEqual([
    [],
    ['filler'],
  ]);

  shop.sql('delete from audit');
  const remedy = remedyFor(await shop.restore(backup).catch((error) => error));
  expect([remedy, shop.sql('select count(*) from audit')]).toEqual(['skipsSafetyCopy', '0']);
  await shop.restore(backup, { [remedy]: true });
  expect(shop.state()).toBe(before);
});

test('old tables whose safety copy does not fit are kept, and copied once there is room', async () => {
  const shop = await open(SHOP);
  const backup = shop.panelBackup();
  shop.sql(NOISE + noise(3000));
  const before = shop.state();
  mountSmallDisk(shop, '/www/backup', { sizeKB: 16_000 }).fill(1_000_000);

  const restored = await shop.restore(backup);
  expect([restored.safetyCopy, restored.warnings[0].text]).toEqual([
    null,
    expect.stringContaining(restored.setAside),
  ]);
  expect(shop.sql(`select count(*) from ${restored.setAside}.noise`)).toBe('3000');

  rmSync(shop.path('/www/backup/filler'));
  await shop.backUp();
  shop.expectNoLeftovers();
  const [copy] = await listSafetyCopies(shop.panel, shop.database);
  await shop.restore(copy.path);
  expect(shop.state()).toBe(before);
});

test("a load stops before it fills MySQL's disk, and changes nothing", async () => {
  const host = await realServer();
  mountSmallDisk(host, '/mnt', { sizeKB: 250_000 });
  const shop = await open(SHOP, host.path('/mnt'));
  const before = shop.state();

  const swelling = shop.upload(NOISE + noise(1000).repeat(400));
  await expect(shop.restore(swelling)).rejects.toMatchObject(failure('lowSpace'));
  expect(shop.state()).toBe(before);
  shop.expectNoLeftovers();
});
