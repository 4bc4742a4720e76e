import { z } from 'zod';

import type { Panel } from '../client/panel';
import { defineJob, helperRead } from '../helper';

/** `path` is the copy's own, and `replacedAt` is in Unix seconds. */
const versionSchema = z.object({ path: z.string(), replacedAt: z.number(), sizeBytes: z.number() });

export type EarlierVersion = z.infer<typeof versionSchema>;

const historyJob = defineJob({
  name: 'editor.history',
  result: z.object({ isOn: z.boolean(), versions: z.array(versionSchema) }),
});

/** Newest first, whether our editor or the panel's kept them. */
export const readHistory = (panel: Panel, path: string, options?: { signal?: AbortSignal }) =>
  helperRead(panel, historyJob, { path }, options);
