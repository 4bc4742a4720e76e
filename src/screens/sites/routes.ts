import type { Site } from '../../panel/sites/sites';

export type SiteRoutes = {
  Sites: undefined;
  CreateSite: undefined;
  SiteDetail: { site: Site };
  SiteDomains: { site: Site };
  SiteRedirects: { site: Site };
  SiteProxies: { site: Site };
  SiteBackups: { site: Site };
};
