import { useEffect, useRef } from 'react';

import { useIsInFront } from '../../components/screen/InFront';
import { useIsForeground } from '../app/useLink';
import { useRuntime } from '../app/useRuntime';

/** Refreshes every server when this screen comes back into sight. Launch has a refresh of its own. */
export function useRefreshOnReturn() {
  const { status } = useRuntime();
  const isFocused = useIsInFront();
  const isInSight = useIsForeground() && isFocused;
  const wasInSight = useRef(isInSight);

  useEffect(() => {
    if (isInSight && !wasInSight.current) void status.refreshAll('automatic');
    wasInSight.current = isInSight;
  }, [isInSight, status]);
}
