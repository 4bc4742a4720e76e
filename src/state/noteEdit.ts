import { z } from 'zod';

import type { Panel } from '../panel/client/panel';
import { noteRule } from '../panel/client/rules';
import type { Change } from '../runtime/change';
import { defineEdit } from './edit';

export type NoteEdit = ReturnType<typeof noteEdit>;

export const noteEdit = (
  read: (panel: Panel) => Promise<{ note: string }>,
  change: (note: string) => Change,
) =>
  defineEdit({
    read,
    rule: () => z.object({ note: noteRule }),
    values: ({ note }) => ({ note }),
    describe: ({ note }) => note,
    change: ({ note }) => change(note),
  });
