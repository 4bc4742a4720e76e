import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Changed } from '../../panel/client/writeAndVerify';
import type { Change } from '../../runtime/change';
import { jobKey } from '../../runtime/runningJobs';
import { useRuntime } from '../app/useRuntime';
import { useServer } from './useServer';

/** Starts a change on this screen's server. The promise never rejects: it tells how the change ended. */
export function useStartChange() {
  const { changes } = useRuntime();
  const { id } = useServer();
  return useCallback(
    <Result extends Changed>(change: Change<Result>) => changes.start(id, change),
    [changes, id],
  );
}

export function useIsChanging(target: string) {
  const key = jobKey(useServer().id, target);
  return useStore(useRuntime().changes.running.state, (jobs) => key in jobs);
}
