import { createContext, useContext } from 'react';

import type { Server } from '../../storage/servers';
import { useRuntime } from '../app/useRuntime';

export const ServerContext = createContext<Server | null>(null);

/** The server whose dashboard this is. It never changes under a screen: a switch builds a new dashboard. */
export function useServer() {
  const server = useContext(ServerContext);
  if (!server) throw new Error('useServer needs a dashboard around it');
  return server;
}

/** A getter, because editing a server replaces its client. */
export function usePanelGetter() {
  const { connections } = useRuntime();
  const { id } = useServer();
  return () => connections.panelOf(id);
}
