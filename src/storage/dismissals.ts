import { z } from 'zod';

import type { RecordKind } from './records';

/** For each server: the state in which each "Needs attention" row was dismissed, by its kind and subject. */
export const dismissalRecords: RecordKind<Record<string, Record<string, string>>> = {
  name: 'dismissals',
  schema: z.record(z.string(), z.record(z.string(), z.string())),
};
