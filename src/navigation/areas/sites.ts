import { CreateSiteScreen } from '../../screens/sites/CreateSiteScreen';
import { SiteBackupsScreen } from '../../screens/backups/SiteBackupsScreen';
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
    SiteProxies: () => SiteProxiesScreen,
    SiteBackups: () => SiteBackupsScreen,
  },
};
