import type { LoggedRun } from '../../panel/logs/entry';
import { isBackupTask, lastOutcome, mayBeRunning } from '../../panel/tasks/lastRun';
import type { Task } from '../../panel/tasks/list';
import { loggedRunQuery, taskBackupsQuery } from '../../state/tasks/queries';
import { MINUTE_MS } from '../../utils/durations';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServerClock } from '../panel/useServerClock';

const WATCH_MS = 5000;

/** How a task's last run ended: undefined while that is being read, and null where nothing tells. */
export function useLastOutcome(task: Task) {
  const clock = useServerClock();
  const enabled = task.lastRunAt !== null;
  const whileRunning = (run?: LoggedRun) => !!run && !!clock && mayBeRunning(task, run, clock) && WATCH_MS;
  const logged = usePanelQuery(loggedRunQuery(task), {
    enabled,
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) => whileRunning(state.data),
  });
  const needsBackups = enabled && isBackupTask(task);
  const backups = usePanelQuery(taskBackupsQuery, {
    enabled: needsBackups,
    staleTime: MINUTE_MS,
    refetchInterval: whileRunning(logged.data),
  });

  const outcome = logged.data && clock && lastOutcome(task, logged.data, backups.data ?? [], clock);
  // Only the backup list shows that a "complete" backup is an empty file.
  const awaited = !logged.data
    ? logged
    : needsBackups && !backups.data && outcome?.kind !== 'failed' && backups;
  if (!awaited) return outcome;
  return awaited.error ? ({ kind: 'unchecked' } as const) : undefined;
}
