import { z } from 'zod';

import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';

const summarySchema = z
  .object({
    totalBytes: z.number(),
    usedBytes: z.number(),
    freeBytes: z.number(),
    inodes: z.number(),
    usedInodes: z.number(),
    /** The part of the recycle bin that is on this disk. Emptying it leaves deleted databases. */
    bin: z.object({ isOn: z.boolean(), items: z.number(), bytes: z.number(), databaseBytes: z.number() }),
    /** Deleted files that are still open, and the program that has most of them. */
    held: z.object({ bytes: z.number(), program: z.string() }),
  })
  .transform((disk) => ({
    ...disk,
    // As `df` counts: without the reserve that only root can use.
    usedPct: (100 * disk.usedBytes) / (disk.usedBytes + disk.freeBytes || 1),
    inodesUsedPct: (100 * disk.usedInodes) / (disk.inodes || 1),
  }));

export type DiskSummary = z.infer<typeof summarySchema>;

const summaryJob = defineJob({ name: 'disks.summary', result: summarySchema });

/** Exact and current, where the status call's figures are rounded and cached. */
export const readDiskSummary = (panel: Panel, path: string, signal?: AbortSignal) =>
  helperRead(panel, summaryJob, { path }, { signal });
