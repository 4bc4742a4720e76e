import { afterAll, beforeAll, expect, test } from 'vitest';

import { addDatabase } from '../../dev/panel/databases/state';
import { backUpDatabase } from '../../src/panel/databases/jobs/backup';
import { readContents } from '../../src/panel/databases/jobs/contents';
import { planImport } from '../../src/panel/databases/jobs/plan';
import { restoreDatabase } from '../../src/panel/databases/jobs/restore';
import { listSafetyCopies, removeSafetyCopies } from '../../src/panel/databases/jobs/safetyCopies';
import { databaseImport, importUpload } from '../../src/state/databases/import';
import { createMemoryServices } from '../support/memoryServices';
import { clientFor, watchedJob } from '../support/panel';
import { standInForTest } from '../support/standInForTest';
import { engines, startMysql } from './privateMysql';
import { shopServer } from './shopServer';

let mysql;
beforeAll(async () => void (mysql = await startMysql(engines[0])));
afterAll(() => mysql?.stop());

const { files } = createMemoryServices();

/** What the app is told along one run of uploads, imports, a backup and a restore. */
async function transcript({ panel, database }) {
  const job = watchedJob();
  const told = [];
  async function note(work) {
    const { way, removedTables, keptTables, failure } = await work.catch((error) => error);
    const tables = (await readContents(panel, database)).tables.map(({ name }) => name).sort();
    told.push({ way, removedTables, keptTables, failure: failure?.code, tables });
  }
  async function importText(sql: string, keeps = true) {
    const file = files.stage('from the phone.sql', sql);
    const { path } = await importUpload(file, job.signal).run(panel, job);
    return databaseImport(database, { ...file, path }, await planImport(panel, database, path), keeps).run(
      panel,
      job,
    );
  }

  await note(importText('CREATE TABLE first (id int);\n'));
  const backup = await backUpDatabase(panel, job, database);
  await note(importText('CREATE TABLE second (id int);\n'));
  await note(importText('-- MySQL dump 10.13\nCREATE TABLE third (id int);\n', false));
  for (const sql of [
    'DELETE FROM third;\n',
    'DELETE FROM absent;\n',
    'USE one;\nUSE other;\n',
    'Dear John',
    ' ',
  ]) {
    await note(importText(sql));
  }
  await note(restoreDatabase(panel, job, { database, path: backup.path, way: 'swap' }));
  await note(restoreDatabase(panel, job, { database, path: '/www/backup/gone.sql', way: 'swap' }));
  return [...told, await removeSafetyCopies(panel, job, database), await listSafetyCopies(panel, database)];
}

test('the stand-in acts out database jobs as the real helper does them', async () => {
  const standIn = await standInForTest();
  const acted = await transcript({
    panel: clientFor(standIn),
    database: addDatabase(standIn.machine, { name: 'shop' }),
  });
  expect(acted).toContainEqual(expect.objectContaining({ removedTables: ['third'], tables: ['first'] }));
  expect(acted).toEqual(await transcript(await shopServer(mysql, { contents: '' })));
});
