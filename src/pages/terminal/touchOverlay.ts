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
export function addTouchOverlay(terminal: Terminal) {
  const overlay = document.body.appendChild(document.createElement('section'));
  const extent = overlay.appendChild(document.createElement('div'));
  overlay.className = 'overlay';
  overlay.tabIndex = 0;
  overlay.setAttribute('role', 'img');
  let placedAt = 0;

  terminal.onRender(() => {
    const { active } = terminal.buffer;
    const { cellHeight } = gridOf(terminal);
    extent.style.height = `calc(100% + ${active.baseY * cellHeight}px)`;
    const row = Math.min(active.baseY, Math.max(0, Math.round(overlay.scrollTop / cellHeight)));
    if (row !== active.viewportY) overlay.scrollTop = active.viewportY * cellHeight;
    placedAt = overlay.scrollTop;
    overlay.setAttribute('aria-label', textOfRows(active, active.viewportY, terminal.rows).join('\n').trim());
  });

  overlay.addEventListener('scroll', () => {
    const { cellHeight } = gridOf(terminal);
    if (overlay.scrollTop === placedAt || cellHeight === 0) return;
    placedAt = overlay.scrollTop;
    if (overlay.scrollHeight - overlay.clientHeight - placedAt < cellHeight / 2) terminal.scrollToBottom();
    else terminal.scrollToLine(Math.max(0, Math.round(placedAt / cellHeight)));
  });

  return overlay;
}
