import { z } from 'zod';

import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import { defineJob, helperWrite, type WriteOptions } from '../../helper';
import type { DatabaseRef } from '../list';
import { dumpFileSchema, names, referenceTo } from './schemas';
import { databaseErrors, databaseSteps, naming } from './wording';

export const backedUpSchema = dumpFileSchema
  .extend({ id: z.number(), tables: z.number(), omitted: names })
  .transform((backup) => ({ ...backup, verified: true, warnings: naming('omitted', backup.omitted) }));
export type BackedUp = z.infer<typeof backedUpSchema>;

export const backupJob = defineJob({
  name: 'databases.backup',
  result: backedUpSchema,
  steps: databaseSteps,
  errors: databaseErrors,
});

export const backUpDatabase = (panel: Panel, job: Job, database: DatabaseRef, options?: WriteOptions) =>
  helperWrite(panel, backupJob, { database: referenceTo(database) }, job, options);
