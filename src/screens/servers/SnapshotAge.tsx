import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { formatAgo, formatWhen } from '../../utils/times';

export function SnapshotAge({ serverId, isLive }: { serverId: string; isLive: boolean }) {
  const t = useText();
  const checkedAt = useStatus(serverId, 'lastCheckedAt');
  const now = useNow(20_000);

  function describe() {
    if (checkedAt === null) return t('servers.neverReached');
    if (isLive) return t('servers.updated', { ago: formatAgo(checkedAt, now) });
    return t('servers.lastUpdated', { when: formatWhen(checkedAt) });
  }

  return (
    <Text variant="caption" tone="muted">
      {describe()}
    </Text>
  );
}
