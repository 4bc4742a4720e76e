import type { ReactNode } from 'react';

import { useNextFrame } from './useNextFrame';

/** Builds its children one frame after what is around them. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useNextFrame(true, false) ? children : null;
}
