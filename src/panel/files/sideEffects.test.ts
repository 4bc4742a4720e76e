import { describe, expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
import { filesOf } from '../../../dev/panel/files/state';
import { openShop, SHOP } from '../../../test/support/shopFolder';
import { pack } from './archives';
import { sendCopy } from './calls';
import { copyEntries } from './copy';
import { deleteEntries } from './deletion';
import { statPath } from './listing';
import { moveEntries } from './move';
import { createEntry, renameEntry } from './naming';

const actionsOf = ({ calls }) => calls.map(({ action }) => action);

describe('on BaoTa', () => {
  test.each(['$(id).jpg', '`id`', 'a;b', 'a|b', 'a>b', 'a -delete'])(
    '%s is copied, but reaches no shell',
    async (name) => {
      const { panel, machine, disk, entry, job } = await openShop('baota-11.7');
      disk.write(`${SHOP}/${name}`, 'x');
      await expect(sendCopy(panel, `${SHOP}/${name}`, '/tmp/a')).rejects.toThrow('root shell');
      await expect(pack(panel, [await entry(name)], 'all', 'zip', job)).rejects.toThrow('root shell');
      await copyEntries(panel, [await entry(name)], '/tmp', job);
      expect([disk.readText(`/tmp/${name}`), filesOf(machine).shellAccidents]).toEqual(['x', []]);
    },
  );

  test('a name with spaces and brackets is packed', async () => {
    const { panel, disk, entry, job } = await openShop('baota-11.7');
    disk.write(`${SHOP}/a - copy (1).jpg`, 'x');
    expect(await pack(panel, [await entry('a - copy (1).jpg')], 'all', 'zip', job)).toEqual({
      verified: true,
    });
  });

  test('a folder or a large file is never left to the queued copy', async () => {
    const { standIn, panel, disk, entry, job } = await openShop('baota-11.7');
    disk.write(`${SHOP}/film.mp4`, '', { claimedSize: 600 * 1024 * 1024, owner: 'www' });
    await copyEntries(panel, [await entry('film.mp4'), await entry('assets')], '/tmp', job);
    expect(disk.stat('/tmp/film.mp4').owner).toBe('www');
    expect(actionsOf(standIn)).not.toContain('CopyFile');
  });
});

test('the panel never moves a folder onto a folder', async () => {
  const { standIn, panel, disk, entry, job } = await openShop();
  disk.makeFolder('/srv/assets');
  expect(await moveEntries(panel, [await entry('assets')], '/srv', job)).toEqual({ verified: true });
  expect(actionsOf(standIn)).not.toContain('MvFile');
});

test.each(fullEditionNames)('on %s, what is created belongs to its folder’s owner', async (edition) => {
  const { panel, disk } = await openShop(edition);
  await createEntry(panel, '/etc', 'x.sh', 'File');
  await createEntry(panel, '/', 'data', 'Dir');
  await createEntry(panel, SHOP, 'x.php', 'File');
  expect(['/etc/x.sh', '/data', `${SHOP}/x.php`].map((path) => disk.stat(path))).toMatchObject([
    { owner: 'root', group: 'root', mode: 0o644 },
    { owner: 'root', group: 'root', mode: 0o755 },
    { owner: 'www', mode: 0o644 },
  ]);
});

test('a new file that stays with www is a failure', async () => {
  const { panel, faults } = await openShop();
  faults.on('SetFileAccess', 'false-success');
  await expect(createEntry(panel, '/etc', 'x.sh', 'File')).rejects.toThrow('every site');
});

test('a delete that misses the bin says so', async () => {
  const { panel, machine, entry, job } = await openShop();
  filesOf(machine).isDiskFull = true;
  await expect(deleteEntries(panel, [await entry('.env')], true, job)).rejects.toThrow(/for good.*\.env/);
});

test.each(['/lib64', '/sbin', '/usr/sbin', '/var/lock'])('the link %s stays where it is', async (path) => {
  const { panel, disk, job } = await openShop();
  disk.link(path, '/etc');
  const link = await statPath(panel, path);
  await expect(deleteEntries(panel, [link], true, job)).rejects.toThrow('server needs');
  await expect(renameEntry(panel, link, 'other')).rejects.toThrow('server needs');
  await expect(moveEntries(panel, [link], '/tmp', job)).rejects.toThrow('server needs');
});
