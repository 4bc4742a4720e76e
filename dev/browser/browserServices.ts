import type { DeviceNetwork, DeviceUnlock, Services } from '../../src/device/services';
import { sleep } from '../../src/utils/sleep';
import { RELAY_PATH } from '../relay/protocol';
import { webCrypto } from '../webCrypto';
import { createBrowserFiles, type FileCache } from './files';
import { FramePageHost } from './FramePageHost';
import { createRelayTransport } from './relayTransport';
import { createKeyStore, createTextStore } from './stores';

const network: DeviceNetwork = {
  watch(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    const report = () => signal.aborted || listener(navigator.onLine);
    window.addEventListener('online', report, { signal });
    window.addEventListener('offline', report, { signal });
    queueMicrotask(report);
    return () => watching.abort();
  },
};

const unlock: DeviceUnlock = {
  isAvailable: async () => true,
  authenticate: async (prompt) => window.confirm(prompt),
  // A browser has no task switcher.
  hideFromTaskSwitcher: async () => {},
};

export function createBrowserServices(storage: Storage): Services {
  const cache: FileCache = new Map();
  // Metro has the page's port to itself; the preview shares it with the relay.
  const relayPort = process.env.EXPO_PUBLIC_RELAY_PORT ?? location.port;
  return {
    transport: createRelayTransport(`ws://127.0.0.1:${relayPort}${RELAY_PATH}`, cache),
    textStore: createTextStore(storage),
    keyStore: createKeyStore(storage, sessionStorage),
    crypto: webCrypto,
    files: createBrowserFiles(cache),
    network,
    unlock,
    sleep,
    PageHost: FramePageHost,
  };
}
