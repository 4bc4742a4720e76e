import { ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import { siteNamed } from '../../dev/panel/sites/state';
import { testPasswords } from '../../dev/testLogins';
import { openInEditor, SHOP as SHOP_ROOT, typeAtEnd } from '../support/editorPage';
import { card, confirm, control, expect, field, goTo, test } from '../support/flow';
import { holdCalls } from '../support/heldCalls';
import { SHOP } from '../support/sites';

const ftpAccount = (machine, wanted) => ftpAccountsOf(machine).all.find(({ name }) => name === wanted);
const discard = (page) => goTo(page, 'Close', 'Discard');
const GOES_ON = 'was already sent and continues';

const createSite = {
  name: 'Create Site',
  async fill(page) {
    await goTo(page, 'Sites', 'Create Site');
    await field(page, 'Domains').fill('new.example.test');
    await expect(page.getByRole('combobox', { name: 'PHP version' })).toHaveValue('83');
    await page.getByRole('switch', { name: 'Create a database' }).click();
  },
  submit: (page) => goTo(page, 'Create'),
  write: 'AddSite',
  result: 'Created new.example.test',
  isDone: (machine) => !!siteNamed(machine, 'new.example.test'),
};

const createFtpAccount = {
  name: 'Create FTP Account',
  async fill(page) {
    await goTo(page, 'More', 'FTP', 'Create FTP Account');
    await field(page, 'Username').fill('designer');
  },
  submit: (page) => goTo(page, 'Create'),
  write: 'AddUser',
  result: 'Created designer',
  isDone: (machine) => !!ftpAccount(machine, 'designer'),
};

const deleteSite = {
  name: 'Delete site',
  async fill(page) {
    await goTo(page, 'Sites', `Actions for ${SHOP}`, 'Delete site');
    await page.getByRole('switch').last().click();
  },
  submit: (page) => goTo(page, 'Delete site'),
  // Its progress toast has a Cancel too.
  cancel: (page) => confirm(page, 'Cancel'),
  write: 'DeleteSite',
  result: `Deleted ${SHOP}`,
  isDone: (machine) => !siteNamed(machine, SHOP),
};

const ftpPassword = {
  name: 'an FTP password',
  async fill(page) {
    await goTo(page, 'More', 'FTP', 'Actions for shop_ftp', 'Change password');
    await field(page, 'New password').fill(testPasswords.ftp);
  },
  submit: (page) => goTo(page, 'Save'),
  write: 'SetUserPassword',
  result: 'Changed the password of shop_ftp',
  isDone: (machine) => ftpAccount(machine, 'shop_ftp').loginPassword === testPasswords.ftp,
};

const editorSave = {
  name: 'an editor save',
  async fill(page) {
    await openInEditor(page, 'index.php');
    await typeAtEnd(page, 'MINE');
  },
  submit: (page) => goTo(page, 'Save'),
  cancel: (page) => goTo(page, 'Back', 'Discard'),
  write: 'editor.save',
  leave: 'Back',
  result: 'Saved index.php',
  isDone: ({ disk }) => disk.readText(`${SHOP_ROOT}/index.php`).includes('MINE'),
};

for (const { name, fill, submit, cancel = discard, isDone } of [
  createSite,
  createFtpAccount,
  deleteSite,
  editorSave,
]) {
  test(`leaving ${name} before it is sent stops it`, async ({ page, openServer }) => {
    const standIn = await openServer();
    await fill(page);
    const held = holdCalls(standIn);
    await submit(page);
    await held.arrived;
    await cancel(page);
    await held.release();
    expect(isDone(standIn.machine)).toBe(false);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

for (const { name, fill, submit, write, leave = 'Close', result, isDone } of [
  createSite,
  createFtpAccount,
  deleteSite,
  ftpPassword,
  editorSave,
]) {
  test(`leaving ${name} after it is sent says that it goes on, and shows the result`, async ({
    page,
    openServer,
  }) => {
    const standIn = await openServer();
    await fill(page);
    const held = holdCalls(standIn, write);
    await submit(page);
    await held.arrived;
    await expect(control(page, 'Cancel')).toBeHidden();
    await goTo(page, leave);
    await expect(page.getByText(GOES_ON)).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();

    await held.release();
    await expect(page.getByText(GOES_ON)).toBeHidden();
    await expect(page.getByRole('status')).toContainText(result);
    expect(isDone(standIn.machine)).toBe(true);
  });
}

test('a site’s missing database is reported after its form was left', async ({ page, openServer }) => {
  const standIn = await openServer('baota-11.7');
  await createSite.fill(page);
  standIn.machine.services.mysqld.running = false;
  const held = holdCalls(standIn, 'AddSite');
  await goTo(page, 'Create');
  await held.arrived;
  await goTo(page, 'Close');
  await held.release();
  await expect(page.getByText('The panel did not create the database new_example_test')).toBeVisible();
});

test('a form that was not filled in closes without a question', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Sites', 'Create Site');
  await expect(page.getByRole('combobox', { name: 'PHP version' })).toHaveValue('83');
  await goTo(page, 'Close');
  await expect(control(page, SHOP)).toBeVisible();
});

test('a discarded Add Server saves nothing', async ({ page, startPanel, openApp }) => {
  const standIn = await startPanel();
  await openApp();
  await goTo(page, 'Add Server');
  await page.getByLabel('Display name').fill('Shop');
  await page.getByLabel('Panel URL').fill(standIn.url);
  await page.getByLabel('API key').fill(standIn.key);
  const held = holdCalls(standIn);
  await goTo(page, 'Test Connection');
  await held.arrived;

  // The answer comes while the question is up, which must not save the server behind it.
  await goTo(page, 'Close');
  await held.release();
  await goTo(page, 'Discard');
  await expect(page.getByText('No servers yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
});

test('a server deleted after a discarded edit stays deleted', async ({ page, startPanel, openApp }) => {
  const standIn = await startPanel();
  await openApp([standIn]);
  await expect(card(page, 'Shop')).toContainText('online');
  await goTo(page, 'Actions for Shop', 'Edit');
  await page.getByLabel('API key').fill(standIn.key);
  const held = holdCalls(standIn, 'GetNetWork');
  await goTo(page, 'Test Connection');
  await held.arrived;
  await goTo(page, 'Close', 'Discard', 'Actions for Shop', 'Delete', 'Delete');
  await held.release();
  await expect(page.getByText('No servers yet')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
});

test('a tap outside a dialog asks before it discards what was typed', async ({ page, openServer }) => {
  const tapOutside = () => page.mouse.click(5, 5);
  await openServer();
  await ftpPassword.fill(page);
  await tapOutside();
  await goTo(page, 'Keep editing');
  await expect(field(page, 'New password')).toHaveValue(testPasswords.ftp);
  await tapOutside();
  await goTo(page, 'Discard', 'Actions for shop_ftp', 'Change password');
  await expect(field(page, 'New password')).toHaveValue('');
  await tapOutside();
  await expect(page.getByRole('dialog')).toBeHidden();
});
