import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { Destination } from '../routes';
import { dashboardParams } from './useOpenServer';

/** From outside the servers' stack: shows a server in place of the open one, or else the list. */
export function useSwitchServer() {
  const root = useContext(NavigationContainerRefContext);

  return (serverId?: string, to?: Destination) => {
    const fleet = root?.getRootState()?.routes[0]?.state;
    const list = { name: 'ServerList', key: fleet?.routes[0]?.key };
    const routes =
      serverId === undefined ? [list] : [list, { name: 'Dashboard', params: dashboardParams(serverId, to) }];
    root?.dispatch(CommonActions.navigate('Fleet'));
    // One action, so that a screen with unsaved input can hold the whole switch back.
    root?.dispatch({ ...CommonActions.reset({ index: routes.length - 1, routes }), target: fleet?.key });
  };
}
