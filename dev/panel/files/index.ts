import type { Area } from '../area';
import { perEdition } from '../editions';
import { unfinishedTasks, zip } from './archives';
import { copyFile, createDir, createFile, moveFile, setFileAccess } from './changes';
import { execShell } from './jobs';
import { fileAttributes, fileExists, getDir, getDirNew, listingMs, pathSize } from './listing';
import { deleteDir, deleteFile, listRecycleBin, purgeFromBin, restoreFromBin } from './recycleBin';
import { seedFiles } from './seed';
import { download, upload } from './transfers';

export const files: Area = {
  routes: {
    '/files?action=GetDir': getDir,
    '/files?action=GetDirNew': (call, machine) =>
      machine.edition.startsWith('aapanel-6') ? undefined : getDirNew(call, machine),
    '/files?action=upload_file_exists': fileExists,
    '/files?action=get_file_attribute': fileAttributes,
    '/files?action=get_path_size': pathSize,
    '/files?action=CreateFile': createFile,
    '/files?action=CreateDir': createDir,
    '/files?action=MvFile': moveFile,
    '/files?action=CopyFile': copyFile,
    '/files?action=SetFileAccess': setFileAccess,
    '/files?action=DeleteFile': deleteFile,
    '/files?action=DeleteDir': deleteDir,
    '/files?action=Get_Recycle_bin': listRecycleBin,
    '/files?action=Re_Recycle_bin': restoreFromBin,
    '/files?action=Del_Recycle_bin': purgeFromBin,
    '/files?action=Zip': zip,
    '/files?action=ExecShell': execShell,
    '/task?action=get_task_lists': unfinishedTasks,
    '/files?action=upload': upload,
    '/download': download,
  },
  answerMs: {
    GetDir: listingMs,
    GetDirNew: listingMs,
    CreateFile: perEdition(72, 154, 139),
    CreateDir: perEdition(58, 118, 63),
  },
  seed: seedFiles,
};
