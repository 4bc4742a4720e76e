import { useTransition } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { useFleetActions } from '../../hooks/servers/useFleetActions';
import { useText } from '../../locales/useText';
import type { Server } from '../../storage/servers';

export function TryAgainButton({ server, variant }: { server: Server } & Pick<ButtonProps, 'variant'>) {
  const t = useText();
  const { tryAgain } = useFleetActions();
  const [isTrying, startTrying] = useTransition();
  return (
    <Button
      variant={variant}
      label={t('common.tryAgain')}
      loading={isTrying}
      onPress={() => startTrying(() => tryAgain(server))}
    />
  );
}
