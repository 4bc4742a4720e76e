import type { Area } from '../area';
import { perEdition } from '../editions';
import { createDir } from './createDir';
import { fileJobs } from './jobs';
import { getDir, getDirNew, listingMs } from './listing';
import { seedFiles } from './seed';
import { download, upload } from './transfers';

export const files: Area = {
  routes: {
    '/files?action=GetDir': getDir,
    '/files?action=GetDirNew': (call, machine) =>
      machine.edition.startsWith('aapanel-6') ? undefined : getDirNew(call, machine),
    '/files?action=CreateDir': createDir,
    '/files?action=upload': upload,
    '/download': download,
  },
  jobs: fileJobs,
  answerMs: { GetDir: listingMs, GetDirNew: listingMs, CreateDir: perEdition(58, 118, 63) },
  seed: seedFiles,
};
