import { databaseNamed } from '../../dev/panel/databases/state';
import { testPasswords } from '../../dev/testLogins';
import { verbatim } from '../../src/locales';
import { readAccess } from '../../src/panel/databases/access';
import { planImport } from '../../src/panel/databases/jobs/plan';
import { findDatabase, listAllDatabases, listDatabases } from '../../src/panel/databases/list';
import { readPassword } from '../../src/panel/databases/password';
import { databaseBackupDeletion } from '../../src/state/backups/changes';
import { databaseBackupsQuery, databaseCopiesQuery } from '../../src/state/backups/queries';
import { databaseBackup } from '../../src/state/databases/backup';
import { databaseCreation, passwordChange } from '../../src/state/databases/changes';
import { databaseDeletion } from '../../src/state/databases/deletion';
import { accessEdit, databaseNoteEdit } from '../../src/state/databases/edits';
import { databaseImport } from '../../src/state/databases/import';
import { newestRestore, shopBackups, shopDatabase as shop, shopOn } from '../support/databaseJobs';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';

const password = testPasswords.changed;
const safetyCopy = '/www/backup/pilotlight/shop_db/copy.sql.gz';
const deleteNewest = async (panel, query) =>
  databaseBackupDeletion(shop, (await query(shop).read(panel))[0], verbatim('the backup'));
const holds = (rows: string) => (standIn) => shopOn(standIn).contents.rows === rows;

writesSurviveFaults([
  {
    name: 'create a database',
    call: 'AddDatabase',
    change: () =>
      databaseCreation({
        name: 'fresh',
        username: 'fresh',
        password,
        access: 'localhost',
        charset: 'utf8mb4',
      }),
    tookEffect: ({ machine }) => databaseNamed(machine, 'fresh') !== undefined,
  },
  {
    name: 'change a password',
    call: 'ResDatabasePassword',
    change: () => passwordChange(shop, password),
    tookEffect: (standIn) => shopOn(standIn).login.password === password,
  },
  {
    name: 'delete a database',
    call: 'DeleteDatabase',
    change: () => databaseDeletion(shop, { tasks: [], copies: 0 }),
    tookEffect: (standIn) => !shopOn(standIn),
  },
  {
    name: 'back up',
    call: 'databases.backup',
    change: () => databaseBackup(shop),
    tookEffect: (standIn) => shopBackups(standIn).length === 5,
  },
  {
    name: 'delete a backup',
    call: 'DelBackup',
    change: ({ panel }) => deleteNewest(panel, databaseBackupsQuery),
    tookEffect: (standIn) => shopBackups(standIn).length === 3,
  },
  {
    name: 'delete a safety copy',
    call: 'databases.remove_copies',
    change(scene) {
      scene.standIn.machine.disk.write(safetyCopy, 'dump');
      return deleteNewest(scene.panel, databaseCopiesQuery);
    },
    tookEffect: ({ machine }) => !machine.disk.exists(safetyCopy),
  },
  {
    name: 'restore',
    call: 'databases.restore',
    change: ({ standIn }) => newestRestore(standIn),
    tookEffect: holds('as backed up'),
  },
  {
    name: 'import a file',
    call: 'databases.restore',
    async change({ standIn, panel }) {
      const source = { name: 'rows.sql', path: '/root/rows.sql' };
      standIn.machine.disk.write(source.path, 'CREATE TABLE drafts (id int);');
      return databaseImport(shop, source, await planImport(panel, shop, source.path), true);
    },
    tookEffect: holds('imported'),
  },
]);

editsSurviveFaults([
  {
    name: 'change access',
    call: 'SetDatabaseAccess',
    edit: () => accessEdit(shop),
    input: { access: '%' },
    meanwhile: { access: '203.0.113.9' },
    tookEffect: (standIn) => shopOn(standIn).login.hosts.includes('%'),
  },
  {
    name: 'edit a note',
    call: 'setPs',
    edit: () => databaseNoteEdit(shop),
    input: { note: 'Moved' },
    meanwhile: { note: 'Theirs' },
    tookEffect: (standIn) => shopOn(standIn).ps === 'Moved',
  },
]);

readsSurviveFaults({
  listDatabases: (panel) => listDatabases(panel, 1),
  listAllDatabases,
  findDatabase: (panel) => findDatabase(panel, shop),
  listBackups: databaseBackupsQuery(shop).read,
  readAccess: (panel) => readAccess(panel, shop),
  readPassword: (panel) => readPassword(panel, shop),
});
