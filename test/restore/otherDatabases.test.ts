import { beforeEach, expect, test, vi } from 'vitest';

import { shopDatabase } from './shop';

const { server, sql, contents, panelDump, gzipped, restore, startRestore } = shopDatabase();

const importers = () => sql(`select super_priv from mysql.user where user like 'pilot%'`);

beforeEach(() => {
  sql(`drop database if exists prod; create database prod;
    create table prod.orders (id int primary key); insert into prod.orders values (1)`);
});

test.each([
  'USE prod\r\ndelete from orders;\r\n',
  'delete from orders;\n\tuse`prod`;\n',
  '\ufeffUSE `prod`;\ndelete from orders;',
  'SET NAMES utf8mb4; USE prod; delete from orders;',
  '/* A\nnote */\nDELIMITER ;;\r\nDELIMITER ;\r\nUSE prod; -- here',
  'USE SHOP;',
  'CREATE DATABASE /*!32312 IF NOT EXISTS*/ `shop2`;',
  'CREATE DATABASE shop;',
  '/*!40000 DROP DATABASE IF EXISTS `shop`*/;',
])('refuses %j before anything changes', async (text) => {
  expect(await restore(gzipped(text))).toMatchObject({
    step: 'check',
    exit: 1,
    file: { namesDatabase: true },
  });
});

test.each([
  'delete from `prod`.`orders`;',
  "set @a = 'b'; use prod; drop table orders;",
  'use\nprod; delete from orders;',
  'rename table prod.orders to taken;',
  'drop\ndatabase prod;',
])('is denied %j by MySQL', async (text) => {
  expect(await restore(gzipped(text))).toMatchObject({
    exit: 1,
    errors: [expect.stringContaining('denied')],
  });
  expect([sql('select id from prod.orders'), importers()]).toEqual(['1', '']);
});

test('does not take the _ in a name for a wildcard', async () => {
  sql('create database pr_d');
  const file = gzipped('create table own (id int); delete from prod.orders;');
  expect(await server().startJob('restore', 'pr_d', file, '').result).toMatchObject({ exit: 1 });
  expect([sql('show tables from pr_d'), sql('select id from prod.orders')]).toEqual(['own', '1']);
});

test('restores a dump that names the chosen database', async () => {
  const before = contents();
  const file = gzipped(server().dump('--databases', 'shop'));
  sql('delete from orders');
  expect(await restore(file)).toMatchObject({ exit: 0 });
  expect([contents(), importers()]).toEqual([before, '']);
});

test('restores and undoes what only speaks of another database, or reads from it', async () => {
  sql(`create view theirs as select id from prod.orders;
    create table linked (id int, foreign key (id) references prod.orders (id));
    prepare it from 'create procedure tenant() begin /*\\nUse carefully.\\n*/\\ncreate database one; end';
    execute it`);
  const before = contents();
  expect(panelDump().toString()).toContain('\nUse carefully.\n');

  const { safetyCopy, exit } = await restore(
    gzipped(Buffer.concat([Buffer.from('/*\nUse sparingly\n*/\n'), panelDump()])),
  );
  expect([exit, (await restore(safetyCopy)).exit]).toEqual([0, 0]);
  expect([contents(), sql('select id from theirs')]).toEqual([before, '1']);
});

test.each([
  ['view', 'mine as select 5', 'select * from mine'],
  ['function', 'mine() returns int deterministic return 5', 'select mine()'],
  [
    'trigger',
    'mine before insert on audit for each row set new.order_id = 5',
    'insert into audit values (0); select max(order_id) from audit',
  ],
])('a %s without a definer works after the job, and again after an Undo', async (kind, definition, use) => {
  await restore(gzipped(`create ${kind} ${definition};`));
  expect([sql(use), importers()]).toEqual(['5', 'N']);

  const { safetyCopy } = await restore(
    gzipped(
      `drop ${kind} mine;\ncreate definer = root@localhost trigger other after delete on audit for each row set @x = 1;`,
    ),
  );
  expect(importers()).toBe('');
  await restore(safetyCopy);
  expect(sql(use)).toBe('5');
});

test('drops the account that a killed job left', async () => {
  const killed = startRestore(gzipped('drop table audit;\nselect sleep(600);\n'));
  await vi.waitFor(() => expect(sql(`show tables like 'audit'`)).toBe(''), { timeout: 60_000 });
  killed.terminate('SIGKILL');
  await killed.result;
  expect(importers()).toBe('Y');

  expect(await restore(killed.safetyCopy)).toMatchObject({ exit: 0 });
  expect(importers()).toBe('');
});
