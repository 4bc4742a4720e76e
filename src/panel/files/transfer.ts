import { z } from 'zod';

import { msg, t } from '../../locales';
import { agreeOrCancel, type Confirmation } from '../client/job';
import type { Panel } from '../client/panel';
import { entryIn, rowSchema } from './entries';
import {
  batchResult,
  batchShape,
  defineFileJob,
  keptUserIni,
  nameErrors,
  runFileJob,
  type FileJob,
} from './jobs';
import { announceMove } from './moves';
import { nameOrCount, shown, someNames } from './names';
import { joinPath } from './paths';
import { refuseSystemFolders } from './systemFolders';

/** A copy or move of some entries of one folder. A rename is a move within it. */
export const transferSchema = z.object({
  way: z.enum(['copy', 'move']),
  from: z.string(),
  to: z.string(),
  items: z.array(z.object({ name: z.string(), newName: z.string() })),
  /** For Undo, which puts back whatever is still there. */
  skipMissing: z.boolean().optional(),
});
export type Transfer = z.infer<typeof transferSchema>;

const transferJob = defineFileJob({
  name: 'files.transfer',
  result: z.object({
    ...batchShape(
      z.object({ name: z.string(), isLeft: z.boolean(), replaced: z.boolean(), entry: rowSchema }),
    ),
    taken: z.array(rowSchema),
    kept: z.array(z.string()),
  }),
  errors: nameErrors,
});

export function replacing(folder: string, existing: { name: string; isDir: boolean }[]): Confirmation {
  const names = existing.map(({ name }) => name);
  return {
    title: t('files.replace.question', { name: nameOrCount(names) }),
    message: t(existing.some(({ isDir }) => isDir) ? 'files.replace.merge' : 'files.replace.message', {
      folder: shown(folder),
      names: someNames(names),
    }),
    action: t('files.replace.action'),
    destructive: true,
  };
}

/** Asks before it overwrites or merges. `reversal` moves back what was moved, unless that replaced anything. */
export async function transferEntries(panel: Panel, transfer: Transfer, job: FileJob) {
  const { way, from, to, items } = transfer;
  if (way === 'move') refuseSystemFolders(items.map(({ name }) => joinPath(from, name)));
  const send = (replace: string[]) =>
    runFileJob(panel, transferJob, { skipMissing: false, ...transfer, replace }, job);

  let reply = await send([]);
  while (reply.taken.length > 0) {
    await agreeOrCancel(job, replacing(to, reply.taken));
    reply = await send(reply.taken.map(({ name }) => name));
  }

  const { done, stop, kept } = reply;
  const moved = done.filter(({ isLeft }) => !isLeft);
  for (const { name, entry } of moved) announceMove(panel, joinPath(from, name), joinPath(to, entry.name));
  const result = batchResult(stop, done.length, items.length);
  const missing = stop ? 0 : items.length - done.length;
  const back = done.map(({ name, entry }) => ({ name: entry.name, newName: name }));
  const reversal: Transfer = { way, from: to, to: from, items: back, skipMissing: true };
  return {
    ...result,
    warnings: [
      ...result.warnings,
      ...keptUserIni(kept),
      ...(missing > 0 ? [msg('files.move.missing', { count: missing, folder: shown(from) })] : []),
    ],
    entries: done.map(({ entry }) => entryIn(to, entry)),
    removedPaths: moved.map(({ name }) => joinPath(from, name)),
    reversal: way === 'move' && !done.some(({ replaced }) => replaced) ? reversal : undefined,
  };
}
