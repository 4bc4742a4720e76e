import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { fullEditionNames } from '../../dev/panel/editions';
import { BIN_SWITCH, zipPasswordsOf } from '../../dev/panel/files/state';
import { testPasswords } from '../../dev/testLogins';
import { editorText } from '../support/editorPage';
import { confirm, control, expect, field, goTo, repeatedOn, test } from '../support/flow';
import { windowsZip, zipOf } from '../support/zips';

const SHOP = '/www/wwwroot/shop.example.test';

for (const edition of repeatedOn(fullEditionNames)) {
  test(`packs a selected folder as zip, and unpacks it into a new folder, on ${edition}`, async ({
    page,
    openServer,
  }) => {
    await openServer(edition);
    await goTo(
      page,
      'Files',
      'shop.example.test',
      'More actions',
      'Select',
      'uploads',
      'Pack',
      'Pack as zip',
    );
    await expect(page.getByText('Packed uploads.zip')).toBeVisible();

    await goTo(page, 'uploads.zip', 'Unpack');
    await expect(field(page, 'Folder name')).toHaveValue('uploads-2');
    await goTo(page, 'Unpack', 'uploads-2');
    await expect(control(page, `Go to ${SHOP}/uploads-2`)).toBeVisible();
    await goTo(page, 'uploads');
    await expect(control(page, 'stock.csv')).toBeVisible();
  });
}

test('an archive of several items in / is offered a name', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Files', 'Go to /');
  await expect(control(page, 'etc')).toBeVisible();
  await goTo(page, 'More actions', 'Select', 'etc', 'home', 'Pack');
  await expect(field(page, 'Archive name')).toHaveValue('archive.zip');
});

test('creates, renames and moves a file, and sets its permissions', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  await goTo(page, 'Files', 'shop.example.test', 'New or upload', 'New file');
  await field(page, 'Name').fill('index.php');
  await goTo(page, 'Create');
  await expect(page.getByText(`index.php already exists in ${SHOP}.`)).toBeVisible();
  await field(page, 'Name').fill(' cron.php ');
  await goTo(page, 'Create', 'Actions for cron.php', 'Rename');
  await field(page, 'Name').fill('daily job.php');
  await goTo(page, 'Rename', 'Actions for daily job.php', 'Permissions');
  await page.getByRole('checkbox', { name: 'Others: Read' }).click();
  await expect(field(page, 'Mode')).toHaveValue('640');
  await goTo(page, 'Save', 'Actions for daily job.php', 'Move');
  await expect(control(page, 'Move here')).toBeDisabled();
  await page.getByRole('dialog').getByText('assets').click();
  await goTo(page, 'Move here');

  await expect(page.getByText(`Moved daily job.php to ${SHOP}/assets`)).toBeVisible();
  await expect(control(page, 'daily job.php')).toBeHidden();
  expect(disk.stat(`${SHOP}/assets/daily job.php`)).toMatchObject({ mode: 0o640, owner: 'www' });
});

test('a delete says whether it can be undone, and Undo asks before it displaces a newer file', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  const original = machine.disk.readText(`${SHOP}/.env`);
  await goTo(page, 'Files', 'shop.example.test', 'Actions for .env', 'Delete');
  await expect(page.getByText('This can be undone')).toBeVisible();
  await goTo(page, 'Delete');
  await expect(control(page, '.env')).toBeHidden();

  machine.disk.write(`${SHOP}/.env`, 'newer');
  await goTo(page, 'Undo');
  await expect(page.getByText('has taken the place of .env')).toBeVisible();
  expect(machine.disk.readText(`${SHOP}/.env`)).toBe('newer');
  await goTo(page, 'Replace');
  await expect(page.getByText('Restored .env')).toBeVisible();
  expect(machine.disk.readText(`${SHOP}/.env`)).toBe(original);

  machine.disk.remove(BIN_SWITCH);
  await goTo(page, 'assets', 'Actions for app.js', 'Delete');
  await expect(page.getByText('This cannot be undone')).toBeVisible();
});

test('dismisses the offer to undo a deletion', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Files', 'shop.example.test', 'Actions for .env', 'Delete', 'Delete');
  await expect(control(page, 'Undo')).toBeVisible();
  await goTo(page, 'Dismiss');
  await expect(control(page, 'Undo')).toBeHidden();
  await expect(control(page, '.env')).toBeHidden();
});

test('uploads a file, and downloads the same bytes', async ({ page, openServer }) => {
  await openServer();
  const buffer = Buffer.from([0, 255, 13, 10, 128]);
  await goTo(page, 'Files', 'docs.example.test');
  await expect(control(page, 'index.html')).toBeVisible();
  const choosing = page.waitForEvent('filechooser');
  await goTo(page, 'New or upload', 'Upload a file');
  await (await choosing).setFiles({ name: '图 1.png', mimeType: 'image/png', buffer });

  const sharing = page.waitForEvent('download');
  await goTo(page, '图 1.png', 'Download');
  expect(readFileSync(await (await sharing).path())).toEqual(buffer);
});

test('a download says that it is reconnecting, and resumes', async ({ page, openServer }) => {
  const standIn = await openServer();
  const content = randomBytes(3_000_000);
  standIn.machine.disk.write(`${SHOP}/archive.bin`, content);
  standIn.faults.on('download', { trickleMs: 60_000 });
  await goTo(page, 'Files', 'shop.example.test', 'Actions for archive.bin', 'Download');
  await expect(page.getByText(/Download archive.bin · [\d.]+ KB of/)).toBeVisible();

  await standIn.stop();
  await expect(page.getByText(/Reconnecting at/)).toBeVisible();
  const sharing = page.waitForEvent('download');
  await standIn.start();
  expect(readFileSync(await (await sharing).path()).equals(content)).toBe(true);
  expect(standIn.calls.filter(({ action, headers }) => action === 'download' && !headers.range)).toHaveLength(
    1,
  );
});

test('goes to a typed path, then sorts and searches past the first page', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  for (let number = 1; number <= 600; number += 1)
    disk.write(`/var/log/app/day-${number}.log`, 'x'.repeat(number));
  disk.makeFolder('/var/log/app/old');
  const menus = page.getByRole('button', { name: /^Actions for / });

  await goTo(page, 'Files', 'More actions', 'Go to path');
  await field(page, 'Path').fill(' /var//log/app/ ');
  await goTo(page, 'Go');
  await expect(control(page, 'day-2.log')).toBeVisible();
  await goTo(page, 'Sort', 'Size');
  await expect(menus.nth(0)).toHaveAccessibleName('Actions for old');
  await expect(menus.nth(1)).toHaveAccessibleName('Actions for day-600.log');

  await goTo(page, 'Search');
  await page.getByLabel('Search this folder').fill('DAY-317');
  await expect(menus).toHaveCount(1);
  await goTo(page, 'Parent folder');
  await expect(control(page, 'app')).toBeVisible();
  await expect(page.getByLabel('Search this folder')).toBeHidden();
});

test('a folder opens at its top, and going up returns to its row', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  for (let number = 1; number <= 80; number += 1) {
    disk.makeFolder(`${SHOP}/week-${number}`);
    disk.write(`${SHOP}/week-50/order-${number}.json`, '{}');
  }
  await goTo(page, 'Files', 'shop.example.test');
  await control(page, 'week-1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(control(page, 'week-50')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  for (const visit of ['first', 'from the cache']) {
    await goTo(page, 'week-50');
    await expect(control(page, 'order-1.json'), visit).toBeInViewport();
    await goTo(page, 'Parent folder');
    await expect(control(page, 'week-50')).toBeInViewport();
  }
});

test('makes a folder of any name, shows its owner, and undoes a rename', async ({ page, openServer }) => {
  await openServer('baota-11.8');
  await goTo(page, 'Files', 'shop.example.test', 'New or upload', 'New folder');
  await field(page, 'Name').fill("My Photos -> John's");
  await goTo(page, 'Create');
  await expect(control(page, "My Photos -> John's")).toContainText('755 www');
  await goTo(page, "My Photos -> John's", 'New or upload', 'New file');
  await field(page, 'Name').fill('Q&A.txt');
  await goTo(page, 'Create', 'Actions for Q&A.txt', 'Rename');
  await field(page, 'Name').fill('a;b.txt');
  await goTo(page, 'Rename');
  await expect(control(page, 'Actions for a;b.txt')).toBeVisible();
  await goTo(page, 'Undo');
  await expect(control(page, 'Actions for Q&A.txt')).toBeVisible();
});

test('unpacks a release over a chosen site, without its top folder, and deletes the archive', async ({
  page,
  openServer,
}) => {
  const { disk } = (await openServer()).machine;
  disk.write('/www/wwwroot/SITE.ZIP', zipOf({ 'site-2/index.php': 'new', 'site-2/storage/a': 'new' }));
  disk.link(`${SHOP}/storage`, 'uploads');
  await goTo(page, 'Files', 'More actions', 'Refresh', 'Actions for SITE.ZIP', 'Unpack');
  await page.getByRole('radio', { name: 'Other' }).click();
  await field(page, 'Folder').fill(SHOP);
  for (const name of ['Skip the top folder', 'Delete the archive'])
    await page.getByRole('switch', { name }).click();
  await goTo(page, 'Unpack', 'Unpack and overwrite', 'Follow and overwrite');
  await expect(control(page, 'Actions for SITE.ZIP')).toBeHidden();
  await expect(page.getByText('Unpacked into shop.example.test')).toBeVisible();
  expect(['index.php', 'uploads/a'].map((name) => disk.readText(`${SHOP}/${name}`))).toEqual(['new', 'new']);
});

test('asks for a zip’s encoding and its password', async ({ page, openServer }) => {
  const { machine } = await openServer();
  machine.disk.write(`${SHOP}/a.zip`, windowsZip());
  zipPasswordsOf(machine).set(`${SHOP}/a.zip`, testPasswords.zip);
  await goTo(page, 'Files', 'shop.example.test', 'Actions for a.zip', 'Unpack');
  await page.getByText('中文.txt').click();
  await page.getByLabel('Password', { exact: true }).fill('wrong');
  await goTo(page, 'Unpack');
  await expect(page.getByRole('dialog').getByText('password is wrong')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(testPasswords.zip);
  await goTo(page, 'Unpack');
  await expect.poll(() => machine.disk.readText(`${SHOP}/a/中文.txt`)).toBe('text');
});

test('a new owner for a whole site, and then the website defaults, keep .env private', async ({
  page,
  openServer,
}) => {
  const { disk } = (await openServer()).machine;
  await goTo(page, 'Files', 'Actions for shop.example.test', 'Permissions');
  await field(page, 'Owner').fill('deploy');
  await page.getByRole('switch', { name: 'Apply to everything inside' }).click();
  await expect(field(page, 'Folder mode')).toHaveValue('');
  await goTo(page, 'Save', 'Change all');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(disk.stat(`${SHOP}/.env`)).toMatchObject({ mode: 0o600, owner: 'deploy' });

  await goTo(page, 'Actions for shop.example.test', 'Permissions', 'Website defaults', 'Change all');
  await expect(page.getByText('Kept private: .env')).toBeVisible();
  expect([disk.stat(`${SHOP}/.env`).mode, disk.stat(`${SHOP}/index.php`).owner]).toEqual([0o600, 'www']);
});

test('searches the contents of subfolders, again on Refresh, and opens a hit at its line', async ({
  page,
  openServer,
}) => {
  const { disk } = (await openServer()).machine;
  disk.write(
    `${SHOP}/src/Long.php`,
    `${'// nothing\n'.repeat(400)}$needle = 1;\n${'// nothing\n'.repeat(400)}`,
  );
  await goTo(page, 'Files', 'Search');
  await page.getByLabel('Search this folder').fill('NEEDLE');
  for (const name of ['Subfolders', 'File contents']) await page.getByRole('checkbox', { name }).click();
  await expect(control(page, 'Long.php')).toBeVisible();
  disk.write(`${SHOP}/needle.txt`, '');
  await goTo(page, 'More actions', 'Refresh');
  await expect(control(page, 'needle.txt')).toBeVisible();
  await page.getByRole('button', { name: /^401/ }).click();
  await expect(editorText(page).getByText('$needle')).toBeInViewport();
});

test('a picture’s details show it, or say that they cannot', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Files', 'shop.example.test', 'logo.png');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 240);
  await goTo(page, 'Close', 'uploads', 'banner.jpg');
  await expect(page.getByText('This picture cannot be shown here')).toBeVisible();
});

test('restores from the recycle bin, and empties it', async ({ page, openServer }) => {
  const { disk } = (await openServer()).machine;
  await goTo(page, 'Files', 'shop.example.test', 'Actions for logo.png', 'Delete', 'Delete');
  await expect(control(page, 'Undo')).toBeVisible();
  await goTo(page, 'More actions', 'Recycle bin', 'Restore sale.html');
  await confirm(page, 'Restore');
  await expect(page.getByText('Restored sale.html')).toBeVisible();
  await goTo(page, 'Empty the recycle bin', 'Delete permanently');
  await expect(page.getByText('The recycle bin is empty')).toBeVisible();
  expect([disk.exists(`${SHOP}/sale.html`), disk.exists(`${SHOP}/logo.png`)]).toEqual([true, false]);
});

test('a panel too old for the helper says so before any form or question', async ({ page, openServer }) => {
  await openServer('aapanel-6.3');
  async function isRefused(...taps: string[]) {
    await goTo(page, ...taps);
    await expect(page.getByText('This panel is too old for that.').last()).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await goTo(page, 'Dismiss');
  }
  await isRefused('Files', 'shop.example.test', 'New or upload');
  await isRefused('Actions for index.php', 'Delete');
  await goTo(page, 'index.php');
  await expect(page.getByText('Read-only: this panel is too old')).toBeVisible();
  await expect(editorText(page)).toHaveAttribute('aria-readonly', 'true');
  await isRefused('Back', 'Sites', 'shop.example.test', 'PHP limits');
  await isRefused('More', 'Databases', 'Back up shop_db');
  await isRefused('shop_db', 'Import');
});
