import { smartPunctuation } from '../../utils/straighten';

export const LONGEST_INPUT = 32_000;

const plainForms: Record<string, string> = {
  ...smartPunctuation,
  '–': '-',
  '…': '...',
  '\u00a0': ' ',
  '\u3000': ' ',
};
const quotedOrSmart = new RegExp(`'[^']*'|"[^"]*"|[${Object.keys(plainForms).join('')}]`, 'g');

/** Undoes a keyboard's smart punctuation. Between plain quotes it was meant, and stays. */
export const straighten = (typed: string) =>
  typed.replace(quotedOrSmart, (found) => plainForms[found] ?? found);

/** Pasted text can hide keys, such as Escape or Ctrl-U, that would make it do other than it shows. */
export const withoutHiddenKeys = (pasted: string) =>
  pasted
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0b-\x1f\x7f-\x9f\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g, '');

/** How many characters one change of a field took out, and what it put in. */
export function editBetween(before: string, after: string) {
  const [old, now] = [[...before], [...after]];
  const shorter = Math.min(old.length, now.length);
  let start = 0;
  while (start < shorter && old[start] === now[start]) start += 1;
  let kept = 0;
  while (start + kept < shorter && old.at(-1 - kept) === now.at(-1 - kept)) kept += 1;
  return {
    removed: old.length - start - kept,
    inserted: now.slice(start, now.length - kept).join(''),
  };
}

/** Control characters are spelt out, since a terminal acts on them even between quotes. */
export function changeFolderCommand(folder: string) {
  const spelt = (character: string) =>
    character === "'" ? "\\'" : `$'\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}'`;
  return `cd '${folder.replace(/['\0-\x1f\x7f]/g, (character) => `'${spelt(character)}'`)}'`;
}
