import { describe, expect, onTestFinished, test } from 'vitest';

import { testPasswords } from '../../dev/testLogins';
import { planRestore, planWarnings } from '../../src/panel/databases/jobs/plan';
import { failure, onEachEngine, sample, SHOP, type ShopServer } from './shopServer';
import { startWriter, VISITS } from './writer';

/** Every character that an option file treats specially. */
const PASSWORD = `${testPasswords.database} "#;\\`;

const STAMP = 'alter table visits add stamp int;';
const TRIGGER = 'create trigger stamped before insert on visits for each row set new.stamp = 1';

function addLogin(shop: ShopServer, grant: string) {
  shop.sql(`create user far@'%' identified by ${JSON.stringify(PASSWORD)}; grant ${grant}`);
  shop.records("update config set mysql_root = 'not this one'");
}

onEachEngine(
  (open) => {
    async function openRemote(contents = '', grant = 'all on shop.* to far') {
      const shop = await open({ contents });
      addLogin(shop, grant);
      const login = { db_host: '127.0.0.1', db_port: shop.mysql.port, db_user: 'far', db_password: PASSWORD };
      shop.records(
        `update databases set db_type = 1, username = 'far', conn_config = '${JSON.stringify(login)}'`,
      );
      // As on a hosted server, where no customer has SUPER.
      shop.sql('set global log_bin_trust_function_creators = 1');
      onTestFinished(() => void shop.sql('set global log_bin_trust_function_creators = 0'));
      return shop;
    }

    test("swaps through a remote server's login", async () => {
      const shop = await open();
      addLogin(shop, 'all on *.* to far with grant option');
      shop.records(
        `insert into database_servers values (4, '127.0.0.1', ${shop.mysql.port}.0, 'far', '${PASSWORD}')`,
        'update databases set db_type = 2, sid = 4',
      );
      const [before, backup] = [shop.state(), await shop.backUp()];
      shop.sql(sample('migration-new-fk-on-widened-key.sql'));

      expect(await shop.restore(backup.path)).toMatchObject({ way: 'swap' });
      expect(shop.state()).toBe(before);
      shop.expectNoLeftovers();
    });

    test('swaps with a login that may make databases but no accounts', async () => {
      const shop = await openRemote('create table notes (id int)', 'all on `shop%`.* to far');
      expect(await shop.import(sample('mysqldump57-rich.sql'))).toMatchObject({ way: 'swap', warnings: [] });
      expect(shop.sql('select twice(count(*)) from big_orders')).toBe('2');
      shop.expectNoLeftovers();
    });

    test('keeps a file to its database by reading it, where the login can make no account', async () => {
      const shop = await openRemote(
        `create table t (id int, note longtext); create database shop_prod; create table shop_prod.orders (id int);
        create function shop_prod.f() returns int deterministic return 1;
        create view theirs as select id from shop_prod.orders;`,
        'all on `shop%`.* to far',
      );
      shop.sql(`create definer = far procedure purge_prod() delete from shop_prod.orders;
        create definer = far procedure tidy() call purge_prod();
        create definer = far function total() returns int reads sql data return (select count(*) from theirs);
        create definer = far function unit() returns int deterministic return 1;
        create procedure unseen() sql security invoker do 1`);
      const long = `(1, '${"it\\'s ".repeat(4e5)}')`;
      const named = failure('reachesElsewhere', { name: 'shop_prod' });
      for (const [text, refusal] of [
        ['update t, shop_prod.orders o set o.id = 0', named],
        ['alter table t rename to shop_prod.t', named],
        ['create trigger g after insert on t for each row delete from shop_prod.orders', named],
        ['update t shop_prod, shop_prod.orders o set o.id = 0', named],
        ['DELIMITER //\ndo 1; use shop_prod; delete from orders//', named],
        ["insert into t values (1, 'a'), ((select id from `shop_prod` /**/ . orders), 'b')", named],
        ["insert into t values (1, 'a'); insert into t values (shop_prod.f(), 'b')", named],
        [`insert into t values ${long}, (shop_prod.f(), '')`, named],
        ['insert into t (id) values (total())', named],
        ['call tidy', named],
        ['delete from theirs', named],
        ['create trigger g after insert on t for each row call tidy(); insert into t values ()', named],
        ['create event e on schedule at now() do call tidy()', named],
        ['call unseen()', failure('mayReachElsewhere')],
        ["prepare it from 'delete from shop_prod.orders'", failure('mayReachElsewhere')],
        ['create procedure p() prepare it from @text;\ncall p()', failure('mayReachElsewhere', { line: 2 })],
      ] as const) {
        await expect(shop.inspect(text), text.slice(0, 100)).rejects.toMatchObject(refusal);
      }
      const patched = await shop.import(
        `insert into t values ${long}, (unit(), concat('call tidy(); shop_prod.orders', now()))`,
      );
      expect([patched.failure, shop.sql('select sum(id) from t')]).toEqual([null, '2']);
      await shop.import(
        'use shop_prod; create table orders (id int); insert into shop_prod.orders values (1)',
      );
      expect(shop.sql('select count(*) from orders; select count(*) from shop_prod.orders')).toBe('1\n0');
    });

    describe('with a login for that database alone', () => {
      test('says that the site will be down, and restores and undoes exactly', async () => {
        const shop = await openRemote();
        expect(planWarnings(await planRestore(shop.panel, shop.database))[0].text).toContain(
          'site will be down',
        );
        await shop.import(SHOP);
        const [backedUp, backup] = [shop.state(), await shop.backUp()];
        shop.sql(
          `${sample('migration-new-fk-on-widened-key.sql')} ${sample('migration-dropped-table-under-view.sql')}`,
        );
        const migrated = shop.state();

        const restored = await shop.restore(backup.path);
        expect([restored.way, shop.state()]).toEqual(['inPlace', backedUp]);
        await shop.restore(restored.safetyCopy.path);
        expect(shop.state()).toBe(migrated);
        shop.expectNoLeftovers();
      });

      test('has every write that the site made in the safety copy', async () => {
        const shop = await openRemote(VISITS);
        const stopWriter = await startWriter(shop);
        const { safetyCopy } = await shop.import('create table t (id int)', { keepsOtherTables: false });
        const { inserts } = await stopWriter();
        await shop.restore(safetyCopy.path);
        expect(shop.sql('select count(*) from visits')).toBe(`${inserts}`);
      });

      test.each([
        ['a dump', `${VISITS} ${STAMP} insert into visits values (1, 1); ${TRIGGER}`],
        ['a dump without triggers', `${VISITS} ${STAMP} insert into visits values (1, 1)`],
        ['a script', `${VISITS} ${STAMP} insert into visits select 1, 1; do sleep(0.2); ${TRIGGER}`],
      ])('lets no write in before its trigger while %s loads', async (_name, file) => {
        const shop = await openRemote(VISITS + STAMP);
        await shop.import(TRIGGER);
        const stopWriter = await startWriter(shop);
        expect(await shop.import(`${file}; set @slow = sleep(0.2)`)).toMatchObject({ warnings: [] });
        await expect.poll(() => shop.sql('select count(*) > 1 from visits')).toBe('1');
        await stopWriter();
        expect(shop.sql('select sum(stamp is null) from visits')).toBe('0');
        expect(shop.state()).not.toContain('pilotlight');
      });

      test("keeps the site's writes to a kept table when it rolls back", async () => {
        const shop = await openRemote(`${VISITS} ${STAMP} create table t (id int)`);
        await shop.import(TRIGGER);
        const stopWriter = await startWriter(shop);
        await expect(
          shop.import('create table t (id int primary key); insert into t values (1), (1)'),
        ).rejects.toThrow(/key '(t\.)?PRIMARY'\ninsert into t values/);
        const { inserts, errors } = await stopWriter();
        expect([shop.sql('select sum(stamp) from visits'), errors]).toEqual([`${inserts}`, '']);
      });

      test('imports beside the tables and triggers that it keeps', async () => {
        const shop = await openRemote('create table notes (id int)');
        await shop.import(sample('mysqldump80-rich-old-definer.sql'));
        const imported = await shop.import(shop.mysql.dump('--skip-triggers', 'shop', 'orders'));

        expect(imported).toMatchObject({
          keptTables: ['audit', 'customers', 'notes'],
          keptTriggers: ['orders_audit'],
        });
        const answers = 'select count(*) from audit; select twice(count(*)) from big_orders';
        expect(shop.sql(`insert into orders (customer_id, total) values (1, 8); ${answers}`)).toBe('3\n4');
      });

      test('leaves the keys of kept tables, and of other databases, leading to the new table', async () => {
        const child = '(id int, foreign key (id) references shop.people (id))';
        const shop = await openRemote(`create table people (id int primary key); create table notes ${child};
          create database crm; create table crm.calls ${child}`);
        await shop.import('create table people (id int primary key); insert into people values (1)');
        for (const table of ['notes', 'crm.calls']) {
          expect(shop.sql(`insert into ${table} values (1); show create table ${table}`)).toContain(
            '`people`',
          );
        }
      });

      test('rolls back when the file fails, although root defined the views and triggers', async () => {
        const shop = await openRemote(`${SHOP} drop function twice; drop procedure count_orders;`);
        const before = shop.state();
        const failing = shop.import('create table audit (id int); not sql', { keepsOtherTables: false });
        await expect(failing).rejects.toMatchObject(failure('statementFailed', { statement: 'not sql' }));
        expect(shop.state().replaceAll('`far`@`%`', '`root`@`localhost`')).toBe(before);
        shop.expectNoLeftovers();
      });

      test('names the routines that it cannot read, and leaves them in place', async () => {
        const shop = await openRemote(SHOP);
        const backup = await shop.backUp();
        expect(backup.omitted.sort()).toEqual(['count_orders', 'twice']);
        await shop.restore(backup.path);
        expect(shop.sql('select twice(2)')).toBe('4');
      });

      test('refuses beforehand where it could not put a trigger back', async () => {
        const shop = await openRemote(SHOP);
        shop.sql('set global log_bin_trust_function_creators = 0');
        const [before, backup] = [shop.state(), await shop.backUp()];
        await expect(shop.restore(backup.path)).rejects.toMatchObject(
          failure('lacksRights', { names: ['orders_audit'] }),
        );
        expect(shop.state()).toBe(before);
      });
    });
  },
  { hasPort: true },
);
