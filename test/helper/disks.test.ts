import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';

import { emptyLog, isLog, isUsedBySystem } from '../../src/panel/disks/freeing';
import { afterFreeing, filesIn, levelOf, scanFolder } from '../../src/panel/disks/scan';
import { readDiskSummary } from '../../src/panel/disks/summary';
import { nameOf } from '../../src/panel/files/paths';
import { watchedJob } from '../support/panel';
import { onBothHelpers, realServer } from '../support/realServer';

const KB = 1024;
const SITE = '/www/wwwroot/shop.test';
const LOG = '/www/wwwlogs/shop.test.log';
const text = (kilobytes: number) => `${'x'.repeat(kilobytes * KB - 1)}\n`;
const namesOf = (entries) => entries.map(({ path }) => nameOf(path));
const du = (path: string, option: string) => parseInt(execFileSync('du', ['-sx', option, path]).toString());

onBothHelpers('disk usage', {
  async 'lists each level largest first, and finds the logs and backups'({ panel, disk }) {
    disk.write(`${SITE}/index.php`, text(4));
    disk.write(`${SITE}/My Photos/big.jpg`, text(400));
    for (const name of 'abc') disk.write(`${SITE}/cache/${name}`, text(4));
    disk.write(LOG, text(200));

    const scan = await scanFolder(panel, '/www');
    expect(namesOf(levelOf(scan, SITE, 'bytes').listed)).toEqual(['My Photos', 'cache', 'index.php']);
    expect(levelOf(scan, SITE, 'files')).toMatchObject({
      listed: [{ files: 4 }, { files: 2 }, { files: 1 }],
      rest: { files: 0 },
    });
    expect(filesIn(scan, 'logs')).toMatchObject([{ path: LOG, bytes: 200 * KB }]);
    expect(scan.places.backups.files).toBe(1);
  },

  async 'empties a log, and the patched scan is what a new one finds'({ panel, disk }) {
    disk.write(LOG, text(200), { mode: 0o640 });
    const before = await scanFolder(panel, '/www/wwwlogs');
    expect(await emptyLog(panel, LOG, watchedJob())).toEqual({ verified: true, freedBytes: 200 * KB });
    expect([disk.readText(LOG), disk.stat(LOG).mode]).toEqual(['', 0o640]);
    expect(afterFreeing(before, before.entries[0], 'emptied').top).toEqual(
      (await scanFolder(panel, '/www/wwwlogs')).top,
    );
  },

  async "empties neither a database's journal nor what a link leads to"({ panel, disk }) {
    disk.write('/www/wwwlogs/tc.log', Buffer.from([0xfe, 0x23, 5, 0x74, 0, 0]));
    disk.write(`${SITE}/.env`, 'KEY=1\n');
    disk.link(LOG, '../wwwroot/shop.test/.env');
    await expect(emptyLog(panel, '/www/wwwlogs/tc.log', watchedJob())).rejects.toThrow('not a text log');
    await expect(emptyLog(panel, LOG, watchedJob())).rejects.toMatchObject({ failure: { code: 'notFile' } });
    expect(disk.readText(`${SITE}/.env`)).toBe('KEY=1\n');
  },

  async 'counts what emptying the bin would free'({ panel, disk }) {
    disk.write('/.Recycle_bin/_bt_www_bt_old.zip_t_1799345732.1', text(400));
    const summary = await readDiskSummary(panel, '/www');
    expect(summary.bin).toMatchObject({ items: 1, bytes: 400 * KB, databaseBytes: 0 });
    expect(summary.usedPct).toBeGreaterThan(0);
  },
});

test('a scan agrees with du on links, sparse files and odd names, and accounts for what it does not list', async () => {
  const { panel, disk, path } = await realServer();
  disk.write(`${SITE}/once.bin`, text(800));
  fs.linkSync(path(`${SITE}/once.bin`), path(`${SITE}/twice.bin`));
  fs.symlinkSync('/usr', path(`${SITE}/outside`));
  fs.writeFileSync(Buffer.concat([Buffer.from(path(`${SITE}/a\nb`)), Buffer.from([0xff])]), text(8));
  fs.writeFileSync(path(`${SITE}/sparse.img`), '');
  fs.truncateSync(path(`${SITE}/sparse.img`), 2 ** 33);
  for (let folder = 0; folder < 70; folder += 1) {
    fs.mkdirSync(path(`${SITE}/many/${folder}`), { recursive: true });
    for (let file = 0; file < 30; file += 1) fs.writeFileSync(path(`${SITE}/many/${folder}/${file}`), 'x');
  }
  fs.mkdirSync(path(`${SITE}/many/sessions`));
  for (let file = 0; file < 300; file += 1) fs.writeFileSync(path(`${SITE}/many/sessions/${file}`), '');
  disk.write(`${SITE}/many/69/deep/er/dump.sql`, text(2000));

  const scan = await scanFolder(panel, SITE);
  expect(scan).toMatchObject({
    top: { bytes: du(path(SITE), '-B1'), files: du(path(SITE), '--inodes') },
    unreadable: 0,
  });
  expect(scan.entries.length).toBeLessThan(1700);
  let largest = scan.top;
  while (largest.isDir) [largest] = levelOf(scan, largest.path, 'bytes').listed;
  expect(nameOf(largest.path)).toBe('dump.sql');

  const { listed, rest } = levelOf(scan, `${SITE}/many`, 'files');
  expect(nameOf(listed[0].path)).toBe('sessions');
  expect(rest.files).toBe((71 - listed.length) * 31);
});

test("MySQL's data is not offered for deletion wherever it has been moved, nor the folder around it", async () => {
  const { panel, disk } = await realServer();
  disk.write('/mnt/big/db/shop/orders.MYD', text(400));
  disk.write('/mnt/big/old.tar', text(4));
  disk.link('/mnt/mysql', 'big/db');
  disk.write('/etc/my.cnf', '[mysqld]\ndatadir = /mnt/mysql/\n');
  const { entries, programFolders } = await scanFolder(panel, '/mnt');
  expect(namesOf(entries.filter(({ path }) => isUsedBySystem(path, programFolders))).sort()).toEqual([
    'big',
    'db',
    'orders.MYD',
    'shop',
  ]);
});

test('a program goes on writing to its emptied log, and one that holds a deleted file is named', async () => {
  const { panel, disk, path } = await realServer();
  disk.write(LOG, text(100));
  const log = fs.openSync(path(LOG), 'a');
  const writer = spawn('cat', { stdio: ['pipe', log, 'ignore'] });
  onTestFinished(() => void writer.kill());
  await once(writer, 'spawn');
  fs.closeSync(log);

  await emptyLog(panel, LOG, watchedJob());
  writer.stdin.write(text(400));
  await expect.poll(() => disk.readText(LOG) === text(400)).toBe(true);

  fs.rmSync(path(LOG));
  const { held } = await readDiskSummary(panel, '/www');
  expect(held.bytes).toBeGreaterThanOrEqual(400 * KB);
  expect(held.program).not.toBe('');
});

test('a file that only has a second name like a log is not emptied', async () => {
  const { panel, disk, path } = await realServer();
  disk.write(`${SITE}/.env`, 'KEY=1\n');
  fs.linkSync(path(`${SITE}/.env`), path(LOG));
  await expect(emptyLog(panel, LOG, watchedJob())).rejects.toThrow('hard link');
  expect(disk.readText(LOG)).toBe('KEY=1\n');
});

test.each([
  ['/www/wwwlogs/shop.test-access_log', 'empty'],
  ['/www/server/data/web-01.err', 'empty'],
  ['/var/log/syslog', 'empty'],
  ['/www/wwwlogs/shop.test.log-20270101.gz', 'delete'],
  ['/www/server/php/82/var/log/slow.log.1', 'delete'],
  ['/www/wwwroot/catalog', 'delete'],
  ['/www/server/data/mysql-bin.000012', 'keep'],
  ['/www/server/data/#rocksdb/000003.log', 'keep'],
  ['/data/mysql/shop/orders.ibd', 'keep'],
  ['/www/wwwlogs', 'keep'],
  ['/www/swap', 'keep'],
])('the offer for %s is to %s it', (path, offer) => {
  expect(isLog(path) ? 'empty' : isUsedBySystem(path, ['/www/server']) ? 'keep' : 'delete').toBe(offer);
});
