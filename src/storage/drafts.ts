import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import PQueue from 'p-queue';
import { z } from 'zod';

import { editSchema } from '../utils/edits';
import { readSecret, secretRef, type KeyStore } from './secrets';

const VERSION = 1;
const KEY_BYTES = 32;

const progressSchema = z.object({
  edits: z.array(editSchema),
  /** What the server was last known to hold: these edits on the same base, at this modified time. */
  saved: z.object({ edits: z.array(editSchema), mtime: z.number().nullable() }),
});
const storedProgress = progressSchema.extend({ version: z.literal(VERSION), baseDigest: z.string() });

/** Unsaved work: the text as it was opened, and what has been done to it since. */
export type Draft = z.infer<typeof progressSchema> & { base: string };

interface Device {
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

export type DraftStore = ReturnType<typeof openDraft>;

// Shared by all drafts, so that two of them cannot each make the server's key.
const inTurn = new PQueue({ concurrency: 1 });
// The same file can be open in two tabs, so a stored base is trusted only by the last to write.
let lastWriter: unknown;

/** One file's encrypted draft. Its base is a file apart, so that typing in a large text writes little. */
export function openDraft({ keyStore, crypto, files: { kept } }: Device, serverId: string, path: string) {
  const keyRef = secretRef(serverId, 'draft-key');
  const nameOf = async (part: 'base' | 'progress') => `draft-${await crypto.md5(path)}-${part}`;
  const cipherOf = (key: string) =>
    managedNonce(xchacha20poly1305, (count = 0) => crypto.randomBytes(count).slice())(hexToBytes(key));
  let written: { base: string; digest: string; key: string } | null = null;

  async function makeKey() {
    const key = bytesToHex(crypto.randomBytes(KEY_BYTES));
    await keyStore.set(keyRef, key);
    return key;
  }

  const seal = async (part: 'base' | 'progress', value: unknown, key: string) =>
    kept.write(serverId, await nameOf(part), cipherOf(key).encrypt(utf8ToBytes(JSON.stringify(value))));

  async function unseal(part: 'base' | 'progress'): Promise<unknown> {
    const sealed = await kept.read(serverId, await nameOf(part));
    const key = sealed && (await readSecret(keyStore, keyRef));
    return sealed && key ? JSON.parse(bytesToUtf8(cipherOf(key).decrypt(sealed))) : null;
  }

  async function read(): Promise<Draft | null> {
    const progress = storedProgress.nullable().parse(await unseal('progress'));
    if (!progress) return null;
    const base = z.string().parse(await unseal('base'));
    const { edits, saved, baseDigest } = progress;
    return baseDigest === (await crypto.md5(base)) ? { base, edits, saved } : null;
  }

  async function write({ base, ...progress }: Draft) {
    if (written?.base !== base || lastWriter !== write) {
      const key = (await readSecret(keyStore, keyRef)) ?? (await makeKey());
      await seal('base', base, key);
      written = { base, key, digest: await crypto.md5(base) };
      lastWriter = write;
    }
    await seal('progress', { version: VERSION, baseDigest: written.digest, ...progress }, written.key);
  }

  async function remove() {
    lastWriter = null;
    await kept.remove(serverId, await nameOf('progress'));
    await kept.remove(serverId, await nameOf('base'));
  }

  return {
    /** Null also for one that is damaged, has lost its key or is from a later release. */
    read: () => inTurn.add(read).catch(() => null),
    write: (draft: Draft) => inTurn.add(() => write(draft)),
    remove: () => inTurn.add(remove),
  };
}
