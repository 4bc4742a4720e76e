import { jobsOf } from '../../dev/panel/databases/jobs';
import { addDatabase, databaseNamed, databasesOf } from '../../dev/panel/databases/state';
import { confirmByName, restoreButtons } from '../support/databaseFlow';
import { expect, goTo, scenes } from '../support/scenes';

scenes('databases', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'More', 'Databases');
  await expect(page.getByText('4 backups')).toBeVisible();
  await capture('list');

  await goTo(page, 'Create Database');
  await page.getByLabel('Name', { exact: true }).fill('newsletter');
  await capture('create');
  await goTo(page, 'Create');
  await expect(page.getByRole('dialog', { name: 'Created newsletter' })).toBeVisible();
  await capture('created');

  await goTo(page, 'Done', 'newsletter');
  await expect(page.getByText('No backups yet')).toBeVisible();
  await capture('no-backups');
  await page.getByRole('switch', { name: 'Back up daily' }).click();
  await capture('schedule');
  await goTo(page, 'Cancel', 'More actions', 'Change access');
  await page.getByLabel('Access host').fill('%');
  await capture('access');
  await goTo(page, 'Cancel', 'More actions', 'Change password');
  await capture('password');
});

scenes('databases-restore', async ({ page, openServer, capture }) => {
  const { machine } = await openServer();
  jobsOf(machine).holdAt = 'import';
  await goTo(page, 'More', 'Databases', 'shop_db');
  await expect(restoreButtons(page).first()).toBeVisible();
  await expect(page.getByText('localhost')).toBeVisible();
  await capture('detail');

  await restoreButtons(page).first().click();
  await capture('confirm');
  await confirmByName(page, 'shop_db', 'Restore');
  await expect(page.getByText(/Importing/)).toBeVisible();
  await capture('running');
  jobsOf(machine).running[0].release();
  await expect(page.getByText(/Restored shop_db/)).toBeVisible();
  await capture('done');
});

scenes('databases-trouble', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel('aapanel-6.8');
  const { machine } = standIn;
  const [, older, newer] = machine.backups.all.filter(({ type, pid }) => type === 1 && pid === 1);
  machine.disk.remove(newer.filename);
  older.ps = 'failed its check';
  databaseNamed(machine, 'shop_db')!.oddity = 'socket-elsewhere';
  addDatabase(machine, {
    name: 'customer_portal_reporting_archive_2026_eu_central',
    username: 'portal_archive',
    sid: 1,
  });
  await openServer(standIn);
  await goTo(page, 'More', 'Databases');
  await expect(page.getByText(/portal_archive/)).toBeVisible();
  await capture('long-name');

  await goTo(page, 'shop_db');
  await restoreButtons(page).first().click();
  await confirmByName(page, 'shop_db', 'Restore');
  await expect(page.getByText(/could not connect/)).toBeVisible();
  await capture('cannot-connect');
  await goTo(page, 'Use the panel’s restore');
  await capture('panel-restore');
  await goTo(page, 'Cancel', 'More actions', 'Change password');
  await expect(page.getByText(/cannot change a password/)).toBeVisible();
  await capture('old-panel');
  await goTo(page, 'Cancel', 'More actions', 'Delete database');
  await capture('delete');

  databasesOf(machine).all = [];
  await goTo(page, 'Cancel', 'Back');
  await expect(page.getByText('No databases yet')).toBeVisible();
  await capture('empty');
});
