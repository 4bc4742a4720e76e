import { isAscii } from 'node:buffer';

import type { Area, Handler } from '../area';
import { failure } from '../core/replies';
import { perEdition } from '../editions';
import { sizeOf } from '../machine/entries';

const getFileBody: Handler = (call, machine) => {
  const file = machine.disk.stat(call.need('path'));
  if (!file) return failure(machine.say('Configuration file not exist', '指定文件不存在!'));
  if (file.kind === 'folder')
    return failure(machine.say('Writing verification file failed: {}', '这不是一个文件!'));
  const { bytes } = file;
  return {
    status: true,
    only_read: false,
    size: sizeOf(file),
    encoding: machine.isBaota && bytes.length > 0 && isAscii(bytes) ? 'ascii' : 'utf-8',
    data: bytes.toString(),
    historys: [],
    auto_save: null,
    st_mtime: String(file.mtime),
  };
};

export const editor: Area = {
  routes: { '/files?action=GetFileBody': getFileBody },
  answerMs: { GetFileBody: perEdition(23, 18, 8) },
};
