import type { ServerClock } from '../system/clock';
import type { ParsedEntry } from './entry';
import { linesOf, monthNumber, withoutByteEscapes } from './lines';

/** nginx's `2027/01/07 19:31:31 [error] 42#42: *7 `, and the panel's `[2027-01-07 19:36:35][DEBUG] - `. */
const HEADING =
  /^\[?(\d{4}[-/]\d\d[-/]\d\d [\d:]{8})[.,\d]*[\] ]*(?:\[(\w+)\])?(?: \d+#\d+:(?: \*\d+)?|\[\S+\]| -)? */;
/** `[Thu Jan 07 19:31:31.123456 2027] [php:error] [pid 42] ` */
const APACHE_HEADING =
  /^\[\w{3} (\w{3}) (\d\d) ([\d:]{8})[.\d]* (\d{4})\] \[(?:\w*:)?(\w+)\](?: \[pid [^\]]*\])? */;

/** What nginx puts around the cause of an error. */
const NGINX_WRAPPING = /^FastCGI sent in stderr: "(?:PHP message: )?|(?:" while [^,]+)?, client: .*$/g;

const APACHE_WRAPPING = /^\[client \S+\] AH01071: Got error '(?:PHP message: )?([^]*?)'?(?:, referer: \S*)?$/;

const PHP_ERROR = /PHP (?:(?:Recoverable f|F)atal error|Parse error|Warning|Notice|Deprecated):/;
const PHP_PLACE = / in (\/[^\n:]{1,300}?)(?::| on line )(\d+)/;

const TRACEBACK = 'Traceback (most recent call last):';
const CHAINED_ERROR = /^(During handling of the above exception|The above exception was)/;

function headingOf(line: string) {
  const [heading, localTime, level] = HEADING.exec(line) ?? [];
  if (heading) return { length: heading.length, localTime, level };
  const [apache, month = '', day, clock, year, apacheLevel] = APACHE_HEADING.exec(line) ?? [];
  if (!apache) return null;
  return {
    length: apache.length,
    localTime: `${year}-${monthNumber(month)}-${day} ${clock}`,
    level: apacheLevel,
  };
}

function severityOf(level = ''): ParsedEntry['severity'] {
  if (/^(err|crit|alert|emerg|fatal)/.test(level)) return 'error';
  return level.startsWith('warn') ? 'warning' : undefined;
}

/** One request's warnings and its fatal error share an entry, and the fatal one comes last. */
function sourceOf(text: string) {
  const places = text
    .split(PHP_ERROR)
    .slice(1)
    .map((error) => PHP_PLACE.exec(error));
  const [, path, line] = places.filter(Boolean).at(-1) ?? [];
  return path ? { path, line: Number(line) } : undefined;
}

function entryOf(lines: string[], clock: ServerClock): ParsedEntry {
  const written = withoutByteEscapes(lines.join('\n'));
  // Apache keeps an entry on one line by escaping its line ends, and so its backslashes.
  const text = APACHE_HEADING.test(written)
    ? written.replace(/\\([n\\])/g, (_, letter) => (letter === 'n' ? '\n' : '\\'))
    : written;
  const heading = headingOf(text);
  const message = text.slice(heading?.length);
  // Python ends a traceback with the error itself, and the panel logs some of them as DEBUG.
  const raised = message.startsWith(TRACEBACK)
    ? lines
        .slice(1)
        .filter((line) => /^\S/.test(line))
        .at(-1)
    : undefined;
  const label = raised ? 'error' : heading?.level?.toLowerCase();
  const time = clock.parse(heading?.localTime ?? '');
  const summary = raised ?? (message.replace(NGINX_WRAPPING, '').replace(APACHE_WRAPPING, '$1') || text);
  return { time, text, summary, label, severity: severityOf(label), source: sourceOf(text) };
}

function parseEntries(
  log: string,
  clock: ServerClock,
  continues: (entry: string[], line: string) => boolean,
) {
  const entries: string[][] = [];
  for (const line of linesOf(log)) {
    const open = entries.at(-1);
    if (open && !headingOf(line) && continues(open, line)) open.push(line);
    else entries.push([line]);
  }
  return entries.map((lines) => entryOf(lines, clock));
}

/** A web server heads every entry, so what follows a heading belongs to it. */
export const parseErrorLog = (log: string, clock: ServerClock) =>
  parseEntries(log, clock, ([first = '']) => headingOf(first) !== null);

/** The panel also prints bare lines here, so only a traceback holds lines together. */
export const parseRunningLog = (log: string, clock: ServerClock) =>
  parseEntries(log, clock, (entry, line) => {
    const previous = entry.at(-1) ?? '';
    return (
      /^\s/.test(line) || previous.startsWith('  ') || [previous, line].some((one) => CHAINED_ERROR.test(one))
    );
  });
