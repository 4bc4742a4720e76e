import type { Panel } from '../client/panel';
import { closeReason, closeReasonOfEarlyClose, closeReasonOfFirstFrame } from './closeReasons';
import type { TerminalLink, TerminalListener } from './link';
import { loginMessage, type SshLogin } from './login';

/** Two of the empty frames that a panel sends every 30 s, and some slack. */
const LONGEST_SILENCE_MS = 70_000;

/** The terminal of every panel since late 2019. */
export async function openWebSocketLink(
  panel: Panel,
  login: SshLogin | null,
  listener: TerminalListener,
): Promise<TerminalLink> {
  const { edition } = panel;
  let hasShell = false;
  let sendsKeepAlives = false;
  let silence: ReturnType<typeof setTimeout> | undefined;

  function noteLife(frame: string) {
    sendsKeepAlives ||= frame === '';
    clearTimeout(silence);
    if (sendsKeepAlives)
      silence = setTimeout(() => listener.onEnd(closeReason('dropped')), LONGEST_SILENCE_MS);
  }

  const socket = await panel.openSocket(edition.hasV2 ? '/v2/webssh' : '/webssh', {
    onOpen: () => socket.send(JSON.stringify(login ? loginMessage(login) : {})),

    onText(frame) {
      noteLife(frame);
      if (frame === '') return;
      if (!hasShell) {
        const failure = closeReasonOfFirstFrame(frame, edition, login);
        if (failure) return listener.onEnd(failure);
        hasShell = true;
        listener.onOpen(false);
      }
      listener.onOutput(frame);
    },

    onClose: (error) =>
      listener.onEnd(
        hasShell ? closeReason(error ? 'dropped' : 'exited') : closeReasonOfEarlyClose(edition, error),
      ),
  });

  return {
    type: (keys) => socket.send(keys),
    resize: ({ cols, rows }) => socket.send(JSON.stringify({ cols, rows, resize: 1 })),
    close() {
      clearTimeout(silence);
      socket.close();
    },
  };
}
