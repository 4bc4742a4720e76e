import { z } from 'zod';

import { editionSchema } from '../panel/client/edition';
import { problemSchema } from '../panel/client/problem';
import { snapshotSchema } from '../panel/system/status';
import type { RecordKind } from './records';

const serverSchema = z.object({
  id: z.string(),
  name: z.string(),
  baseUrl: z.string(),
  apiKeyRef: z.string(),
  allowSelfSigned: z.boolean(),
  /** The fingerprint of the one certificate that the user chose to trust. */
  pin: z.string().nullable(),
  edition: editionSchema,
  sortOrder: z.number(),
  createdAt: z.number(),
});

const statusSchema = z.object({
  lastStatus: z.enum(['online', 'offline', 'auth_error', 'unknown']),
  lastSnapshot: snapshotSchema.nullable(),
  /** When the snapshot was taken. */
  lastCheckedAt: z.number().nullable(),
  problem: problemSchema.nullable(),
  /** Refusals since the panel last let a call in. */
  refusals: z.number(),
});

export type Server = z.infer<typeof serverSchema>;
export type ServerStatus = z.infer<typeof statusSchema>;

export const serverRecords: RecordKind<Server> = { name: 'server', schema: serverSchema };

/** Apart from the server, so that a poll never rewrites what the user entered. */
export const statusRecords: RecordKind<ServerStatus> = { name: 'status', schema: statusSchema };

export const unknownStatus: ServerStatus = {
  lastStatus: 'unknown',
  lastSnapshot: null,
  lastCheckedAt: null,
  problem: null,
  refusals: 0,
};

export const inSortOrder = (servers: Record<string, Server>) =>
  Object.values(servers).sort((a, b) => a.sortOrder - b.sortOrder || a.createdAt - b.createdAt);
