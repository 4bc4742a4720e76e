import { z } from 'zod';

import { msg, t } from '../../locales';
import { readSiteCopies, siteRestoreJob } from '../../panel/backups/siteJobs';
import { concludeSiteRestore } from '../../panel/backups/siteOutcomes';
import type { Job } from '../../panel/client/job';
import type { Panel } from '../../panel/client/panel';
import { helperWrite, reattach, type Ticket } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { messageSchema } from '../../storage/activity';
import {
  agreedWay,
  databaseOrderSchema,
  restoreSteps,
  retryOffer,
  undoConfirmation,
} from '../databases/restoreParts';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { databaseTarget, pathTarget, siteBackupTarget, siteTarget } from '../targets';

const KIND = 'site-restore';

const orderSchema = z.object({
  site: z.object({ id: z.number(), name: z.string(), label: z.string(), path: z.string() }),
  /** An archive, or a safety copy. Undo `moves` that back, where a restore would copy it. */
  source: z.union([z.object({ path: z.string() }), z.object({ key: z.string(), moves: z.boolean() })]),
  sourceName: messageSchema,
  files: z.boolean(),
  database: databaseOrderSchema.extend({ path: z.string().nullable() }).nullable(),
});

export type SiteRestoreOrder = z.infer<typeof orderSchema>;
type Restored = Awaited<ReturnType<typeof concludeSiteRestore>>;

async function send(panel: Panel, job: Job, order: SiteRestoreOrder) {
  const database = order.database && { ...order.database, way: await agreedWay(panel, job, order.database) };
  const data = orderSchema.parse({ ...order, database });
  const { id, name } = order.site;
  const params = { site: { id, name }, source: data.source, files: data.files, database: data.database };
  return helperWrite(panel, siteRestoreJob, params, job, { checkpoint: { kind: KIND, data } });
}

export function siteRestore(order: SiteRestoreOrder, ticket?: Ticket): Change<Restored> {
  const { site, source, files, database } = order;
  const name = site.label;
  return {
    touches: [
      siteTarget(site),
      siteBackupTarget(site),
      ...(files ? [pathTarget(site.path)] : []),
      ...('path' in source ? [pathTarget(source.path)] : []),
      ...(database ? [databaseTarget(database.database)] : []),
    ],
    title: msg('backups.restore.title', { name }),
    input: source,
    steps: [
      ...(files ? [msg('backups.steps.unpacking')] : []),
      ...(database ? restoreSteps(database) : [msg('databaseJobs.steps.swapping')]),
      msg('backups.steps.checking'),
    ],
    async run(panel, job) {
      const ended = await (ticket ? reattach(panel, siteRestoreJob, ticket, job) : send(panel, job, order));
      const restored = await concludeSiteRestore(panel, job, site, ended);
      return {
        ...restored,
        details: [msg('backups.restore.from', { source: order.sourceName }), ...restored.details],
      };
    },
    done({ stopped, answer }) {
      const restored = msg(files && !stopped ? 'backups.restore.done' : 'backups.site.databaseRestored', {
        name,
      });
      return answer ? msg('backups.site.andAnswers', { restored, answer }) : restored;
    },
    undo(outcome) {
      const copy = outcome.kind === 'done' && outcome.result.copy;
      // Half an Undo would pair the old files with the restored database.
      if (!copy || (database && !copy.dump)) return undefined;
      return siteRestoreUndo.with(
        orderSchema.parse({
          site,
          source: { key: copy.key, moves: true },
          sourceName: msg('backups.source.lastSafetyCopy'),
          files: copy.filesPath !== null,
          database: copy.dump,
        }),
      );
    },
    offer: (outcome) =>
      database
        ? retryOffer(outcome, database.database, (remedy) =>
            siteRestore({ ...order, database: { ...database, ...remedy } }),
          )
        : undefined,
    refresh: [queryKeys.backups, queryKeys.sites, queryKeys.databases, queryKeys.files, queryKeys.undo],
    long: true,
    cancellable: true,
  };
}

export const siteRestoreResumer = helperResumer(KIND, orderSchema, siteRestore);

export const siteRestoreUndo = defineUndo({
  kind: KIND,
  schema: orderSchema,
  change: (order): Change => ({
    ...siteRestore(order),
    confirm: {
      ...undoConfirmation(order.site.label, t('backups.undo.site')),
      typedName: order.database?.database.name ?? order.site.label,
    },
  }),
  async isPossible(panel, { site, source, files, database }) {
    const copy = (await readSiteCopies(panel, site)).find(({ key }) => 'key' in source && key === source.key);
    return copy !== undefined && (!files || copy.filesPath !== null) && (!database || copy.dump !== null);
  },
});
