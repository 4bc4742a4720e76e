import { applicationsQuery, installedQuery } from '../../state/applications/queries';
import { readingRecords } from '../../storage/readings';
import { useRecords } from '../app/useRecords';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';

/** Starts from the last check of the server's services, or else from their names while the states are read. */
export function useApplications() {
  const last = useRecords(readingRecords.services).state.getState()[useServer().id];
  const query = usePanelQuery(
    applicationsQuery,
    last?.checkedAt ? { initialData: last.items, initialDataUpdatedAt: last.checkedAt } : undefined,
  );
  const names = usePanelQuery(installedQuery, { enabled: query.isLoading });
  if (query.isLoading && names.data) return names;
  // An alert must not open on a cached "running" from before the crash.
  const isCheckNewer = !query.isFetchedAfterMount && (last?.checkedAt ?? 0) > query.dataUpdatedAt;
  return last && isCheckNewer ? { ...query, data: last.items } : query;
}
