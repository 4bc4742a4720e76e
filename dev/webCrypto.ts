import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { DeviceCrypto } from '../src/device/services';

/** For the browser and Node, where expo-crypto has no MD5. */
export const webCrypto: DeviceCrypto = {
  md5: async (text) => bytesToHex(md5(utf8ToBytes(text))),
  randomBytes,
  uuid: () => crypto.randomUUID(),
};
