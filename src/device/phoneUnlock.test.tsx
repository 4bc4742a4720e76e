import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { phoneUnlock } from './phoneUnlock';

test('Android hides the app again in a recreated activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  let isSecure = false;
  Object.assign(requireNativeModule('ExpoScreenCapture'), {
    preventScreenCapture: async () => (isSecure = true),
    allowScreenCapture: async () => (isSecure = false),
  });
  await phoneUnlock.hideFromTaskSwitcher(true);

  isSecure = false;
  await phoneUnlock.hideFromTaskSwitcher(true);
  expect(isSecure).toBe(true);
  await phoneUnlock.hideFromTaskSwitcher(false);
  expect(isSecure).toBe(false);
});
