import { z } from 'zod';

import { msg, t } from '../../locales';
import { deleteEntries, isRealFolder, restoreItems, undoProspect } from '../../panel/files/deletion';
import { parentOf } from '../../panel/files/paths';
import { purge, readBin, type BinItem } from '../../panel/files/recycleBin';
import { folderOf, nameOrCount, someNames, type Selection } from '../../panel/files/selection';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { changeAt } from './changes';

function restoration(items: [BinItem, ...BinItem[]]): Change {
  const name = nameOrCount(items);
  return {
    ...changeAt(...items.map(({ path }) => path)),
    title: msg('files.bin.restoreTitle', { name }),
    run: (panel, job) => restoreItems(panel, items, job),
    done: () => msg('files.bin.restored', { name }),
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
    ...changeAt(...selection.map(({ path }) => path)),
    title: msg('files.delete.title', { name }),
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
    done: () => msg('files.delete.done', { name }),
    long: true,
    cancellable: selection.length > 1,
    undo(outcome) {
      const [first, ...others] = outcome.kind === 'done' ? outcome.result.binned : [];
      return first && deletionUndo.with([first, ...others]);
    },
  };
}

export function purging(item: BinItem): Change {
  const words = { name: item.name, folder: parentOf(item.path) };
  return {
    ...changeAt(item.path),
    title: msg('files.bin.purgeTitle', words),
    confirm: {
      title: t('files.bin.purgeQuestion', words),
      message: t('files.bin.purgeMessage', words),
      action: t('files.bin.purge'),
      destructive: true,
    },
    run: (panel) => purge(panel, item),
    done: () => msg('files.bin.purged', words),
    long: true,
  };
}

const binItem = z.object({
  id: z.string(),
  name: z.string(),
  path: z.string(),
  isDir: z.boolean(),
  sizeBytes: z.number(),
  deletedAt: z.number(),
});

export const deletionUndo = defineUndo({
  kind: 'panel-bin',
  schema: z.tuple([binItem], binItem),
  change: restoration,
  isPossible: async (panel, items) =>
    (await readBin(panel)).items.some(({ id }) => items.some((item) => item.id === id)),
});
