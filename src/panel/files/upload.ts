import { z } from 'zod';

import { msg } from '../../locales';
import { sleep } from '../../utils/sleep';
import { hasCode, PanelError } from '../client/errors';
import { agreeOrCancel, type Job } from '../client/job';
import type { Panel } from '../client/panel';
import { failedWith, helperWrite, valuesOf, type ErrorWording } from '../helper';
import { entryIn, rowSchema } from './entries';
import { defineFileJob, runFileJob, unwatchedJob, type FileJob, type FilesResult } from './jobs';
import { entryNamed, listFolder } from './listing';
import { shown } from './names';
import { joinPath, nameOf, parentOf } from './paths';
import { realPath } from './realPath';
import { resuming } from './resuming';
import { replacing } from './transfer';
import { sendParts, type LocalFile } from './uploadParts';

export type { LocalFile };

const DISCARD_WAIT_MS = 1000;

const errors: ErrorWording = { notFound: (data) => msg('files.refused.noFolder', valuesOf(data)) };

const beginJob = defineFileJob({
  name: 'files.begin_upload',
  result: z.object({ partsFolder: z.string() }),
  errors,
});
const placeJob = defineFileJob({ name: 'files.place_upload', result: rowSchema, errors });
const discardJob = defineFileJob({ name: 'files.discard_upload', result: z.unknown() });

/** Never fails: what cannot be removed now, the helper clears away after a day. */
export async function discardUpload(panel: Panel, stagedPath: string) {
  await helperWrite(panel, discardJob, { partsFolder: parentOf(stagedPath) }, unwatchedJob()).catch(
    () => undefined,
  );
}

/** Waits only a moment for it, so that a dead link cannot hold up Cancel or an error. */
export const discardSoon = (panel: Panel, stagedPath: string) =>
  Promise.race([discardUpload(panel, stagedPath), sleep(DISCARD_WAIT_MS)]);

/**
 * Uploads into a root-only folder on the disk of `folder`, and gives the file's path there. `beforeSending`
 * runs once that folder is ready, and can stop the upload by throwing.
 */
export async function stageUpload(
  panel: Panel,
  file: LocalFile,
  folder: string,
  job: Job,
  beforeSending?: () => Promise<unknown>,
) {
  const key = `${Date.now()}-${Math.random().toString(16).slice(2)}`;
  const { partsFolder } = await helperWrite(panel, beginJob, { folder, key, sizeBytes: file.sizeBytes }, job);
  const stagedPath = joinPath(partsFolder, 'file');
  try {
    await beforeSending?.();
    await sendParts(panel, file, stagedPath, job);
  } catch (error) {
    await discardSoon(panel, stagedPath);
    throw error;
  }
  return stagedPath;
}

const findEntry = async (panel: Panel, path: string) =>
  entryNamed(await listFolder(panel, parentOf(path), nameOf(path)), nameOf(path));

/** The file to replace, if any: for a link, the one that it leads to. Throws if the user declines. */
async function agreeToReplace(panel: Panel, path: string, job: Job, finding = findEntry(panel, path)) {
  const old = await finding;
  if (!old) return null;
  if (old.isDir) throw new PanelError('invalid', msg('files.errors.otherKind', { path: shown(path) }));
  const replaced = old.linkTarget === null ? path : await realPath(panel, path);
  await agreeOrCancel(job, replacing(parentOf(replaced), [{ name: nameOf(replaced), isDir: false }]));
  return replaced;
}

export async function uploadFile(
  panel: Panel,
  file: LocalFile,
  path: string,
  job: FileJob,
): Promise<FilesResult> {
  async function place(params: object) {
    const row = await runFileJob(panel, placeJob, { path, sizeBytes: file.sizeBytes, ...params }, job);
    return { verified: true, entries: [entryIn(parentOf(path), row)] };
  }
  if (job.ticket) return place({});

  // The name is looked up while the private folder is being made.
  const finding = findEntry(panel, path);
  finding.catch(() => undefined);
  let replace: string | null = null;
  const stagedPath = await stageUpload(panel, file, parentOf(path), job, async () => {
    replace = await agreeToReplace(panel, path, job, finding);
  });
  const placeStaged = (agreed: string | null) =>
    resuming(panel, job, () => place({ stagedPath, replace: agreed }), {
      progress: () => ({ done: file.sizeBytes, total: file.sizeBytes }),
      // Only this code proves that the job was not sent.
      mayRetry: (error) => hasCode(error, 'no-access'),
    });
  try {
    return await placeStaged(replace).catch(async (error: unknown) => {
      if (!failedWith(error, 'exists')) throw error;
      return placeStaged(await agreeToReplace(panel, path, job));
    });
  } catch (error) {
    if (!hasCode(error, 'unknown')) await discardSoon(panel, stagedPath);
    throw error;
  }
}
