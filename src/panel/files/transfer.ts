import { z } from 'zod';

import { msg, t } from '../../locales';
import { agreeOrCancel, type Confirmation } from '../client/job';
import type { Panel } from '../client/panel';
import { entryIn, rowSchema } from './entries';
import {
  batchResult,
  batchSchema,
  defineFileJob,
  keptUserIni,
  nameErrors,
  runFileJob,
  type FileJob,
} from './jobs';
import { askingAboutLinks } from './linkedFolders';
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

/** Undo stores each name on the phone, where Android allows an app's records 6 MB in all. */
const MOST_MOVED_BACK = 2000;

/** Items are given by their index, so that the answer stays small. */
const transferJob = defineFileJob({
  name: 'files.transfer',
  result: batchSchema.extend({
    taken: z.array(z.object({ index: z.number(), isDir: z.boolean() })),
    gone: z.array(z.number()),
    entries: z.array(rowSchema),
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
  const send = (replace: Set<number>) =>
    askingAboutLinks(job, (linkTargets) =>
      runFileJob(
        panel,
        transferJob,
        { skipMissing: false, ...transfer, replace: [...replace], linkTargets },
        job,
      ),
    );

  const agreed = new Set<number>();
  let reply = await send(agreed);
  while (reply.taken.length > 0 && reply.done === 0) {
    const existing = reply.taken.map(({ index, isDir }) => ({ name: items[index]?.newName ?? '', isDir }));
    await agreeOrCancel(job, replacing(to, existing));
    for (const { index } of reply.taken) agreed.add(index);
    reply = await send(agreed);
  }

  const moved = reply.gone.flatMap((index) => items[index] ?? []);
  for (const { name, newName } of moved) announceMove(panel, joinPath(from, name), joinPath(to, newName));
  const back = moved.map(({ name, newName }) => ({ name: newName, newName: name }));
  const canMoveBack = reply.taken.length === 0 && back.length > 0 && back.length <= MOST_MOVED_BACK;

  const result = batchResult(reply);
  const missing = items.length - reply.total;
  result.warnings.push(...keptUserIni(reply.kept));
  if (missing > 0) result.warnings.push(msg('files.move.missing', { count: missing, folder: shown(from) }));
  return {
    ...result,
    entries: reply.entries.map((row) => entryIn(to, row)),
    removedPaths: moved.map(({ name }) => joinPath(from, name)),
    reversal: canMoveBack ? { way, from: to, to: from, items: back, skipMissing: true } : undefined,
  };
}
