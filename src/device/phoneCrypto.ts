import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { DeviceCrypto } from './services';

export const phoneCrypto: DeviceCrypto = {
  md5: (text) => digestStringAsync(CryptoDigestAlgorithm.MD5, text),
  // getRandomBytes would use Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  uuid: randomUUID,
};
