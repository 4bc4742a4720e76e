import { databaseNamed } from '../../dev/panel/databases/state';
import { confirmByName, restoreButtons, topmostRestore } from '../support/databaseFlow';
import { card, confirm, control, dialogButton, expect, goTo, test } from '../support/flow';

const SHOP = 'shop.example.test';
const INDEX = `/www/wwwroot/${SHOP}/index.php`;
const FATAL = "<?php\nthrow new Error('Class not found');\n";

test('rolls a broken site back within seven taps of the server list, and undoes that', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer('aapanel-8.29');
  const shop = databaseNamed(machine, 'shop_db')!;
  const working = machine.disk.readText(INDEX);
  await goTo(page, 'Sites', SHOP, 'Backups', 'Backup now');
  await expect(page.getByText(`Backed up ${SHOP} with its database`)).toBeVisible();
  machine.disk.write(INDEX, FATAL);
  shop.contents.rows = 'after a bad migration';

  await page.reload();
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await card(page, 'Shop').getByText('Shop', { exact: true }).click();
  await goTo(page, 'Sites', SHOP, 'Backups');
  await expect(restoreButtons(page)).toHaveCount(5);
  await (await topmostRestore(page)).click();
  await expect(page.getByRole('dialog')).toContainText('Newer uploads');
  await expect(page.getByLabel('Type shop_db to confirm')).toBeFocused();
  await confirmByName(page, 'shop_db', 'Restore');
  await expect(page.getByText(`Restored ${SHOP} · answers 200`)).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(7);
  expect([machine.disk.readText(INDEX), shop.contents.rows]).toEqual([working, 'as they are now']);
  await expect(page.getByText('before restore')).toBeVisible();

  await goTo(page, 'Undo');
  await confirmByName(page, 'shop_db', 'Undo');
  await expect(page.getByText('The site is not working: down · 500')).toBeVisible();
  expect([machine.disk.readText(INDEX), shop.contents.rows]).toEqual([FATAL, 'after a bad migration']);
});

test('restores the files alone by the site’s name, from a backup with a note', async ({
  page,
  openServer,
}) => {
  const blog = databaseNamed((await openServer('baota-11.8')).machine, 'blog_db')!;
  await goTo(page, 'Sites', 'blog.example.test', 'Backups', 'Backup now');
  await page.getByRole('button', { name: 'Actions for the backup' }).click();
  await goTo(page, 'Edit note');
  await page.getByLabel('Note', { exact: true }).fill('plugin update');
  await goTo(page, 'Save');
  await expect(page.getByText('· plugin update')).toBeVisible();

  blog.contents.rows = 'newer';
  await restoreButtons(page).click();
  await page.getByLabel('Type blog_db to confirm').fill('blog_db');
  await page.getByRole('radio', { name: 'Files' }).click();
  await expect(dialogButton(page, 'Restore')).toBeDisabled();
  await confirmByName(page, 'blog.example.test', 'Restore');
  await expect(page.getByText(/^Files only/)).toBeVisible();
  expect(blog.contents.rows).toBe('newer');
  await goTo(page, 'Back');
  await expect(control(page, 'Backups')).toContainText('Files and database · just now');
});

test('replaces the panel’s task, which leaves the database out', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Sites', SHOP, 'Backups');
  const loss = page.getByText('This task’s backups lack shop_db.');
  await expect(loss).toBeVisible();
  await goTo(page, 'Replace');
  await confirm(page, 'Replace');
  await expect(loss).toBeHidden();
  await expect(page.getByText('keeps 4 copies')).toBeVisible();
});

test('downloads either part of a backup, and shows it in Files', async ({ page, openServer }) => {
  const { machine } = await openServer();
  const menu = page.getByRole('button', { name: 'Actions for the backup' });
  await goTo(page, 'Sites', 'wiki.example.test', 'Backups', 'Backup now');
  await menu.waitFor();
  const [dump, archive] = machine.backups.all.slice(-2);
  for (const [action, { name }] of [
    ['Download the files', archive],
    ['Download wiki_db', dump],
  ]) {
    await menu.click();
    const [download] = await Promise.all([page.waitForEvent('download'), goTo(page, action)]);
    expect(download.suggestedFilename()).toBe(name);
  }
  await menu.click();
  await goTo(page, 'Show in Files');
  await expect(control(page, archive.name)).toBeVisible();
});

test('a site whose root was deleted leads to its backups', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  disk.remove('/www/wwwroot/shop.example.test');
  await goTo(page, 'Sites', 'shop.example.test');
  await page.getByRole('alert').getByRole('button', { name: 'Backups' }).click();
  await (await topmostRestore(page)).click();
  await confirmByName(page, 'shop.example.test', 'Restore');
  await expect(page.getByText('Restored shop.example.test · answers 200')).toBeVisible();
});
