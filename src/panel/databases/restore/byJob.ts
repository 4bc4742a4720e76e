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
import type { RestoreTrail, ServerSource } from './request';

async function planSafetyCopy(panel: Panel, { id, database: { name } }: RestoreTrail): Promise<ServerSource> {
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
  trail: RestoreTrail,
  takesCopy: boolean,
): Promise<RestoreTrail> {
  const [undo] = await Promise.all([
    takesCopy ? planSafetyCopy(panel, trail) : undefined,
    uploadScript(panel, tools, trail.id),
  ]);
  return { ...trail, stage: 'job', undo };
}

export async function runJob(panel: Panel, job: Job, trail: RestoreTrail, file: string) {
  const { id, database, undo } = trail;
  try {
    await startJob(panel, id, { mode: 'restore', database: database.name, file, safetyCopy: undo?.path });
  } catch (error) {
    throw hasCode(error, 'rejected', 'unsupported', 'invalid')
      ? unchanged(trail, error.message, 'panel')
      : error;
  }
  return outcomeOf(trail, await followJob(panel, id, job));
}

export async function findJob(panel: Panel, job: Job, trail: RestoreTrail) {
  // With its folder gone, a job that ended long ago looks like one that never started.
  if (!(await hasScript(panel, trail.id))) throw cannotTell(trail);
  return outcomeOf(trail, await followJob(panel, trail.id, job));
}
