import { msg, type Message } from '../../locales';
import { databaseOwner } from '../backups/owner';
import { isTaskOf } from '../backups/status';
import { hasCode, nullIfAbsent, PanelError, reasonOf } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { deleteTask } from '../tasks/control';
import { listTasks } from '../tasks/list';
import { backUpDatabase } from './jobs/backup';
import { listSafetyCopies, removeSafetyCopies } from './jobs/safetyCopies';
import { listAllDatabases, type Database } from './list';
import { deleteDatabase } from './manage';

/** What goes with a database: its backup tasks, and the number of its safety copies. */
export async function readDependants(panel: Panel, database: Database) {
  const [tasks, copies, databases] = await Promise.all([
    listTasks(panel),
    listSafetyCopies(panel, database).catch(nullIfAbsent),
    listAllDatabases(panel),
  ]);
  // The panel's task goes by the name, and so may be a namesake's.
  const hasNamesake = databases.some(({ id, name }) => name === database.name && id !== database.id);
  return {
    tasks: tasks.filter(
      (task) => isTaskOf(task, databaseOwner(database)) && (task.ownBackup || !hasNamesake),
    ),
    copies: copies?.length ?? 0,
  };
}

export type Dependants = Awaited<ReturnType<typeof readDependants>>;

export class LastBackupFailure extends PanelError {}

const takeLastBackup = (panel: Panel, job: Job, database: Database) =>
  backUpDatabase(panel, job, database).catch((error: unknown) => {
    if (hasCode(error, 'cancelled', 'no-access')) throw error;
    const values = { name: database.name, cause: reasonOf(error) };
    throw new LastBackupFailure('failed', msg('databases.delete.noLastBackup', values));
  });

async function removeDependants(panel: Panel, job: Job, database: Database, { tasks, copies }: Dependants) {
  const details: Message[] = [];
  const warnings: Message[] = [];
  const report = (what: Message, removal: Promise<unknown>) =>
    removal.then(
      () => details.push(msg('databases.delete.removed', { what })),
      (error: unknown) => warnings.push(msg('databases.delete.notRemoved', { what, cause: reasonOf(error) })),
    );
  for (const { id, name } of tasks)
    await report(msg('databases.delete.task', { name }), deleteTask(panel, id));
  if (copies > 0)
    await report(msg('databases.delete.copies', { count: copies }), removeSafetyCopies(panel, job, database));
  return { details, warnings };
}

/** Takes a last backup, deletes the database, and then what depends on it. */
export async function removeDatabase(
  panel: Panel,
  job: Job,
  database: Database,
  dependants: Dependants,
  backsUp = true,
) {
  const backup = backsUp ? await takeLastBackup(panel, job, database) : undefined;
  job.commit();
  job.step(msg('databases.delete.step'));
  const { verified } = await deleteDatabase(panel, database);
  // While the database may still be there, it keeps its task and its copies.
  const { details, warnings } = await removeDependants(
    panel,
    job,
    database,
    verified ? dependants : { tasks: [], copies: 0 },
  );
  return {
    verified,
    keptFile: backup?.path,
    warnings: [...(backup?.warnings ?? []), ...warnings],
    details: backup ? [msg('databases.delete.lastBackup', { path: backup.path }), ...details] : details,
  };
}
