import { listApplications, listStoppedApplications, readState } from '../../panel/applications/list';
import type { Panel } from '../../panel/client/panel';

export const applicationsKey = ['applications'];

export const applicationsQuery = { key: [...applicationsKey, 'list'], read: listApplications };

export const stoppedApplicationsQuery = {
  key: [...applicationsKey, 'stopped'],
  read: listStoppedApplications,
};

export const applicationStateQuery = (id: string) => ({
  key: [...applicationsKey, 'state', id],
  read: (panel: Panel) => readState(panel, id),
});
