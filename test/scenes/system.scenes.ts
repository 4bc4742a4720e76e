import { crashPhp, fillDisk, makeHealthy } from '../../dev/demo/stories';
import { control, expect, goTo, openDrawer, scenes } from '../support/scenes';

scenes('system', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel();
  crashPhp(standIn.machine);
  await openServer(standIn);
  await goTo(page, 'Dismiss “wiki_db has no backup”', '1 dismissed');
  await capture('overview');
  await goTo(page, 'PHP 8.2 is stopped');
  await expect(control(page, 'Open the log')).toBeVisible();
  await capture('application');
  await goTo(page, 'Open the log');
  await capture('application-log');
  await goTo(page, 'Back', 'Back');

  await goTo(page, 'More');
  await capture('more');
  await goTo(page, 'Processes');
  await expect(page.getByText('mysqld')).toBeVisible();
  await capture('processes');
  await goTo(page, 'Back', 'Applications');
  await expect(control(page, 'PHP 8.2')).toContainText('stopped');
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

scenes('disks', async ({ page, startPanel, openServer, capture }) => {
  const standIn = await startPanel('baota-11.8', {
    profile: {
      disks: [
        { path: '/', sizeGB: 80, usedPct: 88 },
        { path: '/data', sizeGB: 500, usedPct: 31 },
      ],
    },
  });
  makeHealthy(standIn.machine);
  fillDisk(standIn.machine);
  await openServer(standIn);
  await expect(page.getByText('No problems found')).toBeVisible();
  await capture('overview');

  const hold = standIn.helper.holdAt('disks.scan', 'scanning');
  await goTo(page, 'More', 'Disk usage');
  await expect(control(page, 'Empty: Recycle bin')).toBeVisible();
  await capture('scanning');
  hold.release();
  await expect(control(page, 'Review: Backups')).toBeVisible();
  await capture('usage');
  await goTo(page, 'Review: Backups');
  await expect(page.getByText('oldest first')).toBeVisible();
  await capture('backups');
  await goTo(page, 'Back', 'Review: Site logs');
  await capture('logs');
  await goTo(page, 'Back', 'www', 'wwwlogs', 'access.log');
  await capture('folder');
  await goTo(page, 'Empty log');
  await capture('empty-log');
  await goTo(page, 'Cancel', 'Go to /www', 'swap');
  await capture('protected');
});
