import type { IBuffer, Terminal } from '@xterm/xterm';

import type { TerminalScreenState } from './messages';

const MOST_ROWS_OF_A_LINE = 12;

/** Joins the rows into which one line of output was wrapped. */
function lineAround(buffer: IBuffer, row: number) {
  let [first, last] = [row, row];
  while (buffer.getLine(last + 1)?.isWrapped && last + 1 < buffer.length) last += 1;
  while (first > 0 && buffer.getLine(first)?.isWrapped && row - first < MOST_ROWS_OF_A_LINE) first -= 1;
  return {
    first,
    text: textOfRows(buffer, first, last - first + 1)
      .join('')
      .trimEnd(),
  };
}

export const textOfRows = (buffer: IBuffer, first: number, length: number) =>
  Array.from({ length }, (_none, index) => buffer.getLine(first + index)?.translateToString(true) ?? '');

export function screenState({ buffer: { active }, modes }: Terminal): TerminalScreenState {
  const { first, text } = lineAround(active, active.baseY + active.cursorY);
  return {
    line: text,
    lineAbove: first > 0 ? lineAround(active, first - 1).text : '',
    isFullScreen: active.type === 'alternate',
    hasApplicationKeys: modes.applicationCursorKeysMode,
    bracketsPastes: modes.bracketedPasteMode,
  };
}
