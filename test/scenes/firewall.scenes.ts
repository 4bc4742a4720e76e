import { firewallOf } from '../../dev/panel/firewall/state';
import { segment } from '../support/pickers';
import { expect, goTo, scenes } from '../support/scenes';

scenes('firewall', async ({ page, openServer, capture }) => {
  const firewall = firewallOf((await openServer('baota-11.8')).machine);
  firewall.set.push({ Address: '192.0.2.200', Strategy: 'drop', brief: '' });
  await goTo(page, 'More', 'Firewall');
  await expect(page.getByText('8888 · Panel')).toBeAttached();
  await capture('ports');
  await goTo(page, 'Open port');
  await page.getByLabel('Port or range').fill('6379');
  await capture('open');
  await goTo(page, 'Cancel');

  await segment(page, 'Blocked 3').click();
  await capture('blocked');
  await goTo(page, 'Block address');
  await page.getByLabel('IP address').fill('2001:db8::7');
  await goTo(page, 'Block');
  await capture('block');

  firewall.isOn = false;
  await goTo(page, 'Cancel', 'Refresh');
  await segment(page, 'Ports').click();
  await capture('off');
});
