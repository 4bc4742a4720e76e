import { PanelError } from '../panel/client/errors';
import type { RunningJob } from './runningJobs';

type CancelState = Pick<RunningJob, 'cancel' | 'isCancelling' | 'isSent'>;

interface Options {
  /** The job heeds its signal after its first write too. */
  cancellable?: boolean;
  isSent: boolean;
  onChange: (state: CancelState) => void;
}

/** Decides between Cancel and a change's first write, so that exactly one of them wins. */
export function createCancellation({ cancellable, isSent, onChange }: Options) {
  const canceller = new AbortController();
  const { signal } = canceller;
  let isCommitted = isSent && !cancellable;
  let abandon: (error: PanelError) => void = () => undefined;

  const state = (): CancelState => ({
    isSent,
    isCancelling: signal.aborted && !isCommitted,
    cancel: isCommitted || signal.aborted ? undefined : cancel,
  });

  function cancel() {
    if (isCommitted) return;
    canceller.abort();
    if (!isSent) abandon(new PanelError('cancelled'));
    onChange(state());
  }

  function commit({ force } = { force: false }) {
    if (signal.aborted && !force) throw new PanelError('cancelled');
    isSent = isCommitted = true;
    onChange(state());
  }

  return {
    signal,
    state,
    cancel,
    commit,

    /** Later writes always pass: a cancelled job may have to clear up after itself. */
    beginWrite() {
      if (isSent) return;
      if (signal.aborted || !cancellable) return commit();
      isSent = true;
      onChange(state());
    },

    /** Ends at once if cancelled before any write, without waiting for a slow read. */
    unlessCancelled: <Result>(work: Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        abandon = reject;
        if (signal.aborted && !isSent) reject(new PanelError('cancelled'));
        work.then(resolve, reject);
      }),
  };
}
