import fc from 'fast-check';
import { expect, test } from 'vitest';

import { difference } from './difference';

test('every line shown is at its number in its own text', () => {
  const lines = fc.array(fc.constantFrom('a', 'b', '', '-c', '+d', '\\ e'));
  fc.assert(
    fc.property(lines, lines, (older, newer) => {
      const shown = difference(older.join('\n'), newer.join('\n'))!.flat();
      expect(shown.length > 0).toBe(older.join('\n') !== newer.join('\n'));
      for (const { kind, number, text } of shown)
        expect((kind === 'removed' ? older : newer)[number - 1]).toBe(text);
    }),
    { seed: 7 },
  );
});

test('near changes share a group, each group has a line around it, and line ends are no change', () => {
  const groups = difference([...'abcdefghijk'].join('\r\n'), [...'aBcdEfghIjk'].join('\n'))!;
  expect(groups.map((lines) => lines.map(({ text }) => text).join(''))).toEqual(['abBcdeEf', 'hiIj']);
});

test('a change far into a long line is in view', () => {
  const filler = 'x'.repeat(5000);
  const [removed, added] = difference(`${filler}old${filler}`, `${filler}new${filler}`)![0];
  expect(removed.text).toMatch(/^…x{40}oldx{197}…$/);
  expect(added.text).toContain('new');
});

test('two unrelated long texts are not listed', () => {
  expect(difference('a\n'.repeat(40_000), 'b\n'.repeat(40_000))).toBeNull();
});
