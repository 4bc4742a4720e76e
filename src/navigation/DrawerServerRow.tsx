import { Row } from '../components/Row';
import { useAlerts } from '../hooks/servers/useAlerts';
import { ReachBadge } from '../screens/servers/ReachBadge';
import type { Server } from '../storage/servers';

interface Props {
  server: Server;
  selected: boolean;
  onPress: () => void;
}

export function DrawerServerRow({ server: { id, name }, ...row }: Props) {
  const [worst] = useAlerts(id).active;
  return (
    <Row
      {...row}
      icon={worst ? 'alert-circle-outline' : 'server'}
      iconTone={worst?.severity}
      title={name}
      badge={<ReachBadge serverId={id} />}
      controls={null}
    />
  );
}
