import { makeHealthy } from '../../dev/demo/stories';
import { addDatabase } from '../../dev/panel/databases/state';
import { card, confirm, control, expect, goTo, test } from '../support/flow';

async function healthy(startPanel, edition?) {
  const standIn = await startPanel(edition);
  makeHealthy(standIn.machine);
  return standIn;
}

test('a crashed PHP is found among the servers and started, in three taps', async ({
  page,
  startPanel,
  openApp,
}) => {
  const [shop, clients] = [await healthy(startPanel), await healthy(startPanel, 'baota-11.8')];
  clients.machine.services['php-fpm-82'].crash();
  await openApp([shop, clients]);

  await page.getByRole('radio', { name: 'Needs attention 1' }).click();
  await expect(card(page, 'Shop')).toBeHidden();
  await goTo(page, 'Start PHP 8.2');
  await expect(page.getByRole('dialog')).toContainText('On Client sites');
  await confirm(page, 'Start');
  await expect(page.getByText('No problems found', { exact: true })).toBeVisible();
  expect(clients.machine.services['php-fpm-82'].running).toBe(true);
});

test('the list has no timer, and an old alert shows its age', async ({ page, startPanel, openApp }) => {
  await page.clock.install();
  const standIn = await startPanel();
  standIn.machine.services.redis.crash();
  await openApp([standIn]);
  const alerts = page.getByTestId('alerts Shop');
  await expect(alerts).toContainText(/Redis is stopped.*\+\d more/);

  const sent = standIn.calls.length;
  await page.clock.fastForward('30:00');
  await expect(alerts).toContainText(/Redis is stoppedchecked (29|30) minutes ago/);
  expect(standIn.calls).toHaveLength(sent);
});

test('Overview notices a stopped service by itself, and says when it cannot check', async ({
  page,
  startPanel,
  openServer,
}) => {
  await page.clock.install();
  const standIn = await openServer(await healthy(startPanel));
  await expect(page.getByText('No problems found')).toBeVisible();
  standIn.machine.services.nginx.running = false;
  await page.clock.fastForward(9000);
  await expect(control(page, 'nginx is stopped')).toBeVisible();

  standIn.machine.services.nginx.running = true;
  await goTo(page, 'More actions', 'Refresh');
  await expect(page.getByText('No problems found')).toBeVisible();

  standIn.faults.on('GetConcifInfo', 'crash-after', { times: Infinity });
  await goTo(page, 'More actions', 'Refresh');
  await expect(control(page, 'Retry: Services could not be checked')).toBeVisible();
  await expect(page.getByText('No problems found')).toBeHidden();
});

test('an alert does not open on a cached "running"', async ({ page, startPanel, openServer }) => {
  const { machine, faults } = await openServer(await healthy(startPanel));
  await goTo(page, 'More', 'Applications', 'Actions for Redis', 'Restart', 'Restart');
  await expect(page.getByRole('status')).toContainText('Restarted Redis');
  await goTo(page, 'Back', 'Overview');
  machine.services.redis.crash();
  await goTo(page, 'More actions', 'Refresh');
  await expect(control(page, 'Redis is stopped')).toBeVisible();

  faults.on('GetConcifInfo', 'hang');
  await goTo(page, 'Redis is stopped');
  await expect(control(page, 'Start')).toBeEnabled();
});

test('a service that the user stops is no alert', async ({ page, startPanel, openServer }) => {
  await openServer(await healthy(startPanel, 'aapanel-8.29'));
  await goTo(page, 'More', 'Applications', 'nginx', 'Stop');
  await confirm(page, 'Stop');
  await expect(page.getByRole('status')).toContainText('nginx is stopped');
  await page.reload();
  await card(page, 'Shop').click();
  await expect(page.getByText('No problems found')).toBeVisible();
  await goTo(page, 'More', 'Applications');
  await expect(control(page, 'nginx')).toContainText('stopped');
});

test('search opens a site by any of its domains, and a database', async ({ page, startPanel, openApp }) => {
  await openApp([await startPanel()]);
  await goTo(page, 'Search');
  const search = page.getByLabel('Server, domain or database');
  await search.fill('m.shop');
  await goTo(page, 'm.shop.example.test');
  await expect(control(page, 'Domains')).toBeVisible();
  await goTo(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Sites', exact: true })).toBeVisible();

  await goTo(page, 'Open menu', 'All servers');
  await search.fill('wiki_');
  await goTo(page, 'wiki_db');
  await expect(control(page, 'Backup now')).toBeVisible();
});

test('a backup alert leads to its database, and goes once there is a backup', async ({
  page,
  startPanel,
  openApp,
}) => {
  const standIn = await healthy(startPanel);
  addDatabase(standIn.machine, { name: 'new_db' }).contents.tables = ['users'];
  await openApp([standIn]);
  await goTo(page, 'Review: new_db has no backup', 'Backup now');
  await expect(page.getByText(/Backed up new_db/)).toBeVisible();
  await goTo(page, 'Back', 'Open menu', 'All servers');
  await expect(card(page, 'Shop')).toBeVisible();
  await expect(page.getByTestId('alerts Shop')).toBeHidden();
});
