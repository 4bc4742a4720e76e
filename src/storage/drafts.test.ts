import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';

import { createMemoryServices } from '../../test/support/memoryServices';
import { runtimeForTest } from '../../test/support/runtimeForTest';
import { standInForTest } from '../../test/support/standInForTest';
import { onAbort } from '../utils/onAbort';
import { createDrafts } from './drafts';

const PATH = '/www/wwwroot/shop.example.test/.env';
const draft = {
  base: '\ufeffDB_PASSWORD=old-secret 😀\r\n',
  edits: [{ from: 12, to: 22, insert: 'new-secret' }],
  saved: { edits: [], mtime: 1_799_346_393 },
};

const slotOf = (services, serverId = 'server-1') => createDrafts(services).open(serverId, () => undefined);
const find = (services, path = PATH, serverId?: string) =>
  slotOf(services, serverId).find(path, async () => path);

async function phoneWithDraft(services = createMemoryServices()) {
  await slotOf(services).write(PATH, draft);
  return { services, kept: services.files.kept.items };
}

test('a draft is read back after a restart, for its own server and file only', async () => {
  const { services } = await phoneWithDraft();
  expect(await find(services)).toMatchObject(draft);
  expect(await find(services, PATH, 'server-2')).toBeNull();
  expect(await find(services, `${PATH}.bak`)).toBeNull();
});

test.each(['1.0.0', '1.1.0'])(
  'a draft that %s stored opens, and leaves nothing once it is removed',
  async (release) => {
    const { secrets, files } = JSON.parse(readFileSync(`test/stored/drafts/${release}.json`, 'utf8'));
    const services = createMemoryServices();
    for (const [ref, secret] of Object.entries(secrets)) services.keyStore.items.set(ref, secret);
    for (const [name, bytes] of Object.entries(files))
      services.files.kept.items.set(name, Buffer.from(bytes, 'base64'));
    expect(await find(services)).toMatchObject(draft);
    await slotOf(services).remove(await find(services));
    expect(services.files.kept.items.size).toBe(0);
  },
);

test('neither its text nor its path is stored in the clear', async () => {
  const { kept } = await phoneWithDraft();
  const stored = [...kept].map(([name, bytes]) => name + Buffer.from(bytes).toString('latin1'));
  expect(stored).toHaveLength(3);
  expect(stored.join()).not.toMatch(/secret|PASSWORD|shop/);
});

test.each([0, 1, 2])('a draft whose file %i is damaged counts as none', async (index) => {
  const { kept, services } = await phoneWithDraft();
  [...kept.values()][index][30] ^= 1;
  expect(await find(services)).toBeNull();
});

test('after its key is lost there is no draft, and a new one can be kept', async () => {
  const { services } = await phoneWithDraft();
  services.keyStore.items.clear();
  expect(await find(services)).toBeNull();
  await phoneWithDraft(services);
  expect(await find(services)).toMatchObject(draft);
});

test.each([1, 2, 3, 4, 5, 6])('a phone whose read number %i fails loses no draft', async (failing) => {
  const { services } = await phoneWithDraft();
  let reads = 0;
  const failingOnce =
    (read) =>
    async (...args) => {
      if ((reads += 1) === failing) throw new Error('Busy');
      return read(...args);
    };
  const busy = {
    ...services,
    keyStore: { ...services.keyStore, get: failingOnce(services.keyStore.get) },
    files: { kept: { ...services.files.kept, read: failingOnce(services.files.kept.read) } },
  };
  await find(busy).catch(() => null);
  reads = 0;
  await slotOf(busy)
    .write('/etc/hosts', draft)
    .catch(() => null);
  expect(await find(services)).toMatchObject(draft);
});

test('it goes with its server, and so does its key', async () => {
  const app = await runtimeForTest([await standInForTest()]);
  const { kept } = await phoneWithDraft(app.services);
  await app.fleet.remove('server-1');
  expect([...kept.keys(), ...app.services.keyStore.items.keys()]).toEqual([]);
});

test('2 MB is encrypted in small pieces, once, and without timers when the app leaves the screen', async () => {
  const services = createMemoryServices();
  const write = vi.spyOn(services.files.kept, 'write');
  const stoppedTimer = vi.fn((_ms, signal) => new Promise((resolve) => onAbort(signal, resolve)));
  const slot = slotOf({ ...services, sleep: stoppedTimer });
  const large = { ...draft, base: `a${'😀'.repeat(500_000)}` };
  void slot.write(PATH, large);
  await expect.poll(() => stoppedTimer).toHaveBeenCalled();
  await slot.flush();
  expect(Math.max(...write.mock.calls.map(([, , bytes]) => bytes.length))).toBeLessThan(200_000);

  write.mockClear();
  await slot.write(PATH, { ...large, edits: [] });
  expect(write).toHaveBeenCalledTimes(1);
  expect((await find(services)).base === large.base).toBe(true);
});
