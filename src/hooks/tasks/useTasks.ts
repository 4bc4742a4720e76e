import { usePanelQuery } from '../panel/usePanelQuery';
import { clockQuery } from '../panel/useServerClock';
import { tasksQuery } from '../../state/tasks/queries';

/** The tasks, once the zone is known in which their times are shown. */
export function useTasks() {
  const { data, error, isPaused, dataUpdatedAt, refetch } = usePanelQuery(tasksQuery);
  const clock = usePanelQuery(clockQuery, { structuralSharing: false });
  const zone = clock.data?.zone;
  return {
    data: data && zone && { tasks: data, zone },
    error: error ?? clock.error,
    isPaused,
    dataUpdatedAt,
    refetch: () => Promise.all([refetch(), clock.refetch()]),
  };
}
