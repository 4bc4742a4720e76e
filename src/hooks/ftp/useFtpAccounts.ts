import { useMemo } from 'react';

import { matcherFor } from '../../panel/client/search';
import { isAccountOf } from '../../panel/ftp/accounts';
import type { SiteRef } from '../../panel/sites/sites';
import { useLocalPages } from '../panel/useLocalPages';
import { usePanelPages } from '../panel/usePanelPages';
import { usePanelQuery } from '../panel/usePanelQuery';
import { allFtpAccountsQuery, ftpAccountPages } from '../../state/ftp/queries';

/** Filters on the phone: the panel cannot filter by site, and aaPanel's search misses names that hold `_`. */
export function useFtpAccounts(search: string, site?: SiteRef) {
  const isFiltered = search !== '' || site !== undefined;
  const pages = usePanelPages(ftpAccountPages, { enabled: !isFiltered });
  const all = usePanelQuery(allFtpAccountsQuery, { enabled: isFiltered });

  const matches = useMemo(() => {
    const isSought = matcherFor(search);
    return all.data
      ?.filter((account) => !site || isAccountOf(account, site))
      .filter(({ username, path, note }) => isSought(`${username} ${path} ${note}`));
  }, [all.data, search, site]);
  const filtered = useLocalPages(all, matches);

  return isFiltered ? { ...filtered, total: matches?.length } : pages;
}
