import type { EditionName } from '../../dev/panel/editions';
import { configPath } from '../../dev/panel/sites/vhost';
import type { Change } from '../../src/runtime/change';
import { clientFor } from './panel';
import { runtimeForTest } from './runtimeForTest';
import { listedSite, SHOP } from './sites';
import { standInForTest } from './standInForTest';

/** The app and one server, with its shop site in hand. */
export async function siteScene(edition: EditionName = 'aapanel-8.29') {
  const standIn = await standInForTest(edition);
  const { machine, faults, calls } = standIn;
  const app = await runtimeForTest([standIn]);
  const panel = clientFor(standIn);

  return {
    standIn,
    machine,
    disk: machine.disk,
    faults,
    app,
    panel,
    site: await listedSite(panel),
    vhost: () => machine.disk.readText(configPath(SHOP)),
    /** The site and PHP calls so far that change something. */
    writes: () =>
      calls.filter(({ route }) => /^\/(site|config)\?action=(?!Get)/.test(route)).map(({ action }) => action),
    /** Gives the change's Activity entry, with all that it says as `text`. */
    async run(change: Change) {
      await app.changes.start('server-1', change);
      const [entry] = app.activity();
      return {
        ...entry,
        text: [entry.summary, ...(entry.warnings ?? [])].map((message) => message?.text).join('\n'),
      };
    },
  };
}
