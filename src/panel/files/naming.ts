import { z } from 'zod';

import { msg, t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { sendCreate, sendMove } from './calls';
import { entryNamed, listFolder, namesIn, statPath, type FileEntry, type Folder } from './listing';
import { freeName, joinPath, parentOf } from './paths';
import { setPermissions } from './permissions';
import { nameRule, newNameRule, shellSyntax } from './rules';
import { recheck } from './selection';

/** A default for a form: like `name`, but free in the folder and fit to be a new name. */
export const suggestName = (name: string, folder: Folder) =>
  freeName(name.split(shellSyntax).filter(Boolean).join('-').replace('-.', '.'), namesIn(folder));

export const unusedIn = (folder: Folder) =>
  z.refine<string>((name) => !entryNamed(folder, name), {
    error: ({ input }) => t('files.refused.taken', { name: String(input), folder: folder.path }),
  });

/** Also throws if the folder is gone, which the panel would silently make again. */
export async function freePath(panel: Panel, folder: string, name: string) {
  if (entryNamed(await listFolder(panel, folder, name), name))
    throw new PanelError('invalid', msg('files.refused.taken', { name, folder }));
  return joinPath(folder, name);
}

/** The panel gives what it makes to www, anywhere, which would let every site write to a new file in /etc. */
async function takeAfterFolder(panel: Panel, made: FileEntry, owner: string) {
  const perms = made.isDir ? '755' : '644';
  if (made.owner === owner && made.perms === perms) return { verified: true };
  return setPermissions(panel, made, { perms, owner, isRecursive: false }).catch(() => {
    throw new PanelError('failed', msg('files.create.stillOpen', { name: made.name, owner }));
  });
}

export async function createEntry(panel: Panel, folder: string, name: string, kind: 'File' | 'Dir') {
  const [path, owner] = await Promise.all([
    freePath(panel, folder, parseOrThrow(newNameRule, name)),
    statPath(panel, folder).then((parent) => parent?.owner ?? 'root'),
  ]);
  const seen: { made: FileEntry | null } = { made: null };
  await writeAndVerify({
    send: () => sendCreate(panel, path, kind),
    readBack: async () => (seen.made = await statPath(panel, path)) !== null,
  });
  if (!seen.made) throw new PanelError('unknown', msg('files.create.stillOpen', { name, owner }));
  return takeAfterFolder(panel, seen.made, owner);
}

export async function renameEntry(panel: Panel, entry: FileEntry, name: string) {
  const [path] = await Promise.all([
    freePath(panel, parentOf(entry.path), parseOrThrow(nameRule, name)),
    recheck(panel, [entry]),
  ]);
  return writeAndVerify({
    send: () => sendMove(panel, entry.path, path, { onlyIfFree: true }),
    readBack: async () => (await statPath(panel, path)) !== null,
  });
}
