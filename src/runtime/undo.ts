import type { z } from 'zod';

import type { Services } from '../device/services';
import { msg, t, translate } from '../locales';
import { PanelError } from '../panel/client/errors';
import type { Panel } from '../panel/client/panel';
import type { Changed } from '../panel/client/writeAndVerify';
import { canUndo, type ActivityEntry } from '../storage/activity';
import type { Records } from '../storage/records';
import type { Change, ChangeResult } from './change';
import type { Connections } from './connections';

interface UndoDefinition<Data> {
  /** Stored with the data, so it never changes, and `schema` goes on accepting what was stored. */
  kind: string;
  schema: z.ZodType<Data>;
  change(data: Data, services: Services): Change;
  /** Reads the server: is what Undo needs still there, and would it overwrite nothing newer unasked? */
  isPossible(panel: Panel, data: Data): Promise<boolean>;
}

export type Undoer = Pick<ReturnType<typeof defineUndo>, 'kind' | 'open'>;

/** One way to reverse a change. List it in `state/undoers.ts`, and return `with(…)` from the change's `undo`. */
export const defineUndo = <Data>({ kind, schema, change, isPossible }: UndoDefinition<Data>) => ({
  kind,
  /** The data is kept as plain JSON, so it must contain no secret. */
  with: (data: Data, expiresAt?: number) => ({ kind, data, expiresAt }),
  open(stored: unknown) {
    const parsed = schema.safeParse(stored);
    if (!parsed.success) return undefined;
    return {
      change: (services: Services) => change(parsed.data, services),
      isPossible: (panel: Panel) => isPossible(panel, parsed.data),
    };
  },
});

interface UndoParts {
  activity: Records<ActivityEntry>;
  connections: Connections;
  services: Services;
  undoers: () => Undoer[];
  updateEntry: (id: string, news: Partial<ActivityEntry>) => Promise<void>;
  start: (serverId: string, change: Change) => Promise<ChangeResult<Changed>>;
}

/** Reverses an Activity entry, and withdraws the offer once it cannot work. */
export function createUndo({ activity, connections, services, undoers, updateEntry, start }: UndoParts) {
  function find(entryId: string) {
    const entry = activity.state.getState()[entryId];
    if (!entry || !canUndo(entry)) return undefined;
    const opened = undoers()
      .find(({ kind }) => kind === entry.undo?.kind)
      ?.open(entry.undo?.data);
    return opened && { entry, ...opened };
  }

  async function isStillPossible(entryId: string, panel: Panel) {
    const isPossible = (await find(entryId)?.isPossible(panel)) ?? false;
    if (!isPossible) await updateEntry(entryId, { undo: undefined });
    return isPossible;
  }

  return {
    checkUndo: ({ id, serverId }: ActivityEntry) =>
      isStillPossible(id, connections.panelOf(serverId).background),

    /** `asks` is for a list of old changes on several servers, where a tap can slip. */
    async undo(entryId: string, { asks = false } = {}): Promise<ChangeResult<Changed>> {
      const found = find(entryId);
      if (!found) return { kind: 'skipped' };
      const { serverId, title, summary = title } = found.entry;
      const change = found.change(services);
      const question = {
        title: t('activity.undoQuestion'),
        message: translate(summary),
        action: t('common.undo'),
      };
      const outcome = await start(serverId, {
        ...change,
        confirm: change.confirm ?? (asks ? question : undefined),
        async run(panel, job) {
          if (await isStillPossible(entryId, panel)) return change.run(panel, job);
          throw new PanelError('invalid', msg('activity.tooLateToUndo'));
        },
      });
      if (outcome.kind === 'done' && !outcome.result.stopped) {
        await updateEntry(entryId, { undo: undefined, undoneAt: Date.now() });
      }
      return outcome;
    },
  };
}
