import { useServer } from '../../hooks/panel/useServer';
import { useWebPanel } from '../../hooks/servers/useWebPanel';
import { useText } from '../../locales/useText';

export function useWebPanelButton() {
  const t = useText();
  const { open } = useWebPanel(useServer());
  return {
    label: t('servers.webPanel.open'),
    variant: 'outlined',
    icon: 'open-in-new',
    onPress: open,
  } as const;
}
