import { infiniteQueryOptions, queryOptions, type QueryKey } from '@tanstack/react-query';

import type { Panel } from '../panel/client/panel';
import type { Page } from '../panel/client/table';

/** A read, described apart from any server. Its key starts with its area, such as `['sites', 'list']`. */
export interface PanelQuery<Data> {
  key: QueryKey;
  /** Using `context.signal` makes the call stop when its screen is left: worth it for large replies only. */
  read: (panel: Panel, context: { signal: AbortSignal }) => Promise<Data>;
  /** How long its data outlasts its screen, where that is shorter than usual. */
  gcTime?: number;
}

export interface PagedQuery<Row> {
  key: QueryKey;
  readPage: (panel: Panel, page: number) => Promise<Page<Row>>;
  /** How long its rows outlast their screen, where that is shorter than usual. */
  gcTime?: number;
}

export type AnyQuery = PanelQuery<unknown> | PagedQuery<unknown>;

export const singleRead = <Data>(serverId: string, getPanel: () => Panel, query: PanelQuery<Data>) =>
  queryOptions({
    queryKey: [serverId, ...query.key],
    queryFn: (context) => query.read(getPanel(), context),
    ...(query.gcTime !== undefined && { gcTime: query.gcTime }),
  });

export const pagedRead = <Row>(serverId: string, getPanel: () => Panel, query: PagedQuery<Row>) =>
  infiniteQueryOptions({
    queryKey: [serverId, ...query.key],
    queryFn: ({ pageParam }) => query.readPage(getPanel(), pageParam),
    ...(query.gcTime !== undefined && { gcTime: query.gcTime }),
    initialPageParam: 1,
    getNextPageParam: (last, _pages, lastNumber) => (last.hasMore ? lastNumber + 1 : undefined),
  });
