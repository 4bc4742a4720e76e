import type { Handler } from '../area';
import { success } from '../core/replies';
import { RUN_FOLDER } from './command';

const modeIn = (setting: string) => parseInt(setting, 8);

export const fileAccess: Handler = (call, { disk, isBaota }) => {
  const entry = disk.stat(call.need('filename')) ?? disk.lstat(call.need('filename'));
  if (!entry) return { chmod: isBaota ? 755 : 644, chown: 'www' };
  return { chmod: entry.mode.toString(8).slice(-3), chown: entry.owner };
};

export const setScriptAccess: Handler = (call, machine) => {
  const entry = call.need('filename') === '/tmp/panelShell.sh' && machine.disk.stat(call.need('filename'));
  if (!entry) return undefined;
  entry.mode = modeIn(call.need('access'));
  return success(machine.say('Setup successfully!', '设置成功'));
};

/** The helper's own uploads, which come in one part. Others are left to the next area. */
export const uploadWithModes: Handler = (call, machine) => {
  const [folderMode, fileMode] = [call.get('dir_mode'), call.get('file_mode')];
  if (!folderMode || !fileMode || call.need('f_path') !== RUN_FOLDER) return undefined;
  const bytes = call.needFile('blob');
  if (bytes.length !== Number(call.need('f_size'))) return undefined;
  machine.disk.makeFolder(call.need('f_path'), { mode: modeIn(folderMode) });
  machine.disk.write(`${call.need('f_path')}/${call.need('f_name')}`, bytes, { mode: modeIn(fileMode) });
  return success(machine.say('Successfully uploaded!', '上传成功!'));
};
