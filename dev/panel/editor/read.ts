import { unescape } from 'node:querystring';

import { failure } from '../core/replies';
import { decodeEntities, noSuchFile, withPath } from '../files/rewriting';
import { sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { decode } from './encodings';

const MOST_EDITED_BYTES = 3_145_928;
const TAIL_BYTES = 256_000;
const refusedExtension =
  /\.(gz|zip|rar|exe|db|pdf|docx?|xlsx?|pptx?|7z|bz2|png|gif|jpe?g|bmp|icon?|py[cd]|class|so)$/;

/** This call decodes its path once more than the others, and on BaoTa spoils quotes in doing so. */
const decodedAgain = (path: string, machine: Machine) =>
  machine.isBaota ? unescape(path).replace(/["']/g, '$&;') : decodeEntities(path);

export const getFileBody = withPath((sent, _call, machine) => {
  const { disk, edition } = machine;
  const path = decodedAgain(sent, machine);
  if (edition === 'aapanel-8.10' && (disk.lstat(path)?.kind ?? 'file') !== 'file') {
    return failure('Access to non-regular files (e.g., sockets, devices, directories) is not allowed.');
  }
  const file = disk.stat(path) ?? (path.includes('rewrite') ? disk.write(path, '') : null);
  if (!file) return noSuchFile(machine);
  if (refusedExtension.test(path)) {
    return failure(
      machine.say('The file format does not support online editing!', '该文件格式不支持在线编辑!'),
    );
  }
  if (file.kind === 'folder') {
    return failure(machine.say('Writing verification file failed: {}', '这不是一个文件!'));
  }

  const size = sizeOf(file);
  if (size > MOST_EDITED_BYTES) {
    const tail = { status: true, only_read: true, size, data: file.bytes.subarray(-TAIL_BYTES).toString() };
    return edition.startsWith('aapanel-6') ? null : tail;
  }
  const text = decode(file.bytes, machine.isBaota);
  if (!text) {
    const english = 'File encoding is not compatible and cannot be read correctly!';
    return failure(machine.say(english, '文件编码不被兼容，无法正确读取文件!'));
  }
  const st_mtime = String(file.mtime);
  return { status: true, only_read: false, size, ...text, historys: [], auto_save: null, st_mtime };
});
