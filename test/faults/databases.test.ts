import { databaseNamed } from '../../dev/panel/databases/state';
import { testPasswords } from '../../dev/testLogins';
import { tasksOf } from '../../dev/panel/tasks/state';
import {
  backupDeletion,
  databaseCreation,
  databaseDeletion,
  passwordChange,
} from '../../src/state/databases/changes';
import { accessEdit, backupScheduleEdit, databaseNoteEdit } from '../../src/state/databases/edits';
import { databaseBackup, databaseRestore } from '../../src/state/databases/jobs';
import { readAccess } from '../../src/panel/databases/access';
import { listBackups } from '../../src/panel/databases/backups';
import { findDatabase, listAllDatabases, listDatabases } from '../../src/panel/databases/list';
import { readPassword } from '../../src/panel/databases/password';
import { phoneSource } from '../../src/panel/databases/restore/request';
import { newestBackup, shopBackups, shopOn, startsRestore } from '../support/databaseJobs';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';

const shop = { id: 1, name: 'shop_db', username: 'shop_db', isRemote: false };
const password = testPasswords.changed;
const safetyCopy = '/www/backup/pilotlight/shop_db/copy.sql.gz';
const deleteNewest = async ({ panel }) =>
  backupDeletion(shop, (await listBackups(panel, shop))[0], 'the backup');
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
    change: () => databaseDeletion(shop),
    tookEffect: (standIn) => !shopOn(standIn),
  },
  {
    name: 'back up',
    call: 'ToBackup',
    change: ({ services }) => databaseBackup(services, shop),
    tookEffect: (standIn) => shopBackups(standIn).length === 5,
  },
  {
    name: 'delete a backup',
    call: 'DelBackup',
    change: deleteNewest,
    tookEffect: (standIn) => shopBackups(standIn).length === 3,
  },
  {
    name: 'delete a safety copy',
    call: 'DeleteFile',
    change(scene) {
      scene.standIn.machine.disk.write(safetyCopy, 'dump');
      return deleteNewest(scene);
    },
    tookEffect: ({ machine }) => !machine.disk.exists(safetyCopy),
  },
  {
    name: 'restore',
    call: startsRestore,
    change: ({ services, standIn }) => databaseRestore(services, shop, newestBackup(standIn)),
    tookEffect: holds('as backed up'),
  },
  {
    name: 'import a file',
    call: startsRestore,
    change: ({ services }) =>
      databaseRestore(services, shop, phoneSource(services.files.stage('rows.sql', '-- Dump completed'))),
    tookEffect: holds('imported'),
  },
  {
    name: 'restore a remote database through the panel',
    call: 'InputSql',
    change: ({ services, standIn }) =>
      databaseRestore(services, { ...shop, isRemote: true }, newestBackup(standIn)),
    tookEffect: holds('as backed up'),
  },
]);

const schedule = (name: string) => ({
  edit: () => backupScheduleEdit({ id: 0, name }),
  input: { copies: '21' },
  meanwhile: { time: { hour: 5, minute: 5 } },
  tookEffect: ({ machine }) =>
    tasksOf(machine).all.some(({ sName, save }) => sName === name && Number(save) === 21),
});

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
  { name: 'change a backup schedule', call: 'modify_crond', ...schedule('shop_db') },
  { name: 'add a backup schedule', call: 'AddCrontab', ...schedule('wiki_db') },
]);

readsSurviveFaults({
  listDatabases: (panel) => listDatabases(panel, 1),
  listAllDatabases,
  findDatabase: (panel) => findDatabase(panel, shop),
  listBackups: (panel) => listBackups(panel, shop),
  readAccess: (panel) => readAccess(panel, shop.username),
  readPassword: (panel) => readPassword(panel, shop),
});
