import { hashKey } from '@tanstack/react-query';
import type { z } from 'zod';

import { PanelError } from '../panel/client/errors';
import type { Panel } from '../panel/client/panel';
import type { Change } from '../runtime/change';

/** A value on a server that a form shows and replaces. */
export interface Edit<Current, Input, Output> {
  /** Throws if what holds the value has gone. */
  read(panel: Panel): Promise<Current>;
  rule(current: Current): z.ZodType<Output, Input>;
  /** The form's first values. They must include all that saving replaces, since only they are compared. */
  values(current: Current): NoInfer<Input>;
  /** The value in words, for the question of whether to overwrite it. */
  describe(current: NoInfer<Current>): string;
  /** The one that runs is given what the server has at that moment. */
  change(values: NoInfer<Output>, current: Current): Change;
}

export const defineEdit = <Current, Input, Output>(edit: Edit<Current, Input, Output>) => edit;

export class EditConflict<Current> extends PanelError {
  constructor(readonly theirs: Current) {
    super('conflict');
  }
}

const fieldsOf = (values: object) => Object.entries(values).map((field) => hashKey(field));

/** Follows one form from the value that it opened with, so that it overwrites nothing that its user has not seen. */
export function startEdit<Current, Input extends object, Output extends object>(
  edit: Edit<Current, Input, Output>,
  opened: Current,
) {
  let seen = opened;
  // A save that failed halfway leaves the user's own values on the server, which need no question.
  const submitted: string[] = [];

  return {
    opened,

    allowOverwriting(theirs: Current) {
      seen = theirs;
    },

    change(values: Output): Change {
      submitted.push(...fieldsOf(values));
      const known = [...fieldsOf(edit.values(seen)), ...submitted];
      return {
        ...edit.change(values, seen),
        async run(panel, job) {
          const current = await edit.read(panel);
          if (!fieldsOf(edit.values(current)).every((field) => known.includes(field)))
            throw new EditConflict(current);
          return edit.change(values, current).run(panel, job);
        },
      };
    },
  };
}
