import { fullEditionNames } from '../../dev/panel/editions';
import { control, expect, goTo, test } from '../support/flow';

for (const edition of fullEditionNames) {
  test(`restarts the web server on ${edition}`, async ({ page, openServer }) => {
    const standIn = await openServer(edition);
    await goTo(page, 'More', 'Applications', 'Actions for nginx', 'Restart');
    await expect(page.getByRole('dialog')).toContainText('On Shop');
    expect(standIn.calls.filter(({ action }) => action === 'ServiceAdmin')).toEqual([]);

    await goTo(page, 'Restart');
    await expect(page.getByRole('status')).toContainText('nginx is running');
    await expect(control(page, 'nginx')).toContainText('running');
    const sent = standIn.calls.filter(({ action }) => action === 'ServiceAdmin');
    expect(sent.map(({ params }) => params)).toEqual([{ name: 'nginx', type: 'restart' }]);
  });
}

test('a stopped service needs attention, is started from there, and shows in Activity', async ({
  page,
  startPanel,
  openServer,
}) => {
  const standIn = await startPanel();
  standIn.machine.services.redis.crash();
  await openServer(standIn);
  await goTo(page, 'Redis is stopped');
  await expect(control(page, 'Redis')).toContainText('stopped');

  await goTo(page, 'Back', 'Start Redis');
  await page.getByRole('dialog').getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('status')).toContainText('Redis');
  await expect(control(page, 'Redis is stopped')).toBeHidden();
  await goTo(page, 'Open menu', 'Activity');
  await expect(page.getByText('Start Redis')).toBeVisible();
  await expect(page.getByText('done', { exact: true })).toBeVisible();
});
