import { expect, test } from 'vitest';

import { backupTaskFor } from './backupTask';

const own = { type: 'database', target: 'shop', enabled: true };
const ownOff = { ...own, enabled: false };
const forAll = { ...own, target: 'ALL' };

test.each([
  ['its own task before the one for all', [forAll, own], own],
  ['the task for all before its own that is off', [ownOff, forAll], forAll],
  ['its own task that is off, to switch on again', [ownOff], ownOff],
  [
    'no task for all that is off, and no site of the same name',
    [
      { ...forAll, enabled: false },
      { ...own, type: 'site' },
    ],
    undefined,
  ],
])('finds %s', (_title, tasks, found) => {
  expect(backupTaskFor(tasks, 'shop')).toBe(found);
});
