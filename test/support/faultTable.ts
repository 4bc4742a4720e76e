import { onlineManager } from '@tanstack/react-query';
import { describe, expect, test } from 'vitest';

import type { Match } from '../../dev/panel/core/faults';
import type { EditionName } from '../../dev/panel/editions';
import type { StandIn } from '../../dev/panel/standIn';
import { t } from '../../src/locales';
import type { Panel } from '../../src/panel/client/panel';
import type { Change, StartOptions } from '../../src/runtime/change';
import { toastOf } from '../../src/runtime/report';
import { startEdit, type Edit } from '../../src/state/edit';
import type { createMemoryServices } from './memoryServices';
import { clientFor } from './panel';
import { runtimeForTest } from './runtimeForTest';
import { standInForTest } from './standInForTest';

interface Scene {
  standIn: StandIn;
  panel: Panel;
  services: ReturnType<typeof createMemoryServices>;
}

interface Write {
  name: string;
  /** The one call that does the work. */
  call: Match;
  /** Sets the server up and gives the change, as a screen would build it. */
  change(scene: Scene): Promise<Change> | Change;
  /** Looks at the stand-in's own state. */
  tookEffect(standIn: StandIn): boolean;
  edition?: EditionName;
}

async function prepare({ call, change, tookEffect, edition }: Write, others: StandIn[] = []) {
  const standIn = await standInForTest(edition);
  const app = await runtimeForTest([standIn, ...others]);
  const prepared = await change({ standIn, panel: clientFor(standIn), services: app.services });
  const callsBefore = standIn.calls.length;
  const matches = typeof call === 'string' ? ({ action }) => action === call : call;
  expect(tookEffect(standIn), 'in effect before it was sent').toBe(false);

  return {
    app,
    standIn,
    change: prepared,
    start: (options?: StartOptions) => app.changes.start('server-1', prepared, options),
    seen: () => ({
      sent: standIn.calls.slice(callsBefore).filter(matches).length,
      tookEffect: tookEffect(standIn),
      outcome: app.activity()[0]?.outcome,
    }),
  };
}

/** No write is sent twice or to another server, and none is reported done when it is not. */
export function writesSurviveFaults(writes: Write[]) {
  describe.each(writes)('$name', (write) => {
    test.each([
      ['refuse', false, /failed/],
      ['false-success', false, /failed|accepted|unknown/],
      ['drop-before', false, /failed|unknown/],
      ['crash-after', true, /done|accepted|unknown/],
      ['drop-after', true, /done|accepted|unknown/],
    ] as const)('under %s', async (fault, tookEffect, outcome) => {
      const { standIn, start, seen } = await prepare(write);
      standIn.faults.on(write.call, fault);
      await start();
      expect(seen()).toEqual({ sent: 1, tookEffect, outcome: expect.stringMatching(outcome) });
    });

    test('is sent once for a double tap, and not to the server opened meanwhile', async () => {
      const other = await standInForTest();
      const { app, start, seen } = await prepare(write, [other]);
      await Promise.all([start(), start(), app.status.refresh('server-2', 'automatic')]);
      expect(seen()).toEqual({ sent: 1, tookEffect: true, outcome: expect.stringMatching(/done|accepted/) });
      expect(other.calls.map(({ action }) => action)).toEqual(['GetNetWork']);
    });

    test('is never sent if its form is left while the panel is slow', async () => {
      const { app, standIn, change, seen } = await prepare(write);
      const form = new AbortController();
      let work: Promise<unknown>;
      function run(panel, job) {
        setTimeout(() => form.abort());
        return (work = change.run(panel, job));
      }
      // The first call to a server goes alone, so the change waits behind this one.
      standIn.faults.on('GetNetWork', { delayMs: 30 });
      const slowCall = app.status.refresh('server-1', 'automatic');

      const outcome = await app.changes.start('server-1', { ...change, run }, { signal: form.signal });
      await Promise.allSettled([slowCall, work]);
      expect(outcome).toEqual({ kind: 'skipped' });
      expect(seen()).toEqual({ sent: 0, tookEffect: false, outcome: 'cancelled' });
    });

    test('goes on, and shows its result, if its form is left after it was sent', async () => {
      const { app, start, seen } = await prepare(write);
      const form = new AbortController();
      const toasts = new Set<string>();
      app.toasts.queue.subscribe(([shown]) => shown && toasts.add(shown.text));

      await start({ signal: form.signal, onSent: () => queueMicrotask(() => form.abort()) });
      expect(seen()).toEqual({ sent: 1, tookEffect: true, outcome: expect.stringMatching(/done|accepted/) });
      const [entry] = app.activity();
      expect([...toasts]).toEqual([t('changes.goesOn', { title: entry.title }), toastOf(entry).text]);
    });

    test('is neither sent nor kept for later while offline', async () => {
      const { app, start, seen } = await prepare(write);
      onlineManager.setOnline(false);
      expect(await start()).toMatchObject({ kind: 'failed' });
      onlineManager.setOnline(true);
      await app.status.refreshAll('prompted');
      expect(seen()).toMatchObject({ sent: 0, tookEffect: false });
    });
  });
}

type AnyEdit = Edit<unknown, object, object>;

interface EditRow extends Omit<Write, 'change'> {
  edit(scene: Scene): Promise<AnyEdit> | AnyEdit;
  /** The fields that the user changes. */
  input: object;
  /** The fields that someone else saves while the form is open. */
  meanwhile: object;
}

/** Opens an edit as its form does. `saving` gives the change for what was typed over its first values. */
export async function openEdit(edit: AnyEdit, panel: Panel) {
  const opened = await edit.read(panel);
  const session = startEdit(edit, opened);
  const saving = (input: object) =>
    session.change(edit.rule(opened).parse({ ...edit.values(opened), ...input }));
  return { ...session, saving };
}

/** As `writesSurviveFaults`, and no edit overwrites a value that its user has not seen. */
export function editsSurviveFaults(rows: EditRow[]) {
  writesSurviveFaults(
    rows.map((row) => ({
      ...row,
      change: async (scene) => (await openEdit(await row.edit(scene), scene.panel)).saving(row.input),
    })),
  );

  test.each(rows)('$name overwrites a value changed meanwhile only if the user agrees', async (row) => {
    const standIn = await standInForTest(row.edition);
    const { changes, services } = await runtimeForTest([standIn]);
    const panel = clientFor(standIn);
    const edit = await row.edit({ standIn, panel, services });
    const [mine, other] = [await openEdit(edit, panel), await openEdit(edit, panel)];
    expect(await changes.start('server-1', other.saving(row.meanwhile))).toMatchObject({ kind: 'done' });
    const described = edit.describe(await edit.read(panel));
    expect(described, 'the question would not show the change').not.toBe(edit.describe(mine.opened));

    const { error } = await changes.start('server-1', mine.saving(row.input));
    expect(error).toMatchObject({ code: 'conflict' });
    expect(edit.describe(error.theirs)).toBe(described);
    expect(row.tookEffect(standIn)).toBe(false);

    mine.allowOverwriting(error.theirs);
    expect(await changes.start('server-1', mine.saving(row.input))).toMatchObject({ kind: 'done' });
    expect(row.tookEffect(standIn)).toBe(true);
  });
}

const spoiledReplies = {
  empty: { reply: { body: '' } },
  cut: 'cut',
  HTML: { reply: { body: '<html><body>Sign in to this Wi-Fi</body></html>' } },
  'wrongly shaped': { reply: { body: '[{"surprise":[]},7]' } },
} as const;

/** A spoiled reply gives a coded error, never an empty list, and the server stays online. */
export function readsSurviveFaults(
  reads: Record<string, (panel: Panel, standIn: StandIn) => Promise<unknown>>,
) {
  describe.each(Object.entries(reads))('%s', (_name, read) => {
    test.each(Object.entries(spoiledReplies))('with %s replies', async (_kind, fault) => {
      const standIn = await standInForTest();
      const problems: unknown[] = [];
      const panel = clientFor(standIn, { onContact: (problem) => problem && problems.push(problem) });
      standIn.faults.on(({ action }) => action !== 'GetNetWork', fault, { times: Infinity });
      await expect(read(panel, standIn)).rejects.toMatchObject({ code: 'bad-reply' });
      expect(problems).toEqual([]);
    });
  });
}
