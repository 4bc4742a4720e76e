import { latestEditionNames } from '../../dev/panel/editions';
import { firewallOf, reaches } from '../../dev/panel/firewall/state';
import { CDN_CONFIG } from '../../dev/panel/logs/formats';
import { PASSWORD_GUESSER } from '../../dev/panel/logs/seed';
import { card, confirm, control, expect, goTo, repeatedOn, test } from '../support/flow';
import { segment } from '../support/pickers';

for (const edition of repeatedOn(latestEditionNames)) {
  test(`a password guesser is found and blocked in six taps on ${edition}`, async ({
    page,
    startPanel,
    openApp,
  }) => {
    const standIn = await startPanel(edition);
    await openApp([standIn]);
    await card(page, 'Shop').click();
    await goTo(page, 'More', 'Logs');
    await segment(page, 'Website running').click();
    await goTo(page, `Block ${PASSWORD_GUESSER}`);
    await expect(page.getByRole('dialog')).toContainText('proxy or CDN');
    await page.getByRole('button', { name: 'Block', exact: true }).click();
    await expect(page.getByText('blocked', { exact: true })).toBeVisible();
    expect(reaches(standIn.machine, PASSWORD_GUESSER, 443)).toBe(false);

    await page.reload();
    await goTo(page, 'Open menu', 'Activity');
    await page.getByRole('button', { name: /^Undo/ }).click();
    await confirm(page, 'Undo');
    await expect.poll(() => reaches(standIn.machine, PASSWORD_GUESSER, 443)).toBe(true);
  });
}

test('behind real_ip, a visitor is blocked on the site, and unblocked under Firewall', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  machine.disk.write(CDN_CONFIG, 'set_real_ip_from 0.0.0.0/0;');
  await goTo(page, 'More', 'Logs');
  await segment(page, 'Website running').click();
  await goTo(page, `Block ${PASSWORD_GUESSER}`);
  await expect(page.getByRole('dialog')).toContainText('the firewall cannot see this address');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('blocked', { exact: true })).toBeVisible();

  await goTo(page, 'Back', 'Firewall');
  await segment(page, 'Blocked 3').click();
  await page.getByRole('button', { name: `Unblock ${PASSWORD_GUESSER} on` }).click();
  await expect(segment(page, 'Blocked 2')).toBeVisible();
});

test('a port is opened for one address and closed, but not those that keep us in', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer('baota-11.8');
  await goTo(page, 'More', 'Firewall');
  await expect(page.getByText('needed to connect').nth(1)).toBeVisible();
  const [panelRow, ftpRow] = await Promise.all(
    ['8888 · Panel', '21 · FTP'].map((title) => page.getByText(title).boundingBox()),
  );
  expect(panelRow.y).toBeLessThan(ftpRow.y);
  await expect(page.getByRole('button', { name: /^Actions for (22|8888)/ })).toHaveCount(0);

  await goTo(page, 'Open port');
  await page.getByLabel('Port or range').fill(' ６３７９');
  await expect(page.getByText('could try to log in to Redis')).toBeVisible();
  await segment(page, 'One address').click();
  await goTo(page, 'Open');
  await expect(page.getByText('Enter an IP address')).toBeVisible();
  await page.getByLabel('IP address').fill('192.0.2.40');
  await goTo(page, 'Open');
  await expect(page.getByText('TCP · only 192.0.2.40')).toBeVisible();
  expect(['192.0.2.40', '192.0.2.41'].map((address) => reaches(machine, address, 6379))).toEqual([
    true,
    false,
  ]);

  await goTo(page, 'Actions for 6379 · Redis', 'Close port', 'Close port');
  await expect(page.getByText('6379 · Redis')).toBeHidden();
  await goTo(page, 'Undo');
  await expect(page.getByText('6379 · Redis')).toBeVisible();
});

test('a block that cannot work or would lock us out is refused beside its field', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  await goTo(page, 'More', 'Firewall');
  await segment(page, 'Blocked 2').click();
  await goTo(page, 'Block address');
  for (const [address, reason] of [
    ['2001:db8::7', 'cannot block an IPv6 address'],
    [machine.gate.seenAddress, 'API whitelist'],
    ['192.0.2.66', 'Blocked 192.0.2.66'],
  ]) {
    await page.getByLabel('IP address').fill(address);
    await goTo(page, 'Block');
    await expect(page.getByText(reason)).toBeVisible();
  }
  await goTo(page, 'Unblock 192.0.2.66');
  await expect(segment(page, 'Blocked 2')).toBeVisible();
});

test('a firewall that is off says so, and has no switch', async ({ page, openServer }) => {
  firewallOf((await openServer()).machine).isOn = false;
  await goTo(page, 'More', 'Firewall');
  await expect(page.getByText('The firewall is off')).toBeVisible();
  await expect(control(page, 'Open port').or(page.getByRole('switch'))).toHaveCount(0);
});

test('a release without the calls says so', async ({ page, openServer }) => {
  await openServer('aapanel-6.8');
  await goTo(page, 'More', 'Firewall');
  await expect(page.getByText('Update the panel to manage its firewall')).toBeVisible();
});
