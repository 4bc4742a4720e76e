import { z } from 'zod';

import { msg, t } from '../../locales';
import type { Job } from '../../panel/client/job';
import type { Panel } from '../../panel/client/panel';
import { restoreDatabase, restoreJob, type Restored } from '../../panel/databases/jobs/restore';
import { findDatabase } from '../../panel/databases/list';
import { statPath } from '../../panel/files/listing';
import { reattach, type Ticket } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { messageSchema } from '../../storage/activity';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { databaseTarget, pathTarget } from '../targets';
import { agreedWay, databaseOrderSchema, restoreSteps, retryOffer, undoConfirmation } from './restoreParts';

const KIND = 'database-swap';

const orderSchema = databaseOrderSchema.extend({
  path: z.string(),
  sourceName: messageSchema,
  import: z.object({ fingerprint: z.string(), keepsOtherTables: z.boolean() }).optional(),
});

type RestoreOrder = z.infer<typeof orderSchema>;

async function send(panel: Panel, job: Job, order: RestoreOrder) {
  const data = { ...orderSchema.parse(order), way: await agreedWay(panel, job, order) };
  const { sourceName: _sourceName, ...request } = data;
  return restoreDatabase(panel, job, request, { checkpoint: { kind: KIND, data } });
}

/** A restore or an import. Its dialog or screen has already asked for the name. */
export function databaseRestore(order: RestoreOrder, ticket?: Ticket): Change<Restored> {
  const { database, sourceName: source } = order;
  const { name } = database;
  return {
    touches: [databaseTarget(database), pathTarget(order.path)],
    title: msg(order.import ? 'databases.import.title' : 'backups.restore.title', { name }),
    steps: restoreSteps(order),
    async run(panel, job) {
      const restored = await (ticket ? reattach(panel, restoreJob, ticket, job) : send(panel, job, order));
      return { ...restored, details: [msg('backups.restore.from', { source }), ...restored.details] };
    },
    done({ stopped }) {
      if (stopped) return msg('databases.import.stopped', { name });
      return msg(order.import ? 'databases.import.done' : 'backups.restore.done', { name, source });
    },
    undo(outcome) {
      const copy = outcome.kind === 'done' && outcome.result.safetyCopy;
      return copy
        ? databaseRestoreUndo.with({ database: { id: database.id, name }, path: copy.path })
        : undefined;
    },
    offer: (outcome) => retryOffer(outcome, database, (remedy) => databaseRestore({ ...order, ...remedy })),
    refresh: [queryKeys.backups, queryKeys.databases],
    long: true,
    cancellable: true,
  };
}

export const databaseRestoreResumer = helperResumer(KIND, orderSchema, databaseRestore);

export const databaseRestoreUndo = defineUndo({
  kind: KIND,
  schema: orderSchema.pick({ database: true, path: true }),
  change: (order): Change => ({
    ...databaseRestore({ ...order, sourceName: msg('backups.source.lastSafetyCopy') }),
    confirm: undoConfirmation(order.database.name, t('backups.undo.database')),
    done: () => msg('backups.undo.done', { name: order.database.name }),
  }),
  async isPossible(panel, { database, path }) {
    const found = await Promise.all([statPath(panel, path), findDatabase(panel, database)]);
    return found.every(Boolean);
  },
});
