import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../device/services';
import type { ServerForm } from '../panel/servers/rules';
import { testConnection } from '../panel/servers/testConnection';
import { readSecret, removeSecrets, secretRef } from '../storage/secrets';
import { inSortOrder, serverRecords, unknownStatus, type Server } from '../storage/servers';
import type { Storage } from '../storage/storage';
import type { Connections } from './connections';

/** Adds, edits, orders and removes the saved servers. */
export function createFleet(
  services: Services,
  storage: Storage,
  connections: Connections,
  queries: QueryClient,
) {
  const { keyStore, crypto, transport, files } = services;
  const servers = storage.open(serverRecords);
  const ordered = () => inSortOrder(servers.state.getState());

  function newServer() {
    const id = crypto.uuid();
    const sortOrder = (ordered().at(-1)?.sortOrder ?? -1) + 1;
    return { id, apiKeyRef: secretRef(id, 'api-key'), sortOrder, createdAt: Date.now() };
  }

  return {
    /** Saves nothing unless the panel lets the key in. */
    async testAndSave({ apiKey, ...form }: ServerForm, pin: string | null, existing?: Server) {
      const identity = existing ?? newServer();
      const readKey = async () => apiKey || readSecret(keyStore, identity.apiKeyRef);
      const { baseUrl } = form;
      const { edition, snapshot } = await testConnection({
        baseUrl,
        pin,
        readKey,
        transport,
        md5: crypto.md5,
      });

      const server: Server = { ...identity, ...form, pin, edition };
      if (apiKey) await keyStore.set(server.apiKeyRef, apiKey);
      try {
        await servers.put(server.id, server);
      } catch (error) {
        await servers.update(server.id, () => existing).catch(() => undefined);
        throw error;
      }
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
    async remove(serverId: string) {
      await removeSecrets(keyStore, serverId);
      await files.kept.removeAll(serverId);
      connections.disconnect(serverId);
      await servers.remove(serverId);
      await storage.removeServerRecords(serverId);
      queries.removeQueries({ queryKey: [serverId] });
    },
  };
}
