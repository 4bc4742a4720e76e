import { expect, test } from 'vitest';

import { allRequests, filterRequests, summariseTraffic } from './traffic';

const visits = (count: number, request) =>
  Array.from({ length: count }, (_, id) => ({
    id,
    time: 1000 + id,
    text: '',
    summary: '',
    request: { status: 200, method: 'GET', ...request },
  }));

const entries = [
  ...visits(30, {
    address: '192.0.2.1',
    forwardedFor: '198.51.100.7',
    method: 'POST',
    path: '/login?next=/',
  }),
  ...visits(25, { address: '192.0.2.1', forwardedFor: '198.51.100.8', path: '/' }),
  ...visits(2, { address: '192.0.2.2', path: '/login', status: 502 }),
  { id: 0, time: null, text: 'odd', summary: 'odd' },
];

test('the top lists show a proxy and the visitors that it names, and paths without their queries', () => {
  expect(summariseTraffic(entries, 3)).toMatchObject({
    since: 1000,
    addresses: [
      {
        address: '192.0.2.1',
        count: 55,
        path: '/login',
        forwards: true,
        isForwarded: false,
        isSuspect: false,
      },
      { address: '198.51.100.7', count: 30, isForwarded: true, isSuspect: true },
      { address: '198.51.100.8', count: 25, isSuspect: false },
    ],
    paths: [
      { path: '/login', count: 32 },
      { path: '/', count: 25 },
    ],
  });
});

test.each([
  [{}, 58],
  [{ address: '192.0.2.1' }, 55],
  [{ address: '198.51.100.7' }, 30],
  [{ path: '/login' }, 32],
  [{ path: '/login', statusClass: '5xx' }, 2],
])('the filter %j leaves %i entries', (filter, count) => {
  expect(filterRequests(entries, { ...allRequests, ...filter })).toHaveLength(count);
});
