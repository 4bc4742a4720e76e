import { testCertificate } from '../../dev/certificates';
import { seedServers, type ServerSeed, type Stores } from '../../dev/demo/seedServers';
import type { EditionName } from '../../dev/panel/editions';
import { StandIn, startStandIn, type StandInOptions } from '../../dev/panel/standIn';

/** A stand-in, alone or with what should differ in its saved record, such as `name`, `pin` or `status`. */
export type TestServer = StandIn | ({ standIn: StandIn } & Partial<ServerSeed>);

const names = ['Shop', 'Client sites', 'Mail', 'Legacy', 'Staging'];
const pins = new WeakMap<StandIn, string>();

/** Starts stand-ins for one test, and closes them all after it. */
export function createPanelPool() {
  const started: StandIn[] = [];
  return {
    async start(edition: EditionName = 'aapanel-8.10', options: Partial<StandInOptions> = {}) {
      const standIn = await startStandIn({ edition, ...options });
      if (options.certificate) pins.set(standIn, testCertificate(options.certificate).fingerprint);
      started.push(standIn);
      return standIn;
    },
    closeAll: () => Promise.all(started.splice(0).map((standIn) => standIn.close())),
  };
}

/** The servers' ids are `server-1` and so on. */
export function saveStandIns(stores: Stores, servers: TestServer[]) {
  const seeds = servers.map((server, index) => {
    const { standIn, ...differences } = server instanceof StandIn ? { standIn: server } : server;
    const { url: baseUrl, edition } = standIn;
    const name = names[index] ?? `Server ${index + 1}`;
    return { id: `server-${index + 1}`, name, baseUrl, edition, pin: pins.get(standIn), ...differences };
  });
  return seedServers(stores, seeds);
}
