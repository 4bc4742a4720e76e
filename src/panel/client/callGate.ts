import PQueue from 'p-queue';

import { msg } from '../../locales';
import { noAccess, PanelError } from './errors';
import { isBlocking, type Problem } from './problem';

const MOST_IN_FLIGHT = 4;
/** One place always stays free for a screen's own reads. */
const MOST_LONG = MOST_IN_FLIGHT - 1;
const MOST_UNAWAITED = MOST_IN_FLIGHT - 1;
/** Checks cannot take all of those places, so a read fetched ahead never waits for one to end. */
const MOST_IN_LANE = MOST_UNAWAITED - 1;
/** After this long without an answer, the phone's address may have changed unnoticed. */
export const PAUSE_MS = 60_000;

/** `background` reads are for a screen, which may come to wait for them. A `check` can take many seconds. */
export type UnawaitedLane = 'background' | 'check';

export const isUnawaited = (lane: Admission['lane']) => lane === 'background' || lane === 'check';

export interface Admission {
  lane?: UnawaitedLane | 'long';
  isWrite?: boolean;
  /** The status call has the last word on access: a page in place of its answer is the panel's gate. */
  isStatus?: boolean;
  /** Given for every call of a change. It hears of a write as that leaves, and throws to hold it back. */
  beginWrite?: () => void;
  /** The user asked for this call, so it goes even after a refusal. */
  asked?: boolean;
}

export type CallGate = ReturnType<typeof createCallGate>;

/** Keeps a server's calls from ever adding up to the 20 refusals that lock the phone's address out. */
export function createCallGate(initialBlock: Problem | null, onContact: (problem: Problem | null) => void) {
  const calls = new PQueue({ concurrency: 1 });
  // Places of their own, so that slow reads cannot hold a change up.
  const changeCalls = new PQueue({ concurrency: MOST_IN_FLIGHT });
  const unawaited = new PQueue({ concurrency: MOST_UNAWAITED });
  const lanes = {
    background: new PQueue({ concurrency: MOST_IN_LANE }),
    check: new PQueue({ concurrency: MOST_IN_LANE }),
    long: new PQueue({ concurrency: MOST_LONG }),
  };
  let block = initialBlock;
  let lastFailure: Problem | null = null;
  let lastAnswerAt = 0;

  const isInDoubt = () => Date.now() - lastAnswerAt > PAUSE_MS;

  /** In doubt one call goes at a time, apart from long ones, whose answers are too far off to wait for. */
  function resize() {
    calls.concurrency = isInDoubt() ? 1 + lanes.long.pending : MOST_IN_FLIGHT;
  }
  lanes.long.on('next', resize);
  // Checks give a place up, since many screens open with two reads.
  lanes.background.on('add', () => (lanes.check.concurrency = 1));
  lanes.background.on('idle', () => (lanes.check.concurrency = MOST_IN_LANE));

  function doubt() {
    lastAnswerAt = 0;
    resize();
  }

  return {
    /** Makes the next call go alone, with the rest waiting for its answer. */
    doubt,

    isBlocked: () => block !== null,

    async admit<T>(send: () => Promise<T>, { lane, isWrite, asked, beginWrite }: Admission): Promise<T> {
      // No write goes out long after its tap: not behind slow transfers, and not behind a failed call.
      if (isWrite && lane === 'long' && lanes.long.pending === MOST_LONG) {
        throw new PanelError('invalid', msg('changes.tooManyLong'));
      }
      const failureWhenQueued = lastFailure;
      const start = async () => {
        if (block && !asked) throw noAccess(block);
        if (lastFailure && lastFailure !== failureWhenQueued) throw noAccess(lastFailure);
        if (isWrite) beginWrite?.();
        return send();
      };
      const priority = beginWrite ? 1 : lane === 'check' ? -2 : lane === 'background' ? -1 : 0;
      const enqueue = () => (beginWrite && !isInDoubt() ? changeCalls : calls).add(start, { priority });
      resize();
      if (!lane) return enqueue();
      return lanes[lane].add(isUnawaited(lane) ? () => unawaited.add(enqueue, { priority }) : enqueue);
    },

    /** Call it as a call leaves, and what it returns once that is answered. */
    sent({ asked, isStatus }: Admission) {
      const failureWhenSent = lastFailure;
      return () => {
        // A late answer to a call sent before a refusal or a lost connection undoes neither.
        if ((block && !asked) || (lastFailure !== failureWhenSent && !isStatus)) return;
        block = null;
        lastAnswerAt = Date.now();
        resize();
        onContact(null);
      };
    },

    failed(problem: Problem) {
      const isNews = !block || isBlocking(problem);
      lastFailure = problem;
      if (isBlocking(problem)) block = problem;
      doubt();
      if (isNews) onContact(problem);
    },
  };
}
