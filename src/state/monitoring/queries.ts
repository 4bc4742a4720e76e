import { allSeries, readHistory, type History, type Series } from '../../panel/monitoring/history';
import type { Period } from '../../panel/monitoring/range';
import { readRecording } from '../../panel/monitoring/recording';
import type { AnyQuery, PanelQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const recordingQuery = { key: [...queryKeys.monitoring, 'recording'], read: readRecording };

export const historyQuery = (series: Series, period: Period): PanelQuery<History> => ({
  key: [...queryKeys.monitoring, 'history', series, period],
  read: (panel, { signal }) => readHistory(panel, series, period, signal),
});

export const firstMonitoringReads = (): AnyQuery[] =>
  allSeries.map((series) => historyQuery(series, 'today'));
