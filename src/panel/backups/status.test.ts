import { FixedOffsetZone } from 'luxon';
import { expect, test } from 'vitest';

import { backupStatus } from './status';

const at = (day, time) => Date.parse(`2027-01-${day}T${time}Z`);
const shop = { kind: 'database', id: 3, name: 'shop', siteId: 8 };
const row = (day, more) => ({ ownerKind: 'database', ownerId: 3, madeAt: at(day, '03:00:02'), ...more });
const nightly = (day, more) => ({
  type: 'database',
  target: 'shop',
  enabled: true,
  schedule: { kind: 'daily', hour: 3, minute: 0 },
  lastRunAt: at(day, '03:00:09'),
  ...more,
});
const ours = (kind, id) => ({ type: 'script', target: '', ownBackup: { kind, id } });

test.each([
  ['last night’s backup is there', [row(20), row(19)], [nightly(20)], 2, null],
  ['there is only an old one, and no task', [row(10)], [], 1, null],
  ['there is none', [], [], 0, 'missing'],
  ['the only file is gone', [row(20, { isMissing: true })], [], 0, 'missing'],
  [
    'the only copy is in cloud storage',
    [row(20, { isMissing: true, isInCloud: true })],
    [nightly(20)],
    1,
    null,
  ],
  ['only a site with the same id has one', [row(20, { ownerKind: 'site' })], [], 0, 'missing'],
  ['the newest is empty', [row(20, { hasFailed: true }), row(19)], [], 1, 'failed'],
  ['a good one followed a failed one', [row(20), row(19, { hasFailed: true })], [], 1, null],
  ['the task ran and left nothing', [row(19)], [nightly(20)], 1, 'failed'],
  ['the task for all databases left nothing', [row(19)], [nightly(20, { target: 'ALL' })], 1, 'failed'],
  ['our task left nothing', [row(19)], [nightly(20, ours('database', 3))], 1, 'failed'],
  ['our task for its site left nothing', [row(19)], [nightly(20, ours('site', 8))], 1, 'failed'],
  ['another database’s task left nothing', [row(19)], [nightly(20, ours('database', 4))], 1, null],
  ['Run now left nothing', [row(20)], [nightly(20, { lastRunAt: at(20, '11:00') })], 1, 'failed'],
  ['the task is still running', [row(19)], [nightly(20, { lastRunAt: at(20, '11:50') })], 1, null],
  [
    'the task ended long after this backup',
    [row(20)],
    [nightly(20, { lastRunAt: at(20, '05:30') })],
    1,
    null,
  ],
  ['cron has stopped', [row(17)], [nightly(17)], 1, 'overdue'],
  ['the task is switched off', [row(17)], [nightly(17, { enabled: false })], 1, null],
  ['the task is new', [row(10)], [nightly(20, { lastRunAt: null })], 1, null],
])('%s', (_title, rows, tasks, count, fault) => {
  const status = backupStatus({ rows, tasks, zone: FixedOffsetZone.utcInstance }, shop, at(20, '12:00'));
  expect([status.usable.length, status.fault]).toEqual([count, fault]);
});

test.each([
  ['names its file', 20, 'db_shop_20270120_030000.sql.gz', null],
  ['names only another database’s', 20, 'db_shop_two_20270120_030000.sql.gz', 'failed'],
  ['names its file, and cron stopped afterwards', 18, 'db_shop_20270118_030000.sql.gz', 'overdue'],
])('the last backup is not listed, and the log %s', (_title, day, file, fault) => {
  const facts = {
    rows: [row(17)],
    tasks: [nightly(day, { id: 1, target: 'ALL' })],
    zone: FixedOffsetZone.utcInstance,
    loggedRuns: { 1: { outcome: { kind: 'succeeded' }, files: [`/www/backup/${file}`] } },
  };
  expect(backupStatus(facts, shop, at(20, '12:00')).fault).toBe(fault);
});
