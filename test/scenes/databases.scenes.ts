import { addDatabase, databaseNamed, databasesOf } from '../../dev/panel/databases/state';
import { confirmByName, OLD_HOST_DUMP, pickImport, restoreButtons } from '../support/databaseFlow';
import { expect, goTo, scenes } from '../support/scenes';

scenes('databases', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'More', 'Databases');
  await expect(page.getByText('MB · 4 backups')).toBeVisible();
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
  const held = (await openServer()).helper.holdAt('databases.restore', 'loading');
  await goTo(page, 'More', 'Databases', 'shop_db');
  await expect(restoreButtons(page).first()).toBeVisible();
  await expect(page.getByText('localhost')).toBeVisible();
  await capture('detail');

  await restoreButtons(page).first().click();
  await capture('confirm');
  await confirmByName(page, 'shop_db', 'Restore');
  await expect(page.getByText(/Loading the file/)).toBeVisible();
  await capture('running');
  held.release();
  await expect(page.getByText(/Restored shop_db/)).toBeVisible();
  await capture('done');
  await page.getByRole('radio', { name: 'Tables' }).click();
  await capture('tables');
});

scenes('databases-import', async ({ page, openServer, capture }) => {
  (await openServer()).machine.disk.write('/www/backup/fix prices.sql', 'UPDATE products SET price = 9;\n');
  await goTo(page, 'More', 'Databases', 'shop_db', 'Import');
  await capture('choose');
  await pickImport(page, 'old-host (1).sql', Buffer.from(OLD_HOST_DUMP));
  await expect(page.getByText('Adapted for this server')).toBeVisible();
  await capture('dump');
  await goTo(page, 'Choose another file', 'A file on the server');
  await expect(page.getByText('fix prices.sql')).toBeVisible();
  await capture('picker');
  await goTo(page, 'fix prices.sql');
  await expect(page.getByText(/runs on the live database/)).toBeVisible();
  await capture('patch');
});

scenes('databases-trouble', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel('aapanel-6.8');
  const { machine } = standIn;
  const [, older, , newer] = machine.backups.all.filter(({ type, pid }) => type === 1 && pid === 1);
  machine.disk.remove(newer.filename);
  older.ps = 'failed its check';
  databaseNamed(machine, 'shop_db')!.oddity = 'unreadable-table';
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
  await expect(page.getByText(/safety copy could not be made/)).toBeVisible();
  await capture('no-safety-copy');
  await goTo(page, 'Skip the safety copy');
  await capture('without-safety-copy');
  await goTo(page, 'Cancel', 'More actions', 'Change password');
  await expect(page.getByText(/cannot change a password/)).toBeVisible();
  await capture('old-panel');
  await goTo(page, 'Cancel', 'More actions', 'Delete database');
  await expect(page.getByText(/This also deletes/)).toBeVisible();
  await capture('delete');

  databasesOf(machine).all = [];
  await goTo(page, 'Cancel', 'Back');
  await expect(page.getByText('No databases yet')).toBeVisible();
  await capture('empty');
});
