import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from './useRuntime';

/** Follows the phone's network and the app's place in the foreground. Either can change the phone's address. */
export function useLinkWatcher() {
  const { services, connections, status } = useRuntime();

  useEffect(() => {
    // Android can rebuild the app's screens while it is away, and the event for its return is then missed.
    focusManager.setFocused(AppState.currentState !== 'background');
    let isFirstReport = true;
    const stopWatching = services.network.watch((connected) => {
      if (!isFirstReport) connections.doubtAll();
      if (!isFirstReport && connected && focusManager.isFocused()) status.refreshOnNewNetwork();
      isFirstReport = false;
      onlineManager.setOnline(connected);
    });
    const appState = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under its own prompts and sheets, which is no pause.
      if (state === 'inactive') return;
      connections.doubtAll();
      focusManager.setFocused(state === 'active');
    });
    return () => {
      stopWatching();
      appState.remove();
    };
  }, [services, connections, status]);
}
