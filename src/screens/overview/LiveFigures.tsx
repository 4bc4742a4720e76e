import { Skeleton } from '../../components/list/Skeleton';
import { useServer } from '../../hooks/panel/useServer';
import { useReach, useStatus } from '../../hooks/servers/useServers';
import { SnapshotAge } from '../servers/SnapshotAge';
import { DisksCard } from './DisksCard';
import { GaugeGrid } from './GaugeGrid';
import { NetworkCard } from './NetworkCard';

/** The only part of Overview that a poll redraws. */
export function LiveFigures() {
  const { id } = useServer();
  const snapshot = useStatus(id, 'lastSnapshot');
  const reach = useReach(id);
  const isLive = reach === 'online';
  if (!snapshot) return reach === 'unknown' ? <Skeleton /> : <SnapshotAge serverId={id} />;

  return (
    <>
      {!isLive && <SnapshotAge serverId={id} />}
      <GaugeGrid snapshot={snapshot} isLive={isLive} />
      <NetworkCard snapshot={snapshot} isLive={isLive} />
      {snapshot.disks.length > 1 && <DisksCard disks={snapshot.disks} isLive={isLive} />}
    </>
  );
}
