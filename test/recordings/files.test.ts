import { expect, test } from 'vitest';

import { listByPanel } from '../../src/panel/files/panelListing';
import { isAlteredByPanel } from '../../src/panel/files/paths';
import { replaying } from '../support/panel';
import { expectRecordedShape, recordings } from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const recorded = (pattern: RegExp) => recordings('files', pattern);
const listing = (one) => listByPanel(replaying([one]).panel, one.request.form.path, '');
const listed = async (one) => (await listing(one)).folder;

test.each(recorded(/list-new\.(ok|basic)|list\.symlinks/))(
  '$edition lists folders, files and links',
  async (one) => {
    const { entries, hasRecycleBin } = await listed(one);
    expect(hasRecycleBin).toBe(true);
    for (const facts of [
      { name: 'a.txt', isDir: false, perms: '644', owner: 'root', linkTarget: null },
      { isDir: true, linkTarget: 'sub' },
      { isDir: false, linkTarget: 'a.txt' },
    ])
      expect(entries).toContainEqual(expect.objectContaining(facts));
  },
);

test.each(recorded(/odd-names/))('$edition lists odd names truly', async (one) => {
  const names = (await listed(one)).entries.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining(["it's.txt", 'a&b.txt', 'a+b.txt', '😀.txt']));
});

test.each(recorded(/missing-folder/))('$edition has no listing for a missing folder', async (one) => {
  expect(await listed(one)).toBeNull();
});

test('an older panel’s merged and hidden names are noticed', async () => {
  const { folder, isExact } = await listing(recorded(/two-entries-one-name/)[0]);
  expect([isExact, folder.total - folder.entries.length]).toEqual([false, 2]);
});

test('a name that is not UTF-8 is listed, and is not one to send to the panel', async () => {
  const { entries } = await listed(recorded(/name-not-utf8/)[0]);
  expect(isAlteredByPanel(entries[1].path)).toBe(true);
});

test.each(recorded(/^(?!.*(name|missing)-)/))(
  'the stand-in answers $edition $name as recorded',
  async (one) => {
    const standIn = await standInForTest(one.edition);
    if (one.name.startsWith('files.list')) standIn.machine.disk.write(`${one.request.form.path}/a.txt`, 'a');
    await expectRecordedShape(standIn, one);
  },
);
