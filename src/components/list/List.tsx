import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useText } from '../../locales/useText';
import { Button } from '../Button';
import { DataAge } from './DataAge';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import type { Loadable } from './loadable';
import { Loaded } from './Loaded';
import { RecyclingList } from './RecyclingList';
import { usePullToRefresh } from './usePullToRefresh';

export interface NextPage {
  load: () => void;
  isLoading: boolean;
}

export interface Listing<Item> extends Loadable<Item[]> {
  /** Present while there is a further page. */
  nextPage?: NextPage;
}

interface Props<Item> extends Pick<ScrollViewProps, 'onScroll'> {
  query: Listing<Item>;
  keyOf: (item: Item) => string | number;
  renderRow: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  /** The search in force, which changes what an empty list says. */
  search?: string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list with every state designed. Rows are recycled, so state inside one needs a key. */
export function List<Item>({
  query,
  keyOf,
  renderRow,
  empty,
  search,
  header,
  footer,
  ref,
  onScroll,
}: Props<Item>) {
  const t = useText();
  const pull = usePullToRefresh(query.refetch);
  const { data, nextPage } = query;
  const refreshControl = <RefreshControl {...pull} />;
  const nothing: EmptyStateProps = search
    ? { icon: 'magnify', title: t('common.noMatches', { search }), message: t('common.noMatchesHint') }
    : empty;
  // The list is laid out while its rows are on the wire. An empty or failed one is centred instead.
  const isLoading = data === undefined && !query.error && !query.isPaused;
  const isCentred = !data?.length && !header && !nextPage && !isLoading;
  const withoutRows = (
    <Loaded query={query}>
      {() => <EmptyState {...nothing} refreshControl={isCentred ? refreshControl : undefined} />}
    </Loaded>
  );
  if (isCentred) return withoutRows;

  return (
    <>
      {data?.length ? <DataAge query={query} /> : null}
      <RecyclingList
        data={data}
        ref={ref}
        keyExtractor={(item) => String(keyOf(item))}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={withoutRows}
        ListFooterComponent={
          nextPage ? (
            <Button
              variant="text"
              label={t('common.loadMore')}
              loading={nextPage.isLoading}
              onPress={nextPage.load}
            />
          ) : (
            footer
          )
        }
        onScroll={onScroll}
        onEndReached={nextPage?.load}
        refreshControl={refreshControl}
      />
    </>
  );
}
