import { z } from 'zod';

import { msg } from '../../../locales';
import { formatBytes } from '../../../utils/sizes';
import { PanelError } from '../../client/errors';
import type { LocalFile } from '../../files/upload';
import { jobDatabase, type JobDatabase } from '../takeBackup';
import { isShellSafe } from '../serverJob';

export const RESTORE_CHECKPOINT = 'database-restore';
const LARGEST_IMPORT_BYTES = 2 * 1024 ** 3;

/** `label` names it inside a sentence, as in "the backup of 5 Jan 2027 03:00:02". */
export const serverSource = z.object({
  label: z.string(),
  path: z.string(),
  isUnsound: z.boolean().optional(),
});
export type ServerSource = z.infer<typeof serverSource>;

export interface PhoneSource {
  label: string;
  file: LocalFile;
  /** Ours, so that the file's own name never reaches a shell. */
  uploadName: string;
}

/** `panel` is the panel's own restore of one of its backups, for where our job cannot run. */
export type RestoreWay = 'safe' | 'withoutSafety' | 'panel';

export interface RestoreRequest {
  database: JobDatabase;
  source: ServerSource | PhoneSource;
  way: RestoreWay;
}

export const restoreCheckpoint = z.object({
  id: z.string(),
  database: jobDatabase,
  label: z.string(),
  /** Nothing that changes the database has been sent while it is `preparing`. */
  stage: z.enum(['preparing', 'job', 'panel']),
  undo: serverSource.optional(),
  lastLogId: z.number().optional(),
});
export type RestoreCheckpoint = z.infer<typeof restoreCheckpoint>;

export function safestRestore(database: JobDatabase, source: RestoreRequest['source']): RestoreRequest {
  const canRunJob =
    !database.isRemote && isShellSafe(database.name) && ('file' in source || isShellSafe(source.path));
  // The panel would run it as root, free to write to any database, and can pass an error's text to a shell.
  if (!canRunJob && 'file' in source)
    throw new PanelError('invalid', msg('databases.import.refused.needsJob', { name: database.name }));
  return { database, source, way: canRunJob ? 'safe' : 'panel' };
}

export function phoneSource(file: LocalFile & { name: string }): PhoneSource {
  const { name, sizeBytes } = file;
  const extension = /\.(sql|gz|zip)$/i.exec(name)?.[1]?.toLowerCase();
  const refusal = (key: 'tar' | 'kind' | 'empty' | 'large') =>
    new PanelError(
      'invalid',
      msg(`databases.import.refused.${key}`, { name, limit: formatBytes(LARGEST_IMPORT_BYTES) }),
    );

  if (/\.(tgz|tar( ?\(\d+\))?\.gz)$/i.test(name)) throw refusal('tar');
  if (!extension) throw refusal('kind');
  if (sizeBytes === 0) throw refusal('empty');
  if (sizeBytes > LARGEST_IMPORT_BYTES) throw refusal('large');
  return { label: name, file, uploadName: extension === 'sql' ? 'import.sql' : `import.sql.${extension}` };
}
