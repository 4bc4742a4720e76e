import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';

import { useNextFrame } from '../useNextFrame';

export const InFront = createContext(true);

/** Like `useIsFocused`, but a screen that is left redraws only after the one that covers it is drawn. */
export const useIsInFront = () => useContext(InFront);

export function InFrontProvider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const wasFocused = useNextFrame(isFocused);
  return <InFront value={isFocused || wasFocused}>{children}</InFront>;
}
