import { errorMessage } from '../../utils/errorMessage';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { closeReason, failedWith, type CloseReason } from './closeReasons';
import { inputFrames } from './inputFrames';
import type { TerminalLink, TerminalListener } from './link';
import { speaksSocketIo, sshLoginRule, type SshLogin } from './login';
import { openSocketIoLink } from './socketIoLink';
import { openWebSocketLink } from './webSocketLink';

/** A panel can spend 12 s on an SSH login that then fails. */
const LONGEST_LOGIN_MS = 40_000;

/** Opens a shell, with the API key alone unless a login is given. Keys typed while none is open are dropped. */
export function openTerminal(panel: Panel, login: SshLogin | null, listener: TerminalListener): TerminalLink {
  let phase: 'opening' | 'open' | 'over' = 'opening';
  let link: TerminalLink | undefined;
  const deadline = setTimeout(() => end(closeReason('timeout')), LONGEST_LOGIN_MS);

  function close(isAtPrompt?: boolean) {
    if (phase === 'over') return;
    phase = 'over';
    clearTimeout(deadline);
    link?.close(isAtPrompt);
  }

  function end(how: CloseReason) {
    if (phase === 'over') return;
    close();
    listener.onEnd(how);
  }

  const events: TerminalListener = {
    onOpen(isJoined) {
      if (phase !== 'opening') return;
      phase = 'open';
      clearTimeout(deadline);
      listener.onOpen(isJoined);
    },
    onOutput: (text) => phase === 'open' && listener.onOutput(text),
    onEnd: end,
  };

  async function connect() {
    const soundLogin = login && parseOrThrow(sshLoginRule, login);
    if (!speaksSocketIo(panel.edition)) link = await openWebSocketLink(panel, soundLogin, events);
    else if (soundLogin) link = await openSocketIoLink(panel, soundLogin, events);
    else end(closeReason('needs-login'));
    if (phase === 'over') link?.close();
  }
  connect().catch((error) => end(failedWith(errorMessage(error))));

  return {
    type: (keys) => phase === 'open' && inputFrames(keys).forEach((frame) => link?.type(frame)),
    resize: (size) => phase === 'open' && link?.resize(size),
    close,
  };
}
