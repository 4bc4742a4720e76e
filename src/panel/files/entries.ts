import { z } from 'zod';

import { joinPath } from './paths';

/** The panels' own pages repeat entries or scatter the folders, so a folder comes whole, up to this. */
export const MOST_ENTRIES = 20_000;

/** An entry as the helper describes it. For a link, the figures are those of what it leads to. */
export const rowSchema = z.object({
  name: z.string(),
  isDir: z.boolean(),
  sizeBytes: z.number(),
  /** Milliseconds since 1970, in whole seconds; 0 for a broken link. */
  modifiedAt: z.number(),
  perms: z.string(),
  owner: z.string(),
  linkTarget: z.string().nullable(),
});

export type FileEntry = z.infer<typeof rowSchema> & { path: string };

export interface Folder {
  path: string;
  entries: FileEntry[];
  /** Counts also those that are not listed. */
  total: number;
  hasRecycleBin: boolean;
}

export const entryIn = (folder: string, row: z.infer<typeof rowSchema>): FileEntry => ({
  ...row,
  path: joinPath(folder, row.name),
});

export const placedRowSchema = z
  .object({ folder: z.string(), entry: rowSchema })
  .transform(({ folder, entry }) => entryIn(folder, entry));
