import { expect, onTestFinished } from 'vitest';

import { addDatabase, databaseNamed } from '../../dev/panel/databases/state';
import { testPasswords } from '../../dev/testLogins';
import { deleteBackupRow, setBackupNote } from '../../src/panel/backups/backup';
import { listBackupRows } from '../../src/panel/backups/backupRows';
import { databaseOwner } from '../../src/panel/backups/owner';
import { readBackupFacts } from '../../src/panel/backups/facts';
import { backupStatus } from '../../src/panel/backups/status';
import { readAccess, setAccess } from '../../src/panel/databases/access';
import { readDependants, removeDatabase } from '../../src/panel/databases/deletion';
import { backUpDatabase } from '../../src/panel/databases/jobs/backup';
import { readContents, readSizes } from '../../src/panel/databases/jobs/contents';
import { planImport } from '../../src/panel/databases/jobs/plan';
import { restoreDatabase } from '../../src/panel/databases/jobs/restore';
import { listSafetyCopies } from '../../src/panel/databases/jobs/safetyCopies';
import { findDatabase, listAllDatabases, listDatabases } from '../../src/panel/databases/list';
import { createDatabase, deleteDatabase, setDatabaseNote } from '../../src/panel/databases/manage';
import { changePassword, passwordChangeRefusal, readPassword } from '../../src/panel/databases/password';
import { discardUpload } from '../../src/panel/files/upload';
import { databaseImport, importUpload } from '../../src/state/databases/import';
import { contract } from '../support/contract';
import { createMemoryServices } from '../support/memoryServices';
import { watchedJob } from '../support/panel';

const { files } = createMemoryServices();
const typed = (name: string) => ({
  name,
  username: name,
  password: testPasswords.database,
  access: 'localhost',
  charset: 'utf8mb4',
});
const named = async (panel, name: string) => (await listDatabases(panel, 1, name)).rows[0];
const listBackups = (panel, { id }) => listBackupRows(panel, 'database', id);

async function temporaryDatabase(panel, name: string) {
  expect(await createDatabase(panel, typed(name))).toEqual({ verified: true });
  const database = await named(panel, name);
  expect(database.name).toBe(name);
  onTestFinished(async () => {
    for (const backup of await listBackups(panel, database)) await deleteBackupRow(panel, backup);
    expect(await listBackups(panel, database)).toEqual([]);
    const removed = await removeDatabase(
      panel,
      watchedJob(),
      database,
      await readDependants(panel, database),
      false,
    );
    expect(removed).toMatchObject({ verified: true, warnings: [] });
  });
  return database;
}

contract('databases', ({ reads, writes, onStandIn }) => {
  reads('the first page is the start of the whole list', async (panel) => {
    const [page, all] = await Promise.all([listDatabases(panel, 1), listAllDatabases(panel)]);
    expect(page).toEqual({ rows: all.slice(0, 20), total: all.length, hasMore: all.length > 20 });
  });

  writes('keeps a login, its hosts and its note', async (panel, name) => {
    const database = await temporaryDatabase(panel, name);
    expect(database).toMatchObject({ username: name, note: '', siteId: null });
    expect(await readPassword(panel, database)).toBe(testPasswords.database);
    expect((await readAccess(panel, database)).hosts).toEqual(['localhost']);

    await setAccess(panel, database, '192.0.2.7 192.0.2.8');
    expect((await readAccess(panel, database)).hosts).toEqual(['192.0.2.7', '192.0.2.8']);
    await setDatabaseNote(panel, database, 'R&D <订单>');
    expect((await findDatabase(panel, database))?.note).toBe('R&D <订单>');
  });

  writes('imports, backs up, restores and undoes', async (panel, name) => {
    const database = await temporaryDatabase(panel, name);
    const job = watchedJob();
    const tables = async () => (await readContents(panel, database)).tables.map((table) => table.name).sort();
    const restore = (path: string) => restoreDatabase(panel, job, { database, path, way: 'swap' });
    async function importTable(table: string) {
      const file = files.stage('t.sql', `CREATE TABLE ${table} (id int);\n`);
      const { path } = await importUpload(file, job.signal).run(panel, job);
      await databaseImport(database, { ...file, path }, await planImport(panel, database, path), true).run(
        panel,
        job,
      );
      await discardUpload(panel, path);
    }

    await importTable('older');
    expect(await backUpDatabase(panel, job, database)).toMatchObject({ tables: 1 });
    await panel.write('/database?action=ToBackup', { id: database.id }, { pace: 'long' });
    const { usable } = backupStatus(await readBackupFacts(panel), databaseOwner(database));
    expect(usable).toMatchObject([{ note: '' }, { note: '' }]);
    expect(await setBackupNote(panel, usable[0], 'R&D')).toEqual({ verified: true });

    await importTable('newer');
    for (const { path } of usable) {
      const { safetyCopy } = await restore(path);
      expect(await tables()).toEqual(['older']);
      await restore(safetyCopy.path);
      expect(await tables()).toEqual(['newer', 'older']);
    }
    expect(await listSafetyCopies(panel, database)).toHaveLength(6);
    expect((await readSizes(panel))[database.id]).toBeGreaterThan(0);
  });

  onStandIn('changes the password in MySQL, or sends nothing', async (panel, { machine, calls, edition }) => {
    const changed = await changePassword(panel, await named(panel, 'analytics'), testPasswords.changed).catch(
      (error) => error,
    );
    if (edition === 'aapanel-6.8') {
      expect(changed.message).toContain('MariaDB 10.11');
      expect(calls.map(({ action }) => action)).not.toContain('ResDatabasePassword');
    } else {
      expect(databaseNamed(machine, 'analytics')?.login.password).toBe(testPasswords.changed);
    }
  });

  onStandIn('knows on which engines an older panel changes a password', async (panel, { edition }) => {
    const works = async (version: string, username = 'shop') =>
      (await passwordChangeRefusal(
        { ...panel, remember: async () => ({ mysql: { version } }) },
        { name: 'shop', username },
      )) === null;
    const sound = [works('5.6.50', 'other'), works('5.7.44'), works('8.0.36'), works('mariadb_10.5.9')];
    const unsound = [
      works('8.4.0'),
      works('mariadb_10.6.1'),
      works('11.4.2-MariaDB'),
      works('8.0.36', 'other'),
    ];
    expect(new Set(await Promise.all(sound))).toEqual(new Set([true]));
    expect(new Set(await Promise.all(unsound))).toEqual(new Set([edition !== 'aapanel-6.8']));
  });

  onStandIn('shows a password exactly as it was set elsewhere', async (panel, { machine }) => {
    const password = 'a<b>&amp;c "d"';
    expect(await readPassword(panel, addDatabase(machine, { name: 'shop', password }))).toBe(password);
  });

  onStandIn('keeps a need for SSL when the hosts change', async (panel, { machine }) => {
    const { login } = databaseNamed(machine, 'shop_db')!;
    login.needsSsl = !machine.isBaota;
    await setAccess(panel, await named(panel, 'shop_db'), '%');
    expect(login).toMatchObject({ hosts: ['%'], needsSsl: !machine.isBaota });
  });

  onStandIn('leaves the hosts alone while the stored password is unusable', async (panel, { machine }) => {
    const shop = databaseNamed(machine, 'shop_db')!;
    const before = { ...shop.login };
    for (shop.password of ['', "it's", 'back\\slash']) {
      await expect(setAccess(panel, shop, '%')).rejects.toThrow('Change the password first');
    }
    expect(shop.login).toEqual(before);
  });

  onStandIn('sends nothing that could reach a namesake', async (panel, { machine, calls }) => {
    const local = await named(panel, 'shop_db');
    const remote = { ...addDatabase(machine, { name: 'shop_db', username: 'far', sid: 1 }), isRemote: true };
    const sameUser = addDatabase(machine, { name: 'far_blog', username: 'blog_db', sid: 1 });

    await expect(setAccess(panel, remote, '%')).rejects.toThrow('are named shop_db');
    await expect(setAccess(panel, sameUser, '%')).rejects.toThrow('have the user blog_db');
    await expect(readAccess(panel, sameUser)).rejects.toThrow('have the user blog_db');
    if (!machine.isBaota) await expect(deleteDatabase(panel, local)).rejects.toThrow('are named shop_db');
    expect(calls.map(({ action }) => action).join()).not.toMatch(/SetDatabaseAccess|DeleteDatabase/);
  });

  onStandIn('refuses a taken or reserved name, even when the reply is lost', async (panel, { faults }) => {
    await expect(createDatabase(panel, typed('test'))).rejects.toMatchObject({ code: 'invalid' });
    await expect(createDatabase(panel, typed('shop_db'))).rejects.toMatchObject({ code: 'rejected' });
    faults.on('AddDatabase', 'drop-after');
    await expect(createDatabase(panel, typed('shop_db'))).rejects.toMatchObject({ code: 'unknown' });
  });

  onStandIn('lists two rows that share a file as one backup', async (panel, { machine }) => {
    const shop = databaseNamed(machine, 'shop_db')!;
    const { id, ...twin } = machine.backups.all.find(({ type, pid }) => type === 1 && pid === shop.id)!;
    machine.backups.add(twin);
    expect(await listBackups(panel, shop)).toHaveLength(4);
  });

  onStandIn('links a new database to its site', async (panel) => {
    await createDatabase(panel, typed('linked'), 2);
    expect((await named(panel, 'linked')).siteId).toBe(2);
  });
});
