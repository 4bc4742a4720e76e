import fc from 'fast-check';
import { expect, test } from 'vitest';

import { lineEndsOf, replayOn } from './edits';

test.each([
  ['typing at the end of a CRLF line', 'a\r\nb\r\n', { from: 1, to: 1, insert: 'X' }, 'aX\r\nb\r\n'],
  ['a new line in a CRLF file', 'a\r\nb\nc\r\n', { from: 3, to: 3, insert: '\nX' }, 'a\r\nb\r\nX\nc\r\n'],
  ['joining two CRLF lines', 'a\r\nb', { from: 1, to: 2, insert: '' }, 'ab'],
  ['typing at the start, after the BOM', '\ufeffa', { from: 0, to: 0, insert: 'X' }, '\ufeffXa'],
  ['the first line break of a file', 'a', { from: 1, to: 1, insert: '\n' }, 'a\n'],
])('%s', (_title, original, edit, saved) => {
  expect(replayOn(original)([edit])).toBe(saved);
});

test('an edit changes nothing outside its range, whatever the line ends', () => {
  const pieces = fc.array(fc.constantFrom('a', '中', ' ', '\n', '\r\n', '\rz'));
  const shownLength = (part: string) => part.replaceAll('\r\n', '\n').length;
  const parts = pieces.map((list) => list.join(''));
  fc.assert(
    fc.property(fc.constantFrom('', '\ufeff'), parts, parts, parts, parts, (bom, a, cut, b, c) => {
      const [from, to, later] = [a, a + cut, a + cut + b].map(shownLength);
      const edits = [
        { from, to, insert: 'X' },
        { from: later, to: later, insert: 'Y' },
      ];
      expect(replayOn(bom + a + cut + b + c)(edits)).toBe(`${bom}${a}X${b}Y${c}`);
    }),
    { seed: 6 },
  );
});

test('line ends are listed with the most frequent first', () => {
  expect(lineEndsOf('a\nb\r\nc\r\n').map(({ name }) => name)).toEqual(['CRLF', 'LF']);
});
