import { z } from 'zod';

import type { Panel } from '../client/panel';
import { batchResult, batchShape, defineFileJob, runFileJob, type FileJob } from './jobs';
import { joinPath } from './paths';
import { refuseSystemFolders } from './systemFolders';

export const deletionSchema = z.object({
  folder: z.string(),
  items: z.array(z.object({ name: z.string(), isDir: z.boolean() })),
  /** What the user was told, which holds even if the bin has been switched off since. */
  toBin: z.boolean(),
});
export type Deletion = z.infer<typeof deletionSchema>;

const deleteJob = defineFileJob({
  name: 'files.delete',
  result: z.object(batchShape(z.string().nullable())),
});

/** `binned` is what Undo can bring back. */
export async function deleteEntries(panel: Panel, deletion: Deletion, job: FileJob) {
  const paths = deletion.items.map(({ name }) => joinPath(deletion.folder, name));
  refuseSystemFolders(paths);
  const { done: ids, stop } = await runFileJob(panel, deleteJob, deletion, job);
  const removedPaths = paths.slice(0, ids.length);
  const binned = removedPaths.flatMap((path, index) => (ids[index] ? { id: ids[index], path } : []));
  return { ...batchResult(stop, ids.length, paths.length), removedPaths, binned };
}
