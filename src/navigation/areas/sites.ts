import { CreateSiteScreen } from '../../screens/sites/CreateSiteScreen';
import { SiteBackupsScreen } from '../../screens/backups/SiteBackupsScreen';
import { NodeProjectScreen } from '../../screens/sites/NodeProjectScreen';
import { SiteDetailScreen } from '../../screens/sites/SiteDetailScreen';
import { SiteDomainsScreen } from '../../screens/sites/SiteDomainsScreen';
import { SiteProxiesScreen } from '../../screens/sites/SiteProxiesScreen';
import { SiteRedirectsScreen } from '../../screens/sites/SiteRedirectsScreen';
import { SitesScreen } from '../../screens/sites/SitesScreen';
import type { Area } from '../area';

export const sites: Area = {
  screens: {
    Sites: () => SitesScreen,
    CreateSite: () => CreateSiteScreen,
    SiteDetail: () => SiteDetailScreen,
    SiteDomains: () => SiteDomainsScreen,
    SiteRedirects: () => SiteRedirectsScreen,
    NodeProject: () => NodeProjectScreen,
    SiteProxies: () => SiteProxiesScreen,
    SiteBackups: () => SiteBackupsScreen,
  },
};
