import { applicationsQuery } from '../../state/applications/queries';
import { readingRecords } from '../../storage/readings';
import { useRecords } from '../app/useRecords';
import { usePanelQuery } from '../panel/usePanelQuery';
import { useServer } from '../panel/useServer';

/** Starts from the last check of the server's services, so that the rows show at once. */
export function useApplications() {
  const last = useRecords(readingRecords.services).state.getState()[useServer().id];
  return usePanelQuery(
    applicationsQuery,
    last?.checkedAt ? { initialData: last.items, initialDataUpdatedAt: last.checkedAt } : undefined,
  );
}
