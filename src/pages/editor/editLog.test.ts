import { history, isolateHistory, redo, undo } from '@codemirror/commands';
import { EditorState } from '@codemirror/state';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { replayOn } from '../../utils/edits';
import { createEditLog } from './editLog';

function editorOn(original: string) {
  let state = EditorState.create({ doc: original, extensions: history() });
  const log = createEditLog(state.doc);
  let edits = [];
  function dispatch(transaction) {
    state = transaction.state;
    edits = log(transaction);
  }
  return {
    replace(start: number, length: number, insert: string) {
      const [from, to] = [start, start + length].map((at) => Math.min(at, state.doc.length));
      dispatch(state.update({ changes: { from, to, insert }, annotations: isolateHistory.of('full') }));
    },
    undo: () => undo({ state, dispatch }),
    redo: () => redo({ state, dispatch }),
    shown: () => state.doc.toString(),
    saved: () => replayOn(original)(edits),
  };
}

test('what is saved reads as what is shown, and undoing everything restores every byte', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r\n') });
  const step = fc.oneof(fc.constantFrom('undo', 'redo'), fc.tuple(fc.nat(12), fc.nat(4), text));
  fc.assert(
    fc.property(text, fc.array(step), (original, steps) => {
      const editor = editorOn(original);
      for (const next of steps) {
        if (typeof next === 'string') editor[next]();
        else editor.replace(...next);
        expect(editor.saved().replaceAll('\r\n', '\n')).toBe(editor.shown());
      }
      while (editor.undo());
      expect(editor.saved()).toBe(original);
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('lines that are deleted and brought back keep their own ends', () => {
  const editor = editorOn('a\r\nb\nc\r\nd\r\n');
  editor.replace(0, 0, 'X');
  editor.replace(0, 99, '');
  editor.undo();
  expect(editor.saved()).toBe('Xa\r\nb\nc\r\nd\r\n');
});
