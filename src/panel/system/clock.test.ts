import fc from 'fast-check';
import { DateTime, IANAZone } from 'luxon';
import { describe, expect, test, vi } from 'vitest';

import { clientFor } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { sleep } from '../../utils/sleep';
import { CachedZone, createClock, serverClock } from './clock';

const zones = fc.constantFrom('Europe/Berlin', 'Asia/Shanghai', 'America/New_York', 'Asia/Kolkata');
const minutes = fc.integer({ min: Date.UTC(2024, 0) / 60_000, max: Date.UTC(2030, 0) / 60_000 });

test("a time is read back as the server's clock showed it, with or without its year", () => {
  fc.assert(
    fc.property(zones, minutes, fc.integer({ min: -31, max: 31 }), (zone, minute, daysAway) => {
      const clock = createClock(new CachedZone(zone));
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

describe('a clock that was read long ago', () => {
  async function readLongAgo() {
    const standIn = await standInForTest();
    const panel = clientFor(standIn);
    const first = await serverClock(panel);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 11 * 60_000 });
    const renewal = () => vi.waitFor(async () => expect(await serverClock(panel)).not.toBe(first), 4000);
    const reads = () => standIn.calls.filter(({ action }) => action === 'GetConcifInfo').length;
    return { standIn, panel, first, renewal, reads };
  }

  test('is given at once, while one read renews it', async () => {
    const { panel, first, renewal, reads } = await readLongAgo();
    expect(await serverClock(panel)).toBe(first);
    await renewal();
    expect(reads()).toBe(2);
  });

  test('outlasts a renewal that fails', async () => {
    const { standIn, panel, first, renewal, reads } = await readLongAgo();
    standIn.faults.on('GetConcifInfo', { reply: { body: '[]' } });
    while (reads() < 2) {
      expect(await serverClock(panel)).toBe(first);
      await sleep(1);
    }
    await renewal();
    expect(reads()).toBe(3);
  });
});

test('every hour of a year is read in its own offset', () => {
  const zone = IANAZone.create('Europe/Berlin');
  const clock = createClock(new CachedZone(zone.name));
  const start = DateTime.fromISO('2026-01-01T00:10', { zone });
  const texts = Array.from({ length: 365 * 24 }, (_, hours) =>
    start.plus({ hours }).toFormat('yyyy-MM-dd HH:mm:ss'),
  );
  const reread = (text) => DateTime.fromMillis(clock.parse(text), { zone }).toFormat('yyyy-MM-dd HH:mm:ss');
  expect(texts.filter((text) => reread(text) !== text)).toEqual([]);
});

test('a cached zone changes its offset at the very moment that the clocks change', () => {
  const zone = new CachedZone('Europe/Berlin');
  const change = Date.UTC(2027, 2, 28, 1);
  const around = [-30 * 86_400_000, -1, 0, 30 * 86_400_000];
  expect(around.map((ms) => zone.offset(change + ms))).toEqual([60, 60, 120, 120]);
});
