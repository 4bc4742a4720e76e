import type { Area } from '../area';
import { backupRoutes } from './backups';
import { seedSites } from './seed';
import { domainTable, sitesTable } from './tables';

export const sites: Area = {
  routes: { ...backupRoutes },
  tables: { sites: sitesTable, domain: domainTable },
  seed: seedSites,
};
