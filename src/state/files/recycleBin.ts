import { z } from 'zod';

import { msg, t } from '../../locales';
import { nameOrCount, shown } from '../../panel/files/names';
import { nameOf, parentOf } from '../../panel/files/paths';
import {
  binnedSchema,
  purge,
  readBin,
  restoreItems,
  type Bin,
  type Binned,
} from '../../panel/files/recycleBin';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { defineFileChange, stoppedOr } from './fileChange';
import { binKey } from './queries';

/** Stands for the bin of every disk, so that emptying it and restoring from it exclude each other. */
const BIN = '/.Recycle_bin';
const placeInBin = ({ id }: Binned) => `${BIN}/${id}`;

function without(bin: Bin, gone: Binned[]): Bin {
  const ids = new Set(gone.map(({ id }) => id));
  const items = bin.items.filter(({ id }) => !ids.has(id));
  return { ...bin, items, total: bin.total - bin.items.length + items.length };
}

export const restoring = defineFileChange('files.restore', z.array(binnedSchema), (items: Binned[]) => ({
  paths: items.flatMap((item) => [item.path, placeInBin(item)]),
  title: msg('files.bin.restoreTitle', { name: nameOrCount(items.map(({ path }) => nameOf(path))) }),
  run: (panel, job) => restoreItems(panel, items, job),
  done: (result) =>
    stoppedOr(
      result,
      msg('files.bin.restored', { name: nameOrCount(result.entries.map(({ name }) => name)) }),
    ),
  update({ entries }, patch) {
    if (entries.length === items.length) patch<Bin>(binKey, (bin) => without(bin, items));
  },
  long: true,
  cancellable: items.length > 1,
}));

/** Unlike Undo, this asks first: the file may have been gone for months, and goes live at once. */
export const restorationFromBin = (item: Binned): Change => ({
  ...restoring.change([item]),
  confirm: {
    title: t('files.bin.restoreQuestion', { name: shown(nameOf(item.path)) }),
    message: t('files.bin.restoreMessage', { path: shown(item.path) }),
    action: t('files.bin.restore'),
  },
});

export const deletionUndo = defineUndo({
  kind: 'files.delete',
  schema: z.array(binnedSchema),
  change: restoring.change,
  async isPossible(panel, binned) {
    const { items, total } = await readBin(panel);
    const ids = new Set(items.map(({ id }) => id));
    return total > items.length || binned.some(({ id }) => ids.has(id));
  },
});

export const purging = defineFileChange('files.purge', binnedSchema, (item: Binned) => {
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
    run: (panel, job) => purge(panel, [item], job),
    done: () => msg('files.bin.purged', words),
    update: (_result, patch) => patch<Bin>(binKey, (bin) => without(bin, [item])),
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
