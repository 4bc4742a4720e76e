import { expect, test } from 'vitest';

import { verbatim } from '../../src/locales';
import { siteOwner } from '../../src/panel/backups/owner';
import { listSiteBackups, listSiteCopies } from '../../src/panel/backups/siteBackups';
import { readBackupFacts } from '../../src/panel/backups/facts';
import { backupStatus } from '../../src/panel/backups/status';
import { backupNoteEdit, siteBackupDeletion } from '../../src/state/backups/changes';
import { siteBackup } from '../../src/state/backups/siteBackup';
import { siteRestore } from '../../src/state/backups/siteRestore';
import { appWithShop, newestRestore, shopBackups, shopDatabase } from '../support/databaseJobs';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { watchedJob } from '../support/panel';

const name = 'shop.example.test';
const site = { id: 1, name, label: name, path: `/www/wwwroot/${name}` };
const ADDED = `${site.path}/added.php`;
const sourceName = verbatim('the backup');
const archives = ({ machine }) =>
  machine.backups.all.filter(({ type, pid }) => type === 0 && pid === site.id);
const backup = () => siteBackup({ site, databases: [shopDatabase] });
const newest = async (panel) => (await listSiteBackups(panel, site))[0];

async function rollback({ standIn, panel }) {
  const { path, dumps } = await newest(panel);
  standIn.machine.disk.write(ADDED, '');
  return siteRestore({ site, source: { path }, sourceName, files: true, database: dumps[0] ?? null });
}

writesSurviveFaults([
  {
    name: 'back up a site',
    call: 'backups.back_up_site',
    change: backup,
    tookEffect: (standIn) => archives(standIn).length === 5,
  },
  {
    name: 'restore a site',
    call: 'backups.restore_site',
    change: rollback,
    tookEffect: ({ machine }) => !machine.disk.exists(ADDED),
  },
  {
    name: 'delete a site’s backup',
    call: 'DelBackup',
    change: async ({ panel }) => siteBackupDeletion(site, await newest(panel), sourceName),
    tookEffect: (standIn) => archives(standIn).length === 3,
  },
  {
    name: 'delete a site’s safety copy',
    call: 'backups.remove_site_copy',
    async change(scene) {
      await (await rollback(scene)).run(scene.panel, watchedJob());
      return siteBackupDeletion(site, (await listSiteCopies(scene.panel, site))[0], sourceName);
    },
    tookEffect: ({ machine }) => machine.disk.size('/root/.pilotlight') === 0,
  },
]);

editsSurviveFaults([
  {
    name: 'edit a backup’s note',
    call: 'setPs',
    edit: async ({ panel }) => backupNoteEdit((await newest(panel)).row, sourceName),
    input: { note: 'plugin update' },
    meanwhile: { note: 'Theirs' },
    tookEffect: (standIn) => archives(standIn).at(-1).ps === 'plugin update',
  },
]);

readsSurviveFaults({ listSiteBackups: (panel) => listSiteBackups(panel, site), readBackupFacts });

test('a backup whose connection is cut is followed to its end', async () => {
  const { standIn, start, reconnect, entry, sent } = await appWithShop();
  const held = standIn.helper.holdAt('backups.back_up_site', 'packing');
  await Promise.all([start(backup()), held.reached.then(() => standIn.stop())]);
  expect(entry().outcome).toBe('unknown');
  await standIn.start().then(reconnect).then(held.release);
  await expect.poll(() => entry().summary.text).toContain('with its database');
  expect(sent('backups.back_up_site')).toBe(1);
});

test('a restore locks its database, and has its Undo after a restart of the app', async () => {
  const scene = await appWithShop();
  const { standIn, machine, shop, start, restart, entry, undo } = scene;
  await start(backup());
  shop.contents.rows = 'newer';
  const held = standIn.helper.holdAt('backups.restore_site', 'loading');
  void start(await rollback(scene));
  await held.reached;
  expect(await start(newestRestore(standIn))).toMatchObject({ kind: 'failed' });

  await restart().then(held.release);
  await expect.poll(() => entry().summary.text).toMatch(/^Restored shop.example.test · answers 200/);
  expect([machine.disk.exists(ADDED), shop.contents.rows]).toEqual([false, 'as they are now']);
  await undo();
  expect([machine.disk.exists(ADDED), shop.contents.rows]).toEqual([true, 'newer']);
});

test('with MySQL down, the files are backed up and the database is said to be missing', async () => {
  const { machine, panel, start, entry } = await appWithShop();
  machine.services.mysqld.crash();
  await start(backup());
  expect(entry()).toMatchObject({
    outcome: 'stopped',
    warnings: [{ text: expect.stringContaining('shop_db is not in') }],
  });
  expect((await newest(panel)).dumps).toEqual([]);
});

test('a backup has its database only while that dump is there, and takes it along when deleted', async () => {
  const { standIn, machine, panel, start } = await appWithShop();
  await start(backup());
  await start(siteBackupDeletion(site, await newest(panel), sourceName));
  expect([archives(standIn).length, shopBackups(standIn).length]).toEqual([4, 4]);

  await start(backup());
  machine.disk.remove((await newest(panel)).dumps[0].path);
  expect((await newest(panel)).dumps).toEqual([]);
});

test.each(['aapanel-8.29', 'baota-11.8'] as const)(
  'missing and empty archives do not count on %s',
  async (edition) => {
    const { standIn, machine, panel } = await appWithShop(edition);
    const [gone, , , empty] = archives(standIn);
    machine.disk.remove(gone.filename);
    machine.disk.write(empty.filename, '');
    const { usable, fault } = backupStatus(await readBackupFacts(panel), siteOwner(site));
    expect([usable.length, fault]).toEqual([2, 'failed']);
  },
);
