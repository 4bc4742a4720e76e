import { expect, test } from 'vitest';

import { holdCalls } from '../../test/support/heldCalls';
import { runtimeForTest } from '../../test/support/runtimeForTest';
import { standInForTest } from '../../test/support/standInForTest';

test('a server that is deleted while its edit is being tested does not come back', async () => {
  const standIn = await standInForTest();
  const { fleet, connections, services } = await runtimeForTest([standIn]);
  const server = connections.serverOf('server-1');
  const held = holdCalls(standIn);
  const saving = fleet.testAndSave({ ...server, apiKey: standIn.key }, null, server).catch((error) => error);

  await held.arrived;
  await fleet.remove(server.id);
  await held.release();
  expect(await saving).toMatchObject({ message: 'That server is no longer saved.' });
  expect([...services.keyStore.items, ...services.textStore.items]).toEqual([]);
});
