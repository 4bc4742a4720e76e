import { z } from 'zod';

import { msg } from '../../locales';
import { nullIfAbsent, PanelError } from '../client/errors';
import { numeric } from '../client/fields';
import type { Panel } from '../client/panel';
import { sendCopy, sendCreate, sendDelete } from '../files/calls';
import { statPath } from '../files/listing';
import { isWithin, joinPath, parentOf, SITES_FOLDER, uniqueWord } from '../files/paths';
import { setPermissions } from '../files/permissions';
import { realPath } from '../files/realPath';
import { measuredRule, unquotedRule } from '../files/rules';
import { readSnapshot } from '../system/status';
import { readBody, sendBody, type Version } from './body';
import { charactersNotIn, type ReadOnlyReason } from './fidelity';

const MOST_NAMED_CHARACTERS = 8;
const ROOT_HOME = '/root';

const noPlace = () => new PanelError('failed', msg('editor.refused.noPlace'));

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

const isSafeUnquoted = (path: string) => unquotedRule.safeParse(path).success;

/** On the file's own disk, where a move is a rename that keeps the owner. Null if the web could reach it. */
async function findStagingArea(panel: Panel, path: string) {
  const { disks } = await panel.remember(readSnapshot);
  const real = disks.length > 1 ? await realPath(panel, path) : path;
  const mount = disks.findLast((disk) => isWithin(real, disk.path))?.path ?? '/';
  if (mount === '/') return ROOT_HOME;
  return isWithin(parentOf(mount), SITES_FOLDER) || !isSafeUnquoted(mount) ? null : mount;
}

export async function chooseStagedPath(panel: Panel, path: string) {
  const name = `.pilotlight-${uniqueWord()}.keep`;
  const area = await findStagingArea(panel, path);
  if (area === null) throw noPlace();
  if (area === ROOT_HOME) return joinPath(area, name);

  const folder = joinPath(area, '.pilotlight');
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
  return new PanelError('invalid', msg('editor.refused.characters', values));
}

/** Saves the new text in a copy, which has the file's mode and owner, and proves that all of it arrived. */
export async function stage(panel: Panel, wanted: Version, staged: string) {
  await sendCopy(panel, wanted.path, staged);
  await sendBody(panel, { ...wanted, path: staged, mtime: null });
  const copy = await readBody(panel, staged);
  if (!copy) throw new PanelError('invalid', msg('editor.refused.tooLong'));
  if (copy.text !== wanted.text) throw unsavable(charactersNotIn(copy.text, wanted.text), wanted);
}

const inode = z.object({ st_nlink: numeric.catch(1), st_dev: numeric.catch(0) });

/** Null for a path with spaces or symbols, since this call hands it to a shell. */
const inodeOf = async (panel: Panel, filename: string) =>
  isSafeUnquoted(filename)
    ? panel.read('/files?action=get_file_attribute', { filename }, inode).catch(nullIfAbsent)
    : null;

/** A move would part a file from its hard links, and lose the owner between disks. */
async function obstacleToMove(panel: Panel, from: string, path: string) {
  const [original, source] = await Promise.all([inodeOf(panel, path), inodeOf(panel, from)]);
  if (original && original.st_nlink > 1) return 'linked';
  return original && source && original.st_dev !== source.st_dev ? 'noPlace' : null;
}

/** Why a save through a copy would be refused, found without changing anything. */
export async function obstacleToCopy(panel: Panel, path: string): Promise<ReadOnlyReason | null> {
  if (!measuredRule(panel.edition).safeParse(path).success) return 'shell';
  const area = await findStagingArea(panel, path);
  return area === null ? 'noPlace' : obstacleToMove(panel, area, path);
}

/** The file may have changed since it was opened, and a move would also replace a link. */
export async function checkReplaceable(panel: Panel, path: string, staged: string) {
  const [entry, obstacle] = await Promise.all([statPath(panel, path), obstacleToMove(panel, staged, path)]);
  const reason = entry?.linkTarget === null ? obstacle : 'linked';
  if (reason) throw new PanelError('failed', msg(`editor.refused.${reason}`));
}

/** A copy that is left behind does no harm, so a failure here is not the user's concern. */
export const unstage = (panel: Panel, staged: string) =>
  sendDelete(panel, staged, 'File').catch(() => undefined);
