import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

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
