import PQueue from 'p-queue';
import { z } from 'zod';

import { editSchema } from '../utils/edits';
import { openSealedFiles, type SealingDevice } from './sealedFiles';

const VERSION = 1;

const progressSchema = z.object({
  edits: z.array(editSchema),
  /** What the server was last known to hold: these edits on the same base, at this modified time. */
  saved: z.object({ edits: z.array(editSchema), mtime: z.number().nullable() }),
});
const storedProgress = progressSchema.extend({ version: z.literal(VERSION), baseDigest: z.string() });

/** Unsaved work: the text as it was opened, and what has been done to it since. */
export type Draft = z.infer<typeof progressSchema> & { base: string };

export type DraftStore = ReturnType<typeof openDraft>;

// A draft is two files, which must be written and read together.
const inTurn = new PQueue({ concurrency: 1 });
// The same file can be open in two tabs, so a stored base is trusted only by the last to write.
let lastWriter: unknown;

/** One file's encrypted draft. Its base is a file apart, so that typing in a large text writes little. */
export function openDraft(device: SealingDevice, serverId: string, path: string) {
  const { crypto } = device;
  const files = openSealedFiles(device, serverId);
  const nameOf = async (part: 'base' | 'progress') => `draft-${await crypto.md5(path)}-${part}`;
  let written: { base: string; digest: string } | null = null;

  async function read(): Promise<Draft | null> {
    const progress = storedProgress.nullable().parse(await files.read(await nameOf('progress')));
    if (!progress) return null;
    const base = z.string().parse(await files.read(await nameOf('base')));
    const { edits, saved, baseDigest } = progress;
    return baseDigest === (await crypto.md5(base)) ? { base, edits, saved } : null;
  }

  async function write({ base, ...progress }: Draft) {
    if (written?.base !== base || lastWriter !== write) {
      await files.write(await nameOf('base'), base);
      written = { base, digest: await crypto.md5(base) };
      lastWriter = write;
    }
    await files.write(await nameOf('progress'), { version: VERSION, baseDigest: written.digest, ...progress });
  }

  async function remove() {
    lastWriter = null;
    await files.remove(await nameOf('progress'));
    await files.remove(await nameOf('base'));
  }

  return {
    /** Null also for one that is damaged, has lost its key or is from a later release. */
    read: () => inTurn.add(read).catch(() => null),
    write: (draft: Draft) => inTurn.add(() => write(draft)),
    remove: () => inTurn.add(remove),
  };
}
