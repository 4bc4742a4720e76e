import { z } from 'zod';

import type { Edition } from '../../client/edition';
import type { Panel } from '../../client/panel';
import { defineJob, helperRead } from '../../helper';
import type { DatabaseRef } from '../list';
import { names, objectCountsSchema, referenceTo } from './schemas';
import { databaseErrors } from './wording';

const sizesJob = defineJob({ name: 'databases.sizes', result: z.record(z.string(), z.number()) });

/** Bytes by database id. A database that MySQL lacks, or whose server cannot be reached, is left out. */
export const readSizes = (panel: Panel) => helperRead(panel, sizesJob, {});

const contentsSchema = z.object({
  sizeBytes: z.number(),
  tables: z.array(
    z.object({
      name: z.string(),
      /** Null, as are its rows, for a table that MySQL cannot open. */
      engine: z.string().nullable(),
      rows: z.number().nullable(),
      isEstimate: z.boolean(),
      sizeBytes: z.number(),
    }),
  ),
  counts: objectCountsSchema,
  charset: z.string(),
  columnCharsets: names,
  /** It has a FLOAT column that mysqldump rounds to six digits. */
  hasFloats: z.boolean(),
});
export type Contents = z.infer<typeof contentsSchema>;

const contentsJob = defineJob({ name: 'databases.contents', result: contentsSchema, errors: databaseErrors });

export const readContents = (panel: Panel, database: DatabaseRef) =>
  helperRead(panel, contentsJob, { database: referenceTo(database) });

const BEYOND_UTF8MB3 = ['utf8mb4', 'utf16', 'utf16le', 'utf32', 'gb18030'];

/** The panel dumps in the database's default charset. Only aaPanel 7 and later widen utf8 to utf8mb4. */
function losesCharacters({ hasV2 }: Edition, { charset, columnCharsets }: Contents) {
  if (charset === 'gbk' || charset === 'big5') {
    return columnCharsets.some((column) => column !== charset && column !== 'ascii');
  }
  return !hasV2 && charset !== 'utf8mb4' && columnCharsets.some((column) => BEYOND_UTF8MB3.includes(column));
}

export type Loss = 'triggers' | 'characters' | 'digits';

/** What the panel's scheduled backup of this database would lack. */
export function panelTaskLosses(edition: Edition, contents: Contents): Loss[] {
  const keepsTriggers = edition.family === 'aapanel' && !edition.hasV2;
  const losses: Loss[] = [];
  if (contents.counts.triggers > 0 && !keepsTriggers) losses.push('triggers');
  if (losesCharacters(edition, contents)) losses.push('characters');
  if (contents.hasFloats) losses.push('digits');
  return losses;
}
