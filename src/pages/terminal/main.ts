import '@xterm/xterm/css/xterm.css';
import '../shared/page.css';
import './terminal.css';

import { FitAddon } from '@xterm/addon-fit';
import { Terminal } from '@xterm/xterm';

import { terminalColors } from '../../styles/terminalColors';
import { connectToApp } from '../shared/bridge';
import { addTouchOverlay } from './touchOverlay';
import type { FromTerminalPage, ToTerminalPage } from './messages';
import { screenState } from './screenState';
import { selectByTouch } from './selection';

const LINES_KEPT = 5000;
/** Leaving the alternate screen makes xterm.js draw its cursor, which otherwise waits for a focus. */
const SHOW_CURSOR = '\x1b[?47l';

function start() {
  const terminal = new Terminal({
    fontFamily: '"Space Mono", monospace',
    theme: terminalColors,
    scrollback: LINES_KEPT,
    minimumContrastRatio: 4.5,
    cursorInactiveStyle: 'block',
  });
  const fitter = new FitAddon();
  const frame = document.body.appendChild(document.createElement('main'));
  terminal.loadAddon(fitter);
  terminal.open(frame);
  terminal.write(SHOW_CURSOR);
  // Typing belongs to the app's own field: this one garbles what Android's keyboards compose.
  if (terminal.textarea) terminal.textarea.hidden = true;

  const send = connectToApp<ToTerminalPage, FromTerminalPage>(obey);
  const sendSelection = () => send({ type: 'selected', text: terminal.getSelection().trimEnd() });

  function fit() {
    // Behind another tab the page has no size, and the shell should keep the one it has.
    if (frame.clientHeight === 0 || frame.clientWidth === 0) return;
    fitter.fit();
    terminal.options.scrollback = LINES_KEPT - terminal.rows;
    send({ type: 'size', cols: terminal.cols, rows: terminal.rows });
  }
  const sizeWatcher = new ResizeObserver(fit);

  function obey(message: ToTerminalPage) {
    switch (message.type) {
      case 'write':
        return terminal.write(message.text, () => send({ type: 'written', screen: screenState(terminal) }));
      case 'textSize':
        terminal.options.fontSize = message.size;
        sizeWatcher.observe(frame);
        return fit();
      case 'showEnd':
        return terminal.scrollToBottom();
      case 'selectAll':
        terminal.selectAll();
        return sendSelection();
      case 'deselect':
        return terminal.clearSelection();
    }
  }

  terminal.onData((keys) => send({ type: 'report', keys }));
  terminal.onSelectionChange(() => terminal.hasSelection() || sendSelection());
  selectByTouch(terminal, addTouchOverlay(terminal), {
    onSelected: sendSelection,
    onTap: () => (terminal.hasSelection() ? terminal.clearSelection() : send({ type: 'tapped' })),
  });
}

// xterm.js measures its cells once, in whichever font is there.
void Promise.allSettled(
  ['normal', 'bold'].map((weight) => document.fonts.load(`${weight} 12px "Space Mono"`)),
).then(start);
