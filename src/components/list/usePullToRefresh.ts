import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { usePalette } from '../../styles/theme';
import { sleep } from '../../utils/sleep';

/** A read waits while the phone has no connection, and a dead server takes 10 s; the spinner does neither. */
const LONGEST_SPIN_MS = 3000;

export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    colors: [palette.icon],
    tintColor: palette.icon,
    progressBackgroundColor: palette.card,
    onRefresh() {
      setRefreshing(true);
      const stop = () => setRefreshing(false);
      Promise.race([refresh?.(), sleep(LONGEST_SPIN_MS)]).then(stop, stop);
    },
  };
}
