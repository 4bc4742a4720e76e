import type { PickedFile } from '../../device/services';
import { msg, verbatim } from '../../locales';
import type { Changed } from '../../panel/client/writeAndVerify';
import type { ImportPlan } from '../../panel/databases/jobs/plan';
import type { DatabaseRef } from '../../panel/databases/list';
import { stageUpload } from '../../panel/files/upload';
import { knownSetup } from '../../panel/system/setup';
import type { Change } from '../../runtime/change';
import { onAbort } from '../../utils/onAbort';
import { databaseRestore } from './restore';

export interface ImportSource {
  name: string;
  /** Absent while it is being uploaded. */
  path?: string;
}

/** Into a private folder, so it changes nothing. Leaving the screen stops it. */
export const importUpload = (file: PickedFile, leaving: AbortSignal): Change<Changed & { path: string }> => ({
  touches: [`upload:${file.uri}`],
  title: msg('databases.import.upload', { name: file.name }),
  async run(panel, job) {
    const either = new AbortController();
    for (const signal of [job.signal, leaving]) onAbort(signal, () => either.abort());
    const { backupPath } = await knownSetup(panel);
    return {
      verified: true,
      path: await stageUpload(panel, file, backupPath, { ...job, signal: either.signal }),
    };
  },
  done: () => verbatim(file.name),
  refresh: [],
  quiet: true,
  unlisted: true,
  long: true,
  cancellable: true,
});

export const databaseImport = (
  database: DatabaseRef,
  { name, path }: Required<ImportSource>,
  { way, file }: ImportPlan,
  keepsOtherTables: boolean,
) =>
  databaseRestore({
    database,
    path,
    way,
    sourceName: verbatim(name),
    import: { fingerprint: file.fingerprint, keepsOtherTables },
    // The screen has said so.
    acceptsIncomplete: !file.isComplete,
  });
