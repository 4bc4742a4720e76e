import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { entryNamed, findFolder, statPath, type FileEntry, type Folder } from './listing';
import { joinPath, nameOf, parentOf } from './paths';

const MOST_LINKS = 8;

const stepsTo = (path: string): string[] => (path === '/' ? [] : [...stepsTo(parentOf(path)), path]);

const follow = (folder: string, target: string) =>
  target
    .split('/')
    .filter((name) => name !== '' && name !== '.')
    .reduce(
      (here, name) => (name === '..' ? parentOf(here) : joinPath(here, name)),
      target.startsWith('/') ? '/' : folder,
    );

type Stat = (path: string) => Promise<FileEntry | null>;

/** Folders go first, since `..` in a link counts from where it really lies. */
async function resolve(stat: Stat, path: string, linksLeft = MOST_LINKS): Promise<string> {
  const entries = await Promise.all(stepsTo(path).map(stat));
  const link = entries.find((entry) => entry?.linkTarget);
  if (!link?.linkTarget) return path;
  if (linksLeft === 0) throw new PanelError('failed', msg('files.refused.linkLoop'));
  const rest = path.slice(link.path.length);
  return resolve(stat, follow(parentOf(link.path), link.linkTarget + rest), linksLeft - 1);
}

/** The path with no link in it. */
export const realPath = (panel: Panel, path: string) => resolve((step) => statPath(panel, step), path);

/** A `realPath` for many paths, which lists each folder on their way only once. */
export function realPathFinder(panel: Panel) {
  const listings = new Map<string, Promise<Folder | null>>();
  const stat: Stat = async (step) => {
    const listing = listings.get(parentOf(step)) ?? findFolder(panel, parentOf(step));
    listings.set(parentOf(step), listing);
    return entryNamed(await listing, nameOf(step));
  };
  return (path: string) => resolve(stat, path);
}
