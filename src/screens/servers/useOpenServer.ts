import { CommonActions } from '@react-navigation/native';

import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useFleetNavigation, type Destination } from '../routes';

function tabOf({ screen }: Destination) {
  if (screen.startsWith('Site')) return 'SitesTab';
  return screen.startsWith('Database') ? 'MoreTab' : 'OverviewTab';
}

/** Opens a server from the list: on Overview, or on a screen that has its tab's first screen behind it. */
export function useOpenServer() {
  const navigation = useFleetNavigation();
  const { refreshThenOpen } = useFleetActions();

  return (serverId: string, to?: Destination) => {
    const nested = to && { screen: tabOf(to), params: { ...to, initial: to.screen === 'Sites' } };
    refreshThenOpen(serverId, () =>
      navigation.dispatch(CommonActions.navigate('Dashboard', { serverId, ...nested })),
    );
  };
}
