import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { formatAgo, formatWhen } from '../../utils/times';

/** A brief one follows other text on its line. */
export function SnapshotAge({ serverId, isBrief }: { serverId: string; isBrief?: boolean }) {
  const t = useText();
  const checkedAt = useStatus(serverId, 'lastCheckedAt');
  const now = useNow(20_000);

  function describe() {
    if (isBrief) return checkedAt === null ? '' : `· ${formatAgo(checkedAt, now)}`;
    if (checkedAt === null) return t('servers.neverReached');
    return t('servers.lastUpdated', { when: formatWhen(checkedAt) });
  }

  return (
    <Text variant="caption" tone="muted">
      {describe()}
    </Text>
  );
}
