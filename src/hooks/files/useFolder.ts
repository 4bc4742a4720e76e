import { useMemo } from 'react';

import { useStateFor } from '../../components/useStateFor';
import { MOST_ENTRIES } from '../../panel/files/entries';
import { sortEntries, type Order } from '../../panel/files/sorting';
import { usePanelQuery } from '../panel/usePanelQuery';
import { folderQuery } from '../../state/files/queries';

/** A folder's entries in order. A search runs on the phone, unless the folder is too large to come whole. */
export function useFolder(path: string, order: Order) {
  const [search, setSearch] = useStateFor(path, '');
  const whole = usePanelQuery(folderQuery(path));
  const asksPanel = search !== '' && (whole.data?.total ?? 0) > MOST_ENTRIES;
  const matches = usePanelQuery(folderQuery(path, search), { enabled: asksPanel });
  const query = asksPanel ? matches : whole;

  const all = query.data?.entries;
  const sorted = useMemo(() => all && sortEntries(all, order), [all, order]);
  const entries = useMemo(() => {
    const wanted = search.toLowerCase();
    return wanted ? sorted?.filter(({ name }) => name.toLowerCase().includes(wanted)) : sorted;
  }, [sorted, search]);

  return { query, entries, search, setSearch };
}
