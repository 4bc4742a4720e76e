import { z } from 'zod';

import { verbatim, type Message } from '../locales';
import type { RecordKind, Records } from './records';

const ENTRIES_KEPT = 200;

export const messageSchema: z.ZodType<Message> = z.lazy(() =>
  z.object({
    key: z.string().optional(),
    values: z.record(z.string(), z.union([z.string(), z.number(), messageSchema]).catch('')).optional(),
    text: z.string(),
  }),
);

const storedChange = z.object({ kind: z.string(), data: z.unknown() });

const entrySchema = z.object({
  /** `<server id>/<uuid>`, so that the entry goes with its server. */
  id: z.string(),
  serverId: z.string(),
  title: messageSchema,
  startedAt: z.number(),
  endedAt: z.number().optional(),
  /** Stored as `unknown` before the write is sent, which is the truth if the app then dies. */
  outcome: z.enum(['done', 'accepted', 'stopped', 'failed', 'cancelled', 'unknown']),
  /** What was done, or why it was not. */
  summary: messageSchema.optional(),
  warnings: z.array(messageSchema).optional(),
  details: z.array(messageSchema).optional(),
  keptFile: z.string().optional(),
  /** Present while the server may still be asked how the job ended. */
  checkpoint: storedChange.optional(),
  undo: storedChange.extend({ expiresAt: z.number().optional() }).optional(),
  undoneAt: z.number().optional(),
});

export type ActivityEntry = z.infer<typeof entrySchema>;

/** Version 1 kept finished sentences, and followed unfinished jobs in ways that no longer exist. */
function fromVersion1(older: unknown) {
  const { title, detail, ...rest } = z
    .looseObject({ title: z.string(), detail: z.string().optional() })
    .parse(older);
  return { ...rest, title: verbatim(title), summary: detail === undefined ? undefined : verbatim(detail) };
}

export const activityRecords: RecordKind<ActivityEntry> = {
  name: 'activity',
  schema: entrySchema,
  migrations: [fromVersion1],
};

export const newestFirst = (entries: Record<string, ActivityEntry>) =>
  Object.values(entries)
    .reverse()
    .sort((a, b) => b.startedAt - a.startedAt);

export const canUndo = ({ undo }: Pick<ActivityEntry, 'undo'>, now = Date.now()) =>
  undo !== undefined && now < (undo.expiresAt ?? Infinity);

export async function addActivity(activity: Records<ActivityEntry>, entry: ActivityEntry) {
  await activity.put(entry.id, entry);
  const dropped = newestFirst(activity.state.getState())
    .slice(ENTRIES_KEPT)
    .filter(({ checkpoint }) => !checkpoint);
  await Promise.all(dropped.map(({ id }) => activity.remove(id)));
}
