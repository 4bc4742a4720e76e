import { Linking } from 'react-native';

import { t } from '../../locales';
import { webPanelUrl } from '../../state/servers/webPanel';
import { useRuntime } from '../app/useRuntime';

/** A saved server, or the address of one that is being added. */
export type WebPanel = { id: string } | { url: string };

export function useWebPanel(panel: WebPanel) {
  const runtime = useRuntime();

  async function open() {
    try {
      await Linking.openURL('url' in panel ? panel.url : await webPanelUrl(runtime, panel.id));
    } catch {
      // The system's own error quotes the address, entrance and all.
      runtime.toasts.show({ text: t('servers.webPanel.failed'), isError: true });
    }
  }

  return { open: () => void open() };
}
