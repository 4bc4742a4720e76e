import { act, screen } from '@testing-library/react-native';
import { AppState, BackHandler, RefreshControl, type AppStateStatus } from 'react-native';

/** Stands in for Android's Back, which the last to listen hears first. Call it before rendering. */
export function mockHardwareBack() {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(() => void [...listeners].reverse().some((listener) => listener()));
  return { listeners, pressBack };
}

export function moveAppTo(state: AppStateStatus) {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    if (event === 'change') listener(state);
}

/** Pulls the last list in `scope`. */
export const pullToRefresh = (scope = screen) =>
  act(async () => void scope.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
