import { z } from 'zod';

import { msg, t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Confirmation } from '../client/job';
import type { Panel } from '../client/panel';
import { HelperError, helperRead } from '../helper';
import { placedRowSchema } from './entries';
import { batchResult, batchSchema, defineFileJob, runFileJob, type FileJob } from './jobs';
import { nameOrCount, someNames } from './names';
import { nameOf } from './paths';

/** The newest are listed. A search covers all. */
export const MOST_BIN_ITEMS = 2000;

/**
 * What one delete put in the bin, in a size that does not grow with it: the item that came from `path`, or
 * the `count` items from that folder, deleted between two times.
 */
export const binSelectionSchema = z.object({
  path: z.string(),
  count: z.number(),
  from: z.number(),
  to: z.number(),
});
export type BinSelection = z.infer<typeof binSelectionSchema>;

const itemSchema = z
  .object({ path: z.string(), isDir: z.boolean(), sizeBytes: z.number(), deletedAt: z.number() })
  .transform((item) => ({ ...item, name: nameOf(item.path) }));
export type BinItem = z.infer<typeof itemSchema>;

export const selectionOf = ({ path, deletedAt }: BinItem): BinSelection => ({
  path,
  count: 1,
  from: deletedAt,
  to: deletedAt,
});

const listJob = defineFileJob({
  name: 'files.list_bin',
  result: z.object({ isOn: z.boolean(), total: z.number(), items: z.array(itemSchema) }),
});

const restoreJob = defineFileJob({
  name: 'files.restore',
  result: batchSchema.extend({ rows: z.array(placedRowSchema), taken: z.array(z.string()) }),
});

const purgeJob = defineFileJob({ name: 'files.purge', result: batchSchema });

/** Newest first, and without deleted databases. The panel's own list leaves out many names. */
export const readBin = (panel: Panel, search = '') =>
  helperRead(panel, listJob, { selection: null, search, most: MOST_BIN_ITEMS });
export type Bin = Awaited<ReturnType<typeof readBin>>;

export const isAnyInBin = async (panel: Panel, selection: BinSelection) =>
  (await helperRead(panel, listJob, { selection, search: '', most: 0 })).total > 0;

const displacing = (names: string[]): Confirmation => ({
  title: t('files.replace.question', { name: nameOrCount(names) }),
  message: t('files.bin.nameTaken', { names: someNames(names) }),
  action: t('files.replace.action'),
  destructive: true,
});

/** Restores all that it can, and then asks about those whose names have been taken since. */
export async function restoreItems(panel: Panel, selection: BinSelection, job: FileJob) {
  const send = (replace: boolean) => runFileJob(panel, restoreJob, { selection, replace }, job);

  let { done, stop, rows, taken } = await send(false);
  if (taken.length > 0 && !stop && (await job.confirm(displacing(taken)))) {
    try {
      const rest = await send(true);
      [done, stop, rows, taken] = [done + rest.done, rest.stop, [...rows, ...rest.rows], []];
    } catch (error) {
      if (done === 0 || !(error instanceof HelperError) || error.code === 'unknown') throw error;
      stop = error.failure;
    }
  }

  const goneCount = stop ? 0 : selection.count - done - taken.length;
  const gone = msg('files.bin.gone', { count: goneCount });
  if (done === 0) throw taken.length > 0 ? new PanelError('cancelled') : new PanelError('failed', gone);
  const result = batchResult({ done, total: selection.count, stop });
  if (goneCount > 0) result.warnings.push(gone);
  if (taken.length > 0) result.warnings.push(msg('files.bin.stillBinned', { names: someNames(taken) }));
  return { ...result, entries: rows };
}

/** Without a selection, it empties the bin. */
export const purge = async (panel: Panel, selection: BinSelection | null, job: FileJob) =>
  batchResult(await runFileJob(panel, purgeJob, { selection }, job));
