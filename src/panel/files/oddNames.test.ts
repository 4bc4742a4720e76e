import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fullEditionNames } from '../../../dev/panel/editions';
import { membersOf, packMembers } from '../../../dev/panel/files/archiveFormats';
import { filesOf } from '../../../dev/panel/files/state';
import { createMemoryServices } from '../../../test/support/memoryServices';
import { clientFor, watchedJob } from '../../../test/support/panel';
import { standInForTest } from '../../../test/support/standInForTest';
import { pack, unpack } from './archives';
import { copyEntries } from './copy';
import { deleteEntries, restoreItems } from './deletion';
import { listFolder } from './listing';
import { moveEntries } from './move';
import { createEntry, renameEntry } from './naming';
import { pathForDownload } from './paths';
import { setPermissions } from './permissions';

const ROOT = '/srv/odd';
const [HERE, THERE] = [`${ROOT}/here`, `${ROOT}/there`];
const job = watchedJob();

/** What one panel or another turns into the same name, or into a part of it. */
const lookalikes = [
  ['->', '-', '-&gt;'],
  ['&', '&amp;', '&amp;amp;'],
  ['&copy', '©'],
  ["'", '&#x27', "';"],
  ['"', '&quot'],
  ['', '<', '>', ';', '|'],
  [' ', '%20', '+', '\n'],
  ['\\', '&#92;'],
  [',', '*', '$(x)', '`x`'],
  ['_t_', '_bt_', '中', '😀', '#', '@'],
];

const folders = fc
  .tuple(
    fc.constantFrom('a', 'a', 'a', '-a', ' a'),
    fc.constantFrom(...lookalikes).chain((marks) => fc.subarray(marks, { minLength: 1 })),
    fc.constantFrom('z.zip', 'z.zip', '1', 'z '),
  )
  .map(([start, marks, end]) => [...marks.map((mark) => start + mark + end), start, end]);

/** Each gives the paths that it should have changed, where `own` is the true path of the tapped entry. */
const actions = {
  async delete({ panel, entry, own }) {
    await deleteEntries(panel, [entry], true, job);
    return [own];
  },
  async undo({ panel, entry, own }) {
    const { binned } = await deleteEntries(panel, [entry], true, job);
    await restoreItems(panel, binned, job);
    return binned.length > 0 ? [] : [own];
  },
  async rename({ panel, entry, own }) {
    await renameEntry(panel, entry, 'new');
    return [own, `${HERE}/new`];
  },
  async move({ panel, entry, own, name }) {
    await moveEntries(panel, [entry], THERE, job);
    return [own, `${THERE}/${name}`];
  },
  async copy({ panel, entry, name, disk, own }) {
    await copyEntries(panel, [entry], THERE, job);
    expect(disk.read(`${THERE}/${name}`)).toEqual(disk.read(own));
    return [`${THERE}/${name}`];
  },
  async permissions({ panel, entry, own }) {
    await setPermissions(panel, entry, { perms: '711', owner: 'www', isRecursive: false });
    return [own];
  },
  async pack({ panel, entry, name, disk }) {
    await pack(panel, [entry], 'new', 'zip', job);
    expect(Object.keys(membersOf('.zip', disk.read(`${HERE}/new.zip`)))).toEqual([
      entry.isDir ? `${name}/` : name,
    ]);
    return [`${HERE}/new.zip`];
  },
  async fill({ panel, entry, name, disk, own }) {
    if (entry.isDir) return createEntry(panel, entry.path, 'new', 'File').then(() => [`${own}/new`]);
    await unpack(panel, entry, 'new', '', job);
    expect(disk.readText(`${HERE}/new/from`)).toBe(name);
    return [`${HERE}/new`, `${HERE}/new/from`];
  },
  async download({ panel, entry, disk, own }) {
    // The screen offers it for no others.
    if (entry.isDir || entry.isAmbiguous) return [];
    const { files } = createMemoryServices();
    const uri = files.reserve('copy');
    await panel
      .download(pathForDownload(entry.path), uri)
      .then(() => files.share(uri))
      .finally(() => files.discard(uri));
    expect(files.shared[0].content).toEqual(disk.read(own));
    return [];
  },
};

const stateOf = (disk) =>
  disk.walk(ROOT).map(({ path, entry }) => JSON.stringify([path, entry.mtime, entry.mode, entry.owner]));
const onlyIn = (these, those) => these.filter((one) => !those.includes(one)).map((one) => JSON.parse(one)[0]);

test.each(fullEditionNames)(
  'on %s, an action reaches the tapped entry alone, or is refused',
  async (edition) => {
    const standIn = await standInForTest(edition);
    const { disk } = standIn.machine;
    const panel = clientFor(standIn);
    const carriedOut = new Set();

    const property = fc.asyncProperty(
      folders,
      fc.boolean(),
      fc.nat(),
      fc.constantFrom(...Object.keys(actions)),
      async (names, areFolders, pick, action) => {
        disk.remove(ROOT);
        disk.makeFolder(THERE);
        // Each entry's time says which one a listed row really is.
        for (const [mtime, name] of names.entries()) {
          if (areFolders) disk.makeFolder(`${HERE}/${name}`, { mtime });
          else disk.write(`${HERE}/${name}`, packMembers({ from: Buffer.from(name) }, 'zip'), { mtime });
        }
        const index = pick % (names.length - 2);
        const entry = (await listFolder(panel, HERE)).entries.find(
          ({ modifiedAt }) => modifiedAt === index * 1000,
        );
        fc.pre(entry !== undefined);

        const before = stateOf(disk);
        let expected = [];
        try {
          expected = await actions[action]({
            panel,
            entry,
            disk,
            name: names[index],
            own: `${HERE}/${names[index]}`,
          });
          carriedOut.add(action);
        } catch (error) {
          if (!['invalid', 'rejected'].includes(error.code)) throw error;
        }
        const after = stateOf(disk);
        expect(new Set([...onlyIn(before, after), ...onlyIn(after, before)])).toEqual(new Set(expected));
        expect(filesOf(standIn.machine).shellAccidents.splice(0)).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 6, numRuns: 200 });
    expect(carriedOut).toEqual(new Set(Object.keys(actions)));
  },
  120_000,
);
