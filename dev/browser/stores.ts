import type { TextStore } from '../../src/storage/records';
import { secretRef, type KeyStore } from '../../src/storage/secrets';
import { DEMO_KEY } from '../demoKey';

export function createTextStore(storage: Storage): TextStore {
  return {
    getAllKeys: async () => Object.keys(storage),
    multiGet: async (keys) => keys.map((key) => [key, storage.getItem(key)]),
    setItem: async (key, value) => storage.setItem(key, value),
    multiRemove: async (keys) => keys.forEach((key) => storage.removeItem(key)),
  };
}

/** The stored item whose presence says that `ref` holds the demo key. */
export const demoKeyMark = (ref: string) => `holds-demo-key:${ref}`;

const isDraftKey = (ref: string) => ref.startsWith(secretRef('', 'draft-key'));

/**
 * A browser has no safe place for a secret, so a real one lasts only until the page is left.
 * The keys that seal drafts open no server, and last as long as the tab.
 */
export function createKeyStore(storage: Storage, tabStorage: Storage): KeyStore {
  const inMemory = new Map<string, string>();

  function forget(ref: string) {
    inMemory.delete(ref);
    tabStorage.removeItem(ref);
    storage.removeItem(demoKeyMark(ref));
  }

  return {
    get: async (ref) =>
      storage.getItem(demoKeyMark(ref)) ? DEMO_KEY : (inMemory.get(ref) ?? tabStorage.getItem(ref)),
    async set(ref, secret) {
      forget(ref);
      if (secret === DEMO_KEY) storage.setItem(demoKeyMark(ref), 'true');
      else if (isDraftKey(ref)) tabStorage.setItem(ref, secret);
      else inMemory.set(ref, secret);
    },
    remove: async (ref) => forget(ref),
  };
}
