import { useMemo, useState } from 'react';

import type { Listing } from '../../components/list/List';
import type { Loadable } from '../../components/list/loadable';
import { PAGE_SIZE } from '../../panel/client/table';

/** Pages on the phone what the panel sends whole. `rows` are the query's, after any filter. */
export function useLocalPages<Row>(query: Loadable<unknown>, rows: Row[] | undefined): Listing<Row> {
  const [pages, setPages] = useState(1);
  const count = pages * PAGE_SIZE;
  const data = useMemo(() => rows?.slice(0, count), [rows, count]);
  const { error, isPaused, dataUpdatedAt, refetch } = query;
  const hasMore = rows !== undefined && rows.length > count;
  const nextPage = hasMore ? { load: () => setPages(pages + 1), isLoading: false } : undefined;
  return { data, error, isPaused, dataUpdatedAt, refetch, nextPage };
}
