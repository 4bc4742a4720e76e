import { expect, vi } from 'vitest';

import { archiveFormats, inspectZip, pack, unpack } from '../../src/panel/files/archives';
import { createEntry } from '../../src/panel/files/create';
import { findFolder, listFolder, statPath } from '../../src/panel/files/listing';
import { readPermissions, setPermissions, websiteDefaults } from '../../src/panel/files/permissions';
import { purge, readBin, restoreItems, selectionOf } from '../../src/panel/files/recycleBin';
import { searchFiles } from '../../src/panel/files/search';
import { uploadFile } from '../../src/panel/files/upload';
import { deletion } from '../../src/state/files/deletions';
import { fileDownload } from '../../src/state/files/download';
import { copyOrMove, entryRenaming } from '../../src/state/files/transfers';
import { contract } from '../support/contract';
import { createMemoryServices } from '../support/memoryServices';
import { watchedJob } from '../support/panel';

const SITES = '/www/wwwroot';
const job = watchedJob();
const namesAt = async (panel, path) => (await listFolder(panel, path)).entries.map(({ name }) => name).sort();

/** Gives a check a folder of its own, and afterwards clears it away. */
const inOwnFolder = (check) => async (panel, uniqueName) => {
  const folder = `${SITES}/${uniqueName}`;
  const { entries } = await createEntry(panel, folder, true, job);
  try {
    await check(panel, folder, (name) => statPath(panel, `${folder}/${name}`));
  } finally {
    await deletion(entries, false).run(panel, job);
  }
};

contract('files', ({ reads, writes, onStandIn }) => {
  reads('lists the root, and takes neither a missing path nor a file for a folder', async (panel) => {
    expect(await statPath(panel, '/etc')).toMatchObject({ path: '/etc', isDir: true, owner: 'root' });
    expect(await findFolder(panel, `${SITES}/no-such-folder`)).toBeNull();
    expect(await findFolder(panel, `${SITES}/no->such`)).toBeNull();
    expect(await readPermissions(panel, '/etc')).toMatchObject({ owner: 'root' });
    expect(await findFolder(panel, '/etc/hosts')).toBeNull();
  });

  writes(
    'creates, renames, copies and moves, and sets permissions',
    inOwnFolder(async (panel, folder, entry) => {
      await createEntry(panel, `${folder}/My Photos`, true, job);
      await createEntry(panel, `${folder}/a.txt`, false, job);
      await entryRenaming(`${folder}/a.txt`, '说明 b.txt').run(panel, job);
      const listed = await listFolder(panel, folder);
      await copyOrMove('copy', listed, ['说明 b.txt'], folder).run(panel, job);
      await copyOrMove('move', listed, ['说明 b.txt'], `${folder}/My Photos`).run(panel, job);
      expect(await namesAt(panel, folder)).toEqual(['My Photos', '说明 b-2.txt']);

      await setPermissions(panel, { path: `${folder}/说明 b-2.txt`, fileMode: '600', owner: 'root' }, job);
      await setPermissions(panel, websiteDefaults(folder), job);
      expect(await entry('My Photos/说明 b.txt')).toMatchObject({ perms: '644', owner: 'www' });
      expect(await entry('说明 b-2.txt')).toMatchObject({ perms: '600', owner: 'root' });
    }),
  );

  writes(
    'packs and unpacks in each format, finds a line, and gives back the bytes that were uploaded',
    inOwnFolder(async (panel, folder, entry) => {
      const { files } = createMemoryServices();
      await uploadFile(panel, files.stage('a', 'one\r\n二'), `${folder}/Q&A|1.txt`, job);
      for (const format of archiveFormats) {
        const archive = `${folder}/all.${format}`;
        await pack(panel, { path: archive, names: ['Q&A|1.txt'], format }, job);
        expect(await entry(`all.${format}`)).toMatchObject({ perms: '600', owner: 'root' });
        await unpack(panel, { archive, folder: `${folder}/${format}` }, job);
      }
      expect(await inspectZip(panel, `${folder}/all.zip`)).toEqual({ hasPassword: false, samples: [] });
      const { hits } = await searchFiles(panel, { folder, text: '二', inSubfolders: true, inContents: true });
      for (const hit of hits) await fileDownload(files, hit.entry.path).run(panel, job);
      expect(files.shared.map(({ content }) => String(content))).toEqual(Array(3).fill('one\r\n二'));
    }),
  );

  writes(
    'sends the rest of a file for its ETag, and the whole once it has changed',
    inOwnFolder(async (panel, folder) => {
      const { files } = createMemoryServices();
      const [path, uri] = [`${folder}/a.txt`, files.reserve('a.txt')];
      async function headersOf(resume?) {
        const onFile = vi.fn();
        await panel.download(path, uri, { resume, onFile });
        return onFile.mock.lastCall[0];
      }
      await uploadFile(panel, files.stage('a', 'abcdef'), path, job);
      const { etag } = await headersOf();
      expect(await headersOf({ offset: 4, etag })).toMatchObject({ etag, 'content-range': 'bytes 4-5/6' });
      await uploadFile(panel, files.stage('a', 'ABCDEF'), path, job);
      expect(await headersOf({ offset: 4, etag })).not.toHaveProperty('content-range');
    }),
  );

  writes(
    'undoes a delete, and deletes from the recycle bin',
    inOwnFolder(async (panel, folder) => {
      await createEntry(panel, `${folder}/logo@2x.png`, false, job);
      await createEntry(panel, `${folder}/backup(old)`, true, job);
      const { entries } = await listFolder(panel, folder);
      const { binned } = await deletion(entries, true).run(panel, job);
      expect(await namesAt(panel, folder)).toEqual([]);

      await purge(panel, selectionOf((await readBin(panel, `${folder} backup`)).items[0]), job);
      await restoreItems(panel, binned, job);
      expect([await namesAt(panel, folder), (await readBin(panel, folder)).items]).toEqual([
        ['logo@2x.png'],
        [],
      ]);
    }),
  );

  onStandIn('lists odd names truly, and no action on one touches another', async (panel, { machine }) => {
    const names = ['a', 'a b+c%20(1).tar.gz', 'a->b', 'a;b.txt', 'a<b>.txt', 'ab.txt', "it's here.txt"];
    for (const name of names) machine.disk.write(`/srv/odd/${name}`, name);
    expect(await namesAt(panel, '/srv/odd')).toEqual(names);

    for (const [index, name] of names.entries()) {
      await deletion([await statPath(panel, `/srv/odd/${name}`)], true).run(panel, job);
      expect(await namesAt(panel, '/srv/odd')).toEqual(names.slice(index + 1));
    }
  });
});
