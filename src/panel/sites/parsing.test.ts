import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findClue } from './clues';
import { proposeRoot } from './newSite';
import { phpLimitsRule } from './phpLimits';
import { servedFolderRule } from './servedFolder';
import { directivesIn, replaceDirectives } from './vhost';

const ROOT = '/www/wwwroot/shop.test';
const seeded = { seed: 15, numRuns: 300 };

test.each(['public', ' /public/ ', './public', '／public', `${ROOT}/public`])(
  '%j is the served folder /public',
  (typed) => {
    expect(servedFolderRule({ path: ROOT }).parse(typed)).toBe('/public');
  },
);

test.each([['1024'], ['1024M'], ['1024 mb'], ['1G'], ['１０２４']])('%j is a limit of 1024 MB', (typed) => {
  expect(phpLimitsRule.parse({ uploadMB: typed, memoryMB: 0, seconds: 30 }).uploadMB).toBe(1024);
});

test('a new site is never proposed the root of another', () => {
  const propose = (port, taken) => proposeRoot('/www/wwwroot', { name: 'shop.test', port }, taken);
  expect(propose(8081, [`${ROOT}.au`])).toBe(ROOT);
  expect(propose(8081, [ROOT])).toBe(`${ROOT}_8081`);
  expect(propose(80, [`${ROOT}/public`, `${ROOT}_2`])).toBe(`${ROOT}_3`);
});

test('only the server’s own root is found and replaced, whatever stands around it', () => {
  const lines = fc.array(
    fc.constantFrom(
      '# root /comment; {',
      'location /a { root /inner; }',
      'location ~ "^/\\d{2}$" {\n root /inner;\n}',
      'return 200 "; root /quoted; }";',
      'set $a ${host}root;',
      'rewrite ^/a /b#root redirect;',
      'index root index.php;\r',
    ),
  );
  const property = fc.property(lines, lines, (above, below) => {
    const config = (root) => ['server', '{', ...above, `\troot  ${root} ;`, ...below, '}'].join('\n');
    expect(directivesIn(config('/own'), 'root').map(({ value }) => value)).toEqual(['/own']);
    expect(replaceDirectives(config('/own'), 'root', () => '/new')).toBe(config('/new'));
  });
  fc.assert(property, seeded);
});

test('the newest fatal error is found, whatever its words and file name', () => {
  const words = fc.array(fc.constantFrom('in', 'on line', 'error', '"a"', 'b()', '错误'), { minLength: 1 });
  const property = fc.property(
    words,
    fc.nat(9999),
    fc.constantFrom(':', ' on line '),
    (said, line, before) => {
      const [message, file] = [said.join(' '), `${ROOT}/my plugin (1)/a.php`];
      const logged = `PHP Fatal error:  Old in /old.php on line 1\nPHP Parse error:  ${message} in ${file}${before}${line}" while`;
      expect(findClue(logged)).toEqual({ kind: 'php', message, file, line });
    },
  );
  fc.assert(property, seeded);
});
