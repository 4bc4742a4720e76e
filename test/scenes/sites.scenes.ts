import { addSite, sitesOf } from '../../dev/panel/sites/state';
import { control, expect, goTo, scenes } from '../support/scenes';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

scenes('sites', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel();
  addSite(standIn.machine, { name: 'queue_worker', project_type: 'Node' });
  await openServer(standIn);
  await goTo(page, 'Sites');
  await expect(page.getByText('queue_worker', { exact: true })).toBeVisible();
  await capture('list');

  await goTo(page, 'shop.example.test');
  await expect(control(page, 'Backups')).toContainText('Files only');
  await capture('detail');
  for (const [row, picture, close] of [
    ['PHP version', 'php', 'Cancel'],
    ['Default document', 'documents', 'Cancel'],
    ['SSL', 'ssl', 'Done'],
    ['Note', 'note', 'Cancel'],
  ]) {
    await goTo(page, row);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(picture);
    await goTo(page, close);
  }

  await goTo(page, 'Expiry');
  await page.getByRole('switch').click();
  await capture('expiry');
  await goTo(page, 'Cancel', 'Delete site');
  await expect(page.getByRole('dialog')).toContainText('shop_db');
  await capture('delete');
});

scenes('sites-parts', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'Sites', 'shop.example.test', 'Domains');
  await expect(control(page, 'Actions for www.shop.example.test')).toBeVisible();
  await capture('domains');
  await goTo(page, 'Add domains');
  await field(page, 'Domains').fill('bücher.example.test app.example.test:3000');
  await goTo(page, 'Add');
  await expect(page.getByRole('dialog')).toContainText('port 3000');
  await capture('add-domains');

  await goTo(page, 'Cancel', 'Back', 'Reverse proxies');
  await expect(page.getByText('No reverse proxies')).toBeVisible();
  await capture('no-proxies');
  await goTo(page, 'Add proxy');
  await field(page, 'Target URL').fill('3000');
  await capture('add-proxy');
  await goTo(page, 'Add', 'Proxy the site', 'Remove the proxy on /');
  await expect(page.getByRole('combobox')).toHaveValue('83');
  await capture('remove-proxy');
});

scenes('sites-create', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel();
  sitesOf(standIn.machine).all = [];
  await openServer(standIn);
  await goTo(page, 'Sites');
  await expect(page.getByText('No sites yet')).toBeVisible();
  await capture('empty');

  await goTo(page, 'Create Site');
  await field(page, 'Domains').fill('store.example.test, intranet');
  await goTo(page, 'Create');
  await capture('refused');

  await field(page, 'Domains').fill('https://Store.example.test/cart\n*.store.example.test');
  for (const option of await page.getByRole('switch').all()) await option.click();
  await capture('form');

  standIn.machine.services.mysqld.running = false;
  await goTo(page, 'Create');
  await expect(page.getByText('Site created in part')).toBeVisible();
  await capture('result');
});
