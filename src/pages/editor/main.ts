import '../shared/page.css';

import { history, historyKeymap, insertNewlineKeepIndent, standardKeymap } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { searchPanelOpen } from '@codemirror/search';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  highlightSpecialChars,
  keymap,
  lineNumbers,
} from '@codemirror/view';

import { connectToApp } from '../shared/bridge';
import { commands, goToLine, rewrite, type } from './commands';
import { createEditLog } from './editLog';
import { countMatches, find, finding } from './finding';
import { indentOf, languageOf } from './languages';
import { strayBytes } from './strayBytes';
import { appearanceOf } from './theme';
import type { FromEditor, Opening, ToEditor } from './messages';

/** Lets a file that is already waiting go first. */
const WARM_UP_AFTER_MS = 50;

const appearanceSlot = new Compartment();
let appearance: Extension = [];
/** There is nothing to type into until a file's text has come. */
let view: EditorView | undefined;

const forEveryFile = [
  lineNumbers(),
  highlightActiveLine(),
  highlightActiveLineGutter(),
  // Pasted from a web page, these look like spaces and break a config.
  highlightSpecialChars({ addSpecialChars: /[\u00a0\u202f]/ }),
  strayBytes,
  history(),
  keymap.of([{ key: 'Enter', run: insertNewlineKeepIndent }, ...standardKeymap, ...historyKeymap]),
  finding,
];
const readOnly = [EditorState.readOnly.of(true), EditorView.editable.of(false)];

/** A first editor is slow to build, so one is built and dropped while no file has come yet. */
function warmUp() {
  const doc = '<?php\n$a = b("c"); # 1\n';
  const extensions = [forEveryFile, appearance, languageOf('.php', doc) ?? [], readOnly];
  const spare = new EditorView({ doc, extensions, parent: document.body });
  spare.coordsAtPos(1);
  spare.destroy();
}

function open({ revision, path, text, edits, isReadOnly }: Opening) {
  const reporting = EditorView.updateListener.of((update) => {
    if (update.docChanged) send({ kind: 'edited', revision, edits: logEdit(update) });
    if ((update.docChanged || update.selectionSet) && searchPanelOpen(update.state)) {
      send(countMatches(update.state));
    }
  });
  const state = EditorState.create({
    doc: text,
    extensions: [
      forEveryFile,
      appearanceSlot.of(appearance),
      languageOf(path, text) ?? [],
      indentUnit.of(indentOf(text)),
      isReadOnly ? readOnly : [],
      reporting,
    ],
  });
  const logEdit = createEditLog(state.doc);

  view?.destroy();
  view = new EditorView({ state, parent: document.body });
  const [first] = edits;
  if (first) view.dispatch({ changes: edits, selection: { anchor: first.from }, scrollIntoView: true });
}

function receive(message: ToEditor) {
  if (message.kind === 'open') return open(message);
  if (message.kind === 'appearance') appearance = appearanceOf(message);
  if (!view) return;
  switch (message.kind) {
    case 'appearance':
      return view.dispatch({ effects: appearanceSlot.reconfigure(appearance) });
    case 'run':
      return commands[message.command](view);
    case 'type':
      return type(view, message.text);
    case 'rewrite':
      return rewrite(view, message.text);
    case 'goToLine':
      return goToLine(view, message.line, message.focus);
    case 'find':
      return find(view, message.query);
  }
}

// The keyboard shrinks the page, and would otherwise cover the line that was tapped.
window.addEventListener('resize', () => view?.hasFocus && view.dispatch({ scrollIntoView: true }));
// Decoded while the file is on its way, so that the first lines are laid out once.
void document.fonts.load('1em "Space Mono"');

const send = connectToApp<ToEditor, FromEditor>(receive);
setTimeout(() => view ?? warmUp(), WARM_UP_AFTER_MS);
