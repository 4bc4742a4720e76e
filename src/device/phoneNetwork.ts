import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { DeviceNetwork } from './services';

export const phoneNetwork: DeviceNetwork = {
  watch(listener) {
    let latest: NetworkState | undefined;
    let watching = true;

    // Android sends the same state again whenever the signal's strength changes.
    function report(state: NetworkState) {
      const changed = !latest || state.type !== latest.type || state.isConnected !== latest.isConnected;
      latest = state;
      if (changed) listener(state.isConnected !== false);
    }

    async function ask() {
      const before = latest;
      const state = await getNetworkStateAsync();
      const overtakenByEvent = latest !== before;
      if (watching && !overtakenByEvent) report(state);
    }

    const subscriptions = [
      addNetworkStateListener(report),
      // A suspended app can miss a change.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void ask();
      }),
    ];
    void ask();

    return () => {
      watching = false;
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
