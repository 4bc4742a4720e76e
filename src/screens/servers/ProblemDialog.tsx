import { useEffect, useEffectEvent } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useText } from '../../locales/useText';
import type { Problem } from '../../panel/client/problem';
import type { Server } from '../../storage/servers';
import { useFleetNavigation } from '../routes';
import { ProblemDetails } from './ProblemDetails';
import { TryAgainButton } from './TryAgainButton';

interface Props {
  server: Server;
  problem: Problem;
  onDismiss: () => void;
}

export function ProblemDialog({ server, problem, onDismiss }: Props) {
  const t = useText();
  const navigation = useFleetNavigation();

  // A mended problem takes this dialog with it, and the next one must not bring it back unasked.
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => () => dismiss(), []);

  function edit() {
    onDismiss();
    navigation.navigate('ServerForm', { serverId: server.id });
  }

  return (
    <Dialog
      title={t(`problems.${problem.cause}.title`)}
      serverName={server.name}
      onDismiss={onDismiss}
      buttons={
        <>
          <Button variant="text" label={t('common.close')} onPress={onDismiss} />
          <Button variant="text" label={t('common.edit')} onPress={edit} />
          <TryAgainButton server={server} />
        </>
      }
    >
      <ProblemDetails problem={problem} trustedPin={server.pin} />
    </Dialog>
  );
}
