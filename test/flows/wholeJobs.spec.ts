import { packMembers } from '../../dev/panel/files/archiveFormats';
import { confirm, control, expect, goTo, test } from '../support/flow';

test('a site answers 502: its log says why, and starting PHP fixes it', async ({ page, openServer }) => {
  const php = (await openServer()).machine.services['php-fpm-82'];
  php.crash();
  await goTo(page, 'Sites', 'wiki.example.test', 'Logs');
  await expect(page.getByRole('button', { name: /^502 GET/ }).first()).toBeVisible();
  await page.getByRole('radio', { name: 'Website error' }).click();
  await expect(page.getByText('php-cgi-82.sock failed').first()).toBeVisible();

  await goTo(page, 'Overview', 'PHP 8.2 is stopped', 'Restart');
  await confirm(page, 'Restart');
  await expect(page.getByRole('status')).toContainText('Restarted PHP 8.2');
  expect(php.running).toBe(true);
});

test('a site is launched with a database and FTP, its files unpacked and its backups scheduled', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer('baota-11.7');
  await goTo(page, 'Sites', 'Create Site');
  await page.getByRole('textbox', { name: 'Domains' }).fill('launch.example.test');
  await page.getByRole('switch', { name: 'Create a database' }).click();
  await page.getByRole('switch', { name: 'Create an FTP account' }).click();
  await goTo(
    page,
    'Create',
    'Copy Database password',
    'Copy FTP password',
    'Open site',
    'Files of this site',
  );

  const buffer = packMembers({ 'app.php': Buffer.from('<?php echo 1;') }, 'zip');
  const choosing = page.waitForEvent('filechooser');
  await goTo(page, 'New or upload', 'Upload a file');
  await (await choosing).setFiles({ name: 'release.zip', mimeType: 'application/zip', buffer });
  await goTo(page, 'release.zip', 'Unpack', 'Unpack');
  await expect(control(page, 'release')).toBeVisible();
  expect(String(machine.disk.read('/www/wwwroot/launch.example.test/release/app.php'))).toBe('<?php echo 1;');

  await goTo(page, 'Back', 'Backups');
  await page.getByRole('switch', { name: 'Back up daily' }).click();
  await goTo(page, 'Save', 'More', 'Scheduled Tasks');
  await expect(page.getByRole('button', { name: /launch\.example\.test.*Daily/ })).toBeVisible();
});
