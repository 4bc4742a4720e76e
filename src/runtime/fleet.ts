import type { QueryClient } from '@tanstack/react-query';
import PQueue from 'p-queue';

import type { Services } from '../device/services';
import { msg } from '../locales';
import { PanelError } from '../panel/client/errors';
import { withScheme } from '../panel/servers/address';
import type { ServerForm } from '../panel/servers/rules';
import { testConnection } from '../panel/servers/testConnection';
import { dismissalRecords } from '../storage/dismissals';
import { readingRecords } from '../storage/readings';
import { readSecret, removeSecrets, secretRef } from '../storage/secrets';
import { inSortOrder, serverRecords, unknownStatus, type Server } from '../storage/servers';
import type { Storage } from '../storage/storage';
import { keyLoginConsents } from '../storage/terminal';
import type { StartOptions } from './change';
import type { Connections } from './connections';
import type { RunningJobs } from './runningJobs';

/** An empty one leaves what is stored. */
interface Secrets {
  apiKey: string;
  entrance?: string;
}

/** Adds, edits, orders and removes the saved servers. */
export function createFleet(
  services: Services,
  storage: Storage,
  connections: Connections,
  queries: QueryClient,
  running: RunningJobs,
) {
  const { keyStore, crypto, transport, files, sleep } = services;
  const servers = storage.open(serverRecords);
  // A save and a delete each take several steps, which must not interleave.
  const inTurn = new PQueue({ concurrency: 1 });
  const ordered = () => inSortOrder(servers.state.getState());

  function newServer() {
    const id = crypto.uuid();
    const sortOrder = (ordered().at(-1)?.sortOrder ?? -1) + 1;
    return { id, apiKeyRef: secretRef(id, 'api-key'), sortOrder, createdAt: Date.now() };
  }

  /** A running job holds the server's old client, and would go on writing with it. */
  function refuseWhileBusy(serverId: string) {
    const job = Object.values(running.state.getState()).find((each) => each.serverId === serverId);
    if (job) throw new PanelError('invalid', msg('changes.busy', { title: job.title }));
  }

  /** A new address may be another machine, which must get none of the old one's secrets, consent or alerts. */
  async function forgetMachine(serverId: string) {
    await keyStore.remove(secretRef(serverId, 'ssh-login'));
    await keyStore.remove(secretRef(serverId, 'entrance'));
    for (const kind of [keyLoginConsents, dismissalRecords, ...Object.values(readingRecords)])
      await storage.open<unknown>(kind).remove(serverId);
  }

  async function store(server: Server, { apiKey, entrance }: Secrets, existing?: Server) {
    if (existing && withScheme(existing.baseUrl, 'https') !== withScheme(server.baseUrl, 'https'))
      await forgetMachine(server.id);
    if (apiKey) await keyStore.set(server.apiKeyRef, apiKey);
    if (entrance) await keyStore.set(secretRef(server.id, 'entrance'), entrance);
    try {
      await servers.put(server.id, server);
    } catch (error) {
      await servers.update(server.id, () => existing).catch(() => undefined);
      throw error;
    }
  }

  return {
    /** Saves nothing unless the panel lets the key in, nor once its form has been left. */
    async testAndSave(
      { apiKey, entrance, ...form }: ServerForm & Secrets,
      pin: string | null,
      existing?: Server,
      { signal, onSent }: StartOptions = {},
    ) {
      const identity = existing ?? newServer();
      refuseWhileBusy(identity.id);
      const readKey = async () => apiKey || readSecret(keyStore, identity.apiKeyRef);
      const { baseUrl } = form;
      const { edition, snapshot } = await testConnection({
        baseUrl,
        pin,
        readKey,
        transport,
        md5: crypto.md5,
        sleep,
      });

      const server = await inTurn.add(async () => {
        if (signal?.aborted) throw new PanelError('cancelled');
        // The server may have been deleted, moved or put to work during the test.
        const latest = existing && connections.serverOf(existing.id);
        refuseWhileBusy(identity.id);
        onSent?.();
        const tested = { ...identity, ...latest, ...form, pin, edition };
        await store(tested, { apiKey, entrance }, latest);
        return tested;
      });
      const seen = { lastStatus: 'online', lastSnapshot: snapshot, lastCheckedAt: Date.now() } as const;
      await connections.updateStatus(server.id, () => ({ ...unknownStatus, ...seen }));
      connections.disconnect(server.id);
      queries.removeQueries({ queryKey: [server.id] });
      return server;
    },

    rename: (serverId: string, name: string) =>
      servers.update(serverId, (server) => server && { ...server, name }),

    async move(serverId: string, by: -1 | 1) {
      const ids = ordered().map(({ id }) => id);
      const from = ids.indexOf(serverId);
      ids.splice(Math.max(0, from + by), 0, ...ids.splice(from, 1));
      await Promise.all(
        ids.map((id, sortOrder) =>
          servers.update(id, (server) =>
            !server || server.sortOrder === sortOrder ? server : { ...server, sortOrder },
          ),
        ),
      );
    },

    /** Secrets go first, so that a failure leaves a server that can be deleted again. */
    remove: (serverId: string) =>
      inTurn.add(async () => {
        refuseWhileBusy(serverId);
        await removeSecrets(keyStore, serverId);
        await files.kept.removeAll(serverId);
        connections.disconnect(serverId);
        await servers.remove(serverId);
        await storage.removeServerRecords(serverId);
        queries.removeQueries({ queryKey: [serverId] });
      }),
  };
}
