import {
  cursorCharLeft,
  cursorCharRight,
  indentMore,
  isolateHistory,
  redo,
  undo,
} from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { findNext, findPrevious, replaceAll, replaceNext } from '@codemirror/search';
import { EditorView } from '@codemirror/view';

import type { Command } from './messages';

type Action = (view: EditorView) => unknown;

const withFocus =
  (action: Action): Action =>
  (view) => {
    action(view);
    view.focus();
  };

export function type(view: EditorView, text: string) {
  view.dispatch(view.state.replaceSelection(text), { scrollIntoView: true, userEvent: 'input.type' });
  view.focus();
}

/** Replaces the whole text, as one step that can be undone. */
export function rewrite(view: EditorView, text: string) {
  view.dispatch({
    changes: { from: 0, to: view.state.doc.length, insert: text },
    selection: { anchor: 0 },
    scrollIntoView: true,
    annotations: isolateHistory.of('full'),
  });
}

export function goToLine(view: EditorView, line: number, focus: boolean) {
  const { doc } = view.state;
  const anchor = doc.line(Math.min(Math.max(line, 1), doc.lines)).from;
  view.dispatch({ selection: { anchor }, effects: EditorView.scrollIntoView(anchor, { y: 'center' }) });
  if (focus) view.focus();
}

export const commands: Record<Command, Action> = {
  undo,
  redo,
  findNext,
  findPrevious,
  replaceNext,
  replaceAll,
  left: withFocus(cursorCharLeft),
  right: withFocus(cursorCharRight),
  indent: (view) =>
    view.state.selection.main.empty ? type(view, view.state.facet(indentUnit)) : withFocus(indentMore)(view),
  hideKeyboard: (view) => view.contentDOM.blur(),
};
