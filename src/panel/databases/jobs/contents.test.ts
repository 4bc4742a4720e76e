import { expect, test } from 'vitest';

import { panelTaskLosses } from './contents';

const editions = {
  'aaPanel 8': { family: 'aapanel', version: '8.29.0', hasV2: true },
  'aaPanel 6': { family: 'aapanel', version: '6.8.37', hasV2: false },
  BaoTa: { family: 'baota', version: '11.8.0', hasV2: false },
};

test.each([
  ['aaPanel 8', 0, 'utf8mb3', ['utf8mb4'], []],
  ['aaPanel 8', 1, 'gbk', ['gbk', 'utf8mb3'], ['triggers', 'characters']],
  ['aaPanel 6', 1, 'utf8', ['utf8mb4'], ['characters']],
  ['BaoTa', 1, 'utf8mb4', ['gbk', 'utf8mb4'], ['triggers']],
  ['BaoTa', 0, 'latin1', ['utf8mb4'], ['characters']],
  ['BaoTa', 0, 'utf8', ['gbk', 'utf8'], []],
  ['BaoTa', 0, 'gbk', ['ascii', 'gbk'], []],
])(
  "%s's task, with %i triggers in a %s database of %j columns, loses %j",
  (edition, triggers, charset, columnCharsets, losses) => {
    expect(panelTaskLosses(editions[edition], { counts: { triggers }, charset, columnCharsets })).toEqual(
      losses,
    );
  },
);

test.each(Object.keys(editions))("%s's task loses a FLOAT's digits", (edition) => {
  const contents = { counts: { triggers: 0 }, charset: 'utf8mb4', columnCharsets: [], hasFloats: true };
  expect(panelTaskLosses(editions[edition], contents)).toEqual(['digits']);
});
