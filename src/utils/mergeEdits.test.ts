import fc from 'fast-check';
import { expect, test } from 'vitest';

import { BOM, replayOn } from './edits';
import { mergeEdits } from './mergeEdits';

test('changes to lines that are apart are both kept, with the line ends and BOM of the newer text', () => {
  const line = fc.record({ by: fc.constantFrom('me', 'them', 'nobody'), becomes: fc.nat(3) });
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), fc.constantFrom('\n', '\r\n'), (lines, end) => {
      const changedBy = (...people: string[]) =>
        lines
          .map(({ by, becomes }, at) =>
            people.includes(by) ? `${by} ${at}\n`.repeat(becomes) : `old ${at}\n`,
          )
          .map((text, at) => `${text}between ${at}\n`)
          .join('');
      const onServer = (text: string) => BOM + text.replaceAll('\n', end);
      const theirs = onServer(changedBy('them'));
      const edits = mergeEdits(changedBy(), changedBy('me'), theirs);
      expect(replayOn(theirs)(edits)).toBe(onServer(changedBy('me', 'them')));
    }),
    { seed: 7 },
  );
});

test.each([
  ['the same line', 'a\nMINE\nc\n', 'a\nTHEIRS\nc\n'],
  ['adjacent lines', 'a\nMINE\nc\n', 'a\nb\nTHEIRS\n'],
  ['the same place', 'a\nb\nc\nMINE\n', 'a\nb\nc\nTHEIRS\n'],
  ['a file that was replaced', 'a\nMINE\nc\n', 'other\n'.repeat(1000)],
])('changes to %s are not merged', (_case, mine, theirs) => {
  expect(mergeEdits('a\nb\nc\n', mine, theirs)).toBeNull();
});
