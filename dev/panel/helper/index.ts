import type { Area } from '../area';
import { PYTHON } from './command';
import { execShell, sockShell } from './shell';
import { fileAccess, setScriptAccess, uploadWithModes } from './fileCalls';

export const helper: Area = {
  routes: {
    '/files?action=ExecShell': execShell,
    '/files?action=GetFileAccess': fileAccess,
    '/files?action=SetFileAccess': setScriptAccess,
    '/files?action=upload': uploadWithModes,
  },
  sockets: { '/sock_shell': sockShell },
  seed({ disk, edition }) {
    disk.makeFolder('/tmp', { mode: 0o777 });
    if (edition !== 'aapanel-6.3') disk.write(PYTHON, '', { mode: 0o755 });
  },
};
