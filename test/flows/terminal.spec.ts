import { editionNames } from '../../dev/panel/editions';
import { sshdOf } from '../../dev/panel/terminal/sshd';
import { card, control, expect, goTo, test } from '../support/flow';
import { commandField, logIn, openShell, output, outputFrame, run } from '../support/terminalPage';

const socketsOf = ({ calls }) => calls.filter(({ headers }) => headers.upgrade);
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

for (const edition of editionNames) {
  test(`runs uptime, stops ping with Ctrl-C and reconnects on ${edition}`, async ({ page, openServer }) => {
    const rejoins = edition === 'aapanel-6.3';
    if (rejoins) await page.clock.install();
    const standIn = await openServer(edition, { certificate: 'self-signed' });
    await openShell(page, standIn);
    await run(page, 'uptime');
    await expect(output(page)).toContainText('1 user');
    await run(page, 'ping 127.0.0.1');
    await goTo(page, 'More', 'Terminal');
    await expect(output(page)).toContainText('icmp_seq=2');
    await goTo(page, 'Ctrl-C');
    await expect(output(page)).toContainText('packets transmitted');

    standIn.dropConnections();
    await expect(control(page, 'Send')).toBeDisabled();
    expect(socketsOf(standIn)).toHaveLength(1);
    await goTo(page, 'Disconnected – Reconnect');
    // Only six silent seconds tell that its old shell was joined.
    if (rejoins) {
      await expect.poll(() => socketsOf(standIn)).toHaveLength(2);
      await page.clock.fastForward(6000);
    }
    await run(page, 'echo “你好” again');
    await expect(output(page)).toContainText(/packets transmitted.*你好 again/);
  });
}

test('top takes single keys, and hears of a rotation and a keyboard', async ({ page, openServer }) => {
  const shell = await openShell(page, await openServer('baota-11.7'));
  await expect.poll(() => shell.size.cols).toBeLessThan(60);
  await commandField(page).pressSequentially('top\n');
  await expect(output(page)).toContainText('PID USER');

  await page.setViewportSize({ width: 390, height: 500 });
  await expect.poll(() => shell.size.rows).toBeLessThan(20);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => shell.size.cols).toBeGreaterThan(100);
  await goTo(page, 'More actions', 'Larger text');
  await expect.poll(() => shell.size.cols).toBeLessThan(100);

  await page.getByRole('switch', { name: 'Direct mode' }).click();
  await goTo(page, 'Cursor up');
  await commandField(page).press('q');
  await expect(output(page)).toContainText(':~# top');
  expect(shell.typed).toBe('top\r\x1bOAq');
});

test('history and saved commands outlast a restart, without any secret', async ({ page, openServer }) => {
  const shell = await openShell(page, await openServer('baota-11.7'));
  await run(page, 'pwd\nwhoami');
  await expect(page.getByRole('heading', { name: 'Send 2 lines?' })).toBeVisible();
  expect(shell.typed).toBe('');
  await goTo(page, 'Send all');
  await expect(output(page)).toContainText('/rootroot');
  await run(page, 'sudo ls');
  await expect(commandField(page)).toHaveAttribute('type', 'password');
  await run(page, 'hunter2');
  await expect.poll(() => shell.typed).toContain('hunter2\r');

  await page.reload();
  await card(page, 'Shop').click();
  await goTo(page, 'Terminal', 'Previous command');
  await expect(commandField(page)).toHaveValue('sudo ls');
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]))).not.toMatch(
    /hunter2|sudo/,
  );

  await commandField(page).fill('ls /www');
  await goTo(page, 'Saved commands');
  await page.getByRole('radio', { name: 'History' }).click();
  await goTo(page, 'Save sudo ls', 'Clear history', 'Clear');
  await expect(page.getByText('The last 100 commands')).toBeVisible();
  await page.getByRole('radio', { name: 'Saved' }).click();
  await goTo(page, 'sudo ls');
  await expect(commandField(page)).toHaveValue('sudo ls');
});

test('asks for an SSH login where the key gives no shell', async ({ page, openServer }) => {
  const standIn = await openServer('aapanel-6.8');
  sshdOf(standIn.machine).takesApiKeyAlone = false;
  await goTo(page, 'Terminal');
  await expect(page.getByText('authorized_keys')).toBeVisible();
  await goTo(page, 'Open terminal', 'Enter SSH login');
  await page.getByLabel('SSH user').fill('deploy');
  await logIn(page, 'wrong');
  await expect(page.getByRole('dialog').getByText('SSH refused this login')).toBeVisible();
  await logIn(page);
  await expect(output(page)).toContainText('deploy@web-01:~$');
});

test("one tap leads back to the API key's shell", async ({ page, openServer }) => {
  await openShell(page, await openServer('baota-11.7'));
  await goTo(page, 'More actions', 'SSH login');
  await logIn(page, 'wrong');
  await expect(page.getByRole('dialog').getByText('SSH refused')).toBeVisible();
  await goTo(page, 'Cancel', 'Use the API key instead');
  await expect(page.getByText('connected', { exact: true })).toBeVisible();

  await goTo(page, 'More actions', 'SSH login');
  await page.getByLabel('SSH user').fill('deploy');
  await logIn(page);
  await expect(output(page)).toContainText('deploy@');
  await goTo(page, 'More actions', 'Forget SSH login', 'Use the API key instead');
  await expect(output(page)).toContainText(/deploy@.*root@/);
});

test('bt restart leads to Restart panel, and Ctrl-C stays while the keys scroll', async ({
  page,
  openServer,
}) => {
  const standIn = await openServer('aapanel-8.29');
  const shell = await openShell(page, standIn);
  await control(page, 'PgDn').scrollIntoViewIfNeeded();
  await expect(control(page, 'Ctrl-C')).toBeInViewport();

  await run(page, 'bt restart');
  await goTo(page, 'Restart panel');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Restart/ })
    .click();
  await expect.poll(() => standIn.calls.some(({ action }) => action === 'ReWeb')).toBe(true);
  await expect(commandField(page)).toHaveValue('');
  expect(shell.typed).toBe('');
});

test('one server gets nothing typed for another', async ({ page, startPanel, openApp }) => {
  const [a, b] = [await startPanel('baota-11.7'), await startPanel('baota-11.7')];
  await openApp([a, b]);
  await card(page, 'Shop').click();
  const first = await openShell(page, a);
  await run(page, 'pwd');
  await goTo(page, 'Open menu', 'Client sites');
  await expect.poll(() => first.isOpen).toBe(false);
  const second = await openShell(page, b);
  await goTo(page, 'Previous command');
  await expect(commandField(page)).toHaveValue('');
  await run(page, 'uptime');
  await expect.poll(() => [first.typed, second.typed]).toEqual(['pwd\r', 'uptime\r']);
});

test('keeps 5,000 lines, which a finger scrolls, selects and copies', async ({
  page,
  context,
  openServer,
}) => {
  await openShell(page, await openServer('baota-11.7'));
  await run(page, 'flood 6000');
  await expect(output(page)).toContainText(/line 6000 .*:~#/);
  await goTo(page, 'More actions', 'Select all', 'Copy');
  await expect(page.getByText('Copied 5000 lines')).toBeVisible();
  expect(await clipboard(page)).toMatch(/^line 1002 /);

  const device = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) => device.send('Input.dispatchTouchEvent', { type, touchPoints });
  const row = (await outputFrame(page).getByText('line 5980 ').boundingBox())!;
  await touch('touchStart', { x: row.x + 110, y: row.y + 8 });
  await expect(outputFrame(page).locator('.xterm-selection div').first()).toBeVisible();
  await touch('touchMove', { x: row.x + 50, y: row.y + 8 + row.height });
  await touch('touchEnd');
  await goTo(page, 'Copy');
  await expect.poll(() => clipboard(page)).toBe('198.51.100.230 GET / 200\nline 5981');

  await touch('touchStart', { x: 200, y: 100 });
  for (const y of [150, 250, 350, 450]) await touch('touchMove', { x: 200, y });
  await touch('touchCancel');
  await expect(output(page)).not.toContainText('line 6000 ');
  await run(page, 'whoami');
  await expect(output(page)).toContainText('whoami');
});

test('output reaches neither the clipboard nor a link, and types only numbers', async ({
  page,
  openServer,
}) => {
  const shell = await openShell(page, await openServer('baota-11.7'));
  await page.evaluate(() => navigator.clipboard.writeText('mine'));
  const toClipboard = `\x1b]52;c;${btoa('theirs')}\x07`;
  const link = '\x1b]8;;https://link.invalid\x07<img src=x>\x1b]8;;\x07';
  const questions = '\x1b]0;reboot\x07\x1b[21t\x1b]11;?\x07\x1bP$qm\x1b\\\x1b[6n';
  shell.print(`\x1b[H\x1b[2J${toClipboard}${link}${questions}`);

  await expect(output(page)).toContainText('<img src=x>');
  await expect.poll(() => shell.typed).toBe('\x1b[1;12R');
  const touched = await output(page).evaluate(
    () => document.elementFromPoint(30, 16)?.parentElement?.className,
  );
  expect([touched, await clipboard(page)]).toEqual(['overlay', 'mine']);
});

test('Open terminal here enters the folder, but not over a running program', async ({ page, openServer }) => {
  const { machine } = await openServer('baota-11.7');
  const openHere = () => goTo(page, 'Files', 'More actions', 'Open terminal here');
  await openHere();
  await expect(output(page)).toContainText(':/www/wwwroot#');
  const [shell] = sshdOf(machine).shells;
  await run(page, 'top');
  await expect(output(page)).toContainText('PID USER');

  await openHere();
  await expect(control(page, 'Send cd')).toBeDisabled();
  await goTo(page, 'Ctrl-C', 'Send cd');
  await expect.poll(() => shell.typed).toBe("cd '/www/wwwroot'\rtop\r\x03cd '/www/wwwroot'\r");

  await goTo(page, 'Sites', 'shop.example.test', 'More actions');
  await page.getByRole('menuitem', { name: 'terminal' }).click();
  await expect(output(page)).toContainText('/shop.example.test#');
});
