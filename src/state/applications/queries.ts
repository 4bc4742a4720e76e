import { listApplications, listStoppedApplications, readState } from '../../panel/applications/list';
import type { Panel } from '../../panel/client/panel';
import { queryKeys } from '../queryKeys';

export const applicationsQuery = { key: [...queryKeys.applications, 'list'], read: listApplications };

export const stoppedApplicationsQuery = {
  key: [...queryKeys.applications, 'stopped'],
  read: listStoppedApplications,
};

export const applicationStateQuery = (id: string) => ({
  key: [...queryKeys.applications, 'state', id],
  read: (panel: Panel) => readState(panel, id),
});
