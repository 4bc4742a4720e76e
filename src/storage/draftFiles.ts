import { z } from 'zod';

import { editSchema } from '../utils/edits';
import type { Sleep } from '../utils/sleep';
import { openSealedFiles, type SealingDevice } from './sealedFiles';

const VERSION = 2;
const INDEX = 'drafts';
/** Encrypting this much holds a phone's JavaScript thread for a few hundredths of a second. */
const PIECE_LENGTH = 64 * 1024;

const progressSchema = z.object({
  edits: z.array(editSchema),
  /** What the server was last known to hold: these edits on the same base, at this modified time. */
  saved: z.object({ edits: z.array(editSchema), mtime: z.number().nullable() }),
  /** Absent in a draft of version 1. */
  encoding: z.string().optional(),
});
const entrySchema = z.object({ id: z.string(), path: z.string(), pieces: z.number() });
const indexSchema = z.object({ version: z.literal(VERSION), entries: z.array(entrySchema) });
const firstVersionSchema = progressSchema.extend({ version: z.literal(1), baseDigest: z.string() });

/** Unsaved work: the text as it was opened, and what has been done to it since. */
export type Draft = z.infer<typeof progressSchema> & { base: string };
export type DraftEntry = z.infer<typeof entrySchema>;
export type DraftDevice = SealingDevice & { sleep: Sleep };

export function piecesOf(text: string) {
  const pieces: string[] = [];
  for (let from = 0; from < text.length;) {
    const isInsidePair = (text.codePointAt(from + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    pieces.push(text.slice(from, (from += PIECE_LENGTH + Number(isInsidePair))));
  }
  return pieces;
}

/** One server's drafts as encrypted files: an index, and for each draft its edits and its base, in pieces. */
export function openDraftFiles(device: DraftDevice, serverId: string) {
  const files = openSealedFiles(device, serverId);
  const pieceNames = ({ id, pieces }: DraftEntry) =>
    Array.from({ length: pieces }, (_, index) => `draft-${id}-${index}`);

  return {
    /** Newest first. An index that is damaged or has lost its key counts as empty. */
    async readIndex() {
      return indexSchema.safeParse(await files.read(INDEX)).data?.entries ?? [];
    },

    writeIndex: (entries: DraftEntry[]) =>
      entries.length > 0 ? files.write(INDEX, { version: VERSION, entries }) : files.remove(INDEX),

    /** Null for a draft that was cut off as it was first written, or is damaged. */
    async read(entry: DraftEntry): Promise<Draft | null> {
      let base = '';
      for (const name of pieceNames(entry)) {
        if (base) await device.sleep(0);
        const piece = await files.read(name);
        if (typeof piece !== 'string') return null;
        base += piece;
      }
      const progress = progressSchema.safeParse(await files.read(`draft-${entry.id}`)).data;
      return progress ? { ...progress, base } : null;
    },

    /** Pauses between pieces so that typing goes on, until `hurry` aborts. */
    async writeBase(entry: DraftEntry, pieces: string[], hurry: AbortSignal) {
      for (const [index, name] of pieceNames(entry).entries()) {
        if (index > 0 && !hurry.aborted) await device.sleep(0, hurry);
        await files.write(name, pieces[index]);
      }
    },

    writeProgress: ({ id }: DraftEntry, { edits, saved, encoding }: Draft) =>
      files.write(`draft-${id}`, { edits, saved, encoding }),

    async remove(entry: DraftEntry) {
      for (const name of [`draft-${entry.id}`, ...pieceNames(entry)]) await files.remove(name);
    },

    /** Version 1 had no index: a draft was two files, named after the path by which it was opened. */
    async readFirstVersion(path: string) {
      const stem = `draft-${await device.crypto.md5(path)}`;
      const progress = firstVersionSchema.safeParse(await files.read(`${stem}-progress`)).data;
      const base = progress && (await files.read(`${stem}-base`));
      if (typeof base !== 'string' || progress?.baseDigest !== (await device.crypto.md5(base))) return null;
      return {
        draft: { base, edits: progress.edits, saved: progress.saved },
        remove: () => Promise.all([files.remove(`${stem}-progress`), files.remove(`${stem}-base`)]),
      };
    },
  };
}
