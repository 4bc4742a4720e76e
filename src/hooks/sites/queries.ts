import type { Panel } from '../../panel/client/panel';
import { listAllSites, listSites } from '../../panel/sites/sites';
import type { AnyQuery } from '../panel/queries';

export const sitesKey = ['sites'];

export const sitePagesQuery = (search: string) => ({
  key: [...sitesKey, 'list', search],
  readPage: (panel: Panel, page: number) => listSites(panel, search, page),
});

export const allSitesQuery = { key: [...sitesKey, 'all'], read: listAllSites };

export const firstSiteReads = (): AnyQuery[] => [sitePagesQuery('')];
