import { z } from 'zod';

import { editSchema, type Edit } from '../../utils/edits';

export interface Appearance {
  isDark: boolean;
  wraps: boolean;
  textSize: number;
  /** The text area's accessible name. */
  label: string;
}

export interface Opening {
  /** Comes back with the edits, so that a late message is not taken for edits to a newer text. */
  revision: number;
  path: string;
  text: string;
  edits: Edit[];
  isReadOnly: boolean;
}

export interface Query {
  search: string;
  replace: string;
  caseSensitive: boolean;
}

export type Command =
  | 'undo'
  | 'redo'
  | 'indent'
  | 'left'
  | 'right'
  | 'hideKeyboard'
  | 'findNext'
  | 'findPrevious'
  | 'replaceNext'
  | 'replaceAll';

export type ToEditor =
  | ({ kind: 'appearance' } & Appearance)
  | ({ kind: 'open' } & Opening)
  | { kind: 'run'; command: Command }
  | { kind: 'type'; text: string }
  | { kind: 'rewrite'; text: string }
  | { kind: 'goToLine'; line: number; focus: boolean }
  /** Null ends the search. */
  | { kind: 'find'; query: Query | null };

export const fromEditor = z.discriminatedUnion('kind', [
  /** All the edits since the text was opened. */
  z.object({ kind: z.literal('edited'), revision: z.number(), edits: z.array(editSchema) }),
  /** `current` counts from 1, and is 0 when no match is selected. */
  z.object({ kind: z.literal('matches'), current: z.number(), total: z.number(), hasMore: z.boolean() }),
]);

export type FromEditor = z.infer<typeof fromEditor>;
export type Matches = Extract<FromEditor, { kind: 'matches' }>;
