import { useMemo, type ReactNode } from 'react';

import { Frame } from '../../components/screen/frame';
import { Writable } from '../../components/writable';
import { useToast } from '../../hooks/app/useToast';
import { useKeptHelperSocket } from '../../hooks/panel/useHelperSocket';
import { ServerContext } from '../../hooks/panel/useServer';
import { useReach } from '../../hooks/servers/useServers';
import { useStatusPoll } from '../../hooks/servers/useStatusPoll';
import { lacksPython } from '../../panel/helper/connection';
import { panelTooOld } from '../../panel/helper/errors';
import type { Server } from '../../storage/servers';
import { ServerBanner } from './ServerBanner';
import { Toasts } from './Toasts';

const RECOVERY_POLL_MS = 5000;

/** What every screen and dialog of one server shares. */
export function ServerShell({ server, children }: { server: Server; children: ReactNode }) {
  const reach = useReach(server.id);
  useStatusPoll(server.id, RECOVERY_POLL_MS, reach === 'offline');
  useKeptHelperSocket(server);
  const toast = useToast();
  const frame = useMemo(
    () => ({
      serverName: server.name,
      banner: <ServerBanner server={server} />,
      toasts: <Toasts currentServerId={server.id} />,
      withServer: (content: ReactNode) => <ServerContext value={server}>{content}</ServerContext>,
      refuseHelperJob: lacksPython(server.edition) ? () => toast.failure(panelTooOld()) : undefined,
    }),
    [server, toast],
  );

  return frame.withServer(
    <Frame value={frame}>
      <Writable value={reach === 'online' || reach === 'unknown'}>{children}</Writable>
    </Frame>,
  );
}
