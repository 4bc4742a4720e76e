import { msg, t } from '../../../locales';
import { errorMessage } from '../../../utils/errorMessage';
import { hasCode, PanelError } from '../../client/errors';
import type { Job } from '../../client/job';
import type { Panel } from '../../client/panel';
import { uploadFile } from '../../files/upload';
import { jobFolder, removeJob } from '../../system/shellJob';
import { refuseNamesake } from '../list';
import type { JobTools } from '../serverJob';
import { findJob, prepareJob, runJob } from './byJob';
import { findPanelRestore, preparePanelRestore, runPanelRestore } from './byPanel';
import { checkAhead } from './checkAhead';
import { cannotTell, RestoreFailure, unchanged, type Restored } from './outcome';
import {
  RESTORE_CHECKPOINT,
  restoreCheckpoint,
  type RestoreRequest,
  type RestoreCheckpoint,
} from './request';

async function refuseWhatPanelMisreads(panel: Panel, { database, source }: RestoreRequest) {
  if ('path' in source && !/^\/[\p{L}\p{N}._/-]+$/u.test(source.path)) {
    throw new PanelError('invalid', msg('databases.job.unsafe', { word: source.path }));
  }
  await refuseNamesake(panel, database);
}

/** Everything before the call that changes the database. */
async function prepare(
  panel: Panel,
  tools: JobTools,
  job: Job,
  request: RestoreRequest,
  checkpoint: RestoreCheckpoint,
) {
  const { source, way } = request;
  if (way === 'panel') await refuseWhatPanelMisreads(panel, request);
  await job.saveCheckpoint(RESTORE_CHECKPOINT, checkpoint);

  const file = 'path' in source ? source.path : `${jobFolder(checkpoint.id)}/${source.uploadName}`;
  if ('file' in source) await uploadFile(panel, source.file, file, job);
  await checkAhead(panel, tools, job, request, { id: checkpoint.id, file });

  job.step(msg('databases.job.steps.lock'));
  const ready = await (way === 'panel'
    ? preparePanelRestore(panel, tools, job, checkpoint)
    : prepareJob(panel, tools, checkpoint, way === 'safe'));
  job.commit();
  await job.saveCheckpoint(RESTORE_CHECKPOINT, ready);
  return { ready, file };
}

/** Clears the job's folder away only once the outcome is known: until then, the work may still need it. */
async function concluded(panel: Panel, checkpoint: RestoreCheckpoint, work: Promise<Restored>) {
  try {
    const restored = await work;
    removeJob(panel, checkpoint.id);
    return restored;
  } catch (error) {
    if (!(error instanceof RestoreFailure)) throw cannotTell(checkpoint);
    removeJob(panel, checkpoint.id);
    throw error;
  }
}

export async function restore(panel: Panel, tools: JobTools, job: Job, request: RestoreRequest) {
  const { database, source, way } = request;
  const checkpoint = restoreCheckpoint.parse({
    id: tools.crypto.uuid(),
    database,
    label: source.label,
    stage: 'preparing',
  });
  const { ready, file } = await prepare(panel, tools, job, request, checkpoint).catch((error: unknown) => {
    // With the link lost, the checkpoint stays, so that an upload is cleared away when the server is back.
    if (hasCode(error, 'no-access')) throw error;
    removeJob(panel, checkpoint.id);
    if (hasCode(error, 'cancelled')) throw error;
    throw unchanged(
      checkpoint,
      hasCode(error, 'unknown') ? t('databases.restore.cause.notStarted') : errorMessage(error),
    );
  });
  return concluded(panel, ready, (way === 'panel' ? runPanelRestore : runJob)(panel, job, ready, file));
}

/** Finds out how a restore ended, and never starts it again. */
export async function resumeRestore(panel: Panel, job: Job, checkpoint: RestoreCheckpoint) {
  if (checkpoint.stage === 'job') return concluded(panel, checkpoint, findJob(panel, job, checkpoint));
  if (checkpoint.stage === 'panel') return concluded(panel, checkpoint, findPanelRestore(panel, checkpoint));
  removeJob(panel, checkpoint.id);
  throw unchanged(checkpoint, t('databases.restore.cause.notStarted'));
}
