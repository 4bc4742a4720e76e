import { ApplicationsScreen } from '../../screens/applications/ApplicationsScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { OverviewScreen } from '../../screens/overview/OverviewScreen';
import { ProcessesScreen } from '../../screens/processes/ProcessesScreen';
import type { Area } from '../area';

export const system: Area = {
  screens: {
    Overview: () => OverviewScreen,
    More: () => MoreScreen,
    Applications: () => ApplicationsScreen,
    Processes: () => ProcessesScreen,
  },
};
