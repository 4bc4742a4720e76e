import { msg, t } from '../../locales';
import { deleteBackupRow } from '../../panel/backups/backup';
import type { Changed } from '../../panel/client/writeAndVerify';
import { emptyLog } from '../../panel/disks/freeing';
import type { ReviewedFile } from '../../panel/disks/review';
import { afterFreeing, type Scan, type UsageEntry } from '../../panel/disks/scan';
import { shown } from '../../panel/files/names';
import { nameOf } from '../../panel/files/paths';
import type { Change } from '../../runtime/change';
import { formatBytes } from '../../utils/sizes';
import { deletion } from '../files/deletions';
import { queryKeys } from '../queryKeys';
import { pathTarget } from '../targets';

const wordsFor = ({ path, bytes }: UsageEntry) => ({
  name: shown(nameOf(path)),
  path: shown(path),
  size: formatBytes(bytes),
});

/** Takes what a change frees out of the scans, which spares the disk a new one. */
const freeing = <Result extends Changed>(
  entry: UsageEntry,
  how: 'deleted' | 'emptied',
  change: Change<Result>,
): Change<Result> => ({
  ...change,
  update(result, patch) {
    change.update?.(result, patch);
    if (result.verified && !result.stopped)
      patch<Scan>(queryKeys.diskScans, (scan) => afterFreeing(scan, entry, how));
  },
});

export function logEmptying(entry: UsageEntry) {
  const words = wordsFor(entry);
  return freeing(entry, 'emptied', {
    touches: [pathTarget(entry.path)],
    title: msg('disks.emptyLog.title', words),
    confirm: {
      title: t('disks.emptyLog.question', words),
      message: t('disks.emptyLog.message', words),
      action: t('disks.emptyLog.action'),
      destructive: true,
    },
    run: (panel, job) => emptyLog(panel, entry.path, job),
    done: ({ freedBytes }) => msg('disks.emptyLog.done', { name: words.name, size: formatBytes(freedBytes) }),
    refresh: [queryKeys.files, queryKeys.logs],
  });
}

export function entryDeletion(entry: UsageEntry, toBin: boolean): Change {
  const change: Change = deletion([entry], toBin);
  if (!toBin) return freeing(entry, 'deleted', change);
  return freeing(entry, 'deleted', {
    ...change,
    confirm: change.confirm && {
      ...change.confirm,
      message: `${change.confirm.message}\n\n${t('disks.freesNothing')}`,
    },
    async run(panel, job) {
      const result = await change.run(panel, job);
      return { ...result, warnings: [...(result.warnings ?? []), msg('disks.freesNothing')] };
    },
  });
}

/** Through the panel where it lists the backup, so that no row is left without its file. */
export function backupFileDeletion({ entry, row, isNewest }: ReviewedFile): Change {
  if (!row || row.ownerId === 0 || row.isInCloud) return entryDeletion(entry, false);
  const words = wordsFor(entry);
  return freeing(entry, 'deleted', {
    touches: [pathTarget(row.path), `backup:${row.id}`],
    title: msg('disks.backups.delete', words),
    confirm: {
      title: t('disks.backups.question'),
      message: t(isNewest ? 'disks.backups.messageIfNewest' : 'disks.backups.message', words),
      action: t('disks.deletePermanently'),
      destructive: true,
    },
    run: (panel) => deleteBackupRow(panel, row),
    done: () => msg('disks.backups.deleted', words),
    refresh: [queryKeys.backups, queryKeys.files],
  });
}
