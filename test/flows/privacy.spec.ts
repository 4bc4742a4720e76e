import { createHash } from 'node:crypto';

import { databasesOf } from '../../dev/panel/databases/state';
import { ftpAccountsOf } from '../../dev/panel/ftp/accounts';
import { DEMO_SSH_PASSWORD } from '../../dev/panel/terminal/sshd';
import { testPasswords } from '../../dev/testLogins';
import { openInEditor, SHOP, typeAtEnd } from '../support/editorPage';
import { control, expect, goTo, test } from '../support/flow';
import { logIn, output } from '../support/terminalPage';

const PRIVATE_KEY = '-----BEGIN PRIVATE KEY-----';

const readStored = () => JSON.stringify([sessionStorage, localStorage]);

async function readKeptFiles() {
  const texts: string[] = [];
  for (const name of await caches.keys()) {
    for (const file of await (await caches.open(name)).matchAll()) texts.push(await file.text());
  }
  return texts;
}

test('a draft keeps neither the file nor the typed text readable', async ({ page, openServer }) => {
  (await openServer()).machine.disk.write(`${SHOP}/.env`, `${PRIVATE_KEY}\n`);
  await openInEditor(page, '.env');
  await typeAtEnd(page, 'typedInADraft');
  await expect.poll(() => page.evaluate(readKeptFiles)).toHaveLength(3);
  const kept = [await page.evaluate(readStored), ...(await page.evaluate(readKeptFiles))];
  expect(kept.join()).not.toMatch(/PRIVATE KEY|typedInADraft/);
});

// Only this edition's terminal always asks for an SSH password.
test('a walk through the app leaves no secret in storage, logs or error text', async ({
  page,
  openServer,
}) => {
  test.slow();
  const said: string[] = [];
  page.on('console', (message) => said.push(message.text()));
  const standIn = await openServer('aapanel-6.3');
  const { machine, faults } = standIn;
  machine.disk.write(`${SHOP}/.env`, `${PRIVATE_KEY}\n`);

  await goTo(page, 'Sites', 'shop.example.test', 'Database', 'Password', 'Show Password', 'Done');
  await goTo(page, 'More', 'FTP', 'Actions for shop_ftp', 'Change password');
  await page.getByLabel('New password').fill(testPasswords.secret);
  const msg = `pure-pw failed near ${testPasswords.secret}`;
  faults.on('SetUserPassword', { reply: { body: JSON.stringify({ status: false, msg }) } });
  await goTo(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('pure-pw failed');
  said.push(...(await page.getByRole('alert').allTextContents()));
  await goTo(page, 'Cancel', 'shop_ftp', 'Show Password', 'Done');

  await openInEditor(page, '.env');
  await goTo(page, 'Back', 'Terminal', 'Enter SSH login');
  await page.getByRole('switch').click();
  await logIn(page);
  await expect(output(page)).toContainText(':~#');

  const location = `/login?request_token=${standIn.calls[0].signature.token}`;
  faults.on(() => true, { reply: { status: 302, headers: { location }, body: location } });
  await goTo(page, 'Overview', 'Details');
  said.push(await page.getByRole('dialog').innerText());
  await goTo(page, 'Close', 'Open menu', 'Activity');
  await expect(control(page, 'Open menu')).toBeVisible();

  const secrets = [
    standIn.key,
    createHash('md5').update(standIn.key).digest('hex'),
    ...standIn.calls.flatMap(({ signature }) => signature?.token ?? []),
    ...[...databasesOf(machine).all, ...ftpAccountsOf(machine).all].map(({ password }) => password),
    machine.mysqlRootPassword,
    DEMO_SSH_PASSWORD,
    PRIVATE_KEY,
    testPasswords.secret,
  ];
  const stored = await page.evaluate(readStored);
  const everything = [stored, ...(await page.evaluate(readKeptFiles)), ...said].join('\n');
  expect(stored).toContain('pure-pw failed');
  expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
});
