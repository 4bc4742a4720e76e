import { z } from 'zod';

/** Replaces a range of a text as the editor shows it: without its BOM, and with each line end as one "\n". */
export const editSchema = z.object({ from: z.int().min(0), to: z.int().min(0), insert: z.string() });

export type Edit = z.infer<typeof editSchema>;

export const BOM = '\ufeff';

export const withoutBom = (text: string) => (text.startsWith(BOM) ? text.slice(1) : text);

const lineEnds = [
  { name: 'LF', text: '\n', pattern: /(?<!\r)\n/g },
  { name: 'CRLF', text: '\r\n', pattern: /\r\n/g },
  { name: 'CR', text: '\r', pattern: /\r(?!\n)/g },
] as const;

/** The kinds of line end in a text, the most frequent first. */
export function lineEndsOf(text: string) {
  if (!text.includes('\r')) return [lineEnds[0]];
  return lineEnds
    .map((end) => ({ ...end, count: text.match(end.pattern)?.length ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

/**
 * Gives the function that replays edits, which are in order, on the original. What they leave alone stays
 * exactly as it was, and new lines end as most lines do.
 */
export function replayOn(original: string) {
  const body = withoutBom(original);
  const bom = original.slice(0, original.length - body.length);
  const newLineEnd = lineEndsOf(body)[0]?.text ?? '\n';
  const shownCrlfs = Array.from(body.matchAll(/\r\n/g), ({ index }, earlier) => index - earlier);

  return function replay(edits: Edit[]) {
    let crlfsPassed = 0;
    function inBody(shown: number) {
      while ((shownCrlfs[crlfsPassed] ?? Infinity) < shown) crlfsPassed += 1;
      return shown + crlfsPassed;
    }

    let text = bom;
    let copiedTo = 0;
    for (const { from, to, insert } of edits) {
      text += body.slice(copiedTo, inBody(from)) + insert.replaceAll('\n', newLineEnd);
      copiedTo = inBody(to);
    }
    return text + body.slice(copiedTo);
  };
}
