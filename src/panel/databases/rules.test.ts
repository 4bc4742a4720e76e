import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  accessRule,
  databaseNameRule,
  databasePasswordRule,
  databaseUserRule,
  hostsToSend,
  userNameFor,
} from './rules';

const seeded = { seed: 4, numRuns: 300 };

test.each([' Shop_DB ', 'ｓｈｏｐ＿ｄｂ', 'shop_db\u200b\n'])('reads the name %j as shop_db', (typed) => {
  expect([databaseNameRule.parse(typed), userNameFor(typed)]).toEqual(['shop_db', 'shop_db']);
});

test.each([
  [databaseNameRule, 'my db', /a–z/],
  [databaseNameRule, '-rf', /start with/],
  [databaseNameRule, 'MySQL', /keeps this name/],
  [databaseUserRule, 'root', /keeps this name/],
  [databaseUserRule, 'ab', /3 to 16/],
  [databasePasswordRule, "it's-Passw0rd", /refuses or alters/],
  [databasePasswordRule, 'Pass\\w0rd12', /refuses or alters/],
  [databasePasswordRule, 'Pass&w0rd12', /refuses or alters/],
  [databasePasswordRule, 'short1', /8 to 64/],
  [accessRule, ' , ', /Enter localhost/],
  [accessRule, '203.0.113.7, 203.0.113.256', /“203.0.113.256”/],
  [accessRule, 'app`1', /“app`1”/],
  [accessRule, '192.0.2.0/33', /192.0.2.0\/33/],
  [accessRule, 'a'.repeat(61), /60/],
])('refuses with a cause (%#)', (rule, typed, cause) => {
  expect(rule.safeParse(typed).error?.issues[0].message).toMatch(cause);
});

test.each([
  ['Localhost ', '127.0.0.1'],
  ['127.0.0.1, localhost', '127.0.0.1'],
  ['２０３。０。１１３。７，203.0.113.8\n192.0.2.%', '203.0.113.7,203.0.113.8,192.0.2.%'],
  ['2001:DB8::1; ％', '2001:db8::1,%'],
  ['App1.internal %.example.test 192.0.%.1_', 'app1.internal,%.example.test,192.0.%.1_'],
  ['192.0.2.0/255.255.255.0 203.0.113.0/26', '192.0.2.0/255.255.255.0,203.0.113.0/255.255.255.192'],
])('sends the hosts %j as %s', (typed, sent) => {
  expect(hostsToSend(accessRule.parse(typed))).toBe(sent);
});

test('every valid name suggests a user name of the right form', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\w[\w-]{0,40}$/), (name) => {
      expect(userNameFor(name)).toMatch(/^[a-z0-9_]{3,16}$/);
    }),
    seeded,
  );
});

test('accepted hosts hold nothing that SQL could act on, and pass the rule again unchanged', () => {
  const piece = fc.constantFrom('192.0.2.1', '::1', '%', 'localhost', ',', ' ', '\n', '`', "'", '，', '.');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 4 }), (pieces) => {
      const { data } = accessRule.safeParse(pieces.join(''));
      fc.pre(data !== undefined);
      expect(hostsToSend(data)).toMatch(/^[\da-z.:%,]+$/);
      expect(accessRule.parse(data)).toBe(data);
    }),
    seeded,
  );
});
