import { diffByLine } from './diffByLine';
import { withoutBom, type Edit } from './edits';

const MOST_CHANGED_LINES = 500;

const asShown = (text: string) => withoutBom(text).replace(/\r\n?/g, '\n');

function lineEdits(older: string, newer: string) {
  const parts = diffByLine(asShown(older), asShown(newer), MOST_CHANGED_LINES);
  let to = 0;
  return parts?.flatMap(({ added, removed, value: lines }): Edit[] => {
    const value = lines.join('');
    if (added) return [{ from: to, to, insert: value }];
    to += value.length;
    return removed ? [{ from: to - value.length, to, insert: '' }] : [];
  });
}

/** The changes from `base` to `mine`, as edits of `theirs`. Null if both changed the same or adjacent lines. */
export function mergeEdits(base: string, mine: string, theirs: string): Edit[] | null {
  const [edits, others] = [lineEdits(base, mine), lineEdits(base, theirs)];
  if (!edits || !others) return null;
  if (edits.some((edit) => others.some(({ from, to }) => edit.from <= to && from <= edit.to))) return null;

  const moved = (place: number) =>
    others.reduce(
      (sum, { from, to, insert }) => (to < place ? sum + insert.length - (to - from) : sum),
      place,
    );
  return edits.map(({ from, to, insert }) => ({ from: moved(from), to: moved(to), insert }));
}
