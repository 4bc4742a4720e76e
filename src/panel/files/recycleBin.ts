import { z } from 'zod';

import { msg, t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Confirmation } from '../client/job';
import type { Panel } from '../client/panel';
import { failureSchema, HelperError, helperRead } from '../helper';
import { placedRowSchema } from './entries';
import { batchResult, batchShape, defineFileJob, runFileJob, type FileJob } from './jobs';
import { nameOrCount, someNames } from './names';
import { nameOf } from './paths';

/** The newest are listed. A search covers all. */
export const MOST_BIN_ITEMS = 2000;

/** `id` is its name in the bin, and `path` where it came from. */
export const binnedSchema = z.object({ id: z.string(), path: z.string() });
export type Binned = z.infer<typeof binnedSchema>;

const itemSchema = binnedSchema
  .extend({ isDir: z.boolean(), sizeBytes: z.number(), deletedAt: z.number() })
  .transform((item) => ({ ...item, name: nameOf(item.path) }));
export type BinItem = z.infer<typeof itemSchema>;

const listJob = defineFileJob({
  name: 'files.list_bin',
  result: z.object({ isOn: z.boolean(), total: z.number(), items: z.array(itemSchema) }),
});

const restoreJob = defineFileJob({
  name: 'files.restore',
  result: z.object({ ...batchShape(placedRowSchema), taken: z.array(binnedSchema) }),
});

const purgeJob = defineFileJob({
  name: 'files.purge',
  result: z.object({ count: z.number(), total: z.number(), stop: failureSchema.nullable() }),
});

/** Newest first, and without deleted databases. The panel's own list leaves out many names. */
export const readBin = (panel: Panel, search = '') =>
  helperRead(panel, listJob, { search, most: MOST_BIN_ITEMS });
export type Bin = Awaited<ReturnType<typeof readBin>>;

const namesOf = (items: Binned[]) => items.map(({ path }) => nameOf(path));

const displacing = (taken: Binned[]): Confirmation => ({
  title: t('files.replace.question', { name: nameOrCount(namesOf(taken)) }),
  message: t('files.bin.nameTaken', { names: someNames(namesOf(taken)) }),
  action: t('files.replace.action'),
  destructive: true,
});

/** Restores all that it can, and then asks about those whose names have been taken since. */
export async function restoreItems(panel: Panel, items: Binned[], job: FileJob) {
  const send = (some: Binned[], replace: boolean) =>
    runFileJob(panel, restoreJob, { ids: some.map(({ id }) => id), replace }, job);

  const first = await send(items, false);
  let last: typeof first = { ...first, done: [] };
  if (first.taken.length > 0 && !first.stop && (await job.confirm(displacing(first.taken)))) {
    last = await send(first.taken, true).catch((error: unknown) => {
      if (first.done.length === 0 || !(error instanceof HelperError) || error.code === 'unknown') throw error;
      return { done: [], taken: [], stop: error.failure };
    });
  }

  const entries = [...first.done, ...last.done];
  const { stop, taken } = last;
  const gone = stop ? 0 : items.length - entries.length - taken.length;
  if (entries.length === 0) {
    throw taken.length > 0
      ? new PanelError('cancelled')
      : new PanelError('failed', msg('files.bin.gone', { count: gone }));
  }
  const result = batchResult(stop, entries.length, items.length);
  if (gone > 0) result.warnings.push(msg('files.bin.gone', { count: gone }));
  if (taken.length > 0)
    result.warnings.push(msg('files.bin.stillBinned', { names: someNames(namesOf(taken)) }));
  return { ...result, entries };
}

/** Without `items`, it empties the bin. */
export async function purge(panel: Panel, items: Binned[] | null, job: FileJob) {
  const ids = items && items.map(({ id }) => id);
  const { count, total, stop } = await runFileJob(panel, purgeJob, { ids }, job);
  return batchResult(stop, count, total);
}
