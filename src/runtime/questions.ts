import { createStore } from 'zustand/vanilla';

import type { Confirmation } from '../panel/client/job';

export type { Confirmation };

interface Question extends Confirmation {
  id: number;
  serverName?: string;
  answer: (agreed: boolean) => void;
}

export type Questions = ReturnType<typeof createQuestions>;

/** The one confirmation that is on screen. A new question declines the one before it. */
export function createQuestions() {
  const open = createStore<Question | null>(() => null);
  let lastId = 0;

  function confirm(confirmation: Confirmation, serverName?: string) {
    open.getState()?.answer(false);
    return new Promise<boolean>((resolve) => {
      const answer = (agreed: boolean) => {
        open.setState(null, true);
        resolve(agreed);
      };
      open.setState({ ...confirmation, id: (lastId += 1), serverName, answer }, true);
    });
  }

  return { open, confirm };
}
