import type { FileEntry } from './listing';

export const sortFields = ['name', 'sizeBytes', 'modifiedAt'] as const;

export interface Order {
  by: (typeof sortFields)[number];
  isDescending: boolean;
}

export const byName: Order = { by: 'name', isDescending: false };

/** Puts `2` before `10`. Hermes's collator crosses into native code for each comparison, which is too slow. */
const naturalKey = (name: string) => name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(16, '0'));

/** Folders come first in any order. Their listed size says nothing, so by size they go by name. */
export function sortEntries(entries: FileEntry[], { by, isDescending }: Order) {
  const direction = isDescending ? -1 : 1;
  return entries
    .map((entry) => ({
      entry,
      key: naturalKey(entry.name),
      figure: by === 'name' || (by === 'sizeBytes' && entry.isDir) ? 0 : entry[by],
    }))
    .sort(
      (a, b) =>
        Number(b.entry.isDir) - Number(a.entry.isDir) ||
        (a.figure - b.figure) * direction ||
        (Number(a.key > b.key) - Number(a.key < b.key)) * (by === 'name' ? direction : 1),
    )
    .map(({ entry }) => entry);
}
