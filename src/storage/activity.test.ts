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
      title: { text: '' },
      startedAt,
      outcome: 'done',
    });
  }
  expect(store.items.size).toBe(200);
  expect(newestFirst(activity.state.getState()).at(-1)!.startedAt).toBe(6);
});

test('a job that 1.0 left unfinished opens as unknown', async () => {
  const entry = { id: 's/1', serverId: 's', startedAt: 1, outcome: 'unknown' };
  const data = { ...entry, title: 'Restore shop_db', trail: { kind: 'database-restore', data: {} } };
  const store = memoryTextStore(new Map([['activity/s/1', JSON.stringify({ version: 1, data })]]));
  const activity = openRecords(store, activityRecords);
  await activity.loaded;
  expect(activity.state.getState()).toEqual({ 's/1': { ...entry, title: { text: 'Restore shop_db' } } });
});
