import type { Terminal } from '@xterm/xterm';

import { textOfRows } from './screenState';

export function gridOf({ element, cols, rows }: Terminal) {
  const { left, top, width, height } =
    element?.querySelector('.xterm-screen')?.getBoundingClientRect() ?? new DOMRect();
  return { left, top, cellWidth: width / cols, cellHeight: height / rows };
}

/**
 * Covers the terminal with a clear pane that scrolls as the phone's own lists do, since xterm.js follows only
 * a mouse. It also keeps every touch from links in the output, and reads the rows out to a screen reader.
 */
export function coverWithGlass(terminal: Terminal) {
  const glass = document.body.appendChild(document.createElement('section'));
  const extent = glass.appendChild(document.createElement('div'));
  glass.className = 'glass';
  glass.tabIndex = 0;
  glass.setAttribute('role', 'img');
  let placedAt = 0;

  terminal.onRender(() => {
    const { active } = terminal.buffer;
    const { cellHeight } = gridOf(terminal);
    extent.style.height = `calc(100% + ${active.baseY * cellHeight}px)`;
    const row = Math.min(active.baseY, Math.max(0, Math.round(glass.scrollTop / cellHeight)));
    if (row !== active.viewportY) glass.scrollTop = active.viewportY * cellHeight;
    placedAt = glass.scrollTop;
    glass.setAttribute('aria-label', textOfRows(active, active.viewportY, terminal.rows).join('\n').trim());
  });

  glass.addEventListener('scroll', () => {
    const { cellHeight } = gridOf(terminal);
    if (glass.scrollTop === placedAt || cellHeight === 0) return;
    placedAt = glass.scrollTop;
    if (glass.scrollHeight - glass.clientHeight - placedAt < cellHeight / 2) terminal.scrollToBottom();
    else terminal.scrollToLine(Math.max(0, Math.round(placedAt / cellHeight)));
  });

  return glass;
}
