import { expect, test } from 'vitest';

import { searchEntries, wordForPanel } from './search';

const entries = [
  "Set [it's.txt]'s permission to [600]",
  '添加网站[shop.example.test]成功!',
  'GET /a.php?x=(1)',
].map((text, id) => ({ id, time: null, text, summary: text }));

test.each([
  ['PERMISSION  set', [0]],
  ['it’s', [0]],
  ['ｓｈｏｐ　成功！', [1]],
  ['?x=(1', [2]],
  ['.*', []],
])('searching for %s', (search, ids) => {
  expect(searchEntries(entries, search).map(({ id }) => id)).toEqual(ids);
});

test.each([
  ['site [shop.example.test]', 'shop.example.test'],
  ['删除，添加网站', '添加网站'],
  ["'%;", ''],
])('of %s, the panel is sent "%s"', (search, word) => {
  expect(wordForPanel(search)).toBe(word);
});
