import { expect, test } from 'vitest';

import { runtimeForTest } from '../../test/support/runtimeForTest';
import { standInForTest } from '../../test/support/standInForTest';
import { listApplications } from '../panel/applications/list';
import { dismissalRecords } from '../storage/dismissals';
import { secretRef } from '../storage/secrets';

async function appWithServer() {
  const standIn = await standInForTest();
  const app = await runtimeForTest([standIn]);
  return { standIn, app, status: () => app.connections.statusOf('server-1') };
}

test('a refusal outlasts a restart of the app', async () => {
  const { standIn, app } = await appWithServer();
  standIn.machine.gate.seenAddress = '198.51.100.47';
  await app.status.refreshAll('automatic');

  const restarted = await runtimeForTest([], { services: app.services });
  await restarted.status.refreshAll('automatic');
  await expect(listApplications(restarted.connections.panelOf('server-1'))).rejects.toMatchObject({
    problem: { cause: 'not-whitelisted', address: '198.51.100.47' },
  });
  expect(restarted.connections.statusOf('server-1')).toMatchObject({ lastStatus: 'auth_error', refusals: 1 });
  expect(standIn.calls).toHaveLength(1);
});

test('a pull to refresh sends one call until ten are refused, and then only Try again does', async () => {
  const { standIn, app, status } = await appWithServer();
  standIn.machine.gate.whitelist = [];
  for (let pull = 0; pull < 25; pull += 1) await app.status.refreshAll('prompted');
  expect(standIn.calls).toHaveLength(10);

  standIn.machine.gate.whitelist = ['*'];
  await app.status.refresh('server-1', 'insisted');
  expect(status()).toMatchObject({ lastStatus: 'online', problem: null, refusals: 0 });
});

test.each([
  ['returns nothing', async () => null],
  ['throws', () => Promise.reject(new Error('Could not decrypt'))],
])('a key store that %s asks for the key and sends nothing', async (_how, get) => {
  const { standIn, app, status } = await appWithServer();
  app.services.keyStore.get = get;
  await app.status.refreshAll('prompted');
  expect(status()).toMatchObject({ lastStatus: 'auth_error', problem: { cause: 'key-missing' } });
  expect(standIn.calls).toEqual([]);
});

test('a server that goes away keeps its last snapshot', async () => {
  const { standIn, app, status } = await appWithServer();
  await app.status.refreshAll('automatic');
  const { lastSnapshot, lastCheckedAt } = status();
  await standIn.stop();
  await app.status.refreshAll('automatic');
  expect(lastSnapshot).not.toBeNull();
  expect(status()).toMatchObject({ lastStatus: 'offline', lastSnapshot, lastCheckedAt });
});

test('the edition is learnt again when the version changes', async () => {
  const standIn = await standInForTest('aapanel-8.10');
  const app = await runtimeForTest([{ standIn, edition: 'aapanel-6.8' }]);
  await app.status.refreshAll('automatic');
  expect(app.connections.serverOf('server-1').edition).toEqual({
    family: 'aapanel',
    version: '8.10.0',
    hasV2: true,
  });
});

test("deleting a server removes all that was kept for it, and nothing of another's", async () => {
  const standIn = await standInForTest();
  const { services, storage, fleet, status, queries } = await runtimeForTest([standIn, standIn]);
  for (const id of ['server-1', 'server-2']) {
    await services.keyStore.set(secretRef(id, 'ssh-login'), 'login');
    await services.files.kept.write(id, 'draft', new Uint8Array(1));
    await storage.open(dismissalRecords).put(id, {});
    queries.setQueryData([id, 'sites'], []);
  }
  await status.refreshAll('automatic');
  const kept = () => [
    ...services.textStore.items.keys(),
    ...services.keyStore.items.keys(),
    ...services.files.kept.items.keys(),
    ...queries
      .getQueryCache()
      .getAll()
      .map(({ queryHash }) => queryHash),
  ];
  const ofTheOther = kept().filter((key) => key.includes('server-2'));

  await fleet.remove('server-1');
  expect(kept()).toEqual(ofTheOther);
  expect(ofTheOther).toHaveLength(7);
});

test("a server moved to another address does not take the old machine's SSH login along", async () => {
  const { app } = await appWithServer();
  const other = await standInForTest();
  const login = secretRef('server-1', 'ssh-login');
  await app.services.keyStore.set(login, 'login');
  const form = { name: 'Shop', baseUrl: other.url, apiKey: other.key, allowSelfSigned: false };
  await app.fleet.testAndSave(form, null, app.connections.serverOf('server-1'));
  expect(await app.services.keyStore.get(login)).toBeNull();
});

test('a server is not deleted from under a running job', async () => {
  const { app } = await appWithServer();
  const endless = {
    touches: ['a'],
    title: { text: 'Pack logs' },
    run: () => new Promise(() => {}),
    refresh: [],
  };
  void app.changes.start('server-1', endless);
  await expect(app.fleet.remove('server-1')).rejects.toThrow('Wait for “Pack logs”');
});

test("yesterday's online is not shown as today's", async () => {
  const status = { lastStatus: 'online', lastCheckedAt: Date.now() - 86_400_000 };
  const { connections } = await runtimeForTest([{ standIn: await standInForTest(), status }]);
  connections.doubtAll();
  expect(connections.statusOf('server-1').lastStatus).toBe('unknown');
});

test('a download that ends while the app is locked is shared only once it is unlocked', async () => {
  const { services, sheets, isLocked } = await runtimeForTest([]);
  const { uri } = services.files.stage('dump.sql', 'rows');
  isLocked.setState(true);
  const sharing = sheets.files.share(uri);
  expect(services.files.shared).toEqual([]);
  isLocked.setState(false);
  await sharing;
  services.files.discard(uri);
  expect(services.files.shared).toHaveLength(1);
});

test('a status call that crashes once is tried once more, and a refusing panel is not', async () => {
  const { standIn, app, status } = await appWithServer();
  standIn.faults.on('GetNetWork', 'crash-after');
  await app.status.refresh('server-1', 'automatic');
  expect(status()).toMatchObject({ lastStatus: 'online', problem: null });

  standIn.faults.on('GetNetWork', 'crash-after', { times: Infinity });
  await app.status.refreshAll('automatic');
  await app.status.refreshAll('prompted');
  expect(status()).toMatchObject({ problem: { cause: 'api-off' }, refusals: 2 });
  expect(standIn.calls).toHaveLength(2 + 2 + 1);
});

test('a BaoTa that redirects its first visitor can be added', async () => {
  const standIn = await standInForTest('baota-11.7');
  standIn.faults.on(({ isV2 }) => isV2, { reply: { status: 302, headers: { location: '/bind' } } });
  const { fleet } = await runtimeForTest([]);
  const form = { name: 'Shop', baseUrl: standIn.url, apiKey: standIn.key, allowSelfSigned: false };
  expect((await fleet.testAndSave(form, null)).edition).toMatchObject({ family: 'baota', hasV2: false });
});
