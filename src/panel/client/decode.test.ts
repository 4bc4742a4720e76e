import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeBody } from './decode';

const decode = (json) => decodeBody(JSON.stringify(json));

test.each([
  [{ status: false, msg: 'No' }],
  [{ status: false, msg: ['No', 2] }],
  [{ status: -1, timestamp: 1, message: { result: 'No' } }],
  [{ status: -1, timestamp: 1, message: 'No' }],
  [{ status: 0, timestamp: 1, message: { status: false, result: 'No' } }],
])('%j is a refusal', (json) => {
  expect(decode(json)).toMatchObject({ kind: 'refusal', message: 'No' });
});

test('a bare object with a status of 0 is data', () => {
  expect(decode({ status: 0, webserver: 'nginx' }).kind).toBe('data');
});

test('an envelope of success changes nothing about what it holds', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.constantFrom(0, true), (message, status) => {
      expect(decode({ status, timestamp: 1, message })).toEqual(decode(message));
    }),
    { seed: 1 },
  );
});

test('an object cut anywhere is never taken for data', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.string(), fc.jsonValue()), fc.nat(), (json, cut) => {
      const body = JSON.stringify(json);
      expect(decodeBody(body.slice(0, cut % body.length)).kind).toBe('not-json');
    }),
    { seed: 2 },
  );
});
