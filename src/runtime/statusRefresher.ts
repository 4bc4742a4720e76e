import { replaceEqualDeep } from '@tanstack/react-query';

import { REFUSALS_BEFORE_WARNING } from '../panel/client/problem';
import { identify } from '../panel/system/identify';
import { readSnapshot, type Snapshot } from '../panel/system/status';
import { serverRecords } from '../storage/servers';
import type { Storage } from '../storage/storage';
import type { Connections } from './connections';

/**
 * Whether a server that has refused us is called: never for `automatic`, always for `insisted` (Try again),
 * and for `prompted` (a pull to refresh, a change of network) while a lock-out is still far off.
 */
export type RefreshTrigger = 'automatic' | 'prompted' | 'insisted';

type SnapshotListener = (serverId: string, trigger: RefreshTrigger) => void;

export function createStatusRefresher(storage: Storage, connections: Connections) {
  const servers = storage.open(serverRecords);
  const underWay = new Map<string, Promise<Snapshot>>();
  const listeners = new Set<SnapshotListener>();

  async function relearnEdition(serverId: string) {
    const { edition } = await identify(connections.panelOf(serverId));
    await servers.update(serverId, (server) => server && { ...server, edition });
  }

  async function takeSnapshot(serverId: string, trigger: RefreshTrigger) {
    const isFarFromLockOut = connections.statusOf(serverId).refusals < REFUSALS_BEFORE_WARNING;
    const asked = trigger === 'insisted' || (trigger === 'prompted' && isFarFromLockOut);
    const snapshot = await readSnapshot(connections.panelOf(serverId), asked);
    void connections.updateStatus(serverId, (status) => ({
      ...status,
      lastSnapshot: {
        ...snapshot,
        os: snapshot.os || (status.lastSnapshot?.os ?? ''),
        disks: replaceEqualDeep(status.lastSnapshot?.disks, snapshot.disks),
      },
      lastCheckedAt: Date.now(),
    }));
    if (snapshot.panelVersion !== connections.serverOf(serverId).edition.version)
      await relearnEdition(serverId);
    for (const listener of listeners) listener(serverId, trigger);
    return snapshot;
  }

  /** One request, shared with any that is under way. */
  function refresh(serverId: string, trigger: RefreshTrigger) {
    const snapshot =
      underWay.get(serverId) ?? takeSnapshot(serverId, trigger).finally(() => underWay.delete(serverId));
    underWay.set(serverId, snapshot);
    return snapshot;
  }

  /** Each server's status holds its own failure, so none is thrown. */
  async function refreshAll(trigger: RefreshTrigger) {
    await Promise.allSettled(
      Object.keys(servers.state.getState()).map((serverId) => refresh(serverId, trigger)),
    );
  }

  /** A call that is still under way went out on the old network, so it cannot stand in for this one. */
  function refreshOnNewNetwork() {
    for (const serverId of Object.keys(servers.state.getState())) {
      Promise.allSettled([underWay.get(serverId)])
        .then(() => refresh(serverId, 'prompted'))
        .catch(() => undefined);
    }
  }

  const onSnapshot = (listener: SnapshotListener) => void listeners.add(listener);
  const allAnswered = () => Promise.allSettled(underWay.values());

  return { refresh, refreshAll, refreshOnNewNetwork, onSnapshot, allAnswered };
}
