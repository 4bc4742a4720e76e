import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listFolder } from '../../src/panel/files/listing';
import { nameRule } from '../../src/panel/files/rules';
import { searchFiles } from '../../src/panel/files/search';
import { entryCreation } from '../../src/state/files/changes';
import { purging } from '../../src/state/files/recycleBin';
import { entryRenaming, transferring } from '../../src/state/files/transfers';
import { filesIn, SITE } from '../support/fileActions';
import { nameBytes, nameText } from '../support/realFolder';
import { realServer } from '../support/realServer';

/** Each has a meaning for a shell, a panel, its recycle bin, an archiver or JSON. */
const awkward = [
  ...' \t\n\r"\'`$&|;<>()[]{}*?\\,%@#~!+=:.-',
  ...[
    '->',
    '&amp;',
    '&quot',
    '%20',
    '_t_',
    '_bt_',
    'BTDB_',
    'tail: ',
    '..',
    '$(a)',
    '{{a}}',
    '\udce9',
    '中',
    '😀',
  ],
];

const names = fc
  .array(
    fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...awkward) },
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    {
      minLength: 1,
      maxLength: 24,
      size: 'max',
    },
  )
  .map((parts) => nameText(nameBytes(parts.join(''))))
  .filter((name) => nameRule.safeParse(name).success);

/** More than a few take too long for every run: NAME_RUNS=200 tries more. */
const numRuns = Number(process.env.NAME_RUNS ?? 3);

async function takeThroughEveryAction(server, name: string) {
  const { panel, disk } = server;
  disk.remove(SITE);
  const actions = filesIn(server, { 'other/neighbour': 'untouched' });
  const { run, tree } = actions;
  const [folder, file] = [`${SITE}/${name}`, `${name}/${name}`];
  const expectTree = (files) => expect(tree()).toEqual({ ...files, 'other/neighbour': 'untouched' });

  await run(entryCreation(SITE, name, true));
  await run(entryCreation(folder, name, false));
  await actions.upload(name, 'text', name);
  await actions.setPermissions(file, { fileMode: '640' });
  expect((await listFolder(panel, folder)).entries).toMatchObject([{ name, sizeBytes: 4, perms: '640' }]);
  expect((await listFolder(panel, SITE)).entries.map((entry) => entry.name)).toContain(name);
  expect(await actions.download(file)).toBe('text');
  const { hits } = await searchFiles(panel, { folder, text: name, inSubfolders: true, inContents: false });
  expect(hits.map(({ entry }) => entry.path)).toEqual([`${SITE}/${file}`]);

  const { reversal } = await run(entryRenaming(`${SITE}/${file}`, 'plain'));
  await run(transferring.change(reversal));
  await actions.move(name, [name], 'other');
  await actions.copy('other', [name], name);
  expectTree({ [file]: 'text', [`other/${name}`]: 'text' });

  await actions.remove([`other/${name}`]);
  await actions.restore((await actions.binned())[0]);
  const { binned } = await actions.remove([`other/${name}`]);
  await run(purging.change(binned));
  expect(disk.list('/.Recycle_bin')).toEqual([]);

  for (const format of ['zip', 'tar.gz']) {
    await actions.pack([name], 'archive', format);
    disk.move(`${SITE}/archive`, `${SITE}/other/${name}`);
    await actions.remove([name], false);
    await actions.unpack(`other/${name}`, name, {
      encoding: 'utf-8',
      dropWrapper: true,
      deleteArchive: 'permanently',
    });
    expectTree({ [file]: 'text' });
  }
}

test.each([
  ['aapanel-8.29', 1, `${awkward.join('')}.`],
  ['baota-11.8', 2, `${'长'.repeat(84)} a `],
  ['aapanel-6.8', 3, '<other>'],
])(
  'on %s, any name goes through every action',
  { timeout: 60_000 * numRuns },
  async (edition, seed, example) => {
    const server = await realServer(edition);
    const property = fc.asyncProperty(names, (name) => takeThroughEveryAction(server, name));
    await fc.assert(property, { seed, numRuns, examples: [[example]], endOnFailure: true });
  },
);
