import { expect, test } from 'vitest';

import { runtimeForTest } from '../../../test/support/runtimeForTest';
import { standInForTest } from '../../../test/support/standInForTest';
import { webPanelUrl } from './webPanel';

const formFor = ({ url, key }, entrance = '') => ({
  name: 'Shop',
  baseUrl: url,
  apiKey: key,
  allowSelfSigned: false,
  entrance,
});

test('a pasted entrance is kept in the secure store, through an edit but not a move to another address', async () => {
  const [standIn, other, app] = [await standInForTest(), await standInForTest(), await runtimeForTest([])];
  const server = await app.fleet.testAndSave(formFor(standIn, '/pasted12'), null);
  await app.fleet.testAndSave(formFor(standIn), null, server);
  expect(await webPanelUrl(app, server.id)).toBe(`${standIn.url}/pasted12`);
  expect([...app.services.textStore.items.values()].join()).not.toContain('pasted12');

  await app.fleet.testAndSave(formFor(other), null, server);
  expect([...app.services.keyStore.items.values()]).not.toContain('/pasted12');
});

test.each([
  ['/a1b2c3d4', '/a1b2c3d4'],
  ['@elsewhere.example.test', ''],
])('without one, the panel’s own %s gives "%s", and nothing is stored', async (entrance, path) => {
  const standIn = await standInForTest();
  const app = await runtimeForTest([standIn]);
  standIn.machine.gate.entrance = entrance;
  expect(await webPanelUrl(app, 'server-1')).toBe(standIn.url + path);
  expect(app.services.keyStore.items.size).toBe(1);
});
