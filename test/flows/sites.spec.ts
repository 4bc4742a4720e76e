import { databaseNamed } from '../../dev/panel/databases/state';
import { latestEditionNames } from '../../dev/panel/editions';
import { addSite, domainsOfSite, proxiesOfSite, siteNamed } from '../../dev/panel/sites/state';
import { configPath, readSetting, rewritePath } from '../../dev/panel/sites/vhost';
import { editorText, typeAtEnd } from '../support/editorPage';
import { confirm, control, expect, field, goTo, repeatedOn, test } from '../support/flow';
import { SHOP } from '../support/sites';
import { output } from '../support/terminalPage';

const flip = (page, name) => page.getByRole('switch', { name }).click();
const shown = (page, text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

for (const edition of repeatedOn(latestEditionNames)) {
  test(`creates a site with a database in four taps on ${edition}`, async ({ page, openServer }) => {
    const { machine } = await openServer(edition);
    await goTo(page, 'Sites', 'Create Site');
    await expect(field(page, 'Domains')).toBeFocused();
    await page.keyboard.type('https://New.example.test/');
    await expect(page.getByRole('combobox', { name: 'PHP version' })).toHaveValue('83');
    await flip(page, 'Create a database');
    await goTo(page, 'Create');

    await goTo(page, 'Copy Database password');
    const site = siteNamed(machine, 'new.example.test')!;
    const password = await page.evaluate(() => navigator.clipboard.readText());
    expect(site.path).toBe('/www/wwwroot/new.example.test');
    expect(databaseNamed(machine, 'new_example_test')).toMatchObject({ pid: site.id, password });

    await goTo(page, 'Close');
    await expect(control(page, 'new.example.test')).toContainText('running');
    await goTo(page, 'More', 'Databases');
    await expect(control(page, 'new_example_test')).toBeVisible();
  });
}

test('keeps an edited root, and adds just the database that was dropped', async ({ page, openServer }) => {
  const { machine } = await openServer('baota-11.7');
  await goTo(page, 'Sites', 'Create Site');
  await field(page, 'Root path').fill('/data/half');
  await field(page, 'Domains').fill(`half.example.test www.${SHOP}`);
  await flip(page, 'Create a database');
  await goTo(page, 'Create');
  await shown(page, `already belongs to the site ${SHOP}`);

  machine.services.mysqld.running = false;
  await field(page, 'Domains').fill('half.example.test');
  await goTo(page, 'Create', 'Add the database', 'Add');
  await expect(page.getByRole('alert').last()).toContainText('mysql');
  machine.services.mysqld.running = true;
  await goTo(page, 'Add');
  await expect(page.getByText('Site created', { exact: true })).toBeVisible();
  const site = siteNamed(machine, 'half.example.test')!;
  expect([site.path, databaseNamed(machine, 'half_example')?.pid]).toEqual(['/data/half', site.id]);
});

test('changes every setting, and the panel has each', async ({ page, openServer }) => {
  test.slow();
  const { machine } = await openServer();
  const site = siteNamed(machine, SHOP)!;
  await goTo(page, 'Sites', SHOP, 'Stop');
  await confirm(page, 'Stop');
  await expect.poll(() => site.status).toBe('0');
  await goTo(page, 'Start');
  await shown(page, `Started ${SHOP}`);

  await goTo(page, 'PHP version');
  await page.getByRole('combobox').selectOption('74');
  await goTo(page, 'Save');
  await expect(control(page, 'PHP version')).toContainText('7.4');

  await goTo(page, 'Default document', 'Move index.html up');
  await field(page, 'Another file name').fill('home.html}');
  await goTo(page, 'Save');
  await shown(page, 'is not a plain file name');
  await field(page, 'Another file name').fill('home.html;');
  await goTo(page, 'Save', 'Note');
  await field(page, 'Note').fill('R&D <b>"shop"</b>');
  await goTo(page, 'Save');
  await expect(control(page, 'Note')).toContainText('R&D <b>"shop"</b>');

  await goTo(page, 'Site expiry');
  await flip(page, 'Site never expires');
  await goTo(page, 'Save', 'Domains', 'Add domains');
  await field(page, 'Domains').fill('Bücher.example.test:8081');
  await goTo(page, 'Add', `Actions for m.${SHOP}`, 'Remove', 'Remove');
  await shown(page, `Removed m.${SHOP}`);

  await goTo(page, 'Back', 'Reverse proxies', 'Add proxy');
  await field(page, 'Target URL').fill('3000');
  await goTo(page, 'Add', 'Proxy the site', 'Remove the proxy on /');
  expect(proxiesOfSite(machine, SHOP)).toMatchObject([{ proxysite: 'http://127.0.0.1:3000' }]);
  await expect(page.getByRole('combobox')).toHaveValue('74');
  await goTo(page, 'Remove');
  await shown(page, 'No reverse proxies');

  expect(site).toMatchObject({ status: '1', ps: 'R&D <b>"shop"</b>', edate: expect.stringMatching(/^2/) });
  expect(readSetting(machine, SHOP, 'php')).toBe('74');
  expect(readSetting(machine, SHOP, 'index')).toBe('index.html index.php home.html');
  expect(domainsOfSite(machine, site.id).map(({ name, port }) => `${name}:${port}`)).toEqual([
    `${SHOP}:80`,
    `www.${SHOP}:80`,
    'xn--bcher-kva.example.test:8081',
  ]);
});

test('edits rewrite rules from a template, and keeps a config that nginx rejects', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  const text = editorText(page);
  await goTo(page, 'Sites', 'blog.example.test', 'Rewrite rules', 'Templates');
  await expect(page.getByRole('dialog')).toContainText(/WordPress.*Single-page app.*drupal/);
  await field(page, 'Search templates').fill('DRU');
  await expect(control(page, 'WordPress')).toBeHidden();
  await goTo(page, 'drupal');
  await expect(text).toContainText('try_files');
  await goTo(page, 'Save');
  await expect.poll(() => machine.disk.readText(rewritePath('blog.example.test'))).toContain('try_files');
  await shown(page, 'Saved');

  await goTo(page, 'Back');
  await expect(control(page, 'Rewrite rules')).toContainText('3 lines');
  await goTo(page, 'Web server config');
  await expect(text).toContainText('server_name');
  await typeAtEnd(page, 'nosuch on;');
  await goTo(page, 'Save');
  await shown(page, 'unknown directive');
  await expect(text).toContainText('nosuch on;');
  expect(machine.disk.readText(configPath('blog.example.test'))).not.toContain('nosuch');
});

test('follows each link from a site', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'Sites', SHOP, 'Backups');

  for (const [link, sign] of [
    ['Files of this site', 'index.php'],
    ['Database', 'Backup now'],
    ['FTP account', 'Actions for shop_photos'],
  ]) {
    await goTo(page, 'Back', link);
    await expect(control(page, sign)).toBeVisible();
  }
  await goTo(page, 'Back', 'Logs');
  await shown(page, 'GET /');
  await goTo(page, 'Back', 'More actions', 'Open terminal here', 'Open terminal');
  await expect(output(page)).toContainText(`wwwroot/${SHOP}`);
});

test('offline, a site says why its rows are empty and its links do not open', async ({
  page,
  openServer,
}) => {
  await openServer();
  await goTo(page, 'Sites');
  await expect(control(page, SHOP)).toBeVisible();
  await page.context().setOffline(true);
  await shown(page, 'Showing saved data');
  await goTo(page, SHOP, 'Rewrite rules');
  await expect(control(page, 'Backups')).toContainText('No connection');
  await shown(page, 'The server cannot be reached.');
  await goTo(page, 'Dismiss', 'Back');
  await expect(control(page, 'Create Site')).toBeVisible();
  await expect(page.getByText('CancelledError')).toHaveCount(0);
});

test('loads 20 sites at a time, and finds one by a pasted URL', async ({ page, startPanel, openServer }) => {
  const standIn = await startPanel('aapanel-6.8');
  for (let number = 0; number < 60; number += 1)
    addSite(standIn.machine, { name: `n${number}.example.test` });
  await openServer(standIn);
  await goTo(page, 'Sites');
  await shown(page, '67 sites');
  await expect(control(page, SHOP)).toBeHidden();
  await goTo(page, 'Search');
  await page.keyboard.type(`https://WWW.${SHOP}/cart`);
  await expect(control(page, SHOP)).toBeVisible();
  await expect(control(page, 'n59.example.test')).toBeHidden();
});

test('deletes only what was chosen, and never a root that contains another site', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  addSite(machine, { name: 'inner.example.test', path: `/www/wwwroot/${SHOP}/inner` });
  await goTo(page, 'Sites', SHOP, 'Delete site');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('shares files with inner.example.test');
  await expect(page.getByRole('switch', { checked: true })).toHaveAccessibleName(/scheduled task/);
  await expect(page.getByRole('switch', { name: 'Also delete its files' })).toBeDisabled();

  await flip(page, 'Also delete its database');
  await dialog.getByRole('button', { name: 'Delete site' }).click();
  await field(page, 'Type shop_db to confirm').fill('shop_db');
  await goTo(page, 'Delete');
  await expect(control(page, 'blog.example.test')).toBeVisible();
  await expect(control(page, SHOP)).toBeHidden();
  expect(databaseNamed(machine, 'shop_db')).toBeUndefined();
  expect(machine.rows('ftps').map(({ name }) => name)).toContain('shop_ftp');
  expect(machine.disk.exists(`/www/wwwroot/${SHOP}/inner`)).toBe(true);
});

test('two long names that differ only at the end can be told apart', async ({
  page,
  startPanel,
  openServer,
}) => {
  const standIn = await startPanel();
  const { name } = addSite(standIn.machine, { name: `${'customer-portal.'.repeat(4)}staging-2.test` });
  await openServer(standIn);
  await goTo(page, 'Sites');
  const isWhole = (text) => text.scrollWidth <= text.clientWidth && text.scrollHeight <= text.clientHeight;
  expect(await page.getByText(name, { exact: true }).evaluate(isWhole)).toBe(true);
});
