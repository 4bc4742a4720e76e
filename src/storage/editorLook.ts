import { z } from 'zod';

import type { RecordKind } from './records';

export const textSizes = { least: 9, most: 25, step: 2 };

const editorLookSchema = z.object({
  wraps: z.boolean().default(true),
  textSize: z.number().min(textSizes.least).max(textSizes.most).default(13),
});

export type EditorLook = z.infer<typeof editorLookSchema>;

export const editorLookRecords: RecordKind<EditorLook> = { name: 'editor-look', schema: editorLookSchema };
export const defaultEditorLook = editorLookSchema.parse({});
