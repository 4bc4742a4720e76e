import { expect, test } from 'vitest';

import { indentOf, languageOf } from './languages';

test.each([
  ['/www/wwwroot/a/INDEX.PHP', 'php'],
  ['/www/wwwroot/a/class-wp-rewrite.php.bak', 'php'],
  ['/a/index.html', 'html'],
  ['/a/app.css', 'css'],
  ['/a/app.mjs', 'javascript'],
  ['/a/composer.json', 'json'],
  ['/a/compose.yml', 'yaml'],
  ['/a/dump.sql', 'sql'],
  ['/a/deploy.sh', 'shell'],
  ['/a/.env.local', 'properties'],
  ['/www/server/php/83/etc/php.ini', 'properties'],
  ['/www/server/panel/vhost/rewrite/a.conf', 'nginx'],
  ['/a/notes.txt', undefined],
])('%s is highlighted as %s', (path, name) => {
  expect(languageOf(path, '')?.name).toBe(name);
});

test('a script with no extension is known by its first line', () => {
  expect(languageOf('/root/backup', '#!/usr/bin/env bash\n')?.name).toBe('shell');
});

test('the indent follows the file', () => {
  expect(['a\n\tb', 'a:\n  b:\n    c', '/*\n * a\n */\n    b', ''].map(indentOf)).toEqual([
    '\t',
    '  ',
    '    ',
    '    ',
  ]);
});
