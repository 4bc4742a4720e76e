import { tidy } from './rules';

/** Phone keyboards curl quotes, and Chinese ones widen letters and punctuation. */
export const foldForSearch = (text: string) =>
  tidy(text).toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

/** Gives a test of whether a text holds what was typed. */
export function matcherFor(search: string) {
  const sought = foldForSearch(search);
  return (text: string) => foldForSearch(text).includes(sought);
}
