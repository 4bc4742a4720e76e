import { CommonActions } from '@react-navigation/native';

import { useRuntime } from '../../hooks/app/useRuntime';
import { createFetchAhead } from '../../state/fetchAhead';
import { firstReadsOf } from '../alerts/destinations';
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
  const runtime = useRuntime();

  return (serverId: string, to?: Destination) => {
    createFetchAhead(runtime, serverId).thenOpen(to ? firstReadsOf(to) : [], () =>
      navigation.dispatch(CommonActions.navigate('Dashboard', dashboardParams(serverId, to))),
    );
    // After the screen's own reads, since after a pause the first call goes alone.
    runtime.status.refresh(serverId, 'automatic').catch(() => undefined);
  };
}
