import { z } from 'zod';

import { isOlderThan, type Edition } from '../client/edition';
import type { Panel } from '../client/panel';
import type { Channel } from './channel';
import { panelTooOld } from './errors';
import { createExecShellChannel } from './execShellChannel';
import { uploadProgram } from './serverFiles';
import { openSocketChannel, type SocketChannel } from './socketChannel';

/** Lets the jobs of one change share a socket that no screen holds. */
const LINGER_MS = 2000;
const RETRY_SOCKET_AFTER_MS = 5 * 60_000;

export const lacksPython = (edition: Edition) =>
  isOlderThan(edition, edition.family === 'baota' ? '7.1' : '6.6');

const takesSignedSocket = (edition: Edition) =>
  !isOlderThan(edition, edition.family === 'baota' ? '7.9' : '6.8.27');

/** One server's way to its helper. */
function createConnection(plainPanel: Panel) {
  // These calls are no change's first write, but must not wait behind reads either.
  const panel = plainPanel.forChange(() => undefined);
  const execShell = createExecShellChannel(panel);
  let socket: SocketChannel | null = null;
  let opening: Promise<Channel> | null = null;
  let installing: Promise<void> | null = null;
  let refusedAt = -Infinity;
  let users = 0;
  let lingering: ReturnType<typeof setTimeout> | undefined;

  /** A socket fails alike for a proxy and for a lost server. The status call throws for the second. */
  const requireAccess = () => panel.status(z.unknown());

  async function open() {
    for (let tries = 0; tries < 2; tries += 1) {
      socket = await openSocketChannel(panel, renew);
      if (socket) return socket;
      await requireAccess();
    }
    refusedAt = Date.now();
    return execShell;
  }

  async function channel(): Promise<Channel> {
    if (lacksPython(panel.edition)) throw panelTooOld();
    if (socket?.isOpen) return socket;
    if (!takesSignedSocket(panel.edition) || Date.now() - refusedAt < RETRY_SOCKET_AFTER_MS) return execShell;
    return (opening ??= open().finally(() => (opening = null)));
  }

  function renew() {
    if (users === 0) return;
    const hadHelper = socket?.hasHelper ?? false;
    channel().then(
      () => socket && (socket.hasHelper ||= hadHelper),
      () => undefined,
    );
  }

  return {
    panel,
    requireAccess,
    channel,

    /** The socket opened, and the panel would not run commands on it. */
    async noteRefusal() {
      await requireAccess();
      refusedAt = Date.now();
    },

    install: () => (installing ??= uploadProgram(panel).finally(() => (installing = null))),

    /** Keeps the socket open, once there is one, until the returned function is called. */
    hold() {
      users += 1;
      clearTimeout(lingering);
      return ({ lingers = true } = {}) => {
        users -= 1;
        if (users > 0) return;
        if (!lingers) socket?.close();
        if (socket?.isOpen || opening) lingering = setTimeout(() => socket?.close(), LINGER_MS);
      };
    },

    /** After a change of network the socket is dead without knowing it. Running jobs reattach. */
    reset: () => socket?.close(),
  };
}

export type HelperConnection = ReturnType<typeof createConnection>;

export const helperConnection = (panel: Panel) => panel.shared(createConnection);

/** Opens the socket ahead of a job that is likely, so that the job takes one round trip. */
export function warmUpHelper(panel: Panel) {
  const connection = helperConnection(panel);
  const release = connection.hold();
  void connection
    .channel()
    .catch(() => undefined)
    .then(() => release());
}
