import { unescapeText } from '../client/text';

export type Clue =
  | { kind: 'php'; message: string; file: string; line: number }
  /** Apache reads `.htaccess` at each request, so no config test finds a fault in it. */
  | { kind: 'rules'; message: string; file: string }
  | { kind: 'proxy'; target: string }
  | { kind: 'denied'; path: string };

/** The last fatal error in PHP's own words. An uncaught exception gives its place as `file:line`. */
function findPhpError(text: string): Clue | null {
  const report =
    text
      .split(/(?:Fatal|Parse) error: +/)
      .slice(1)
      .at(-1) ?? '';
  const [, message, file, line] =
    /^([^]*?) in (\/(?:(?! in \/).)+?)(?::| on line )(\d+)\b/.exec(report) ?? [];
  return message && file ? { kind: 'php', message, file, line: Number(line) } : null;
}

/** Only an error that ends the page counts, since an article may quote one. */
export function findShownError(pageEnding: string) {
  const text = unescapeText(pageEnding.replace(/<\/?b>|<br \/>/g, '')).trimEnd();
  return / on line \d+$/.test(text) ? findPhpError(text) : null;
}

const deniedPath = [
  /"(\/[^"]+)" (?:failed|is forbidden) \(13: Permission denied\)/,
  /AH00529: (\/.+?) pcfg_openfile/,
  /Unable to open primary script: (\/.+?) \(Permission denied\)/,
  /(?:require|require_once)\((\/.+?)\): [Ff]ailed to open stream: Permission denied/,
];

const closedTarget = [
  /connect\(\) failed \(11[13]:.*upstream: "https?:\/\/([^/"]+)/,
  /AH00957: https?: attempt to connect to (\S+)/i,
];

const firstCapture = (patterns: RegExp[], text: string) =>
  patterns.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);

/** What nginx's or Apache's error log blames. */
export function findClue(logged: string): Clue | null {
  const path = firstCapture(deniedPath, logged);
  if (path) return { kind: 'denied', path };
  const target = firstCapture(closedTarget, logged);
  if (target) return { kind: 'proxy', target };
  const [, file, message] = /\[core:alert\].*\] (\/.*\/\.htaccess): (.*)/.exec(logged) ?? [];
  return file && message ? { kind: 'rules', file, message } : findPhpError(logged);
}
