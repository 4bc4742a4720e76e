import PQueue from 'p-queue';

import { noAccess } from './errors';
import { isBlocking, type Problem } from './problem';

const MOST_IN_FLIGHT = 4;
/** After this long without an answer, the phone's address may have changed unnoticed. */
const PAUSE_MS = 60_000;

export interface Admission {
  /** Neither lane takes more than two places, so a screen's own read never waits behind them for long. */
  lane?: 'background' | 'long';
  /** The user asked for this call, so it goes even after a refusal. */
  asked?: boolean;
}

export type CallGate = ReturnType<typeof createCallGate>;

/** Keeps a server's calls from ever adding up to the 20 refusals that lock the phone's address out. */
export function createCallGate(initialBlock: Problem | null, onContact: (problem: Problem | null) => void) {
  const calls = new PQueue({ concurrency: 1 });
  const lanes = { background: new PQueue({ concurrency: 2 }), long: new PQueue({ concurrency: 2 }) };
  let block = initialBlock;
  let lastFailure: Problem | null = null;
  let lastAnswerAt = 0;

  function doubt() {
    calls.concurrency = 1 + lanes.long.pending;
  }

  return {
    /** Makes the next call go alone, with the rest waiting for its answer. */
    doubt,

    admit<T>(send: () => Promise<T>, { lane, asked }: Admission): Promise<T> {
      const failureWhenQueued = lastFailure;
      const start = async () => {
        if (block && !asked) throw noAccess(block);
        // What waited behind a failed call fails with it, so no write goes out long after its tap.
        if (lastFailure && lastFailure !== failureWhenQueued) throw noAccess(lastFailure);
        return send();
      };
      const enqueue = () => calls.add(start, { priority: lane === 'background' ? 0 : 1 });
      if (Date.now() - lastAnswerAt > PAUSE_MS) doubt();
      return lane ? lanes[lane].add(enqueue) : enqueue();
    },

    answered({ asked }: Admission) {
      // A late answer to a call sent before the refusal does not lift it.
      if (block && !asked) return;
      block = null;
      lastAnswerAt = Date.now();
      calls.concurrency = MOST_IN_FLIGHT;
      onContact(null);
    },

    failed(problem: Problem) {
      doubt();
      lastFailure = problem;
      if (isBlocking(problem)) block = problem;
      else if (block) return;
      onContact(problem);
    },
  };
}
