import fc from 'fast-check';
import { expect, test } from 'vitest';

import { blockRule, openingRule } from './rules';

const opening = (fields) =>
  openingRule.safeParse({ ports: '80', protocol: 'tcp', source: '', note: '', ...fields });
const block = (address: string) => blockRule.safeParse({ address, note: '' });

test.each([
  [' ８０８０ ', '8080'],
  ['9000 – 9010', '9000-9010'],
  ['9000:9010', '9000-9010'],
  ['0022-22', '22'],
  ...['', '0', '70000', '9010-9000', '9101,9102', 'http', '80;id'].map((typed) => [typed, undefined]),
])('the ports “%s” are %s', (ports, parsed) => expect(opening({ ports }).data?.ports).toBe(parsed));

test.each([
  ['203。0。113。40', '203.0.113.40'],
  ['203.0.113.77/24', '203.0.113.0/24'],
  ['203.0.113.77/32', '203.0.113.77'],
  ['2001:DB8:0:0::7', '2001:db8::7'],
  ['0.0.0.0/0', ''],
  ...['300.1.1.1', '10.1', '010.0.0.1', '203.0.113.0/33', '203.0.113.0/24;id', 'all'].map((typed) => [
    typed,
    undefined,
  ]),
])('the source “%s” is %s', (source, parsed) => expect(opening({ source }).data?.source).toBe(parsed));

test.each([' 203.0.113.9\n', '203.0.113.9:51234', '::ffff:203.0.113.9', '203.0.113.9/32'])(
  '%j blocks one address',
  (typed) => expect(block(typed).data?.address).toBe('203.0.113.9'),
);

test.each([
  ['2001:db8::7', /cannot block an IPv6/],
  ['198.51.100.0/24', /whole network/],
  ['198.51.100.1-198.51.100.9', /one IPv4 address/],
  ['198.51.100.1,198.51.100.9', /one IPv4 address/],
])('a block of %s is refused with its reason', (typed, reason) => {
  expect(block(typed).error?.issues[0].message).toMatch(reason);
});

test('whatever is typed, only digits and separators reach the shell', () => {
  const parts = fc.oneof(
    fc.ipV4(),
    fc.ipV6(),
    fc.nat(70_000).map(String),
    fc.constantFrom(...'/-:;% \n'),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(parts, { maxLength: 3 }), (typedParts) => {
      const typed = typedParts.join('');
      expect(opening({ ports: typed }).data?.ports ?? '1').toMatch(/^\d+(-\d+)?$/);
      expect(opening({ source: typed }).data?.source ?? '').toMatch(/^[\da-f.:]*(\/\d+)?$/);
      expect(block(typed).data?.address ?? '1').toMatch(/^[\d.]+$/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
