import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/** A phone that locks itself suspends the app, which would cut a transfer off. */
export function useAwakeForJobs() {
  const isWorking = useStore(useRuntime().changes.running.state, (jobs) => Object.keys(jobs).length > 0);

  useEffect(() => {
    if (!isWorking) return;
    const awake = activateKeepAwakeAsync();
    // The system may decline, and the job goes on without.
    awake.catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake()).catch(() => undefined);
  }, [isWorking]);
}
