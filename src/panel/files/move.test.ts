import { expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { moveEntries } from './move';

async function openShopWithDisk(path: string, edition?) {
  const shop = await openShop(edition);
  shop.machine.profile.disks.push({ path, sizeGB: 80, usedPct: 9 });
  shop.disk.makeFolder(path);
  const move = async (folder: string) =>
    moveEntries(shop.panel, [await shop.entry('logo.png'), await shop.entry('assets')], folder, shop.job);
  const ownersIn = (folder: string) =>
    ['logo.png', 'assets', 'assets/app.js'].map((name) => shop.disk.stat(`${folder}/${name}`).owner);
  return { ...shop, move, ownersIn };
}

test.each(fullEditionNames)('on %s, what moves to another disk keeps its owner', async (edition) => {
  const { disk, move, ownersIn } = await openShopWithDisk('/data', edition);
  expect(await move('/data')).toEqual({ verified: true });
  expect([ownersIn('/data'), disk.exists(`${SHOP}/assets`)]).toEqual([['www', 'www', 'www'], false]);
});

test('another disk is seen behind a link, and with a space in its path', async () => {
  const { disk, move, ownersIn } = await openShopWithDisk('/mnt/big disk');
  disk.link(`${SHOP}/shelf`, '/mnt/big disk');
  await move(`${SHOP}/shelf`);
  expect(ownersIn('/mnt/big disk')).toEqual(['www', 'www', 'www']);
});

test('owners are kept where the mounts cannot be read', async () => {
  const { disk, move, ownersIn } = await openShopWithDisk('/data');
  disk.remove('/proc/self/mounts');
  await move('/data');
  expect(ownersIn('/data')).toEqual(['www', 'www', 'www']);
});

test('a move within a disk starts no script', async () => {
  const { standIn, disk, move } = await openShopWithDisk('/data');
  disk.makeFolder('/database');
  expect(await move('/database')).toEqual({ verified: true });
  expect(standIn.calls.map(({ action }) => action)).not.toContain('ExecShell');
});
