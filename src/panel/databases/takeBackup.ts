import { z } from 'zod';

import { msg, t } from '../../locales';
import { listBackupRows, type BackupRow } from '../backups/backupRows';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import type { Changed } from '../client/writeAndVerify';
import { markBackup } from './backups';
import { reached, wasInterrupted, type JobReport } from './jobReport';
import { removeJob } from '../system/shellJob';
import { checkFile, type JobTools } from './serverJob';

export const BACKUP_CHECKPOINT = 'database-backup';
/** A backup goes on after its call is cut, and its row appears only at the end. */
const lateRow = { attempts: 30, intervalMs: 2000 };

export const jobDatabase = z.object({ id: z.number(), name: z.string(), isRemote: z.boolean() });
export type JobDatabase = z.infer<typeof jobDatabase>;

export const backupCheckpoint = z.object({ id: z.string(), database: jobDatabase, lastRowId: z.number() });
type BackupCheckpoint = z.infer<typeof backupCheckpoint>;

export interface BackedUp extends Changed {
  row: BackupRow;
  tables: number;
  /** False where the file is whole but MySQL could not be asked how many tables there should be. */
  isCompared: boolean;
}

export const lastRowIdOf = async (panel: Panel, database: JobDatabase) =>
  (await listBackupRows(panel, 'database', database.id))[0]?.id ?? 0;

const findNewRow = async (panel: Panel, { database, lastRowId }: BackupCheckpoint) =>
  (await listBackupRows(panel, 'database', database.id)).find(
    (row) => row.id > lastRowId && !row.path.includes('/crontab_backup/'),
  );

async function awaitLateRow(panel: Panel, job: Job, checkpoint: BackupCheckpoint) {
  job.step(msg('databases.backUp.waiting'));
  const row = await panel.poll(() => findNewRow(panel, checkpoint), lateRow);
  if (row) return row;
  throw new PanelError('unknown', msg('databases.backUp.cannotTell', { name: checkpoint.database.name }));
}

/** Goes by the list whatever the reply: BaoTa calls a good backup failed if the database has a view. */
async function makeRow(panel: Panel, job: Job, checkpoint: BackupCheckpoint) {
  job.step(msg('databases.backUp.dumping'));
  let failure = new PanelError('no-effect', msg('databases.backUp.noRow'));
  try {
    await panel.write('/database?action=ToBackup', { id: checkpoint.database.id }, { pace: 'long' });
  } catch (error) {
    if (hasCode(error, 'unknown')) return awaitLateRow(panel, job, checkpoint);
    if (!hasCode(error, 'rejected')) throw error;
    failure = error;
  }
  const row = await findNewRow(panel, checkpoint);
  if (!row) throw failure;
  return row;
}

function flawIn(report: JobReport, { isRemote }: JobDatabase) {
  const { file, liveTables, errors } = report;
  if (!file?.isComplete || !reached(report, 'connect')) return t('databases.backUp.cut');
  if (isRemote) return null;
  if (errors.some((error) => error.startsWith('ERROR 1049'))) return t('databases.backUp.notInMysql');
  if (liveTables === undefined || liveTables === file.tables) return null;
  return t('databases.backUp.lacksTables', { found: file.tables, count: liveTables });
}

async function checkRow(
  panel: Panel,
  tools: JobTools,
  job: Job,
  { id, database }: BackupCheckpoint,
  row: BackupRow,
): Promise<BackedUp> {
  job.refresh();
  const checkId = `${id}/${tools.crypto.uuid()}`;
  const report = await checkFile(panel, tools, job, checkId, { database: database.name, file: row.path });
  if (!report || wasInterrupted(report)) return { verified: false, row, tables: 0, isCompared: false };

  const flaw = flawIn(report, database);
  if (flaw) {
    await markBackup(panel, row, 'failedCheck');
    throw new PanelError('failed', msg('databases.backUp.unsound', { name: database.name, flaw }));
  }
  const isCompared = !database.isRemote && report.liveTables !== undefined;
  return { verified: true, row, tables: report.file?.tables ?? 0, isCompared };
}

/** The panel's backup, then a check of its file in a subfolder of the job `checkpoint.id`. */
export const makeCheckedBackup = async (
  panel: Panel,
  tools: JobTools,
  job: Job,
  checkpoint: BackupCheckpoint,
) => checkRow(panel, tools, job, checkpoint, await makeRow(panel, job, checkpoint));

export async function backUp(panel: Panel, tools: JobTools, job: Job, database: JobDatabase) {
  const lastRowId = await lastRowIdOf(panel, database);
  const checkpoint = backupCheckpoint.parse({ id: tools.crypto.uuid(), database, lastRowId });
  await job.saveCheckpoint(BACKUP_CHECKPOINT, checkpoint);
  return makeCheckedBackup(panel, tools, job, checkpoint).finally(() => removeJob(panel, checkpoint.id));
}

export async function resumeBackup(panel: Panel, tools: JobTools, job: Job, checkpoint: BackupCheckpoint) {
  const row = await awaitLateRow(panel, job, checkpoint);
  return checkRow(panel, tools, job, checkpoint, row).finally(() => removeJob(panel, checkpoint.id));
}
