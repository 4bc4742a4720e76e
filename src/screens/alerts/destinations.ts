import type { Alert } from '../../state/alerts/alert';
import { applicationLogQuery } from '../../state/applications/queries';
import { databaseBackupsQuery } from '../../state/backups/queries';
import { databaseQuery } from '../../state/databases/queries';
import { diskSummaryQuery } from '../../state/disks/queries';
import { firstReads } from '../../state/firstReads';
import type { AnyQuery } from '../../state/queries';
import { siteQuery } from '../../state/sites/queries';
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

/** What the screen behind an alert or a search result reads first. */
export function firstReadsOf({ screen, params }: Destination): AnyQuery[] {
  switch (screen) {
    case 'SiteLookup':
      return [siteQuery(params)];
    case 'DatabaseDetail':
      return [databaseQuery(params), databaseBackupsQuery(params)];
    case 'ApplicationDetail':
      return [applicationLogQuery(params.id)];
    case 'DiskUsage':
      return [diskSummaryQuery(params?.disk ?? '/')];
    case 'Sites':
    case 'Databases':
      return firstReads[screen]();
    default:
      return [];
  }
}
