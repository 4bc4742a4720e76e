import { useMemo } from 'react';

import { hasStatusClass, type StatusClass } from '../../panel/logs/entry';
import { isOperationLog, type LogSource } from '../../panel/logs/logs';
import { searchEntries } from '../../panel/logs/search';
import { useLocalPages } from '../panel/useLocalPages';
import { usePanelPages } from '../panel/usePanelPages';
import { firstLog, logQuery } from '../../state/logs/queries';

const FOLLOW_MS = 3000;
/** A log is large and can hold secrets, so it is not kept for long after its screen. */
const KEEP_MS = 5 * 60_000;

interface View {
  search: string;
  statusClass: StatusClass;
  isFollowing: boolean;
}

/** `source` is null until its site or task is known. `matching` holds all that is loaded and passes the view. */
export function useLog(source: LogSource | null, { search, statusClass, isFollowing }: View) {
  const fetched = usePanelPages(logQuery(source ?? firstLog, search), {
    enabled: source !== null,
    refetchInterval: isFollowing && FOLLOW_MS,
    gcTime: KEEP_MS,
    placeholderData: undefined,
  });
  const entries = source ? fetched.data : undefined;
  const matching = useMemo(
    () => entries && searchEntries(entries, search).filter((entry) => hasStatusClass(entry, statusClass)),
    [entries, search, statusClass],
  );
  const local = useLocalPages(fetched, matching);

  if (source && isOperationLog(source.kind) && !search)
    return { listing: fetched, matching, count: fetched.total };
  const listing = { ...local, nextPage: local.nextPage ?? fetched.nextPage };
  return { listing, matching, count: matching?.length };
}
