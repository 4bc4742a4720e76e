import { msg } from '../../locales';
import { MINUTE_MS } from '../../utils/durations';
import { isNamedAfter, type BackupRow } from '../backups/backupRows';
import type { BackupOwner } from '../backups/owner';
import { backupStatus, STILL_RUNNING_MS } from '../backups/status';
import type { Panel } from '../client/panel';
import type { LoggedRun, RunOutcome } from '../logs/entry';
import { parseTaskLog } from '../logs/taskRuns';
import { readTaskLog } from '../logs/textLogs';
import { serverClock, type ServerClock } from '../system/clock';
import { ALL_TARGETS, type Task } from './list';
import { nextRun } from './nextRuns';

const BACKUP_FILE = /(?:backed up to: |已备份到：)(\/.+)$/m;

export const isBackupTask = ({ type, ownBackup }: Task) =>
  type === 'site' || type === 'database' || !!ownBackup;

/** What a task's log says of its last run. None of the output is kept, since it can contain a secret. */
export async function readLoggedRun(panel: Panel, { id, target, schedule }: Task): Promise<LoggedRun> {
  const [log, clock] = await Promise.all([readTaskLog(panel, id), serverClock(panel)]);
  const entries = parseTaskLog(log, clock);
  const last = entries.at(-1);
  // A task for all sites or databases logs each of them as if it were a run.
  const parts = entries.filter(
    (entry) =>
      entry === last ||
      (target === ALL_TARGETS &&
        schedule &&
        entry.time !== null &&
        nextRun(schedule, clock.zone, entry.time) > (last?.time ?? Infinity)),
  );
  return {
    outcome: (parts.find(({ outcome }) => outcome?.kind === 'failed') ?? last)?.outcome ?? null,
    files: parts
      .filter(({ outcome }) => outcome?.kind !== 'failed')
      .flatMap(({ text }) => BACKUP_FILE.exec(text)?.[1] ?? []),
  };
}

export const mayBeRunning = ({ lastRunAt }: Task, { outcome }: LoggedRun, { aheadMs }: ServerClock) =>
  outcome?.kind === 'unfinished' && Date.now() + aheadMs - (lastRunAt ?? 0) < STILL_RUNNING_MS;

export function ownerOf({ type, target, ownBackup }: Task, rows: BackupRow[]): BackupOwner | undefined {
  if (ownBackup) return ownBackup;
  const row = rows.find(({ ownerKind, fileName }) => ownerKind === type && isNamedAfter(fileName, target));
  return row && { kind: row.ownerKind, id: row.ownerId, name: target };
}

/** How the last run ended; null where neither its log nor the backup list can tell. */
export function lastOutcome(
  task: Task,
  { outcome, files }: LoggedRun,
  rows: BackupRow[],
  clock: ServerClock,
): RunOutcome | null {
  if (outcome?.kind === 'failed') return outcome;
  // On a full disk, the panel logs a complete backup and leaves an empty file.
  if (rows.some(({ path, hasFailed }) => hasFailed && files.includes(path)))
    return { kind: 'failed', reason: msg('tasks.outcome.emptyFile') };
  if (outcome?.kind === 'succeeded') return outcome;

  const owner = ownerOf(task, rows);
  const status = owner && backupStatus({ rows, tasks: [task], ...clock }, owner);
  if (status?.fault === 'failed' && status.task)
    return { kind: 'failed', reason: msg('tasks.outcome.noBackup') };
  const endedWithBackup = status?.usable.some(
    ({ madeAt }) => Math.abs(madeAt - (task.lastRunAt ?? 0)) < MINUTE_MS,
  );
  return outcome ?? (endedWithBackup ? { kind: 'succeeded' } : null);
}
