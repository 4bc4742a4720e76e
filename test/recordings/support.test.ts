import { expect, test } from 'vitest';

import {
  expectRecordedShape,
  recordedRequest,
  recording,
  replayTransport,
  toReply,
} from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

test.each([
  [{ body: '{"invented":1}' }, 'reply.invented is not in the recording'],
  [{ body: '{"disk":[{"path":1}]}' }, 'reply.disk[].path is number, recorded string'],
  [{ body: '{"status":false}' }, 'failure is true, recorded false'],
  [{ status: 404 }, 'the HTTP status is 404, recorded 200'],
])('the shape check rejects %j', async (reply, complaint) => {
  const standIn = await standInForTest('aapanel-6.8');
  standIn.faults.on('GetNetWork', { reply });
  const recorded = recording('system', 'aapanel-6.8', 'system.network.second');
  await expect(expectRecordedShape(standIn, recorded)).rejects.toThrow(complaint);
});

test('a replay prefers the same path, goes in order and then repeats the last', async () => {
  const given = ['redis-version', 'redis-pid', 'redis-stopped'].map((name) =>
    recording('services', 'aapanel-6.8', `services.true-state.${name}`),
  );
  const transport = replayTransport(given);
  const request = {
    url: 'http://panel.test/files?action=GetFileBody',
    body: 'path=/www/server/redis/redis.pid&request_time=1&request_token=a',
  };
  for (const index of [1, 2, 2]) expect(await transport.request(request)).toEqual(toReply(given[index]));
  expect(transport.sent).toEqual(Array(3).fill(recordedRequest(given[1])));
});
