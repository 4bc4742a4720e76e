import { serverClock } from '../../panel/system/clock';
import { usePanelQuery } from './usePanelQuery';

export const clockQuery = { key: ['clock'], read: serverClock };

/** Overview fetches it ahead, so it is seldom undefined. */
export const useServerClock = () => usePanelQuery(clockQuery, { structuralSharing: false }).data;
