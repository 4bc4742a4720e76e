import { msg, verbatim } from '../../locales';
import { printable } from '../helper';

const LONGEST_NAME_BYTES = 255;
const MOST_NAMED = 5;
const CONTROL_PICTURES = 0x2400;

/** A name or path for the screen, where a line break or a byte that is not UTF-8 must not hide the rest. */
export const shown = (name: string) =>
  printable(name).replace(/\p{Cc}/gu, (control) =>
    control < ' ' ? String.fromCharCode(CONTROL_PICTURES + control.charCodeAt(0)) : '\ufffd',
  );

/** The one name, or how many there are. */
export const nameOrCount = (names: string[], count = names.length) =>
  count === 1 ? verbatim(shown(names.join())) : msg('files.items', { count });

export function someNames(names: string[], total = names.length) {
  const named = names.slice(0, MOST_NAMED);
  const [list, more] = [shown(named.join(', ')), total - named.length];
  return more > 0 ? msg('files.andMore', { names: list, more }) : verbatim(list);
}

/** A byte that is not UTF-8 travels as half a surrogate pair. */
export const fitsInName = (name: string) =>
  new TextEncoder().encode(name.replace(/\p{Cs}/gu, '?')).length <= LONGEST_NAME_BYTES;

/** `site.tar.gz` gives `site` and `.tar.gz`; `.env` has no extension. */
export function splitExtension(name: string) {
  const extension = /(\.tar)?\.[^.]{1,16}$/i.exec(name.slice(1))?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** The name itself if it is free, or else `name-2.ext` and so on, shortened to fit. */
export function freeName(name: string, taken: Set<string>) {
  const { stem, extension } = splitExtension(name);
  const letters = [...stem];
  for (let number = 1; ; number += 1) {
    const ending = number === 1 ? extension : `-${number}${extension}`;
    while (!fitsInName(letters.join('') + ending)) letters.pop();
    if (!taken.has(letters.join('') + ending)) return letters.join('') + ending;
  }
}
