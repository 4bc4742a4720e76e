import { addNodeProject } from '../../dev/panel/sites/nodeProjects';
import { sitesOf } from '../../dev/panel/sites/state';
import { rewritePath } from '../../dev/panel/sites/vhost';
import { lockedOnApache } from '../support/lockedOnApache';
import { control, expect, field, goTo, scenes } from '../support/scenes';

scenes('sites', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel();
  addNodeProject(standIn.machine, 'queue_worker', 3100);
  standIn.machine.services['php-fpm-82'].crash();
  await openServer(standIn);
  await goTo(page, 'Sites');
  await expect(page.getByText('queue_worker', { exact: true })).toBeVisible();
  await expect(control(page, 'queue_worker')).toContainText('running');
  await capture('list');
  await goTo(page, 'queue_worker');
  await expect(page.getByText('Listening on 3100')).toBeVisible();
  await capture('node');
  await goTo(page, 'Back');

  await goTo(page, 'shop.example.test');
  await expect(control(page, 'Backups')).toContainText('Files only');
  await expect(page.getByText('Answers 200')).toBeVisible();
  await capture('detail');
  await control(page, 'Web server config').scrollIntoViewIfNeeded();
  await capture('detail-serving');
  for (const [row, picture, close] of [
    ['PHP version', 'php', 'Cancel'],
    ['PHP limits', 'limits', 'Cancel'],
    ['Served folder', 'served-folder', 'Cancel'],
    ['Site password', 'password', 'Cancel'],
    ['Default document', 'documents', 'Cancel'],
    ['SSL', 'ssl', 'Done'],
    ['Note', 'note', 'Cancel'],
  ]) {
    await goTo(page, row);
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(picture);
    await goTo(page, close);
  }

  await goTo(page, 'Site expiry');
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
  await page.getByRole('combobox', { name: 'Preset' }).selectOption('laravel');
  await capture('form');

  standIn.machine.services.mysqld.running = false;
  await goTo(page, 'Create');
  await expect(page.getByText('Site created in part')).toBeVisible();
  await capture('result');
});

scenes('sites-down', async ({ page, openServer, capture }) => {
  const { disk, services } = (await openServer()).machine;
  services['php-fpm-82'].crash();
  await goTo(page, 'Sites', 'wiki.example.test');
  await expect(page.getByText('Down · 502 Bad Gateway')).toBeVisible();
  await capture('php');

  services['php-fpm-82'].running = true;
  disk.write(
    '/www/wwwroot/wiki.example.test/index.php',
    '<?php\n\nthrow new Error(\'Class "Cache" not found\');',
  );
  disk.write(rewritePath('blog.example.test'), 'rewrit ^/a /b;');
  await goTo(page, 'Check again');
  await expect(page.getByText('PHP fatal error')).toBeVisible();
  await capture('errors');
});

scenes('sites-apache', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel();
  lockedOnApache(standIn.machine, 'api.example.test');
  await openServer(standIn);
  await goTo(page, 'Sites', 'api.example.test');
  await expect(page.getByText('Behind a password')).toBeVisible();
  await expect(control(page, 'Fix')).toBeVisible();
  await capture('password-gap');
});

scenes('sites-redirects', async ({ page, openServer, capture }) => {
  await openServer();
  await goTo(page, 'Sites', 'wiki.example.test', 'Redirects');
  await expect(control(page, 'With or without www')).toBeVisible();
  await capture('empty');
  await goTo(page, 'With or without www');
  await page.getByRole('radio', { name: 'Without' }).click();
  await capture('www');
  await goTo(page, 'Save', 'Add redirect');
  await field(page, 'From').fill('/winter-sale');
  await field(page, 'To').fill('/offers');
  await capture('add');
  await goTo(page, 'Add');
  await expect(control(page, 'Remove the redirect of /winter-sale')).toBeVisible();
  await capture('list');
});
