import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Transport } from '../panel/client/transport';
import { sleep } from '../utils/sleep';
import { phoneCrypto } from './phoneCrypto';
import { createPhoneFiles } from './phoneFiles';
import { phoneKeyStore } from './phoneKeyStore';
import { phoneNetwork } from './phoneNetwork';
import { phoneUnlock } from './phoneUnlock';
import type { Services } from './services';
import { WebViewHost } from './WebViewHost';

export const createPhoneServices = (transport: Transport): Services => ({
  transport,
  textStore: AsyncStorage,
  keyStore: phoneKeyStore,
  crypto: phoneCrypto,
  files: createPhoneFiles(),
  network: phoneNetwork,
  unlock: phoneUnlock,
  sleep,
  PageHost: WebViewHost,
});
