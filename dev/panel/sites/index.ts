import type { Area } from '../area';
import { perEdition } from '../editions';
import { domainRoutes } from './domains';
import { siteJobs } from './jobs';
import { lifecycleRoutes } from './lifecycle';
import { nodeRoutes } from './nodeProjects';
import { passwordRoutes } from './password';
import { phpLimitRoutes } from './phpLimits';
import { proxyRoutes } from './proxies';
import { redirectRoutes } from './redirects';
import { seedSites } from './seed';
import { settingRoutes } from './settings';
import { domainTable, projectRoutes, sitesTable } from './tables';

export const sites: Area = {
  routes: {
    ...lifecycleRoutes,
    ...domainRoutes,
    ...settingRoutes,
    ...proxyRoutes,
    ...projectRoutes,
    ...redirectRoutes,
    ...passwordRoutes,
    ...phpLimitRoutes,
    ...nodeRoutes,
  },
  jobs: siteJobs,
  answerMs: {
    AddSite: perEdition(528, 784, 348),
    SetPHPVersion: perEdition(168, 243, 98),
    SiteStop: perEdition(214, 212, 119),
    SiteStart: perEdition(214, 212, 119),
  },
  tables: { sites: sitesTable, domain: domainTable },
  seed: seedSites,
};
