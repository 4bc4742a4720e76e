import { confirmByName, restoreButtons, topmostRestore } from '../support/databaseFlow';
import { expect, goTo, scenes } from '../support/scenes';

scenes('site-backups', async ({ page, openServer, capture }) => {
  const { helper } = await openServer();
  await goTo(page, 'Sites', 'docs.example.test', 'Backups');
  await expect(page.getByText('None linked')).toBeVisible();
  await capture('empty');

  await goTo(page, 'Back', 'Back', 'shop.example.test', 'Backups', 'Backup now');
  await expect(page.getByText('5 backups')).toBeVisible();
  await restoreButtons(page).first().scrollIntoViewIfNeeded();
  await capture('list');
  await (await topmostRestore(page)).click();
  await capture('restore');

  const held = helper.holdAt('backups.restore_site', 'loading');
  await confirmByName(page, 'shop_db', 'Restore');
  await expect(page.getByText(/Loading the file/)).toBeVisible();
  await capture('running');
  held.release();
  await expect(page.getByText(/1 safety copy/)).toBeVisible();
  await capture('restored');
});
