import type { Series } from '../../panel/monitoring/history';
import { type Period } from '../../panel/monitoring/range';
import { MINUTE_MS } from '../../utils/durations';
import { usePanelQuery } from '../panel/usePanelQuery';
import { historyQuery } from '../../state/monitoring/queries';

function useHistory(series: Series, period: Period) {
  const isToday = period === 'today';
  return usePanelQuery(historyQuery(series, period), {
    structuralSharing: false,
    // Coming back to the screen is no reason to block the panel again.
    staleTime: isToday ? 0 : 5 * MINUTE_MS,
    // Catches the first readings after monitoring is turned on.
    refetchInterval: ({ state }) => isToday && state.data?.points.length === 0 && MINUTE_MS / 2,
  });
}

type HistoryRead = ReturnType<typeof useHistory>;

/** In the order of the charts, which is the order in which a long range asks for them. */
export const useHistories = (period: Period): Record<Series, HistoryRead> => ({
  load: useHistory('load', period),
  cpuAndMemory: useHistory('cpuAndMemory', period),
  disk: useHistory('disk', period),
  network: useHistory('network', period),
});
