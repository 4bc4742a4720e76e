import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import type { Services } from '../device/services';
import { msg } from '../locales';
import { PAUSE_MS } from '../panel/client/callGate';
import { createPanel } from '../panel/client/createPanel';
import { PanelError } from '../panel/client/errors';
import type { Panel } from '../panel/client/panel';
import { isBlocking, isRefusal, type Problem } from '../panel/client/problem';
import { readSecret } from '../storage/secrets';
import { serverRecords, statusRecords, unknownStatus, type ServerStatus } from '../storage/servers';
import type { Storage } from '../storage/storage';
import { coalesced } from './coalesced';

function afterContact(status: ServerStatus, problem: Problem | null): ServerStatus {
  if (problem === null) {
    return status.lastStatus === 'online'
      ? status
      : { ...status, lastStatus: 'online', problem, refusals: 0 };
  }
  const refusals = status.refusals + Number(isRefusal(problem));
  return { ...status, lastStatus: isBlocking(problem) ? 'auth_error' : 'offline', problem, refusals };
}

export type Connections = ReturnType<typeof createConnections>;

/** Keeps one panel client for each saved server, and records what its calls show about reaching it. */
export function createConnections(
  { transport, keyStore, crypto, sleep }: Services,
  storage: Storage,
  onConnect: (serverId: string, panel: Panel) => void,
) {
  const servers = storage.open(serverRecords);
  const statuses = storage.open(statusRecords);
  const panels = new Map<string, Panel>();
  /** Whether each server's last call was answered. Unlike the stored status, it starts empty. */
  const inTouch = createStore<Record<string, boolean>>(() => ({}));

  const statusOf = (serverId: string) => statuses.state.getState()[serverId] ?? unknownStatus;

  function serverOf(serverId: string) {
    const server = servers.state.getState()[serverId];
    if (!server) throw new PanelError('invalid', msg('servers.gone'));
    return server;
  }

  /** The screens follow the status in memory, so failing to store it stops nothing. */
  async function updateStatus(serverId: string, change: (status: ServerStatus) => ServerStatus) {
    if (!servers.state.getState()[serverId]) return;
    await statuses.update(serverId, (status = unknownStatus) => change(status)).catch(() => undefined);
  }

  function connect(serverId: string) {
    const { baseUrl, pin, apiKeyRef } = serverOf(serverId);
    const { problem: last } = statusOf(serverId);
    const panel = createPanel({
      baseUrl,
      pin,
      transport,
      md5: crypto.md5,
      sleep,
      readKey: () => readSecret(keyStore, apiKeyRef),
      edition: () => serverOf(serverId).edition,
      // Looking for the key again costs the panel nothing.
      blockedBy: last && isBlocking(last) && last.cause !== 'key-missing' ? last : null,
      onContact(problem) {
        // A call made with the settings from before an edit says nothing about the new ones.
        if (panels.get(serverId) !== panel) return;
        void updateStatus(serverId, (status) => afterContact(status, problem));
        if (inTouch.getState()[serverId] !== !problem) inTouch.setState({ [serverId]: !problem });
      },
    });
    panels.set(serverId, panel);
    onConnect(serverId, panel);
    return panel;
  }

  /** After a launch, a pause or a change of network, an old "online" proves nothing. */
  function doubtAll() {
    panels.forEach((panel) => panel.doubt());
    for (const [serverId, status] of Object.entries(statuses.state.getState())) {
      if (status.lastStatus !== 'online' || Date.now() - (status.lastCheckedAt ?? 0) < PAUSE_MS) continue;
      statuses.state.setState({ [serverId]: { ...status, lastStatus: 'unknown' } });
    }
  }

  return {
    /** For screens: a large fleet answers all at once. */
    shownStatuses: coalesced(statuses.state),
    serverOf,
    statusOf,
    updateStatus,
    panelOf: (serverId: string) => panels.get(serverId) ?? connect(serverId),
    disconnect: (serverId: string) => panels.delete(serverId),
    doubtAll,
    isInTouch: (serverId: string) => inTouch.getState()[serverId] === true,
    canWrite: (serverId: string) => onlineManager.isOnline() && statusOf(serverId).problem === null,

    /** Hears of a server's first answer since launch, and of its first after being out of reach. */
    onReached: (listener: (serverId: string) => void) =>
      inTouch.subscribe((now, before) => {
        for (const serverId of Object.keys(now)) if (now[serverId] && !before[serverId]) listener(serverId);
      }),
  };
}
