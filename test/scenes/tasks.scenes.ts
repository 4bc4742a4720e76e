import { logRun } from '../../dev/panel/tasks/running';
import { addTask, tasksOf } from '../../dev/panel/tasks/state';
import { control, expect, goTo, scenes } from '../support/scenes';

scenes('tasks', async ({ page, openServer, capture }) => {
  const { machine } = await openServer();
  logRun(
    machine,
    addTask(machine, { name: 'Back up crm_db', sType: 'database', sName: 'crm_db', save: 7 }),
    machine.now(),
  );
  await goTo(page, 'More', 'Scheduled Tasks');
  await expect(page.getByText('Blog cron')).toBeVisible();
  await capture('list');
  await goTo(page, 'Actions for Back up shop_db');
  await capture('menu');
  await goTo(page, 'Run now');
  await capture('run');
  await goTo(page, 'Cancel', 'Clear old sessions');
  await expect(page.getByText('Old sessions cleared')).toBeVisible();
  await capture('detail');
  await goTo(page, 'Edit');
  await expect(page.getByLabel('Script', { exact: true })).toBeVisible();
  await capture('edit');
  await goTo(page, 'Close', 'Back', 'Actions for Send monthly report', 'Edit');
  await expect(control(page, 'Enable')).toBeVisible();
  await capture('edit-disabled');
});

scenes('tasks-add', async ({ page, openServer, capture }) => {
  const { machine } = await openServer();
  tasksOf(machine).all = [];
  await goTo(page, 'More', 'Scheduled Tasks');
  await expect(page.getByText('No scheduled tasks')).toBeVisible();
  await capture('empty');
  await goTo(page, 'Add Task');
  await page.getByLabel('Script', { exact: true }).fill('htpasswd -b .users deploy');
  await page.getByLabel('Schedule', { exact: true }).selectOption('minutes');
  await page.getByLabel('Minutes').fill('45');
  await goTo(page, 'Add');
  await capture('refused');
  await page.getByRole('radio', { name: 'Database backup' }).click();
  await page.getByLabel('Database', { exact: true }).selectOption('shop_db');
  await page.getByLabel('Schedule', { exact: true }).selectOption('weekly');
  await capture('backup');
  await goTo(page, 'Time, 03:00');
  await capture('time');
  if (await control(page, 'Type the time').isVisible()) await goTo(page, 'Type the time');
  await page.getByLabel('Hour').fill('32');
  await capture('time-typed');
  await page.getByLabel('Hour').fill('23');

  addTask(machine, { name: 'Renew the certificates of every site before they run out', where_hour: 99 });
  addTask(machine, { name: 'Queue worker', type: 'minute-n', where1: '1', options: { second: '10' } });
  await goTo(page, 'Done', 'Add');
  await expect(page.getByText('Queue worker')).toBeVisible();
  await capture('unusual');
});
