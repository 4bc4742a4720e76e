import { onlineManager } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test } from 'vitest';

import type { Match } from '../../dev/panel/core/faults';
import type { EditionName } from '../../dev/panel/editions';
import type { StandIn } from '../../dev/panel/standIn';
import type { Panel } from '../../src/panel/client/panel';
import type { Change } from '../../src/runtime/change';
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
    start: () => app.changes.start('server-1', prepared),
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

    test('is neither sent nor kept for later while offline', async () => {
      const { app, start, seen } = await prepare(write);
      onTestFinished(() => onlineManager.setOnline(true));
      onlineManager.setOnline(false);
      expect(await start()).toMatchObject({ kind: 'failed' });
      onlineManager.setOnline(true);
      await app.status.refreshAll('prompted');
      expect(seen()).toMatchObject({ sent: 0, tookEffect: false });
    });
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
