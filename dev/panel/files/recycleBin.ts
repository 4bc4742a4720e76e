import type { Handler } from '../area';
import { failure, success } from '../core/replies';
import { sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { noSuchFile } from './changes';
import { garbled } from './listing';
import { decodeEntities, withPath } from './rewriting';
import { survivesQuoting, unquoted } from './shell';
import { filesOf } from './state';

export const RECYCLE_BIN = '/www/.Recycle_bin';

let lastMicrosecond = 100_000;

/** Deletes as the panel does: into the bin, or for good if that is off or the move there fails. */
export function discard(machine: Machine, path: string, time = machine.now()): boolean {
  const name = `${path.replaceAll('/', '_bt_')}_t_${time.toUnixInteger()}.${(lastMicrosecond += 1)}`;
  const { hasRecycleBin, isDiskFull } = filesOf(machine);
  const isKept = hasRecycleBin && !isDiskFull && Buffer.byteLength(name) <= 255;
  if (isKept) machine.disk.move(path, `${RECYCLE_BIN}/${name}`);
  else machine.disk.remove(path);
  return isKept;
}

export const deleteFile = withPath((path, _call, machine) => {
  const entry = machine.disk.lstat(path);
  if (!entry) return noSuchFile(machine);
  if (path.includes('.user.ini')) survivesQuoting(machine, path);
  if (entry.kind === 'folder' && !filesOf(machine).hasRecycleBin)
    return failure(machine.say('Failed to delete file!', '删除文件失败!'));
  return discard(machine, path)
    ? success(machine.say('File moved to recycle bin!', '已将文件移动到回收站!'))
    : success(machine.say('Successfully deleted file!', '删除文件成功!'));
});

export const deleteDir = withPath((path, _call, machine) => {
  if (!machine.disk.exists(path))
    return failure(machine.say('Requested directory does not exist', '指定目录不存在!'));
  unquoted(machine, path);
  return discard(machine, path)
    ? success(machine.say('Directory moved to recycle bin!', '已将目录移动到回收站!'))
    : success(machine.say('Successfully deleted directory!', '删除目录成功!'));
});

const originOf = (name: string) => name.replaceAll('_bt_', '/').split('_t_')[0] ?? '';

export const listRecycleBin: Handler = (call, machine) => {
  const rowsOf = (areFolders: boolean) =>
    machine.disk
      .list(RECYCLE_BIN)
      .filter(({ entry }) => (entry.kind === 'folder') === areFolders)
      .map(({ name: stored, entry }) => {
        const [name, time] = stored.split('_bt_').at(-1)?.split('_t_') ?? [];
        const rname = garbled(stored);
        const row = {
          rname,
          dname: originOf(rname),
          name,
          time: Math.floor(Number(time)),
          size: sizeOf(entry),
        };
        return machine.isBaota ? { ...row, is_dir: areFolders } : row;
      })
      .filter(({ time }) => !Number.isNaN(time))
      .sort((a, b) => b.time - a.time);

  const [dirs, files, status] = [rowsOf(true), rowsOf(false), filesOf(machine).hasRecycleBin];
  if (!machine.isBaota) return { dirs, files, status };
  return { list: [...dirs, ...files].slice(0, Number(call.get('limit') ?? 10)), status };
};

const storedName = (sent: string) => decodeEntities(sent).replaceAll(';', '');

export const restoreFromBin = withPath((sent, _call, machine) => {
  const name = storedName(sent);
  if (!machine.disk.lstat(`${RECYCLE_BIN}/${name}`))
    return failure(machine.say('Recovery failed!', '恢复失败!'));
  machine.disk.move(`${RECYCLE_BIN}/${name}`, originOf(name));
  return success(machine.say('Recovery succeeded!', '恢复成功!'));
});

export const purgeFromBin = withPath((sent, _call, machine) => {
  const [path, origin] = [`${RECYCLE_BIN}/${storedName(sent)}`, originOf(storedName(sent))];
  if (!machine.disk.remove(path))
    return failure(machine.say(`Error deleting file : ${origin}`, `从回收站删除文件失败: ${origin}`));
  unquoted(machine, path);
  return success(
    machine.say(`Parmanently deleted ${origin} from recycle bin!`, `已彻底从回收站删除${origin}!`),
  );
});
