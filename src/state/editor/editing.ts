import { createStore } from 'zustand/vanilla';

import type { TextFile, Version } from '../../panel/editor/body';
import type { Draft, DraftStore } from '../../storage/drafts';
import { replayOn, type Edit } from '../../utils/edits';

const DRAFT_INTERVAL_MS = 300;

interface Work extends Draft {
  /** As last read from the server. A restored draft may rest on an older version. */
  file: TextFile;
  replay: (edits: Edit[]) => string;
  /** Rises whenever the page must start again from `base`. */
  revision: number;
  isDirty: boolean;
  isRestored: boolean;
}

export type Editing = ReturnType<typeof createEditing>;

const untouched = ({ text, mtime }: TextFile): Draft => ({
  base: text,
  edits: [],
  saved: { edits: [], mtime },
});

/** The work on one file. It is held here and not in the page, which the system may end at any time. */
export function createEditing(drafts: DraftStore, onDraftFailure: () => void) {
  const state = createStore<Work | null>(() => null);
  let draftTimer: ReturnType<typeof setTimeout> | undefined;
  let hasWarned = false;

  async function keepDraft() {
    clearTimeout(draftTimer);
    draftTimer = undefined;
    const work = state.getState();
    try {
      await (work?.isDirty
        ? drafts.write({ base: work.base, edits: work.edits, saved: work.saved })
        : drafts.remove());
    } catch {
      if (!hasWarned) onDraftFailure();
      hasWarned = true;
    }
  }

  function set(work: Omit<Work, 'isDirty'>) {
    const wasDirty = state.getState()?.isDirty;
    const isDirty = work.replay(work.edits) !== work.file.text;
    state.setState({ ...work, isDirty, isRestored: work.isRestored && isDirty }, true);
    if (isDirty) draftTimer ??= setTimeout(keepDraft, DRAFT_INTERVAL_MS);
    else if (wasDirty) void keepDraft();
  }

  function start(file: TextFile, found?: Draft | null) {
    // A draft that the server already holds is left from a save whose answer was lost.
    const isRestored = !!found && replayOn(found.base)(found.edits) !== file.text;
    const draft = isRestored ? found : untouched(file);
    const revision = (state.getState()?.revision ?? 0) + 1;
    set({ ...draft, file, revision, replay: replayOn(draft.base), isRestored });
    if (found && !isRestored) void keepDraft();
  }

  return {
    state,
    start,

    edit(revision: number, edits: Edit[]) {
      const work = state.getState();
      if (work?.revision === revision) set({ ...work, edits });
    },

    discard() {
      const work = state.getState();
      if (work) start(work.file);
    },

    /** For when the app leaves the screen, since its timers then stop. */
    keepDraftNow: () => (draftTimer === undefined ? undefined : keepDraft()),

    /** The text as it is now. What is typed while it is being saved stays unsaved. */
    prepareSave() {
      const work = state.getState();
      if (!work) return null;
      const { file, replay, edits, saved, revision } = work;
      const known: Version = { ...file, text: replay(saved.edits), mtime: saved.mtime };

      function markSaved(savedFile: TextFile) {
        const latest = state.getState();
        if (latest?.revision !== revision) return start(savedFile);
        set({ ...latest, file: savedFile, saved: { edits, mtime: savedFile.mtime }, isRestored: false });
      }
      return { text: replay(edits), known, markSaved };
    },
  };
}
