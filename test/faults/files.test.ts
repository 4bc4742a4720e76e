import { binItems } from '../../dev/panel/files/recycleBin';
import { inspectZip } from '../../src/panel/files/archives';
import { findFolder, statPath } from '../../src/panel/files/listing';
import { readPermissions } from '../../src/panel/files/permissions';
import { readBin, selectionOf } from '../../src/panel/files/recycleBin';
import { searchFiles } from '../../src/panel/files/search';
import { packing, unpacking } from '../../src/state/files/archiving';
import { entryCreation, fileUpload } from '../../src/state/files/changes';
import { deletion } from '../../src/state/files/deletions';
import { fileDownload } from '../../src/state/files/download';
import { permissionsEdit, settingPermissions } from '../../src/state/files/permissions';
import { binEmptying, purging, restorationFromBin } from '../../src/state/files/recycleBin';
import { copyOrMove, entryRenaming } from '../../src/state/files/transfers';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { createMemoryServices } from '../support/memoryServices';
import { watchedJob } from '../support/panel';
import { SHOP } from '../support/shopFolder';

const logo = { path: `${SHOP}/logo.png`, isDir: false };

const onBinned =
  (change) =>
  async ({ panel }) =>
    change(selectionOf((await readBin(panel)).items[0]));
const transfer =
  (way, name: string, to: string) =>
  async ({ panel }) =>
    copyOrMove(way, await findFolder(panel, SHOP), [name], to);
const holds =
  (name: string) =>
  ({ machine }) =>
    machine.disk.exists(`${SHOP}/${name}`);
const isBinEmpty = ({ machine }) => binItems(machine).length === 0;
const isLogoPrivate = ({ machine }) => machine.disk.stat(logo.path).mode === 0o600;

const writes = [
  ['create', 'files.create', () => entryCreation(SHOP, 'My Photos', true), holds('My Photos')],
  ['rename', 'files.transfer', () => entryRenaming(logo.path, 'mark.png'), holds('mark.png')],
  ['move', 'files.transfer', transfer('move', 'logo.png', `${SHOP}/assets`), holds('assets/logo.png')],
  ['copy', 'files.transfer', transfer('copy', 'assets', SHOP), holds('assets-2/app.js')],
  ['delete', 'files.delete', () => deletion([logo], true), (standIn) => !holds('logo.png')(standIn)],
  ['restore', 'files.restore', onBinned(restorationFromBin), holds('sale.html')],
  ['delete permanently', 'files.purge', onBinned(purging.change), isBinEmpty],
  ['empty the recycle bin', 'files.purge', binEmptying, isBinEmpty],
  [
    'set permissions',
    'files.set_permissions',
    () => settingPermissions.change({ path: logo.path, fileMode: '600' }),
    isLogoPrivate,
  ],
  [
    'pack',
    'files.pack',
    () => packing.change({ path: `${SHOP}/assets.zip`, names: ['assets'], format: 'zip' }),
    holds('assets.zip'),
  ],
  [
    'unpack',
    'files.unpack',
    () => unpacking.change({ archive: `${SHOP}/release-41.zip`, folder: SHOP, overwrite: true }),
    holds('src/Router.php'),
  ],
  [
    'upload',
    'files.place_upload',
    ({ services }) => fileUpload(services.files.stage('ads.txt', 'x'), SHOP),
    holds('ads.txt'),
  ],
];

writesSurviveFaults(writes.map(([name, call, change, tookEffect]) => ({ name, call, change, tookEffect })));

editsSurviveFaults([
  {
    name: 'set permissions',
    call: 'files.set_permissions',
    edit: () => permissionsEdit(logo),
    input: { fileMode: '600' },
    meanwhile: { fileMode: '640' },
    tookEffect: isLogoPrivate,
  },
]);

readsSurviveFaults({
  'a folder': (panel) => findFolder(panel, SHOP),
  'a folder that the panel would misread': (panel) => findFolder(panel, `${SHOP}/a->b`),
  'an entry': (panel) => statPath(panel, SHOP),
  permissions: (panel) => readPermissions(panel, SHOP),
  'the recycle bin': (panel) => readBin(panel),
  'a search': (panel) =>
    searchFiles(panel, { folder: SHOP, text: 'a', inSubfolders: true, inContents: false }),
  'a zip': (panel) => inspectZip(panel, `${SHOP}/release-41.zip`),
  'a download that is no file': (panel) =>
    fileDownload(createMemoryServices().files, SHOP).run(panel, watchedJob()),
});
