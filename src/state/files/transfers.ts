import { msg } from '../../locales';
import type { Folder } from '../../panel/files/entries';
import { findFolder, namesIn } from '../../panel/files/listing';
import { freeName, nameOrCount, shown } from '../../panel/files/names';
import { joinPath, nameOf, parentOf } from '../../panel/files/paths';
import { transferEntries, transferSchema, type Transfer } from '../../panel/files/transfer';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { defineFileChange, stoppedOr } from './fileChange';

export const transferring = defineFileChange('files.transfer', transferSchema, (transfer: Transfer) => {
  const { from, to, items, skipMissing: isUndo } = transfer;
  const action = transfer.way === 'move' && from === to ? 'rename' : transfer.way;
  const words = {
    name: nameOrCount(items.map(({ name }) => name)),
    newName: nameOrCount(items.map(({ newName }) => newName)),
    folder: shown(to),
  };
  return {
    paths: items.flatMap(({ name, newName }) => [joinPath(from, name), joinPath(to, newName)]),
    title: msg(`files.${action}.title`, words),
    run: (panel, job) => transferEntries(panel, transfer, job),
    done(result) {
      const name =
        action === 'move'
          ? nameOrCount(
              result.entries.map((entry) => entry.name),
              result.progress.done,
            )
          : words.name;
      return stoppedOr(result, msg(`files.${action}.done`, { ...words, name }));
    },
    long: action !== 'rename',
    cancellable: action !== 'rename',
    undo(outcome) {
      const reversal = outcome.kind === 'done' && !isUndo ? outcome.result.reversal : undefined;
      return reversal && moveUndo.with(reversal);
    },
  };
});

export const moveUndo = defineUndo<Transfer>({
  kind: 'files.move',
  schema: transferSchema,
  change: (reversal): Change => transferring.change(reversal),
  async isPossible(panel, { from, items }) {
    const folder = await findFolder(panel, from, items.length === 1 ? items[0]?.name : '');
    if (!folder) return false;
    const names = namesIn(folder);
    return folder.total > names.size || items.some(({ name }) => names.has(name));
  },
});

export const entryRenaming = (path: string, newName: string) =>
  transferring.change({
    way: 'move',
    from: parentOf(path),
    to: parentOf(path),
    items: [{ name: nameOf(path), newName }],
  });

/** Copies into the folder that they come from get new names. */
export function copyOrMove(way: Transfer['way'], from: Folder, names: string[], to: string) {
  const taken = from.path === to ? namesIn(from) : new Set<string>();
  const items = names.map((name) => {
    const newName = freeName(name, taken);
    taken.add(newName);
    return { name, newName };
  });
  return transferring.change({ way, from: from.path, to, items });
}
