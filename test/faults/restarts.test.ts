import { expect, test } from 'vitest';

import { powerOf } from '../../dev/panel/system/restarts';
import { readRecording } from '../../src/panel/monitoring/recording';
import { panelRestart, serverReboot } from '../../src/state/servers/restarts';
import { writesSurviveFaults } from '../support/faultTable';
import { createMemoryServices } from '../support/memoryServices';
import { runtimeForTest } from '../support/runtimeForTest';
import { standInForTest } from '../support/standInForTest';

const PID_FILE = '/www/server/panel/logs/panel.pid';

writesSurviveFaults([
  {
    name: 'restart the panel',
    call: 'ReWeb',
    change({ standIn }) {
      standIn.machine.disk.write(PID_FILE, '7');
      return panelRestart();
    },
    tookEffect: ({ machine }) => machine.disk.readText(PID_FILE) !== '7',
  },
  {
    name: 'reboot',
    call: 'RestartServer',
    change: () => serverReboot('Shop'),
    tookEffect: ({ machine }) => machine.now().diff(machine.bootedAt).as('days') < 1,
  },
]);

async function appWithServer(edition?, services?) {
  const standIn = await standInForTest(edition);
  const app = await runtimeForTest([standIn], { services });
  return { standIn, app, start: (change) => app.changes.start('server-1', change) };
}

test('a reboot needs the name typed, and is proved by the new uptime', async () => {
  const { app, start } = await appWithServer();
  const change = serverReboot('Shop');
  expect(change.confirm.typedName).toBe('Shop');
  await start(change);
  expect(app.activity()[0]).toMatchObject({ outcome: 'done', summary: { text: 'Rebooted the server' } });
  expect(app.connections.statusOf('server-1').lastStatus).toBe('online');
});

test('a server that does not return is said not to', async () => {
  const { standIn, start } = await appWithServer(undefined, { ...createMemoryServices(), async sleep() {} });
  standIn.faults.on('GetFileBody', 'drop-before', { times: Infinity });
  expect((await start(serverReboot('Shop'))).message).toContain('The server has not returned');
});

test("a reboot that the panel refuses gives the panel's reason", async () => {
  const { standIn, start } = await appWithServer();
  powerOf(standIn.machine).isInstalling = true;
  expect((await start(serverReboot('Shop'))).message).toContain('install tasks');
});

test('a reboot waits for any other job on that server', async () => {
  const { standIn, start } = await appWithServer();
  void start({
    touches: ['database:shop'],
    title: { text: 'Restore shop' },
    run: () => new Promise(() => {}),
    refresh: [],
  });
  expect((await start(serverReboot('Shop'))).message).toContain('Wait for “Restore shop”');
  expect(standIn.calls).toEqual([]);
});

test('a reboot is proved after a restart of the app, and not sent again', async () => {
  const { standIn, app, start } = await appWithServer();
  standIn.faults.on('GetFileBody', 'hang');
  let boot;
  powerOf(standIn.machine).goDown = (_, restart) => (boot = restart);
  void start(serverReboot('Shop'));
  await expect.poll(() => standIn.calls.at(-1)?.action).toBe('GetFileBody');
  boot();

  const restarted = await runtimeForTest([], { services: app.services });
  await restarted.status.refresh('server-1', 'automatic');
  await expect.poll(() => restarted.activity()[0].outcome).toBe('done');
  expect(standIn.calls.filter(({ action }) => action === 'RestartServer')).toHaveLength(1);
});

test.each([
  [
    { type: 1, day: 90 },
    { isOn: true, daysKept: 90 },
  ],
  [{ type: 0 }, { isOn: false }],
])('restarting aaPanel 6.8 leaves monitoring at %o', async (setting, kept) => {
  const { app, start } = await appWithServer('aapanel-6.8');
  const panel = app.connections.panelOf('server-1');
  await panel.write('/config?action=SetControl', setting);
  expect(await start(panelRestart())).toEqual({ kind: 'done', result: { verified: true } });
  expect(await readRecording(panel)).toMatchObject(kept);
});
