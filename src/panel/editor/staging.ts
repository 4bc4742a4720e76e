import { z } from 'zod';

import { t } from '../../locales';
import { nullIfAbsent, PanelError } from '../client/errors';
import { numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { sendCopy, sendCreate, sendDelete } from '../files/calls';
import { statPath } from '../files/listing';
import { isWithin, joinPath, parentOf, SITES_FOLDER } from '../files/paths';
import { setPermissions } from '../files/permissions';
import { unquotedRule } from '../files/rules';
import { readSnapshot } from '../system/status';
import { readBody, sendBody, type Version } from './body';
import { charactersNotIn } from './fidelity';
import { realPath } from './realPath';

const MOST_NAMED_CHARACTERS = 8;

const noPlace = () => new PanelError('failed', t('editor.refused.noPlace'));

async function makePrivate(panel: Panel, folder: string) {
  const look = () => statPath(panel, folder);
  const entry = (await look()) ?? (await sendCreate(panel, folder, 'Dir').then(look));
  if (!entry?.isDir || entry.linkTarget !== null) throw noPlace();
  if (entry.owner === 'root' && entry.perms === '700') return;
  const { verified } = await setPermissions(panel, entry, {
    owner: 'root',
    perms: '700',
    isRecursive: false,
  });
  if (!verified) throw noPlace();
}

/** On the file's own disk, where a move is a rename that keeps the owner, and out of the web's reach. */
export async function chooseStagedPath(panel: Panel, path: string) {
  const name = `.pilotlight-${Date.now()}-${Math.random().toString(36).slice(2)}.keep`;
  const { disks } = await panel.remember(readSnapshot);
  const real = disks.length > 1 ? await realPath(panel, path) : path;
  const mount = disks.findLast((disk) => isWithin(real, disk.path))?.path ?? '/';
  if (mount === '/') return joinPath('/root', name);

  const folder = joinPath(mount, '.pilotlight');
  if (isWithin(parentOf(mount), SITES_FOLDER) || !unquotedRule.safeParse(folder).success) throw noPlace();
  await makePrivate(panel, folder);
  return joinPath(folder, name);
}

function unsavable(characters: string[], { text, encoding }: Version) {
  const [first] = characters;
  if (first === undefined) return new PanelError('no-effect');
  const values = {
    characters: characters.slice(0, MOST_NAMED_CHARACTERS).join(' '),
    line: text.slice(0, text.indexOf(first)).split(/\r\n?|\n/).length,
    encoding,
  };
  return new PanelError('invalid', t('editor.refused.characters', values));
}

/** Saves the new text in a copy, which has the file's mode and owner, and proves that all of it arrived. */
export async function stage(panel: Panel, wanted: Version, staged: string) {
  await sendCopy(panel, wanted.path, staged);
  await sendBody(panel, { ...wanted, path: staged, mtime: null });
  const copy = await readBody(panel, staged);
  if (!copy) throw new PanelError('invalid', t('editor.refused.tooLong'));
  if (copy.text !== wanted.text) throw unsavable(charactersNotIn(copy.text, wanted.text), wanted);
}

const inode = z.object({ st_nlink: numeric.catch(1), st_dev: numeric.catch(0) });

/** Null for a path with spaces or symbols, since this call hands it to a shell. */
const inodeOf = async (panel: Panel, filename: string) =>
  unquotedRule.safeParse(filename).success
    ? panel.read('/files?action=get_file_attribute', { filename }, inode).catch(nullIfAbsent)
    : null;

/** A move would replace a link, part a file from its hard links, and lose the owner between disks. */
export async function checkReplaceable(panel: Panel, path: string, staged: string) {
  const [entry, original, copy] = await Promise.all([
    statPath(panel, path),
    inodeOf(panel, path),
    inodeOf(panel, staged),
  ]);
  if (entry?.linkTarget !== null || (original && original.st_nlink > 1)) {
    throw new PanelError('failed', t('editor.refused.linked'));
  }
  if (original && copy && original.st_dev !== copy.st_dev) throw noPlace();
}

/** A copy that is left behind does no harm, so a failure here is not the user's concern. */
export const unstage = (panel: Panel, staged: string) =>
  sendDelete(panel, staged, 'File').catch(() => undefined);
