import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Changed } from '../../panel/client/writeAndVerify';
import type { Change, StartOptions } from '../../runtime/change';
import { jobsTouching } from '../../runtime/runningJobs';
import { useRuntime } from '../app/useRuntime';
import { useServer } from './useServer';

/** Starts a change on this screen's server. The promise never rejects: it tells how the change ended. */
export function useStartChange() {
  const { changes } = useRuntime();
  const { id } = useServer();
  return useCallback(
    <Result extends Changed>(change: Change<Result>, options?: StartOptions) =>
      changes.start(id, change, options),
    [changes, id],
  );
}

/** Whether a running change touches any of these, or something around or inside them. */
export function useIsChanging(...targets: string[]) {
  const { id } = useServer();
  return useStore(useRuntime().changes.running.state, (jobs) => jobsTouching(jobs, id, targets).length > 0);
}
