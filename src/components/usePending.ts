import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Whether the work that a tap began, such as a refresh, is still under way. */
export function usePending() {
  const [pending, setPending] = useState<Promise<unknown>>();

  function track(work: unknown) {
    // Without a connection a read only waits, which is not progress.
    if (!onlineManager.isOnline()) return;
    const tracked = Promise.resolve(work);
    const stopListening = onlineManager.subscribe(end);
    function end() {
      stopListening();
      setPending((latest) => (latest === tracked ? undefined : latest));
    }
    setPending(tracked);
    tracked.then(end, end);
  }

  return { isPending: pending !== undefined, track };
}
