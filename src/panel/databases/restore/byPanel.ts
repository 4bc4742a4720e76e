import { z } from 'zod';

import { msg, t } from '../../../locales';
import { formatExact } from '../../../utils/times';
import { hasCode, nullIfAbsent } from '../../client/errors';
import { numeric, text } from '../../client/fields';
import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import { readTablePage } from '../../client/table';
import { serverClock } from '../../system/clock';
import { lastRowIdOf, makeCheckedBackup } from '../takeBackup';
import { markBackup } from '../backups';
import type { JobTools } from '../serverJob';
import { cannotTell, halfDone, unchanged, type Restored } from './outcome';
import type { RestoreCheckpoint } from './request';

const logRow = z.object({ id: numeric, log: text });

const recentLog = async (panel: Panel, { database }: RestoreCheckpoint) =>
  (await readTablePage(panel, { table: 'logs', search: database.name }, logRow, 1)).rows;

/** Takes the backup that stands in for a safety copy. */
export async function preparePanelRestore(
  panel: Panel,
  tools: JobTools,
  job: Job,
  checkpoint: RestoreCheckpoint,
): Promise<RestoreCheckpoint> {
  const lastRowId = await lastRowIdOf(panel, checkpoint.database);
  const { row } = await makeCheckedBackup(panel, tools, job, { ...checkpoint, lastRowId });
  const [log, { zone }] = await Promise.all([
    recentLog(panel, checkpoint).catch(nullIfAbsent),
    serverClock(panel),
    markBackup(panel, row, 'beforeRestore'),
  ]);
  const label = t('databases.source.backup', { time: formatExact(row.madeAt, zone) });
  return {
    ...checkpoint,
    stage: 'panel',
    undo: { label, path: row.path },
    lastLogId: log ? (log[0]?.id ?? 0) : undefined,
  };
}

/** The panel's restore goes on after its call is cut, and leaves only a row in the operation log. */
export async function findPanelRestore(panel: Panel, checkpoint: RestoreCheckpoint): Promise<Restored> {
  const { database, lastLogId, undo } = checkpoint;
  if (lastLogId === undefined) throw cannotTell(checkpoint);
  const endings = [`Successfully imported database [${database.name}]`, `导入数据库[${database.name}]成功`];
  const rows = await recentLog(panel, checkpoint);
  const hasEnded = rows.some(({ id, log }) => id > lastLogId && endings.some((words) => log.includes(words)));
  if (!hasEnded) throw cannotTell(checkpoint);
  return { verified: false, undo };
}

/** Never more than accepted: the panel reports success after errors, and nothing can be read back. */
export async function runPanelRestore(
  panel: Panel,
  job: Job,
  checkpoint: RestoreCheckpoint,
  file: string,
): Promise<Restored> {
  job.step(msg('databases.job.steps.import'));
  try {
    // Classic on every edition: `/v2` passes the text of an error to a root shell.
    await panel.write(
      '/database?action=InputSql',
      { name: checkpoint.database.name, file },
      { pace: 'long' },
    );
  } catch (error) {
    if (hasCode(error, 'unknown')) return findPanelRestore(panel, checkpoint);
    if (hasCode(error, 'unsupported')) throw unchanged(checkpoint, error.message);
    throw hasCode(error, 'rejected') ? halfDone(checkpoint, error.message) : error;
  }
  return { verified: false, undo: checkpoint.undo };
}
