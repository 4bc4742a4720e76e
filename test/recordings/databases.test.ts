import { FixedOffsetZone } from 'luxon';
import { describe, expect, test } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { fullEditionNames } from '../../dev/panel/editions';
import { testPasswords } from '../../dev/testLogins';
import { listBackupRows } from '../../src/panel/backups/backupRows';
import { readAccess, setAccess } from '../../src/panel/databases/access';
import { listDatabases } from '../../src/panel/databases/list';
import { createDatabase } from '../../src/panel/databases/manage';
import { createClock } from '../../src/panel/system/clock';
import { clientFor, replaying } from '../support/panel';
import { expectRecordedShape, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const typed = {
  name: 'fresh',
  username: 'fresh',
  password: testPasswords.recorded,
  access: 'localhost',
  charset: 'utf8mb4',
};

describe.each(fullEditionNames)('%s', (edition) => {
  const recorded = (names: string) => recordings('databases', `^${edition}/databases\\.(${names})$`)[0];

  test('lists databases without their passwords', async () => {
    const list = recorded('list.ok|list.all');
    const { rows, total } = await listDatabases(replaying([list]).panel, 1);
    const [{ id, name, username }] = list.response.json.data;
    expect(total).toBeGreaterThanOrEqual(rows.length);
    expect(rows[0]).toEqual({
      id,
      name,
      username,
      note: name,
      siteId: null,
      isRemote: false,
    });
  });

  test.each([
    ['backup.list|backup-list.ok', false],
    ['backup.list-file-gone|backup-list.file-gone', true],
  ])('tells whether a file is missing in %s', async (names, isMissing) => {
    const panel = {
      ...replaying([recorded(names)]).panel,
      remember: async () => createClock(FixedOffsetZone.utcInstance),
    };
    const [row] = await listBackupRows(panel, 'database', 1);
    expect(row).toMatchObject({
      isMissing,
      note: '',
      path: expect.stringMatching(/^\/www\/backup\/database\//),
    });
    expect(new Date(row.madeAt).getUTCFullYear()).toBe(2027);
  });

  test('reads the access hosts', async () => {
    const { panel } = replaying([
      recorded('access-get.by-user-name|access.get-two|access.get-after'),
      recorded('list.ok|list.all'),
    ]);
    const hosts = edition === 'baota-11.7' ? ['203.0.113.7', '203.0.113.8'] : ['203.0.113.9'];
    expect(await readAccess(panel, { id: 0, name: 'one', username: 'user' })).toEqual({
      hosts,
      needsSsl: false,
    });
  });

  test('passes on that MySQL is down, as plain text', async () => {
    await expect(
      createDatabase(replaying([recorded('create.mysql-down')]).panel, typed),
    ).rejects.toMatchObject({
      code: 'rejected',
      message: expect.stringMatching(/^[^<]*connect[^<]*$/),
    });
  });

  test.each([
    ['list.ok|list.all', {}],
    ['create.utf8mb4|create.plain', {}],
    ['create.duplicate', { name: 'shop_db' }],
    ['create.reserved(-name)?', {}],
    ['password.(v2-ok|change|ok)', { id: 1, name: 'shop_db' }],
    ['access-get.by-user-name|access.get-two|access.get-after', { name: 'shop_db' }],
    ['access-set.ok|access.set|access.set-two-with-newline', { name: 'shop_db' }],
    ['backup.(ok|create)', { id: 1 }],
    ['backup-delete.ok|backup.delete', { id: 1 }],
    ['delete.ok', { id: 1, name: 'shop_db' }],
  ])('the stand-in answers %s as recorded', async (names, params) => {
    await expectRecordedShape(await standInForTest(edition), recorded(names), params);
  });
});

test('BaoTa gets several hosts on lines of their own', async () => {
  const [set] = recordings('databases', /baota.*access\.set-two-with-newline$/);
  const { name, access } = set.request.form;
  const standIn = await standInForTest('baota-11.7');
  await setAccess(clientFor(standIn), addDatabase(standIn.machine, { name }), '203.0.113.7, 203.0.113.8');
  expect(standIn.calls.find(({ action }) => action === 'SetDatabaseAccess').params).toMatchObject({
    name,
    access,
  });
});
