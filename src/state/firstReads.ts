import { applicationsQuery } from './applications/queries';
import { firstDatabaseReads } from './databases/queries';
import { diskSummaryQuery } from './disks/queries';
import { firstFileReads } from './files/queries';
import { firstFirewallReads } from './firewall/queries';
import { firstFtpReads } from './ftp/queries';
import { firstLogReads } from './logs/queries';
import { firstMonitoringReads } from './monitoring/queries';
import type { AnyQuery } from './queries';
import { processesQuery } from './processes/queries';
import { firstSiteReads } from './sites/queries';
import { firstTaskReads } from './tasks/queries';

/** What each screen reads on opening, so that it can be sent at the tap or ahead of it. */
export const firstReads = {
  Sites: () => firstSiteReads(),
  Files: () => firstFileReads(),
  Databases: () => firstDatabaseReads(),
  FtpAccounts: () => firstFtpReads(),
  Applications: () => [applicationsQuery],
  Monitoring: () => firstMonitoringReads(),
  Logs: () => firstLogReads(),
  Firewall: () => firstFirewallReads(),
  Tasks: () => firstTaskReads(),
  DiskUsage: () => [diskSummaryQuery('/')],
  Processes: () => [processesQuery],
} satisfies Record<string, () => AnyQuery[]>;
