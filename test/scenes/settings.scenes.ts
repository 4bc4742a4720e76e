import { expect, goTo, openDrawer, scenes } from '../support/scenes';

scenes('settings', async ({ page, openApp, capture }) => {
  await openApp();
  await expect(page.getByText('No servers yet')).toBeVisible();
  await openDrawer(page);
  await goTo(page, 'Activity');
  await capture('no-activity');

  await openDrawer(page);
  await goTo(page, 'Settings');
  page.once('dialog', (unlock) => unlock.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await capture('choices');

  await page.reload();
  await expect(page.getByText('Pilotlight is locked')).toBeVisible();
  await capture('locked');
});
