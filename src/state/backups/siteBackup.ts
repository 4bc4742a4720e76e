import { z } from 'zod';

import { msg } from '../../locales';
import { siteBackupJob } from '../../panel/backups/siteJobs';
import { reportSiteBackup } from '../../panel/backups/siteOutcomes';
import { helperWrite, reattach, type Ticket } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { databaseTarget, siteBackupTarget } from '../targets';

const KIND = 'site-archive';

const orderSchema = z.object({
  site: z.object({ id: z.number(), name: z.string(), label: z.string() }),
  databases: z.array(z.object({ name: z.string() })),
});

export function siteBackup(
  order: z.infer<typeof orderSchema>,
  ticket?: Ticket,
): Change<ReturnType<typeof reportSiteBackup>> {
  const { id, name, label } = order.site;
  const checkpoint = { kind: KIND, data: orderSchema.parse(order) };
  return {
    touches: [siteBackupTarget({ id }), ...order.databases.map(databaseTarget)],
    title: msg('backups.backUp.title', { name: label }),
    steps: [
      ...(order.databases.length > 0 ? [msg('databaseJobs.steps.dumping')] : []),
      msg('backups.steps.packing'),
    ],
    run: (panel, job) =>
      (ticket
        ? reattach(panel, siteBackupJob, ticket, job)
        : helperWrite(panel, siteBackupJob, { site: { id, name } }, job, { checkpoint })
      ).then(reportSiteBackup),
    done: ({ hasDatabase, size }) =>
      msg(hasDatabase ? 'backups.site.backedUpWithDatabase' : 'backups.site.backedUp', { name: label, size }),
    refresh: [queryKeys.backups],
    long: true,
    cancellable: true,
  };
}

export const siteBackupResumer = helperResumer(KIND, orderSchema, siteBackup);
