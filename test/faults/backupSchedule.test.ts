import { expect, test, vi } from 'vitest';

import { databaseNamed } from '../../dev/panel/databases/state';
import { runNow } from '../../dev/panel/tasks/running';
import { addTask, tasksOf } from '../../dev/panel/tasks/state';
import { readBackupFacts } from '../../src/panel/backups/facts';
import { databaseOwner, siteOwner } from '../../src/panel/backups/owner';
import { backupTasks } from '../../src/panel/backups/schedule';
import { backupScript, parseBackupScript } from '../../src/panel/backups/script';
import { backupStatus } from '../../src/panel/backups/status';
import { listTasks } from '../../src/panel/tasks/list';
import { backupScheduleEdit, backupsOff, lossyTaskReplacement } from '../../src/state/backups/schedule';
import { HOUR_MS } from '../../src/utils/durations';
import { appWithShop, shopDatabase } from '../support/databaseJobs';
import { editsSurviveFaults, openEdit, writesSurviveFaults } from '../support/faultTable';

const shop = databaseOwner(shopDatabase);
const wiki = databaseOwner({ id: 3, name: 'wiki_db' });
const enabledFor = async (panel, owner) => backupTasks(await listTasks(panel), owner).enabled;
const storedTask = (machine) => tasksOf(machine).all.find(({ sName }) => sName === 'shop_db');
const replacement = async ({ panel }) => lossyTaskReplacement(shop, (await enabledFor(panel, shop))[0]);

const schedule = (owner) => ({
  edit: () => backupScheduleEdit(owner),
  input: { copies: '21' },
  meanwhile: { time: { hour: 5, minute: 5 } },
  tookEffect: ({ machine }) =>
    tasksOf(machine).all.some(({ save, sBody }) => Number(save || parseBackupScript(sBody)?.copies) === 21),
});

editsSurviveFaults([
  { name: 'change a backup schedule', call: 'modify_crond', ...schedule(shop) },
  { name: 'schedule a database’s backups', call: 'AddCrontab', ...schedule(wiki) },
  {
    name: 'schedule a site’s backups',
    call: 'AddCrontab',
    ...schedule(siteOwner({ id: 2, name: 'blog.example.test' })),
  },
]);

writesSurviveFaults([
  {
    name: 'switch daily backups off',
    call: 'set_cron_status',
    change: () => backupsOff(shop, []),
    tookEffect: ({ machine }) => storedTask(machine).status === 0,
  },
  {
    name: 'replace a lossy task',
    call: 'AddCrontab',
    change: replacement,
    tookEffect: ({ machine }) => !storedTask(machine),
  },
]);

test.each([
  ['the panel’s task where that loses nothing', {}, 'database'],
  ['ours for triggers', { contents: { tables: ['pages'], triggers: ['audit'] } }, 'script'],
  ['ours for emoji in a utf8 database', { charset: 'utf8' }, 'script'],
])('schedules %s', async (_title, facts, type) => {
  const { machine, panel, start } = await appWithShop('baota-11.8');
  Object.assign(databaseNamed(machine, 'wiki_db'), facts);
  await start((await openEdit(backupScheduleEdit(wiki), panel)).saving({}));
  expect(await enabledFor(panel, wiki)).toMatchObject([{ type }]);
});

test.each([
  ['is deleted', {}, 1],
  ['stays if it uploads to cloud storage', { backupTo: 'aws_s3' }, 2],
  ['stays if it serves every database', { sName: 'ALL' }, 2],
])('a lossy task that is replaced %s', async (_title, fields, count) => {
  const scene = await appWithShop();
  Object.assign(storedTask(scene.machine), { where_hour: 5, save: 9, ...fields });
  await scene.start(await replacement(scene));
  const tasks = await enabledFor(scene.panel, shop);
  expect(tasks).toHaveLength(count);
  expect(tasks[0]).toMatchObject({ ownBackup: { copies: 9 }, schedule: { hour: 5 } });
});

test.each([
  ['shop_db', null, 0],
  ['ALL', true, 0],
  ['ALL', false, 1],
])('with a second task for %s, switching off asks %s and leaves %i on', async (sName, answer, left) => {
  const { app, machine, panel, start } = await appWithShop();
  addTask(machine, { name: 'Second', sType: 'database', sName, save: 3 });
  const confirm = vi.spyOn(app.questions, 'confirm').mockResolvedValue(answer);
  await start(backupsOff(shop, []));
  expect(confirm).toHaveBeenCalledTimes(answer === null ? 0 : 1);
  expect(await enabledFor(panel, shop)).toHaveLength(left);
});

const ownTask = (kind) => ({
  sBody: backupScript(
    { python: 'python3', program: '/root/.pilotlight/helper.py' },
    { ...shopDatabase, kind, copies: 3 },
  ),
});

test.each([
  ['the panel’s task', { sType: 'database', sName: 'shop_db' }, 'baota-11.8'],
  ['the task for all databases', { sType: 'database', sName: 'ALL' }, 'aapanel-8.29'],
  ['our task', ownTask('database'), 'aapanel-8.29'],
  ['our task for its site', ownTask('site'), 'aapanel-8.29'],
] as const)('deleting the newest backup of %s is no failure', async (_title, fields, edition) => {
  const { machine, panel } = await appWithShop(edition);
  tasksOf(machine).all = [];
  const task = addTask(machine, { name: 'Nightly', where_hour: (machine.now().hour + 12) % 24, ...fields });
  for (const row of machine.backups.all) row.addtime = '2020-01-01 00:00:00';
  runNow(machine, task);
  machine.backups.remove(machine.backups.all.findLast(({ type, pid }) => type === 1 && pid === shop.id).id);

  const facts = await readBackupFacts(panel);
  const faultOf = (known) => backupStatus(known, { ...shop, siteId: 1 }, Date.now() + HOUR_MS).fault;
  expect([faultOf(facts), faultOf({ ...facts, loggedRuns: {} })]).toEqual([null, 'failed']);
});
