import fc from 'fast-check';
import { DateTime, FixedOffsetZone } from 'luxon';
import { expect, test } from 'vitest';

import { createClock } from '../system/clock';
import { parseAccessLog } from './accessLines';
import { parseErrorLog, parseRunningLog } from './errorEntries';
import { linesOf } from './lines';
import { parseTaskLog } from './taskRuns';

const clock = createClock(FixedOffsetZone.instance(60));
const seeded = { seed: 1 };
const RULE = '-'.repeat(76);

test('an access line gives back the request that it was written from', () => {
  const requests = fc.record({
    address: fc.oneof(fc.ipV4(), fc.ipV6()),
    method: fc.constantFrom('GET', 'POST', 'PROPFIND'),
    path: fc.tuple(fc.webPath(), fc.webQueryParameters()).map(([path, query]) => `/${path}?${query}`),
    status: fc.integer({ min: 100, max: 599 }),
  });
  const offsets = fc.constantFrom(-300, 0, 330, 480);
  fc.assert(
    fc.property(requests, fc.integer({ min: 1e9, max: 2e9 }), offsets, (request, seconds, offset) => {
      const { address, method, path, status } = request;
      const time = DateTime.fromSeconds(seconds, { zone: FixedOffsetZone.instance(offset), locale: 'en-US' });
      const line = `${address} - - [${time.toFormat('dd/LLL/yyyy:HH:mm:ss ZZZ')}] "${method} ${path} HTTP/1.1" ${status} 5 "-" "x"`;
      expect(parseAccessLog(line)).toMatchObject([{ request, time: seconds * 1000, text: line }]);
    }),
    seeded,
  );
});

test.each([
  ['"\\x16\\x03\\x01" 400 150', { method: '', path: '\\x16\\x03\\x01', status: 400 }],
  ['"" 400 0', { method: '', path: '', status: 400 }],
  ['"GET /a\\" 200 \\"b HTTP/1.1" 404 9', { method: 'GET', path: '/a\\" 200 \\"b', status: 404 }],
])('the odd request %s keeps its true status', (rest, request) => {
  expect(parseAccessLog(`192.0.2.1 - - [07/Jan/2027:10:00:00 +0100] ${rest}`)).toMatchObject([{ request }]);
});

test.each([parseAccessLog, parseErrorLog, parseRunningLog])('$name loses no line of any text', (parse) => {
  const heading = fc.constantFrom(
    '',
    '  ',
    '2027/01/07 19:31:31 [error] 1#1: ',
    '[2027-01-07 19:36:35][DEBUG] - ',
  );
  const logs = fc.array(fc.tuple(heading, fc.string({ unit: 'grapheme' })).map((parts) => parts.join('')));
  fc.assert(
    fc.property(logs, (lines) => {
      const log = lines.join('\n');
      expect(parse(log, clock).flatMap(({ text }) => text.split('\n'))).toEqual(linesOf(log));
    }),
    seeded,
  );
});

test("Apache's error entries have a time and a level", () => {
  const log =
    '[Thu Jan 07 19:31:31.123456 2027] [ssl:warn] [pid 42:tid 7] AH01909: name mismatch\nsecond line';
  expect(parseErrorLog(log, clock)).toMatchObject([
    {
      time: Date.parse('2027-01-07T18:31:31Z'),
      severity: 'warning',
      summary: 'AH01909: name mismatch\nsecond line',
    },
  ]);
});

test('a chained traceback is one entry that shows its last error', () => {
  const traceback = (error: string) =>
    `Traceback (most recent call last):\n  File "a.py", line 1\n${error}\n\n`;
  const link = 'During handling of the above exception, another exception occurred:\n\n';
  const log = `started\n${traceback('KeyError: 1')}${link}${traceback('OSError: 2')}stopped`;
  expect(parseRunningLog(log, clock).map(({ summary }) => summary)).toEqual([
    'started',
    'OSError: 2',
    'stopped',
  ]);
});

test("a task's log gives back each run's output and time, with or without a last line break", () => {
  const outputs = fc.array(fc.lorem(), { maxLength: 4 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(fc.array(fc.tuple(outputs, fc.constantFrom('', '\n')), { maxLength: 9 }), (runs) => {
      const log = runs.map(
        ([text, end], day) => `${text}${end}${RULE}\n★[2027-01-1${day} 03:00:00] Successful\n${RULE}\n`,
      );
      expect(parseTaskLog(log.join(''), clock)).toMatchObject(
        runs.map(([text], day) => ({ text, time: Date.parse(`2027-01-1${day}T02:00Z`) })),
      );
    }),
    seeded,
  );
});
