import { isUtf8 } from 'node:buffer';
import { posix } from 'node:path';
import { TextDecoder } from 'node:util';

import type { Packing } from '../../../../src/panel/files/archives';
import { JobError, requireSpace, type ActedJob } from '../../helper/job';
import { Disk } from '../../machine/disk';
import type { FolderEntry } from '../../machine/entries';
import type { Machine } from '../../machine/machine';
import { membersOf, packMembers } from '../archiveFormats';
import { moveToBin } from '../recycleBin';
import { zipPasswordsOf } from '../state';
import { makeFolders, ownerIn, requireEntry, requireFile, requireFree, rowOf } from './entries';
import { checkPlace, place, requireAgreedLinks } from './placing';

const BYTES_PER_MS = 30_000;

/** Node has no DOS code pages but the Cyrillic one. */
const decoderLabels: Partial<Record<string, string>> = {
  gb18030: 'gb18030',
  cp950: 'big5',
  cp932: 'shift_jis',
  cp949: 'euc-kr',
  cp866: 'cp866',
  cp1252: 'cp1252',
  cp1251: 'cp1251',
};

interface Unpacking {
  archive: string;
  folder: string;
  password: string;
  encoding: string | null;
  overwrite: boolean;
  dropWrapper: boolean;
  deleteArchive: 'toBin' | 'permanently' | null;
  ownerIfRoot: string | null;
  linkTargets: string[];
}

export async function pack({ path, names, format }: Packing, machine: Machine, job: ActedJob) {
  const { disk } = machine;
  const folder = posix.dirname(path);
  requireFree(machine, path);
  const tops = names.map((name) => posix.join(folder, name));
  const members = tops
    .flatMap((top) => [{ path: top, entry: requireEntry(machine, top) }, ...disk.walk(top)])
    .flatMap(({ path: packed, entry }): [string, Buffer][] => {
      const name = posix.relative(folder, packed);
      if (entry.kind === 'link') return [];
      return [entry.kind === 'file' ? [name, entry.bytes] : [`${name}/`, Buffer.alloc(0)]];
    });
  const size = tops.reduce((sum, top) => sum + disk.size(top), 0);
  await job.step('packing', size / BYTES_PER_MS, size);
  const bytes = packMembers(Object.fromEntries(members), format);
  requireSpace(machine, folder, bytes.length);
  job.commit();
  disk.write(path, bytes, { mode: 0o600 });
  return rowOf(machine, path);
}

/** The zip library reads an unmarked name as Latin-1, which keeps its bytes. */
function undecoded(name: string, archive: Buffer) {
  const bytes = Buffer.from(name, 'latin1');
  return !isUtf8(bytes) && archive.includes(bytes) ? bytes : null;
}

function checkPassword(machine: Machine, path: string, password: string) {
  if ((zipPasswordsOf(machine).get(path) ?? password) !== password) throw new JobError('wrongPassword');
}

export function inspectZip(
  { path, encodings, password }: { path: string; encodings: string[]; password?: string },
  machine: Machine,
) {
  if (password !== undefined) checkPassword(machine, path, password);
  const { bytes } = requireFile(machine, path);
  const names = Object.keys(membersOf(path, bytes)).flatMap((name) => undecoded(name, bytes) ?? []);
  const samples = encodings.flatMap((encoding) => {
    const decoder = new TextDecoder(decoderLabels[encoding]);
    const decoded = names.slice(0, 3).map((name) => decoder.decode(name));
    const isPossible = encoding === 'utf-8' || !decoded.join().includes('\ufffd');
    return decoded.length > 0 && isPossible ? { encoding, names: decoded } : [];
  });
  return { hasPassword: zipPasswordsOf(machine).has(path), samples };
}

function extract({ archive, password, encoding }: Unpacking, machine: Machine) {
  const { bytes } = requireFile(machine, archive);
  const members = Object.entries(membersOf(archive, bytes));
  if (members.length === 0) throw new JobError('damagedArchive');
  checkPassword(machine, archive, password);

  const staged = new Disk(() => machine.now().toUnixInteger());
  for (const [stored, content] of members) {
    const raw = undecoded(stored, bytes);
    if (raw && !encoding) throw new JobError('zipEncoding');
    const name = raw && encoding ? new TextDecoder(decoderLabels[encoding]).decode(raw) : stored;
    if (name.split('/').includes('..')) throw new JobError('unsafeArchive', { name });
    if (name.endsWith('/')) staged.makeFolder(`/${name}`);
    else staged.write(`/${name}`, Buffer.from(content));
  }
  return staged;
}

function unwrapped(top: FolderEntry) {
  const [only, ...others] = [...top.children].filter(([name]) => name !== '__MACOSX');
  return only?.[1].kind === 'folder' && others.length === 0 ? only[1] : top;
}

export async function unpack(params: Unpacking, machine: Machine, job: ActedJob) {
  const { archive, folder, ownerIfRoot } = params;
  const { disk } = machine;
  const staged = extract(params, machine);
  requireSpace(machine, folder, staged.size('/'));
  await job.step('unpacking', disk.size(archive) / BYTES_PER_MS, disk.size(archive));
  const top = params.dropWrapper ? unwrapped(staged.makeFolder('/')) : staged.makeFolder('/');
  const paths = [...top.children.keys()].map((name) => posix.join(folder, name));
  if (!params.overwrite) paths.forEach((path) => requireFree(machine, path));
  requireAgreedLinks(checkPlace(machine, top, disk.realPath(folder)), params.linkTargets);
  job.commit();

  const isNew = !disk.exists(folder);
  makeFolders(machine, folder);
  const folderOwner = ownerIn(machine, folder);
  const owner =
    folderOwner.owner === 'root' && ownerIfRoot ? { owner: ownerIfRoot, group: ownerIfRoot } : folderOwner;
  if (isNew) disk.makeFolder(folder, owner);
  for (const { entry } of staged.walk('/')) Object.assign(entry, owner);
  const kept = place(machine, top, disk.realPath(folder));

  if (params.deleteArchive === 'toBin') moveToBin(machine, archive);
  if (params.deleteArchive === 'permanently') disk.remove(archive);
  const rows = [...paths, folder].map((path) => ({
    folder: posix.dirname(path),
    entry: rowOf(machine, path),
  }));
  return { rows, kept, archiveKept: null };
}
