import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPhoneFiles } from './phoneFiles';

const disk = vi.hoisted(() => ({ files: new Map(), stepsLeft: Infinity }));

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));
vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-file-system', () => {
  function step(change) {
    if (disk.stepsLeft-- <= 0) throw new Error('The app was killed');
    change();
  }
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get contents() {
      return [...disk.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.contents.length > 0;
    }
    get size() {
      return this.bytesSync().length;
    }
    create = () => undefined;
    bytesSync = () => disk.files.get(this.uri);
    delete = () => step(() => this.contents.forEach((uri) => disk.files.delete(uri)));
    write(bytes) {
      step(() => disk.files.set(this.uri, bytes.slice(0, 1)));
      step(() => disk.files.set(this.uri, bytes));
    }
    moveSync(target, options) {
      if (options?.overwrite) target.delete();
      if (target.exists) throw new Error('The destination exists');
      step(() => disk.files.set(target.uri, this.bytesSync()).delete(this.uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache', document: 'documents' } };
});

const [older, newer] = [Uint8Array.of(1, 1), Uint8Array.of(2, 2)];

beforeEach(() => {
  disk.files.clear();
  vi.useFakeTimers();
});

test('a launch clears old downloads and picked copies, and nothing else', () => {
  for (const uri of ['cache/downloads/1/a.sql', 'cache/DocumentPicker/b.zip', 'cache/font.ttf']) {
    disk.files.set(uri, older);
  }
  createPhoneFiles();
  expect([...disk.files.keys()]).toEqual(['cache/font.ttf']);
});

test('two downloads of one name do not meet', () => {
  const files = createPhoneFiles();
  expect(files.reserve('../a.sql')).toMatch(/^cache\/downloads\/[\w-]+\/\.\._a\.sql$/);
  expect(files.reserve('a.sql')).not.toBe(files.reserve('a.sql'));
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s, a shared download waits for its receiver: %s', async (system, waits) => {
  Platform.OS = system;
  const files = createPhoneFiles();
  const [shared, unshared] = [files.reserve('a.sql'), files.reserve('b.sql')];
  disk.files.set(shared, older).set(unshared, older);
  await files.share(shared);
  [shared, unshared].forEach(files.discard);
  expect([...disk.files.keys()]).toEqual(waits ? [shared] : []);
  vi.runAllTimers();
  expect(disk.files.size).toBe(0);
});

test('a picked file has the size of its copy, which can be discarded', async () => {
  const files = createPhoneFiles();
  const uri = 'cache/DocumentPicker/1.zip';
  disk.files.set(uri, older);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'site.zip', size: 0 }] });
  expect(await files.pick()).toEqual({ uri, name: 'site.zip', sizeBytes: 2 });
  files.discard(uri);
  expect(disk.files.size).toBe(0);
});

test.each([0, 1, 2, 3, 4])('a kept file is whole when the app dies %i steps into a write', async (steps) => {
  const { kept } = createPhoneFiles();
  await kept.write('shop', 'draft', older);
  disk.stepsLeft = steps;
  await expect(kept.write('shop', 'draft', newer)).rejects.toThrow('killed');
  disk.stepsLeft = Infinity;
  expect([older, newer]).toContainEqual(await kept.read('shop', 'draft'));
  await kept.remove('shop', 'draft');
  expect(disk.files.size).toBe(0);
});

test("removing one server's kept files leaves another's", async () => {
  const { kept } = createPhoneFiles();
  await kept.write('shop', 'draft', older);
  await kept.write('shop-2', 'draft', newer);
  await kept.removeAll('shop');
  expect([await kept.read('shop', 'draft'), await kept.read('shop-2', 'draft')]).toEqual([null, newer]);
});
