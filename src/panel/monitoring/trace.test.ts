import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MINUTE_MS } from '../../utils/durations';
import { minutesPerRow, pointAt, snapToPeak, summarise, thinnedStretches } from './trace';

const historyOf = (minutes: number, loads: number[][]) => ({
  range: { start: 0, end: minutes * MINUTE_MS },
  points: loads.map(([minute, load]) => ({ time: minute * MINUTE_MS, load })),
});
const every = (step: number, from: number, to: number, load = 1) =>
  Array.from({ length: (to - from) / step }, (_, index) => [from + index * step, load]);

test('thinning keeps both ends and every spike of either line', () => {
  const places = fc.uniqueArray(fc.nat(28), { minLength: 1 });
  fc.assert(
    fc.property(places, fc.nat(60), (hundreds, shift) => {
      const spikes = hundreds.map((hundred) => 100 * hundred + shift);
      const points = Array.from({ length: 2976 }, (_, index) => ({
        time: index * 15 * MINUTE_MS,
        netInBps: spikes.includes(index) ? 900 : index % 7,
        netOutBps: spikes.includes(index - 1) ? 90 : index % 5,
      }));
      const range = { start: 0, end: 44_640 * MINUTE_MS };
      const [kept, ...others] = thinnedStretches({ range, points }, ['netInBps', 'netOutBps']);
      expect(others).toEqual([]);
      expect(kept.length).toBeLessThan(400);
      for (const index of [0, 2975, ...spikes, ...spikes.map((spike) => spike + 1)])
        expect(kept.includes(points[index])).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['a skipped minute is no gap', 600, [...every(1, 0, 10), ...every(1, 11, 20)], 1],
  ['five missing minutes are one', 600, [...every(1, 0, 10), ...every(1, 15, 20)], 2],
  ["the panel's own thinning is none", 10_080, [...every(3, 0, 3000), ...every(16, 3000, 4600)], 1],
  ['a missing hour in a week is one', 10_080, [...every(16, 0, 160), ...every(16, 220, 380)], 2],
])('%s', (_title, minutes, loads, stretches) => {
  expect(thinnedStretches(historyOf(minutes, loads), ['load'])).toHaveLength(stretches);
});

test('the extra rows of busy minutes do not raise the average', () => {
  const history = historyOf(10_080, [...every(4, 0, 1600, 9), ...every(16, 1600, 3200, 1)]);
  expect(summarise(history, 'load')).toEqual({ average: 5, peak: 9, peakTime: 0 });
});

test('the same rows have one average, whatever range they were asked for with', () => {
  const rows = [...every(1, 0, 30, 1), [30, 32]];
  expect([600, 10_080].map((minutes) => summarise(historyOf(minutes, rows), 'load').average)).toEqual([2, 2]);
});

test.each([
  [1, [...every(1, 0, 30), ...every(1, 45, 60)]],
  [3, every(3, 0, 3000)],
  [15, every(15, 0, 3000)],
  [16, [...every(3, 0, 300), ...every(16, 300, 1900)]],
])('rows that stand for %i minutes are seen as that', (minutes, rows) => {
  expect(minutesPerRow(historyOf(44_640, rows).points)).toBe(minutes);
});

test('a touch reads the spike under the finger, and nothing in a gap', () => {
  const history = historyOf(960, [...every(1, 0, 100), [100, 7], ...every(1, 101, 200)]);
  const touch = (minute: number) => pointAt(history, snapToPeak(history, ['load'], minute * MINUTE_MS));
  expect(touch(97)).toEqual({ time: 100 * MINUTE_MS, load: 7 });
  expect(touch(300)).toBeNull();
});
