import { decodeXML } from 'entities';

const LONGEST_MESSAGE = 2000;
const lineBreakTag = /<\/?(?:br|p|pre|div|li|h\d)(?:\s[^<>]*)?\/?>/gi;
const inlineTag = /<\/?(?:a|span|font|b|i|strong|code|ul)(?:\s[^<>]*)?>/gi;

/** Undoes the escaping that panels apply to notes, names and log rows. */
export const unescapeText = (text: string) => decodeXML(text);

/** A panel's message without its markup. Other angle brackets, as in a config error, are part of the text. */
export function plainText(html: string) {
  const bare = html.slice(0, LONGEST_MESSAGE).replace(lineBreakTag, '\n').replace(inlineTag, '');
  return unescapeText(bare)
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}
