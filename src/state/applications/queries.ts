import { readApplicationLog } from '../../panel/applications/errorLog';
import { listApplications, listUnchecked } from '../../panel/applications/list';
import type { Panel } from '../../panel/client/panel';
import { queryKeys } from '../queryKeys';

export const applicationsQuery = { key: [...queryKeys.applications, 'list'], read: listApplications };

export const installedQuery = { key: [...queryKeys.applications, 'installed'], read: listUnchecked };

export const applicationLogQuery = (id: string) => ({
  key: [...queryKeys.applications, 'log', id],
  read: (panel: Panel) => readApplicationLog(panel, id),
});
