import { z } from 'zod';

import { msg, type Message } from '../../../locales';
import type { Panel } from '../../client/panel';
import { defineJob, helperRead, type ReadOptions } from '../../helper';
import type { DatabaseRef } from '../list';
import {
  adaptationSchema,
  names,
  objectCountsSchema,
  referenceTo,
  waySchema,
  type Adaptation,
} from './schemas';
import { databaseErrors, naming } from './wording';

const restorePlanSchema = z.object({ way: waySchema, replicas: names });
export type RestorePlan = z.infer<typeof restorePlanSchema>;

const importPlanSchema = restorePlanSchema.extend({
  file: z.object({
    /** The import runs only if the file is still the one that was read. */
    fingerprint: z.string(),
    sizeBytes: z.number(),
    sqlBytes: z.number(),
    format: z.enum(['sql', 'gzip', 'bzip2', 'xz', 'zip', 'tar']),
    tool: z.string().nullable(),
    serverVersion: z.string().nullable(),
    /** The database that it was made from, if that has another name. */
    sourceName: z.string().nullable(),
    isComplete: z.boolean(),
    statements: z.number(),
    tables: names,
    counts: objectCountsSchema,
    replacedTables: names,
    /** The live tables that the file lacks. */
    otherTables: names,
    adaptations: z.array(adaptationSchema),
  }),
});
export type ImportPlan = z.infer<typeof importPlanSchema>;

const planJob = <Plan>(result: z.ZodType<Plan>) =>
  defineJob({ name: 'databases.plan', result, errors: databaseErrors });

export const planRestore = (panel: Panel, database: DatabaseRef) =>
  helperRead(panel, planJob(restorePlanSchema), { database: referenceTo(database) });

/** Reads the file through, and changes nothing. */
export const planImport = (panel: Panel, database: DatabaseRef, path: string, options?: ReadOptions) =>
  helperRead(panel, planJob(importPlanSchema), { database: referenceTo(database), path }, options);

export const describeAdaptation = ({ kind, from, to }: Adaptation) =>
  msg(`databaseJobs.adaptations.${kind}`, { from, to: to ?? '' });

/** What the user must know before confirming. */
export function planWarnings(plan: RestorePlan | ImportPlan): Message[] {
  return [
    ...(plan.way === 'swap' ? [] : [msg(`databaseJobs.plan.${plan.way}`)]),
    ...('file' in plan && !plan.file.isComplete ? [msg('databaseJobs.errors.fileIncomplete')] : []),
    ...naming('replicas', plan.way === 'swap' ? plan.replicas : []),
  ];
}
