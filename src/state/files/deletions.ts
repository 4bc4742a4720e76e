import { t } from '../../locales';
import { deleteEntries, isRealFolder, restoreItems, undoProspect } from '../../panel/files/deletion';
import { parentOf } from '../../panel/files/paths';
import { purge, type BinItem } from '../../panel/files/recycleBin';
import { folderOf, nameOrCount, someNames, type Selection } from '../../panel/files/selection';
import type { Change } from '../../runtime/change';
import { changeAt } from './changes';

function restoration(items: [BinItem, ...BinItem[]]): Change {
  const name = nameOrCount(items);
  return {
    ...changeAt(items[0].path),
    title: t('files.bin.restoreTitle', { name }),
    run: (panel, job) => restoreItems(panel, items, job),
    done: () => t('files.bin.restored', { name }),
    long: true,
  };
}

/** Unlike Undo, this asks first: the file may have been gone for months, and goes live at once. */
export const restorationFromBin = (item: BinItem): Change => ({
  ...restoration([item]),
  confirm: {
    title: t('files.bin.restoreQuestion', { name: item.name }),
    message: t('files.bin.restoreMessage', { path: item.path }),
    action: t('files.bin.restore'),
  },
});

export function deletion(
  selection: Selection,
  hasRecycleBin: boolean,
): Change<Awaited<ReturnType<typeof deleteEntries>>> {
  const name = nameOrCount(selection);
  return {
    ...changeAt(selection[0].path),
    title: t('files.delete.title', { name }),
    confirm: {
      title: t('files.delete.question', { name }),
      message: t(selection.some(isRealFolder) ? 'files.delete.withContents' : 'files.delete.message', {
        names: someNames(selection),
        folder: folderOf(selection),
        prospect: undoProspect(selection, hasRecycleBin),
      }),
      action: t('common.delete'),
      destructive: true,
    },
    run: (panel, job) => deleteEntries(panel, selection, hasRecycleBin, job),
    done: () => t('files.delete.done', { name }),
    long: true,
    cancellable: selection.length > 1,
    offer(outcome) {
      const [first, ...others] = outcome.kind === 'done' ? outcome.result.binned : [];
      return first && { label: t('common.undo'), change: restoration([first, ...others]) };
    },
  };
}

export function purging(item: BinItem): Change {
  const words = { name: item.name, folder: parentOf(item.path) };
  return {
    ...changeAt(item.path),
    title: t('files.bin.purgeTitle', words),
    confirm: {
      title: t('files.bin.purgeQuestion', words),
      message: t('files.bin.purgeMessage', words),
      action: t('files.bin.purge'),
      destructive: true,
    },
    run: (panel) => purge(panel, item),
    done: () => t('files.bin.purged', words),
    long: true,
  };
}
