import { z } from 'zod';

import { msg, t } from '../../locales';
import { RestoreFailure, type Restored } from '../../panel/databases/restore/outcome';
import {
  RESTORE_CHECKPOINT,
  restoreCheckpoint,
  safestRestore,
  serverSource,
  type RestoreCheckpoint,
  type RestoreRequest,
} from '../../panel/databases/restore/request';
import { restore, resumeRestore } from '../../panel/databases/restore/restore';
import type { JobTools } from '../../panel/databases/serverJob';
import {
  backUp,
  BACKUP_CHECKPOINT,
  backupCheckpoint,
  jobDatabase,
  resumeBackup,
  type BackedUp,
  type JobDatabase,
} from '../../panel/databases/takeBackup';
import { statPath } from '../../panel/files/listing';
import type { Change, ChangeResult, Resumer } from '../../runtime/change';
import { defineUndo } from '../../runtime/undo';
import { formatBytes } from '../../utils/sizes';
import { queryKeys } from '../queryKeys';
import { databaseTarget } from '../targets';

export function databaseBackup(tools: JobTools, database: JobDatabase): Change<BackedUp> {
  const { name } = database;
  return {
    touches: [databaseTarget(database)],
    title: msg('databases.backUp.title', { name }),
    run: (panel, job) => backUp(panel, tools, job, database),
    done: ({ row, tables, isCompared }) =>
      msg(isCompared ? 'databases.backUp.done' : 'databases.backUp.doneUncompared', {
        name,
        count: tables,
        size: formatBytes(row.sizeBytes),
      }),
    refresh: [queryKeys.databases],
    long: true,
  };
}

function remedyAfter(outcome: ChangeResult<Restored>): RestoreFailure['remedy'] {
  if (outcome.kind === 'done') return outcome.result;
  return outcome.kind === 'failed' && outcome.error instanceof RestoreFailure ? outcome.error.remedy : {};
}

export function retryAfter({ source }: Pick<RestoreRequest, 'source'>, outcome: ChangeResult<Restored>) {
  const { retry } = remedyAfter(outcome);
  return retry === 'panel' && 'file' in source ? undefined : retry;
}

/** How a restore is reported, whether it is watched from its start or found again later. */
function restoreReport({ database, label, stage }: Omit<RestoreCheckpoint, 'id'>) {
  const named = { name: database.name, source: label };
  return {
    touches: [databaseTarget(database)],
    title: msg('databases.restore.title', named),
    done: () => msg('databases.restore.done', named),
    refresh: [queryKeys.databases],
    long: true,
    undo(outcome: ChangeResult<Restored>) {
      const { undo } = remedyAfter(outcome);
      const way = stage === 'panel' ? 'panel' : 'safe';
      return undo && restoreUndo.with({ database, source: undo, way });
    },
  };
}

function restoration(tools: JobTools, request: RestoreRequest): Change<Restored> {
  const { database, source, way } = request;
  const named = { name: database.name, source: source.label };
  const report = restoreReport({
    database,
    label: source.label,
    stage: way === 'panel' ? 'panel' : 'job',
  });

  return {
    ...report,
    confirm: {
      title: t(`databases.restore.${way}.question`, named),
      message: `${t('databases.restore.effect', named)}\n\n${t(`databases.restore.${way}.message`)}`,
      action: t(`databases.restore.${way}.action`),
      destructive: true,
      typedName: database.name,
    },
    cancellable: 'file' in source,
    run: (panel, job) => restore(panel, tools, job, request),
    offer(outcome) {
      const retry = retryAfter(request, outcome);
      if (retry)
        return {
          label: t(`databases.restore.${retry}.action`),
          change: restoration(tools, { ...request, way: retry }),
        };
      return undefined;
    },
  };
}

export const databaseRestore = (tools: JobTools, database: JobDatabase, source: RestoreRequest['source']) =>
  restoration(tools, safestRestore(database, source));

export const databaseResumers: Resumer[] = [
  {
    kind: BACKUP_CHECKPOINT,
    resume(data, tools): Change<BackedUp> {
      const checkpoint = backupCheckpoint.parse(data);
      return {
        ...databaseBackup(tools, checkpoint.database),
        run: (panel, job) => resumeBackup(panel, tools, job, checkpoint),
      };
    },
  },
  {
    kind: RESTORE_CHECKPOINT,
    resume(data): Change<Restored> {
      const checkpoint = restoreCheckpoint.parse(data);
      return {
        ...restoreReport(checkpoint),
        run: (panel, job) => resumeRestore(panel, job, checkpoint),
      };
    },
  },
];

export const restoreUndo = defineUndo({
  kind: 'script-restore',
  schema: z.object({ database: jobDatabase, source: serverSource, way: z.enum(['safe', 'panel']) }),
  change: (request, tools): Change => restoration(tools, request),
  isPossible: async (panel, { source }) => (await statPath(panel, source.path)) !== null,
});
