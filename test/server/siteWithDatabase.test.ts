import { spawnSync } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { tasksOf } from '../../dev/panel/tasks/state';
import { siteOwner } from '../../src/panel/backups/owner';
import { addBackupTask } from '../../src/panel/backups/schedule';
import { engines, startMysql } from '../restore/privateMysql';
import { failure, shopServer } from '../restore/shopServer';
import { watchedJob } from '../support/panel';
import { realSiteOn, shopSite } from '../support/siteServer';
import { startNginx, startPhp } from '../support/webStack';

let mysql;
beforeAll(async () => void (mysql = await startMysql(engines[0])));
afterAll(() => mysql?.stop());

/** A site and its database after a bad update, with a backup from before it. */
async function afterBadUpdate(edition?) {
  const site = realSiteOn(await shopServer(mysql, { edition }));
  site.records('update databases set pid = 1');
  site.write({ 'index.php': '<?php echo "good";' });
  const whole = () => [site.tree(), site.state()];
  const backedUp = whole();
  const [archive, dump] = (await site.backUp()).details.map(({ text }) => text);
  site.write({ 'index.php': '<?php broken(1234);', 'plugin.php': '' });
  site.sql('create table plugin (id int); drop trigger orders_audit');
  const order = { database: { database: site.database, path: dump, way: 'swap' } };
  return { ...site, whole, backedUp, updated: whole(), archive, dump, order };
}

test('a rollback brings the site up at once, though PHP caches its scripts, and Undo is exact', async () => {
  const site = await afterBadUpdate();
  const [nginx, php] = await Promise.all([startNginx(site), startPhp(site)]);
  site.shell(
    'printf "opcache.validate_timestamps=0\\nopcache.file_update_protection=0" >> $TOP/www/server/php/82/etc/php.ini',
  );
  await php.stop().then(php.start);
  await nginx.addSite(shopSite.name);
  expect(await nginx.get(shopSite.name)).toMatchObject({ status: 500 });
  expect(site.archive).toMatch(/_db1\.tar\.gz$/);

  const restored = await site.restore(site.archive, site.order);
  expect(restored).toMatchObject({
    text: expect.stringMatching(/^Restored shop\S+ · answers 200/),
    warnings: [],
  });
  expect(await nginx.get(shopSite.name)).toEqual({ status: 200, body: 'good' });
  expect(site.whole()).toEqual(site.backedUp);

  const undone = await restored.undo();
  expect(undone.warnings[0].text).toContain('not working: down · 500');
  expect(site.whole()).toEqual(site.updated);
});

test('either part can be restored alone', async () => {
  const site = await afterBadUpdate('baota-11.8');
  const restored = await site.restore(site.archive, { ...site.order, files: false });
  expect(site.whole()).toEqual([site.updated[0], site.backedUp[1]]);
  await restored.undo();
  await site.restore(site.archive);
  expect(site.whole()).toEqual([site.backedUp[0], site.updated[1]]);
});

test('a damaged dump or busy tables leave the files unchanged too', async () => {
  const site = await afterBadUpdate();
  const held = await site.holdOpen('begin; do (select count(*) from orders)');
  await expect(site.restore(site.archive, site.order)).rejects.toMatchObject(failure('tablesBusy'));
  held.end();
  site.shell(`truncate -s -20 $TOP${site.dump}`);
  await expect(site.restore(site.archive, site.order)).rejects.toMatchObject(failure('fileDamaged'));
  expect(site.whole()).toEqual(site.updated);
  site.expectNoLeftovers();
});

test('where only the files cannot be swapped, it says so, and Undo takes the database back', async () => {
  const site = await afterBadUpdate();
  site.shell('chattr +i ..');
  const restored = await site.restore(site.archive, site.order);
  expect(restored).toMatchObject({ stopped: true, text: 'Restored the database of shop.example.test' });
  await restored.undo();
  expect(site.whole()).toEqual(site.updated);
});

test('aaPanel’s full backup restores its database, and no other’s', async () => {
  const site = await afterBadUpdate();
  const pack = (name: string) =>
    site.shell(`mkdir -p $TOP/full; cd $TOP/full; cp $TOP${site.archive} files.tar.gz; cp $TOP${site.dump} database.sql.gz
      echo '{"db_name": "${name}"}' > meta.json; tar -czf $BACKUPS/full_shop.tar.gz .`);
  const restore = () =>
    site.restore('/www/backup/full_shop.tar.gz', { database: { ...site.order.database, path: null } });
  pack('earlier');
  await expect(restore()).rejects.toThrow('does not contain shop');
  pack('shop');
  await restore();
  expect(site.whole()).toEqual(site.backedUp);
});

test(
  'after a kill at any step, files and database are both old or both new',
  { timeout: 300_000 },
  async () => {
    const site = await afterBadUpdate();
    const params = { source: { path: site.archive }, files: true, ...site.order };
    const ends = [];
    while (ends.at(-1) !== 'survived') {
      expect(site.whole()).toEqual(site.updated);
      ends.push(await site.runKilled('backups.restore_site', params, ends.length + 1));
      if (ends.at(-1) !== 'finished') continue;
      expect(site.whole()).toEqual(site.backedUp);
      const [{ copyKey, dumps }] = await site.copies();
      await site.restore({ key: copyKey, moves: true }, { database: dumps[0] });
    }
    expect(ends.join()).toMatch(/^interrupted,(rolledBack,)+(finished,){4,}survived$/);
    await site.expectNoStagedFiles();
  },
);

test('the daily task runs after a reboot, and prunes only its own backups, after a whole one', async () => {
  const site = await afterBadUpdate('baota-11.8');
  const timing = { schedule: { kind: 'daily', hour: 3, minute: 0 }, copies: 1 } as const;
  await addBackupTask(site.panel, watchedJob(), siteOwner(shopSite), timing);
  await site.reboot();
  const script = tasksOf(site.standIn.machine)
    .all.at(-1)
    .sBody.replace(/(?<=\s)\/(www|root)\//g, `${site.root}$&`);
  const runTask = () => spawnSync('bash', ['-c', script]).status;
  const listed = () =>
    site.records('select name from backup').map(({ name }) => name.replace(/_[\d_-]{15,}/, ' '));
  const byHand = ['shop mysql_data.sql.gz', 'shop.example.test db1.tar.gz'];
  const whole = [...byHand, 'shop mysql_data.sql.gz', 'shop.example.test daily_db5.tar.gz'];

  expect([runTask(), runTask(), listed()]).toEqual([0, 0, whole]);
  site.sql('drop database shop');
  expect([runTask(), runTask(), listed()]).toEqual([1, 1, [...whole, 'shop.example.test daily.tar.gz']]);
  expect(site.shell('find $BACKUPS -type f -perm 600 | wc -l')).toBe('5\n');
});
