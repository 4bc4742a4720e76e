import { execFileSync } from 'node:child_process';
import { appendFileSync, chmodSync, existsSync, readdirSync, symlinkSync, unlinkSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { createTar } from 'nanotar';
import { describe, expect, onTestFinished, test } from 'vitest';

import { describeAdaptation, planWarnings } from '../../src/panel/databases/jobs/plan';
import { restoreDatabase } from '../../src/panel/databases/jobs/restore';
import { watchedJob } from '../support/panel';
import { python } from '../support/realServer';
import { DUMPS, failure, onEachEngine, sample, SHOP, type ShopServer } from './shopServer';

const dumps = readdirSync(DUMPS).filter((name) => !/^migration-\D/.test(name));
const OLD_BLOG = 'create table wp_posts (old int); create table wp_options (old int);';

const compressed = (module: string, input: string) =>
  execFileSync(
    python,
    ['-c', `import sys, ${module}; sys.stdout.buffer.write(${module}.compress(sys.stdin.buffer.read()))`],
    { input },
  );

const definersOf = (shop: ShopServer) =>
  shop.sql(
    ['views', 'triggers', 'routines', 'events']
      .map((kind) => [kind, kind === 'views' ? 'table' : kind.slice(0, -1)])
      .map(([kind, owner]) => `select definer from information_schema.${kind} where ${owner}_schema = 'shop'`)
      .join(' union '),
  );

function expectWorkingShop(shop: ShopServer) {
  expect(
    shop.sql('select name, hex(avatar), hex(flags), json_unquote(json_extract(prefs, "$.a")) from customers'),
  ).toBe("Zoë 😀 订单\t00FF1A0D0A5C27228081BF5CE0\t81\t😀\nit's; use other;\tNULL\tNULL\tNULL");
  const answers = shop.sql(`insert into orders (customer_id, total) values (1, 20);
    select group_concat(what) from audit; select sum(twice(total)) from big_orders; call count_orders();
    select sum(gross) from orders; select status from information_schema.events where event_schema = 'shop'`);
  expect(answers.split('\n')).toEqual(['order 1,order 2,order 3', '60', '3', '39.60', 'ENABLED']);
  expect(definersOf(shop)).toBe('shop@localhost');
}

/** The real client, without the option that MySQL 5.5's lacks. */
function useOldClient(shop: ShopServer) {
  const programs = `${shop.mysql.engine.home}/bin`;
  unlinkSync(shop.path('/www/server/mysql'));
  const script = `#!/bin/bash
    [[ $* == *--help ]] || exec ${programs}/mysql "\${@/binary-mode/not-in-this-release}"`;
  chmodSync(shop.path(shop.write('/www/server/mysql/bin/mysql', script)), 0o755);
  symlinkSync(`${programs}/mysqldump`, shop.path('/www/server/mysql/bin/mysqldump'));
}

onEachEngine((open, engine) => {
  test.each(dumps)('imports %s over existing tables, and changes nothing else', async (name) => {
    const shop = await open({ contents: `${SHOP} ${OLD_BLOG} update customers set name = 'old';` });
    const serverState = () => shop.sql("show databases; show global variables like 'gtid_purged'");
    const before = serverState();

    const imported = await shop.import(sample(name));
    expect(imported).toMatchObject({ way: 'swap', warnings: [], removedTables: [] });
    if (imported.keptTables.includes('wp_posts')) expectWorkingShop(shop);
    else expect(shop.sql('select * from wp_posts')).toBe('1\t0000-00-00 00:00:00\tHello 😀 你好');
    if (name.includes('function')) expect(shop.sql('select f(1)')).toBe('2');
    expect(serverState()).toBe(before);
    shop.expectNoLeftovers();
  });

  test.each(['adminer-function.sql', 'mariadb-rich.sql', 'navicat-function.sql', 'phpmyadmin.sql'])(
    'imports %s in place as it does by a swap',
    async (name) => {
      const shop = await open({ contents: '' });
      await shop.import(sample(name));
      const swapped = shop.state();
      await shop.import(sample(name), { way: 'inPlace', keepsOtherTables: false });
      expect(shop.state()).toBe(swapped);
    },
  );

  test('imports a dump that ends in a migration in place as it does by a swap', async () => {
    const tables = `create table people (id int primary key); insert into people values (1);
      create table toys (owner int, foreign key (owner) references people (id));
      create table pets (owner int, vet int, constraint pets_chk_1 check (owner > 0),
        constraint pets_ibfk_1 foreign key (owner) references people (id));`;
    const rebuilt = 'create table newer (id int primary key, age int); drop table people;';
    const shop = await open({ contents: '' });
    for (const migration of [
      'alter table pets add foreign key (vet) references people (id)',
      'alter table pets add check (vet > 0)',
      'alter table toys drop foreign key toys_ibfk_1',
      `${rebuilt} rename table newer to people; insert into toys select id from people`,
      `${rebuilt} alter table newer rename to people; insert into people values (2, 30)`,
      ...(shop.mysql.engine.name.startsWith('MySQL 8') ? ['insert into toys table people'] : []),
    ]) {
      expect(await shop.import(tables + migration)).toMatchObject({ way: 'swap' });
      const swapped = shop.state();
      await shop.import(tables + migration, { way: 'inPlace' });
      expect(shop.state(), migration).toBe(swapped);
    }
  });

  test('shows what a file holds and what will be adapted, and changes nothing', async () => {
    const shop = await open({ contents: 'create table orders (id int); create table notes (id int)' });
    const before = shop.state();
    const plan = await shop.inspect(gzipSync(sample('mysqldump80-rich-old-definer.sql')));

    expect(plan).toMatchObject({
      way: 'swap',
      file: {
        format: 'gzip',
        tool: 'mysqldump',
        serverVersion: '8.0.33',
        sourceName: 'old_shop',
        sqlBytes: 9590,
        tables: ['audit', 'customers', 'orders'],
        counts: { views: 1, triggers: 1, routines: 2, events: 1 },
        replacedTables: ['orders'],
        otherTables: ['notes'],
      },
    });
    expect(plan.file.adaptations.map((adaptation) => describeAdaptation(adaptation).text)).toEqual([
      'Database name old_shop becomes shop',
      ...(engine.name.includes('MySQL 8')
        ? []
        : ['Collation utf8mb4_0900_ai_ci becomes utf8mb4_unicode_520_ci']),
      'Definer old_shop@localhost becomes shop@localhost',
    ]);
    expect([planWarnings(plan), shop.state()]).toEqual([[], before]);
  });

  test('adapts names in statements, and never the same words in a value', async () => {
    const shop = await open({ contents: '' });
    const value =
      'a;\nuse Exception;\nDEFINER=`x`@`y` COLLATE utf8mb4_uca1400_ai_ci `old`.`old`\r\nDELIMITER //\n';
    await shop.import(`create database old; use old
      set global max_connections = 7, sql_log_bin = 0, @@session.sql_mode = 'NO_AUTO_CREATE_USER,TIME_TRUNCATE_FRACTIONAL';
      grant all on *.* to shop@localhost; flush privileges;
      create table old.old (id int, body text collate utf8mb4_uca1400_ai_ci) charset utf8mb4;
      insert into \`old\`.\`old\` values (1, '${value}');
      create view a_first as select * from old.b_second;
      create view b_second as select old.id, old.same(old.body) as body from old.old;
      DELIMITER $$
      drop function if exists same; create function same(x text) returns text begin return concat(x, ''); end$$`);

    expect(shop.sql('select lower(hex(body)) from a_first')).toBe(Buffer.from(value).toString('hex'));
    expect(shop.sql("select @@max_connections > 7, super_priv from mysql.user where user = 'shop'")).toBe(
      '1\tN',
    );
  });

  test("takes phpMyAdmin's stand-ins for views, and leaves out its own metadata", async () => {
    const shop = await open({ contents: '' });
    const view = (name: string, source: string) => `drop table if exists ${name};
      create algorithm = undefined definer = root@localhost sql security definer view ${name} as select id from ${source};`;
    const imported = await shop.import(`-- phpMyAdmin SQL Dump
      start transaction; create table t (id int); insert into t values (1);
      create table broken (\n); drop view if exists whole; create table if not exists whole (id int);
      ${view('broken', 'gone')} ${view('whole', 't')}
      use phpmyadmin; insert into pma__table_uiprefs values ('shop', 't'); commit;`);

    expect(imported).toMatchObject({ way: 'swap', tables: 1, skippedObjects: ['broken'] });
    expect(shop.sql('select * from whole')).toBe('1');
  });

  test.runIf(engine.isMariadb)("replaces the rows with those of a WordPress plugin's export", async () => {
    const shop = await open({ contents: 'create table t (id int); insert into t values (1)' });
    await shop.import(`/* DUPLICATOR-LITE (PHP BUILD MODE) */
      create table if not exists t (id int); insert ignore into t values (2);`);
    expect(shop.sql('select * from t')).toBe('2');
  });

  test.runIf(engine.isMariadb)('reads a file as what it is, whatever its name', async () => {
    const shop = await open({ contents: '' });
    const text = "create table t (a text);\r\ninsert into t values ('订单')";
    const bytes = Buffer.from(text);
    for (const content of [
      `\ufeff${text}`,
      `mysqldump: [Warning] Using a password on the command line interface can be insecure.\n${text}`,
      Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
      gzipSync(gzipSync(text)),
      compressed('bz2', text),
      compressed('lzma', text),
      zipSync({
        'SHOP.SQL': bytes,
        '__MACOSX/._SHOP.SQL': bytes.subarray(9),
        'notes.txt': bytes.subarray(9),
      }),
      gzipSync(createTar([{ name: 'shop/database.sql.gz', data: gzipSync(text) }])),
    ]) {
      await shop.import(content);
      expect(shop.sql('select a from t; drop table t')).toBe('订单');
    }
  });

  test.runIf(engine.isMariadb)('names what is wrong with a file that cannot be imported', async () => {
    const shop = await open({ contents: `${SHOP} create database blog; create table blog.posts (id int);` });
    const table = Buffer.from('create table t (id int);');
    for (const [content, expected] of [
      [shop.mysql.dump('--databases', 'blog', 'shop'), 'several databases: blog, shop.'],
      ['delete from orders;\n\tuse`blog`;\ndelete from posts', 'several databases: shop, blog.'],
      ['rename table blog.posts to taken', 'several databases: blog, shop.'],
      [zipSync({ 'new.sql': table, 'old.sql': table }), 'several SQL files: new.sql, old.sql.'],
      [zipSync({ 'orders.csv': table }), 'contains no SQL'],
      ['-- Nothing yet\n', 'contains no SQL'],
      ["\n<html>It's an error page</html>", 'not an SQL file: line 2'],
      [zipSync({ 'shop.sql': table }).subarray(0, -30), 'damaged'],
    ] as const) {
      await expect(shop.inspect(content)).rejects.toThrow(expected);
    }

    const request = await shop.importRequest('delete from orders where id = 1');
    appendFileSync(shop.path(request.path), ' or true');
    await expect(restoreDatabase(shop.panel, watchedJob(), request)).rejects.toMatchObject(
      failure('fileChanged'),
    );
  });

  test('refuses text in an unstated encoding, and a statement that the server would not take', async () => {
    const shop = await open({ contents: '' });
    const insert = (value: string) => `create table t (a longtext);\ninsert into t values ('${value}');`;
    await expect(shop.import(Buffer.from(insert('Müller'), 'latin1'))).rejects.toMatchObject(
      failure('statementFailed', { line: 2 }),
    );

    shop.sql('set global max_allowed_packet = 3 * 1024 * 1024');
    onTestFinished(() => void shop.sql('set global max_allowed_packet = default'));
    await expect(shop.import(insert('x'.repeat(4e6)))).rejects.toThrow('Raise max_allowed_packet');
    await shop.import(insert('x'.repeat(3e6)));
    expect(shop.sql('select length(a) from t')).toBe('3000000');
  });

  test('removes the tables that the file lacks when asked to', async () => {
    const shop = await open();
    const imported = await shop.import(sample('phpmyadmin.sql'), { keepsOtherTables: false });
    expect(imported.removedTables).toEqual(['audit', 'customers', 'orders']);
    expect([shop.tables(), definersOf(shop)]).toEqual([['wp_options', 'wp_posts'], '']);
  });

  test('runs a file with rights to its own database only', async () => {
    const shop = await open({
      contents: 'create database prod; create table prod.orders (id int); insert into prod.orders values (1)',
    });
    const marker = shop.path('/www/wwwroot/written');
    for (const reach of [
      "prepare it from 'delete from prod.orders'; execute it",
      'create procedure p() delete from prod.orders; call p()',
      'create definer = root@localhost trigger g after insert on t for each row delete from prod.orders; insert into t values (1)',
      '\nDELIMITER //\ncreate view v as select 1; delete from prod.orders//',
      '\nDELIMITER //\ncreate trigger g after insert on t for each row begin do 1; end; delete from prod.orders//',
      `select 1 into outfile '${marker}'`,
      `\nsystem touch ${marker}\n`,
    ]) {
      const request = await shop.importRequest(`create table t (id int); ${reach}`);
      await expect(restoreDatabase(shop.panel, watchedJob(), request)).rejects.toThrow(/denied|syntax/);
    }
    expect([shop.sql('select id from prod.orders'), existsSync(marker), shop.tables()]).toEqual([
      '1',
      false,
      [],
    ]);
    shop.expectNoLeftovers();
  });

  test("runs none of a file's code as the login that creates its views and events", async () => {
    const shop = await open({
      contents: 'create database prod; create table prod.orders (id int); insert into prod.orders values (1)',
    });
    const view = "view v as select repeat('a', f()) as a from (select f()) one where f()";
    for (const use of [
      `create ${view}`,
      `create sql security invoker ${view}// alter function f sql security invoker`,
      'create event e on schedule every f() hour do do 1',
    ]) {
      // Some engines refuse these, and others make them without calling the function.
      await Promise.allSettled([
        shop.import(`create table t (id int);\nDELIMITER //
          create function f() returns int deterministic sql security invoker
          begin delete from prod.orders; return 1; end// ${use}`),
      ]);
      expect(shop.sql('select id from prod.orders'), use).toBe('1');
    }
    shop.expectNoLeftovers();
  });

  test.skipIf(engine.isMariadb)("drops its own function, never the server's of that name", async () => {
    const shop = await open({
      contents: "create function service_release_locks returns int soname 'locking_service.so'",
    });
    await shop.import('drop function if exists service_release_locks');
    expect(shop.sql('select name from mysql.func')).toBe('service_release_locks');
  });

  test('loads every byte, and obeys no command, through a client without --binary-mode', async () => {
    const shop = await open({ contents: '' });
    useOldClient(shop);
    await shop.import(sample('mysqldump57-rich.sql'));
    expectWorkingShop(shop);

    const value = `a\0b\r\n\\\\! c${'x'.repeat(1e5)}`;
    await shop.import(`create table t (a longblob);\r\ninsert into t values ('${value}');`);
    expect(shop.sql('select hex(left(a, 7)), length(a) from t')).toBe('6100620D0A5C21\t100009');

    const marker = shop.path('/www/wwwroot/written');
    for (const command of ['\nsystem', 'do 1 \\!', 'create view v as select 1 \\!']) {
      const imported = shop.import(`create table t (id int); ${command} touch ${marker}\n`);
      await expect(imported).rejects.toThrow(/syntax|backslash/);
    }
    expect(existsSync(marker)).toBe(false);
  });

  describe('a patch', () => {
    test('runs on the live database, and Undo takes it back', async () => {
      const shop = await open();
      const before = shop.state();
      const patched = await shop.import(`${sample('migration-new-fk-on-new-column.sql')}
        alter database character set latin1; drop trigger orders_audit; drop procedure count_orders;
        create trigger named before insert on audit for each row set new.what = 'named';
        prepare it from 'create view dynamic as select count(*) from sessions'; execute it;
        set autocommit = 0; insert into audit () values ();`);

      expect(patched).toMatchObject({ way: 'patch', stopped: false });
      expect(shop.sql('select min(what) from audit; select * from dynamic')).toBe('named\n0');
      shop.expectNoLeftovers();
      await shop.restore(patched.safetyCopy.path);
      expect(shop.state()).toBe(before);
    });

    test('that fails names its statement, and is rolled back only by Undo', async () => {
      const shop = await open();
      const before = shop.state();
      const patched = await shop.import(
        [7, 7, 8].map((id) => `insert into audit (id) values (${id});\n`).join(''),
      );

      expect(patched.stopped).toBe(true);
      expect(patched.warnings[0].text).toMatch(
        /line 2 failed: Duplicate.*\ninsert into audit \(id\) values \(7\)$/,
      );
      expect(shop.sql('select max(id) from audit')).toBe('7');
      shop.expectNoLeftovers();
      await shop.restore(patched.safetyCopy.path);
      expect(shop.state()).toBe(before);
    });

    test("gets none of the other rights of the database's user through its own routines", async () => {
      const shop = await open({
        contents: `create database prod; create table prod.orders (id int); insert into prod.orders values (1);
          grant all on prod.* to shop@localhost`,
      });
      const patched = await shop.import('create procedure p() delete from prod.orders; call p()');
      expect(patched.warnings[0].text).toContain('denied');
      expect([shop.sql('select id from prod.orders'), definersOf(shop)]).toEqual(['1', 'shop@localhost']);
    });

    test('is any file that needs the live tables', async () => {
      const shop = await open();
      for (const text of [
        'create table if not exists orders (id int)',
        'create table archive like orders',
        'create table totals (n int); insert into totals select count(*) from orders',
        'drop table audit; create table log (id int)',
        'drop trigger orders_audit; create table log (id int)',
        'create table log (id int); call count_orders()',
      ]) {
        expect(await shop.inspect(text), text).toMatchObject({ way: 'patch' });
      }
    });
  });
});
