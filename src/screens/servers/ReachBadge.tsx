import { Badge } from '../../components/Badge';
import { useReach } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';

const tones = { online: 'good', offline: 'muted', auth_error: 'bad', unknown: 'muted' } as const;

export function ReachBadge({ serverId }: { serverId: string }) {
  const t = useText();
  const reach = useReach(serverId);
  return <Badge label={t(`servers.status.${reach}`)} tone={tones[reach]} />;
}
