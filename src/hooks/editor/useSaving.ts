import { useState } from 'react';
import { useStore } from 'zustand';

import type { TextFile } from '../../panel/editor/open';
import { Conflict, TextFault } from '../../panel/editor/saveErrors';
import type { SaveContext } from '../../state/editor/afterSave';
import { fileSaving } from '../../state/editor/changes';
import type { Editing } from '../../state/editor/editing';
import type { Edit } from '../../utils/edits';
import { mergeEdits } from '../../utils/mergeEdits';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useSubmission, type Attempt } from '../forms/useSubmission';
import { useStartChange } from '../panel/useChanges';

export interface FileConflict {
  theirs: string;
  mine: string;
  onOverwrite: () => void;
  onReload: () => void;
  /** Absent where the two changed the same lines. */
  onKeepBoth?: () => void;
}

interface Options extends SaveContext {
  onConflict: (conflict: FileConflict) => void;
  onGone: (createAgain: () => void) => void;
}

interface Save {
  /** An earlier version, in place of the edited text. */
  version?: TextFile;
  /** What the user has seen on the server, and chosen to replace. */
  overwritten?: TextFile;
}

/** Saves the edits, and guards them until they are saved. */
export function useSaving(editing: Editing, { onConflict, onGone, ...context }: Options) {
  const start = useStartChange();
  const submission = useSubmission();
  const isDirty = useStore(editing.state, (work) => work?.isDirty ?? false);
  useLeaveGuard(isDirty, submission, editing.discard);
  /** A fault in the text itself. Any other failure is a toast. */
  const [fault, setFault] = useState<TextFault>();

  async function send(attempt: Attempt, { version, overwritten }: Save) {
    const prepared = editing.prepareSave();
    if (!prepared) return;
    const [known, wanted] = [overwritten ?? prepared.known, version ?? prepared.wanted];

    setFault(undefined);
    const outcome = await start(fileSaving(known, wanted, context), attempt);
    if (outcome.kind === 'done') (version ? editing.start : prepared.markSaved)(outcome.result.file);
    if (outcome.kind !== 'failed' || attempt.signal.aborted) return;

    const { error } = outcome;
    if (error instanceof TextFault) setFault(version ? new TextFault(error.reason) : error);
    if (!(error instanceof Conflict)) return;
    const { theirs } = error;
    if (!theirs) return onGone(() => save({ version, overwritten: { ...known, text: '', mtime: null } }));
    const isMergeable = !version && theirs.encoding === known.encoding && theirs.text !== prepared.known.text;
    const merged = isMergeable ? mergeEdits(prepared.known.text, wanted.text, theirs.text) : null;
    onConflict({
      theirs: theirs.text,
      mine: wanted.text,
      onOverwrite: () => save({ version, overwritten: theirs }),
      onReload: () => editing.start(theirs),
      onKeepBoth: merged ? () => keepBoth(theirs, merged) : undefined,
    });
  }

  function keepBoth(theirs: TextFile, edits: Edit[]) {
    editing.startEdited(theirs, edits);
    save();
  }

  function save(what: Save = {}) {
    void submission.run((attempt) => send(attempt, what));
  }

  return { save, isSaving: submission.isSubmitting, fault, dismissFault: () => setFault(undefined) };
}
