import fc from 'fast-check';
import { expect, test } from 'vitest';

import { archiveName } from './archives';
import { freeName, shown } from './names';
import { isWithin, joinPath, nameOf, parentOf } from './paths';
import { typedNameRule, typedPathRule } from './rules';
import { sortEntries } from './sorting';

test('a joined path splits into its folder and its name', () => {
  const segment = fc.string({ minLength: 1, unit: 'grapheme' }).filter((name) => !name.includes('/'));
  const property = fc.property(fc.array(segment), segment, (segments, name) => {
    const folder = segments.reduce(joinPath, '/');
    const path = joinPath(folder, name);
    expect([parentOf(path), nameOf(path)]).toEqual([folder, name]);
    expect([isWithin(path, folder), isWithin(`${path}x`, path)]).toEqual([true, false]);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [' notes.txt\n', 'notes.txt'],
  ['\u200b报告（一）.txt', '报告（一）.txt'],
])('%j is taken as %j', (typed, name) => expect(typedNameRule.parse(typed)).toBe(name));

test.each([
  [' ', 'Enter a name'],
  ['..', '“..”'],
  ['a/b', '“/”'],
  ['长'.repeat(86), '255 bytes'],
])('the name %j is refused', (typed, reason) => {
  expect(typedNameRule.safeParse(typed).error.issues[0].message).toMatch(reason);
});

test.each([
  ['site.tar.gz', 'site-3.tar.gz'],
  ['.env', '.env-2'],
  [archiveName('my photos (1)', 'zip'), 'my photos (1).zip'],
  [archiveName('长'.repeat(85), 'zip'), `${'长'.repeat(83)}.zip`],
  [archiveName('site.ZIP', 'zip'), 'site.zip'],
])('%s is offered as %s', (name, offered) => {
  expect(freeName(name, new Set(['site.tar.gz', 'site-2.tar.gz', '.env']))).toBe(offered);
});

test('a typed path may have dots in a name, but cannot climb', () => {
  expect(typedPathRule.parse(' /www//./v1..2/ ')).toBe('/www/v1..2');
  expect(typedPathRule.safeParse('/www/../etc').success).toBe(false);
});

test('a line break or a stray byte in a name can be seen', () => {
  expect(shown('a\ncaf\udce9😀')).toBe('a␊caf\ufffd😀');
});

test.each([
  ['name', false, 'logs Web a2 A10 b'],
  ['name', true, 'Web logs b A10 a2'],
  ['sizeBytes', true, 'logs Web a2 A10 b'],
  ['modifiedAt', false, 'logs Web b A10 a2'],
])('by %s, descending %s, folders come first', (by, isDescending, expected) => {
  const entries = ['b', 'logs', 'A10', 'Web', 'a2'].map((name, index) => ({
    name,
    isDir: index % 2 === 1,
    sizeBytes: index,
    modifiedAt: index,
  }));
  expect(sortEntries(entries, { by, isDescending }).map(({ name }) => name)).toEqual(expected.split(' '));
});
