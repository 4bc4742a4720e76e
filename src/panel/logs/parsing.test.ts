import fc from 'fast-check';
import { DateTime, FixedOffsetZone } from 'luxon';
import { expect, test } from 'vitest';

import { parseAddress } from '../../utils/addresses';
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
    address: fc.oneof(fc.ipV4(), fc.ipV6().map(parseAddress)),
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
      expect(parseAccessLog(line, clock)).toMatchObject([{ request, time: seconds * 1000, text: line }]);
    }),
    seeded,
  );
});

test.each([
  ['"\\x16\\x03\\x01" 400 150', { method: '', path: '\\x16\\x03\\x01', status: 400 }],
  ['"" 400 0', { method: '', path: '', status: 400 }],
  ['"GET /a\\" 200 \\"b HTTP/1.1" 404 9', { method: 'GET', path: '/a\\" 200 \\"b', status: 404 }],
])('the odd request %s keeps its true status', (rest, request) => {
  expect(parseAccessLog(`192.0.2.1 - - [07/Jan/2027:10:00:00 +0100] ${rest}`, clock)).toMatchObject([
    { request },
  ]);
});

const TIME = '[07/Jan/2027:10:00:00 +0100]';
const REQUEST = '"GET /cart HTTP/1.1" 502 150 "-" "Browser/1.0"';
const [VISITOR, PROXY] = ['198.51.100.7', '192.0.2.1'];
const direct = { address: VISITOR };
const forwarded = { address: PROXY, forwardedFor: VISITOR };
const json = (fields) => JSON.stringify({ status: '502', ...fields });

test.each([
  ['an ISO time', `${VISITOR} - - [2027-01-07T10:00:00+01:00] ${REQUEST}`, direct],
  ['the time first', `2027-01-07T09:00:00.123Z ${VISITOR} ${REQUEST}`, direct],
  ['a local time', `${VISITOR} - - [2027-01-07 10:00:00] ${REQUEST}`, direct],
  ['a host name in front', `shop.example.test ${VISITOR} - - ${TIME} ${REQUEST}`, direct],
  ['a host and port in front', `203.0.113.10:443 ${VISITOR} - - ${TIME} ${REQUEST}`, direct],
  ['IPv4 inside IPv6', `::ffff:${VISITOR} - - ${TIME} ${REQUEST}`, direct],
  ['the header last', `${PROXY} - - ${TIME} ${REQUEST} "${VISITOR}, 192.0.2.9"`, forwarded],
  ['an empty header in front', `- ${VISITOR} - - ${TIME} ${REQUEST}`, direct],
  ['a header that repeats the address', `${VISITOR} - - ${TIME} ${REQUEST} "${VISITOR}"`, direct],
  ['the header alone', `${VISITOR}, ${PROXY} - - ${TIME} ${REQUEST}`, { address: '', forwardedFor: VISITOR }],
  [
    'an address as the browser',
    `${VISITOR} - - ${TIME} "GET /cart HTTP/1.1" 502 1 "${PROXY}" "${PROXY}"`,
    direct,
  ],
  [
    "JSON with nginx's names",
    json({
      time_local: TIME.slice(1, -1),
      remote_addr: PROXY,
      request: 'GET /cart HTTP/2.0',
      http_x_forwarded_for: VISITOR,
    }),
    forwarded,
  ],
  [
    "JSON with a log shipper's names",
    json({
      '@timestamp': '2027-01-07T09:00:00Z',
      client_ip: VISITOR,
      method: 'GET',
      uri: '/cart',
      status: 502,
      xff: '-',
    }),
    direct,
  ],
])('an access line with %s', (_format, line, client) => {
  const [{ time, request }] = parseAccessLog(line, clock);
  expect(time).toBe(Date.parse('2027-01-07T09:00:00Z'));
  expect(request).toEqual({ status: 502, method: 'GET', path: '/cart', ...client });
});

const nginx = (start: string) => `${start} - $remote_user [$time_local] "$request" $status`;
const HEADER_FIRST = nginx('$http_x_forwarded_for $remote_addr');
const HEADER_SECOND = nginx('$remote_addr $http_x_forwarded_for');

test.each([
  [HEADER_FIRST, `${VISITOR} ${PROXY} - -`, forwarded],
  [HEADER_SECOND, `${PROXY} ${VISITOR} - -`, forwarded],
  [HEADER_SECOND, `${VISITOR} - - -`, direct],
  ['"%{X-Forwarded-For}i %h %l %u %t "%r" %>s %b"', `"${VISITOR}, 192.0.2.9 ${PROXY} - -`, forwarded],
  [nginx('$host $remote_addr'), `203.0.113.10 ${VISITOR} - -`, direct],
  [nginx('$remote_addr'), `${VISITOR} - ${PROXY} - -`, direct],
  [undefined, `${VISITOR} ${PROXY} - -`, { address: '', forwardedFor: VISITOR }],
])('the format %s decides between the addresses of %s', (format, start, client) => {
  const [{ request }] = parseAccessLog(`${start} ${TIME} ${REQUEST}`, clock, format);
  expect(request).toEqual({ status: 502, method: 'GET', path: '/cart', ...client });
});

test('no header or user name makes another address the connecting one', () => {
  const pieces = fc.constantFrom(VISITOR, ' ', ' ', ',', '-', '|', 'x', TIME, '2027-01-07T10:00:00');
  const words = fc.array(pieces, { minLength: 1, maxLength: 7 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(fc.constantFrom(HEADER_FIRST, HEADER_SECOND), words, words, (format, header, user) => {
      const start = format === HEADER_FIRST ? `${header} ${PROXY}` : `${PROXY} ${header}`;
      const [{ request }] = parseAccessLog(`${start} - ${user} ${TIME} ${REQUEST}`, clock, format);
      expect([PROXY, '']).toContain(request.address);
    }),
    { ...seeded, numRuns: 2000 },
  );
});

test("the panel's time can have milliseconds after a comma", () => {
  expect(parseRunningLog('[2027-01-07 23:15:00,833][WARNING] - disk is slow', clock)).toMatchObject([
    { time: Date.parse('2027-01-07T22:15:00Z'), severity: 'warning', summary: 'disk is slow' },
  ]);
});

test.each([
  [
    'PHP Warning:  Undefined key "a" in /www/my site/a.php on line 7',
    { path: '/www/my site/a.php', line: 7 },
  ],
  [
    'PHP Notice:  x in /www/a.php on line 1; PHP message: PHP Fatal error:  Uncaught Error: y in /www/b.php:88\nStack trace:\n#0 /www/c.php(41)',
    { path: '/www/b.php', line: 88 },
  ],
  ['PHP Recoverable fatal error:  x in /www/a.php on line 3', { path: '/www/a.php', line: 3 }],
  ['open() "/www/x in /etc/shadow on line 1" failed', undefined],
])('the source of %s', (message, source) => {
  expect(parseErrorLog(`2027/01/07 19:31:31 [error] 1#1: ${message}`, clock)[0].source).toEqual(source);
});

test.each([
  ['done', undefined],
  ['/www/server/cron/ab: line 4: wp: command not found\nwent on', undefined],
  ['/www/server/cron/ab: line 4: wp: command not found', /wp: command not found$/],
  ['curl: (7) Failed to connect to shop.example.test', /^curl/],
  ['PHP Fatal error:  Uncaught Error: x in /a.php:1\n#0 {main}\n  thrown in /a.php on line 1', /^PHP Fatal/],
  ['{"id":"ab","error":{"code":"diskFull","data":{}}}', /disk is full/],
  [
    JSON.stringify({
      id: 'ab',
      result: {
        path: '/a',
        sizeBytes: 1,
        dumps: [],
        failures: [{ name: 'db', cause: { code: 'diskFull', data: {} } }],
      },
    }),
    /disk is full/,
  ],
])('a script that printed %j', (output, reason) => {
  const [{ outcome }] = parseTaskLog(`${output}\n${RULE}\n★[2027-01-10 03:00:00] Successful\n${RULE}`, clock);
  expect(outcome).toEqual(
    reason && { kind: 'failed', reason: expect.objectContaining({ text: expect.stringMatching(reason) }) },
  );
});

test("our helper's report is put into words", () => {
  expect(parseTaskLog('{"id":"ab","result":{"id":4}}', clock)).toMatchObject([
    { outcome: { kind: 'succeeded' }, summary: 'The backup was made.' },
  ]);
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
