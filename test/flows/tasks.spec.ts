import { DateTime } from 'luxon';

import { logRun, runNow } from '../../dev/panel/tasks/running';
import { addTask, tasksOf } from '../../dev/panel/tasks/state';
import { backupScript } from '../../src/panel/backups/script';
import { confirm, control, expect, goTo, test } from '../support/flow';

test('a disabled task shows disabled after a refresh', async ({ page, openServer }) => {
  const { machine } = await openServer();
  await goTo(page, 'More', 'Scheduled Tasks');
  await expect(control(page, 'Send monthly report')).toContainText('Last: No record');
  await expect(control(page, 'Blog cron')).toContainText('Next:');

  await goTo(page, 'Actions for Blog cron', 'Disable');
  await expect(page.getByText('Disabled “Blog cron”')).toBeVisible();
  await goTo(page, 'Refresh');
  await expect(control(page, 'Blog cron')).toContainText('disabled');
  await expect(control(page, 'Blog cron')).not.toContainText('Next:');
  expect(tasksOf(machine).all).toContainEqual(expect.objectContaining({ name: 'Blog cron', status: 0 }));
});

test('a panel task for everything names its target in words', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'Scheduled Tasks', 'Rotate site logs');
  await expect(page.getByText('All', { exact: true })).toBeVisible();
});

test('a script is added, edited, run and deleted', async ({ page, openServer }) => {
  const { machine, faults } = await openServer();
  const field = (label: string) => page.getByLabel(label, { exact: true });
  await goTo(page, 'More', 'Scheduled Tasks', 'Add Task');
  await field('Name').fill('Nightly');
  await field('Script').fill('shutdown -r now');
  await goTo(page, 'Add');
  await expect(page.getByRole('alert')).toContainText('“shutdown”');

  await field('Script').fill('echo first');
  await field('Schedule').selectOption('Weekly');
  await field('Weekday').selectOption('Sunday');
  await goTo(page, 'Time, 03:00', 'Type the time');
  await field('Hour').fill('32');
  await expect(control(page, 'Done')).toBeDisabled();
  await field('Hour').fill('0');
  await field('Minute').fill('45');
  faults.on('AddCrontab', 'false-success');
  await goTo(page, 'Done', 'Add');
  await expect(page.getByText('the server shows no change')).toBeVisible();
  await goTo(page, 'Add');
  await expect(control(page, 'Nightly')).toContainText('Every Sunday 00:45');

  await goTo(page, 'Nightly', 'Edit');
  await expect(field('Script')).toHaveValue('echo first');
  await field('Script').fill('echo second');
  await goTo(page, 'Save');
  await expect(page.getByText('echo second')).toBeVisible();
  await goTo(page, 'Run now');
  await confirm(page, 'Run now');
  await expect(page.getByText('Run “Nightly”: accepted by the panel')).toBeVisible();
  await goTo(page, 'View log');
  await expect(page.getByText(/^second/)).toBeVisible();

  await goTo(page, 'Back', 'Delete task', 'Delete');
  await expect(control(page, 'Blog cron')).toBeVisible();
  await expect(control(page, 'Nightly')).toBeHidden();
  expect(tasksOf(machine).all.map(({ name }) => name)).not.toContain('Nightly');
});

test('a backup is named after its target, and a change of type clears both', async ({ page, openServer }) => {
  const { machine } = await openServer('aapanel-6.8');
  await goTo(page, 'More', 'Scheduled Tasks', 'Add Task');
  await page.getByRole('radio', { name: 'Site backup' }).click();
  await page.getByLabel('Site', { exact: true }).selectOption('blog.example.test');
  await expect(page.getByLabel('Name')).toHaveValue('Back up blog.example.test');
  await page.getByRole('radio', { name: 'Database backup' }).click();
  await goTo(page, 'Add');
  await expect(page.getByText('Choose what to back up.')).toBeVisible();

  await page.getByLabel('Database', { exact: true }).selectOption('All databases');
  await goTo(page, 'Time, 03:00');
  await page.getByRole('dialog').getByText('21').tap({ force: true });
  await page.getByRole('dialog').getByText('30').tap({ force: true });
  await goTo(page, 'Done', 'Add');
  await expect(control(page, 'Back up all databases')).toContainText('Daily 21:30');
  expect(tasksOf(machine).all.at(-1)).toMatchObject({ sType: 'database', sName: 'ALL', save: 7 });
});

test("a failed backup says so, with its log's reason", async ({ page, openServer }) => {
  const { machine, faults } = await openServer();
  logRun(machine, addTask(machine, { name: 'Back up crm', sType: 'database', sName: 'crm' }), machine.now());
  faults.on('GetLogs', 'refuse', { times: Infinity });
  await goTo(page, 'More', 'Scheduled Tasks');
  await expect(control(page, 'Back up crm')).toContainText('could not be checked');
  faults.clear();
  await goTo(page, 'Refresh');
  await expect(control(page, 'Back up crm')).toContainText(
    "Failed: The specified database 'crm' has no data!",
  );
  await expect(control(page, 'Back up shop_db')).toContainText('Succeeded');
  await goTo(page, 'Clear old sessions');
  await expect(page.getByText('does not record how this run ended')).toBeVisible();
});

test('our own daily backup shows as a backup, and keeps its script through an edit', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer('aapanel-8.29');
  const { id, name } = machine.rows('databases')[0];
  const helper = { python: 'python3', program: '/root/.pilotlight/helper.py' };
  const sBody = backupScript(helper, { kind: 'database', id, name, copies: 5 });
  const task = addTask(machine, { name: 'Ours', sBody });
  runNow(machine, task);
  await goTo(page, 'More', 'Scheduled Tasks');
  await expect(control(page, 'Ours')).toContainText(/Database backup.*Succeeded/);

  await goTo(page, 'Ours', 'Edit');
  await page.getByLabel('Name').fill('Renamed');
  await expect(page.getByText('helper.py')).toHaveCount(0);
  await goTo(page, 'Save');
  await expect(page.getByText('Saved “Renamed”')).toBeVisible();
  expect(task).toMatchObject({ rname: 'Renamed', sBody });
});

test("the next run is by the server's clock, though that is 40 minutes fast", async ({
  page,
  startPanel,
  openServer,
}) => {
  const standIn = await startPanel();
  const { machine } = standIn;
  machine.gate.clockSkewMs = 40 * 60_000;
  const passed = machine.now().minus({ minutes: 20 });
  addTask(machine, { name: 'Hourly', type: 'hour', where_minute: passed.minute });
  await openServer(standIn);
  await goTo(page, 'More', 'Scheduled Tasks');
  await expect(control(page, 'Hourly')).toContainText(passed.plus({ hours: 1 }).toFormat('HH:mm'));
});

test.describe('with the phone in New York and the server in Shanghai', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a task's last run and its log show the same time, and name the clock", async ({
    page,
    openServer,
  }) => {
    const { machine } = await openServer('baota-11.7');
    logRun(machine, addTask(machine, { name: 'Year end' }), DateTime.fromISO('2026-01-01T03:17:00+08:00'));
    await goTo(page, 'More', 'Scheduled Tasks');
    await expect(page.getByText('server time, UTC+8')).toBeVisible();
    await expect(control(page, 'Year end')).toContainText(/Last: 1 Jan 2026 03:17\s*Next: \w+ 03:00/);
    await goTo(page, 'Actions for Year end', 'View log');
    await expect(page.getByRole('heading', { name: 'Logs' })).toBeVisible();
    await expect(page.getByRole('button', { name: /03:17/ })).toBeVisible();
  });
});
