import { describe, expect, test } from 'vitest';

import { filesOf } from '../../../dev/panel/files/state';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { copyEntries } from './copy';
import { deleteEntries, restoreItems, undoProspect } from './deletion';
import { MOST_ENTRIES } from './listing';
import { moveEntries } from './move';
import { createEntry } from './naming';
import { setPermissions } from './permissions';
import { readBin } from './recycleBin';

describe.each([copyEntries, moveEntries])('$name', (place) => {
  test('merges only after asking', async () => {
    const { panel, disk, entry, job } = await openShop();
    disk.write('/srv/assets/app.js', 'live');
    job.confirm.mockResolvedValueOnce(false);
    await expect(place(panel, [await entry('assets')], '/srv', job)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(job.confirm.mock.lastCall[0].message).toMatch('merged');
    expect(disk.readText('/srv/assets/app.js')).toBe('live');

    await place(panel, [await entry('assets')], '/srv', job);
    expect(disk.readText('/srv/assets/app.js')).toMatch('ready');
  });

  test('refuses a folder into itself, and a file onto a link', async () => {
    const { panel, disk, entry, job } = await openShop();
    disk.link('/srv/index.php', '/etc/hosts');
    await expect(place(panel, [await entry('assets')], `${SHOP}/assets`, job)).rejects.toThrow('into itself');
    await expect(place(panel, [await entry('index.php')], '/srv', job)).rejects.toThrow('cannot be replaced');
  });
});

test('a file survives a move into a link to its own folder', async () => {
  const { panel, disk, entry, job } = await openShop();
  disk.link('/srv/live', SHOP);
  await expect(moveEntries(panel, [await entry('index.php')], '/srv/live', job)).rejects.toThrow(
    'already holds',
  );
  expect(disk.exists(`${SHOP}/index.php`)).toBe(true);
});

test('a folder that does not fit on the disk is not copied in part', async () => {
  const { panel, machine, entry, job } = await openShop();
  filesOf(machine).isDiskFull = true;
  await expect(copyEntries(panel, [await entry('assets')], '/tmp', job)).rejects.toThrow('No space left');
});

test('nothing is created in a folder that has gone', async () => {
  const { panel, disk } = await openShop();
  await expect(createEntry(panel, `${SHOP}/gone`, 'a.txt', 'File')).rejects.toThrow('no folder');
  expect(disk.exists(`${SHOP}/gone`)).toBe(false);
});

test('a new mode keeps the group, and reaches inside a folder only when asked', async () => {
  const { panel, disk, entry } = await openShop();
  disk.makeFolder(`${SHOP}/assets`, { owner: 'deploy', group: 'www' });
  await setPermissions(panel, await entry('assets'), {
    perms: '０７５０',
    owner: 'deploy',
    isRecursive: false,
  });
  expect(disk.stat(`${SHOP}/assets`)).toMatchObject({ mode: 0o750, owner: 'deploy', group: 'www' });
  expect(await entry('assets/app.js')).toMatchObject({ perms: '644', owner: 'www' });

  await setPermissions(panel, await entry('assets'), { perms: '750', owner: 'deploy', isRecursive: true });
  expect(await entry('assets/app.js')).toMatchObject({ perms: '750', owner: 'deploy' });
});

test('an owner that the server lacks is a failure', async () => {
  const { panel, entry } = await openShop();
  const permissions = { perms: '644', owner: 'wwww', isRecursive: false };
  await expect(setPermissions(panel, await entry('index.php'), permissions)).rejects.toThrow('wwww exists');
});

describe('deleting', () => {
  test('stops if the bin was switched off after the user was told of it', async () => {
    const { panel, machine, entry, job } = await openShop();
    filesOf(machine).hasRecycleBin = false;
    await expect(deleteEntries(panel, [await entry('.env')], true, job)).rejects.toThrow('switched off');
    expect(await deleteEntries(panel, [await entry('.env')], false, job)).toEqual({
      verified: true,
      binned: [],
    });
  });

  test('leaves a folder that has taken the place of the listed file', async () => {
    const { panel, disk, entry, job } = await openShop();
    const listed = await entry('logo.png');
    disk.move(`${SHOP}/uploads`, listed.path);
    await expect(deleteEntries(panel, [listed], true, job)).rejects.toThrow('no longer');
  });

  test('is read back even past the end of a listing that is too large', async () => {
    const { panel, disk, faults, entry, job } = await openShop();
    for (let number = 0; number < MOST_ENTRIES; number += 1) disk.write(`${SHOP}/${number}`, '');
    faults.on('DeleteFile', 'false-success');
    const selection = await Promise.all(['index.php', 'logo.png'].map(entry));
    await expect(deleteEntries(panel, selection, true, job)).rejects.toMatchObject({ code: 'no-effect' });
  });

  test('says how far it got', async () => {
    const { panel, faults, entry, job } = await openShop();
    faults.on('DeleteFile', 'refuse', { skip: 1 });
    const selection = await Promise.all(['.env', 'index.php', 'logo.png'].map(entry));
    await expect(deleteEntries(panel, selection, true, job)).rejects.toThrow(
      'Stopped at index.php, after 1 of 3',
    );
    expect(await entry('logo.png')).not.toBeNull();
  });

  test.each(['x'.repeat(220), 'wp_t_1', 'a;b'])(
    'promises no Undo for a name that the bin loses: %#',
    (name) => {
      expect(undoProspect([{ name, path: `${SHOP}/${name}` }], true)).toMatch('cannot be undone');
    },
  );

  test('is undone past BaoTa’s first page of the bin, and a newer file goes to the bin', async () => {
    const { panel, disk, entry, job } = await openShop('baota-11.7');
    const names = Array.from({ length: 12 }, (_, number) => `${number}.txt`);
    for (const name of names) disk.write(`${SHOP}/${name}`, 'old');
    const { binned } = await deleteEntries(panel, await Promise.all(names.map(entry)), true, job);
    disk.write(`${SHOP}/3.txt`, 'newer');

    await restoreItems(panel, binned, job);
    expect(job.confirm).toHaveBeenCalledOnce();
    expect(names.map((name) => disk.readText(`${SHOP}/${name}`))).toEqual(names.map(() => 'old'));
    expect((await readBin(panel)).items[0]).toMatchObject({ name: '3.txt', sizeBytes: 5 });
  });
});
