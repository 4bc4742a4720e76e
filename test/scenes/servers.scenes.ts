import { crashPhp, makeHealthy } from '../../dev/demo/stories';
import { card, control, expect, goTo, openDrawer, scenes } from '../support/scenes';

scenes('servers', async ({ page, startPanel, openApp, capture }) => {
  const [shop, clients, mail, legacy] = await Promise.all([
    startPanel(),
    startPanel('baota-11.7', { profile: { disks: [{ path: '/', sizeGB: 80, usedPct: 93 }] } }),
    startPanel('aapanel-6.8'),
    startPanel('aapanel-6.3'),
  ]);
  crashPhp(shop.machine);
  for (const { machine } of [clients, mail, legacy]) makeHealthy(machine);
  await openApp([shop, clients, mail, legacy]);
  await expect(page.getByText('4 online')).toBeVisible();
  await expect(page.getByText(/\+\d more/)).toBeVisible();
  await capture('alerts');
  await goTo(page, 'Search');
  await page.getByLabel('Server, domain or database').fill('wiki');
  await expect(control(page, 'wiki_db').first()).toBeVisible();
  await capture('search');
  await goTo(page, 'Close search');

  await mail.stop();
  await goTo(page, 'Refresh');
  await expect(page.getByText('3 online · 1 offline')).toBeVisible();
  await capture('list');

  shop.machine.gate.seenAddress = '198.51.100.47';
  await goTo(page, 'Refresh');
  await expect(control(page, 'Try again')).toBeVisible();
  await goTo(page, 'Actions for Shop');
  await capture('refused');
  await goTo(page, 'Delete');
  await capture('delete');
  await goTo(page, 'Cancel');
  await card(page, 'Shop').click();
  await capture('refused-overview');
  await goTo(page, 'Details');
  await capture('problem');
  await goTo(page, 'Close');
  await openDrawer(page);
  await capture('drawer');
});

scenes('add-server', async ({ page, startPanel, openApp, capture }) => {
  const standIn = await startPanel('aapanel-8.10', { certificate: 'self-signed' });
  standIn.machine.gate.seenAddress = '198.51.100.47';
  await openApp();
  await expect(page.getByText('No servers yet')).toBeVisible();
  await capture('empty');
  await goTo(page, 'Add Server', 'Test Connection');
  await capture('invalid');
  await page.getByLabel('Display name').fill('Shop');
  await page.getByLabel('Panel URL').fill(standIn.url);
  await page.getByLabel('API key').fill(standIn.key);
  await goTo(page, 'Test Connection');
  await expect(control(page, 'Trust this certificate')).toBeVisible();
  await capture('certificate');
  await goTo(page, 'Trust this certificate');
  await expect(page.getByText('198.51.100.47')).toBeVisible();
  await capture('whitelist');
  await goTo(page, 'How to connect');
  await capture('help');
});
