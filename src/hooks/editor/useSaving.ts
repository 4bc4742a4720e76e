import { useState } from 'react';

import type { TextFile } from '../../panel/editor/body';
import { useStartChange } from '../panel/useChanges';
import { fileSaving } from '../../state/editor/changes';
import type { Editing } from '../../state/editor/editing';

type Saving = { step: 'idle' | 'saving' } | { step: 'failed'; error: unknown };

export interface FileConflict {
  theirs: string;
  mine: string;
  onOverwrite: () => void;
  onReload: () => void;
}

export function useSaving(editing: Editing, onConflict: (conflict: FileConflict) => void) {
  const start = useStartChange();
  const [saving, setSaving] = useState<Saving>({ step: 'idle' });

  /** `overwritten` is the server's version that the user has seen and chosen to replace. */
  async function save(overwritten?: TextFile) {
    const prepared = editing.prepareSave();
    if (!prepared) return;
    const { text, known, markSaved } = prepared;
    const expected = overwritten ? { ...overwritten, encoding: known.encoding } : known;

    const ask = (theirs: TextFile) =>
      onConflict({
        theirs: theirs.text,
        mine: text,
        onOverwrite: () => void save(theirs),
        onReload: () => editing.start(theirs),
      });

    setSaving({ step: 'saving' });
    const outcome = await start(fileSaving(expected, text, ask));
    // Until the text has been read back it counts as unsaved, so that its draft stays.
    if (outcome.kind === 'done' && outcome.result.file) markSaved(outcome.result.file);
    setSaving(outcome.kind === 'failed' ? { step: 'failed', error: outcome.error } : { step: 'idle' });
  }

  return { saving, save, dismiss: () => setSaving({ step: 'idle' }) };
}
