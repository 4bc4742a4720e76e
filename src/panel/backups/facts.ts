import { nullIfAbsent } from '../client/errors';
import type { Panel } from '../client/panel';
import { serverClock } from '../system/clock';
import { isBackupTask, ownerOf, readLoggedRun } from '../tasks/lastRun';
import { ALL_TARGETS, listTasks, type Task } from '../tasks/list';
import { dumpIdsIn, listAllBackupRows, type BackupRow } from './backupRows';
import type { BackupOwner } from './owner';
import { backupStatus, type BackupFacts } from './status';

function ownersOf(task: Task, rows: BackupRow[]): BackupOwner[] {
  if (task.target !== ALL_TARGETS) return [ownerOf(task, rows) ?? []].flat();
  const ofKind = rows.filter(({ ownerKind }) => ownerKind === task.type);
  const kindsById = new Map(ofKind.map((row) => [row.ownerId, row.ownerKind]));
  return [...kindsById].map(([id, kind]) => ({ kind, id, name: ALL_TARGETS }));
}

const hasLostDump = ({ kind, id }: BackupOwner, rows: BackupRow[]) =>
  rows
    .filter(({ ownerKind, ownerId }) => ownerKind === kind && ownerId === id)
    .flatMap(({ fileName }) => dumpIdsIn(fileName))
    .some((dumpId) => !rows.some((row) => row.id === dumpId && !row.isMissing));

const mayHaveFailed = (task: Task, facts: BackupFacts) =>
  ownersOf(task, facts.rows).some(
    (owner) =>
      backupStatus({ ...facts, tasks: [task] }, owner, Infinity).fault === 'failed' ||
      hasLostDump(owner, facts.rows),
  );

/** A run that has no backup either failed, or its backup was deleted. Only then is its log read. */
export async function readBackupFacts(panel: Panel): Promise<BackupFacts> {
  const [rows, tasks, { zone, aheadMs }] = await Promise.all([
    listAllBackupRows(panel),
    listTasks(panel),
    serverClock(panel),
  ]);
  const facts = { rows, tasks, zone, aheadMs };
  const runs = tasks
    .filter((task) => task.enabled && isBackupTask(task) && mayHaveFailed(task, facts))
    .map(async (task) => [task.id, await readLoggedRun(panel, task).catch(nullIfAbsent)] as const);
  return { ...facts, loggedRuns: Object.fromEntries(await Promise.all(runs)) };
}
