import { z } from 'zod';

import { isOlderThan, type Edition } from '../client/edition';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { defineJob, helperWrite } from '../helper';
import { LOGS_FOLDER } from './configFiles';
import type { SiteRef } from './sites';

export const keepsOwnLogs = (edition: Edition) => edition.family === 'baota' && !isOlderThan(edition, '11.8');

/** With `shop.test`, the panel deletes every log whose name starts the same way, such as `shop.test.au`'s. */
export function namesLosingLogs({ edition }: Pick<Panel, 'edition'>, site: SiteRef, others: SiteRef[]) {
  const deleted = keepsOwnLogs(edition) ? `${site.name}-` : site.name;
  return others.map(({ name }) => name).filter((name) => name.startsWith(deleted));
}

const keeping = defineJob({ name: 'sites.keep_logs', result: z.object({}) });
const returning = defineJob({ name: 'sites.return_logs', result: z.object({}) });

export const keepLogs = (panel: Panel, { id }: SiteRef, prefixes: string[], job: Job) =>
  helperWrite(panel, keeping, { folder: LOGS_FOLDER, id, prefixes }, job);

export const returnLogs = (panel: Panel, { id }: SiteRef, job: Job) =>
  helperWrite(panel, returning, { folder: LOGS_FOLDER, id }, job);
