import { DateTime, IANAZone } from 'luxon';
import { expect, test } from 'vitest';

import { loadScale, rateScale, timeTicks } from './scales';

test.each([
  ['Asia/Kolkata', '2027-01-06T00:00', '2027-01-07T00:00', ['00:00', '06:00', '12:00', '18:00']],
  ['Asia/Shanghai', '2026-12-30T00:00', '2027-01-02T09:00', ['30 Dec', '31 Dec', '1 Jan', '2 Jan']],
  ['Asia/Shanghai', '2027-01-06T23:38', '2027-01-07T00:14', ['23:40', '23:50', '7 Jan', '00:10']],
  ['Europe/Berlin', '2027-03-28T00:00', '2027-03-29T00:00', ['00:00', '06:00', '12:00', '18:00']],
  ['Europe/Berlin', '2026-10-10T14:07', '2026-11-10T14:07', ['11 Oct', '18 Oct', '25 Oct', '1 Nov', '8 Nov']],
])('ticks fall on round times in %s, from %s to %s', (name, from, to, labels) => {
  const zone = IANAZone.create(name);
  const [start, end] = [from, to].map((local) => +DateTime.fromISO(local, { zone }));
  expect(timeTicks({ start, end }, zone, 5).map(({ label }) => label)).toEqual(labels);
});

test('a value axis reaches its peak in round steps of one unit', () => {
  expect(loadScale(0.05).labels).toEqual(['0', '0.5', '1']);
  expect(loadScale(3.6).labels).toEqual(['0', '2', '4']);
  expect(rateScale(0)).toEqual({ step: 512, labels: ['0', '0.5', '1'], unit: 'KB/s' });
  expect(rateScale(7.3 * 2 ** 20)).toEqual({ step: 4 * 2 ** 20, labels: ['0', '4', '8'], unit: 'MB/s' });
});
