import fc from 'fast-check';
import { DateTime, FixedOffsetZone, IANAZone, type Zone } from 'luxon';
import { expect, test } from 'vitest';

import { nextRun, nextRuns, unevenKind } from './nextRuns';
import { describeSchedule, parseSchedule, scheduleParams, scheduleRule } from './schedule';

const berlin = IANAZone.create('Europe/Berlin');
const plus8 = FixedOffsetZone.instance(480);

const runs = (schedule, zone: Zone, from: string) =>
  nextRuns(schedule, zone, DateTime.fromISO(from, { zone }).toMillis(), 3)
    .map((run) => DateTime.fromMillis(run, { zone }).toFormat('MM-dd HH:mmZ'))
    .join(' ');

test.each([
  [{ kind: 'minutes', every: 45 }, '01-30 10:45+8 01-30 11:00+8 01-30 11:45+8', 'minutes'],
  [{ kind: 'hours', every: 7, minute: 15 }, '01-30 14:15+8 01-30 21:15+8 01-31 00:15+8', 'hours'],
  [{ kind: 'daily', hour: 10, minute: 0 }, '01-31 10:00+8 02-01 10:00+8 02-02 10:00+8', null],
  [{ kind: 'weekly', weekday: 0, hour: 2, minute: 5 }, '01-31 02:05+8 02-07 02:05+8 02-14 02:05+8', null],
  [
    { kind: 'monthly', monthday: 31, hour: 0, minute: 0 },
    '01-31 00:00+8 03-31 00:00+8 05-31 00:00+8',
    'monthly',
  ],
  [{ kind: 'days', every: 3, hour: 1, minute: 0 }, '01-31 01:00+8 02-01 01:00+8 02-04 01:00+8', 'days'],
] as const)('%o runs as cron counts', (schedule, expected, uneven) => {
  expect(runs(schedule, plus8, '2027-01-30T10:00')).toBe(expected);
  expect(unevenKind(schedule)).toBe(uneven);
});

const nightly = { kind: 'daily', hour: 2, minute: 30 };
const hourly = { kind: 'hours', every: 1, minute: 30 };

test.each([
  [nightly, '2027-03-27T01:00', '03-27 02:30+1 03-28 03:00+2 03-29 02:30+2'],
  [nightly, '2027-10-30T01:00', '10-30 02:30+2 10-31 02:30+2 11-01 02:30+1'],
  [hourly, '2027-03-28T01:00', '03-28 01:30+1 03-28 03:30+2 03-28 04:30+2'],
  [hourly, '2027-10-31T01:45', '10-31 02:30+2 10-31 02:30+1 10-31 03:30+1'],
])('%o from %s, across a change of the clocks', (schedule, from, expected) => {
  expect(runs(schedule, berlin, from)).toBe(expected);
});

const between = (min: number, max: number) => fc.integer({ min, max });
const anySchedule = fc
  .record({
    kind: fc.constantFrom('daily', 'hours', 'minutes', 'weekly', 'monthly', 'days'),
    every: between(1, 23),
    hour: between(0, 23),
    minute: between(0, 59),
    weekday: between(0, 6),
    monthday: between(1, 31),
  })
  .map((fields) => scheduleRule.parse(fields));

function isDue({ kind, every, hour, minute, weekday, monthday }, wall: Date) {
  const counted = { minutes: wall.getUTCMinutes(), hours: wall.getUTCHours(), days: wall.getUTCDate() - 1 };
  const fits = (wanted: number | undefined, shown: number) => wanted === undefined || wanted === shown;
  return (
    (!every || counted[kind] % every === 0) &&
    fits(minute, wall.getUTCMinutes()) &&
    fits(hour, wall.getUTCHours()) &&
    fits(weekday, wall.getUTCDay()) &&
    fits(monthday, wall.getUTCDate())
  );
}

test('the next run is the first minute that fits, at any offset', () => {
  const offsets = fc.constantFrom(0, -300, 60, 345, 480);
  fc.assert(
    fc.property(anySchedule, offsets, between(1.79e12, 1.86e12), (schedule, offset, now) => {
      let first = (Math.floor(now / 60_000) + 1) * 60_000;
      while (!isDue(schedule as never, new Date(first + offset * 60_000))) first += 60_000;
      expect(nextRun(schedule, FixedOffsetZone.instance(offset), now)).toBe(first);
    }),
    { seed: 11 },
  );
});

test('a schedule is read back as it was sent, and has words', () => {
  fc.assert(
    fc.property(anySchedule, (schedule) => {
      const { type, where1, week, hour, minute } = scheduleParams(schedule);
      const stored = { type, where1: `${where1}${week}`, where_hour: `${hour}`, where_minute: `${minute}` };
      expect(parseSchedule(stored)).toEqual(schedule);
      expect(describeSchedule(schedule)).toMatch(/^(Daily|Every|Monthly) [^{}]+$/);
    }),
    { seed: 12 },
  );
});
