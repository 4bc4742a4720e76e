import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Confirmation } from '../panel/client/job';
import { onAbort } from '../utils/onAbort';

interface Question extends Confirmation {
  id: string;
  serverName?: string;
  answer: (agreed: boolean) => void;
}

export type Questions = ReturnType<typeof createQuestions>;

/** Confirmations take turns, so that a job's question never replaces the one under the user's thumb. */
export function createQuestions() {
  const open = createStore<Question | null>(() => null);
  const inTurn = new PQueue({ concurrency: 1 });
  const unanswered = new Set<string>();

  const ask = (question: Omit<Question, 'answer'>, signal?: AbortSignal) =>
    new Promise<boolean>((resolve) => {
      let isAnswered = false;
      const answer = (agreed: boolean) => {
        if (isAnswered) return;
        isAnswered = true;
        unanswered.delete(question.id);
        open.setState(null, true);
        resolve(agreed);
      };
      if (!signal?.aborted) open.setState({ ...question, answer }, true);
      onAbort(signal, () => answer(false));
    });

  /** Aborting `signal` withdraws the question, as when the form that asked has gone. */
  async function confirm(confirmation: Confirmation, serverName?: string, signal?: AbortSignal) {
    const id = JSON.stringify([serverName, confirmation]);
    // The same question again is a double tap.
    if (unanswered.has(id)) return false;
    unanswered.add(id);
    return inTurn.add(() => ask({ ...confirmation, id, serverName }, signal));
  }

  return { open, confirm };
}
