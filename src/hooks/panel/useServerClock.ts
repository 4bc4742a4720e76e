import { useNow } from '../../components/useNow';
import { serverClock } from '../../panel/system/clock';
import { queryKeys } from '../../state/queryKeys';
import { MINUTE_MS } from '../../utils/durations';
import { usePanelQuery } from './usePanelQuery';

export const clockQuery = { key: queryKeys.clock, read: serverClock };

/** It stays fresh for a while, or each row that asks would read it again and redraw the whole screen. */
export const useClockQuery = () =>
  usePanelQuery(clockQuery, { structuralSharing: false, staleTime: MINUTE_MS });

/** Overview fetches it ahead, so it is seldom undefined. */
export const useServerClock = () => useClockQuery().data;

/** The time by the server's clock, redrawn at this interval. */
export const useServerNow = (intervalMs: number) => useNow(intervalMs) + (useServerClock()?.aheadMs ?? 0);
