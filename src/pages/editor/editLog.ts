import { undoDepth } from '@codemirror/commands';
import { ChangeSet, type EditorState, type Text } from '@codemirror/state';

import type { Edit } from '../../utils/edits';

/** Gives the function that adds a change to those made since `opened`, and lists them all. */
export function createEditLog(opened: Text) {
  const untouched = { doc: opened, changes: ChangeSet.empty(opened.length) };
  const byUndoDepth = [untouched];
  let latest = untouched;

  return function add({ state, changes }: { state: EditorState; changes: ChangeSet }) {
    const depth = undoDepth(state);
    // Text that is deleted and then restored must count as untouched, or it would lose its own line ends.
    const returnedTo = [untouched, byUndoDepth[depth]].find((step) => step?.doc.eq(state.doc));
    latest = returnedTo ?? { doc: state.doc, changes: latest.changes.compose(changes) };
    byUndoDepth[depth] = latest;

    const edits: Edit[] = [];
    latest.changes.iterChanges((from, to, _from, _to, text) => edits.push({ from, to, insert: `${text}` }));
    return edits;
  };
}
