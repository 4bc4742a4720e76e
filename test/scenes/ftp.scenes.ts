import { ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import { control, expect, goTo, scenes } from '../support/scenes';

scenes('ftp', async ({ page, openServer, capture }) => {
  const { machine } = await openServer();
  await goTo(page, 'More', 'FTP');
  await expect(page.getByText('shop_photos')).toBeVisible();
  await capture('list');
  await goTo(page, 'shop_photos');
  await expect(control(page, 'Show Password')).toBeVisible();
  await capture('connection');
  await goTo(page, 'Done', 'Actions for shop_photos');
  await capture('menu');
  await goTo(page, 'Change password', 'Generate');
  await capture('password');
  await goTo(page, 'Cancel', 'Actions for shop_photos', 'Edit');
  await capture('edit');
  await goTo(page, 'Close', 'Create FTP Account');
  await page.getByLabel('Username').fill('designer');
  await page.getByLabel('Password', { exact: true }).fill('Passw0rd$abc');
  await goTo(page, 'Create');
  await capture('create');

  machine.services['pure-ftpd'].running = false;
  ftpAccountsOf(machine).all = [];
  await goTo(page, 'Close', 'Discard', 'Refresh');
  await expect(page.getByText('No FTP accounts')).toBeVisible();
  await expect(control(page, 'Start')).toBeVisible();
  await capture('empty');
  machine.services['pure-ftpd'].installed = false;
  await goTo(page, 'Refresh');
  await expect(page.getByText('No FTP server is installed')).toBeVisible();
  await capture('no-server');
});
