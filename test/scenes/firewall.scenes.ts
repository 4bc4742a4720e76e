import { firewallOf } from '../../dev/panel/firewall/state';
import { editVhost } from '../../dev/panel/sites/vhost';
import { segment } from '../support/pickers';
import { expect, goTo, scenes } from '../support/scenes';

scenes('firewall', async ({ page, openServer, capture }) => {
  const { machine } = await openServer('baota-11.8');
  const firewall = firewallOf(machine);
  machine.disk.write(
    '/etc/ufw/user.rules',
    '### tuple ### allow tcp 25 0.0.0.0/0 any 0.0.0.0/0 Postfix - in',
  );
  editVhost(
    machine,
    'shop.example.test',
    (text) => `#PILOTLIGHT-BLOCK-START 192.0.2.9 $remote_addr\n${text}`,
  );
  firewall.set.push({ Address: '192.0.2.200', Strategy: 'drop', brief: '' });
  await goTo(page, 'More', 'Firewall');
  await expect(page.getByText('8888 · Panel')).toBeAttached();
  await capture('ports');
  await goTo(page, 'Open port');
  await page.getByLabel('Port or range').fill('6379');
  await capture('open');
  await goTo(page, 'Cancel');

  await segment(page, 'Blocked 4').click();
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
