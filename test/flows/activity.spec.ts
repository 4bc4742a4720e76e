import { databaseNamed } from '../../dev/panel/databases/state';
import { openActivity, startRestore } from '../support/activity';
import { confirmByName } from '../support/databaseFlow';
import { card, confirm, control, expect, goTo, test } from '../support/flow';

const ENV = '/www/wwwroot/shop.example.test/.env';
const undoButton = (page) => page.getByRole('button', { name: /^Undo: / });

async function deleteEnv(page) {
  await goTo(page, 'Files', 'shop.example.test', 'Actions for .env', 'Delete', 'Delete');
  await expect(page.getByRole('status')).toContainText('Deleted .env');
}

test('a delete is undone from Activity after a restart, and the entries follow the language', async ({
  page,
  openServer,
}) => {
  const { disk } = (await openServer()).machine;
  const original = disk.readText(ENV);
  await deleteEnv(page);
  await page.reload();
  await expect(card(page, 'Shop')).toContainText('online');
  await openActivity(page);
  await undoButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('On Shop');
  await confirm(page, 'Undo');
  await expect(page.getByText(/Shop · [\d:]+ · undone/)).toBeVisible();
  expect(disk.readText(ENV)).toBe(original);

  await goTo(page, 'Open menu', 'Settings');
  await page.getByRole('radio', { name: /中文/ }).click();
  await goTo(page, '打开菜单', '操作记录');
  await expect(page.getByText('已删除 .env')).toBeVisible();
});

test('Undo is not offered once the bin has been emptied', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  await deleteEnv(page);
  disk.remove('/.Recycle_bin');
  await openActivity(page);
  await expect(control(page, 'Deleted .env')).toBeVisible();
  await expect(undoButton(page)).toBeHidden();
});

test('a running restore shows its steps, and Cancel leaves the database as it was', async ({
  page,
  openServer,
}) => {
  const { helper, machine } = await openServer();
  const shop = databaseNamed(machine, 'shop_db');
  shop.contents.rows = 'newer';
  const held = helper.holdAt('databases.restore', 'loading');
  await startRestore(page);
  await openActivity(page);
  await expect(page.getByLabel('Now: Loading the file')).toBeVisible();
  await expect(page.getByLabel(/^Not started: /)).toHaveCount(2);
  await expect(page.getByText('Shop · continues without this phone')).toBeVisible();
  await goTo(page, 'Cancel: Restore shop_db');
  await expect(page.getByText('Shop · Stopping')).toBeVisible();
  await page.waitForTimeout(500);
  held.release();
  await expect(page.getByText(/Shop · [\d:]+ · cancelled/)).toBeVisible();
  expect(shop.contents.rows).toBe('newer');
});

test("Activity leads to a deleted database's last backup", async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'Databases', 'wiki_db', 'More actions', 'Delete database');
  await confirmByName(page, 'wiki_db', 'Delete');
  await expect(page.getByRole('status')).toContainText('Deleted wiki_db');
  await openActivity(page);
  await page.getByRole('button', { name: /^Deleted wiki_db/ }).click();
  await goTo(page, 'Show in Files');
  await expect(page.getByRole('button', { name: /^Actions for wiki_db_.*\.sql\.gz/ })).toBeVisible();
});

test('a long refusal is one toast of three lines under its dialog, and goes when the retry works', async ({
  page,
  openServer,
}) => {
  const { faults } = await openServer();
  const msg = `${'The panel has much to say. '.repeat(12)}That is all.`;
  await goTo(page, 'More', 'FTP', 'Actions for shop_ftp', 'Change password', 'Generate');
  faults.on('SetUserPassword', { reply: { body: JSON.stringify({ status: false, msg }) } }, { times: 2 });
  await goTo(page, 'Save', 'Details');
  await expect(page.getByRole('dialog', { name: 'Details' })).toContainText('That is all.');

  await goTo(page, 'Close', 'Save');
  await expect(control(page, 'Details')).toBeVisible();
  const [text, save] = await Promise.all(
    [page.getByText(msg), control(page, 'Save')].map((part) => part.boundingBox()),
  );
  expect(text.height).toBeLessThanOrEqual(60);
  expect(text.y).toBeGreaterThan(save.y + save.height);
  await goTo(page, 'Save');
  await expect(page.getByRole('status')).toContainText('Changed the password');
  await expect(page.getByText(msg)).toBeHidden();
});
