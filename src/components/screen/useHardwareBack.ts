import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's Back while this screen is in front; null leaves it to the navigator. */
export function useHardwareBack(onBack: (() => void) | null) {
  const isActive = useIsFocused() && onBack !== null && Platform.OS === 'android';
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
