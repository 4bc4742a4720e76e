import { diffByLine } from './diffByLine';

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

function shortenLines(group: DifferenceLine[]) {
  const firstOf = (wanted: DifferenceLine['kind']) => group.find(({ kind }) => kind === wanted)?.text;
  const others = { removed: firstOf('added'), added: firstOf('removed'), same: undefined };
  return group.map((line) => ({ ...line, text: shorten(line.text, others[line.kind]) }));
}

/** The changed lines in groups, with a line around each. Null where too much differs to list. */
export function difference(older: string, newer: string): DifferenceLine[][] | null {
  const runs = diffByLine(older.replaceAll('\r\n', '\n'), newer.replaceAll('\r\n', '\n'), MOST_LINES);
  if (!runs) return null;

  const groups: DifferenceLine[][] = [[]];
  const next = { older: 1, newer: 1 };
  for (const [index, { added, removed, value: lines }] of runs.entries()) {
    const kind = added ? 'added' : removed ? 'removed' : 'same';
    const first = removed ? next.older : next.newer;
    const show = (at: number) =>
      groups.at(-1)?.push({ kind, number: first + at, text: lines[at]?.replace('\n', '') ?? '' });
    const [followsChange, leadsToChange] = [index > 0, index < runs.length - 1];

    if (kind !== 'same' || (followsChange && leadsToChange && lines.length <= 2)) {
      lines.forEach((_line, at) => show(at));
    } else {
      if (followsChange) show(0);
      groups.push([]);
      if (leadsToChange) show(lines.length - 1);
    }
    if (!added) next.older += lines.length;
    if (!removed) next.newer += lines.length;
  }
  return groups.filter((group) => group.length > 0).map(shortenLines);
}
