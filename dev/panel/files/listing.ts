import { posix } from 'node:path';

import type { Call } from '../core/call';
import { perEdition } from '../editions';
import { type Listed, sizeOf } from '../machine/entries';
import type { Machine } from '../machine/machine';
import { paged } from '../tables/paging';
import { octal } from './jobs/entries';
import { decodeEntities, withPath } from './rewriting';
import { hasRecycleBin } from './state';

/** How the older listing writes a name. */
const garbled = (name: string) =>
  name.replace(/[<>]/g, '').replaceAll('"', '&quot;').replaceAll("'", '&#x27;');

function describe({ disk }: Machine, { name, path, entry }: Listed) {
  const target = entry.kind === 'link' ? disk.stat(path) : entry;
  return {
    name,
    isFolder: target?.kind === 'folder',
    isBroken: !target,
    size: target ? sizeOf(target) : 0,
    mtime: target?.mtime ?? 0,
    mode: target ? octal(target.mode & 0o777) : '0o0',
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
  const file_recycle = hasRecycleBin(machine);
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
  const FILE_RECYCLE = hasRecycleBin(machine);
  return { PAGE: page, FILE_RECYCLE, DIR: lines(folders), FILES: lines(files), PATH: path };
});

/** From the recorded times of a few entries, and of 10,000. */
export function listingMs(call: Call, { disk, edition }: Machine): number {
  const rows = call.get('search') ? 1 : disk.list(call.need('path')).length;
  return perEdition(25, 70, 18)[edition] + rows * perEdition(0.038, 0.047, 0.118)[edition];
}
