import { z } from 'zod';

export type ToTerminalPage =
  | { type: 'write'; text: string }
  | { type: 'textSize'; size: number }
  | { type: 'showEnd' | 'selectAll' | 'deselect' };

const screenSchema = z.object({
  /** The end of the line that holds the cursor, and of the one before it. */
  line: z.string(),
  lineAbove: z.string(),
  isFullScreen: z.boolean(),
  hasApplicationKeys: z.boolean(),
  bracketsPastes: z.boolean(),
});

export const fromTerminalPage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('written'), screen: screenSchema }),
  z.object({ type: z.literal('size'), cols: z.int().positive(), rows: z.int().positive() }),
  // Programs ask a terminal for its kind and its cursor's place. Only numbers go back, so output can type nothing.
  z.object({ type: z.literal('report'), keys: z.string().regex(/^\x1b\[[?>]?[\d;]*[Rcn]$/) }),
  z.object({ type: z.literal('selected'), text: z.string() }),
  z.object({ type: z.literal('tapped') }),
]);

export type TerminalScreenState = z.infer<typeof screenSchema>;
export type FromTerminalPage = z.infer<typeof fromTerminalPage>;
