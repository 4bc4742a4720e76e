export const CTRL_C = '\x03';
export const TAB = '\t';
export const ENTER = '\r';
export const ESCAPE = '\x1b';
export const BACKSPACE = '\x7f';
/** Ctrl-E, then Ctrl-U. */
export const CLEAR_LINE = '\x05\x15';

const cursorLetters = { up: 'A', down: 'B', right: 'C', left: 'D', home: 'H', end: 'F' };

export type CursorKey = keyof typeof cursorLetters;

/** Programs such as less and top switch these keys to their "application" codes, and know no others. */
export const cursorKey = (key: CursorKey, hasApplicationKeys: boolean) =>
  `${ESCAPE}${hasApplicationKeys ? 'O' : '['}${cursorLetters[key]}`;

/** What Ctrl and this character send together; null where the pair means nothing. */
export const withCtrl = (character: string) =>
  /^[ @-_a-z]$/.test(character) ? String.fromCharCode(character.charCodeAt(0) & 0x1f) : null;

/** A program that asks for bracketed pastes takes the tabs and line ends inside one as text, not as keys. */
export function textAsKeys(text: string, bracketsPastes: boolean) {
  const keys = text.replace(/\n/g, ENTER);
  return bracketsPastes && /[\t\n]/.test(text) ? `${ESCAPE}[200~${keys}${ESCAPE}[201~` : keys;
}
