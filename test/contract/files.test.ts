import { expect } from 'vitest';

import { filesOf } from '../../dev/panel/files/state';
import { fileDownload } from '../../src/state/files/download';
import { archiveFormats, pack, unpack } from '../../src/panel/files/archives';
import { copyEntries } from '../../src/panel/files/copy';
import { deleteEntries, restoreItems } from '../../src/panel/files/deletion';
import { findFolder, listFolder, statPath } from '../../src/panel/files/listing';
import { moveEntries } from '../../src/panel/files/move';
import { createEntry, renameEntry } from '../../src/panel/files/naming';
import { setPermissions } from '../../src/panel/files/permissions';
import { purge, readBin } from '../../src/panel/files/recycleBin';
import { uploadFile } from '../../src/panel/files/upload';
import { contract } from '../support/contract';
import { createMemoryServices } from '../support/memoryServices';
import { watchedJob } from '../support/panel';

const SITES = '/www/wwwroot';
const job = watchedJob();
const namesAt = async (panel, path) => (await listFolder(panel, path)).entries.map(({ name }) => name).sort();

/** Gives a check a folder of its own, and afterwards clears it away, from the recycle bin too. */
const inOwnFolder = (check) => async (panel, uniqueName) => {
  const folder = `${SITES}/${uniqueName}`;
  await createEntry(panel, SITES, uniqueName, 'Dir');
  try {
    await check(panel, folder, (name) => statPath(panel, `${folder}/${name}`));
  } finally {
    await deleteEntries(panel, [await statPath(panel, folder)], false, job);
    const leftovers = async () =>
      (await readBin(panel)).items.filter(({ path }) => path.includes(uniqueName));
    for (const item of await leftovers()) await purge(panel, item);
    expect(await leftovers()).toEqual([]);
  }
};

contract('files', ({ reads, writes, onStandIn }) => {
  reads('lists the root, and takes neither a missing path nor a file for a folder', async (panel) => {
    expect(await statPath(panel, '/etc')).toMatchObject({ path: '/etc', isDir: true, owner: 'root' });
    expect(await findFolder(panel, `${SITES}/no-such-folder`)).toBeNull();
    expect(await findFolder(panel, '/etc/hosts')).toBeNull();
  });

  writes(
    'creates, renames, copies and moves, and sets permissions on a folder alone',
    inOwnFolder(async (panel, folder, entry) => {
      await createEntry(panel, folder, 'inner', 'Dir');
      await createEntry(panel, folder, 'a.txt', 'File');
      await renameEntry(panel, await entry('a.txt'), '说明 b.txt');
      await copyEntries(panel, [await entry('说明 b.txt')], folder, job);
      await moveEntries(panel, [await entry('说明 b.txt')], `${folder}/inner`, job);
      await setPermissions(panel, await entry('inner'), { perms: '700', owner: 'www', isRecursive: false });

      expect(await namesAt(panel, folder)).toEqual(['inner', '说明 b-2.txt']);
      expect(await entry('inner')).toMatchObject({ perms: '700', owner: 'www' });
      expect((await entry('inner/说明 b.txt')).perms).not.toBe('700');
    }),
  );

  writes(
    'packs and unpacks in each format, and gives back the bytes that were uploaded',
    inOwnFolder(async (panel, folder, entry) => {
      const { files } = createMemoryServices();
      await uploadFile(panel, files.stage('a', 'one\r\n二'), `${folder}/two words.txt`, job);
      for (const [index, format] of archiveFormats.entries()) {
        await pack(panel, [await entry('two words.txt')], 'all', format, job);
        expect(await entry(`all.${format}`)).toMatchObject({ perms: '600', owner: 'root' });
        await unpack(panel, await entry(`all.${format}`), `out${index}`, '', job);
        await fileDownload(files, `${folder}/out${index}/two words.txt`).run(panel, job);
      }
      expect(files.shared.map(({ content }) => String(content))).toEqual(['one\r\n二', 'one\r\n二']);
    }),
  );

  writes(
    'undoes a delete where the recycle bin is on',
    inOwnFolder(async (panel, folder, entry) => {
      await createEntry(panel, folder, 'a.txt', 'File');
      await createEntry(panel, folder, 'inner', 'Dir');
      await renameEntry(panel, await entry('inner'), 'two words');
      const { entries, hasRecycleBin } = await listFolder(panel, folder);
      if (!hasRecycleBin) return expect((await readBin(panel)).isOn).toBe(false);

      const { binned } = await deleteEntries(panel, entries, true, job);
      expect(await namesAt(panel, folder)).toEqual([]);
      await restoreItems(panel, binned, job);
      expect(await namesAt(panel, folder)).toEqual(['a.txt', 'two words']);
    }),
  );

  onStandIn(
    'lists odd names truly, and never touches ab.txt for a;b.txt or the reverse',
    async (panel, { machine }) => {
      for (const name of ["it's here.txt", 'a b+c%20(1).tar.gz', 'a;b.txt', 'ab.txt'])
        machine.disk.write(`/srv/odd/${name}`, name);
      const { entries, total } = await listFolder(panel, '/srv/odd');
      expect(total).toBe(4);
      expect(entries.length).toBeGreaterThanOrEqual(3);

      for (const [index, entry] of entries.entries()) {
        expect(machine.disk.readText(entry.path)).toBe(entry.name);
        await deleteEntries(panel, [entry], true, job);
        expect(machine.disk.exists(entry.path)).toBe(false);
        expect(machine.disk.list('/srv/odd')).toHaveLength(3 - index);
      }
      expect(filesOf(machine).shellAccidents).toEqual([]);
    },
  );
});
