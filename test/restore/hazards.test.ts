import { truncateSync } from 'node:fs';
import { describe, expect, onTestFinished, test } from 'vitest';

import { planRestore, planWarnings } from '../../src/panel/databases/jobs/plan';
import { killRestore } from './killed';
import { failure, onEachEngine, pluginTables, SHOP, type ShopServer } from './shopServer';
import { startWriter, VISITS } from './writer';

const NOTES = `create table notes (id int, constraint about foreign key (id) references customers (id) on delete cascade);
  create trigger noted before insert on notes for each row set @noted = 1; insert into notes values (2);`;
const NEW_CUSTOMERS =
  'create table customers (id int primary key, name text); insert into customers (id) values (1), (2);';

/** Imports a file that stops at its end, and gives the scratch database's name and a way to let it go on. */
async function pausedImport(shop: ShopServer, text: string) {
  const pause = await shop.holdOpen("do get_lock('pause', 0)");
  const ended = shop.import(`${text}; do get_lock('pause', 600)`);
  const waiting = () =>
    shop.sql("select db from information_schema.processlist where info like 'do get_lock(%'");
  await expect.poll(waiting).toMatch('pilotlight');
  return { scratch: waiting(), finish: () => (pause.end(), ended) };
}

onEachEngine((open, engine) => {
  test("loses none of the site's writes: each is in the safety copy or after the swap", async () => {
    const shop = await open({ contents: SHOP + VISITS });
    const backup = await shop.backUp();
    const count = () => Number(shop.sql('select count(*) from visits'));

    const stopWriter = await startWriter(shop);
    const { safetyCopy } = await shop.restore(backup.path);
    const { inserts, errors } = await stopWriter();
    const afterSwap = count();
    await shop.restore(safetyCopy.path);

    expect([errors, afterSwap > 0, count() > 0]).toEqual(['', true, true]);
    expect(count() + afterSwap).toBe(inserts);
  });

  test('renames only those of many tables that differ, however little, and Undo is exact', async () => {
    const shop = await open({ contents: pluginTables(12) });
    // MySQL 8 spells a column's charset out once its table has been through a dump.
    const state = () => shop.state().replaceAll(' CHARACTER SET utf8mb4', '');
    const [backedUp, backup] = [state(), await shop.backUp()];
    shop.sql(`update plugin_0 set name = 'a', value = 'bc' where id = 1; update plugin_1 set value = '' where id = 2;
      update plugin_2 set name = 'AB' where id = 1; alter table plugin_3 drop key name;
      insert into plugin_4 values (); delete from plugin_4 where id = 3;
      create trigger newer before insert on plugin_5 for each row set @x = 1`);
    const changed = state();
    const [log] = shop.sql('flush logs; show master status').split('\t');

    const request = { database: shop.database, path: backup.path, way: 'swap' } as const;
    const nextContact = await killRestore(shop, request, '^RENAME TABLE `shop`');
    const renamed = shop.sql(`show binlog events in '${log}'`).match(/(?<=TO `shop`.`plugin_)\d+/g);
    expect(renamed).toEqual(['0', '1', '2', '3', '4', '5']);
    shop.sql("update plugin_9 set value = 'later' where id = 1");
    const { safetyCopy } = await nextContact();
    expect(state().replace("'later'", "'c'")).toBe(backedUp);
    expect(shop.sql('select value from plugin_9 where id = 1')).toBe('later');

    await shop.restore(safetyCopy.path);
    expect(state()).toBe(changed);
    shop.expectNoLeftovers();
  });

  test('replaces a table whose values differ only in what their text hides', async () => {
    const holding = (latitude: number, choice: number) => `${pluginTables(10)}
      create table places (latitude float); insert into places values (${latitude});
      create table answers (choice enum('yes', '')); insert ignore into answers values (${choice});`;
    const shop = await open({ contents: holding(51.50736, 0) });

    await shop.import(holding(51.50738, 2));
    expect(shop.sql('select round(latitude, 5), choice + 0 from places, answers')).toBe('51.50738\t2');
  });

  test.each([
    [
      'a named key',
      'add customer int, add constraint visitor foreign key (customer) references customers (id)',
    ],
    ['a named check', 'add page int, add constraint paged check (page > 0)'],
    ['MyISAM', 'engine = MyISAM'],
    ['both', 'add page int, add constraint paged check (page > 0), engine = MyISAM'],
  ])('fires the trigger for every write on both sides of the swap, with %s', async (name, change) => {
    const shop = await open({
      contents: `${SHOP} ${VISITS} alter table visits add stamp int, ${change};
        create trigger stamped before insert on visits for each row set new.stamp = 1;`,
    });
    const layout = () =>
      shop.mysql
        .dump('--no-data', '--compact', 'shop')
        .toString()
        .replace(/ AUTO_INCREMENT=\d+/g, '');
    const [before, backup] = [layout(), await shop.backUp()];
    const unstamped = () => shop.sql('select sum(stamp is null) from visits');

    const writers = await Promise.all([1, 2, 3].map(() => startWriter(shop)));
    const { safetyCopy } = await shop.restore(backup.path);
    const errors = (await Promise.all(writers.map((stop) => stop()))).map((writer) => writer.errors).join('');
    // With GTID on, MySQL 8 cannot lock these tables together, so this one is missing for a moment.
    const mayMiss = name === 'both' && engine.name.startsWith('MySQL 8');
    expect(mayMiss ? errors.replace(/.*'shop.visits' doesn't exist\n/g, '') : errors).toBe('');
    expect([unstamped(), layout()]).toEqual(['0', before]);
    await shop.restore(safetyCopy.path);
    expect([unstamped(), layout()]).toEqual(['0', before]);
  });

  test('gives up on tables that a transaction holds, with the site writing and its triggers firing', async () => {
    const shop = await open({
      contents: `${SHOP} ${VISITS} create trigger counted after insert on visits for each row insert into audit (what) values ('visit');`,
    });
    const backup = await shop.backUp();
    const transaction = await shop.holdOpen('begin; select count(*) into @n from orders');

    const stopWriter = await startWriter(shop);
    await expect(shop.restore(backup.path)).rejects.toMatchObject(failure('tablesBusy'));
    const { inserts, errors } = await stopWriter();
    expect([errors, shop.sql("select count(*) from audit where what = 'visit'")]).toEqual(['', `${inserts}`]);
    shop.expectNoLeftovers();

    const retried = shop.restore(backup.path);
    await expect.poll(() => shop.sql('show processlist')).toContain('RENAME TABLE `shop`.`audit`');
    await expect.poll(() => shop.sql('show processlist')).not.toContain('RENAME TABLE `shop`.`audit`');
    transaction.end();
    await retried;
    expect(shop.sql('select count(*) from visits')).toBe('0');
  });

  describe('foreign keys', () => {
    test('of a kept table lead to the new one, and its triggers stay', async () => {
      const shop = await open({ contents: SHOP + NOTES });
      const before = shop.state();
      const definition = shop.sql('show create table notes');
      const imported = await shop.import(NEW_CUSTOMERS);

      expect(imported).toMatchObject({ keptTables: ['audit', 'notes', 'orders'], warnings: [] });
      expect(shop.sql('show create table notes')).toBe(definition);
      expect(shop.sql('insert into notes values (1); select @noted; select count(*) from big_orders')).toBe(
        '1\n1',
      );
      await shop.restore(imported.safetyCopy.path);
      expect(shop.state()).toBe(before);
    });

    test('check every write from the rename on, in both directions, and keep their indexes', async () => {
      const shop = await open({
        contents: `create table people (id int primary key); create table towns (id int primary key);
          create table calls (who int, day int, foreign key (who) references people (id) on delete cascade, key (day));
          insert into people values (1), (2); insert into towns values (7); insert into calls values (2, 0)`,
      });
      const definition = shop.sql('show create table calls');
      const request = await shop.importRequest(`create table people (id int primary key, town int,
        constraint home foreign key (town) references towns (id)); insert into people values (2, 7)`);
      const nextContact = await killRestore(shop, request, '^RENAME TABLE `shop`');

      for (const write of [
        'insert into calls values (1, 0)',
        'insert into people values (3, 8)',
        'delete from towns',
      ]) {
        expect(() => shop.sql(write), write).toThrow('foreign key constraint fails');
      }
      expect(
        shop.sql('insert into people values (3, 7); delete from people where id = 2; select * from calls'),
      ).toBe('');
      await nextContact();
      expect(shop.sql('insert into calls values (3, 0); show create table calls')).toBe(definition);
      expect(shop.sql('show create table people').match(/(KEY|CONSTRAINT) `\w+`/g)).toEqual([
        'KEY `home`',
        'CONSTRAINT `home`',
      ]);
    });

    test('of a new table with triggers keep their names, and lead to the kept one', async () => {
      const shop = await open({ contents: SHOP + NOTES });
      const definition = shop.sql('show create table notes');
      await shop.import(NOTES);
      expect(shop.sql('show create table notes')).toBe(definition);
      expect(shop.sql('insert into notes values (1); select @noted')).toBe('1');
    });

    test('and views of the file lead to the kept tables', async () => {
      const shop = await open();
      await shop.import(`create table refunds (id int, foreign key (id) references orders (id));
        create view refunded as select twice(id) from big_orders join refunds using (id)`);
      expect(shop.sql('insert into refunds values (1); select * from refunded')).toBe('2');
      expect(() => shop.sql('insert into refunds values (9)')).toThrow('foreign key constraint fails');
    });

    test('that would not fit, or that come from another database, are refused beforehand', async () => {
      const shop = await open();
      const [before, backup] = [shop.state(), await shop.backUp()];
      await expect(shop.import(NEW_CUSTOMERS.replace('id int', 'id bigint'))).rejects.toMatchObject(
        failure('keptTableKey', { table: 'orders' }),
      );

      shop.sql(
        'create database crm; create table crm.calls (id int, foreign key (id) references shop.customers (id))',
      );
      const refusal = failure('referencedElsewhere', { names: ['crm.calls'] });
      await expect(shop.restore(backup.path)).rejects.toMatchObject(refusal);
      await expect(shop.import(NEW_CUSTOMERS)).rejects.toMatchObject(refusal);
      expect(shop.state()).toBe(before);
      shop.expectNoLeftovers();
    });
  });

  test('the scratch database has the live collation, fires no event, and is granted by its exact name', async () => {
    const shop = await open({ contents: '', name: 'my_shop', charset: 'gbk collate gbk_bin' });
    const { scratch, finish } = await pausedImport(
      shop,
      "create table ticks (a text); create event tick on schedule every 1 hour starts '2030-01-01' do delete from ticks",
    );
    const events = () => shop.sql('select event_schema, status from information_schema.events');
    expect(events()).toBe(`${scratch}\tDISABLED`);
    expect(shop.mysql.sql("select db from mysql.db where user like 'pl_load%'", '--raw')).toBe(
      scratch.replaceAll('_', '\\_'),
    );

    await finish();
    expect(events()).toBe('my_shop\tENABLED');
    expect(shop.sql('show create table ticks')).toContain('COLLATE=gbk_bin');
  });

  test("a backup keeps its definers, also release 1.0's, and a definer that has gone is replaced", async () => {
    const shop = await open({
      contents: `create table t (id int); create user pilot_0a1b2c3d4e@localhost, gone@localhost;
        grant all on shop.* to pilot_0a1b2c3d4e@localhost, gone@localhost;
        create definer = pilot_0a1b2c3d4e@localhost view a as select current_user() from (select 1) one;
        create definer = gone@localhost view b as select current_user() from (select 1) one`,
    });
    const backup = await shop.backUp();
    shop.sql('drop view a, b; drop user gone@localhost');
    await shop.restore(backup.path);
    await shop.import('create table t (id int)');
    expect(shop.sql('select * from a; select * from b')).toBe('pilot_0a1b2c3d4e@localhost\nshop@localhost');
  });

  test('refuses at once a file whose tables and binary log would not fit', async () => {
    const shop = await open({ contents: '' });
    const path = shop.upload('');
    truncateSync(shop.path(path), 2 ** 42);
    const { failure: refusal } = await shop.restore(path).catch((error) => error);
    expect([refusal.code, Math.round(refusal.data.neededBytes / 2 ** 42)]).toEqual(['noSpace', 2]);
  });

  describe('replication', () => {
    test('a replica is refused', async () => {
      const shop = await open();
      const backup = await shop.backUp();
      // It is never started, so nothing is contacted.
      shop.sql("change master to master_host = 'source.invalid'");
      onTestFinished(() => void shop.sql('reset slave all'));
      await expect(planRestore(shop.panel, shop.database)).rejects.toMatchObject(failure('replica'));
      await expect(shop.restore(backup.path, { way: 'swap' })).rejects.toMatchObject(failure('replica'));
    });

    test('connected replicas are named, and are sent the load although the file turns the log off', async () => {
      const shop = await open({ contents: '' });
      const [log] = shop.sql('flush logs; show master status').split('\t');
      const replica = shop.mysql.spawn('mysqlbinlog', '--read-from-remote-server', '--stop-never', log);
      onTestFinished(() => void replica.kill());
      await expect.poll(() => shop.sql('show processlist')).toContain('Binlog Dump');

      const [warning] = planWarnings(await planRestore(shop.panel, shop.database));
      expect(warning.text).toContain('replicas are connected: localhost');
      await shop.import('set @@session.sql_log_bin = 0; create table logged (id int)');
      expect(shop.sql(`show binlog events in '${log}'`)).toMatch(/create table logged.*RENAME TABLE/s);
    });
  });
});
