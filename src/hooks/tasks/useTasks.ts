import { queryKeys } from '../../state/queryKeys';
import { tasksQuery } from '../../state/tasks/queries';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useRefresh } from '../panel/useRefresh';
import { useClockQuery } from '../panel/useServerClock';

/** The tasks, once the zone is known in which their times are shown. */
export function useTasks() {
  const { data, error, isPaused, dataUpdatedAt } = usePanelQuery(tasksQuery);
  const clock = useClockQuery();
  const zone = clock.data?.zone;
  return {
    data: data && zone && { tasks: data, zone },
    error: error ?? clock.error,
    isPaused,
    dataUpdatedAt,
    // With the list come the logs and backups that tell how each run ended.
    refetch: useRefresh(queryKeys.tasks, queryKeys.clock),
  };
}
