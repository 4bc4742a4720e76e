import type { Runtime } from '../runtime/runtime';
import { pagedRead, singleRead, type AnyQuery } from './queries';

export function createFetchAhead({ queries, connections }: Runtime, serverId: string) {
  function fetch(query: AnyQuery, isAwaited: boolean) {
    const getPanel = () =>
      isAwaited ? connections.panelOf(serverId) : connections.panelOf(serverId).background;
    if ('read' in query) void queries.prefetchQuery(singleRead(serverId, getPanel, query));
    else void queries.prefetchInfiniteQuery(pagedRead(serverId, getPanel, query));
  }

  return {
    /** For a screen that the user may open later. */
    inBackground: (query: AnyQuery) => fetch(query, false),

    /** Sends a screen's first reads and then opens it, so that it is built while they are on the wire. */
    thenOpen(reads: AnyQuery[], open: () => void) {
      for (const query of reads) fetch(query, true);
      setTimeout(open);
    },
  };
}
