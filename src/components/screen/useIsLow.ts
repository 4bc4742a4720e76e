import { useWindowDimensions } from 'react-native';

/** True on a phone on its side. */
export const useIsLow = () => useWindowDimensions().height < 480;
