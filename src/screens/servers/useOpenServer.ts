import { CommonActions } from '@react-navigation/native';

import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useFleetNavigation, type Destination } from '../routes';

function tabOf({ screen }: Destination) {
  if (screen.startsWith('Site')) return 'SitesTab';
  return screen.startsWith('Database') ? 'MoreTab' : 'OverviewTab';
}

export const dashboardParams = (serverId: string, to?: Destination) => ({
  serverId,
  ...(to && { screen: tabOf(to), params: { ...to, initial: to.screen === 'Sites' } }),
});

/** Opens a server from the list: on Overview, or on a screen that has its tab's first screen behind it. */
export function useOpenServer() {
  const navigation = useFleetNavigation();
  const { refreshThenOpen } = useFleetActions();

  return (serverId: string, to?: Destination) => {
    refreshThenOpen(serverId, () =>
      navigation.dispatch(CommonActions.navigate('Dashboard', dashboardParams(serverId, to))),
    );
  };
}
