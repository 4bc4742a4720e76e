import { useMemo } from 'react';

import { matcherFor } from '../../panel/client/search';
import { useLocalPages } from '../panel/useLocalPages';
import { usePanelPages } from '../panel/usePanelPages';
import { usePanelQuery } from '../panel/usePanelQuery';
import { allFtpAccountsQuery, ftpAccountPages } from '../../state/ftp/queries';

/** Filters on the phone: the panel cannot filter by site, and aaPanel's search misses names that hold `_`. */
export function useFtpAccounts(search: string, siteId?: number) {
  const isFiltered = search !== '' || siteId !== undefined;
  const pages = usePanelPages(ftpAccountPages, { enabled: !isFiltered });
  const all = usePanelQuery(allFtpAccountsQuery, { enabled: isFiltered });

  const matches = useMemo(() => {
    const isSought = matcherFor(search);
    return all.data
      ?.filter((account) => siteId === undefined || account.siteId === siteId)
      .filter(({ username, path, note }) => isSought(`${username} ${path} ${note}`));
  }, [all.data, search, siteId]);
  const filtered = useLocalPages(all, matches);

  return isFiltered ? { ...filtered, total: matches?.length } : pages;
}
