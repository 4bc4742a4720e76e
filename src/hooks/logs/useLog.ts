import { useMemo, useState } from 'react';

import type { LogEntry } from '../../panel/logs/entry';
import type { LogSource } from '../../panel/logs/logs';
import { searchEntries } from '../../panel/logs/search';
import { filterRequests, type RequestFilter } from '../../panel/logs/traffic';
import { firstLog, logQuery } from '../../state/logs/queries';
import { useLocalPages } from '../panel/useLocalPages';
import { usePanelPages } from '../panel/usePanelPages';

const FOLLOW_MS = 3000;

interface View {
  search: string;
  filter: RequestFilter;
  isFollowing: boolean;
  /** Keeps newer entries back, so that the rows being read stay where they are. */
  isHeld: boolean;
}

function useHeldEntries(latest: LogEntry[] | undefined, isHeld: boolean) {
  const [held, setHeld] = useState<LogEntry[]>();
  if (isHeld ? !held && latest : held) setHeld(isHeld ? latest : undefined);
  return useMemo(() => {
    const oldestId = held?.at(-1)?.id;
    // Older pages still load.
    return held && oldestId !== undefined
      ? [...held, ...(latest ?? []).filter(({ id }) => id < oldestId)]
      : latest;
  }, [held, latest]);
}

export type Log = ReturnType<typeof useLog>;

/** `source` is null until its site or task is known. `matching` is all that is loaded and passes the view. */
export function useLog(source: LogSource | null, { search, filter, isFollowing, isHeld }: View) {
  const fetched = usePanelPages(logQuery(source ?? firstLog, search), {
    enabled: source !== null,
    refetchInterval: isFollowing && FOLLOW_MS,
    placeholderData: undefined,
  });
  const latest = source ? fetched.data : undefined;
  const entries = useHeldEntries(latest, isHeld);
  const matching = useMemo(
    () => entries && filterRequests(searchEntries(entries, search), filter),
    [entries, search, filter],
  );
  const local = useLocalPages(fetched, matching);
  const isPagedByPanel = source?.kind === 'panelOperation' && !search;

  return {
    entries: entries ?? [],
    matching: matching ?? [],
    count: isPagedByPanel ? fetched.total : matching?.length,
    listing: isPagedByPanel
      ? { ...fetched, data: entries }
      : { ...local, nextPage: local.nextPage ?? fetched.nextPage },
    /** The access lines whose format is not known, and which no filter can therefore judge. */
    unreadable: source?.kind === 'siteAccess' ? (entries ?? []).filter(({ request }) => !request).length : 0,
    hasNewer: latest?.[0]?.id !== entries?.[0]?.id || latest?.[0]?.text !== entries?.[0]?.text,
  };
}
