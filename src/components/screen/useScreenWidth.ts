import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DRAWER_WIDTH, useIsWide } from './useIsWide';

/** What is left for a screen beside a notch and a tablet's drawer. */
export function useScreenWidth() {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right - (useIsWide() ? DRAWER_WIDTH : 0);
}

export const WIDEST_COLUMN = 960;

/** The same, for a `Screen` that is not `wide`. */
export const useColumnWidth = () => Math.min(useScreenWidth(), WIDEST_COLUMN);
