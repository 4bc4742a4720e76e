import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useIsConnected = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
