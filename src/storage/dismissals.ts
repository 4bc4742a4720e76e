import { z } from 'zod';

import type { RecordKind } from './records';

export type Dismissals = Record<string, Record<string, string>>;

/** For each server: the state in which each alert was dismissed, by its kind and subject. */
export const dismissalRecords: RecordKind<Dismissals> = {
  name: 'dismissals',
  schema: z.record(z.string(), z.record(z.string(), z.string())),
};
