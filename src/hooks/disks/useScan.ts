import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Amount } from '../../panel/disks/scan';
import { scanQuery } from '../../state/disks/queries';
import { singleRead } from '../../state/queries';
import { MINUTE_MS } from '../../utils/durations';
import { useRuntime } from '../app/useRuntime';
import { usePanelGetter, useServer } from '../panel/useServer';

/**
 * Scans a folder on opening, unless that was done within `reuseMs`. Unlike other reads, it goes on while
 * another screen is in front, and nothing but the user starts it again.
 */
export function useScan(path: string, reuseMs = 5 * MINUTE_MS) {
  const { queries } = useRuntime();
  const [counted, setCounted] = useState<Amount>({ bytes: 0, files: 0 });
  const read = singleRead(useServer().id, usePanelGetter(), scanQuery(path, setCounted));
  const query = useQuery({
    ...read,
    staleTime: reuseMs,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    structuralSharing: false,
  });
  return { query, counted, cancel: () => void queries.cancelQueries({ queryKey: read.queryKey }) };
}
