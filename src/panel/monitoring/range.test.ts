import { DateTime, IANAZone } from 'luxon';
import { expect, test } from 'vitest';

import { rangeOf, rangeRule } from './range';

const berlin = IANAZone.create('Europe/Berlin');
const at = (local: string) => +DateTime.fromISO(local, { zone: berlin });

test.each([
  ['2027-01-01T10:00', '2027-01-01T10:01', undefined],
  ['2027-01-01T10:00', '2027-01-01T10:00', 'The end time must be after the start time.'],
  ['2027-01-02T10:00', '2027-01-01T10:00', 'The end time must be after the start time.'],
  ['2027-01-01T10:00', '2027-02-01T10:00', undefined],
  ['2026-10-01T00:00', '2026-11-01T00:00', undefined],
  ['2027-01-01T10:00', '2027-02-01T10:01', 'The range can be at most 31 days.'],
])('from %s to %s: %s', (start, end, message) => {
  const { error } = rangeRule(berlin).safeParse({ start: at(start), end: at(end) });
  expect(error?.issues[0].message).toBe(message);
});

test.each([
  ['today', '2027-03-29T00:00', '2027-03-29T00:31'],
  ['yesterday', '2027-03-28T00:00', '2027-03-29T00:00'],
  ['week', '2027-03-22T00:31', '2027-03-29T00:31'],
] as const)("%s follows the server's days, also when one had 23 hours", (period, start, end) => {
  expect(rangeOf(period, berlin, at('2027-03-29T00:30:20'))).toEqual({ start: at(start), end: at(end) });
});
