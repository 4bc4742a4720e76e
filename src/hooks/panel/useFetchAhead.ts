import { useMemo } from 'react';

import { useRuntime } from '../app/useRuntime';
import { pagedRead, singleRead, type AnyQuery } from '../../state/queries';
import { useServer } from './useServer';

export function useFetchAhead() {
  const { queries, connections } = useRuntime();
  const { id } = useServer();

  return useMemo(() => {
    function fetch(query: AnyQuery, isAwaited: boolean) {
      const getPanel = () => (isAwaited ? connections.panelOf(id) : connections.panelOf(id).background);
      if ('read' in query) void queries.prefetchQuery(singleRead(id, getPanel, query));
      else void queries.prefetchInfiniteQuery(pagedRead(id, getPanel, query));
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
  }, [queries, connections, id]);
}
