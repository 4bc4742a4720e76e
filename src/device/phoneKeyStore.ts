import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from '../storage/secrets';

// Android's Keystore never leaves the device, so only iOS needs telling.
const thisDeviceOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const phoneKeyStore: KeyStore = {
  get: (ref) => SecureStore.getItemAsync(ref, thisDeviceOnly),
  set: (ref, secret) => SecureStore.setItemAsync(ref, secret, thisDeviceOnly),
  remove: (ref) => SecureStore.deleteItemAsync(ref, thisDeviceOnly),
};
