import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import PQueue from 'p-queue';

import { secretRef, type KeyStore } from './secrets';

const KEY_BYTES = 32;

export interface SealingDevice {
  keyStore: KeyStore;
  crypto: { md5(text: string): Promise<string>; randomBytes(count: number): Uint8Array };
  files: {
    kept: {
      read(serverId: string, name: string): Promise<Uint8Array | null>;
      write(serverId: string, name: string, bytes: Uint8Array): Promise<void>;
      remove(serverId: string, name: string): Promise<void>;
    };
  };
}

// Two first writes must not each make the server's key.
const keyMaking = new PQueue({ concurrency: 1 });

/** JSON files of one server, encrypted with a key that only the phone's secure store has. */
export function openSealedFiles({ keyStore, crypto, files: { kept } }: SealingDevice, serverId: string) {
  const keyRef = secretRef(serverId, 'draft-key');
  const cipherOf = (key: string) =>
    managedNonce(xchacha20poly1305, (count = 0) => crypto.randomBytes(count).slice())(hexToBytes(key));
  let knownKey: string | null = null;
  // Not `readSecret`: a store that fails to answer still has the key, which must not be replaced.
  const readKey = async () => (knownKey ??= await keyStore.get(keyRef));

  async function makeKey() {
    const key = bytesToHex(crypto.randomBytes(KEY_BYTES));
    await keyStore.set(keyRef, key);
    return key;
  }

  return {
    /** Null for a file that is absent, damaged or has lost its key. Throws if the phone fails to answer. */
    async read(name: string): Promise<unknown> {
      const sealed = await kept.read(serverId, name);
      const key = sealed && (await readKey());
      try {
        return sealed && key ? JSON.parse(bytesToUtf8(cipherOf(key).decrypt(sealed))) : null;
      } catch {
        return null;
      }
    },

    async write(name: string, value: unknown) {
      const key = await keyMaking.add(async () => (await readKey()) ?? makeKey());
      await kept.write(serverId, name, cipherOf(key).encrypt(utf8ToBytes(JSON.stringify(value))));
    },

    remove: (name: string) => kept.remove(serverId, name),
  };
}
