import { z } from 'zod';

import { msg } from '../../locales';
import { isOlderThan, type Edition } from '../client/edition';
import { PanelError } from '../client/errors';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { totalInPager } from '../client/table';
import { joinPath, nameOf, parentOf, sentPath } from './paths';

/** The panels' own pages repeat entries or scatter the folders, so a folder comes whole, up to this. */
export const MOST_ENTRIES = 20_000;

/** For a link, all but the name and the path describe what it leads to. */
export interface FileEntry {
  name: string;
  path: string;
  isDir: boolean;
  sizeBytes: number;
  /** Milliseconds since 1970, in whole seconds; 0 for a broken link. */
  modifiedAt: number;
  perms: string;
  owner: string;
  linkTarget: string | null;
  /** An older panel lists several entries under this name, so `path` may be another's. */
  isAmbiguous: boolean;
}

export interface Folder {
  path: string;
  entries: FileEntry[];
  /** Counts also those past the limit, and those whose names an older panel cannot list. */
  total: number;
  hasRecycleBin: boolean;
}

export const listsExactNames = (edition: Edition) =>
  !isOlderThan(edition, edition.family === 'baota' ? '11.1' : '7.39');

const row = z.object({
  sn: text,
  sz: numeric,
  mt: numeric,
  acc: text,
  user: optionalText,
  lnk: optionalText,
});

const olderRow = z
  .string()
  .transform((line): z.input<typeof row> => {
    const [name = '', sz = '', mt = '', acc = '', user = '', lnk = ''] = line.split(';');
    return { sn: name.replaceAll('&#x27', "'").replaceAll('&quot', '"'), sz, mt, acc, user, lnk };
  })
  .pipe(row);

const listing = z.object({
  path: z.string(),
  page: optionalText,
  file_recycle: flag.catch(false),
  dir: z.array(row),
  files: z.array(row),
});

const olderListing = z
  .object({
    PATH: z.string(),
    PAGE: optionalText,
    FILE_RECYCLE: flag.catch(false),
    DIR: z.array(olderRow),
    FILES: z.array(olderRow),
  })
  .transform(({ PATH, PAGE, FILE_RECYCLE, DIR, FILES }) => ({
    path: PATH,
    page: PAGE,
    file_recycle: FILE_RECYCLE,
    dir: DIR,
    files: FILES,
  }));

function toFolder({ path, page, file_recycle, dir, files }: z.infer<typeof listing>): Folder {
  const rows = [...dir, ...files];
  const uses = new Map<string, number>();
  for (const { sn } of rows) uses.set(sn, (uses.get(sn) ?? 0) + 1);

  const entries = rows.map(({ sn, sz, mt, acc, user, lnk }, index) => ({
    name: sn,
    path: joinPath(path, sn),
    isDir: index < dir.length,
    sizeBytes: sz,
    modifiedAt: mt * 1000,
    perms: acc.replace('o', '0').padStart(3, '0'),
    owner: user,
    linkTarget: lnk.replace(/^( -> |->)/, '') || null,
    // Without its angle brackets, a name such as `<..>` would lead to a folder above.
    isAmbiguous: uses.get(sn) !== 1 || /^\.{0,2}$/.test(sn),
  }));
  return { path, entries, total: totalInPager(page) ?? entries.length, hasRecycleBin: file_recycle };
}

/** Null if there is no such folder. `search` keeps the names that hold it, in any case. */
export async function findFolder(panel: Panel, path: string, search = '') {
  const params = {
    path: sentPath(panel.edition, path, 'twice'),
    p: 1,
    showRow: MOST_ENTRIES,
    ...(search && { search }),
  };
  const reply = listsExactNames(panel.edition)
    ? await panel.read('/files?action=GetDirNew', params, listing)
    : await panel.read('/files?action=GetDir', params, olderListing);
  // A missing folder is answered with the listing of /www/wwwroot, and a file with its parent's.
  return reply.path === path ? toFolder(reply) : null;
}

export async function listFolder(panel: Panel, path: string, search?: string) {
  const folder = await findFolder(panel, path, search);
  if (!folder) throw new PanelError('rejected', msg('files.refused.noFolder', { path }));
  return folder;
}

export const entryNamed = (folder: Folder | null, name: string) =>
  folder?.entries.find((entry) => entry.name === name) ?? null;

/** Null if nothing is there. The panels' own stat calls hash the whole file, or miss names beyond ASCII. */
export const statPath = async (panel: Panel, path: string) =>
  entryNamed(await findFolder(panel, parentOf(path), nameOf(path)), nameOf(path));

export const namesIn = ({ entries }: Folder) => new Set(entries.map(({ name }) => name));

/** Then a listing cannot tell whether the one has replaced the other. */
export const looksAlike = (one: FileEntry | null, other: FileEntry | null) =>
  one?.sizeBytes === other?.sizeBytes && one?.modifiedAt === other?.modifiedAt;

const measured = z.object({ size: numeric }).transform(({ size }) => size);

/** The bytes of a file, or of all the files below a folder; 0 if nothing is there. */
export const totalSize = async (panel: Panel, path: string) =>
  panel.read('/files?action=get_path_size', { path: sentPath(panel.edition, path) }, measured, {
    pace: 'long',
  });
