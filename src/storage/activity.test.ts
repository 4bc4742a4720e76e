import { expect, test } from 'vitest';

import { memoryTextStore } from '../../test/support/memoryServices';
import { activityRecords, addActivity, newestFirst } from './activity';
import { openRecords } from './records';

test('the newest 200 changes are kept', async () => {
  const store = memoryTextStore();
  const activity = openRecords(store, activityRecords);
  for (let startedAt = 1; startedAt <= 205; startedAt += 1) {
    await addActivity(activity, {
      id: `s/${startedAt}`,
      serverId: 's',
      title: '',
      startedAt,
      outcome: 'done',
    });
  }
  expect(store.items.size).toBe(200);
  expect(newestFirst(activity.state.getState()).at(-1)!.startedAt).toBe(6);
});
