import { randomBytes } from 'node:crypto';
import { describe, test } from 'vitest';

import { fullEditionNames, type EditionName } from '../../dev/panel/editions';
import type { StandIn } from '../../dev/panel/standIn';
import { createPanel } from '../../src/panel/client/createPanel';
import type { Panel } from '../../src/panel/client/panel';
import { serverFormRule } from '../../src/panel/servers/rules';
import { testConnection } from '../../src/panel/servers/testConnection';
import { sleep } from '../../src/utils/sleep';
import { clientFor, settingsFor } from './panel';
import { standInForTest } from './standInForTest';

const { PANEL_URL, PANEL_KEY, PANEL_PIN, PANEL_WRITE, npm_lifecycle_event: script } = process.env;
// A variable left in a shell must not turn `npm test` on a real server.
const isLive = script === 'test:live';

async function connectLive() {
  const typed = { name: 'Live', baseUrl: PANEL_URL ?? '', apiKey: PANEL_KEY ?? '', allowSelfSigned: true };
  const { baseUrl: url, apiKey: key } = serverFormRule(false).parse(typed);
  const settings = {
    ...settingsFor({ url, key }),
    sleep,
    pin: PANEL_PIN?.replaceAll(':', '').toLowerCase() ?? null,
  };
  const { edition } = await testConnection(settings).catch((error) => {
    const seen = error.problem?.certificate?.fingerprint;
    throw seen ? new Error(`${error.message}. To trust it, set PANEL_PIN=${seen}`) : error;
  });
  return createPanel({ ...settings, edition: () => edition });
}

let livePanel: Promise<Panel> | undefined;

interface Clauses {
  /** Holds on any panel, whatever it hosts. */
  reads(title: string, check: (panel: Panel) => Promise<unknown>): void;
  /** Works only on things that it creates under `uniqueName`, and removes them however it ends. */
  writes(title: string, check: (panel: Panel, uniqueName: string) => Promise<unknown>): void;
  /** Changes the thing that the runner names in `variable`, and puts it back. `make` names the stand-in's. */
  writesOn(
    variable: string,
    make: (standIn: StandIn) => string,
    title: string,
    check: (panel: Panel, name: string) => Promise<unknown>,
  ): void;
  /** Never runs on a real panel. */
  onStandIn(title: string, check: (panel: Panel, standIn: StandIn) => Promise<unknown>): void;
}

/** Runs on each edition of the stand-in, or under `npm run test:live` on a real panel. */
export function contract(
  area: string,
  clauses: (define: Clauses) => void,
  editions: readonly EditionName[] = fullEditionNames,
) {
  describe.each(isLive ? [null] : editions)(`${area} on %s`, (edition) => {
    const connect = async () =>
      edition ? clientFor(await standInForTest(edition)) : (livePanel ??= connectLive());
    clauses({
      reads: (title, check) => test(title, async () => void (await check(await connect()))),
      writes: (title, check) =>
        test.runIf(!isLive || PANEL_WRITE === '1')(title, { timeout: 180_000 }, async () => {
          await check(await connect(), `pl${randomBytes(5).toString('hex')}`);
        }),
      writesOn: (variable, make, title, check) =>
        test.runIf(!isLive || (PANEL_WRITE === '1' && process.env[variable]))(
          title,
          { timeout: 180_000 },
          async () => {
            const standIn = edition && (await standInForTest(edition));
            await (standIn
              ? check(clientFor(standIn), make(standIn))
              : check(await connect(), process.env[variable]));
          },
        ),
      onStandIn: (title, check) =>
        test.runIf(edition)(title, async () => {
          const standIn = await standInForTest(edition!);
          await check(clientFor(standIn), standIn);
        }),
    });
  });
}
