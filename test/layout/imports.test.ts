import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, relative } from 'node:path';

import ts from 'typescript';
import { expect, test } from 'vitest';

const source = join(__dirname, '../../src');
const modules = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter(
  (path) => /\.tsx?$/.test(path) && !/\.test\.|generated/.test(path),
);

const importsOf = (path: string) =>
  ts
    .preProcessFile(readFileSync(join(source, path), 'utf8'))
    .importedFiles.filter(({ fileName }) => fileName.startsWith('.'))
    .flatMap(({ fileName }) =>
      ['.ts', '.tsx', '/index.ts'].map((end) => join(source, dirname(path), fileName + end)),
    )
    .filter((file) => existsSync(file))
    .map((file) => relative(source, file));

// The linter's own rule passes over imports of types.
test('no import circle, even of types', () => {
  const circles: string[] = [];
  const seen = new Set<string>();
  function visit(path: string, way: string[]) {
    if (way.includes(path)) circles.push([...way.slice(way.indexOf(path)), path].join(' > '));
    if (seen.has(path) || !modules.includes(path)) return;
    seen.add(path);
    for (const next of importsOf(path)) visit(next, [...way, path]);
  }
  for (const path of modules) visit(path, []);
  expect(circles).toEqual([]);
});

test('hooks/ contains only hooks', () => {
  expect(modules.filter((path) => path.startsWith('hooks/') && !basename(path).startsWith('use'))).toEqual(
    [],
  );
});
