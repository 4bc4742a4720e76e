import { posix } from 'node:path';

import type { Handler } from '../area';
import type { Call } from '../core/call';
import { failure } from '../core/replies';
import { perEdition } from '../editions';
import { type Listed, sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { paged } from '../tables/paging';
import { decodeEntities, withPath } from './rewriting';
import { unquoted } from './shell';
import { filesOf } from './state';

const octal = (mode: number) => mode.toString(8).padStart(3, '0');

/** How the older listing and the recycle bin write a name. */
export const garbled = (name: string) =>
  name.replace(/[<>]/g, '').replaceAll('"', '&quot;').replaceAll("'", '&#x27;');

function describe({ disk }: Machine, { name, path, entry }: Listed) {
  const target = entry.kind === 'link' ? disk.stat(path) : entry;
  return {
    name,
    isFolder: target?.kind === 'folder',
    isBroken: !target,
    size: target ? sizeOf(target) : 0,
    mtime: target?.mtime ?? 0,
    mode: target ? octal(target.mode) : '0o0',
    owner: target?.owner ?? 'root',
    link: entry.kind === 'link' ? entry.target : '',
  };
}

type Described = ReturnType<typeof describe>;

/** `overlap` is how many entries of the page before are sent again. */
function readFolder(sent: string, call: Call, machine: Machine, overlap: number) {
  const asked = decodeEntities(sent);
  const found = machine.disk.stat(asked);
  const path = !found ? '/www/wwwroot' : found.kind === 'file' ? posix.dirname(asked) : asked;
  const search = call.get('search')?.trim().toLowerCase() ?? '';
  const all = machine.disk
    .list(path)
    .filter(({ name }) => name.toLowerCase().includes(search))
    .map((item) => describe(machine, item))
    .sort((a, b) => (machine.isBaota && +b.isFolder - +a.isFolder) || (a.name < b.name ? -1 : 1));

  const [number, size] = [Number(call.get('p') ?? 1), Number(call.get('showRow') ?? 500)];
  const start = Math.max(0, (number - 1) * size - overlap);
  const rows = all.slice(start, start + size);
  return {
    path,
    page: paged(machine, all, number, size).page,
    folders: rows.filter((row) => row.isFolder),
    files: rows.filter((row) => !row.isFolder),
  };
}

export const getDirNew = withPath((sent, call, machine) => {
  const { path, page, folders, files } = readFolder(sent, call, machine, 0);
  const present = ({ name, size, mtime, mode, owner, link }: Described) => ({
    nm: decodeEntities(name),
    sz: size,
    mt: mtime,
    acc: mode,
    user: owner,
    lnk: link && `->${link}`,
    durl: '',
    cmp: 0,
    fav: '0',
    rmk: '',
    top: 0,
    sn: name,
  });
  const file_recycle = filesOf(machine).hasRecycleBin;
  return { file_recycle, page, path, dir: folders.map(present), files: files.map(present) };
});

export const getDir = withPath((sent, call, machine) => {
  const { path, page, folders, files } = readFolder(sent, call, machine, 1);
  const lines = (rows: Described[]) =>
    rows
      .filter(({ name, isBroken }) => !isBroken && !name.includes(';'))
      .map(({ name, size, mtime, mode, owner, link }) => {
        const shown = garbled(name).replaceAll(';', '');
        return `${shown};${size};${mtime};${Number(mode)};${owner};${link && ` -> ${link}`};0;0;0;0;;0`;
      });
  const FILE_RECYCLE = filesOf(machine).hasRecycleBin;
  return { PAGE: page, FILE_RECYCLE, DIR: lines(folders), FILES: lines(files), PATH: path };
});

/** From the recorded times of a few entries, and of 10,000. */
export function listingMs(call: Call, { disk, edition }: Machine): number {
  const rows = call.get('search') ? 1 : disk.list(call.need('path')).length;
  return perEdition(25, 70, 18)[edition] + rows * perEdition(0.038, 0.047, 0.118)[edition];
}

const absent = (machine: Machine) => failure(machine.say('File does not exist!', '指定文件不存在!'));

export const fileExists: Handler = (call, machine) => {
  const path = decodeEntities(call.need('filename')).trim();
  const entry = machine.disk.stat(machine.isBaota ? Buffer.from(path).toString('latin1') : path);
  if (!entry) return absent(machine);
  return { status: true, msg: { size: sizeOf(entry), mtime: entry.mtime, isfile: entry.kind === 'file' } };
};

const inodes = new WeakMap<object, number>();
let lastInode = 0;

export const fileAttributes: Handler = (call, machine) => {
  const path = decodeEntities(call.need('filename')).trim();
  const entry = machine.disk.stat(path);
  if (!entry) return absent(machine);
  unquoted(machine, path);
  const { hardLinked, unlistedMounts } = filesOf(machine);
  if (!inodes.has(entry)) inodes.set(entry, (lastInode += 1));
  return {
    st_mtime: entry.mtime,
    st_size: sizeOf(entry),
    st_ino: inodes.get(entry),
    st_nlink: hardLinked.has(path) ? 2 : 1,
    st_dev: 65025 + unlistedMounts.findIndex((mount) => path.startsWith(`${mount}/`)),
    user: entry.owner,
    group: entry.group,
    mode: octal(entry.mode),
  };
};

export const pathSize = withPath((path, _call, { disk }) => ({ path, size: disk.size(path) }));
