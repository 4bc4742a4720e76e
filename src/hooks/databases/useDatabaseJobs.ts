import { phoneSource, type ServerSource } from '../../panel/databases/restore/request';
import type { JobDatabase } from '../../panel/databases/takeBackup';
import { useServices } from '../app/useRuntime';
import { useToast } from '../app/useToast';
import { useStartChange } from '../panel/useChanges';
import { databaseBackup, databaseRestore, retryAfter } from '../../state/databases/jobs';

export function useDatabaseJobs() {
  const services = useServices();
  const start = useStartChange();
  const toast = useToast();

  async function pickAndImport(database: JobDatabase) {
    const file = await services.files.pick();
    if (!file) return;
    let isStillNeeded = false;
    try {
      const source = phoneSource(file);
      const outcome = await start(databaseRestore(services, database, source));
      isStillNeeded = retryAfter({ source }, outcome) !== undefined;
    } finally {
      if (!isStillNeeded) services.files.discard(file.uri);
    }
  }

  return {
    backUp: (database: JobDatabase) => start(databaseBackup(services, database)),
    restore: (database: JobDatabase, source: ServerSource) =>
      start(databaseRestore(services, database, source)),
    importFile: (database: JobDatabase) => pickAndImport(database).catch(toast.failure),
  };
}
