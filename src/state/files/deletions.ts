import { msg, t } from '../../locales';
import { deleteEntries, deletionSchema, type Deletion } from '../../panel/files/deletion';
import type { FileEntry } from '../../panel/files/entries';
import { nameOrCount, shown, someNames } from '../../panel/files/names';
import { joinPath, nameOf, parentOf } from '../../panel/files/paths';
import { failedWith } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { defineFileChange, stoppedOr } from './fileChange';
import { deletionUndo } from './recycleBin';

export const deleting = defineFileChange('files.delete', deletionSchema, (request: Deletion) => {
  const { folder, items, toBin } = request;
  const names = items.map(({ name }) => name);
  const name = nameOrCount(names);
  return {
    paths: names.map((one) => joinPath(folder, one)),
    title: msg('files.delete.title', { name }),
    confirm: {
      title: t('files.delete.question', { name }),
      message: t(items.some(({ isDir }) => isDir) ? 'files.delete.withContents' : 'files.delete.message', {
        names: someNames(names),
        folder: shown(folder),
        prospect: t(toBin ? 'files.delete.undoable' : 'files.delete.permanent'),
      }),
      action: t('common.delete'),
      destructive: true,
    },
    run: (panel, job) => deleteEntries(panel, request, job),
    done: (result) => stoppedOr(result, msg('files.delete.done', { name })),
    long: true,
    cancellable: items.length > 1,
    undo: (outcome) =>
      outcome.kind === 'done' && outcome.result.binned ? deletionUndo.with(outcome.result.binned) : undefined,
    offer: (outcome) =>
      toBin && outcome.kind === 'failed' && failedWith(outcome.error, 'diskFull', 'noSpace', 'noInodes')
        ? { label: t('files.bin.purge'), change: withoutBin(request) }
        : undefined,
  };
});

const withoutBin = (request: Deletion): Change => deleting.change({ ...request, toBin: false });

type Deletable = Pick<FileEntry, 'path' | 'isDir'> & { linkTarget?: string | null };

/** For entries of one folder. */
export const deletion = (entries: [Deletable, ...Deletable[]], hasRecycleBin: boolean) =>
  deleting.change({
    folder: parentOf(entries[0].path),
    items: entries.map(({ path, isDir, linkTarget }) => ({
      name: nameOf(path),
      isDir: isDir && !linkTarget,
    })),
    toBin: hasRecycleBin,
  });
