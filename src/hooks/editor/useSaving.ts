import { useState } from 'react';

import type { TextFile } from '../../panel/editor/body';
import { useStartChange } from '../panel/useChanges';
import { fileSaving } from '../../state/editor/changes';
import type { Editing } from '../../state/editor/editing';

type Saving =
  | { step: 'idle' | 'saving' }
  | { step: 'failed'; error: unknown }
  | { step: 'conflict'; theirs: TextFile; mine: string };

export function useSaving(editing: Editing) {
  const start = useStartChange();
  const [saving, setSaving] = useState<Saving>({ step: 'idle' });

  /** `overwritten` is the server's version that the user has seen and chosen to replace. */
  async function save(overwritten?: TextFile) {
    const prepared = editing.prepareSave();
    if (!prepared) return;
    const { text, known, markSaved } = prepared;
    const expected = overwritten ? { ...overwritten, encoding: known.encoding } : known;

    let next: Saving = { step: 'idle' };
    setSaving({ step: 'saving' });
    const outcome = await start(
      fileSaving(expected, text, (theirs) => (next = { step: 'conflict', theirs, mine: text })),
    );
    // Until the text has been read back it counts as unsaved, so that its draft stays.
    if (outcome.kind === 'done' && outcome.result.file) markSaved(outcome.result.file);
    setSaving(outcome.kind === 'failed' ? { step: 'failed', error: outcome.error } : next);
  }

  return { saving, save, dismiss: () => setSaving({ step: 'idle' }) };
}
