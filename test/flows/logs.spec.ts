import { readFile } from 'node:fs/promises';

import { latestEditionNames } from '../../dev/panel/editions';
import { trafficOf } from '../../dev/panel/logs/traffic';
import { accessLogPath, logVisits } from '../../dev/panel/logs/visits';
import { siteNamed, sitesOf } from '../../dev/panel/sites/state';
import { editorFrame } from '../support/editorPage';
import { segment } from '../support/pickers';
import { confirm, control, expect, goTo, repeatedOn, test } from '../support/flow';

for (const edition of repeatedOn(latestEditionNames)) {
  test(`all six logs on ${edition}`, async ({ page, openServer }) => {
    const { machine } = await openServer(edition);
    machine.log('File manager', 'Saved [<b>it&#x27;s</b>]');
    await goTo(page, 'More', 'Logs');
    for (const [kind, text] of [
      ['Panel operation', "Saved [<b>it's</b>]"],
      ['Panel running', 'database is locked'],
      ['Scheduled task', /(database: |数据库：)shop_db/],
      ['Website operation', /PHP Version|PHP版本/],
      ['Website running', 'GET /'],
      ['Website error', 'Cart->applyCoupon()'],
    ] as const) {
      await segment(page, kind).click();
      await expect(page.getByText(text).first()).toBeVisible();
    }
    await goTo(page, 'Site: shop.example.test', 'old.example.test');
    await expect(page.getByText('This log is empty')).toBeVisible();
  });
}

test('operations load 20 a page, and a search reaches those not loaded', async ({ page, openServer }) => {
  const { machine, calls } = await openServer();
  for (let number = 1; number <= 90; number += 1) machine.log('File manager', `Saved [note-${number}.txt]`);
  await goTo(page, 'More', 'Logs');
  await page.getByText('note-90.txt').hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('note-70.txt')).toBeVisible();
  const pages = calls.filter(({ params }) => params.table === 'logs').map(({ params }) => params);
  expect(pages).toContainEqual({ table: 'logs', p: '2', limit: '20' });

  await goTo(page, 'More actions');
  await page.getByRole('menuitem', { name: /^Copy newest \d0 of 1\d\d$/ }).click();

  await goTo(page, 'Search');
  await page.getByRole('textbox', { name: 'Search this log' }).fill('SAVED  note-3.txt');
  await expect(page.getByText('Saved [note-')).toHaveText(['Saved [note-3.txt]']);
});

test('new errors are followed, and what is shown is copied and shared', async ({ page, openServer }) => {
  const { machine } = await openServer();
  trafficOf(machine).clear();
  await goTo(page, 'More', 'Logs');
  await segment(page, 'Website running').click();
  await goTo(page, 'Site: shop.example.test', 'blog.example.test');
  await segment(page, '5xx').click();
  await expect(page.getByText('No 5xx responses')).toBeVisible();

  await goTo(page, 'Follow new lines');
  const visit = {
    time: machine.now().toUnixInteger(),
    address: '192.0.2.9',
    request: 'GET /?a=1&b=<2>',
    status: 503,
  };
  logVisits(machine, siteNamed(machine, 'blog.example.test')!, [visit]);
  await expect(page.getByRole('button', { name: /^503 GET \/\?a=1&b=<2> .* 192.0.2.9$/ })).toBeVisible();

  const line = /^192.0.2.9 - - \[.*\] "GET \/\?a=1&b=<2> HTTP\/2.0" 503 .*\n$/;
  await goTo(page, 'More actions', 'Copy 1 entry');
  await expect(page.getByText('Copied 1 entry')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(line);
  const sharing = page.waitForEvent('download');
  await goTo(page, 'More actions', 'Share 1 entry');
  expect(await readFile(await (await sharing).path(), 'utf8')).toMatch(line);
});

test('a site opens its own logs, which show why it answers 502', async ({ page, openServer }) => {
  const { machine } = await openServer();
  machine.services['php-fpm-82'].crash();
  await goTo(page, 'Sites', 'wiki.example.test', 'Logs');
  await expect(page.getByRole('button', { name: /^502 GET/ }).first()).toBeVisible();
  await segment(page, 'Website error').click();
  await page.getByText('connect() to unix:/tmp/php-cgi-82.sock failed').first().click();
  await expect(page.getByRole('dialog')).toContainText('server: wiki.example.test');
});

test('a tap on a top address or path filters by it', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'Logs');
  await segment(page, 'Website running').click();
  for (const name of ['203.0.113.99', '/login']) {
    await page.getByRole('button', { name: new RegExp(`^${name} 140`) }).click();
    await goTo(page, 'More actions', 'Copy 140 entries');
    await expect(page.getByText('GET /')).toHaveCount(0);
    await goTo(page, `Remove the filter ${name}`);
  }
});

test('a JSON log shows both addresses, and an unknown format gives no all-clear', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  trafficOf(machine).clear();
  const line = {
    remote_addr: '192.0.2.1',
    http_x_forwarded_for: '203.0.113.5',
    request: 'GET /a',
    status: 404,
  };
  machine.disk.write(accessLogPath('shop.example.test'), `${JSON.stringify(line)}\n192.0.2.1|502|/b\n`);
  await goTo(page, 'More', 'Logs');
  await segment(page, 'Website running').click();
  await segment(page, '5xx').click();
  await expect(page.getByText('could not be checked in full')).toBeVisible();

  await segment(page, '4xx').click();
  await page.getByText('203.0.113.5 via 192.0.2.1').click();
  await confirm(page, 'Block 192.0.2.1');
  await expect(page.getByText('may be a proxy or CDN')).toBeVisible();
});

test('a PHP error opens its file at its line', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'Logs');
  await segment(page, 'Website error').click();
  await page.getByText('Cart->applyCoupon()').first().click();
  await goTo(page, 'Open Cart.php at line 7');
  await expect(editorFrame(page).locator('.cm-activeLine')).toContainText('function applyCoupon');
});

test('followed rows hold still once scrolled to, and a lost server is said', async ({ page, openServer }) => {
  const standIn = await openServer();
  const { machine } = standIn;
  trafficOf(machine).clear();
  const visit = (request: string) => ({
    time: machine.now().toUnixInteger(),
    address: '192.0.2.9',
    request,
    status: 200,
  });
  const shop = siteNamed(machine, 'shop.example.test')!;
  logVisits(
    machine,
    shop,
    Array.from({ length: 30 }, (_, number) => visit(`GET /page-${number}`)),
  );
  await goTo(page, 'More', 'Logs', 'Follow new lines');
  await segment(page, 'Website running').click();
  await page.getByText('GET /page-29').hover();
  await page.mouse.wheel(0, 700);
  await expect(page.getByText('paused', { exact: true })).toBeVisible();
  await expect(segment(page, 'Website running')).not.toBeInViewport();

  const place = await page.getByText('GET /page-20').boundingBox();
  logVisits(machine, shop, [visit('GET /newest')]);
  await expect(control(page, 'New entries')).toBeVisible();
  expect(await page.getByText('GET /page-20').boundingBox()).toEqual(place);
  await goTo(page, 'New entries');
  await expect(page.getByText('GET /newest')).toBeVisible();

  await standIn.stop();
  await expect(page.getByText('not updating')).toBeVisible();
});

test('a server without sites says so', async ({ page, startPanel, openServer }) => {
  const standIn = await startPanel();
  sitesOf(standIn.machine).all = [];
  await openServer(standIn);
  await goTo(page, 'More', 'Logs');
  await segment(page, 'Website error').click();
  await expect(page.getByText('No sites yet')).toBeVisible();
});

test.describe('with the phone in New York and the server in Shanghai', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("a task's last run and its log show the same time", async ({ page, openServer }) => {
    await openServer('baota-11.7');
    await goTo(page, 'More', 'Scheduled Tasks');
    const row = await page.getByRole('button', { name: /^Clear old sessions/ }).textContent();
    const [lastRun] = /(Today|Yesterday) \d\d:15/i.exec(row!)!;
    await goTo(page, 'Actions for Clear old sessions', 'View log');
    const newest = page.getByRole('button', { name: /^Old sessions cleared/ }).first();
    await expect(newest).toContainText(lastRun, { ignoreCase: true });
    await expect(page.getByText('Scheduled task · UTC+8')).toBeVisible();
  });
});
