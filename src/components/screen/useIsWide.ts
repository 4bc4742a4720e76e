import { useWindowDimensions } from 'react-native';

export const DRAWER_WIDTH = 280;

/** True on a tablet, where the drawer stays open. A phone on its side is wide too, but too low for it. */
export function useIsWide() {
  const { width, height } = useWindowDimensions();
  return width >= 800 && height >= 600;
}
