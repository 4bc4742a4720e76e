import { createStore } from 'zustand/vanilla';

import type { TextFile } from '../../panel/editor/open';
import { movedPath, type Draft, type Drafts, type FoundDraft } from '../../storage/drafts';
import { BOM, replayOn, withoutBom, type Edit } from '../../utils/edits';
import { mergeEdits } from '../../utils/mergeEdits';

const DRAFT_INTERVAL_MS = 300;

interface Work extends Omit<Draft, 'encoding'> {
  /** As last read from the server. A restored draft may rest on an older version. */
  file: TextFile;
  replay: (edits: Edit[]) => string;
  /** Rises whenever the page must start again from `base`. */
  revision: number;
  isDirty: boolean;
  isRestored: boolean;
  /** A draft of a text that the file no longer has. It may be another file's, so the user decides. */
  offered?: FoundDraft;
}

export type Editing = ReturnType<typeof createEditing>;
export type PreparedSave = NonNullable<ReturnType<Editing['prepareSave']>>;

const untouched = ({ text, mtime }: TextFile): Draft => ({
  base: text,
  edits: [],
  saved: { edits: [], mtime },
});

/** BaoTa gave version 1 a file's text without its BOM. */
const withFilesBom = (found: FoundDraft, { text }: TextFile) =>
  found.encoding === undefined && text.startsWith(BOM) ? BOM + withoutBom(found.base) : found.base;

/** A draft's edits on the file's newer text, or its own whole text where the two cannot be merged. */
export function openedDraft(file: TextFile, found: FoundDraft) {
  const replay = replayOn(withFilesBom(found, file));
  const own = replay(found.edits);
  const merged = mergeEdits(replay(found.saved.edits), own, file.text);
  return { merged, text: merged ? replayOn(file.text)(merged) : own };
}

/** The work on one file. It is held here and not in the page, which the system may end at any time. */
export function createEditing(allDrafts: Drafts, serverId: string, onDraftFailure: () => void) {
  const state = createStore<Work | null>(() => null);
  const drafts = allDrafts.open(serverId, moveFile);
  let draftTimer: ReturnType<typeof setTimeout> | undefined;
  let hasWarned = false;

  function warn() {
    if (!hasWarned) onDraftFailure();
    hasWarned = true;
  }

  function keepDraft() {
    clearTimeout(draftTimer);
    draftTimer = undefined;
    const work = state.getState();
    if (!work?.isDirty) return void drafts.remove().catch(warn);
    const { file, base, edits, saved } = work;
    drafts.write(file.path, { base, edits, saved, encoding: file.encoding }).catch(warn);
  }

  function set(work: Omit<Work, 'isDirty'>) {
    const wasDirty = state.getState()?.isDirty;
    const isDirty = work.replay(work.edits) !== work.file.text;
    state.setState({ ...work, isDirty, isRestored: work.isRestored && isDirty }, true);
    if (isDirty) draftTimer ??= setTimeout(keepDraft, DRAFT_INTERVAL_MS);
    else if (wasDirty) keepDraft();
  }

  function begin(file: TextFile, { base, edits, saved }: Draft, more: Pick<Work, 'isRestored' | 'offered'>) {
    const revision = (state.getState()?.revision ?? 0) + 1;
    set({ file, base, edits, saved, revision, replay: replayOn(base), ...more });
  }

  function restore(file: TextFile, found: FoundDraft) {
    drafts.adopt(found).catch(warn);
    begin(file, { ...found, base: withFilesBom(found, file) }, { isRestored: true });
  }

  function start(file: TextFile, found?: FoundDraft | null) {
    const replay = found && replayOn(withFilesBom(found, file));
    // A draft that the server already has is left from a save whose answer was lost.
    const isSaved = found && replay?.(found.edits) === file.text;
    if (isSaved) drafts.remove(found).catch(warn);
    else if (found && replay?.(found.saved.edits) === file.text) {
      return restore(file, { ...found, saved: { ...found.saved, mtime: file.mtime } });
    }
    begin(file, untouched(file), { isRestored: false, offered: (!isSaved && found) || undefined });
  }

  function startEdited(file: TextFile, edits: Edit[]) {
    begin(file, { ...untouched(file), edits }, { isRestored: false });
  }

  function moveFile(from: string, to: string) {
    const work = state.getState();
    const path = work && movedPath(work.file.path, from, to);
    if (path && path !== work.file.path) set({ ...work, file: { ...work.file, path } });
  }

  return {
    state,
    start,
    startEdited,
    moveFile,
    findDraft: drafts.find,
    holdDraft: drafts.hold,

    edit(revision: number, edits: Edit[]) {
      const work = state.getState();
      if (work?.revision === revision) set({ ...work, edits });
    },

    discard() {
      const work = state.getState();
      if (work) begin(work.file, untouched(work.file), { isRestored: false, offered: work.offered });
    },

    answerOffer(isWanted: boolean) {
      const work = state.getState();
      if (!work?.offered) return;
      const { file, offered } = work;
      if (!isWanted) {
        drafts.remove(offered).catch(warn);
        return set({ ...work, offered: undefined });
      }
      const { merged } = openedDraft(file, offered);
      if (!merged) return restore(file, offered);
      drafts.adopt(offered).catch(warn);
      startEdited(file, merged);
    },

    /** For when the app leaves the screen, since its timers then stop. */
    keepDraftNow() {
      if (draftTimer !== undefined) keepDraft();
      return drafts.flush();
    },

    /** The text as it is now. What is typed while it is being saved stays unsaved. */
    prepareSave() {
      const work = state.getState();
      if (!work) return null;
      const { file, replay, edits, saved, revision } = work;
      const known: TextFile = { ...file, text: replay(saved.edits), mtime: saved.mtime };

      function markSaved(savedFile: TextFile) {
        const latest = state.getState();
        if (latest?.revision !== revision) return start(savedFile);
        set({ ...latest, file: savedFile, saved: { edits, mtime: savedFile.mtime }, isRestored: false });
      }
      return { wanted: { text: replay(edits), encoding: file.encoding }, known, markSaved };
    },
  };
}
