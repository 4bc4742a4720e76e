import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceUnlock } from './services';

const FULL_BLUR = 1;

export const phoneUnlock: DeviceUnlock = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  async hideFromTaskSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync();
    }
    // Android has one window flag for the switcher and for screenshots. A recreated activity has lost it,
    // and the library skips a second "prevent" unless "allow" comes between.
    await allowScreenCaptureAsync();
    if (hidden) await preventScreenCaptureAsync();
  },
};
