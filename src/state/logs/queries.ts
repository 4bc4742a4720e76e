import type { Panel } from '../../panel/client/panel';
import { readProxySetup } from '../../panel/logs/accessFormat';
import type { LogEntry } from '../../panel/logs/entry';
import { readLogPage, type LogSource } from '../../panel/logs/logs';
import { MINUTE_MS } from '../../utils/durations';
import type { AnyQuery, PagedQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const logQuery = (source: LogSource, search = ''): PagedQuery<LogEntry> => ({
  key: [...queryKeys.logs, source, source.kind === 'panelOperation' ? search : ''],
  readPage: (panel, page) => readLogPage(panel, source, page, search),
  // A log is large and can contain secrets.
  gcTime: 5 * MINUTE_MS,
});

export const proxySetupQuery = (siteName: string) => ({
  key: [...queryKeys.logs, 'proxy-setup', siteName],
  read: (panel: Panel) => readProxySetup(panel, siteName),
});

export const firstLog: LogSource = { kind: 'panelOperation' };

export const firstLogReads = (): AnyQuery[] => [logQuery(firstLog)];
