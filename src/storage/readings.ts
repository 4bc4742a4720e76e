import { z } from 'zod';

import { applicationSchema } from '../panel/applications/list';
import type { RecordKind } from './records';

/** The last result of one check of a server. */
export interface Reading<Item> {
  /** From the last check that worked. */
  items: Item[];
  checkedAt: number | null;
  hasFailed: boolean;
  /** When it should be read again; 0 once a change has outdated it. */
  dueAt: number;
}

const named = { id: z.number(), name: z.string() };

const itemSchemas = {
  services: applicationSchema.extend({ stoppedByUserAt: z.number().optional() }),
  sites: z.object({
    ...named,
    label: z.string(),
    domains: z.array(z.string()),
    /** Null for a site that has no certificate or is stopped. */
    certificate: z.object({ endsOn: z.string(), daysLeft: z.number() }).nullable(),
  }),
  databases: z.object(named),
  /** Only the sites and databases that have a fault. */
  backups: z.object({
    ...named,
    kind: z.enum(['site', 'database']),
    fault: z.enum(['missing', 'failed', 'overdue']),
    lastUsableAt: z.number().nullable(),
  }),
};

export type Check = keyof typeof itemSchemas;
export type Seen = { [Name in Check]: z.infer<(typeof itemSchemas)[Name]> };
export type Readings = { [Name in Check]?: Reading<Seen[Name]> };

const readingKind = <Item>(name: Check, item: z.ZodType<Item>): RecordKind<Reading<Item>> => ({
  name: `${name}-reading`,
  schema: z.object({
    items: z.array(item),
    checkedAt: z.number().nullable(),
    hasFailed: z.boolean(),
    dueAt: z.number(),
  }),
});

/** A record for each check, so that reading the services never rewrites a thousand site names. */
export const readingRecords: { [Name in Check]: RecordKind<Reading<Seen[Name]>> } = {
  services: readingKind('services', itemSchemas.services),
  sites: readingKind('sites', itemSchemas.sites),
  databases: readingKind('databases', itemSchemas.databases),
  backups: readingKind('backups', itemSchemas.backups),
};
