import { describe, expect, test } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { fullEditionNames } from '../../dev/panel/editions';
import { testPasswords } from '../../dev/testLogins';
import { listBackupRows } from '../../src/panel/backups/backupRows';
import { readAccess, setAccess } from '../../src/panel/databases/access';
import { parseJobReport } from '../../src/panel/databases/jobReport';
import { listDatabases } from '../../src/panel/databases/list';
import { createDatabase } from '../../src/panel/databases/manage';
import { outcomeOf } from '../../src/panel/databases/restore/outcome';
import { removeJob } from '../../src/panel/system/shellJob';
import { startJob } from '../../src/panel/databases/serverJob';
import { createClock } from '../../src/panel/system/clock';
import { clientFor, replaying } from '../support/panel';
import { expectRecordedShape, recordedRequest, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const undo = { label: 'the safety copy', path: '/www/backup/pilotlight/orders/1.sql.gz' };
const checkpoint = {
  id: 'job',
  database: { id: 1, name: 'orders', isRemote: false },
  label: '',
  stage: 'job',
  undo,
};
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
      backupCount: 0,
      siteId: null,
      isRemote: false,
    });
  });

  test.each([
    ['backup.list|backup-list.ok', false],
    ['backup.list-file-gone|backup-list.file-gone', true],
  ])('tells whether a file is missing in %s', async (names, isMissing) => {
    const panel = { ...replaying([recorded(names)]).panel, remember: async () => createClock('utc') };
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

  test('starts and clears away a job with the recorded commands', async () => {
    const commands = [recorded('job.restore'), recorded('job.clean-up')];
    const [, database, , file, , safetyCopy] = commands[0].request.form.shell.split("'");
    const { panel, sent } = replaying(commands);
    await startJob(panel, 'job2', { mode: 'restore', database, file, safetyCopy });
    removeJob(panel, 'job2');
    await expect.poll(() => sent).toEqual(commands.map(recordedRequest));
  });

  const outcome = async (name: string) =>
    outcomeOf(checkpoint, parseJobReport(recorded(`job.${name}`).response.json.data));

  test.each([
    ['restore', /^$/],
    ['without-safety', /^$/],
    ['import-gz', /does not end as a whole dump does/],
    ['trigger-does-not-fit', /no longer fits.*Unknown column 'y'.*safety copy has it/],
  ])('takes %s for restored', async (name, remarks) => {
    const restored = await outcome(`${name}-result`);
    expect(restored).toMatchObject({ verified: true, undo });
    expect(restored.warnings.map(({ text }) => text).join(' ')).toMatch(remarks);
  });

  test.each([
    ['second-at-once-result', /nothing changed\. Another restore/, {}],
    ['cut-gz-result', /nothing changed\. The file is damaged/, {}],
    ['cut-zip-result', /nothing changed\. The file is damaged/, {}],
    ['damaged-zip-result', /nothing changed\. The file is damaged/, {}],
    ['empty-result', /nothing changed.*holds no SQL/, {}],
    ['missing-file-result', /nothing changed.*no longer on the server/, {}],
    ['names-other-database-result', /nothing changed.*another database/, {}],
    ['mysql-down-result', /nothing changed.*ERROR 2002/s, { retry: 'panel' }],
    ['safety-fails-result', /nothing changed.*b\.MYD/s, { retry: 'withoutSafety' }],
    ['fails-midway-result', /half restored.*Duplicate entry/, { undo }],
    ['interrupted-term', /half restored.*stopped/, { undo }],
    ['interrupted-kill', /half restored.*stopped/, { undo }],
  ])('explains %s', async (name, message, remedy) => {
    const failure = await outcome(name).catch((error) => error);
    expect(failure.message).toMatch(message);
    expect(failure.remedy).toEqual(remedy);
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
    ['job.restore', {}],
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

test('says how many .sql files a refused zip holds', () => {
  expect(() => outcomeOf(checkpoint, parseJobReport('step=check\nsql_files=2\nexit=1\n'))).toThrow(
    /nothing changed.*holds 2 \.sql files/,
  );
});
