import { tidy } from '../client/rules';
import { foldForSearch } from '../client/search';
import type { LogEntry } from './entry';

/** The entries that hold every word, in any order and any case. */
export function searchEntries(entries: LogEntry[], search: string) {
  const words = foldForSearch(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ label = '', text }) => {
    const folded = foldForSearch(`${label} ${text}`);
    return words.every((word) => folded.includes(word));
  });
}

/** The panel looks for one word only, so it gets the longest, and `searchEntries` does the rest. */
export const wordForPanel = (search: string) =>
  tidy(search)
    .split(/[^\w.\u00c0-\u1fff\u3040-\ud7ff-]+/)
    .reduce((longest, word) => (word.length > longest.length ? word : longest));
