import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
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
    static pickDirectoryAsync = vi.fn();
    get name() {
      return this.uri.split('/').at(-1);
    }
    async copy({ uri }) {
      const target = uri.startsWith('content:') ? `${uri}/${this.name}` : uri;
      if (disk.files.has(target)) throw { code: 'ERR_DESTINATION_ALREADY_EXISTS' };
      new Entry(target).write(this.bytesSync());
    }
    rename(name) {
      const target = new Entry(this.uri.replace(/[^/]+$/, name));
      this.moveSync(target);
      this.uri = target.uri;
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
  disk.stepsLeft = Infinity;
  Platform.OS = 'android';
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
  Platform.OS = 'ios';
  const files = createPhoneFiles();
  const uri = 'cache/DocumentPicker/1.zip';
  disk.files.set(uri, older);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'site.zip', size: 0 }] });
  expect(await files.pick()).toEqual({ uri, name: 'site.zip', sizeBytes: 2 });
  files.discard(uri);
  expect(disk.files.size).toBe(0);
});

test('on Android the picker copies nothing, and a copy that fails leaves nothing', async () => {
  const files = createPhoneFiles();
  const uri = 'content://documents/1';
  disk.files.set(uri, older);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'site.zip' }] });
  const picked = await files.pick();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  expect(picked).toEqual({ uri: expect.stringMatching(/^cache\//), name: 'site.zip', sizeBytes: 2 });
  files.discard(picked.uri);
  expect([...disk.files.keys()]).toEqual([uri]);

  vi.spyOn(Directory.prototype, 'copy').mockImplementationOnce(async (target) => {
    target.write(newer);
    throw new Error('ENOSPC');
  });
  await expect(files.pick()).rejects.toThrow('free space');
  expect([...disk.files.keys()]).toEqual([uri]);
});

test('Android saves a download in the chosen folder, and replaces nothing there', async () => {
  const files = createPhoneFiles();
  const uri = files.reserve('site.tar.gz');
  const folder = 'content://backups';
  disk.files.set(uri, newer).set(`${folder}/site.tar.gz`, older).set(`${folder}/site-2.tar.gz`, older);

  Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  expect(await files.save(uri)).toBe(false);
  Directory.pickDirectoryAsync.mockResolvedValueOnce(new Directory(folder));
  expect(await files.save(uri)).toBe(true);
  files.discard(uri);
  expect(Object.fromEntries(disk.files)).toEqual({
    [`${folder}/site.tar.gz`]: older,
    [`${folder}/site-2.tar.gz`]: older,
    [`${folder}/site-3.tar.gz`]: newer,
  });
});

test('text is written as bytes, so that a NUL does not cut it', () => {
  const { uri } = createPhoneFiles().stage('error.log', 'a\0é');
  expect(disk.files.get(uri)).toEqual(Uint8Array.of(0x61, 0, 0xc3, 0xa9));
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
