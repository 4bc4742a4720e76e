import { control, expect, goTo, openDrawer, scenes } from '../support/scenes';

scenes('system', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel();
  standIn.machine.services.redis.crash();
  await openServer(standIn);
  await expect(control(page, 'Redis is stopped')).toBeVisible();
  await capture('overview');

  await goTo(page, 'More');
  await capture('more');
  await goTo(page, 'Processes');
  await expect(page.getByText('mysqld')).toBeVisible();
  await capture('processes');
  await goTo(page, 'Back', 'Applications');
  await expect(control(page, 'PHP 8.2')).toContainText('running');
  await goTo(page, 'Actions for nginx', 'Restart');
  await capture('confirm');
  await goTo(page, 'Restart');
  await expect(page.getByRole('status')).toBeVisible();
  await capture('applications');
  await page.context().setOffline(true);
  await capture('offline');
  await page.context().setOffline(false);
  await goTo(page, 'Back');

  await openDrawer(page);
  await goTo(page, 'Activity');
  await capture('activity');
});
