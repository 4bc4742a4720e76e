import type { Loadable } from '../../components/list/loadable';
import { RetryNotice } from '../../components/RetryNotice';
import { useText } from '../../locales/useText';
import { layout } from '../../styles/layout';
import { errorMessage } from '../../utils/errorMessage';

interface Props {
  query: Loadable<unknown>;
  text: `firewall.${'unchecked' | 'unlisted' | 'siteBlocksUnread'}`;
}

/** Says what a list is missing when one of its further reads has failed. */
export function UnreadNotice({ query: { data, error, refetch }, text }: Props) {
  const t = useText();
  if (data !== undefined || !error) return null;
  return (
    <RetryNotice
      tone="warning"
      text={t(text, { reason: errorMessage(error) })}
      style={layout.aboveContent}
      onRetry={refetch}
    />
  );
}
