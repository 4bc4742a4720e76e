import fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';
import { expect, test } from 'vitest';

import { createClock } from './clock';

const zones = fc.constantFrom('Europe/Berlin', 'Asia/Shanghai', 'America/New_York', 'Asia/Kolkata');
const minutes = fc.integer({ min: Date.UTC(2024, 0) / 60_000, max: Date.UTC(2030, 0) / 60_000 });

test("a time is read back as the server's clock showed it, with or without its year", () => {
  fc.assert(
    fc.property(zones, minutes, fc.integer({ min: -31, max: 31 }), (zone, minute, daysAway) => {
      const clock = createClock(IANAZone.create(zone));
      const time = DateTime.fromMillis(minute * 60_000, { zone });
      fc.pre(time.getPossibleOffsets().length === 1);
      expect(clock.parse(time.toFormat('yyyy-MM-dd HH:mm:ss'))).toBe(time.toMillis());
      const near = time.plus({ days: daysAway }).toMillis();
      expect(clock.parseYearless(time.toFormat('MM/dd HH:mm'), near)).toBe(time.toMillis());
    }),
    { seed: 5 },
  );
});

test.each(['', ' ', '0000-00-00 00:00:00', 'yesterday'])('%j is no time', (text) => {
  expect(createClock(IANAZone.create('UTC')).parse(text)).toBeNull();
});
