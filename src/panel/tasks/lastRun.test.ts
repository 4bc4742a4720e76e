import { FixedOffsetZone } from 'luxon';
import { expect, test } from 'vitest';

import { DAY_MS } from '../../utils/durations';
import { createClock } from '../system/clock';
import { lastOutcome, mayBeRunning, readLoggedRun } from './lastRun';

const clock = createClock(FixedOffsetZone.utcInstance);
const lastRunAt = Date.now() - DAY_MS / 2;
const task = {
  id: 1,
  type: 'database',
  target: 'shop_db',
  ownBackup: null,
  enabled: true,
  schedule: { kind: 'daily', hour: 3, minute: 0 },
  lastRunAt,
};
const PATH = '/www/backup/database/db_shop_db_20270107_030000.sql.gz';
const row = {
  ownerKind: 'database',
  ownerId: 4,
  path: PATH,
  fileName: PATH.split('/').at(-1),
  madeAt: lastRunAt,
};

const complete = (time) =>
  `★start backup[${time}]\n|-The database has been backed up to: ${PATH}\n☆backup is complete[${time}]\n`;
const failed = (time) => `★start backup[${time}]\n|-Error：No space\n`;

async function outcomeOf(log: string, rows, fields = {}) {
  const panel = { edition: {}, remember: async () => clock, read: async () => ({ status: true, msg: log }) };
  const changed = { ...task, ...fields };
  const outcome = lastOutcome(changed, await readLoggedRun(panel, changed), rows, clock);
  return outcome?.reason?.text ?? outcome?.kind;
}

test('only the last run counts', async () => {
  expect(await outcomeOf(failed('2027-01-06 03:00:00') + complete('2027-01-07 03:00:00'), [row])).toBe(
    'succeeded',
  );
  expect(await outcomeOf(complete('2027-01-06 03:00:00') + failed('2027-01-07 03:00:00'), [row])).toBe(
    'No space',
  );
});

test('a run over all databases has failed if any of them did', async () => {
  const all = { target: 'ALL' };
  const lastOfAll = complete('2027-01-07 03:04:00');
  expect(await outcomeOf(failed('2027-01-07 03:00:01') + lastOfAll, [row], all)).toBe('No space');
  expect(await outcomeOf(failed('2027-01-06 03:00:01') + lastOfAll, [row], all)).toBe('succeeded');
});

test('the backup list tells what the log does not', async () => {
  expect(await outcomeOf(complete('2027-01-07 03:00:00'), [{ ...row, hasFailed: true }])).toMatch(/empty/);
  expect(await outcomeOf('', [{ ...row, madeAt: lastRunAt - 3 * DAY_MS }])).toMatch(/no usable backup/);
  expect(await outcomeOf('', [row])).toBe('succeeded');
  expect(await outcomeOf('', [row], { target: 'shop' })).toBeUndefined();
});

test('only a backup that is unfinished and recent is watched', () => {
  const watched = (kind, at) => mayBeRunning({ ...task, lastRunAt: at }, { outcome: { kind } }, clock);
  expect(watched('unfinished', Date.now())).toBe(true);
  expect([watched('unfinished', lastRunAt), watched('succeeded', Date.now())]).toEqual([false, false]);
});
