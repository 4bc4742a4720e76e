import { expect, test } from 'vitest';

import { createMemoryServices } from '../../test/support/memoryServices';
import { runtimeForTest } from '../../test/support/runtimeForTest';
import { standInForTest } from '../../test/support/standInForTest';
import { openDraft } from './drafts';

const PATH = '/www/wwwroot/shop.example.test/.env';
const draft = {
  base: '\ufeffDB_PASSWORD=old-secret 😀\r\n',
  edits: [{ from: 12, to: 22, insert: 'new-secret' }],
  saved: { edits: [], mtime: 1_799_346_393 },
};

async function phoneWithDraft(services = createMemoryServices()) {
  await openDraft(services, 'server-1', PATH).write(draft);
  return {
    services,
    kept: services.files.kept.items,
    read: () => openDraft(services, 'server-1', PATH).read(),
  };
}

test('a draft is read back after a restart, for its own server and file only', async () => {
  const { services, read } = await phoneWithDraft();
  expect(await read()).toEqual(draft);
  expect(await openDraft(services, 'server-2', PATH).read()).toBeNull();
  expect(await openDraft(services, 'server-1', `${PATH}.bak`).read()).toBeNull();
});

test('neither its text nor its path is stored in the clear', async () => {
  const { kept } = await phoneWithDraft();
  const stored = [...kept].map(([name, bytes]) => name + Buffer.from(bytes).toString('latin1'));
  expect(stored).toHaveLength(2);
  expect(stored.join()).not.toMatch(/secret|PASSWORD|shop/);
});

test('a damaged draft counts as none', async () => {
  const { kept, read } = await phoneWithDraft();
  [...kept.values()][0][30] ^= 1;
  expect(await read()).toBeNull();
});

test('after its key is lost there is no draft, and a new one can be kept', async () => {
  const { services, read } = await phoneWithDraft();
  services.keyStore.items.clear();
  expect(await read()).toBeNull();
  await phoneWithDraft(services);
  expect(await read()).toEqual(draft);
});

test('it goes with its server, and so does its key', async () => {
  const app = await runtimeForTest([await standInForTest()]);
  const { kept } = await phoneWithDraft(app.services);
  await app.fleet.remove('server-1');
  expect([...kept.keys(), ...app.services.keyStore.items.keys()]).toEqual([]);
});

test('it is whole again after the same file was saved from another tab', async () => {
  const services = createMemoryServices();
  const [one, other] = [1, 2].map(() => openDraft(services, 'server-1', PATH));
  await one.write(draft);
  await other.remove();
  await one.write(draft);
  expect(await other.read()).toEqual(draft);
});
