import type { Zone } from 'luxon';

import { HOUR_MS, MINUTE_MS } from '../../utils/durations';
import { nameOf } from '../files/paths';
import type { LoggedRun } from '../logs/entry';
import { ALL_TARGETS, type Task } from '../tasks/list';
import { nextRun } from '../tasks/nextRuns';
import { isNamedAfter, isUsable, type BackupRow } from './backupRows';
import type { BackupOwner } from './owner';

/** A run that has written to its log this recently may still be at work. */
export const STILL_RUNNING_MS = 30 * MINUTE_MS;
/** A task for all sites can end this long after it made the first backup. */
const LONGEST_RUN_MS = 6 * HOUR_MS;

export interface BackupFacts {
  rows: BackupRow[];
  tasks: Task[];
  zone: Zone;
  /** How far the server's clock is ahead of the phone's. */
  aheadMs: number;
  /** By task id. */
  loggedRuns?: Record<number, LoggedRun | null>;
}

export interface BackupStatus {
  /** Newest first. */
  usable: BackupRow[];
  /** `failed`: the last try left nothing usable. `overdue`: a task did not run at its time. */
  fault: 'missing' | 'failed' | 'overdue' | null;
  /** The task that failed or is overdue. */
  task?: Task;
}

/** Whether the task exists for this site or database alone, and so is switched and deleted with it. */
export const isTaskOf = ({ type, target, ownBackup }: Task, { kind, id, name }: BackupOwner) =>
  ownBackup ? ownBackup.kind === kind && ownBackup.id === id : type === kind && target === name;

/** Also true of a task for all sites or databases, and of our task for a database's site. */
export const covers = (task: Task, owner: BackupOwner) =>
  isTaskOf(task, owner) ||
  (task.type === owner.kind && task.target === ALL_TARGETS) ||
  (task.ownBackup?.kind === 'site' && task.ownBackup.id === owner.siteId);

/** A task for all sites or databases can succeed for one and skip another. */
const madeBackup = (task: Task, run: LoggedRun, { name }: BackupOwner) =>
  task.ownBackup
    ? run.outcome?.kind === 'succeeded'
    : run.files.some((path) => isNamedAfter(nameOf(path), name));

function faultOf({ schedule, lastRunAt }: Task, newestAt: number, zone: Zone, now: number) {
  if (!schedule || lastRunAt === null || now - lastRunAt < STILL_RUNNING_MS) return null;
  const dueAt = nextRun(schedule, zone, newestAt);
  if (lastRunAt >= Math.min(dueAt, newestAt + LONGEST_RUN_MS)) return 'failed';
  return now - dueAt > STILL_RUNNING_MS ? 'overdue' : null;
}

/** Which backups of a site or database are usable, and whether the last is missing, failed or overdue. */
export function backupStatus(
  { rows, tasks, zone, aheadMs, loggedRuns }: BackupFacts,
  owner: BackupOwner,
  now = Date.now() + aheadMs,
): BackupStatus {
  const own = rows
    .filter(({ ownerKind, ownerId }) => ownerKind === owner.kind && ownerId === owner.id)
    .sort((one, other) => other.madeAt - one.madeAt);
  const usable = own.filter(isUsable);
  if (own[0]?.hasFailed) return { usable, fault: 'failed' };
  // Not `failed`, since the panel's task also leaves nothing for a database that has no tables yet.
  if (!usable[0]) return { usable, fault: 'missing' };

  for (const task of tasks.filter((one) => one.enabled && covers(one, owner))) {
    const run = loggedRuns?.[task.id];
    const loggedAt = (run && madeBackup(task, run, owner) && task.lastRunAt) || 0;
    const fault = faultOf(task, Math.max(usable[0].madeAt, loggedAt), zone, now);
    if (fault) return { usable, fault, task };
  }
  return { usable, fault: null };
}
