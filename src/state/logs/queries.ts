import type { LogEntry } from '../../panel/logs/entry';
import { isOperationLog, readLogPage, type LogSource } from '../../panel/logs/logs';
import { MINUTE_MS } from '../../utils/durations';
import type { AnyQuery, PagedQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const logQuery = (source: LogSource, search = ''): PagedQuery<LogEntry> => ({
  key: [...queryKeys.logs, source, isOperationLog(source.kind) ? search : ''],
  readPage: (panel, page) => readLogPage(panel, source, page, search),
  // A log is large and can contain secrets.
  gcTime: 5 * MINUTE_MS,
});

export const firstLog: LogSource = { kind: 'panelOperation' };

export const firstLogReads = (): AnyQuery[] => [logQuery(firstLog)];
