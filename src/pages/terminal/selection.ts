import type { Terminal } from '@xterm/xterm';

import { gridOf } from './touchOverlay';

const LONG_PRESS_MS = 400;

/** Cells counted from the start of the buffer; `to` is past the last. */
interface Span {
  from: number;
  to: number;
}

function wordAt(terminal: Terminal, { clientX, clientY }: PointerEvent): Span {
  const { cols, rows, buffer } = terminal;
  const { left, top, cellWidth, cellHeight } = gridOf(terminal);
  const within = (place: number, count: number) => Math.min(count - 1, Math.max(0, Math.floor(place)));
  const row = buffer.active.viewportY + within((clientY - top) / cellHeight, rows);
  const line = buffer.active.getLine(row);
  function isInWord(column: number) {
    const cell = line?.getCell(column);
    // The second half of a wide character is an empty cell of no width.
    return cell !== undefined && (cell.getWidth() === 0 || cell.getChars().trim() !== '');
  }

  let from = within((clientX - left) / cellWidth, cols);
  let to = from + 1;
  while (isInWord(from) && isInWord(from - 1)) from -= 1;
  while (isInWord(to - 1) && isInWord(to)) to += 1;
  return { from: row * cols + from, to: row * cols + to };
}

/** A long press selects a word, and a drag from there selects more. */
export function selectByTouch(
  terminal: Terminal,
  overlay: HTMLElement,
  { onSelected, onTap }: { onSelected: () => void; onTap: () => void },
) {
  let pressed: PointerEvent | null = null;
  let anchor: Span | null = null;
  let holding: number | undefined;

  function extendTo(event: PointerEvent) {
    anchor ??= wordAt(terminal, pressed ?? event);
    const word = wordAt(terminal, event);
    const from = Math.min(anchor.from, word.from);
    const { cols } = terminal;
    terminal.select(from % cols, Math.floor(from / cols), Math.max(anchor.to, word.to) - from);
  }

  function release({ type }: PointerEvent) {
    window.clearTimeout(holding);
    if (anchor) onSelected();
    else if (type === 'pointerup') onTap();
    pressed = anchor = null;
  }

  overlay.addEventListener('pointerdown', (event) => {
    window.clearTimeout(holding);
    pressed = event;
    overlay.setPointerCapture(event.pointerId);
    holding = window.setTimeout(() => extendTo(event), LONG_PRESS_MS);
  });
  overlay.addEventListener('pointermove', (event) => {
    if (!anchor && pressed?.pointerType !== 'mouse') return;
    window.clearTimeout(holding);
    extendTo(event);
  });
  overlay.addEventListener('pointerup', release);
  overlay.addEventListener('pointercancel', release);
  overlay.addEventListener('touchmove', (event) => anchor && event.preventDefault(), { passive: false });
  overlay.addEventListener('contextmenu', (event) => event.preventDefault());
}
