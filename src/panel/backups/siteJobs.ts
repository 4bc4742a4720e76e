import { z } from 'zod';

import { msg } from '../../locales';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { backedUpSchema } from '../databases/jobs/backup';
import { restoredSchema } from '../databases/jobs/restore';
import { databaseErrors, databaseSteps } from '../databases/jobs/wording';
import { fileErrors } from '../files/jobs';
import {
  defineJob,
  describeFailure,
  failureSchema,
  helperRead,
  helperWrite,
  valuesOf,
  type ErrorWording,
} from '../helper';

export interface SiteRef {
  id: number;
  name: string;
}

const ownCodes = [
  'siteGone',
  'systemRoot',
  'copyGone',
  'lacksDatabase',
  'notSiteArchive',
  'unpackFailed',
] as const;

const errors: ErrorWording = {
  databaseLeftOut: ({ name, cause }) =>
    msg('backups.site.databaseLeftOut', {
      name: String(name),
      cause: describeFailure(failureSchema.parse(cause), errors),
    }),
  ...fileErrors,
  ...databaseErrors,
  ...Object.fromEntries(
    ownCodes.map((code) => [
      code,
      (data: Record<string, unknown>) => msg(`backups.errors.${code}`, valuesOf(data)),
    ]),
  ),
};

const databaseRef = z.object({ id: z.number(), name: z.string() });

const siteCopy = z.object({
  key: z.string(),
  madeAt: z.number(),
  filesPath: z.string().nullable(),
  sizeBytes: z.number().nullable(),
  dump: z.object({ path: z.string(), sizeBytes: z.number(), database: databaseRef }).nullable(),
});

export const siteBackupJob = defineJob({
  name: 'backups.back_up_site',
  result: z.object({
    path: z.string(),
    sizeBytes: z.number(),
    dumps: z.array(backedUpSchema),
    failures: z.array(z.object({ name: z.string(), cause: failureSchema })),
  }),
  steps: { ...databaseSteps, packing: () => msg('backups.steps.packing') },
  errors: { ...errors, fileChanged: fileErrors.fileChanged },
});

export const siteRestoreJob = defineJob({
  name: 'backups.restore_site',
  result: z.object({
    hasFiles: z.boolean(),
    filesFailure: failureSchema.nullable(),
    leftAlone: z.array(z.string()),
    flattenedLinks: z.array(z.string()),
    isPhpUp: z.boolean(),
    oldPrograms: z.array(z.string()),
    database: restoredSchema.nullable(),
    copy: siteCopy.nullable(),
  }),
  steps: {
    ...databaseSteps,
    unpacking: () => msg('backups.steps.unpacking'),
    copying: () => msg('backups.steps.unpacking'),
  },
  errors,
});

const inspection = defineJob({
  name: 'backups.inspect_site',
  result: z.object({
    sizeBytes: z.number().nullable(),
    freeBytes: z.number(),
    sharedWith: z.array(z.string()),
    leftAlone: z.array(z.string()),
  }),
  errors,
});

const copyList = defineJob({
  name: 'backups.list_site_copies',
  result: z.array(siteCopy.extend({ expiresAt: z.number().nullable() })),
  errors,
});

const copyRemoval = defineJob({ name: 'backups.remove_site_copy', result: z.object({}), errors });

/** `measures` goes through every file, which can take a while. */
export const inspectSite = (panel: Panel, { id, name }: SiteRef, measures: boolean, signal?: AbortSignal) =>
  helperRead(panel, inspection, { site: { id, name }, measures }, { signal });

export const readSiteCopies = (panel: Panel, { id, name }: SiteRef) =>
  helperRead(panel, copyList, { site: { id, name } });

export const removeSiteCopy = (panel: Panel, job: Job, { id, name }: SiteRef, key: string) =>
  helperWrite(panel, copyRemoval, { site: { id, name }, key }, job);
