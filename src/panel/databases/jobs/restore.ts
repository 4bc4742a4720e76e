import { z } from 'zod';

import { msg } from '../../../locales';
import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import {
  defineJob,
  describeFailure,
  failedWith,
  failureSchema,
  helperWrite,
  type WriteOptions,
} from '../../helper';
import type { DatabaseRef } from '../list';
import { describeAdaptation } from './plan';
import { adaptationSchema, dumpFileSchema, names, referenceTo, waySchema, type Way } from './schemas';
import { databaseErrors, databaseSteps, naming } from './wording';

export interface RestoreRequest {
  database: DatabaseRef;
  path: string;
  /** As planned and confirmed. The job takes no other. */
  way: Way;
  /** For any file but one of this database's backups or safety copies. */
  import?: { fingerprint: string; keepsOtherTables: boolean };
  skipsSafetyCopy?: boolean;
  acceptsIncomplete?: boolean;
}

export const restoredSchema = z
  .object({
    way: waySchema,
    tables: z.number(),
    removedTables: names,
    keptTables: names,
    keptTriggers: names,
    droppedTriggers: names,
    skippedObjects: names,
    adaptations: z.array(adaptationSchema),
    safetyCopy: dumpFileSchema.nullable(),
    /** The database that holds the old tables, where their safety copy failed after the swap. */
    setAside: z.string().nullable(),
    /** The file ran in part on the live database. */
    failure: failureSchema.nullable(),
  })
  .transform((result) => ({
    ...result,
    verified: true,
    stopped: result.failure !== null,
    warnings: [
      ...(result.failure
        ? [describeFailure(result.failure, databaseErrors), msg('databaseJobs.result.ranInPart')]
        : []),
      ...(result.setAside ? [msg('databaseJobs.result.setAside', { name: result.setAside })] : []),
      ...naming('droppedTriggers', result.droppedTriggers),
      ...naming('skippedObjects', result.skippedObjects),
    ],
    details: [
      ...naming('removedTables', result.removedTables),
      ...naming('keptTables', result.keptTables),
      ...naming('keptTriggers', result.keptTriggers),
      ...result.adaptations.map(describeAdaptation),
    ],
  }));
export type Restored = z.infer<typeof restoredSchema>;

export const restoreJob = defineJob({
  name: 'databases.restore',
  result: restoredSchema,
  steps: databaseSteps,
  errors: databaseErrors,
});

/** Also imports, and undoes either. If it fails with the code `failed`, nothing has changed. */
export const restoreDatabase = (panel: Panel, job: Job, request: RestoreRequest, options?: WriteOptions) =>
  helperWrite(panel, restoreJob, { ...request, database: referenceTo(request.database) }, job, options);

/** The flag with which the user can choose to send the same request again. */
export function remedyFor(error: unknown) {
  if (failedWith(error, 'safetyCopyFailed')) return 'skipsSafetyCopy';
  const mayBeIncomplete = failedWith(error, 'fileIncomplete') || failedWith(error, 'partialBackup');
  return mayBeIncomplete ? 'acceptsIncomplete' : undefined;
}
