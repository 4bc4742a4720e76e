import { posix } from 'node:path';

import type { Handler } from '../area';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { decodeEntities, rewrittenFile, withPath } from './rewriting';
import { giveToWebUser, measure, setThroughout, survivesQuoting, unquoted } from './shell';

const USERS = ['root', 'www', 'mysql', 'redis', 'deploy', 'nobody'];

export const noSuchFile = (machine: Machine) =>
  failure(machine.say('Configuration file not exist', '指定文件不存在!'));

const hasSpecialName = (path: string) => /[\\&*|;"'<>]/.test(posix.basename(path));
const specialName = (machine: Machine) =>
  failure(machine.say('File names can NOT contain special characters!', '文件名中不能包含特殊字符!'));

export const createFile = withPath((path, _call, machine) => {
  if (hasSpecialName(path)) return specialName(machine);
  if (machine.disk.exists(path)) return failure(machine.say('Requested file exists!', '指定文件已存在!'));
  machine.disk.write(path.trim(), '');
  for (const word of unquoted(machine, path)) giveToWebUser(machine, word);
  return success(machine.say('Successfully created file!', '文件创建成功!'));
});

export const createDir = withPath((path, _call, machine) => {
  if (hasSpecialName(path)) return specialName(machine);
  if (machine.disk.exists(path))
    return failure(machine.say('Requested directory exists!', '指定目录已存在!'));
  machine.disk.makeFolder(path);
  for (const word of unquoted(machine, path)) giveToWebUser(machine, word);
  return success(machine.say('Successfully created directory!', '目录创建成功!'));
});

function diskOf({ disk, profile }: Machine, path: string) {
  const folder = posix.join(disk.realPath(posix.dirname(path)), '/');
  return profile.disks.findLast((volume) => folder.startsWith(posix.join(volume.path, '/')));
}

export const moveFile: Handler = (call, machine) => {
  const { disk } = machine;
  const [from, to] = [rewrittenFile(call.need('sfile')), rewrittenFile(call.need('dfile'))];
  const isRename = call.get('rename') !== undefined;
  if (hasSpecialName(to)) return specialName(machine);
  if (!disk.exists(from)) return noSuchFile(machine);
  if (isRename && disk.exists(to))
    return failure(machine.say('The target file name already exists!', '目标文件名已存在!'));
  // The target goes first, even where a linked folder makes it the very file that is being moved.
  if (disk.stat(to)?.kind === 'file') disk.remove(to);
  const changesDisk = diskOf(machine, from) !== diskOf(machine, to);
  disk.move(from, to);
  // Python's `shutil.move` then copies, which keeps no owner.
  if (changesDisk) setThroughout(machine, to, { owner: 'root', group: 'root' });
  if (isRename) return success(machine.say('Successfully renamed!', '重命名成功!'));
  return success(machine.say('File moved!', '移动文件或目录成功!'));
};

export const copyFile: Handler = (call, machine) => {
  const { disk } = machine;
  const [from, to] = [rewrittenFile(call.need('sfile')), rewrittenFile(call.need('dfile'))];
  const source = disk.stat(from);
  if (!source) return noSuchFile(machine);
  measure(machine, from);
  if (source.kind === 'file' && !disk.exists(posix.dirname(to)))
    return failure(machine.say('Failed to copy file!', '文件复制失败!'));
  disk.copy(disk.realPath(from), disk.realPath(to));
  Object.assign(disk.stat(to) ?? {}, { mtime: machine.now().toUnixInteger() });
  return success(machine.say('Successfully copied file!', '文件复制成功!'));
};

export const setFileAccess: Handler = (call, machine) => {
  const path = decodeEntities(call.need('filename'));
  const [access, user] = [call.need('access'), call.need('user')];
  const entry = machine.disk.stat(path);
  if (!entry) return noSuchFile(machine);
  const attributes = {
    ...(/^[0-7]{3,4}$/.test(access) && { mode: parseInt(access, 8) }),
    ...(USERS.includes(user) && { owner: user, group: user }),
  };
  if (survivesQuoting(machine, path)) {
    if (call.get('all') === 'False') Object.assign(entry, attributes);
    else setThroughout(machine, path, attributes);
  }
  return success(machine.say('Setup successfully!', '设置成功'));
};
