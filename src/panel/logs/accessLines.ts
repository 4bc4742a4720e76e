import type { ServerClock } from '../system/clock';
import { clientInLine, clientOf, parseLead, sampleLine, type Client, type Lead } from './clients';
import type { ParsedEntry } from './entry';
import { linesOf, monthNumber, withoutByteEscapes } from './lines';

const LOCAL_TIME = String.raw`(\d\d)/(\w{3})/(\d{4}):([\d:]{8}) ([+-]\d\d)(\d\d)`;
const ISO_TIME = String.raw`(\d{4}-\d\d-\d\d)[T ]([\d:]{8})(?:[.,]\d+)?(?: ?(Z|[+-]\d\d):?(\d\d)?)?`;
const TIME = new RegExp(String.raw`\[?(?:${LOCAL_TIME}|${ISO_TIME})\]?`);
/** Apache writes a quote inside a field as `\"`. */
const QUOTED = String.raw`"([^"\\]*(?:\\.[^"\\]*)*)"`;
const AFTER_TIME = new RegExp(String.raw`^([^"]*)${QUOTED} (\d{3})\b(.*)`, 's');
const FIELD = new RegExp(String.raw`${QUOTED}|[^\s"]+`, 'g');

function parseTime(text: string, clock: ServerClock) {
  const [found, day, month = '', year, time, hours, minutes, date, isoTime, isoHours, isoMinutes = '00'] =
    TIME.exec(text) ?? [];
  if (!found) return /^\d{10}(\.\d+)?$/.test(text) ? Math.floor(Number(text)) * 1000 : null;
  if (day) return Date.parse(`${year}-${monthNumber(month)}-${day}T${time}${hours}:${minutes}`) || null;
  if (!isoHours) return clock.parse(`${date} ${isoTime}`);
  return Date.parse(`${date}T${isoTime}${isoHours === 'Z' ? 'Z' : `${isoHours}:${isoMinutes}`}`) || null;
}

function entryOf(
  text: string,
  time: number | null,
  line: string,
  status: string,
  client: Client,
): ParsedEntry {
  const [, method = '', target = line] = /^([A-Z]+) (.*?)(?: HTTP\/[\d.]+)?$/.exec(line) ?? [];
  const path = withoutByteEscapes(target);
  const request = { status: Number(status), method, path, ...client };
  return { time, text, summary: `${method} ${path}`.trim() || '""', request };
}

/** The "combined" format of nginx and Apache, and those that add fields to it or reorder its start. */
function splitLine(text: string) {
  const time = TIME.exec(text);
  const rest = time && AFTER_TIME.exec(text.slice(time.index + time[0].length));
  if (!rest) return null;
  const [, between = '', line = '', status = '', end = ''] = rest;
  return { lead: text.slice(0, time.index) + between, time: time[0], line, status, end };
}

/** The size, the referrer and the browser come first. The last two are the visitor's own words. */
const addedFields = (end: string) =>
  [...end.matchAll(FIELD)].slice(3).map(([field, quoted]) => quoted ?? field);

/** The names that nginx's variables and common log shippers give each fact, without punctuation. */
const jsonNames = {
  address: ['remoteaddr', 'remoteip', 'clientip', 'clientaddr', 'client', 'ip'],
  forwarded: [
    'httpxforwardedfor',
    'xforwardedfor',
    'forwardedfor',
    'xff',
    'httpcfconnectingip',
    'httpxrealip',
  ],
  time: ['timeiso8601', 'timelocal', 'timestamp', 'time', 'msec', 'ts'],
  line: ['request'],
  method: ['requestmethod', 'method'],
  path: ['requesturi', 'url', 'uri', 'path', 'request'],
  status: ['status', 'statuscode', 'responsestatus'],
};

function parseJsonLine(text: string, clock: ServerClock) {
  const values = new Map<string, string>();
  try {
    for (const [name, value] of Object.entries(JSON.parse(text) as Record<string, unknown>)) {
      if (typeof value === 'number' || (typeof value === 'string' && value !== '-'))
        values.set(name.toLowerCase().replace(/[^a-z\d]/g, ''), String(value));
    }
  } catch {
    return null;
  }
  const fact = (name: keyof typeof jsonNames) =>
    jsonNames[name].map((key) => values.get(key)).find(Boolean) ?? '';
  if (!/^\d{3}$/.test(fact('status'))) return null;
  const line = /^[A-Z]+ /.test(fact('line')) ? fact('line') : `${fact('method')} ${fact('path')}`.trim();
  const client = clientOf(fact('address'), [fact('forwarded')]);
  return entryOf(text, parseTime(fact('time'), clock), line, fact('status'), client);
}

/** A line in an unknown format stays as it is, and has no `request`. `format` is the web server's own. */
export function parseAccessLog(log: string, clock: ServerClock, format = ''): ParsedEntry[] {
  // A log's lines start in few ways, and finding the addresses in one is slow.
  const leads = new Map<string, Lead>();
  function leadOf(text: string) {
    const lead = leads.get(text) ?? parseLead(text);
    leads.set(text, lead);
    return lead;
  }
  const sampled = splitLine(sampleLine(format));
  const sample = sampled ? parseLead(sampled.lead) : undefined;

  return linesOf(log).map((text) => {
    const unread = { time: null, text, summary: text };
    if (text.startsWith('{')) return parseJsonLine(text, clock) ?? unread;
    const parts = splitLine(text);
    if (!parts) return unread;
    const client = clientInLine(leadOf(parts.lead), addedFields(parts.end), sample);
    return entryOf(text, parseTime(parts.time, clock), parts.line, parts.status, client);
  });
}
