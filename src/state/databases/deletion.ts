import { msg, t } from '../../locales';
import type { Panel } from '../../panel/client/panel';
import {
  LastBackupFailure,
  readDependants,
  removeDatabase,
  type Dependants,
} from '../../panel/databases/deletion';
import type { Database } from '../../panel/databases/list';
import { listAllSites } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { databaseTarget, taskTarget } from '../targets';

export const dependantsQuery = (database: Database) => ({
  key: [...queryKeys.databases, 'dependants', database.id],
  async read(panel: Panel) {
    const [dependants, sites] = await Promise.all([
      readDependants(panel, database),
      database.siteId ? listAllSites(panel) : [],
    ]);
    return { ...dependants, siteLabel: sites.find(({ id }) => id === database.siteId)?.label };
  },
});

/** Its dialog has already named the dependants and asked for the name. */
export function databaseDeletion(database: Database, dependants: Dependants, backsUp = true): Change {
  const { name } = database;
  const deleting = msg('databases.delete.step');
  return {
    touches: [databaseTarget(database), ...dependants.tasks.map(taskTarget)],
    title: msg('databases.delete.title', { name }),
    steps: backsUp ? [msg('databaseJobs.steps.dumping'), deleting] : [deleting],
    run: (panel, job) => removeDatabase(panel, job, database, dependants, backsUp),
    done: () => msg(backsUp ? 'databases.delete.doneWithBackup' : 'databases.delete.done', { name }),
    offer(outcome) {
      if (outcome.kind !== 'failed' || !(outcome.error instanceof LastBackupFailure)) return undefined;
      const label = t('databases.delete.withoutBackup.action');
      const confirm = {
        title: t('databases.delete.withoutBackup.question', { name }),
        message: t('databases.delete.withoutBackup.message'),
        action: label,
        destructive: true,
        typedName: name,
      };
      return { label, change: { ...databaseDeletion(database, dependants, false), confirm } };
    },
    refresh: [queryKeys.databases, queryKeys.backups, queryKeys.tasks],
    long: true,
    cancellable: true,
  };
}
