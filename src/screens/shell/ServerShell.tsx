import { useMemo, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { Frame } from '../../components/screen/frame';
import { DRAWER_WIDTH, useIsWide } from '../../components/screen/useIsWide';
import { Writable } from '../../components/writable';
import { useKeptHelperSocket } from '../../hooks/panel/useHelperSocket';
import { ServerContext } from '../../hooks/panel/useServer';
import { useReach } from '../../hooks/servers/useServers';
import { useStatusPoll } from '../../hooks/servers/useStatusPoll';
import type { Server } from '../../storage/servers';
import { ServerBanner } from './ServerBanner';
import { Toasts } from './Toasts';

const RECOVERY_POLL_MS = 5000;

/** Dialogs are hosted in here, so that they know their server and go away with it. */
export function ServerShell({ server, children }: { server: Server; children: ReactNode }) {
  const reach = useReach(server.id);
  useStatusPoll(server.id, RECOVERY_POLL_MS, reach === 'offline');
  useKeptHelperSocket(server);
  const portalLeft = useIsWide() ? DRAWER_WIDTH : 0;
  const frame = useMemo(
    () => ({
      serverName: server.name,
      banner: <ServerBanner server={server} />,
      toasts: <Toasts currentServerId={server.id} />,
      portalLeft,
    }),
    [server, portalLeft],
  );

  return (
    <ServerContext value={server}>
      <Frame value={frame}>
        <Writable value={reach === 'online' || reach === 'unknown'}>
          <Portal.Host>{children}</Portal.Host>
        </Writable>
      </Frame>
    </ServerContext>
  );
}
