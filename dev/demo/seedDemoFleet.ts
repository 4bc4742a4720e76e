import type { ServerStatus } from '../../src/storage/servers';
import { demoFleet, demoUrl } from './fleet';
import { seedServers, type Stores } from './seedServers';

const SEEDED_FOR = 'demo-fleet-address';
const GB = 1024 ** 3;

const lastSeenHoursAgo = (): Partial<ServerStatus> => ({
  lastStatus: 'offline',
  problem: { cause: 'connection-refused' },
  lastCheckedAt: Date.now() - 5 * 3_600_000,
  lastSnapshot: {
    os: 'Debian 12',
    panelVersion: '8.29.0',
    cpuPct: 4,
    cpuCores: 2,
    memTotalMB: 3904,
    memUsedMB: 1444,
    disks: [{ path: '/', totalBytes: 50 * GB, usedBytes: 11 * GB, usedPct: 22 }],
    load1: 0.05,
    load5: 0.08,
    load15: 0.06,
    netUpKBs: 3,
    netDownKBs: 5,
  },
});

/** Seeds once, so edits and deletions last. It seeds again only when the computer's address has changed. */
export async function seedDemoFleet(stores: Stores, devAddress: string) {
  const [seeded] = await stores.textStore.multiGet([SEEDED_FOR]);
  if (seeded?.[1] === devAddress) return;

  const { hostname, port } = new URL(`http://${devAddress}`);
  const seeds = demoFleet(Number(port)).map((server, index) => ({
    ...server,
    id: `demo-${index + 1}`,
    baseUrl: demoUrl(server, hostname),
    status: server.offline && lastSeenHoursAgo(),
  }));
  await seedServers(stores, seeds);
  await stores.textStore.setItem(SEEDED_FOR, devAddress);
}
