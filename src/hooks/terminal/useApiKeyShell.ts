import { useStore } from 'zustand';

import { useText } from '../../locales/useText';
import { speaksSocketIo } from '../../panel/terminal/login';
import type { Terminal } from '../../state/terminal/terminal';
import { useIsConnected } from '../app/useLink';
import { useServer } from '../panel/useServer';

/** The way back from an SSH login to the API key's shell; undefined where there is none to offer. */
export function useApiKeyShell({ access }: Terminal) {
  const t = useText();
  const { edition } = useServer();
  const disabled = !useIsConnected();
  const triedLogin = useStore(access.state, (state) => state.triedLogin);
  if (!triedLogin || speaksSocketIo(edition)) return undefined;
  return { label: t('terminal.useApiKey'), disabled, onPress: access.openWithApiKey };
}
