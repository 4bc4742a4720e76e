import { useEffect, useRef } from 'react';

import { useRuntime } from '../app/useRuntime';

/** A check that the server list began this recently stands for this one. */
const RECENT_MS = 10_000;

/** Checks everything once for each visit to a server, after its gauges are in. */
export function useCheckOnOpening(serverId: string, hasGauges: boolean) {
  const { health } = useRuntime();
  const hasChecked = useRef(false);
  useEffect(() => {
    if (!hasGauges || hasChecked.current) return;
    hasChecked.current = true;
    void health.checkAll(serverId, Date.now() - RECENT_MS);
  }, [hasGauges, health, serverId]);
}
