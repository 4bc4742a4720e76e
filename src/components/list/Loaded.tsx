import type { ReactNode } from 'react';

import { useText } from '../../locales/useText';
import { errorMessage } from '../../utils/errorMessage';
import { DataAge } from './DataAge';
import { EmptyState } from './EmptyState';
import type { Loadable } from './loadable';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a read's loading, failed and offline states. Old data stays on screen, with its age. */
export function Loaded<Data>({ query, skeleton = <Skeleton />, children }: Props<Data>) {
  const t = useText();
  const { data, error, isPaused } = query;

  if (data !== undefined) {
    return (
      <>
        <DataAge query={query} />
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
      action={{ label: t('common.retry'), variant: 'outlined', onPress: query.refetch }}
    />
  );
}
