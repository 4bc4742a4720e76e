import { RECYCLE_BIN } from '../../dev/panel/files/recycleBin';
import { packing, unpacking, unpackingInPlace } from '../../src/state/files/archiving';
import { copyOrMove, entryCreation, entryRenaming, fileUpload } from '../../src/state/files/changes';
import { deletion, purging, restorationFromBin } from '../../src/state/files/deletions';
import { fileDownload } from '../../src/state/files/download';
import { findFolder, statPath, totalSize } from '../../src/panel/files/listing';
import { untilOutOfQueue } from '../../src/panel/files/queue';
import { readBin } from '../../src/panel/files/recycleBin';
import { permissionsEdit } from '../../src/state/files/edits';
import { editsSurviveFaults, readsSurviveFaults, writesSurviveFaults } from '../support/faultTable';
import { createMemoryServices } from '../support/memoryServices';
import { watchedJob } from '../support/panel';

const SHOP = '/www/wwwroot/shop.example.test';

const on =
  (name: string, change) =>
  async ({ panel }) =>
    change(await statPath(panel, `${SHOP}/${name}`));
const onBinned =
  (change) =>
  async ({ panel }) =>
    change((await readBin(panel)).items[0]);
const holds =
  (name: string) =>
  ({ machine }) =>
    machine.disk.exists(`${SHOP}/${name}`);
const lacks = (name: string) => (standIn) => !holds(name)(standIn);

const startsJob = ({ params }) => Boolean(params.shell?.includes('file-job.sh'));

const writes = [
  ['create a file', 'CreateFile', () => entryCreation(SHOP, 'new.txt', 'File'), holds('new.txt')],
  ['create a folder', 'CreateDir', () => entryCreation(SHOP, 'new', 'Dir'), holds('new')],
  ['rename', 'MvFile', on('logo.png', (entry) => entryRenaming(entry, 'mark.png')), holds('mark.png')],
  [
    'move',
    'MvFile',
    on('logo.png', (entry) => copyOrMove('move', [entry], `${SHOP}/assets`)),
    holds('assets/logo.png'),
  ],
  [
    'move to another disk',
    startsJob,
    (scene) => {
      scene.standIn.machine.profile.disks.push({ path: `${SHOP}/assets`, sizeGB: 80, usedPct: 9 });
      return on('logo.png', (entry) => copyOrMove('move', [entry], `${SHOP}/assets`))(scene);
    },
    holds('assets/logo.png'),
  ],
  [
    'copy a file',
    'CopyFile',
    on('logo.png', (entry) => copyOrMove('copy', [entry], SHOP)),
    holds('logo-2.png'),
  ],
  [
    'copy a folder',
    startsJob,
    on('assets', (entry) => copyOrMove('copy', [entry], SHOP)),
    holds('assets-2/app.js'),
  ],
  ['delete a file', 'DeleteFile', on('logo.png', (entry) => deletion([entry], true)), lacks('logo.png')],
  ['delete a folder', 'DeleteDir', on('assets', (entry) => deletion([entry], true)), lacks('assets')],
  ['restore', 'Re_Recycle_bin', onBinned(restorationFromBin), holds('sale.html')],
  [
    'delete for good',
    'Del_Recycle_bin',
    onBinned(purging),
    ({ machine }) => machine.disk.list(RECYCLE_BIN).length === 0,
  ],
  ['pack', 'Zip', on('assets', (entry) => packing([entry], 'assets', 'zip')), holds('assets.zip')],
  [
    'unpack',
    startsJob,
    on('release-41.zip', (entry) => unpacking(entry, 'next', '')),
    holds('next/index.php'),
  ],
  ['unpack in place', startsJob, on('release-41.zip', (entry) => unpackingInPlace(entry, '')), holds('src')],
  [
    'upload',
    'upload',
    ({ services }) => fileUpload(services.files.stage('ads.txt', 'x'), SHOP),
    holds('ads.txt'),
  ],
];

writesSurviveFaults(writes.map(([name, call, change, tookEffect]) => ({ name, call, change, tookEffect })));

editsSurviveFaults([
  {
    name: 'set permissions',
    call: 'SetFileAccess',
    edit: on('logo.png', permissionsEdit),
    input: { perms: '600' },
    meanwhile: { perms: '640' },
    tookEffect: ({ machine }) => machine.disk.stat(`${SHOP}/logo.png`).mode === 0o600,
  },
]);

readsSurviveFaults({
  'a folder': (panel) => findFolder(panel, SHOP),
  'an entry': (panel) => statPath(panel, SHOP),
  'a size': (panel) => totalSize(panel, SHOP),
  'the recycle bin': readBin,
  'the queue': (panel) => untilOutOfQueue(panel, SHOP, watchedJob()),
  'a download that is no file': (panel) =>
    fileDownload(createMemoryServices().files, SHOP).run(panel, watchedJob()),
});
