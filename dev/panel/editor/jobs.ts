import { createHash } from 'node:crypto';
import { posix } from 'node:path';

import { type ActedJob, JobError, requireSpace } from '../helper/job';
import { type FileEntry, sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { configChecks } from './configChecks';

const HISTORY = '/www/backup/file_history';

const md5 = (data: string | Buffer) => createHash('md5').update(data).digest('hex');
const stampOf = ({ mtime, bytes }: FileEntry) => `${mtime}:${md5(bytes).slice(0, 6)}`;

interface SaveParams {
  path: string;
  content?: string;
  source?: string;
  expected: { mtime?: number; digest?: string; stamp?: string } | null;
  like?: { perms: string; owner: string | null };
  check?: { module: string; options?: never };
}

function locate({ disk }: Machine, sent: string) {
  const path = disk.realPath(sent);
  if (disk.lstat(path)?.kind === 'link') throw new JobError('linkLoop', { path: sent });
  if (disk.stat(posix.dirname(path))?.kind !== 'folder')
    throw new JobError('notFound', { path: posix.dirname(path) });
  return path;
}

function fileAt({ disk }: Machine, path: string) {
  const file = disk.stat(path);
  if (file?.kind !== 'file') throw new JobError(file ? 'notFile' : 'notFound', { path });
  return file;
}

const versionsOf = ({ disk }: Machine, path: string) =>
  disk
    .list(HISTORY + path)
    .map((copy) => ({ path: copy.path, replacedAt: Number(copy.name), sizeBytes: sizeOf(copy.entry) }))
    .sort((a, b) => b.replacedAt - a.replacedAt);

function keepVersion(machine: Machine, path: string, bytes: Buffer) {
  const [newest] = versionsOf(machine, path);
  if (newest && machine.disk.read(newest.path)?.equals(bytes)) return newest.path;
  const copy = `${HISTORY}${path}/${Math.max(machine.now().toUnixInteger(), (newest?.replacedAt ?? 0) + 1)}`;
  machine.disk.write(copy, bytes, { mode: 0o600 });
  return copy;
}

function requireExpected(old: FileEntry, expected: SaveParams['expected']) {
  const found = { mtime: old.mtime, digest: md5(old.bytes.toString('base64')), stamp: stampOf(old) };
  if (!expected || JSON.stringify({ ...found, ...expected }) !== JSON.stringify(found))
    throw new JobError('changed');
}

async function save(params: SaveParams, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  const { content = '', source, expected, like, check } = params;
  const bytes = source ? fileAt(machine, source).bytes : Buffer.from(content, 'base64');
  const path = locate(machine, params.path);
  const old = expected || disk.exists(path) ? fileAt(machine, path) : undefined;
  const result = { path, earlier: null, historyError: null, fault: null, isReloaded: false };
  if (old?.bytes.equals(bytes)) return { ...result, mtime: old.mtime, stamp: stampOf(old) };
  if (old) requireExpected(old, expected);
  requireSpace(machine, path, bytes.length);
  job.commit();

  const owner = like?.owner ?? disk.makeFolder(posix.dirname(path)).owner;
  const write = () =>
    disk.write(path, bytes, old ? {} : { mode: parseInt(like?.perms ?? '644', 8), owner, group: owner });
  const program = check && configChecks[check.module];
  let file = write();
  const fault = program?.test(machine, check?.options as never) ?? null;
  if (fault) {
    if (old) disk.write(path, old.bytes, { mtime: old.mtime });
    else disk.remove(path);
    const isOwn = fault.file === path;
    if (isOwn || !program?.test(machine, check?.options as never))
      throw new JobError('configFault', { ...fault, isOwn });
    file = write();
  }
  return {
    ...result,
    fault,
    mtime: file.mtime,
    stamp: stampOf(file),
    earlier: old ? keepVersion(machine, path, old.bytes) : null,
    isReloaded: !fault && Boolean(program?.apply?.(machine)),
  };
}

export const editorJobs = {
  'editor.save': save,

  'editor.read'({ path: sent, mostBytes }: { path: string; mostBytes: number }, machine: Machine) {
    const path = locate(machine, sent);
    const file = fileAt(machine, path);
    const { mtime, mode, owner, bytes } = file;
    const content = sizeOf(file) > mostBytes ? null : bytes.toString('base64');
    return { path, sizeBytes: sizeOf(file), mtime, perms: mode.toString(8).padStart(3, '0'), owner, content };
  },

  'editor.locate'({ path: sent }: { path: string }, { disk }: Machine) {
    const path = disk.realPath(sent);
    const entry = disk.stat(path);
    return { path, stamp: entry?.kind === 'file' ? stampOf(entry) : (entry?.kind ?? null) };
  },

  'editor.history': ({ path }: { path: string }, machine: Machine) => ({
    isOn: true,
    versions: versionsOf(machine, locate(machine, path)),
  }),
};
