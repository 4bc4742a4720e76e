import { expect, test } from 'vitest';

import { poll } from './poll';
import { sleep } from './sleep';

async function polled(check, options) {
  const pauses = [];
  const found = await poll(check, options, async (ms) => void pauses.push(ms));
  return { found, pauses };
}

test('stops at the first value, a falsy one too', async () => {
  const check = async (attempt) => (attempt === 3 ? null : undefined);
  expect(await polled(check, { attempts: 9, intervalMs: (attempt) => 100 * attempt })).toEqual({
    found: null,
    pauses: [100, 200],
  });
});

test('gives up after its last attempt, without a further pause', async () => {
  expect(await polled(async () => undefined, { attempts: 3, intervalMs: 50 })).toEqual({
    found: undefined,
    pauses: [50, 50],
  });
});

test('Cancel ends a pause at once, and nothing more is asked', async () => {
  const canceller = new AbortController();
  let asked = 0;
  const options = { attempts: 9, intervalMs: 3_600_000, signal: canceller.signal };
  const polling = poll(async () => void (asked += 1), options, sleep);
  setTimeout(() => canceller.abort());
  expect(await polling).toBeUndefined();
  expect(asked).toBe(1);
});
