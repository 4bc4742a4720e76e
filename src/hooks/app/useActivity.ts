import { useStore } from 'zustand';

import { activityRecords, newestFirst } from '../../storage/activity';
import { serverRecords } from '../../storage/servers';
import { useRecords } from './useRecords';
import { useRuntime } from './useRuntime';

export function useActivity() {
  const entries = useStore(useRecords(activityRecords).state);
  const servers = useStore(useRecords(serverRecords).state);
  const jobs = Object.values(useStore(useRuntime().changes.running.state));

  return newestFirst(entries).map((entry) => {
    const job = jobs.find(({ entryId }) => entryId === entry.id);
    return {
      ...entry,
      serverName: servers[entry.serverId]?.name ?? '',
      state: job ? ('running' as const) : entry.outcome,
      detail: job ? job.step : entry.detail,
    };
  });
}
