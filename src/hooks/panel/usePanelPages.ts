import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Listing } from '../../components/list/List';
import { useIsInFront } from '../../components/screen/InFront';
import { pagedRead, type PagedQuery } from '../../state/queries';
import { usePanelGetter, useServer } from './useServer';

interface Options {
  enabled?: boolean;
  refetchInterval?: number | false;
  gcTime?: number;
  /** Pass undefined where one query's rows must not stand in for another's. */
  placeholderData?: undefined;
}

/** A list that the panel pages. The old rows stay while a new search loads. */
export function usePanelPages<Row extends { id: number | string }>(
  query: PagedQuery<Row>,
  options?: Options,
): Listing<Row> & { total: number | undefined } {
  const read = pagedRead(useServer().id, usePanelGetter(), query);
  const result = useInfiniteQuery({
    ...read,
    subscribed: useIsInFront(),
    placeholderData: keepPreviousData,
    ...options,
  });
  const { error, isPaused, dataUpdatedAt, refetch, hasNextPage, isFetchingNextPage: isLoading } = result;
  const pages = result.data?.pages;

  // A row added on the server between two pages pushes the last of one onto the next.
  const data = useMemo(
    () => pages && [...new Map(pages.flatMap(({ rows }) => rows).map((row) => [row.id, row])).values()],
    [pages],
  );
  const load = () => void result.fetchNextPage({ cancelRefetch: false });
  const nextPage = hasNextPage ? { load, isLoading } : undefined;
  return { data, total: pages?.at(-1)?.total, error, isPaused, dataUpdatedAt, refetch, nextPage };
}
