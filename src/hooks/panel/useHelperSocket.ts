import { useEffect } from 'react';

import { helperConnection, lacksPython, warmUpHelper } from '../../panel/helper/connection';
import type { Server } from '../../storage/servers';
import { useIsForeground } from '../app/useLink';
import { useRuntime } from '../app/useRuntime';
import { useServer } from './useServer';

/** Keeps the helper's socket, once a job has opened it, for as long as this server is in front. */
export function useKeptHelperSocket(server: Server) {
  const { connections, services } = useRuntime();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return undefined;
    const connection = helperConnection(connections.panelOf(server.id));
    const release = connection.hold();
    let isFirstReport = true;
    const stopWatching = services.network.watch(() => {
      if (!isFirstReport) connection.reset();
      isFirstReport = false;
    });
    return () => {
      stopWatching();
      // Timers stop once the app has left the screen.
      release({ lingers: false });
    };
  }, [connections, services, server, isForeground]);
}

/** For a screen whose actions go through the helper: opens the socket ahead of the first tap. */
export function useWarmHelper(isWanted = true) {
  const { connections } = useRuntime();
  const { id } = useServer();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isWanted && isForeground && connections.canWrite(id)) warmUpHelper(connections.panelOf(id));
  }, [connections, id, isWanted, isForeground]);
}

/** False on a panel that is too old to run it. */
export const useHasHelper = () => !lacksPython(useServer().edition);
