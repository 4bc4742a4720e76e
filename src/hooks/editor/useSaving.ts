import { useState } from 'react';
import { useStore } from 'zustand';

import { FieldError } from '../../panel/client/errors';
import type { TextFile } from '../../panel/editor/body';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useSubmission, type Attempt } from '../forms/useSubmission';
import { useStartChange } from '../panel/useChanges';
import { fileSaving } from '../../state/editor/changes';
import type { Editing } from '../../state/editor/editing';

export interface FileConflict {
  theirs: string;
  mine: string;
  onOverwrite: () => void;
  onReload: () => void;
}

/** Saves the edits, and guards them until they are saved. */
export function useSaving(editing: Editing, onConflict: (conflict: FileConflict) => void) {
  const start = useStartChange();
  const submission = useSubmission();
  const isDirty = useStore(editing.state, (work) => work?.isDirty ?? false);
  useLeaveGuard(isDirty, submission, editing.discard);
  /** A fault in the text itself. Any other failure is a toast. */
  const [fault, setFault] = useState<FieldError>();

  /** `overwritten` is the server's version that the user has seen and chosen to replace. */
  async function send(attempt: Attempt, overwritten?: TextFile) {
    const prepared = editing.prepareSave();
    if (!prepared) return;
    const { text, known, markSaved } = prepared;
    const expected = overwritten ? { ...overwritten, encoding: known.encoding } : known;
    const ask = (theirs: TextFile) =>
      onConflict({
        theirs: theirs.text,
        mine: text,
        onOverwrite: () => save(theirs),
        onReload: () => editing.start(theirs),
      });

    setFault(undefined);
    const outcome = await start(
      fileSaving(expected, text, (theirs) => attempt.signal.aborted || ask(theirs)),
      attempt,
    );
    // Until the text has been read back it counts as unsaved, so that its draft stays.
    if (outcome.kind === 'done' && outcome.result.file) markSaved(outcome.result.file);
    if (outcome.kind === 'failed' && outcome.error instanceof FieldError) setFault(outcome.error);
  }

  function save(overwritten?: TextFile) {
    void submission.run((attempt) => send(attempt, overwritten));
  }

  return { save, isSaving: submission.isSubmitting, fault, dismiss: () => setFault(undefined) };
}
