import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Snapshot } from '../../panel/system/status';
import { inSortOrder, serverRecords, unknownStatus, type ServerStatus } from '../../storage/servers';
import { useIsConnected } from '../app/useLink';
import { useStored } from '../app/useRecords';
import { useRuntime } from '../app/useRuntime';

export const useServers = () => useStored(serverRecords, useShallow(inSortOrder));

export const useSavedServer = (serverId: string | undefined) =>
  useStored(serverRecords, (servers) => (serverId === undefined ? undefined : servers[serverId]));

export const useStatuses = <Part>(select: (statuses: Record<string, ServerStatus>) => Part) =>
  useStore(useRuntime().connections.shownStatuses, select);

/** One field of a server's status, so that a poll redraws only what shows a field that changed. */
export const useStatus = <Field extends keyof ServerStatus>(serverId: string, field: Field) =>
  useStatuses((statuses) => (statuses[serverId] ?? unknownStatus)[field]);

/** A part of the last snapshot, for what need not redraw with every poll. */
export const useFromSnapshot = <Part>(serverId: string, select: (snapshot: Snapshot) => Part) =>
  useStatuses((statuses) => {
    const snapshot = statuses[serverId]?.lastSnapshot;
    return snapshot ? select(snapshot) : undefined;
  });

type Reach = ServerStatus['lastStatus'];

/** No server is online to a phone without a connection, whatever its last answer was. */
const reachOf = (lastStatus: Reach, isConnected: boolean) =>
  isConnected || lastStatus === 'auth_error' ? lastStatus : 'offline';

export const useReach = (serverId: string) => reachOf(useStatus(serverId, 'lastStatus'), useIsConnected());

export function useReachCounts() {
  const servers = useServers();
  const isConnected = useIsConnected();
  return useStatuses(
    useShallow((statuses) => {
      const counts = { online: 0, offline: 0, auth_error: 0, unknown: 0 };
      for (const { id } of servers) counts[reachOf(statuses[id]?.lastStatus ?? 'unknown', isConnected)] += 1;
      return counts;
    }),
  );
}
