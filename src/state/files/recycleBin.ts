import { z } from 'zod';

import { msg, t } from '../../locales';
import { nameOrCount, shown } from '../../panel/files/names';
import { nameOf, parentOf } from '../../panel/files/paths';
import {
  binSelectionSchema,
  isAnyInBin,
  purge,
  restoreItems,
  type Bin,
  type BinSelection,
} from '../../panel/files/recycleBin';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { defineFileChange, stoppedOr } from './fileChange';
import { binKey } from './queries';

/** Stands for the bin of every disk, so that emptying it and restoring from it exclude each other. */
const BIN = '/.Recycle_bin';
export const placeInBin = ({ path, from }: BinSelection) => `${BIN}/${from}${path}`;

function without(bin: Bin, { path, from }: BinSelection): Bin {
  const items = bin.items.filter((item) => item.path !== path || item.deletedAt !== from);
  return { ...bin, items, total: bin.total - bin.items.length + items.length };
}

export const restoring = defineFileChange('files.restore', binSelectionSchema, (selection: BinSelection) => ({
  paths: [selection.path, placeInBin(selection)],
  title: msg('files.bin.restoreTitle', { name: nameOrCount([nameOf(selection.path)], selection.count) }),
  run: (panel, job) => restoreItems(panel, selection, job),
  done(result) {
    const names = result.entries.map(({ name }) => name);
    return stoppedOr(result, msg('files.bin.restored', { name: nameOrCount(names, result.progress.done) }));
  },
  update: (_result, patch) => patch<Bin>(binKey, (bin) => without(bin, selection)),
  long: true,
  cancellable: selection.count > 1,
}));

/** Unlike Undo, this asks first: the file may have been gone for months, and goes live at once. */
export const restorationFromBin = (item: BinSelection): Change => ({
  ...restoring.change(item),
  confirm: {
    title: t('files.bin.restoreQuestion', { name: shown(nameOf(item.path)) }),
    message: t('files.bin.restoreMessage', { path: shown(item.path) }),
    action: t('files.bin.restore'),
  },
});

export const deletionUndo = defineUndo({
  kind: 'files.delete',
  schema: binSelectionSchema,
  change: restoring.change,
  isPossible: isAnyInBin,
});

export const purging = defineFileChange('files.purge', binSelectionSchema, (item: BinSelection) => {
  const words = { name: shown(nameOf(item.path)), folder: shown(parentOf(item.path)) };
  return {
    paths: [placeInBin(item)],
    title: msg('files.bin.purgeTitle', words),
    confirm: {
      title: t('files.bin.purgeQuestion', words),
      message: t('files.bin.purgeMessage', words),
      action: t('files.bin.purge'),
      destructive: true,
    },
    run: (panel, job) => purge(panel, item, job),
    done: () => msg('files.bin.purged', words),
    update: (_result, patch) => patch<Bin>(binKey, (bin) => without(bin, item)),
    long: true,
  };
});

export const emptying = defineFileChange('files.empty-bin', z.null(), (_all: null) => ({
  paths: [BIN],
  title: msg('files.bin.emptyTitle'),
  confirm: {
    title: t('files.bin.emptyQuestion'),
    message: t('files.bin.emptyMessage'),
    action: t('files.bin.purge'),
    destructive: true,
  },
  run: (panel, job) => purge(panel, null, job),
  done: (result) => stoppedOr(result, msg('files.bin.emptied')),
  update({ stopped }, patch) {
    if (!stopped) patch<Bin>(binKey, (bin) => ({ ...bin, items: [], total: 0 }));
  },
  long: true,
  cancellable: true,
}));

export const binEmptying = () => emptying.change(null);
