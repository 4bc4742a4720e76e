import { control, expect, goTo, scenes } from '../support/scenes';
import { windowsZip } from '../support/zips';

const SHOP = '/www/wwwroot/shop.example.test';

scenes('files', async ({ page, openServer, capture }) => {
  const { machine, helper } = await openServer();
  machine.disk.write(`${SHOP}/uploads/catalogue.mp4`, '', { claimedSize: 300 * 1024 * 1024 });
  helper.holdAt('files.pack', 'packing');

  await goTo(page, 'Files', 'shop.example.test');
  await expect(control(page, '.env')).toBeVisible();
  await capture('folder');
  await goTo(page, 'New or upload');
  await capture('speed-dial');
  await goTo(page, 'New folder');
  await page.getByLabel('Name', { exact: true }).fill('assets');
  await goTo(page, 'Create');
  await capture('new-folder');
  await goTo(page, 'Cancel', 'Sort');
  await capture('sort');
  await goTo(page, 'Size', 'More actions', 'Select', 'assets', 'uploads');
  await capture('selection');
  await goTo(page, 'Move');
  await capture('move');
  await goTo(page, 'Cancel', 'Delete');
  await capture('delete');
  await goTo(page, 'Cancel', 'assets', 'Pack');
  await capture('pack');
  await goTo(page, 'Pack as zip');
  await expect(page.getByText(/of 300/)).toBeVisible();
  await capture('packing');
});

scenes('files-entry', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'Files', 'shop.example.test', 'Actions for uploads', 'Permissions');
  await capture('permissions');
  await goTo(page, 'Cancel', 'Actions for release-41.zip');
  await capture('menu');
  await goTo(page, 'Details');
  await capture('details');
  await goTo(page, 'Unpack');
  await capture('unpack');
  await goTo(page, 'Cancel', 'Actions for assets', 'Delete', 'Delete');
  await expect(control(page, 'Undo')).toBeVisible();
  await goTo(page, 'More actions', 'Recycle bin');
  await expect(control(page, 'Restore assets')).toBeVisible();
  await capture('recycle-bin');
});

scenes('files-states', async ({ page, openServer, capture }) => {
  const { machine, faults } = await openServer();
  machine.disk.link('/www/wwwroot/api.example.test/previous', 'releases/16');
  machine.disk.makeFolder('/www/wwwroot/api.example.test/cache');

  await goTo(page, 'Files', 'api.example.test');
  await expect(page.getByText('Broken link')).toBeVisible();
  await capture('links');
  await goTo(page, 'More actions', 'Go to path');
  await page.getByLabel('Path', { exact: true }).fill('/etc/ngnix');
  await goTo(page, 'Go');
  await expect(page.getByText('This path does not exist.')).toBeVisible();
  await capture('go-to');
  await goTo(page, 'Cancel', 'cache');
  await expect(page.getByText('This folder is empty')).toBeVisible();
  await capture('empty');

  machine.disk.remove('/www/wwwroot/api.example.test/cache');
  await goTo(page, 'More actions', 'Refresh');
  await expect(page.getByText('No such folder')).toBeVisible();
  await capture('missing');

  faults.on(({ params }) => params.path?.endsWith('/releases'), 'cut');
  await goTo(page, 'Go to the folder above', 'releases');
  await expect(control(page, 'Retry')).toBeVisible();
  await capture('failed');
});

scenes('files-more', async ({ page, openServer, capture }) => {
  const { machine } = await openServer();
  machine.disk.write(`${SHOP}/from-windows.zip`, windowsZip());
  await goTo(page, 'Files', 'shop.example.test', 'Actions for assets', 'Permissions');
  await page.getByRole('switch', { name: 'Apply to everything inside' }).click();
  await page.getByLabel('Folder mode', { exact: true }).fill('2775');
  await capture('permissions-inside');
  await goTo(page, 'Website defaults');
  await capture('website-defaults');
  await goTo(page, 'Cancel', 'Actions for from-windows.zip', 'Unpack');
  await expect(page.getByText('中文.txt')).toBeVisible();
  await capture('encoding');
  await goTo(page, 'Close', 'logo.png');
  await expect(page.getByRole('dialog').locator('img')).toBeAttached();
  await capture('picture');

  await goTo(page, 'Close', 'Go to /www/wwwroot', 'Search');
  await page.getByLabel('Search this folder').fill('settings');
  for (const name of ['Subfolders', 'File contents']) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('index.php').first()).toBeVisible();
  await capture('search');
});
