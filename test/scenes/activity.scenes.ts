import { openActivity, startRestore } from '../support/activity';
import { control, expect, goTo, scenes } from '../support/scenes';

scenes('activity', async ({ page, openServer, capture }) => {
  const { helper, faults } = await openServer();
  const msg = 'Failed to change the password: the FTP server did not answer. '.repeat(4);
  faults.on('SetUserPassword', { reply: { body: JSON.stringify({ status: false, msg }) } });
  await goTo(page, 'More', 'FTP', 'Actions for shop_ftp', 'Change password', 'Generate', 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('refusal');
  await goTo(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await goTo(page, 'Back', 'Files', 'shop.example.test', 'Actions for .env', 'Delete', 'Delete');
  await expect(control(page, 'Undo')).toBeVisible();
  await goTo(page, 'Dismiss');

  helper.holdAt('databases.restore', 'loading');
  await startRestore(page);
  await openActivity(page);
  await expect(page.getByLabel('Now: Loading the file')).toBeVisible();
  await capture('list');
  await page.getByRole('button', { name: /^Could not/ }).click();
  await capture('details');
});
