import { bytesToHex } from '@noble/ciphers/utils.js';
import PQueue from 'p-queue';

import { isWithin, nameOf } from '../panel/files/paths';
import { openDraftFiles, piecesOf, type Draft, type DraftDevice, type DraftEntry } from './draftFiles';

export type { Draft };
export type Drafts = ReturnType<typeof createDrafts>;
export type DraftSlot = ReturnType<Drafts['open']>;

export interface FoundDraft extends Draft {
  id: string;
}

interface OpenEditor {
  serverId: string;
  /** The draft that it is working on. */
  held: { id: string; base: string } | null;
  onMoved(from: string, to: string): void;
}

export const movedPath = (path: string, from: string, to: string) =>
  isWithin(path, from) ? to + path.slice(from.length) : path;

/** Every server's drafts. Each open editor has a draft of its own, so two on one file cannot harm each other's. */
export function createDrafts(device: DraftDevice) {
  const inTurn = new PQueue({ concurrency: 1 });
  const editors = new Set<OpenEditor>();
  let hurry = new AbortController();

  function open(serverId: string, onMoved: OpenEditor['onMoved']) {
    const files = openDraftFiles(device, serverId);
    const editor: OpenEditor = { serverId, held: null, onMoved };
    const isFree = ({ id }: DraftEntry) => ![...editors].some(({ held }) => held?.id === id);

    /** The index goes first, so that no file is ever left that nothing names. */
    async function add(path: string, draft: Draft) {
      const pieces = piecesOf(draft.base);
      const entry = { id: bytesToHex(device.crypto.randomBytes(8)), path, pieces: pieces.length };
      await files.writeIndex([entry, ...(await files.readIndex())]);
      try {
        await files.writeBase(entry, pieces, hurry.signal);
        await files.writeProgress(entry, draft);
        return entry.id;
      } catch (error) {
        await remove(entry.id);
        throw error;
      }
    }

    async function remove(id: string | undefined) {
      const entries = id === undefined ? [] : await files.readIndex();
      const entry = entries.find((one) => one.id === id);
      if (!entry) return;
      await files.remove(entry);
      await files.writeIndex(entries.filter((one) => one !== entry));
    }

    async function write(path: string, draft: Draft) {
      const { held } = editor;
      const entries = await files.readIndex();
      const entry = held?.base === draft.base && entries.find(({ id }) => id === held.id);
      if (!entry) {
        editor.held = { id: await add(path, draft), base: draft.base };
        return remove(held?.id);
      }
      await files.writeProgress(entry, draft);
      if (entry.path !== path)
        await files.writeIndex(entries.map((one) => (one === entry ? { ...one, path } : one)));
    }

    async function candidates(path: string) {
      const old = await files.readFirstVersion(path);
      if (old) await add(path, old.draft).then(old.remove);
      return (await files.readIndex()).filter(
        (entry) => isFree(entry) && nameOf(entry.path) === nameOf(path),
      );
    }

    async function firstReadable(entries: DraftEntry[]): Promise<FoundDraft | null> {
      for (const entry of entries) {
        const draft = await files.read(entry);
        if (draft) return { ...draft, id: entry.id };
        await remove(entry.id);
      }
      return null;
    }

    return {
      /** Until the returned function is called, no other editor is given this one's draft. */
      hold() {
        editors.add(editor);
        return () => void editors.delete(editor);
      },

      /** The file's newest draft. `realPath` is asked only if a draft of that name lies under another path. */
      async find(path: string, realPath: () => Promise<string>) {
        const entries = await inTurn.add(() => candidates(path));
        const paths = entries.some((entry) => entry.path !== path) ? [path, await realPath()] : [path];
        return inTurn.add(() => firstReadable(entries.filter((entry) => paths.includes(entry.path))));
      },

      /** Goes on with a draft that was found, in place of its own. */
      adopt: ({ id, base }: FoundDraft) =>
        inTurn.add(async () => {
          const { held } = editor;
          editor.held = { id, base };
          if (held?.id !== id) await remove(held?.id);
        }),

      write: (path: string, draft: Draft) => inTurn.add(() => write(path, draft)),

      /** Its own draft, unless one that was found is given. */
      remove: (found?: FoundDraft) => inTurn.add(() => remove((found ?? editor.held)?.id)),

      /** Finishes all writing without a pause, since timers stop once the app has left the screen. */
      async flush() {
        hurry.abort();
        await inTurn.onIdle();
        hurry = new AbortController();
      },
    };
  }

  /** Lets drafts and open editors follow a file or folder that was renamed or moved. */
  async function move(serverId: string, from: string, to: string) {
    for (const editor of editors) if (editor.serverId === serverId) editor.onMoved(from, to);
    await inTurn.add(async () => {
      const files = openDraftFiles(device, serverId);
      const entries = await files.readIndex();
      if (!entries.some(({ path }) => isWithin(path, from))) return;
      await files.writeIndex(entries.map((entry) => ({ ...entry, path: movedPath(entry.path, from, to) })));
    });
  }

  return { open, move };
}
