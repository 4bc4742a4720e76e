import { DateTime } from 'luxon';

import { t } from '../../../locales';
import { formatExact } from '../../../utils/times';
import { hasCode } from '../../client/errors';
import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import { serverClock } from '../../system/clock';
import { safetyFolder } from '../backups';
import { followJob, hasScript, startJob, uploadScript, type JobTools } from '../serverJob';
import { cannotTell, outcomeOf, unchanged } from './outcome';
import type { RestoreCheckpoint, ServerSource } from './request';

async function planSafetyCopy(
  panel: Panel,
  { id, database: { name } }: RestoreCheckpoint,
): Promise<ServerSource> {
  const { zone } = await serverClock(panel);
  const now = DateTime.local({ zone, locale: 'en-US' });
  return {
    label: t('databases.source.safetyCopy', { time: formatExact(now.toMillis(), zone) }),
    path: `${safetyFolder(name)}/${name}_${now.toFormat('yyyyMMdd_HHmmss')}_${id.slice(0, 4)}.sql.gz`,
  };
}

export async function prepareJob(
  panel: Panel,
  tools: JobTools,
  checkpoint: RestoreCheckpoint,
  takesCopy: boolean,
): Promise<RestoreCheckpoint> {
  const [undo] = await Promise.all([
    takesCopy ? planSafetyCopy(panel, checkpoint) : undefined,
    uploadScript(panel, tools, checkpoint.id),
  ]);
  return { ...checkpoint, stage: 'job', undo };
}

export async function runJob(panel: Panel, job: Job, checkpoint: RestoreCheckpoint, file: string) {
  const { id, database, undo } = checkpoint;
  try {
    await startJob(panel, id, { mode: 'restore', database: database.name, file, safetyCopy: undo?.path });
  } catch (error) {
    throw hasCode(error, 'rejected', 'unsupported', 'invalid')
      ? unchanged(checkpoint, error.message, 'panel')
      : error;
  }
  return outcomeOf(checkpoint, await followJob(panel, id, job));
}

export async function findJob(panel: Panel, job: Job, checkpoint: RestoreCheckpoint) {
  // With its folder gone, a job that ended long ago looks like one that never started.
  if (!(await hasScript(panel, checkpoint.id))) throw cannotTell(checkpoint);
  return outcomeOf(checkpoint, await followJob(panel, checkpoint.id, job));
}
