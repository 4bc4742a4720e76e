import { structuredPatch } from 'diff';

const MOST_LINES = 200;
const LONGEST_LINE = 240;
const LEAD_IN = 40;

export interface DifferenceLine {
  kind: 'same' | 'removed' | 'added';
  /** In the text that holds the line; for an unchanged one, in the newer. */
  number: number;
  text: string;
}

/** A long line is shown from just before where it parts from the line that it replaces. */
function shorten(text: string, other = '') {
  if (text.length <= LONGEST_LINE) return text;
  let parting = 0;
  while (parting < text.length && text[parting] === other[parting]) parting += 1;
  const from = Math.max(0, parting - LEAD_IN);
  return `${from > 0 ? '…' : ''}${text.slice(from, from + LONGEST_LINE)}…`;
}

/** The changed lines in groups, with a line around each. Null where too much differs to list. */
export function difference(older: string, newer: string): DifferenceLine[][] | null {
  const options = { context: 1, maxEditLength: MOST_LINES, stripTrailingCr: true };
  const patch = structuredPatch('', '', older, newer, '', '', options);
  if (!patch) return null;

  return patch.hunks.map(({ oldStart, newStart, lines }) => {
    const firstOf = (sign: string) => lines.find((line) => line.startsWith(sign))?.slice(1);
    return lines.flatMap((line): DifferenceLine[] => {
      const text = line.slice(1);
      if (line.startsWith('-'))
        return [{ kind: 'removed', number: oldStart++, text: shorten(text, firstOf('+')) }];
      if (line.startsWith('+'))
        return [{ kind: 'added', number: newStart++, text: shorten(text, firstOf('-')) }];
      if (!line.startsWith(' ')) return [];
      oldStart += 1;
      return [{ kind: 'same', number: newStart++, text: shorten(text) }];
    });
  });
}
