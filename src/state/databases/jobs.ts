import { t } from '../../locales';
import { RestoreFailure, type Restored } from '../../panel/databases/restore/outcome';
import {
  RESTORE_TRAIL,
  restoreTrail,
  safestRestore,
  type RestoreRequest,
  type RestoreTrail,
} from '../../panel/databases/restore/request';
import { restore, resumeRestore } from '../../panel/databases/restore/restore';
import type { JobTools } from '../../panel/databases/serverJob';
import {
  BACKUP_TRAIL,
  backUp,
  backupTrail,
  resumeBackup,
  type BackedUp,
  type JobDatabase,
} from '../../panel/databases/takeBackup';
import type { Change, Ending, Resumer } from '../../runtime/change';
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

function remedyAfter(ending: Ending<Restored>): RestoreFailure['remedy'] {
  if (ending.kind === 'done') return ending.result;
  return ending.kind === 'failed' && ending.error instanceof RestoreFailure ? ending.error.remedy : {};
}

export function retryAfter({ source }: Pick<RestoreRequest, 'source'>, ending: Ending<Restored>) {
  const { retry } = remedyAfter(ending);
  return retry === 'panel' && 'file' in source ? undefined : retry;
}

/** How a restore is reported, whether it is watched from its start or found again later. */
function restoreReport(tools: JobTools, { database, label, stage }: Omit<RestoreTrail, 'id'>) {
  const named = { name: database.name, source: label };
  return {
    target: databaseTarget(database),
    title: t('databases.restore.title', named),
    done: ({ remarks }: Restored) => [t('databases.restore.done', named), ...remarks].join('\n'),
    refresh: [queryKeys.databases],
    long: true,
    offer(ending: Ending<Restored>): { label: string; change: Change } | undefined {
      const { undo } = remedyAfter(ending);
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
    offer(ending) {
      const retry = retryAfter(request, ending);
      if (retry)
        return {
          label: t(`databases.restore.${retry}.action`),
          change: restoration(tools, { ...request, way: retry }),
        };
      return report.offer(ending);
    },
  };
}

export const databaseRestore = (tools: JobTools, database: JobDatabase, source: RestoreRequest['source']) =>
  restoration(tools, safestRestore(database, source));

export const databaseResumers: Resumer[] = [
  {
    kind: BACKUP_TRAIL,
    resume(data, tools): Change<BackedUp> {
      const trail = backupTrail.parse(data);
      return {
        ...databaseBackup(tools, trail.database),
        run: (panel, job) => resumeBackup(panel, tools, job, trail),
      };
    },
  },
  {
    kind: RESTORE_TRAIL,
    resume(data, tools): Change<Restored> {
      const trail = restoreTrail.parse(data);
      return { ...restoreReport(tools, trail), run: (panel, job) => resumeRestore(panel, job, trail) };
    },
  },
];
