import { Platform } from 'react-native';

import { phoneUnlock } from './phoneUnlock';

const mockWindow = { isSecure: false };

// Only the native side, since it is the library's JavaScript that remembers an earlier call.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false),
}));

test('Android hides the app again in a recreated activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await phoneUnlock.hideFromTaskSwitcher(true);

  mockWindow.isSecure = false;
  await phoneUnlock.hideFromTaskSwitcher(true);
  expect(mockWindow.isSecure).toBe(true);
  await phoneUnlock.hideFromTaskSwitcher(false);
  expect(mockWindow.isSecure).toBe(false);
});
