import { expect, test } from 'vitest';

import { sendDelete } from '../../src/panel/files/calls';
import { findFolder } from '../../src/panel/files/listing';
import { untilOutOfQueue } from '../../src/panel/files/queue';
import { readBin } from '../../src/panel/files/recycleBin';
import { replaying, watchedJob } from '../support/panel';
import {
  expectRecordedShape,
  recordedRequest,
  recording,
  recordings,
  sendRecorded,
} from '../support/recordings';
import { standInForTest } from '../support/standInForTest';

const recorded = (pattern: RegExp) => recordings('files', pattern);
const listed = (one) => findFolder(replaying([one]).panel, one.request.form.path);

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
  const { entries, total } = await listed(recorded(/two-entries-one-name/)[0]);
  expect(entries.filter(({ isAmbiguous }) => isAmbiguous).map(({ name }) => name)).toEqual([
    'ab.txt',
    'ab.txt',
  ]);
  expect(total - entries.length).toBe(1);
});

test('a name that is not UTF-8 is listed, and never sent', async () => {
  const [one] = recorded(/name-not-utf8/);
  const { panel, sent } = replaying([one]);
  await expect(sendDelete(panel, (await listed(one)).entries[1].path, 'File')).rejects.toThrow('Unicode');
  expect(sent).toEqual([]);
});

test.each([
  ['arrow', 'a->b.txt'],
  ['entity', 'a&amp;b.txt'],
  ['backslash', 'back\\slash.txt'],
])('the %s in %s is escaped as recorded', async (kind, name) => {
  const one = recording('files', 'aapanel-8.10', `files.delete.escaped-name-${kind}`);
  const { panel, sent } = replaying([one]);
  await sendDelete(panel, one.request.form.path.replace(/[^/]+$/, name), 'File');
  expect(sent).toEqual([recordedRequest(one)]);
});

test.each(recorded(/recycle.list/))(
  '$edition has files and folders in its bin, and no databases',
  async (one) => {
    const { items } = await readBin(replaying([one]).panel);
    expect(new Set(items.map(({ isDir }) => isDir))).toEqual(new Set([true, false]));
    for (const { path } of items) expect(path).toMatch(/^\//);
  },
);

test('a queued pack is waited for', async () => {
  const { panel } = replaying(recorded(/tasks.pack-(running|done)/));
  const job = watchedJob();
  await untilOutOfQueue(panel, '/www/wwwroot/files-c/pack/big.zip', job);
  expect(job.steps).toEqual(['Working']);
});

/** Puts on the stand-in's disk what a recorded call needs. */
function prepare({ disk }, { route, params: { path, sfile, dfile, filename } }) {
  if (route.endsWith('=Zip')) return disk.write(`${path}/${sfile}/a.txt`, 'a');
  if (dfile) disk.makeFolder(dfile.replace(/[^/]+$/, ''));
  if (sfile ?? filename) disk.write(sfile ?? filename, 'a');
  if (route.endsWith('DeleteFile')) disk.write(path, 'a');
  if (/DeleteDir|GetDir/.test(route)) disk.write(`${path}/a.txt`, 'a');
}

test.each(recorded(/^(?!.*(name|arrow|missing)-|.*arrow)/))(
  'the stand-in answers $edition $name as recorded',
  async (one) => {
    const standIn = await standInForTest(one.edition);
    prepare(standIn.machine, recordedRequest(one));
    await expectRecordedShape(standIn, one);
  },
);

test.each(recorded(/delete\.(name-with-arrow|name-arrow|arrow-name)/))(
  'the $edition stand-in deletes a for a->b.txt',
  async (one) => {
    const standIn = await standInForTest(one.edition);
    for (const name of ['a', 'a->b.txt']) standIn.machine.disk.write(`/srv/${name}`, '');
    await sendRecorded(standIn, one, { path: '/srv/a->b.txt' });
    expect(standIn.machine.disk.list('/srv').map(({ name }) => name)).toEqual(['a->b.txt']);
  },
);

test('the stand-in opens up the neighbour of a new name with a space', async () => {
  const standIn = await standInForTest('baota-11.7');
  const neighbour = standIn.machine.disk.makeFolder('/srv/private', { mode: 0o700 });
  await sendRecorded(standIn, recorded(/space-hits-neighbour/)[0], { path: '/srv/private notes.txt' });
  expect(neighbour).toMatchObject({ mode: 0o755, owner: 'www' });
});
