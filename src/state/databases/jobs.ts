import { t } from '../../locales';
import { RestoreFailure, type Restored } from '../../panel/databases/restore/outcome';
import {
  RESTORE_CHECKPOINT,
  restoreCheckpoint,
  safestRestore,
  type RestoreRequest,
  type RestoreCheckpoint,
} from '../../panel/databases/restore/request';
import { restore, resumeRestore } from '../../panel/databases/restore/restore';
import type { JobTools } from '../../panel/databases/serverJob';
import {
  BACKUP_CHECKPOINT,
  backUp,
  backupCheckpoint,
  resumeBackup,
  type BackedUp,
  type JobDatabase,
} from '../../panel/databases/takeBackup';
import type { Change, ChangeResult, Resumer } from '../../runtime/change';
import { formatBytes } from '../../utils/sizes';
import { queryKeys } from '../queryKeys';
import { databaseTarget } from './changes';

export function databaseBackup(tools: JobTools, database: JobDatabase): Change<BackedUp> {
  const { name } = database;
  return {
    target: databaseTarget(database),
    title: t('databases.backUp.title', { name }),
    run: (panel, job) => backUp(panel, tools, job, database),
    done: ({ row, tables, isCompared }) =>
      t(isCompared ? 'databases.backUp.done' : 'databases.backUp.doneUncompared', {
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
function restoreReport(tools: JobTools, { database, label, stage }: Omit<RestoreCheckpoint, 'id'>) {
  const named = { name: database.name, source: label };
  return {
    target: databaseTarget(database),
    title: t('databases.restore.title', named),
    done: ({ remarks }: Restored) => [t('databases.restore.done', named), ...remarks].join('\n'),
    refresh: [queryKeys.databases],
    long: true,
    offer(outcome: ChangeResult<Restored>): { label: string; change: Change } | undefined {
      const { undo } = remedyAfter(outcome);
      const way = stage === 'panel' ? 'panel' : 'safe';
      return undo && { label: t('common.undo'), change: restoration(tools, { database, source: undo, way }) };
    },
  };
}

function restoration(tools: JobTools, request: RestoreRequest): Change<Restored> {
  const { database, source, way } = request;
  const named = { name: database.name, source: source.label };
  const report = restoreReport(tools, {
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
      return report.offer(outcome);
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
    resume(data, tools): Change<Restored> {
      const checkpoint = restoreCheckpoint.parse(data);
      return {
        ...restoreReport(tools, checkpoint),
        run: (panel, job) => resumeRestore(panel, job, checkpoint),
      };
    },
  },
];
