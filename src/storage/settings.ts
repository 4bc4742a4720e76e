import { z } from 'zod';

import type { RecordKind } from './records';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['system', 'en', 'zh']).default('system'),
  appLock: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS_ID = 'app';
export const settingsRecords: RecordKind<Settings> = { name: 'settings', schema: settingsSchema };
export const defaultSettings = settingsSchema.parse({});
