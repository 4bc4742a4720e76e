import { z } from 'zod';

import { onAbort } from '../../utils/onAbort';
import { hasCode, PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { isBlocking } from '../client/problem';
import { bytesDone } from './jobs';

/** At least five minutes. */
const reconnecting = { attempts: 64, intervalMs: (attempt: number) => Math.min(attempt, 5) * 1000 };
/** The panel answers, yet the transfer gets no further. */
const MOST_FRUITLESS_TRIES = 8;

export type TransferJob = Pick<Job, 'signal' | 'step'>;

export interface TransferProgress {
  done: number;
  total: number | null;
}

interface ResumeOptions {
  /** What would not have to be sent again. */
  progress: () => TransferProgress;
  mayRetry?: (error: unknown) => boolean;
}

export const reportTransfer = (job: TransferJob, { done, total }: TransferProgress, context?: 'waiting') =>
  job.step(bytesDone(done, total, context && { context }), total ? done / total : undefined);

/** A proxy or a Wi-Fi login page may also answer in the panel's place for a moment. */
const isPassing = (error: unknown) =>
  hasCode(error, 'no-access', 'unsupported', 'bad-reply') && !(error.problem && isBlocking(error.problem));

/** Asks with the status call, which goes alone and not after a refusal: the phone's address may be new. */
async function waitForPanel(panel: Panel, signal: AbortSignal) {
  let stopListening: () => void = () => undefined;
  const cancelled = new Promise<never>((_resolve, reject) => {
    stopListening = onAbort(signal, () => reject(new PanelError('cancelled')));
  });
  const ask = (attempt: number) =>
    panel.status(z.unknown()).catch((error: unknown) => {
      if (!isPassing(error) || attempt === reconnecting.attempts) throw error;
    });
  panel.doubt();
  await Promise.race([panel.poll(ask, { ...reconnecting, signal }), cancelled]).finally(stopListening);
}

/** Calls `proceed` again after each lost connection, once the panel answers. */
export async function resuming<Result>(
  panel: Panel,
  job: TransferJob,
  proceed: () => Promise<Result>,
  { progress, mayRetry = () => true }: ResumeOptions,
) {
  for (let fruitlessTries = 0; ;) {
    const before = progress().done;
    try {
      return await proceed();
    } catch (error) {
      fruitlessTries = progress().done > before ? 0 : fruitlessTries + 1;
      if (!isPassing(error) || !mayRetry(error) || fruitlessTries === MOST_FRUITLESS_TRIES) throw error;
    }
    reportTransfer(job, progress(), 'waiting');
    await waitForPanel(panel, job.signal);
    reportTransfer(job, progress());
  }
}
