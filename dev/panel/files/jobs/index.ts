import type { JobHandler } from '../../helper/job';
import { inspectZip, pack, unpack } from './archives';
import { deleteEntries, listBin, purge, restore } from './deletion';
import { create, list } from './folders';
import { readPermissions, setPermissions } from './permissions';
import { search } from './search';
import { transfer } from './transfer';
import { beginUpload, copyDownload, discardUpload, linkDownload, placeUpload } from './uploads';

export const fileJobs: Record<string, JobHandler> = {
  'files.begin_upload': beginUpload,
  'files.copy_download': copyDownload,
  'files.create': create,
  'files.delete': deleteEntries,
  'files.discard_upload': discardUpload,
  'files.inspect_zip': inspectZip,
  'files.link_download': linkDownload,
  'files.list': list,
  'files.list_bin': listBin,
  'files.pack': pack,
  'files.place_upload': placeUpload,
  'files.purge': purge,
  'files.read_permissions': readPermissions,
  'files.restore': restore,
  'files.search': search,
  'files.set_permissions': setPermissions,
  'files.transfer': transfer,
  'files.unpack': unpack,
};
