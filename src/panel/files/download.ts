import { z } from 'zod';

import { msg } from '../../locales';
import { onAbort } from '../../utils/onAbort';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import type { Reply } from '../client/transport';
import { helperWrite } from '../helper';
import { defineFileJob, unwatchedJob } from './jobs';
import { isAlteredByPanel } from './paths';
import { reportTransfer, resuming, type TransferJob, type TransferProgress } from './resuming';
import { discardSoon } from './upload';

const MOST_RESTARTS = 2;

const result = z.object({ path: z.string() });
const linkJob = defineFileJob({ name: 'files.link_download', result });
const copyJob = defineFileJob({ name: 'files.copy_download', result });

/** The path itself, or that of a link to it where `/download` would reach another file or none. */
async function pathForDownload(panel: Panel, path: string) {
  if (!path.includes('|') && !isAlteredByPanel(path)) return path;
  return (await helperWrite(panel, linkJob, { path }, unwatchedJob())).path;
}

/** Null where none can be made, as on a full disk. */
const privateCopyOf = (panel: Panel, path: string, signal: AbortSignal) =>
  helperWrite(panel, copyJob, { path }, { ...unwatchedJob(), signal }).then(
    (copy) => copy.path,
    () => null,
  );

/** The panel makes it from the file's time and size. A proxy that compresses the file adds `W/`. */
const etagOf = ({ etag }: Reply['headers']) => etag?.replace(/^W\//, '');

/** Resumes after a lost connection, and starts over from a copy if the file has changed meanwhile. */
export async function downloadFile(panel: Panel, path: string, fileUri: string, job: TransferJob) {
  const source = await pathForDownload(panel, path);
  let copy = null as string | null;
  /** What the local file contains. */
  let saved: TransferProgress & { etag?: string } = { done: 0, total: null };
  let hasBegun = false;
  let isJoined = false;
  let restarts = 0;

  function startOver(reason: 'keepsChanging' | 'cannotResume') {
    restarts += 1;
    if (restarts > MOST_RESTARTS) throw new PanelError('failed', msg(`files.download.${reason}`));
    saved = { done: 0, total: null };
  }

  async function fetchRest(): Promise<void> {
    if (saved.done > 0 && !saved.etag) startOver('cannotResume');
    const { etag } = saved;
    // The panel refuses an empty range, so the last byte is always fetched.
    const offset = Math.max(0, saved.done - 1);
    const resume = etag && offset > 0 ? { offset, etag } : undefined;
    const stopping = new AbortController();
    const stopListening = onAbort(job.signal, () => stopping.abort());
    const reply = { fits: false, etag };

    function onFile(headers: Reply['headers']) {
      hasBegun = true;
      reply.etag = etagOf(headers);
      const isRest = reply.etag === etag && headers['content-range']?.startsWith(`bytes ${offset}-`);
      reply.fits = !resume || Boolean(isRest);
      if (!reply.fits) stopping.abort();
    }

    function onProgress(done: number, total: number | null) {
      if (!reply.fits) return;
      saved = { done: offset + done, total: total && offset + total, etag: reply.etag };
      reportTransfer(job, saved);
    }

    // The transport cuts the file here, whatever the reply is.
    saved = { ...saved, done: offset };
    try {
      await panel.download(copy ?? source, fileUri, { resume, signal: stopping.signal, onFile, onProgress });
      isJoined = resume !== undefined;
      if (!resume || reply.fits) return;
    } catch (error) {
      if (job.signal.aborted || !stopping.signal.aborted) throw error;
    } finally {
      stopListening();
    }
    startOver(reply.etag === etag ? 'cannotResume' : 'keepsChanging');
    if (reply.etag !== etag) copy ??= await privateCopyOf(panel, path, job.signal);
    return fetchRest();
  }

  const finish = () => resuming(panel, job, fetchRest, { progress: () => saved, mayRetry: () => hasBegun });
  try {
    await finish();
    // Asking for the last byte again proves that the file did not change during the last piece either.
    for (let checked = -1; isJoined && checked < restarts;) {
      checked = restarts;
      await finish();
    }
  } finally {
    if (copy) await discardSoon(panel, copy);
  }
}
