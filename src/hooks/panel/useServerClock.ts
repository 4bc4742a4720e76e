import { serverClock } from '../../panel/system/clock';
import { usePanelQuery } from './usePanelQuery';

/** Undefined for the moment before it is known. */
export const useServerClock = () =>
  usePanelQuery({ key: ['clock'], read: serverClock }, { structuralSharing: false }).data;
