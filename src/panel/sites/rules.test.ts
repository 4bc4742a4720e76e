import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { formatDomain, readableDomain } from './domainNames';
import { loginRules, proposeLoginName } from './newSite';
import { newProxyRule } from './proxyRules';
import { reasonToKeepRoot } from './removalPlan';
import { documentsFormRule, domainListRule, domainsIn, mainDomainIn, siteRootRule } from './rules';

const seeded = { seed: 80, numRuns: 500 };
const complaint = (rule, input) => rule.safeParse(input).error?.issues[0].message;
const awkward = [...'aZ0-_.:/*;{}$#"\' \n\\`,ü例。', '.test', '.html', 'https://', ':81', '\u200b', '\ud800'];
const typing = fc.string({ unit: fc.constantFrom(...awkward), maxLength: 5 });
const around = (middle: string) => fc.tuple(typing, typing).map((ends) => ends.join(middle));

describe('domains', () => {
  test.each([
    [' HTTPS://Shop.Example.test/cart?x=1#top ', 'shop.example.test'],
    ['https://a.test:443/', 'a.test'],
    ['a.test, b.test;c.test\r\nd.test\te.test', 'a.test b.test c.test d.test e.test'],
    ['ａ．test，b。test、"c.test."\u200b', 'a.test b.test c.test'],
    ['Bücher.test пример.test', 'xn--bcher-kva.test xn--e1afmkfd.test'],
    ['*.a.test a.test:8081 A.test：8081 b.test:80', '*.a.test a.test:8081 b.test'],
    ['203.0.113.7:81', '203.0.113.7:81'],
  ])('reads %j', (typed, meant) => {
    expect(complaint(domainListRule, typed)).toBeUndefined();
    expect(domainsIn(typed).map(formatDomain).join(' ')).toBe(meant);
  });

  test.each([
    [' , ', /Enter a domain/],
    ['a.test intranet', /“intranet” needs an ending/],
    ['*.test', /needs an ending/],
    ['a..test', /not a valid domain/],
    ['a.*.test', /not a valid domain/],
    ['$(reboot).test', /not a valid domain/],
    ['203.0.113.700', /not a valid domain/],
    ['a.test:70000', /1 to 65535/],
    ['a.test:443', /reserved for another service/],
    ['a.test:8080', /reserved for another service/],
    ['a.test a.test:81', /one port only/],
  ])('refuses %j', (typed, message) => expect(complaint(domainListRule, typed)).toMatch(message));

  test('refuses more than 50', () => expect(complaint(domainListRule, 'a.test '.repeat(51))).toMatch('50'));

  test('a site is named after the first that is no wildcard', () => {
    expect(mainDomainIn('*.a.test a.test:81 b.test')).toEqual({ name: 'a.test', port: 81 });
  });

  test('each is plain enough for nginx, and its chip reads back as the same domain', () => {
    const property = fc.property(around('a.test'), (typed) => {
      const domains = domainsIn(typed);
      for (const domain of domains) expect(formatDomain(domain)).toMatch(/^(\*\.)?[a-z\d._-]+(:\d+)?$/);
      expect(domainsIn(domains.map(readableDomain).join(' '))).toEqual(domains);
    });
    fc.assert(property, seeded);
  });
});

test.each([
  '/',
  '/etc',
  '/var/www/a',
  '/www//server/a',
  '/www/wwwroot/',
  '/data/my site',
  '/data/a;b',
  '/data/../etc',
  '/www/./server',
  'a',
])('refuses the root %s', (path) => expect(complaint(siteRootRule, path)).toBeDefined());

test.each([
  ['/data/a', '/data/a/', true],
  ['/data/a', '/data/a/inner', true],
  ['/data/a/public', '/data//a', true],
  ['/www/wwwroot', '/data/b', true],
  ['/data/a->b', '/data/b', true],
  ['/data/a', '/data/ab', false],
  ['/data/a', '', false],
])('the root %s beside %j must stay: %s', (path, other, stays) => {
  expect(reasonToKeepRoot({ path }, [{ path: other, label: 'other.test' }]) !== null).toBe(stays);
});

test('a default document can never end or open an nginx directive', () => {
  const property = fc.property(around('index.php'), (typed) => {
    const { data, error } = documentsFormRule.safeParse({ listed: ['a.html'], typed });
    if (data) expect(data.names.join(' ')).toMatch(/^[\w. -]+$/);
    else expect(error.issues[0].path).toEqual(['typed']);
  });
  fc.assert(property, seeded);
});

describe('proposed names', () => {
  test.each([
    ['www.shop.example.test', [], 'shop_example'],
    ['a-very-long-company-name.test', ['a_very_long', 'a_very_long_2'], 'a_very_long_3'],
    ['test.internationalisation.test', [], 'test_site'],
  ])('for %s', (domain, taken, name) => expect(proposeLoginName(domain, taken)).toBe(name));

  test('are valid and free', () => {
    const property = fc.property(fc.domain(), (domain) => {
      const first = proposeLoginName(domain, []);
      const second = proposeLoginName(domain, [first]);
      expect(second).not.toBe(first);
      for (const name of [first, second])
        expect(loginRules({ family: 'aapanel' }).database.shape.name.parse(name)).toBe(name);
    });
    fc.assert(property, seeded);
  });
});

describe('proxies', () => {
  test.each([
    ['3000', 'http://127.0.0.1:3000'],
    ['localhost：3000/', 'http://localhost:3000'],
    [' HTTPS://App.test/v1 ', 'https://app.test/v1/'],
  ])('reads the target %j', (target, meant) => {
    expect(newProxyRule.parse({ target, path: 'api', sentHost: '' })).toEqual({
      target: meant,
      path: '/api/',
      sentHost: '$host',
    });
  });

  test.each(['99999', 'ftp://a.test', 'http://a.test;root /', 'http://a.test/?a=1', 'http://u:p@a.test', ''])(
    'refuses the target %j',
    (target) => expect(complaint(newProxyRule, { target, path: '/', sentHost: '' })).toMatch(/address/),
  );

  test.each(['target', 'path', 'sentHost'])(
    'no %s breaks out of its directive, or changes when checked again',
    (field) => {
      const property = fc.property(around('a.test'), (typed) => {
        const { data } = newProxyRule.safeParse({
          target: '3000',
          path: '/',
          sentHost: 'a.test',
          [field]: typed,
        });
        if (!data) return;
        expect(data[field]).toMatch(/^[\w.:/-]+$/);
        expect(newProxyRule.parse(data)).toEqual(data);
      });
      fc.assert(property, seeded);
    },
  );
});
