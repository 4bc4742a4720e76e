import {
  useDrawerProgress,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { BrandBanner } from '../components/BrandBanner';
import { useIsWide } from '../components/screen/useIsWide';
import { DrawerItems } from './DrawerItems';

function useIsInSight() {
  const progress = useDrawerProgress();
  const [isAjar, setAjar] = useState(false);
  useAnimatedReaction(
    () => progress.value > 0,
    (isOut, wasOut) => {
      if (isOut !== wasOut) scheduleOnRN(setAjar, isOut);
    },
  );
  const isOpen = useDrawerStatus() === 'open';
  return useIsWide() || isOpen || isAjar;
}

/** Empty while shut, so that a large fleet's rows cost nothing at launch or on a refresh. */
export function DrawerContent(props: DrawerContentComponentProps) {
  const { bottom, left } = useSafeAreaInsets();
  if (!useIsInSight()) return null;
  return (
    <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: bottom, paddingLeft: left }}>
      <BrandBanner />
      <DrawerItems {...props} />
    </ScrollView>
  );
}
