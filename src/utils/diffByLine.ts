import { diffArrays } from 'diff';

/** The library's own way of splitting lines takes Hermes a time that grows with the square of the text. */
const linesOf = (text: string) => text.match(/[^\n]*\n|[^\n]+/g) ?? [];

/** Runs of kept, removed and added lines, with their line ends. Undefined if more lines than that differ. */
export const diffByLine = (older: string, newer: string, mostChanged: number) =>
  diffArrays<string>(linesOf(older), linesOf(newer), { maxEditLength: mostChanged });
