import { t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { statPath } from '../files/listing';
import { joinPath, parentOf } from '../files/paths';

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

/** The path with no link in it. Folders go first, since `..` in a link counts from where it really lies. */
export async function realPath(panel: Panel, path: string, linksLeft = MOST_LINKS): Promise<string> {
  const entries = await Promise.all(stepsTo(path).map((step) => statPath(panel, step)));
  const link = entries.find((entry) => entry?.linkTarget);
  if (!link?.linkTarget) return path;
  if (linksLeft === 0) throw new PanelError('failed', t('editor.refused.linkLoop'));
  const rest = path.slice(link.path.length);
  return realPath(panel, follow(parentOf(link.path), link.linkTarget + rest), linksLeft - 1);
}
