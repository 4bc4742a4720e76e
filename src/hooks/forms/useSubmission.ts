import { useEffect, useRef, useState } from 'react';

export interface Attempt {
  /** Aborted when the user cancels or leaves. */
  signal: AbortSignal;
  /** Call it once leaving can no longer stop the work. */
  onSent: () => void;
}

export type Submission = ReturnType<typeof useSubmission>;

/** Runs one attempt to submit at a time, and tells it when its screen or dialog is left. */
export function useSubmission() {
  const [phase, setPhase] = useState<'idle' | 'unsent' | 'sent'>('idle');
  const current = useRef<{ controller: AbortController; isSent: boolean }>(undefined);
  useEffect(() => () => current.current?.controller.abort(), []);

  function end() {
    current.current = undefined;
    setPhase('idle');
  }

  return {
    isSubmitting: phase !== 'idle',
    isSent: phase === 'sent',

    async run(work: (attempt: Attempt) => Promise<unknown>) {
      if (current.current) return;
      const attempt = { controller: new AbortController(), isSent: false };
      function onSent() {
        attempt.isSent = true;
        setPhase('sent');
      }

      current.current = attempt;
      setPhase('unsent');
      try {
        await work({ signal: attempt.controller.signal, onSent });
      } finally {
        if (current.current === attempt) end();
      }
    },

    /** Returns true if that came too late, so that the work goes on. */
    abort() {
      const goesOn = current.current?.isSent ?? false;
      current.current?.controller.abort();
      if (!goesOn) end();
      return goesOn;
    },
  };
}
