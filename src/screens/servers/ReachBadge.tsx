import { Badge } from '../../components/Badge';
import { useAlerts } from '../../hooks/servers/useAlerts';
import { useReach } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';

const tones = { online: 'good', offline: 'muted', auth_error: 'bad', unknown: 'muted' } as const;

export function ReachBadge({ serverId }: { serverId: string }) {
  const t = useText();
  const reach = useReach(serverId);
  const { isChecked, active } = useAlerts(serverId);
  // Green is kept for a server whose checks have all been made.
  const isUnchecked = reach === 'online' && (!isChecked || active.some(({ kind }) => kind === 'unchecked'));
  return <Badge label={t(`servers.status.${reach}`)} tone={isUnchecked ? 'muted' : tones[reach]} />;
}
