import { ApplicationDetailScreen } from '../../screens/applications/ApplicationDetailScreen';
import { ApplicationLogScreen } from '../../screens/applications/ApplicationLogScreen';
import { ApplicationsScreen } from '../../screens/applications/ApplicationsScreen';
import { DiskReviewScreen } from '../../screens/disks/DiskReviewScreen';
import { DiskUsageScreen } from '../../screens/disks/DiskUsageScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { OverviewScreen } from '../../screens/overview/OverviewScreen';
import { ProcessesScreen } from '../../screens/processes/ProcessesScreen';
import { SiteLookupScreen } from '../../screens/servers/SiteLookupScreen';
import type { Area } from '../area';

export const system: Area = {
  screens: {
    Overview: () => OverviewScreen,
    More: () => MoreScreen,
    Applications: () => ApplicationsScreen,
    ApplicationDetail: () => ApplicationDetailScreen,
    ApplicationLog: () => ApplicationLogScreen,
    DiskUsage: () => DiskUsageScreen,
    DiskReview: () => DiskReviewScreen,
    SiteLookup: () => SiteLookupScreen,
    Processes: () => ProcessesScreen,
  },
};
