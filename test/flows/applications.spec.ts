import { fullEditionNames } from '../../dev/panel/editions';
import { editorText, typeAtEnd } from '../support/editorPage';
import { confirm, control, expect, goTo, repeatedOn, test } from '../support/flow';

for (const edition of repeatedOn(fullEditionNames)) {
  test(`restarts the web server on ${edition}`, async ({ page, openServer }) => {
    const standIn = await openServer(edition);
    await goTo(page, 'More', 'Applications', 'Actions for nginx', 'Restart');
    await expect(page.getByRole('dialog')).toContainText('On Shop');
    expect(standIn.calls.filter(({ action }) => action === 'ServiceAdmin')).toEqual([]);

    await goTo(page, 'Restart');
    await expect(page.getByRole('status')).toContainText('Restarted nginx');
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
  await expect(page.getByText('Ready to accept connections')).toBeVisible();

  await goTo(page, 'Back', 'Start Redis');
  await confirm(page, 'Start');
  await expect(page.getByRole('status')).toContainText('Redis');
  await expect(control(page, 'Redis is stopped')).toBeHidden();
  await goTo(page, 'Open menu', 'Activity');
  await expect(control(page, 'Redis is running')).toBeVisible();
});

test('a broken nginx.conf is not saved', async ({ page, openServer }) => {
  await openServer();
  await goTo(page, 'More', 'Applications', 'nginx', 'nginx.conf');
  await typeAtEnd(page, 'nosuch on;');
  await goTo(page, 'Save');
  await expect(page.getByText('Not saved: nginx refuses line')).toBeVisible();
});

test('a saved config offers the restart, and comes back if the service then exits', async ({
  page,
  openServer,
}) => {
  const { machine } = await openServer();
  const config = () => machine.disk.readText('/www/server/redis/redis.conf');
  const inUse = config();
  await goTo(page, 'More', 'Applications', 'Redis', 'redis.conf');
  await typeAtEnd(page, 'nosuch yes');
  await goTo(page, 'Save', 'Restart Redis');
  expect(config()).toContain('nosuch');
  await confirm(page, 'Restart');
  await expect(page.getByText(/The old one is back, and it is running again/)).toBeVisible();
  expect([config(), machine.services.redis.running]).toEqual([inUse, true]);
  await expect(editorText(page)).not.toContainText('nosuch');

  await typeAtEnd(page, 'nosuch again');
  await goTo(page, 'Save');
  await expect(control(page, 'Restart Redis')).toBeVisible();
  await goTo(page, 'Back', 'Restart');
  await confirm(page, 'Restart');
  await expect.poll(config).toBe(inUse);
});

test('a process opens its menu, and ending sshd is warned of', async ({ page, startPanel, openServer }) => {
  const standIn = await startPanel();
  standIn.machine.processes.spawn({ name: 'sshd', cpuShare: 0.9 });
  await openServer(standIn);
  await goTo(page, 'More', 'Processes', 'sshd', 'End process');
  await expect(page.getByRole('dialog')).toContainText('lock everyone out of SSH');
});
