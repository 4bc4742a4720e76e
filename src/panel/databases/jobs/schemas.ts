import { z } from 'zod';

import type { DatabaseRef } from '../list';

/** A request carries no more of a row than this. */
export const referenceTo = ({ id, name }: DatabaseRef) => ({ id, name });

export const names = z.array(z.string());

export const dumpFileSchema = z.object({
  path: z.string(),
  fileName: z.string(),
  sizeBytes: z.number(),
  madeAt: z.number(),
});

export const objectCountsSchema = z.object({
  views: z.number(),
  triggers: z.number(),
  routines: z.number(),
  events: z.number(),
});

export const waySchema = z.enum(['swap', 'inPlace', 'patch']);
export type Way = z.infer<typeof waySchema>;

export const adaptationSchema = z.object({
  kind: z.enum(['database', 'definer', 'collation', 'mode', 'setting', 'function', 'security', 'generated']),
  from: z.string(),
  to: z.string().nullable(),
});
export type Adaptation = z.infer<typeof adaptationSchema>;
