import { msg, t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Confirmation } from '../client/job';
import type { Panel } from '../client/panel';
import type { FileEntry } from './listing';
import { isWithin } from './paths';
import { folderOf, lookUp, nameOrCount, someNames, type Selection } from './selection';

/** An entry, and the name that it gets in the other folder. */
interface Placing {
  entry: FileEntry;
  name: string;
}

export const replacing = (existing: Selection): Confirmation => ({
  title: t('files.replace.question', { name: nameOrCount(existing) }),
  message: t(existing.some(({ isDir }) => isDir) ? 'files.replace.merge' : 'files.replace.message', {
    folder: folderOf(existing),
    names: someNames(existing),
  }),
  action: t('files.replace.action'),
  destructive: true,
});

/** What is in the way. The panel would write through a link, and put a file inside a folder of its name. */
export async function findClashes(panel: Panel, placings: Placing[], folder: string) {
  const { found } = await lookUp(panel, folder, placings);
  return placings.flatMap(({ entry, name }) => {
    if (isWithin(folder, entry.path))
      throw new PanelError('invalid', msg('files.refused.intoItself', { name }));
    const other = found.get(name);
    if (other && (other.isDir !== entry.isDir || other.linkTarget || entry.linkTarget))
      throw new PanelError('invalid', msg('files.refused.otherKind', { name, folder }));
    return other ?? [];
  });
}
