import type { ParsedEntry } from './entry';
import { linesOf, monthNumber } from './lines';

/** The start of the "combined" format of nginx and Apache. Apache writes a quote in a request as `\"`. */
const ACCESS_LINE =
  /^(\S+) [^[]*\[(\d\d)\/(\w{3})\/(\d{4}):([\d:]{8}) ([+-]\d\d)(\d\d)\] "([^"\\]*(?:\\.[^"\\]*)*)" (\d{3})\b/;

function parseLine(text: string): ParsedEntry {
  const match = ACCESS_LINE.exec(text);
  if (!match) return { time: null, text, summary: text };

  const [, address = '', day, month = '', year, clock, offsetHours, offsetMinutes, line = '', status] = match;
  const [, method = '', path = line] = /^([A-Z]+) (.*) HTTP\/[\d.]+$/.exec(line) ?? [];
  return {
    time: Date.parse(`${year}-${monthNumber(month)}-${day}T${clock}${offsetHours}:${offsetMinutes}`) || null,
    text,
    summary: `${method} ${path}`.trim() || '""',
    request: { status: Number(status), method, path, address },
  };
}

/** A line in another format stays as it is. */
export const parseAccessLog = (log: string) => linesOf(log).map(parseLine);
