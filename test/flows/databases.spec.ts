import { gzipSync } from 'node:zlib';

import { addDatabase, databaseNamed } from '../../dev/panel/databases/state';
import { tasksOf } from '../../dev/panel/tasks/state';
import { fullEditionNames } from '../../dev/panel/editions';
import { testPasswords } from '../../dev/testLogins';
import {
  confirmByName,
  OLD_HOST_DUMP,
  pickImport,
  restoreButtons,
  topmostRestore,
} from '../support/databaseFlow';
import { confirm, control, dialogButton, expect, goTo, repeatedOn, test } from '../support/flow';

for (const edition of repeatedOn(fullEditionNames)) {
  test(`backs up, restores by the typed name and undoes, on ${edition}`, async ({ page, openServer }) => {
    const shop = databaseNamed((await openServer(edition)).machine, 'shop_db')!;
    await goTo(page, 'More', 'Databases', 'shop_db');
    await expect(restoreButtons(page)).toHaveCount(4);
    await goTo(page, 'Backup now');
    await expect(restoreButtons(page)).toHaveCount(5);
    await expect(page.getByText('Backed up shop_db: 5 tables')).toBeVisible();

    shop.contents.rows = 'after a bad migration';
    await (await topmostRestore(page)).click();
    await expect(page.getByRole('dialog')).toContainText('On Shop');
    await page.getByLabel('Type shop_db to confirm').fill('shop');
    await expect(dialogButton(page, 'Restore')).toBeDisabled();
    await confirmByName(page, 'shop_db', 'Restore');
    await expect(page.getByText('Restored shop_db')).toBeVisible();
    await expect(page.getByText('before restore')).toHaveCount(1);
    expect(shop.contents.rows).toBe('as they are now');

    await goTo(page, 'Undo');
    await confirmByName(page, 'shop_db', 'Undo');
    await expect(page.getByText('before restore')).toHaveCount(2);
    expect(shop.contents.rows).toBe('after a bad migration');
  });
}

test('creates a database from a name alone, and keeps the form after a refusal', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  const name = page.getByLabel('Name', { exact: true });
  await goTo(page, 'More', 'Databases', 'Create Database');
  await name.fill('shop_db');
  await goTo(page, 'Create');
  await expect(page.getByText('Database exists!')).toBeVisible();

  await name.fill('News-Letter ');
  await goTo(page, 'Create', 'Copy Password');
  const created = databaseNamed(machine, 'news-letter');
  expect(created).toMatchObject({
    username: 'news_letter',
    accept: '127.0.0.1',
    password: expect.stringMatching(/^\w{20}$/),
  });
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(created?.password);

  await goTo(page, 'Done', 'news-letter', 'More actions', 'Delete database');
  await confirmByName(page, 'news-letter', 'Delete');
  await expect(page.getByText('4 databases')).toBeVisible();
});

test('pages, searches, and backs up once for a double tap on a row', async ({ page, openServer }) => {
  const { machine, calls, faults } = await openServer();
  for (let number = 1; number <= 40; number += 1) addDatabase(machine, { name: `client_${number}` });
  await goTo(page, 'More', 'Databases');
  await control(page, 'client_40').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(control(page, 'shop_db')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await goTo(page, 'Search');
  await page.getByRole('textbox', { name: 'Search databases' }).fill('WIKI');
  await expect(control(page, 'shop_db')).toBeHidden();
  faults.on('databases.backup', { delayMs: 500 });
  await control(page, 'Back up wiki_db').dblclick();
  await expect(page.getByText('Backed up wiki_db')).toBeVisible();
  await expect(control(page, 'wiki_db')).toContainText('1 backup');
  expect(calls.filter(({ action }) => action === 'databases.backup')).toHaveLength(1);
});

test('changes the password, the hosts and the note', async ({ page, openServer }) => {
  const shop = databaseNamed((await openServer('baota-11.7')).machine, 'shop_db')!;
  await goTo(page, 'More', 'Databases', 'shop_db', 'Password', 'Show Password');
  await expect(page.getByText(shop.password)).toBeVisible();
  await goTo(page, 'Change password');
  await page.getByLabel('New password').fill(testPasswords.changed);
  await goTo(page, 'Save', 'Show Password');
  await expect(page.getByText(testPasswords.changed)).toBeVisible();

  await goTo(page, 'Done', 'More actions', 'Change access');
  await page.getByLabel('Access host').fill('192.0.2.7，192.0.2.8');
  await goTo(page, 'Save', 'More actions', 'Edit note');
  await page.getByLabel('Note', { exact: true }).fill('R&D <b>');
  await goTo(page, 'Save');
  await expect(page.getByText('R&D <b>', { exact: true })).toBeVisible();
  expect(shop.login).toMatchObject({ password: testPasswords.changed, hosts: ['192.0.2.7', '192.0.2.8'] });
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain(testPasswords.changed);
});

test('switches a daily backup on, edits it over a change made meanwhile, and switches it off', async ({
  page,
  openServer,
}) => {
  const { calls, machine } = await openServer();
  const daily = page.getByRole('switch', { name: 'Back up daily' });
  await goTo(page, 'More', 'Databases', 'wiki_db');
  await daily.click();
  await goTo(page, 'Save', 'Change the schedule');
  await page.getByLabel('Copies to keep').fill('14');
  tasksOf(machine).all.at(-1).where_hour = 5;
  await goTo(page, 'Save', 'Overwrite');
  await expect(page.getByText('Daily 03:00 · keeps 14 copies')).toBeVisible();
  await daily.click();
  await expect(daily).not.toBeChecked();
  expect(calls.filter(({ action }) => action === 'AddCrontab')).toHaveLength(1);
});

test('shows what a file contains, imports it, and downloads and deletes the safety copy', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  await goTo(page, 'More', 'Databases', 'wiki_db', 'Import');
  await pickImport(page, 'old host (1).sql', gzipSync(OLD_HOST_DUMP));
  await expect(page.getByText('Database name old_shop becomes wiki_db')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Keep them' })).toBeChecked();
  await expect(control(page, 'Import')).toBeDisabled();
  await page.getByLabel('Type wiki_db to confirm').fill('wiki_db');
  await goTo(page, 'Import');
  await expect(page.getByText('Imported old host (1).sql into wiki_db')).toBeVisible();
  await page.getByRole('radio', { name: 'Tables' }).click();
  await expect(page.getByText('5 tables')).toBeVisible();
  await expect
    .poll(() => machine.disk.walk('/').filter(({ name }) => name.includes('pilotlight-upload')))
    .toEqual([]);
  await page.getByRole('radio', { name: 'Backups' }).click();

  const menu = page.getByRole('button', { name: 'Actions for the safety copy' });
  await menu.click();
  const [download] = await Promise.all([page.waitForEvent('download'), goTo(page, 'Download or share')]);
  expect(download.suggestedFilename()).toMatch(/^wiki_db_.*\.sql\.gz$/);
  await menu.click();
  await goTo(page, 'Delete backup');
  await confirm(page, 'Delete backup');
  await expect(page.getByText('No backups yet')).toBeVisible();
});

test('imports a file from the server after a wrong one, and removes the other tables', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  machine.disk.write('/www/backup/everything.sql', 'USE shop;\nUSE blog;\n');
  machine.disk.write('/www/backup/old.sql', OLD_HOST_DUMP);
  await goTo(page, 'More', 'Databases', 'wiki_db', 'Import', 'A file on the server', 'everything.sql');
  await expect(page.getByText('several databases: shop, blog')).toBeVisible();
  await goTo(page, 'Choose another file', 'A file on the server', 'old.sql');
  await page.getByRole('radio', { name: 'Remove them' }).click();
  await page.getByLabel('Type wiki_db to confirm').fill('wiki_db');
  await goTo(page, 'Import');
  await expect(page.getByText('Imported old.sql into wiki_db')).toBeVisible();
  expect(databaseNamed(machine, 'wiki_db')?.contents.tables).toEqual(['customers', 'orders', 'coupons']);
  expect(machine.disk.exists('/www/backup/old.sql')).toBe(true);
});

test('says that the site goes down for a remote restore, and follows it through a restart', async ({
  page,
  openServer,
}) => {
  const { machine, helper } = await openServer();
  const shop = Object.assign(databaseNamed(machine, 'shop_db'), { sid: 1, oddity: 'no-scratch' });
  const held = helper.holdAt('databases.restore', 'loading');
  await goTo(page, 'More', 'Databases', 'shop_db');
  await restoreButtons(page).first().click();
  await expect(page.getByRole('dialog')).toContainText('The site will be down');
  await confirmByName(page, 'shop_db', 'Restore');
  await goTo(page, 'Overview');
  await expect(page.getByText(/Loading the file/)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/Loading the file/)).toBeVisible();
  held.release();
  await goTo(page, 'Undo');
  await confirmByName(page, 'shop_db', 'Undo');
  await confirm(page, 'Restore');
  await expect(page.getByText('Put shop_db back as it was')).toBeVisible();
  expect(shop.contents.rows).toBe('as they are now');
});

test('lists sizes, and counts only usable backups', async ({ page, openServer }) => {
  const { machine } = await openServer();
  const backupsOf = (id: number) => machine.backups.all.filter(({ type, pid }) => type === 1 && pid === id);
  machine.disk.remove(backupsOf(2)[0].filename);
  machine.disk.write(backupsOf(1).at(-1).filename, '');
  await goTo(page, 'More', 'Databases');
  await expect(control(page, 'blog_db')).toContainText(/MB · 1 backup, /);
  await expect(control(page, 'shop_db')).toContainText('3 backups · The last backup failed');
  await expect(control(page, 'wiki_db')).toContainText('No backup');
});
