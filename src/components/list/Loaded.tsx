import { useContext, type ReactNode } from 'react';

import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';
import { formatAgo } from '../../utils/times';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { useNow } from '../useNow';
import { Writable } from '../writable';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part of a query's result that decides what is drawn. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The banner says why the server is out of reach; a failure of this read alone is explained here. */
function Age({ query, isReachable }: { query: Loadable<unknown>; isReachable: boolean }) {
  const t = useText();
  const age = t('common.staleData', { ago: formatAgo(query.dataUpdatedAt, useNow(30_000)) });
  if (!isReachable) {
    return (
      <Text variant="caption" tone="muted" style={layout.aboveContent}>
        {age}
      </Text>
    );
  }
  return (
    <Notice tone="warning" text={`${errorMessage(query.error)}\n${age}`} style={layout.aboveContent}>
      <Button look="text" label={t('common.retry')} onPress={query.refetch} />
    </Notice>
  );
}

/** Draws a read's loading, failed and offline states. Old data stays on screen, with its age. */
export function Loaded<Data>({ query, skeleton = <Skeleton />, children }: Props<Data>) {
  const t = useText();
  const isReachable = useContext(Writable);
  const { data, error, isPaused } = query;

  if (data !== undefined) {
    return (
      <>
        {(error || !isReachable) && <Age query={query} isReachable={isReachable} />}
        {children(data)}
      </>
    );
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="muted"
        title={t('common.noConnection')}
        message={t('common.waitingForLink')}
      />
    );
  }
  if (!error) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.loadFailed')}
      message={errorMessage(error)}
      action={{ label: t('common.retry'), look: 'outlined', onPress: query.refetch }}
    />
  );
}
