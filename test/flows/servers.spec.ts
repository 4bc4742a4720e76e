import { fullEditionNames } from '../../dev/panel/editions';
import { card, control, expect, goTo, repeatedOn, test } from '../support/flow';

async function testConnection(page, url, key) {
  await page.getByLabel('Display name').fill('Shop');
  await page.getByLabel('Panel URL').fill(url);
  await page.getByLabel('API key').fill(key);
  await goTo(page, 'Test Connection');
}

for (const edition of repeatedOn(fullEditionNames)) {
  test(`an empty start, a wrong key, a saved server and an offline one on ${edition}`, async ({
    page,
    startPanel,
    openApp,
  }) => {
    const standIn = await startPanel(edition);
    await openApp();
    await expect(page.getByText('No servers yet')).toBeVisible();

    await goTo(page, 'Add Server');
    await testConnection(page, standIn.url, 'x'.repeat(32));
    await expect(page.getByRole('alert')).toContainText('Authentication failed');
    await expect(page.getByText('Check device time')).toBeHidden();
    standIn.machine.gate.clockSkewMs = 3_600_000;
    await goTo(page, 'Test Connection');
    await expect(page.getByText('Check device time')).toBeVisible();
    standIn.machine.gate.clockSkewMs = 0;
    expect(await page.evaluate(() => Object.keys(sessionStorage))).toEqual([]);

    await testConnection(page, ` ${standIn.url}/a1b2c3d4/ `, `${standIn.key} `);
    await expect(card(page, 'Shop')).toContainText(/online.*CPU\d+%.*Memory\d+%.*Disk38%/);

    await standIn.stop();
    await goTo(page, 'Refresh');
    await expect(card(page, 'Shop')).toContainText(/offline.*Disk38%.*Last updated: \w+ \d\d:\d\d/);
    await page.reload();
    await expect(card(page, 'Shop')).toContainText(/offline.*Disk38%/);
  });
}

test('a certificate is pinned on the user’s word, and a new one has to be trusted again', async ({
  page,
  startPanel,
  openApp,
}) => {
  const standIn = await startPanel('baota-11.7', { certificate: 'self-signed' });
  await openApp();
  await goTo(page, 'Add Server');
  await testConnection(page, standIn.url.replace('https://', ''), standIn.key);
  await expect(page.getByRole('alert')).toContainText('3A:CC:F8:00');
  expect(standIn.calls).toEqual([]);
  await goTo(page, 'Trust this certificate');
  await expect(card(page, 'Shop')).toContainText('online');

  await standIn.useCertificate('replacement');
  await goTo(page, 'Refresh');
  await expect(card(page, 'Shop')).toContainText('auth error');
  await goTo(page, 'Edit');
  await expect(page.getByRole('alert')).toContainText(
    /Trusted until now3A:CC:F8:00.*New SHA-256 fingerprint/s,
  );
  await goTo(page, 'Trust this certificate');
  await expect(card(page, 'Shop')).toContainText('online');
});

test('a dead server delays no other, and cards are searched, moved, renamed and deleted', async ({
  page,
  startPanel,
  openApp,
}) => {
  const [shop, clients] = [await startPanel(), await startPanel()];
  shop.faults.on('GetNetWork', 'hang', { times: Infinity });
  await openApp([shop, clients]);
  const cards = page.getByTestId(/^card /);
  await expect(cards).toContainText([/Shop.*checking/, /Client sites.*online/]);

  await goTo(page, 'Search');
  await page.getByLabel('Server, domain or database').fill('CLIENT ');
  await expect(card(page, 'Shop')).toBeHidden();
  await goTo(page, 'Close search', 'Actions for Shop', 'Move down', 'Actions for Shop', 'Edit');
  await page.getByLabel('Display name').fill('Old shop');
  await goTo(page, 'Close', 'Keep editing', 'Save the name only');
  await expect(card(page, 'Old shop')).toBeVisible();
  await page.reload();
  await expect(cards).toContainText(['Client sites', 'Old shop']);

  await card(page, 'Old shop').click({ delay: 900 });
  await goTo(page, 'Delete', 'Delete');
  await expect(cards).toHaveCount(1);
});

test("when the phone's address changes, polling stops and the new address can be copied", async ({
  page,
  openServer,
}) => {
  await page.clock.install();
  const standIn = await openServer();
  const { gate } = standIn.machine;
  await expect(page.getByText('up 41 days')).toBeVisible();
  gate.seenAddress = '198.51.100.47';
  await expect(page.getByRole('alert')).toContainText('198.51.100.47');
  await goTo(page, 'Copy');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('198.51.100.47');

  const refused = gate.failures;
  await page.clock.runFor(30_000);
  await goTo(page, 'More', 'Applications');
  await expect(page.getByRole('heading', { name: 'Applications' })).toBeVisible();
  expect(gate.failures).toBe(refused);

  gate.whitelist.push('198.51.100.47');
  await goTo(page, 'Try again');
  await expect(control(page, 'nginx')).toContainText('running');
});

test('offline, old data stays and writes are off, until the link returns', async ({
  page,
  context,
  openServer,
}) => {
  await openServer();
  await goTo(page, 'More', 'Applications', 'Actions for nginx');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expect(page.getByText('Showing what was loaded just now')).toBeVisible();
  await expect(control(page, 'Restart')).toBeDisabled();
  await context.setOffline(false);
  await expect(control(page, 'Restart')).toBeEnabled();
});

test('a server that comes back is picked up on any screen', async ({ page, openServer }) => {
  const standIn = await openServer();
  await goTo(page, 'More');
  await standIn.stop();
  await goTo(page, 'Processes');
  await expect(control(page, 'Retry')).toBeVisible();
  await standIn.start();
  await expect(page.getByText('mysqld')).toBeVisible();
});

test('the drawer switches server, and a dismissed alert stays away until it changes', async ({
  page,
  startPanel,
  openApp,
}) => {
  const disk = { path: '/', sizeGB: 80, usedPct: 93 };
  await openApp([await startPanel(), await startPanel('baota-11.7', { profile: { disks: [disk] } })]);
  await card(page, 'Shop').click();
  await goTo(page, 'More', 'Open menu', 'Client sites');
  await expect(page.getByText('BaoTa 11.7.0')).toBeVisible();

  await goTo(page, 'Dismiss “Disk / is 93% full”');
  await expect(control(page, 'Disk / is 93% full')).toBeHidden();
  await goTo(page, '1 dismissed');
  await expect(control(page, 'Show “Disk / is 93% full” again')).toBeVisible();
  disk.usedPct = 97;
  await expect(control(page, 'Dismiss “Disk / is 97% full”')).toBeVisible();
  await goTo(page, 'Open menu', 'All servers');
  await expect(page.getByTestId('alerts Client sites')).toContainText('Disk / is 97% full');
});

test('the output of bt default is pasted, the whitelist is fixed in the web panel, and a second copy is warned of', async ({
  page,
  startPanel,
  openApp,
}) => {
  const standIn = await startPanel();
  const { gate } = standIn.machine;
  gate.seenAddress = '198.51.100.47';
  await openApp();
  await page.evaluate(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
  const opened = () => page.evaluate(() => window.opened);

  await goTo(page, 'Add Server');
  await expect(page.getByText('If the test passes, the server is saved')).toBeVisible();
  const printed = `Internet Address: ${standIn.url}/a1b2c3d4\nusername: admin\npassword: ********`;
  await testConnection(page, printed, standIn.key);
  await goTo(page, 'Copy address and open panel');
  await expect.poll(opened).toEqual([`${standIn.url}/a1b2c3d4`]);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('198.51.100.47');

  gate.whitelist.push('198.51.100.47');
  await goTo(page, 'Test Connection', 'Actions for Shop', 'Open web panel');
  await expect.poll(opened).toEqual(Array(2).fill(`${standIn.url}/a1b2c3d4`));
  await expect(card(page, 'Shop')).toContainText(standIn.url.replace('http://', ''));

  await goTo(page, 'Add Server');
  await page.getByLabel('Panel URL').fill(standIn.url);
  await expect(page.getByRole('alert')).toContainText('already saved as “Shop”');

  await goTo(page, 'Close', 'Discard', 'Review: Certificate expires in 6 days', 'SSL', 'Open web panel');
  await expect.poll(opened).toHaveLength(3);
});

test('the panel is restarted, and the server rebooted once its name is typed', async ({
  page,
  openServer,
}) => {
  await openServer();
  await goTo(page, 'More actions', 'Restart panel', 'Restart panel');
  await expect(page.getByRole('status')).toContainText('Restarted the panel');

  await goTo(page, 'More actions', 'Reboot server');
  await expect(control(page, 'Reboot')).toBeDisabled();
  await page.getByLabel('Type Shop to confirm').fill('Shop');
  await goTo(page, 'Reboot');
  await expect(page.getByText('Rebooted the server')).toBeVisible();
  await expect(page.getByText(/up \d+ s/)).toBeVisible();
});
