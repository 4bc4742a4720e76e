import { z } from 'zod';

import type { Panel } from '../client/panel';
import { batchResult, batchSchema, defineFileJob, runFileJob, type FileJob } from './jobs';
import { joinPath } from './paths';
import { binSelectionSchema } from './recycleBin';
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
  result: batchSchema.extend({ binned: binSelectionSchema.nullable() }),
});

/** `binned` is what Undo can bring back. */
export async function deleteEntries(panel: Panel, deletion: Deletion, job: FileJob) {
  const paths = deletion.items.map(({ name }) => joinPath(deletion.folder, name));
  refuseSystemFolders(paths);
  const reply = await runFileJob(panel, deleteJob, deletion, job);
  return { ...batchResult(reply), removedPaths: paths.slice(0, reply.done), binned: reply.binned };
}
