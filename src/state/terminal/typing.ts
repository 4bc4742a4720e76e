import { createStore } from 'zustand/vanilla';

import { BACKSPACE, CLEAR_LINE, CTRL_C, ENTER, TAB, textAsKeys, withCtrl } from '../../panel/terminal/keys';
import { stopsPanel } from '../../panel/terminal/panelCommands';
import { editBetween, LONGEST_INPUT, straighten, withoutHiddenKeys } from '../../panel/terminal/typedText';
import type { Session } from './session';

interface Parts {
  session: Pick<Session, 'state' | 'type' | 'canType'>;
  /** Newest first. */
  history: { list: () => string[]; add: (command: string) => void };
  confirmLines: (lines: string[]) => Promise<boolean>;
  onTooLong: () => void;
}

/** A second tap on Send finds the field empty, and its bare Enter would answer the command's first question. */
const DOUBLE_TAP_MS = 600;

/** `isSecret` stays with text that was typed under a mask, even once its prompt has gone. */
const emptyDraft = { text: '', isSecret: false, isRevealed: false, wouldStopPanel: false };
const initial = { ...emptyDraft, isDirect: false, isCtrlHeld: false, isHidden: false };

export const isMasked = ({ isHidden, isSecret, isRevealed }: typeof initial, wantsSecret: boolean) =>
  isHidden || ((wantsSecret || isSecret) && !isRevealed);

/** The input field. It sends a line on Send or, in direct mode, each key as it is typed. */
export function createTyping({ session, history, confirmLines, onTooLong }: Parts) {
  const state = createStore(() => initial);
  /** The user's own line, while the field shows an old command or direct keys. */
  let setAside = emptyDraft;
  let stepsBack = 0;
  let cursor: number | null = null;
  /** Tab gave the shell the start of this line, so the field holds only a part of the command. */
  let isContinuation = false;
  let sentAt = 0;

  const draft = ({ text, isSecret, isRevealed } = state.getState()) => ({
    ...emptyDraft,
    text,
    isSecret,
    isRevealed,
  });
  const asKeys = (text: string) => textAsKeys(text, session.state.getState().screen.bracketsPastes);

  function holdsSecret() {
    const { isSecret, isHidden } = state.getState();
    return isSecret || isHidden || session.state.getState().wantsSecret;
  }

  function write(text: string) {
    state.setState(text === '' ? emptyDraft : { text, isSecret: holdsSecret(), wouldStopPanel: false });
    if (text === '') stepsBack = 0;
  }

  /** A key that is not text. Tab first hands over the line so far, for the shell to complete. */
  function press(key: string) {
    const { text, isDirect, isSecret } = state.getState();
    const begun = key === TAB && !isDirect && !isSecret && !text.includes('\n') ? straighten(text) : '';
    state.setState({ isCtrlHeld: false });
    if (!session.type(begun + key)) return;
    isContinuation = begun !== '' || (isContinuation && key !== CTRL_C && key !== ENTER);
    if (begun || isDirect || (isSecret && key === CTRL_C)) write('');
  }

  async function submit() {
    const { text, isDirect } = state.getState();
    if (!session.canType() || (!isDirect && text === '' && Date.now() - sentAt < DOUBLE_TAP_MS)) return;
    const isCommand = !holdsSecret() && !session.state.getState().screen.isFullScreen;
    if (isCommand && stopsPanel(straighten(text))) state.setState({ wouldStopPanel: true });
    else await send();
  }

  async function send() {
    const { text, isDirect } = state.getState();
    if (isDirect) return press(ENTER);
    const isSecret = holdsSecret();
    const line = (isSecret ? text : straighten(text)).replace(/\n+$/, '');
    if (
      line.includes('\n') &&
      !(await confirmLines((isSecret ? line.replace(/.+/g, '•••') : line).split('\n')))
    )
      return;
    // A second tap asks its question too, and by then the lines have been sent.
    if (state.getState().text !== text || !session.type(asKeys(line) + ENTER)) return;
    sentAt = Date.now();
    if (!isSecret && !isContinuation && /^\S/.test(line)) history.add(line);
    isContinuation = false;
    write('');
  }

  async function typeDirectly(text: string, typed: string) {
    const { inserted } = editBetween(text, typed);
    if (inserted.includes('\n')) {
      if (await confirmLines(inserted.replace(/\n$/, '').split('\n'))) press(asKeys(inserted));
      return;
    }
    // A pasted text is left as it is: it may be prose for an editor.
    const isOneKey = inserted.length === 1 && typed.endsWith(inserted) && !holdsSecret();
    const next = isOneKey ? typed.slice(0, -1) + straighten(inserted) : typed;
    const edit = editBetween(text, next);
    if (session.type(BACKSPACE.repeat(edit.removed) + asKeys(edit.inserted))) write(next);
  }

  function change(fieldText: string) {
    if (fieldText.length > LONGEST_INPUT) return onTooLong();
    const { text, isDirect, isCtrlHeld } = state.getState();
    const typed = withoutHiddenKeys(fieldText);
    const { inserted } = editBetween(text, typed);
    const controlKey = isCtrlHeld && withCtrl(inserted);
    state.setState({ isCtrlHeld: false });

    if (controlKey) press(controlKey);
    // Some keyboards give Enter as a line end in the text.
    else if (inserted === '\n') void submit();
    else if (isDirect) void typeDirectly(text, typed);
    else write(typed);
  }

  function setDirect(isDirect: boolean) {
    if (isDirect === state.getState().isDirect) return;
    if (isDirect) setAside = draft();
    [stepsBack, cursor] = [0, null];
    state.setState({ ...(isDirect ? emptyDraft : setAside), isDirect });
  }

  // A password meant for one shell must not become the next one's first command.
  session.state.subscribe(({ phase }, before) => {
    if (phase === before.phase) return;
    if (phase === 'disconnected') setDirect(false);
    if (state.getState().isSecret) write('');
  });

  return {
    state,
    change,
    submit,
    /** Sends a line that `submit` held back. */
    sendAnyway: send,
    press,
    setDirect,
    toggleCtrl: () => state.setState(({ isCtrlHeld }) => ({ isCtrlHeld: !isCtrlHeld })),
    onCursorMove: (place: number) => void (cursor = place),

    /** Puts a whole command in place of the line, and of any part that Tab has handed to the shell. */
    replace(text: string) {
      setDirect(false);
      if (isContinuation && session.type(CLEAR_LINE)) isContinuation = false;
      [stepsBack, cursor] = [0, null];
      state.setState({ ...emptyDraft, text });
    },

    insert(addition: string) {
      const { text, isDirect } = state.getState();
      const place = isDirect ? text.length : Math.min(cursor ?? text.length, text.length);
      cursor = place + addition.length;
      change(text.slice(0, place) + addition + text.slice(place));
    },

    /** An empty field reports no change, but the shell's own line may have something to delete. */
    onBackspace() {
      const { text, isDirect } = state.getState();
      if (text === '' && (isDirect || isContinuation)) press(BACKSPACE);
    },

    /** 1 goes to an older command, and -1 to a newer one or back to the user's own line. */
    recall(step: 1 | -1) {
      const target = stepsBack + step;
      const text = history.list()[target - 1];
      if (target !== 0 && text === undefined) return;
      if (stepsBack === 0) setAside = draft();
      [stepsBack, cursor] = [target, null];
      state.setState(text === undefined ? setAside : { ...emptyDraft, text });
    },

    setMasked(isHidden: boolean) {
      const isSecret = state.getState().text !== '';
      const isRevealed = !isHidden && (isSecret || session.state.getState().wantsSecret);
      state.setState({ isHidden, isSecret, isRevealed });
    },
  };
}
