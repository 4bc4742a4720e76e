import stripAnsi from 'strip-ansi';
import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import type { TransportError } from '../client/transport';
import { closeReason, closeReasonOfEarlyClose, failedWith } from './closeReasons';
import { CTRL_C, ENTER } from './keys';
import type { TerminalLink, TerminalListener } from './link';
import { loginMessage, type SshLogin } from './login';
import { promptOwner } from './prompts';
import { createChunkDecoder } from './pythonBytes';
import { connectSocketIo } from './socketIoClient';

/** Joining a shell that is still open shows nothing, and a refusal can take over 4 s. */
const JOINED_AFTER_MS = 6000;

/** Only a new shell shows the last login, or this user's prompt, unasked. A running program prints other things. */
const showsNewShell = (output: string, { user }: SshLogin) =>
  stripAnsi(output)
    .split(/[\r\n]/)
    .some((line) => line.startsWith('Last login:') || promptOwner(line)?.startsWith(`${user}@`));

/** These come as ordinary output, on a socket that stays open. */
const notices = new Map<string, Parameters<typeof closeReason>[0]>([
  ['\rWrong user name or password!\r', 'wrong-login'],
  ['\rServer connection failed!\r', 'sshd-down'],
  ['\rConnection failure!\r', 'sshd-down'],
  ['\rThe connection has been disconnected and pressing Enter will attempt to reconnect!\r', 'exited'],
]);

/** The socket takes no signature, only the cookie of a login, which a signed call can arrange. */
async function loginCookie(panel: Panel) {
  const { msg: token } = await panel.read('/config?action=get_tmp_token', {}, z.object({ msg: z.string() }));
  const reply = await panel.visit('/login', { tmp_token: token }).catch(() => null);
  if (reply?.status !== 302) throw new PanelError('failed', msg('terminal.noPanelSession'));
  return reply.cookies.join('; ');
}

/** The terminal of aaPanel 6.3. */
export async function openSocketIoLink(
  panel: Panel,
  login: SshLogin,
  listener: TerminalListener,
): Promise<TerminalLink> {
  const { edition } = panel;
  const cookie = await loginCookie(panel);
  const client = connectSocketIo((path, query, events) => panel.openSocket(path, events, { cookie, query }));
  const send = (message: string | object) => void client.emit('webssh', message);
  const decodeChunk = createChunkDecoder();
  let shell: 'started' | 'joined' | null = null;
  let firstOutput = '';
  let joining: ReturnType<typeof setTimeout> | undefined;

  function open(how: typeof shell) {
    if (shell) return;
    shell = how;
    listener.onOpen(how === 'joined');
    if (firstOutput) listener.onOutput(firstOutput);
  }

  function onBroken({ description: cause }: { description?: TransportError | PanelError }) {
    if (cause instanceof PanelError) listener.onEnd(failedWith(cause.message));
    else listener.onEnd(shell ? closeReason('dropped') : closeReasonOfEarlyClose(edition, cause));
  }

  client.on('connect', () => {
    send({ ...loginMessage(login), ...(login.privateKey && { c_type: 'True' }) });
    joining = setTimeout(() => open('joined'), JOINED_AFTER_MS);
  });
  client.on('ssh_data', (chunk: unknown) => {
    if (typeof chunk !== 'string') return;
    const reason = notices.get(chunk);
    if (reason) {
      // Any further key would make the panel log in again.
      shell = null;
      return listener.onEnd(closeReason(reason));
    }
    if (shell) return listener.onOutput(decodeChunk(chunk));
    firstOutput += decodeChunk(chunk);
    if (showsNewShell(firstOutput.slice(-2000), login)) open('started');
  });
  client.on('connect_error', onBroken).on('error', onBroken);
  client.on('disconnect', () => onBroken({}));

  return {
    type: send,
    resize: ({ cols, rows }) =>
      send(JSON.stringify({ resize_pty: 1, width: cols, height: rows, width_px: 0, height_px: 0 })),
    close(isAtPrompt) {
      clearTimeout(joining);
      // The shell outlives the socket. A command in one that we joined may be someone else's.
      if (shell && isAtPrompt) send(`exit${ENTER}`);
      else if (shell === 'started') send(CTRL_C);
      client.close();
    },
  };
}
