import { z } from 'zod';

import { isOlderThan, type Edition } from '../client/edition';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { totalInPager } from '../client/table';
import { MOST_ENTRIES, type Folder } from './entries';
import { joinPath } from './paths';

const listsExactNames = (edition: Edition) =>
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
  const entries = [...dir, ...files].map(({ sn, sz, mt, acc, user, lnk }, index) => ({
    name: sn,
    path: joinPath(path, sn),
    isDir: index < dir.length,
    sizeBytes: sz,
    modifiedAt: mt * 1000,
    perms: acc.replace('o', '0').padStart(3, '0'),
    owner: user,
    linkTarget: lnk.replace(/^( -> |->)/, '') || null,
  }));
  return { path, entries, total: totalInPager(page) ?? entries.length, hasRecycleBin: file_recycle };
}

async function read(panel: Panel, path: string, search: string) {
  const params = { path, p: 1, showRow: MOST_ENTRIES, ...(search && { search }) };
  const reply = listsExactNames(panel.edition)
    ? await panel.read('/files?action=GetDirNew', params, listing)
    : await panel.read('/files?action=GetDir', params, olderListing);
  // A missing folder is answered with the listing of /www/wwwroot, and a file with its parent's.
  return reply.path === path ? toFolder(reply) : null;
}

/** An older panel drops `<` and `>` from names, but its search goes by the true ones, which gives them away. */
export async function listByPanel(panel: Panel, path: string, search: string) {
  if (listsExactNames(panel.edition)) return { folder: await read(panel, path, search), isExact: true };

  const searches = search ? [search] : ['', '<', '>'];
  const [folder = null, ...altered] = await Promise.all(searches.map((text) => read(panel, path, text)));
  if (!folder) return { folder, isExact: true };
  // Without its brackets, a name such as `<..>` would lead to the folder above.
  const named = folder.entries.filter(({ name }) => !/^\.{0,2}$/.test(name));
  const entries = [...new Map(named.map((entry) => [entry.name, entry])).values()];
  const isExact =
    entries.length >= Math.min(folder.total, MOST_ENTRIES) &&
    !altered.some((matches) => matches?.total) &&
    ![search, ...entries.map(({ name }) => name)].some((name) => /["'<>]/.test(name));
  return { folder: { ...folder, entries }, isExact };
}
