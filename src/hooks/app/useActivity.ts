import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useIsInFront } from '../../components/screen/InFront';
import { useNow } from '../../components/useNow';
import { queryKeys } from '../../state/queryKeys';
import { activityRecords, canUndo, newestFirst, type ActivityEntry } from '../../storage/activity';
import { serverRecords } from '../../storage/servers';
import { MINUTE_MS } from '../../utils/durations';
import { useRecords } from './useRecords';
import { useRuntime } from './useRuntime';

export function useActivity() {
  const entries = useStore(useRecords(activityRecords).state);
  const servers = useStore(useRecords(serverRecords).state);
  const jobs = useStore(useRuntime().changes.running.state);
  const named = <Item extends { serverId: string }>(item: Item) => ({
    ...item,
    serverName: servers[item.serverId]?.name ?? '',
  });

  return {
    running: Object.values(jobs).map((job) => ({
      ...named(job),
      needsNoPhone: job.isSent && entries[job.id]?.checkpoint !== undefined,
    })),
    past: newestFirst(entries)
      .filter(({ id }) => !jobs[id])
      .map(named),
  };
}

/** An entry's Undo, for as long as it can work. Showing the entry asks its server whether it still can. */
export function useUndo(entry: ActivityEntry) {
  const { changes } = useRuntime();
  const enabled = canUndo(entry, useNow(MINUTE_MS));
  useQuery({
    queryKey: [entry.serverId, ...queryKeys.undo, entry.id],
    queryFn: () => changes.checkUndo(entry),
    subscribed: useIsInFront(),
    enabled,
  });
  return enabled ? () => void changes.undo(entry.id, { asks: true }) : undefined;
}
