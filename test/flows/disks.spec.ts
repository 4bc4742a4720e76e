import { fillDisk, makeHealthy } from '../../dev/demo/stories';
import { confirm, control, expect, goTo, test } from '../support/flow';

async function fullServer(startPanel) {
  const standIn = await startPanel('baota-11.8', {
    profile: {
      disks: [
        { path: '/', sizeGB: 80, usedPct: 100 },
        { path: '/data', sizeGB: 500, usedPct: 10 },
      ],
    },
  });
  makeHealthy(standIn.machine);
  fillDisk(standIn.machine);
  return standIn;
}

test('a full disk is freed in three taps, and further by its logs and old backups', async ({
  page,
  startPanel,
  openApp,
}) => {
  const standIn = await fullServer(startPanel);
  const { machine, calls } = standIn;
  await openApp([standIn]);
  await goTo(page, 'Free space: Disk / is 100% full', 'Empty: Recycle bin');
  await confirm(page, 'Delete permanently');
  await expect(page.getByText('8.1 GB free')).toBeVisible();

  await goTo(page, 'Review: Site logs', 'Empty access.log', 'Empty log');
  await expect(page.getByRole('status')).toContainText('Emptied access.log and freed 14.6 GB');
  expect(machine.disk.readText('/www/wwwlogs/access.log')).toBe('');

  await goTo(page, 'Back', 'Review: Backups');
  const rows = machine.backups.all.length;
  await page
    .getByRole('button', { name: /^Delete / })
    .first()
    .click();
  await confirm(page, 'Delete permanently');
  await expect(page.getByRole('status')).toContainText('Deleted');
  expect(machine.backups.all).toHaveLength(rows - 1);
  expect(calls.filter(({ action }) => action === 'disks.scan')).toHaveLength(1);

  await goTo(page, 'Back', 'Back');
  await expect(page.getByText('No problems found')).toBeVisible();
});

test('the gauge opens a scan that can be cancelled, and a delete says that it frees nothing yet', async ({
  page,
  startPanel,
  openServer,
}) => {
  const standIn = await openServer(await fullServer(startPanel));
  const hold = standIn.helper.holdAt('disks.scan', 'scanning');
  await page
    .getByRole('button', { name: /80 GB of 80 GB/ })
    .first()
    .click();
  await hold.reached;
  await goTo(page, 'Cancel');
  hold.release();
  await goTo(
    page,
    'Scan again',
    'www',
    'wwwroot',
    'blog.example.test',
    'uploads',
    'videos.tar',
    'Move to recycle bin',
  );
  await expect(page.getByRole('dialog')).toContainText('frees no space until the recycle bin is emptied');
  await confirm(page, 'Delete');
  await expect(control(page, 'videos.tar')).toBeHidden();

  await goTo(page, 'Go to /');
  await expect(page.getByText('Recycle bin · 20.8 GB')).toBeVisible();
  await expect(page.getByText('0 B free')).toBeVisible();

  await page.getByRole('radio', { name: '/data' }).click();
  await expect(page.getByText('450 GB free')).toBeVisible();
});
