import type { Alert } from '../../state/alerts/alert';
import type { Destination } from '../routes';

/** The screen on which an alert can be looked into and fixed. */
export function destinationOf(alert: Alert): Destination | undefined {
  switch (alert.kind) {
    case 'service':
      return { screen: 'ApplicationDetail', params: alert.application };
    case 'disk':
    case 'inodes':
      return { screen: 'DiskUsage', params: { disk: alert.path } };
    case 'certificate':
      if (!alert.site) return { screen: 'Sites', params: undefined };
      return { screen: 'SiteLookup', params: { ...alert.site, next: 'SiteDetail' } };
    case 'backup':
      if (!alert.owner) return { screen: alert.of === 'site' ? 'Sites' : 'Databases', params: undefined };
      if (alert.of === 'database') return { screen: 'DatabaseDetail', params: alert.owner };
      return { screen: 'SiteLookup', params: { ...alert.owner, next: 'SiteBackups' } };
    case 'unchecked':
      return undefined;
  }
}
