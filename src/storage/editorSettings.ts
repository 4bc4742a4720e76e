import { z } from 'zod';

import type { RecordKind } from './records';

export const textSizes = { least: 9, most: 25, step: 2 };

const editorSettingsSchema = z.object({
  wraps: z.boolean().default(true),
  textSize: z.number().min(textSizes.least).max(textSizes.most).default(13),
});

export type EditorSettings = z.infer<typeof editorSettingsSchema>;

export const editorSettingsRecords: RecordKind<EditorSettings> = {
  name: 'editor-look',
  schema: editorSettingsSchema,
};
export const defaultEditorSettings = editorSettingsSchema.parse({});
