import { useNow } from '../../components/useNow';
import { serverClock } from '../../panel/system/clock';
import { queryKeys } from '../../state/queryKeys';
import { usePanelQuery } from './usePanelQuery';

export const clockQuery = { key: queryKeys.clock, read: serverClock };

/** Overview fetches it ahead, so it is seldom undefined. */
export const useServerClock = () => usePanelQuery(clockQuery, { structuralSharing: false }).data;

/** The time by the server's clock, redrawn at this interval. */
export const useServerNow = (intervalMs: number) => useNow(intervalMs) + (useServerClock()?.aheadMs ?? 0);
