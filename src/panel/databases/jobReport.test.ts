import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseJobReport } from './jobReport';

const lines = [
  'pid=7',
  'step=check',
  'lines=9 tables=2 completed=1 switches=0',
  'step=connect',
  'live_tables=3',
  'step=import',
  'trigger=a b',
  'exit=143',
];
const printed = (all: string[]) => all.map((line) => `${line}\n`).join('');

test('output that is still being written never shows an exit code', () => {
  const output = printed(lines);
  fc.assert(
    fc.property(fc.nat(output.length - 1), (length) => {
      expect(parseJobReport(output.slice(0, length)).exit).toBeUndefined();
    }),
    { seed: 4 },
  );
});

test('an error may quote anything, and changes no figure', () => {
  const quoted = fc.oneof(fc.string(), fc.constantFrom(...lines, 'exit=0'));
  fc.assert(
    fc.property(quoted, fc.nat(lines.length), (words, place) => {
      const error = `ERROR 1062: '${words}'`;
      expect(parseJobReport(printed([...lines.slice(0, place), error, ...lines.slice(place)]))).toEqual({
        pid: 7,
        step: 'import',
        exit: 143,
        file: { lines: 9, tables: 2, isComplete: true, namesDatabase: false },
        liveTables: 3,
        triggers: ['a b'],
        errors: [error],
      });
    }),
    { seed: 4 },
  );
});
