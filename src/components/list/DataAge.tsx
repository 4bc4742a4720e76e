import { useContext } from 'react';

import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';
import { formatAgo } from '../../utils/times';
import { RetryNotice } from '../RetryNotice';
import { Text } from '../Text';
import { useNow } from '../useNow';
import { Writable } from '../writable';
import type { Loadable } from './loadable';

/** Says how old data is that could not be refreshed. If the whole server is out of reach, the banner says why. */
export function DataAge({ query }: { query: Loadable<unknown> }) {
  const t = useText();
  const isReachable = useContext(Writable);
  const now = useNow(30_000);
  if (isReachable && !query.error) return null;

  const age = t('common.staleData', { ago: formatAgo(query.dataUpdatedAt, now) });
  if (!isReachable) {
    return (
      <Text variant="caption" tone="muted" style={layout.aboveContent}>
        {age}
      </Text>
    );
  }
  return (
    <RetryNotice
      tone="warning"
      text={`${errorMessage(query.error)}\n${age}`}
      style={layout.aboveContent}
      onRetry={query.refetch}
    />
  );
}
