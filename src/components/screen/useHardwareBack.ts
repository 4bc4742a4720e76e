import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsInFront } from './InFront';

/** Takes over Android's Back from whatever took it before; null hands it back. */
export function useBackOverride(onBack: (() => void) | null) {
  const isActive = onBack !== null && Platform.OS === 'android';
  const goBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

/** The same, while this screen is in front. */
export const useHardwareBack = (onBack: (() => void) | null) =>
  useBackOverride(useIsInFront() ? onBack : null);
