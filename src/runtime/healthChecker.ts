import { focusManager } from '@tanstack/react-query';
import PQueue from 'p-queue';

import { listApplications, withChanged, type Application } from '../panel/applications/list';
import { hasCode } from '../panel/client/errors';
import { readInventory } from '../panel/system/inventory';
import { readingRecords, type Check, type Reading, type Seen } from '../storage/readings';
import { serverRecords } from '../storage/servers';
import type { Storage } from '../storage/storage';
import { HOUR_MS, MINUTE_MS } from '../utils/durations';
import { sharedRuns } from '../utils/sharedRuns';
import type { Sleep } from '../utils/sleep';
import type { Connections } from './connections';
import type { createStatusRefresher, RefreshTrigger } from './statusRefresher';

/** With Overview's 3 s poll, this finds a stopped service within 15 s. */
const SERVICES_MS = 9000;
const INVENTORY_MS = 4 * HOUR_MS;
/** A list so large that it times out must not be asked for at every poll. */
const RETRY_MS = 5 * MINUTE_MS;
/** How long other servers' gauges keep the connection to themselves, if one of them is slow to answer. */
const HEAD_START_MS = 1000;
/** Two frames, in which the gauges are drawn before any check takes the phone's time. */
const DRAWING_MS = 32;
const SERVERS_AT_ONCE = 8;

const inventoryChecks = ['sites', 'databases', 'backups'] as const;

/** The mark goes once the service has run again, which a crash shows by the new pid that it leaves behind. */
function withStopMark(service: Application, last: Seen['services'] | undefined, readAt: number) {
  if (!last?.stoppedByUserAt) return service;
  const { stoppedByUserAt } = last;
  const hasRun = service.state === 'running' || (service.pid !== undefined && service.pid !== last.pid);
  return hasRun && readAt >= stoppedByUserAt ? service : { ...service, stoppedByUserAt };
}

interface CheckerParts {
  storage: Storage;
  connections: Connections;
  status: ReturnType<typeof createStatusRefresher>;
  sleep: Sleep;
}

/** Reads and stores the facts behind alerts. It has no timer: checks follow the answers to status calls. */
export function createHealthChecker({ storage, connections, status, sleep }: CheckerParts) {
  const queue = new PQueue({ concurrency: SERVERS_AT_ONCE });
  const addressOf = (serverId: string) => storage.open(serverRecords).state.getState()[serverId]?.baseUrl;
  const recordsOf = <Name extends Check>(check: Name) => storage.open(readingRecords[check]);

  /** The screens follow the reading in memory, so failing to store it stops nothing. */
  const update = <Name extends Check>(
    check: Name,
    serverId: string,
    change: (last: Reading<Seen[Name]>) => Partial<Reading<Seen[Name]>>,
  ) =>
    recordsOf(check)
      .update(serverId, (last = { items: [], checkedAt: null, hasFailed: false, dueAt: 0 }) => ({
        ...last,
        ...change(last),
      }))
      .catch(() => undefined);

  async function record<Name extends Check>(
    check: Name,
    serverId: string,
    read: Promise<Seen[Name][]>,
    merge = (found: Seen[Name][], _last: Seen[Name][]) => found,
  ) {
    const address = addressOf(serverId);
    const [result] = await Promise.allSettled([read]);
    if (addressOf(serverId) !== address) return;
    const hadNoAccess = result.status === 'rejected' && hasCode(result.reason, 'no-access');
    // The card already says that the server is out of reach, and the check is due again when it returns.
    if (hadNoAccess && !connections.isInTouch(serverId)) return;
    const now = Date.now();
    await update(check, serverId, (last) =>
      result.status === 'fulfilled'
        ? {
            items: merge(result.value, last.items),
            checkedAt: now,
            hasFailed: false,
            dueAt: now + INVENTORY_MS,
          }
        : { hasFailed: true, dueAt: now + (hadNoAccess ? RETRY_MS : INVENTORY_MS) },
    );
  }

  const checkServices = sharedRuns<{ isAwaited: boolean }>(async (serverId, options) => {
    if (!addressOf(serverId)) return;
    const panel = connections.panelOf(serverId);
    const startedAt = Date.now();
    await record(
      'services',
      serverId,
      listApplications(options?.isAwaited ? panel : panel.forChecks),
      (found, last) =>
        found.map((service) =>
          withStopMark(
            service,
            last.find(({ id }) => id === service.id),
            startedAt,
          ),
        ),
    );
  });

  const checkInventory = sharedRuns(async (serverId) => {
    if (!addressOf(serverId)) return;
    const reads = readInventory(connections.panelOf(serverId).forChecks);
    await Promise.all(inventoryChecks.map((check) => record(check, serverId, reads[check])));
  });

  async function isInventoryDue(serverId: string, retriesFailed: boolean) {
    for (const records of inventoryChecks.map(recordsOf)) {
      await records.loaded.catch(() => undefined);
      const reading = records.state.getState()[serverId];
      if (!reading || reading.dueAt <= Date.now() || (retriesFailed && reading.hasFailed)) return true;
    }
    return false;
  }

  /** A check whose turn comes after the app has been left is dropped: returning starts a new pass. */
  const inTurn = (priority: number, check: () => Promise<void>) =>
    queue.add(async () => focusManager.isFocused() && check(), { priority });

  async function followSnapshot(serverId: string, trigger: RefreshTrigger) {
    const isAsked = trigger !== 'automatic';
    const since = Date.now() - (isAsked ? 0 : SERVICES_MS);
    await Promise.race([status.allAnswered(), sleep(HEAD_START_MS)]);
    await sleep(DRAWING_MS);
    await inTurn(1, () => checkServices(serverId, since, { isAwaited: isAsked }));
    await inTurn(0, async () => {
      await checkInventory.current(serverId);
      if (await isInventoryDue(serverId, isAsked)) await checkInventory(serverId);
    });
  }

  return {
    checkServices,
    checkInventory,
    /** Without `since`, the user has asked and is waiting. */
    checkAll: (serverId: string, since?: number) =>
      Promise.all([checkServices(serverId, since, { isAwaited: !since }), checkInventory(serverId, since)]),

    /** From now on, each answered status call is followed by the checks that are due. */
    followStatus: () => status.onSnapshot((serverId, trigger) => void followSnapshot(serverId, trigger)),

    outdateInventory: (serverId: string) => update('backups', serverId, () => ({ dueAt: 0 })),

    /** Such a service is no alert until it has been seen running again. */
    markStoppedByUser: (serverId: string, application: Application) =>
      update('services', serverId, ({ items }) => ({
        items: withChanged<Seen['services']>(
          items.some(({ id }) => id === application.id) ? items : [...items, application],
          application.id,
          { pid: application.pid, stoppedByUserAt: Date.now() },
        ),
      })),

    /** Takes its alert away ahead of the check that follows a change. */
    markRunning: (serverId: string, id: string) =>
      update('services', serverId, ({ items }) => ({
        items: withChanged(items, id, { state: 'running', pid: undefined }),
      })),
  };
}
