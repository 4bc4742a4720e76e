import fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';
import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { createClock } from '../system/clock';
import { inTimeOrder } from './rowTimes';

const turningPoints = fc.constantFrom(
  ['Europe/Berlin', '2026-10-25T01:00Z'],
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['America/New_York', '2026-11-01T06:00Z'],
  ['Australia/Sydney', '2027-04-03T16:00Z'],
  ['Asia/Shanghai', '2026-12-31T16:00Z'],
  ['Asia/Shanghai', '2028-02-28T16:00Z'],
);

test('rows get their true times across a new year, a leap day and both ends of summer time', () => {
  const steps = fc.constantFrom(1, 3, 4, 15, 16);
  fc.assert(
    fc.property(turningPoints, steps, fc.nat(59), ([zoneName, moment], step, lead) => {
      const zone = IANAZone.create(zoneName);
      const start = Date.parse(moment) - 2 * HOUR_MS - lead * MINUTE_MS;
      const times = Array.from({ length: 300 / step }, (_, index) => start + index * step * MINUTE_MS);
      const rows = times.map((time) => ({
        addtime: DateTime.fromMillis(time, { zone }).toFormat('MM/dd HH:mm'),
        was: time,
      }));
      expect(inTimeOrder(rows.reverse(), createClock(zone), start)).toEqual(
        times.map((time) => ({ time, was: time })),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a row whose time cannot be read is a bad reply', () => {
  const clock = createClock(IANAZone.create('UTC'));
  expect(() => inTimeOrder([{ addtime: 'soon' }], clock, 0)).toThrow('could not be read');
});
