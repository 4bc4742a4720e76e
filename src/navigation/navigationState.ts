import type { NavigationState, PartialState } from '@react-navigation/native';

type AnyState = NavigationState | PartialState<NavigationState> | undefined;

const frontRoute = (state: AnyState) => state?.routes[state.index ?? state.routes.length - 1];

/** Whether the screen in front has another behind it in its own stack. */
export function isPushed(state: AnyState): boolean {
  const route = frontRoute(state);
  if (route?.state) return isPushed(route.state);
  return state?.type === 'stack' && state.routes.length > 1 && route?.name !== 'Dashboard';
}

export const frontScreenOfTabs = (state: AnyState) => frontRoute(frontRoute(state)?.state)?.name ?? '';

export function openServerId(fleetState: AnyState) {
  const params = fleetState?.routes.find(({ name }) => name === 'Dashboard')?.params;
  return params && 'serverId' in params ? params.serverId : undefined;
}
