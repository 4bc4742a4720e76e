import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import type { Handler } from '../area';
import { failure, RawReply, success } from '../core/replies';
import type { FolderEntry } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { decodeEntities } from './rewriting';

/** A folder that an upload makes takes after its parent. */
function folderAt({ disk }: Machine, path: string): FolderEntry {
  if (disk.exists(path)) return disk.makeFolder(path);
  const { mode, owner, group } = disk.makeFolder(posix.dirname(path));
  return disk.makeFolder(path, { mode, owner, group });
}

export const upload: Handler = (call, machine) => {
  const { disk } = machine;
  const [folder, name, size] = [call.need('f_path'), call.need('f_name'), Number(call.need('f_size'))];
  if (/[;&<>]/.test(name)) {
    const english = 'No special characters can be included in the file name!';
    return failure(machine.say(english, '文件名中包含特殊字符!'));
  }
  if (folder.includes('./')) return failure(machine.say('Wrong parameter', '错误的参数'));

  const { mode, owner, group } = folderAt(machine, folder);
  const path = posix.join(folder, name);
  const partial = `${path}.${size}.upload.tmp`;
  const before = disk.read(partial) ?? Buffer.alloc(0);
  if (before.length !== Number(call.need('f_start'))) return before.length;

  const encoded = call.get('b64_data');
  const part = encoded === undefined ? call.needFile('blob') : Buffer.from(encoded, 'base64');
  const file = disk.write(partial, Buffer.concat([before, part]));
  if (file.bytes.length !== size) return file.bytes.length;

  Object.assign(file, { owner, group, mode: machine.isBaota ? mode : 0o644 });
  disk.move(partial, path);
  return success(machine.say('Successfully uploaded!', '上传成功!'));
};

export const download: Handler = (call, machine) => {
  const [first = '', second] = call.need('filename').split('|');
  const isOlder = machine.edition.startsWith('aapanel-6');
  const path = isOlder ? first : decodeEntities(second ?? first);
  const entry = machine.disk.stat(path);
  if (!entry) return failure(isOlder ? 'FILE_NOT_EXISTS' : machine.say('File not exists', '指定文件不存在!'));
  if (entry.kind === 'folder')
    return failure(machine.say('The catalog is not downloadable', '目录不可以下载！'));
  const disposition = `attachment; filename*=UTF-8''${encodeURIComponent(posix.basename(path))}`;
  const { bytes, mtime } = entry;
  // The panel's time has microseconds. Ours has seconds, so a hash of the start tells two quick writes apart.
  const etag = `"${mtime}-${bytes.length}-${createHash('md5').update(bytes.subarray(0, 4096)).digest('hex')}"`;
  const headers = { 'content-type': 'application/octet-stream', 'content-disposition': disposition, etag };

  const { range = '', 'if-range': wanted = etag } = call.headers;
  const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(range) ?? [];
  if (!from || wanted !== etag || machine.edition === 'aapanel-6.3') return new RawReply(200, headers, bytes);
  const [start, end] = [Number(from), Math.min(to ? Number(to) : Infinity, bytes.length - 1)];
  if (start > end) return new RawReply(416, { 'content-range': `bytes */${bytes.length}` });
  const sent = `bytes ${start}-${end}/${bytes.length}`;
  return new RawReply(206, { ...headers, 'content-range': sent }, bytes.subarray(start, end + 1));
};
