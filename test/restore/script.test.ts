import { execFileSync } from 'node:child_process';
import { existsSync, rmSync, statSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';

import { recording } from '../support/recordings';
import { shopDatabase } from './shop';

const { server, sql, contents, panelDump, gzipped, restore, startRestore } = shopDatabase();

const BAD_MIGRATION = `update orders set item = 'lost'; drop view items; drop function twice; drop event tidy`;
const SECOND_TRIGGER = 'create trigger later before insert on audit for each row set new.order_id = 0';

function zipOf(files: Record<string, Buffer | string>) {
  for (const [name, content] of Object.entries(files)) server().write(name, content);
  return execFileSync('zip', ['-q', '-', ...Object.keys(files)], { cwd: server().home });
}
const zipped = (dump: Buffer) => zipOf({ 'any name.sql': dump });
const tableDump = (table: string) => server().dump('--skip-triggers', 'shop', table);

test.each([
  ['backup.sql', (dump) => dump],
  ['backup.sql.gz', (dump) => gzipSync(dump)],
  ['backup.sql.zip', zipped],
  ['by-table.zip', (dump) => zipOf({ 'shop/orders.sql': dump, 'shop/audit.sql': tableDump('audit') })],
  ['import.sql.zip', (dump) => zipOf({ 'SHOP.SQL': dump, '__MACOSX/._SHOP.SQL': 'x', 'notes.txt': 'x' })],
  ['with-bom.sql', (dump) => Buffer.concat([Buffer.from('\ufeff'), dump])],
])('restores rows, views, routines and events from %s, and keeps the triggers', async (name, pack) => {
  const before = contents();
  const file = server().write(name, pack(panelDump()));
  sql(`${BAD_MIGRATION}; create table newer (id int)`);

  expect(await restore(file)).toMatchObject({ exit: 0, triggers: ['orders_audit'], errors: [] });
  expect(contents()).toEqual(before);
  expect(sql(`show tables like 'newer'`)).toBe('newer');
});

test('prints what the recorded script printed, and the names of the triggers', async () => {
  const anyCounts = (output: string) => output.replace(/\b(pid|lines|tables|live_tables)=\d+/g, '$1=N');
  const recorded = (name: string) =>
    anyCounts(
      (
        recording('databases', 'aapanel-8.10', `databases.job.${name}-result`).response.json as {
          data: string;
        }
      ).data,
    );
  const file = gzipped(panelDump());

  const check = await server().startJob('check', 'shop', file, '').result;
  expect(anyCounts(check.output)).toBe(recorded('check'));
  expect(check).toMatchObject({ file: { tables: 2 }, liveTables: 2 });
  expect(anyCounts((await restore(file)).output)).toBe(
    recorded('restore').replace('exit=', 'trigger=orders_audit\nexit='),
  );
});

test('undoes a restore from its safety copy, which only root can read', async () => {
  const file = gzipped(panelDump());
  sql(`insert into orders values (3, 'new 🎉', 0x27)`);
  const before = contents();

  const { safetyCopy } = await restore(file);
  expect(contents()).not.toEqual(before);
  expect(statSync(safetyCopy).mode & 0o777).toBe(0o600);
  expect(await restore(safetyCopy)).toMatchObject({ exit: 0, triggers: [] });
  expect(contents()).toEqual(before);
});

describe('triggers', () => {
  test('of the file win over the current ones', async () => {
    const before = contents();
    const file = gzipped(server().dump('--routines', '--events', 'shop'));
    sql(
      `create or replace trigger orders_audit after insert on orders for each row set @x = 1; ${SECOND_TRIGGER}`,
    );

    expect(await restore(file)).toMatchObject({ exit: 0, triggers: [] });
    expect(contents()).toEqual(before);
  });

  test('are not added to a safety copy that had none', async () => {
    sql('drop trigger orders_audit');
    const { safetyCopy } = await restore(server().write('adds.sql', `${SECOND_TRIGGER};\n`));
    expect(contents().triggers).toContain('later');

    await restore(safetyCopy);
    expect(contents().triggers).toBe('');
  });

  test('are kept when the words are only in the data', async () => {
    sql(`update orders set item = 'CREATE TRIGGER x'; alter table audit add \`trigger\` int`);
    expect(await restore(gzipped(panelDump()))).toMatchObject({ exit: 0, triggers: ['orders_audit'] });
  });

  test('that no longer fit are reported, and the others put back', async () => {
    const file = gzipped(panelDump());
    sql(
      'alter table orders add y int; create trigger uses_y before insert on orders for each row set new.y = 1',
    );
    expect(await restore(file)).toMatchObject({
      exit: 2,
      triggers: ['orders_audit'],
      errors: [expect.stringContaining("Unknown column 'y'")],
    });
  });
});

test.each([
  ['a cut archive', () => server().write('cut.sql.gz', gzipSync(panelDump()).subarray(0, -20))],
  ['a cut zip', () => server().write('cut.sql.zip', zipped(panelDump()).subarray(0, -200))],
  ['an empty archive', () => gzipped('')],
  ['a missing file', () => `${server().home}/none.sql.gz`],
])('refuses %s and changes nothing', async (_kind, file) => {
  const before = contents();
  expect(await restore(file())).toMatchObject({ step: 'check', exit: 1 });
  expect(contents()).toEqual(before);
});

test.each([
  [2, { 'new.sql': 'delete from orders;', 'old/OLD.SQL': 'delete from audit;' }],
  [0, { 'orders.csv': '1' }],
])('refuses a zip from the phone that holds %i .sql files', async (sqlFiles, files) => {
  const file = server().write('import.sql.zip', zipOf(files));
  expect(await restore(file)).toMatchObject({ step: 'check', exit: 1, sqlFiles });
});

test('imports a file that has a comment before DELIMITER', async () => {
  const text = '/* Routines */\nDELIMITER //\ncreate procedure seven() begin select 7; end//\n';
  expect(await restore(gzipped(text))).toMatchObject({ exit: 0 });
  expect(sql('call seven()')).toBe('7');
});

test('stops at the first error, and the safety copy mends it', async () => {
  const before = contents();
  const insert = (id: number) => `insert into orders (id) values (${id});\n`;
  const failed = await restore(gzipped([7, 7, 8].map(insert).join('')));

  expect(failed).toMatchObject({ exit: 1, errors: [expect.stringContaining('Duplicate entry')] });
  expect(sql('select max(id) from orders')).toBe('7');
  await restore(failed.safetyCopy);
  expect(contents()).toEqual(before);
});

test('changes nothing when the safety copy fails, and mends the table without one', async () => {
  const before = contents();
  const file = gzipped(panelDump());
  sql(`update orders set item = 'newer'; flush tables`);
  rmSync(`${server().home}/data/shop/audit.MYD`);

  const { safetyCopy, ...refused } = await restore(file);
  expect(refused).toMatchObject({ step: 'safety', exit: 1 });
  expect([safetyCopy, `${safetyCopy}.part`].filter((path) => existsSync(path))).toEqual([]);
  expect(sql('select distinct item from orders')).toBe('newer');

  expect(await restore(file, { takesCopy: false })).toMatchObject({ exit: 0 });
  expect(contents()).toEqual(before);
});

test('refuses a second restore meanwhile, and can be undone after it is stopped midway', async () => {
  const before = contents();
  const file = gzipped('drop table audit;\nselect sleep(600);\n');
  const first = startRestore(file);
  await vi.waitFor(() => expect(sql(`show tables like 'audit'`)).toBe(''), { timeout: 60_000 });

  expect(await restore(file)).toMatchObject({ step: 'lock', exit: 1 });
  first.terminate();
  expect(await first.result).toMatchObject({ step: 'import', exit: 143 });
  expect(await restore(first.safetyCopy)).toMatchObject({ exit: 0 });
  expect(contents()).toEqual(before);
});

test('can undo only without a safety copy while a view lacks its table', async () => {
  const before = contents();
  const { safetyCopy } = await restore(gzipped('drop table orders;\nnot sql;\n'));

  expect(await restore(safetyCopy)).toMatchObject({
    step: 'safety',
    errors: [expect.stringContaining('1356')],
  });
  expect(await restore(safetyCopy, { takesCopy: false })).toMatchObject({ exit: 0 });
  expect(contents()).toEqual(before);
});
