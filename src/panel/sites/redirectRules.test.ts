import fc from 'fast-check';
import { expect, test } from 'vitest';

import { newRedirectRule, readableSource } from './redirectRules';

const site = { path: '/www/wwwroot/shop.test', certificate: { names: ['shop.test'] } };
const domains = ['shop.test', 'old.test', '*.shop.test'].map((name) => ({ name, port: 80 }));
const parse = (from, to) => newRedirectRule(site, domains).safeParse({ from, to, isPermanent: true });
const seeded = { seed: 15, numRuns: 300 };

test.each([
  [' /old ', '/new', '/old', 'https://shop.test/new'],
  ['HTTPS://Shop.test/old%20page#top', 'Other.test/a?b=1', '/old page', 'https://other.test/a?b=1'],
  ['／old', 'old.test', '/old', 'http://old.test'],
  ['http://old.test/', 'http://bücher.test:8080/', 'old.test', 'http://xn--bcher-kva.test:8080'],
])('a redirect from %j to %j is understood', (from, to, source, target) => {
  const { data } = parse(from, to);
  expect([readableSource(data), data.target]).toEqual([source, target]);
});

test.each([
  ['old.html', '/new', 'from'],
  ['stranger.test', '/new', 'from'],
  ['*.shop.test', '/new', 'from'],
  ['/p.php?id=3', '/new', 'from'],
  ['/old', '', 'to'],
  ['/old', 'new', 'to'],
  ['/old', 'ftp://other.test', 'to'],
  ['old.test', 'https://other.test/?a=1', 'to'],
])('a redirect from %j to %j is refused at "%s"', (from, to, field) => {
  expect(parse(from, to).error?.issues[0].path).toEqual([field]);
});

test('any path becomes one nginx word that matches it and nothing longer', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'ab/ ()[]{}$^*+|\\;"\'&=中'), minLength: 1 });
  const property = fc.property(awkward, awkward, (from, to) => {
    const path = `/${from}a`;
    const redirect = parse(path, `/a${to}`).data;
    expect(redirect.path.slice(0, -1) + redirect.target).not.toMatch(/[\s;{}$"'(]/);
    const pattern = new RegExp(`^${redirect.path}(.*)`);
    expect([pattern.test(path), pattern.test(`${path}a`), readableSource(redirect)]).toEqual([
      true,
      false,
      path,
    ]);
  });
  fc.assert(property, seeded);
});
