import { z } from 'zod';

import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import { defineJob, helperRead, helperWrite } from '../../helper';
import type { DatabaseRef } from '../list';
import { dumpFileSchema, referenceTo } from './schemas';

/** `isRemote` matters once the database's row has gone: release 1.0's copies belong to a local namesake. */
type Owner = DatabaseRef & { isRemote?: boolean };

const ownerOf = (database: Owner) => ({ ...referenceTo(database), isRemote: Boolean(database.isRemote) });

const safetyCopySchema = dumpFileSchema.extend({
  /** Null while it is among the newest five, and for one that release 1.0 made. */
  expiresAt: z.number().nullable(),
});
export type SafetyCopy = z.infer<typeof safetyCopySchema>;

const listJob = defineJob({ name: 'databases.copies', result: z.array(safetyCopySchema) });

/** Newest first. The server removes those that have expired. */
export const listSafetyCopies = (panel: Panel, database: Owner) =>
  helperRead(panel, listJob, { database: ownerOf(database) });

const removeJob = defineJob({
  name: 'databases.remove_copies',
  result: z.object({ removed: z.number() }).transform((result) => ({ ...result, verified: true })),
});

/** Without `paths`, removes them all. */
export const removeSafetyCopies = (panel: Panel, job: Job, database: Owner, paths?: string[]) =>
  helperWrite(panel, removeJob, { database: ownerOf(database), paths }, job);
