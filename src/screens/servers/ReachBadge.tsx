import { Badge } from '../../components/Badge';
import { useAlerts } from '../../hooks/servers/useAlerts';
import { useReach } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import { hasAllResults } from '../../state/alerts/fleetAlerts';

const tones = { online: 'good', offline: 'muted', auth_error: 'bad', unknown: 'muted' } as const;

export function ReachBadge({ serverId }: { serverId: string }) {
  const t = useText();
  const reach = useReach(serverId);
  const isUnchecked = !hasAllResults(useAlerts(serverId)) && reach === 'online';
  return <Badge label={t(`servers.status.${reach}`)} tone={isUnchecked ? 'muted' : tones[reach]} />;
}
