import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { FromTerminalPage, TerminalScreenState, ToTerminalPage } from '../../pages/terminal/messages';
import type { Panel } from '../../panel/client/panel';
import { closeReason, type CloseReason } from '../../panel/terminal/closeReasons';
import { CLEAR_LINE, ENTER } from '../../panel/terminal/keys';
import type { TerminalLink, TerminalSize } from '../../panel/terminal/link';
import type { SshLogin } from '../../panel/terminal/login';
import { openTerminal } from '../../panel/terminal/openTerminal';
import { asksForSecret, promptOwner } from '../../panel/terminal/prompts';
import { changeFolderCommand } from '../../panel/terminal/typedText';
import { createOutputFeed } from './outputFeed';

/** A keyboard slides in through many sizes, and a program redraws for each one that it hears of. */
const SIZE_SETTLES_MS = 120;

const blankScreen: TerminalScreenState = {
  line: '',
  lineAbove: '',
  isFullScreen: false,
  hasApplicationKeys: false,
  bracketsPastes: false,
};

/** Ends the modes that the last shell's program left on, and starts a new line. */
const freshStart = ({ isFullScreen }: TerminalScreenState) =>
  `${isFullScreen ? '\x1b[?1049l' : ''}\x1b[!p\r\n`;

interface SessionState {
  phase: 'idle' | 'connecting' | 'connected' | 'disconnected';
  closeReason: CloseReason | null;
  hasHadShell: boolean;
  isJoined: boolean;
  /** The shell is new, and nothing has been typed into it. */
  isUntouched: boolean;
  screen: TerminalScreenState;
  wantsSecret: boolean;
  selection: string;
  /** Where "Open terminal here" wants the shell, until it is free to go there. */
  folder: string | null;
}

/** Prompts take any form, but none is blank, and `>` continues an unfinished command. */
export const mayBeAtPrompt = ({ screen, wantsSecret }: SessionState) =>
  !wantsSecret && !screen.isFullScreen && /^[^>]/.test(screen.line);

export type Session = ReturnType<typeof createSession>;

/** Joins one server's shell to the page that draws it. It never opens a link unless told to. */
export function createSession(getPanel: () => Panel, post: (message: ToTerminalPage) => void) {
  const state = createStore<SessionState>(() => ({
    phase: 'idle',
    closeReason: null,
    hasHadShell: false,
    isJoined: false,
    isUntouched: false,
    screen: blankScreen,
    wantsSecret: false,
    selection: '',
    folder: null,
  }));
  const feed = createOutputFeed((text) => post({ type: 'write', text }));
  let link: TerminalLink | undefined;
  let onSettled: ((failure: CloseReason | null) => void) | undefined;
  let size: TerminalSize | undefined;
  let sizeSettling: ReturnType<typeof setTimeout> | undefined;
  /** From the shell's first prompt. Any other prompt is a program's, such as ssh's or a container's. */
  let shellOwner: string | undefined;
  let awaitsEcho = false;

  const canType = () => state.getState().phase === 'connected' && onlineManager.isOnline();
  const sendSize = () => size && link?.resize(size);

  function isAtPrompt() {
    const { screen, isUntouched } = state.getState();
    const owner =
      screen.isFullScreen || awaitsEcho || !feed.isDrained() ? undefined : promptOwner(screen.line);
    if (isUntouched) shellOwner ??= owner;
    return owner !== undefined && owner === shellOwner;
  }

  function type(keys: string) {
    if (!canType()) return false;
    awaitsEcho = true;
    link?.type(keys);
    post({ type: 'showEnd' });
    state.setState({ isJoined: false, isUntouched: false });
    return true;
  }

  function enterFolder() {
    const { folder } = state.getState();
    if (folder === null || !mayBeAtPrompt(state.getState())) return;
    // After a half-typed `rm -rf `, the folder would be its argument.
    const keys = (isAtPrompt() ? '' : CLEAR_LINE) + changeFolderCommand(folder) + ENTER;
    if (type(keys)) state.setState({ folder: null });
  }

  function onOpen(isJoined: boolean) {
    const { hasHadShell, screen } = state.getState();
    shellOwner = undefined;
    if (hasHadShell) feed.push(freshStart(screen));
    state.setState({
      phase: 'connected',
      closeReason: null,
      hasHadShell: true,
      isJoined,
      isUntouched: !isJoined,
      screen: blankScreen,
    });
    sendSize();
    onSettled?.(null);
  }

  function onOutput(text: string) {
    awaitsEcho = false;
    feed.push(text);
  }

  function onEnd(how: CloseReason) {
    state.setState({ phase: 'disconnected', closeReason: how, isJoined: false, wantsSecret: false });
    onSettled?.(how);
  }

  function onWritten(screen: TerminalScreenState) {
    state.setState({ screen, wantsSecret: asksForSecret(screen.line || screen.lineAbove) });
    feed.onWritten();
    if (state.getState().isUntouched && isAtPrompt()) enterFolder();
  }

  return {
    state,
    canType,
    /** False if nothing was sent. Keys are never held back for later. */
    type,
    enterFolder,
    onPageRestart: feed.replay,

    /** Resolves to null once a shell is open, or else to the reason why none is. */
    open: (login: SshLogin | null) =>
      new Promise<CloseReason | null>((resolve) => {
        link?.close(isAtPrompt());
        onSettled = resolve;
        state.setState({ phase: 'connecting' });
        link = openTerminal(getPanel(), login, { onOpen, onOutput, onEnd });
      }),

    close(reason: 'closed' | 'background') {
      const { phase } = state.getState();
      link?.close(isAtPrompt());
      if (phase === 'connected' || phase === 'connecting') onEnd(closeReason(reason));
    },

    wantFolder(folder: string | null) {
      state.setState({ folder });
      if (isAtPrompt()) enterFolder();
    },

    onPageMessage(message: FromTerminalPage) {
      if (message.type === 'written') onWritten(message.screen);
      if (message.type === 'selected') state.setState({ selection: message.text });
      if (message.type === 'report' && !feed.isReplaying()) link?.type(message.keys);
      if (message.type === 'size' && (message.cols !== size?.cols || message.rows !== size.rows)) {
        clearTimeout(sizeSettling);
        sizeSettling = setTimeout(sendSize, size ? SIZE_SETTLES_MS : 0);
        size = message;
      }
    },
  };
}
