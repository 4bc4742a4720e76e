import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { CopyButton } from '../../components/CopyButton';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useServers } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';

/** The whole of a result that is too long for its toast. */
export function ToastDetails() {
  const t = useText();
  const { expanded } = useRuntime().toasts;
  const toast = useStore(expanded);
  const servers = useServers();
  if (!toast) return null;

  const { text, serverId, action } = toast;
  const close = () => expanded.setState(null, true);
  function act() {
    close();
    action?.onPress();
  }

  return (
    <Dialog
      title={t('common.details')}
      serverName={servers.find(({ id }) => id === serverId)?.name}
      onDismiss={close}
      buttons={
        <>
          <CopyButton text={text} />
          <Button variant="text" label={t('common.close')} onPress={close} />
          {action && <Button label={action.label} onPress={act} />}
        </>
      }
    >
      <Text selectable>{text}</Text>
    </Dialog>
  );
}
