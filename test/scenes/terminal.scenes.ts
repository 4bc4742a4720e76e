import { control, expect, goTo, scenes } from '../support/scenes';
import { commandField, logIn, openShell, output, run } from '../support/terminalPage';

scenes('terminal', async ({ page, openServer, capture }) => {
  const standIn = await openServer('aapanel-8.10', { profile: { hostName: 'shop' } });
  await goTo(page, 'Terminal');
  await expect(control(page, 'Open terminal')).toBeVisible();
  await capture('consent');

  await openShell(page, standIn);
  for (const command of ['uptime', 'ls /www', 'ping 127.0.0.1']) await run(page, command);
  await expect(output(page)).toContainText('icmp_seq=2');
  await goTo(page, 'Ctrl-C');
  await commandField(page).fill('nginx -t');
  await capture('shell');

  await goTo(page, 'More actions');
  await capture('menu');
  await goTo(page, 'Commands');
  await page.getByLabel('New command').fill('tail -n 50 /www/wwwlogs/shop.example.test.error.log');
  await goTo(page, 'Save');
  await capture('saved');
  await page.getByRole('radio', { name: 'History' }).click();
  await goTo(page, 'Save ls /www');
  await capture('history');
  await goTo(page, 'Close');

  await run(page, 'cd /www/wwwroot/shop.example.test\ngit pull --ff-only\nphp artisan migrate');
  await capture('paste');
  await goTo(page, 'Cancel');
  await run(page, 'bt restart');
  await capture('restart');
  await run(page, 'sudo ls');
  await expect(control(page, 'Show input')).toBeVisible();
  await commandField(page).fill('a password');
  await capture('password');
  await goTo(page, 'Ctrl-C');
  await expect(control(page, 'Hide input')).toBeVisible();

  await run(page, 'top');
  await goTo(page, 'More actions', 'Direct mode');
  await capture('direct');
  await goTo(page, 'Files', 'More actions', 'Open terminal here');
  await expect(control(page, 'Send cd')).toBeVisible();
  await capture('folder');
  await goTo(page, 'Dismiss');
  standIn.dropConnections();
  await expect(control(page, 'Disconnected – Reconnect')).toBeVisible();
  await capture('disconnected');
  await goTo(page, 'Disconnected – Reconnect');
  await expect(output(page)).toContainText(':~#');
  await goTo(page, 'More actions', 'Select all');
  await capture('selection');
});

scenes('terminal-login', async ({ page, openServer, capture }) => {
  await openServer('aapanel-6.3');
  await goTo(page, 'Terminal');
  await expect(control(page, 'Enter SSH login')).toBeVisible();
  await capture('needed');
  await goTo(page, 'Enter SSH login');
  await logIn(page, 'wrong');
  await expect(page.getByRole('dialog').getByText('SSH refused')).toBeVisible();
  await capture('refused');
  await page.getByRole('radio', { name: 'Private key' }).click();
  await capture('key');
});

scenes('terminal-link', async ({ page, openServer, capture }) => {
  const standIn = await openServer('baota-11.7');
  standIn.faults.on('webssh', 'refuse');
  standIn.faults.on('webssh', 'hang');
  await goTo(page, 'Terminal');
  await expect(page.getByText('WebSocket')).toBeVisible();
  await capture('failed');
  await goTo(page, 'Retry');
  await capture('opening');
});
