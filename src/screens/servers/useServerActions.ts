import type { MenuAction } from '../../components/OverflowMenu';
import { useStartChange } from '../../hooks/panel/useChanges';
import { useServer } from '../../hooks/panel/useServer';
import { useWebPanel } from '../../hooks/servers/useWebPanel';
import { useText } from '../../locales/useText';
import { panelRestart, serverReboot } from '../../state/servers/restarts';

/** What can be done to the open server as a whole, on Overview's menu and under More. */
export function useServerActions(): MenuAction[] {
  const t = useText();
  const server = useServer();
  const start = useStartChange();
  const webPanel = useWebPanel(server);
  return [
    { label: t('servers.webPanel.open'), icon: 'open-in-new', onPress: webPanel.open },
    {
      label: t('restart.panel.title'),
      icon: 'restart',
      writes: true,
      onPress: () => void start(panelRestart()),
    },
    {
      label: t('restart.server.title'),
      icon: 'power',
      writes: true,
      destructive: true,
      onPress: () => void start(serverReboot(server.name)),
    },
  ];
}
