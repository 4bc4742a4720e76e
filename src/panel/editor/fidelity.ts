import { nameOf, splitExtension } from '../files/paths';
import { movedNameRule, unquotedRule } from '../files/rules';

export type ReadOnlyReason = 'encoding' | 'locked' | 'shell' | 'config' | 'name' | 'linked' | 'noPlace';

/** Lacks some characters. The panel saves `ascii` as UTF-8. */
export const isLegacy = (encoding: string) => !/^(ascii|utf-8(-sig)?|gb18030)$/i.test(encoding);

/** These give back the bytes read. Big5 has two codes for some characters, and UTF-16 two byte orders. */
const reversible =
  /^(gbk|gb2312|shift_jis|euc-jp|cp949|koi8-r|tis-620|ibm8\d\d|windows-125\d|iso-8859-\d+)$/i;

/** With no extension, the panel decides from the text. */
const losesCrlf = /^(\.(sh|py|pl|php|js|css|s?html?|jsp|aspx?|txt))?$/;
const testsWebServer = /nginx|apache|rewrite/;

/** Only the plain save tests such a file, and rolls it back if it would break the web server. */
const isWebServerConfig = (path: string) =>
  testsWebServer.test(path) && /^\/(www\/server|etc|usr\/local)\/|\.conf$/.test(path);

const reachesShell = (path: string) => testsWebServer.test(path) || path.includes('.user.ini');

/** The plain save turns CRLF into LF in source files, and blanks some words in the scripts of tasks. */
export const plainSaveAlters = (path: string, text: string) =>
  path.includes('/www/server/cron') ||
  (losesCrlf.test(splitExtension(nameOf(path)).extension) && text.includes('\r\n'));

export const canBeReplaced = (path: string) =>
  !isWebServerConfig(path) && movedNameRule.safeParse(nameOf(path)).success;

const beyondAscii = (text: string) => new Set(text.match(/[^\0-\x7f]/gu));

/** The characters beyond ASCII that `text` has and `other` lacks. */
export function charactersNotIn(other: string, text: string) {
  const known = beyondAscii(other);
  return [...beyondAscii(text)].filter((character) => !known.has(character));
}

/** The panel silently drops what an encoding lacks. What the file already holds is known to fit. */
export const mayDropCharacters = (file: { encoding: string; text: string }, text: string) =>
  isLegacy(file.encoding) && charactersNotIn(file.text, text).length > 0;

export function whyReadOnly(path: string, text: string, encoding: string): ReadOnlyReason | null {
  if (isLegacy(encoding) && !reversible.test(encoding)) return 'encoding';
  if (reachesShell(path) && !unquotedRule.safeParse(path).success) return 'shell';
  if (!plainSaveAlters(path, text) || canBeReplaced(path)) return null;
  return isWebServerConfig(path) ? 'config' : 'name';
}
