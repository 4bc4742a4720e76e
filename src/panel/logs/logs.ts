import type { Panel } from '../client/panel';
import type { Page } from '../client/table';
import { serverClock, type ServerClock } from '../system/clock';
import { readAccessFormat } from './accessFormat';
import { parseAccessLog } from './accessLines';
import type { LogEntry, ParsedEntry } from './entry';
import { parseErrorLog, parseRunningLog } from './errorEntries';
import { readOperations, readSiteOperations, type Operation } from './operations';
import { parseTaskLog } from './taskRuns';
import { readAccessLog, readErrorLog, readRunningLog, readTaskLog } from './textLogs';

export type LogSource =
  | { kind: 'panelOperation' | 'panelRunning' }
  | { kind: 'task'; taskId: number }
  | { kind: 'siteOperation' | 'siteAccess' | 'siteError'; siteName: string };

export type LogKind = LogSource['kind'];

export const logKinds: LogKind[] = [
  'panelOperation',
  'panelRunning',
  'task',
  'siteOperation',
  'siteAccess',
  'siteError',
];

/** These two are rows of a table. The panel sends the end of any other as one text. */
export const isOperationLog = (kind: LogKind) => kind === 'panelOperation' || kind === 'siteOperation';

async function fromRows(panel: Panel, reading: Promise<Page<Operation>>): Promise<Page<LogEntry>> {
  const [page, clock] = await Promise.all([reading, serverClock(panel)]);
  const rows = page.rows.map(({ id, type, log, addtime }) => {
    const text = log.trim();
    return { id, time: clock.parse(addtime), text, summary: text, label: type };
  });
  return { ...page, rows };
}

async function fromText(
  panel: Panel,
  reading: Promise<string>,
  parse: (log: string, clock: ServerClock) => ParsedEntry[] | Promise<ParsedEntry[]>,
): Promise<Page<LogEntry>> {
  const entries = await parse(...(await Promise.all([reading, serverClock(panel)])));
  const rows = entries.map((entry, id) => ({ id, ...entry })).reverse();
  return { rows, total: rows.length, hasMore: false };
}

/** Most logs have one address at the start of a line, and need no further call. */
async function parseRequests(panel: Panel, siteName: string, log: string, clock: ServerClock) {
  const entries = parseAccessLog(log, clock);
  if (!entries.some(({ request }) => request?.address === '')) return entries;
  return parseAccessLog(log, clock, await readAccessFormat(panel, siteName));
}

/** Newest first. A search only narrows what is fetched: pass the rows through `searchEntries`. */
export function readLogPage(panel: Panel, source: LogSource, page = 1, search = '') {
  switch (source.kind) {
    case 'panelOperation':
      return fromRows(panel, readOperations(panel, search, page));
    case 'siteOperation':
      return fromRows(panel, readSiteOperations(panel, source.siteName, page));
    case 'panelRunning':
      return fromText(panel, readRunningLog(panel), parseRunningLog);
    case 'task':
      return fromText(panel, readTaskLog(panel, source.taskId), parseTaskLog);
    case 'siteAccess':
      return fromText(panel, readAccessLog(panel, source.siteName), (log, clock) =>
        parseRequests(panel, source.siteName, log, clock),
      );
    case 'siteError':
      return fromText(panel, readErrorLog(panel, source.siteName), parseErrorLog);
  }
}
