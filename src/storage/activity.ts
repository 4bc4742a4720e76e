import { z } from 'zod';

import type { RecordKind, Records } from './records';

const ENTRIES_KEPT = 200;

const entrySchema = z.object({
  /** `<server id>/<uuid>`, so that the entry goes with its server. */
  id: z.string(),
  serverId: z.string(),
  title: z.string(),
  startedAt: z.number(),
  /** Stored as `unknown` before the write is sent, which is the truth if the app then dies. */
  outcome: z.enum(['done', 'accepted', 'failed', 'cancelled', 'unknown']),
  detail: z.string().optional(),
  /** Present while the server may still be asked how the job ended. */
  trail: z.object({ kind: z.string(), data: z.unknown() }).optional(),
});

export type ActivityEntry = z.infer<typeof entrySchema>;

export const activityRecords: RecordKind<ActivityEntry> = { name: 'activity', schema: entrySchema };

export const newestFirst = (entries: Record<string, ActivityEntry>) =>
  Object.values(entries).sort((a, b) => b.startedAt - a.startedAt);

export async function addActivity(activity: Records<ActivityEntry>, entry: ActivityEntry) {
  await activity.put(entry.id, entry);
  const dropped = newestFirst(activity.state.getState()).slice(ENTRIES_KEPT);
  await Promise.all(dropped.map(({ id }) => activity.remove(id)));
}
