import { msg } from '../../locales';
import { backUpDatabase, backupJob, type BackedUp } from '../../panel/databases/jobs/backup';
import type { DatabaseRef } from '../../panel/databases/list';
import { reattach, type Ticket } from '../../panel/helper';
import type { Change } from '../../runtime/change';
import { formatBytes } from '../../utils/sizes';
import { helperResumer } from '../helperResumer';
import { queryKeys } from '../queryKeys';
import { databaseTarget } from '../targets';
import { databaseOrderSchema } from './restoreParts';

const KIND = 'database-dump';

export const databaseBackup = ({ id, name }: DatabaseRef, ticket?: Ticket): Change<BackedUp> => ({
  touches: [databaseTarget({ name })],
  title: msg('backups.backUp.title', { name }),
  steps: [msg('databaseJobs.steps.dumping')],
  run: (panel, job) =>
    ticket
      ? reattach(panel, backupJob, ticket, job)
      : backUpDatabase(panel, job, { id, name }, { checkpoint: { kind: KIND, data: { id, name } } }),
  done: ({ tables, sizeBytes }) =>
    msg('databases.backedUp', { name, count: tables, size: formatBytes(sizeBytes) }),
  refresh: [queryKeys.backups],
  long: true,
  cancellable: true,
});

export const databaseBackupResumer = helperResumer(KIND, databaseOrderSchema.shape.database, databaseBackup);
