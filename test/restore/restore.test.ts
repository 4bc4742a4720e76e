import { readdirSync, rmSync, statSync, utimesSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { remedyFor } from '../../src/panel/databases/jobs/restore';
import { watchedJob } from '../support/panel';
import { DUMPS, failure, onEachEngine, sample, SHOP } from './shopServer';

const migrations = readdirSync(DUMPS).filter((name) => /^migration-\D/.test(name));

onEachEngine((open, engine) => {
  /** Backs up, changes, restores and undoes. Each must give exactly the state that it stands for. */
  async function expectExactRoundTrip(contents: string, change: string | Buffer, options = {}) {
    const shop = await open({ contents, ...options });
    const backedUp = shop.state();
    const backup = await shop.backUp();
    shop.sql(change);
    const changed = shop.state();
    expect(changed).not.toBe(backedUp);

    const restored = await shop.restore(backup.path, { way: 'swap' });
    expect(shop.state()).toBe(backedUp);
    const undone = await shop.restore(restored.safetyCopy.path, { way: 'swap' });
    expect(shop.state()).toBe(changed);
    expect([...restored.warnings, ...undone.warnings]).toEqual([]);
    shop.expectNoLeftovers();
    return { shop, restored };
  }

  test.each(migrations)('restores and undoes exactly after %s', async (name) => {
    await expectExactRoundTrip(SHOP, sample(name));
  });

  test('restores and undoes every kind of object, the order of triggers and the default collation', async () => {
    const { shop, restored } = await expectExactRoundTrip(
      `${SHOP}
      create trigger a_last after insert on orders for each row set @last = 1;
      create trigger z_first after insert on orders for each row precedes orders_audit set @first = 1;
      create view a_on_top as select twice(id) as doubled from big_orders;
      create table shop (id int primary key, \`order\` int) engine = MyISAM;
      create view turns_into_table as select shop.id from shop;
      create event paused on schedule every 1 hour starts '2030-01-01' disable comment 'enable' do set @x = 1;
      set sql_mode = 'ANSI_QUOTES,NO_BACKSLASH_ESCAPES';
      DELIMITER //
      create procedure "qualified"() begin -- it's shop.orders
        select 'C:\\', shop.id from shop.shop; /* 订单 */ select * from \`shop\`.orders; end//`,
      `alter database shop character set latin1;
      drop trigger a_last; drop trigger z_first; drop trigger orders_audit; drop event paused; drop event tidy;
      drop view a_on_top, turns_into_table; drop function twice; drop procedure qualified; drop procedure count_orders;
      create table turns_into_table (id int); drop table shop; create view shop as select 1 as id`,
    );
    expect(restored).toMatchObject({ tables: 4, removedTables: [] });
    expect(statSync(shop.path(restored.safetyCopy.path)).mode & 0o777).toBe(0o600);
  });

  test.each(['swap', 'inPlace'] as const)(
    'keeps the collation that each object was made under: %s',
    async (way) => {
      const shop = await open({
        contents: `${SHOP} alter database collate utf8mb4_bin;
        create trigger second after insert on orders for each row set @second = 1;
        create procedure later(a text) select a; alter database character set latin1`,
      });
      const [backedUp, backup] = [shop.state(), await shop.backUp()];
      const theirs = shop.upload(shop.mysql.dump('--routines', '--events', 'shop'));
      for (const path of [backup.path, theirs]) {
        shop.sql('drop procedure count_orders; drop procedure later; drop event tidy');
        await shop.restore(path, { way });
        expect(shop.state()).toBe(backedUp);
      }
    },
  );

  test('keeps every kind of key on tables with triggers', async () => {
    await expectExactRoundTrip(
      `create database prod; create table prod.items (id int primary key);
      create table \`订单\` (id int primary key, up int, item int, again int,
        constraint own foreign key (up) references \`订单\` (id) on delete set null,
        constraint far foreign key (item) references prod.items (id) on update cascade,
        foreign key (again) references \`订单\` (id));
      create table line (id int, constraint whole foreign key (id) references \`订单\` (id) on delete cascade);
      create trigger lined after insert on \`订单\` for each row insert into line values (new.id)`,
      'insert into `订单` (id) values (1)',
    );
  });

  test('takes any name for a database, table or column', async () => {
    await expectExactRoundTrip(
      "create table `--订单 it's``;` (`a\tb` text); insert into `--订单 it's``;` values ('x'); create view `视 图` as select * from `--订单 it's``;`",
      'create table newer (id int)',
      { name: '1my-shop' },
    );
  });

  test('restores the backup of an empty database, and undoes that', async () => {
    const { restored } = await expectExactRoundTrip('', SHOP);
    expect(restored.removedTables).toEqual(['audit', 'customers', 'orders']);
  });

  test('keeps views on another database, and keys to it', async () => {
    await expectExactRoundTrip(
      `create database prod; create table prod.items (id int primary key);
      create table linked (id int, foreign key (id) references prod.items (id));
      create view theirs as select id from prod.items join linked using (id); create view again as select id from theirs`,
      'drop view again, theirs; drop table linked',
    );
  });

  test.runIf(engine.isMariadb)('keeps a sequence, and the default that uses it', async () => {
    await expectExactRoundTrip(
      'create sequence ids nocache; create table items (id int default nextval(ids)); insert into items values ()',
      'insert into items values ()',
    );
  });

  test.runIf(engine.isMariadb)("keeps a versioned table's history", async () => {
    const { shop } = await expectExactRoundTrip(
      'create table prices (amount int) with system versioning; insert into prices values (1)',
      'update prices set amount = 2',
    );
    expect(shop.sql('select sum(amount) from prices for system_time all')).toBe('3');
  });

  test('restores a database that was dropped in MySQL', async () => {
    const shop = await open();
    const [before, backup] = [shop.state(), await shop.backUp()];
    shop.sql('drop database shop');
    await shop.restore(backup.path);
    expect(shop.state()).toBe(before);
  });

  test("keeps the live triggers that still fit a panel's backup, and names the others", async () => {
    const shop = await open({ contents: `${SHOP} create table notes (id int); create table log (id int);` });
    const before = shop.state();
    const backup = shop.panelBackup();
    shop.sql(`alter table notes add who text;
      create trigger on_changed before insert on notes for each row set new.who = 'me';
      create trigger uses_changed after insert on customers for each row insert into notes (who) values ('you');
      create procedure newer() insert into log values (1);
      create trigger uses_newer after insert on audit for each row call newer()`);

    const restored = await shop.restore(backup);
    expect(restored.keptTriggers).toEqual(['orders_audit']);
    expect(restored.warnings[0].text).toMatch(/removed.*: uses_newer, uses_changed, on_changed$/);
    expect(shop.state()).toBe(before);
  });

  test("restores a panel's zip of a file for each table", async () => {
    const shop = await open({
      contents: 'create table a (id int); create table b (id int); insert into b values (1)',
    });
    const before = shop.state();
    const zip = zipSync({
      'shop/a.sql': shop.mysql.dump('shop', 'a'),
      'shop/b.sql': shop.mysql.dump('shop', 'b'),
    });
    shop.sql('drop table a, b');
    await shop.restore(shop.upload(zip));
    expect(shop.state()).toBe(before);
  });

  test("restores a panel's GBK backup, whose characters end in a backslash or a backtick", async () => {
    const shop = await open({
      charset: 'gbk',
      contents: `create table people (name text comment '姓名誠'); insert into people values ('誠'), ('誠;'), ('乣');
        set names gbk; create procedure plain() select 1`,
    });
    const before = shop.state();
    const backup = shop.panelBackup('--default-character-set=gbk');
    shop.sql('drop table people; drop procedure plain');
    await shop.restore(backup);
    expect(shop.state()).toBe(before);
  });

  test('names a view that had lost its table, and restores the rest', async () => {
    const shop = await open({ contents: `${SHOP} drop table orders;` });
    const backup = await shop.backUp();
    shop.sql('drop view big_orders; delete from customers');
    expect((await shop.restore(backup.path)).skippedObjects).toEqual(['big_orders']);
    expect(shop.sql('select count(*) from customers')).toBe('2');
  });

  test('changes nothing when the file is bad', async () => {
    const shop = await open();
    const before = shop.state();
    const dump = shop.mysql.dump('--hex-blob', 'shop').toString();
    const cutAt = (text: string) => dump.slice(0, dump.indexOf(text));
    for (const [content, expected] of [
      [gzipSync(dump).subarray(0, -4), failure('fileDamaged')],
      [cutAt('use other'), failure('fileCut')],
      [cutAt('DROP TABLE IF EXISTS `orders`'), failure('fileIncomplete')],
      [
        'create table t (id int primary key);\n\ninsert into t\nvalues (1);\n-- Again\ninsert into t values (1);\ndo 1;',
        failure('statementFailed', { line: 6, statement: 'insert into t values (1)' }),
      ],
    ] as const) {
      await expect(shop.restore(shop.upload(content), { way: 'swap' })).rejects.toMatchObject(expected);
    }
    await expect(shop.restore('/www/backup/none.sql.gz')).rejects.toMatchObject(failure('notFound'));
    expect(shop.state()).toBe(before);
    shop.expectNoLeftovers();
  });

  test('restores a dump that lacks its last line once the user accepts that', async () => {
    const shop = await open();
    const path = shop.upload(shop.mysql.dump('shop', 'audit').toString().replace('-- Dump completed', '--'));
    const remedy = remedyFor(await shop.restore(path).catch((error) => error));
    expect(await shop.restore(path, { [remedy]: true })).toMatchObject({ tables: 1 });
  });

  test("asks before a panel's backup of chosen tables removes the others", async () => {
    const shop = await open();
    const path = shop.upload(shop.mysql.dump('shop', 'audit'));
    const tomorrow = new Date(Date.now() + 24 * 3600_000);
    utimesSync(shop.path(path), tomorrow, tomorrow);

    const refusal = await shop.restore(path).catch((error) => error);
    expect(refusal).toMatchObject(failure('partialBackup', { names: ['customers', 'orders'] }));
    await shop.restore(path, { [remedyFor(refusal)]: true });
    expect(shop.tables()).toEqual(['audit']);
  });

  test('replaces a damaged table once the user chooses to go without a safety copy', async () => {
    const shop = await open({ contents: `${SHOP} alter table audit engine = MyISAM;` });
    const [before, backup] = [shop.state(), await shop.backUp()];
    shop.sql('flush tables');
    rmSync(`${shop.mysql.home}/data/shop/audit.MYD`);

    const refusal = await shop.restore(backup.path).catch((error) => error);
    expect(refusal.message).toMatch(/safety copy could not be made.*audit/);
    expect(await shop.restore(backup.path, { [remedyFor(refusal)]: true })).toMatchObject({
      safetyCopy: null,
    });
    expect(shop.state()).toBe(before);
    shop.expectNoLeftovers();
  });

  test('leaves the site untouched while it loads, refuses a second job, and stops on Cancel', async () => {
    const shop = await open();
    const canceller = new AbortController();
    const slow = shop.upload('create table audit (id int); do sleep(600);');
    const ended = shop.restore(slow, {}, watchedJob(canceller.signal)).catch((error) => error);
    const sleepers = () =>
      shop.sql("select count(*) from information_schema.processlist where info like 'do sleep%'");
    await expect.poll(sleepers).toBe('1');

    shop.sql('insert into orders (customer_id, total) values (1, 7)');
    const before = shop.state();
    await expect(shop.backUp()).rejects.toMatchObject(failure('busy'));
    canceller.abort();
    expect(await ended).toMatchObject({ code: 'cancelled' });
    expect([shop.state(), sleepers()]).toEqual([before, '0']);
    shop.expectNoLeftovers();
  });
});
