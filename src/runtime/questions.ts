import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Confirmation } from '../panel/client/job';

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

  const ask = (question: Omit<Question, 'answer'>) =>
    new Promise<boolean>((resolve) => {
      const answer = (agreed: boolean) => {
        if (unanswered.delete(question.id)) open.setState(null, true);
        resolve(agreed);
      };
      open.setState({ ...question, answer }, true);
    });

  async function confirm(confirmation: Confirmation, serverName?: string) {
    const id = JSON.stringify([serverName, confirmation]);
    // The same question again is a double tap.
    if (unanswered.has(id)) return false;
    unanswered.add(id);
    return inTurn.add(() => ask({ ...confirmation, id, serverName }));
  }

  return { open, confirm };
}
