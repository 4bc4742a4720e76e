import { useEffect } from 'react';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDialog } from '../../components/DialogHost';
import { useIsConnected } from '../../hooks/app/useLink';
import { useStatus } from '../../hooks/servers/useServers';
import { useText } from '../../locales/useText';
import type { Server } from '../../storage/servers';
import { useFleetNavigation } from '../routes';
import { ProblemDetails } from './ProblemDetails';
import { TryAgainButton } from './TryAgainButton';

/** Follows the server's present problem, and closes when there is none. */
export function ProblemDialog({ server }: { server: Server }) {
  const t = useText();
  const navigation = useFleetNavigation();
  const { close } = useDialog();
  const problem = useStatus(server.id, 'problem');
  const isOver = !useIsConnected() || !problem;

  useEffect(() => {
    if (isOver) close();
  }, [isOver, close]);

  function edit() {
    close();
    navigation.navigate('ServerForm', { serverId: server.id });
  }

  if (isOver) return null;
  return (
    <Dialog
      title={t(`problems.${problem.cause}.title`)}
      serverName={server.name}
      buttons={
        <>
          <Button variant="text" label={t('common.close')} onPress={close} />
          <Button variant="text" label={t('common.edit')} onPress={edit} />
          <TryAgainButton server={server} />
        </>
      }
    >
      <ProblemDetails problem={problem} trustedPin={server.pin} webPanel={server} />
    </Dialog>
  );
}
