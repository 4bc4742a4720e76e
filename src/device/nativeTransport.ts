import type { NativeFailure, Outcome, PanelLink } from './panelLink';
import {
  TransportError,
  type DownloadRequest,
  type SocketListener,
  type Transport,
} from '../panel/client/transport';

const MAX_UPLOAD_REPLY_BYTES = 1024 * 1024;
const SOCKET_IDLE_TIMEOUT_MS = 20_000;

type Listeners = Pick<DownloadRequest, 'onHeaders' | 'onProgress'>;

// Shared by every transport, since the module has one table of what is running.
let lastId = 0;

const toError = ({ failure, certificate }: NativeFailure) =>
  new TransportError(failure, certificate && { validFrom: null, validTo: null, ...certificate });

// The module rejects only arguments that it cannot convert, in words that may quote them.
const unexplained: NativeFailure = { failure: 'dropped' };

export function createNativeTransport(link: PanelLink): Transport {
  const transfers = new Map<number, Listeners>();
  const sockets = new Map<number, SocketListener>();

  function endSocket(id: number, error?: NativeFailure) {
    const listener = sockets.get(id);
    sockets.delete(id);
    listener?.onClose(error && toError(error));
  }

  link.addListener('replyHeaders', ({ id, headers }) => transfers.get(id)?.onHeaders?.(headers));
  link.addListener('progress', ({ id, done, total }) =>
    transfers.get(id)?.onProgress?.(done, total < 0 ? null : total),
  );
  link.addListener('socketOpen', ({ id }) => sockets.get(id)?.onOpen());
  link.addListener('socketText', ({ id, text }) => sockets.get(id)?.onText(text));
  link.addListener('socketClose', ({ id, error }) => endSocket(id, error));

  async function exchange(
    start: (id: number) => Promise<Outcome>,
    signal?: AbortSignal,
    listeners: Listeners = {},
  ) {
    if (signal?.aborted) throw new TransportError('cancelled');
    const id = ++lastId;
    const cancel = () => void link.cancel(id);
    signal?.addEventListener('abort', cancel);
    transfers.set(id, listeners);

    let outcome: Outcome;
    try {
      outcome = await start(id);
    } catch {
      outcome = { error: unexplained };
    }
    signal?.removeEventListener('abort', cancel);
    transfers.delete(id);

    if ('error' in outcome) throw toError(outcome.error);
    return outcome.reply;
  }

  return {
    canPin: true,
    request: ({ signal, body = '', ...call }) =>
      exchange((id) => link.request(id, { ...call, body }), signal),
    download: ({ signal, onHeaders, onProgress, ...call }) =>
      exchange((id) => link.download(id, call), signal, { onHeaders, onProgress }),
    upload: ({ signal, onProgress, part: { field, ...slice }, ...call }) =>
      exchange(
        (id) => link.upload(id, { ...call, ...slice, fileField: field, maxBytes: MAX_UPLOAD_REPLY_BYTES }),
        signal,
        { onProgress },
      ),
    openSocket({ url, headers, pin }, listener) {
      const id = ++lastId;
      const fail = () => {
        endSocket(id, unexplained);
        void link.closeSocket(id);
      };
      sockets.set(id, listener);
      // iOS crashes on a socket address whose scheme is not ws or wss.
      const socketUrl = url.replace(/^http/, 'ws');
      link
        .openSocket(id, { url: socketUrl, headers, pin, idleTimeoutMs: SOCKET_IDLE_TIMEOUT_MS })
        .catch(fail);
      return {
        send(text) {
          if (sockets.has(id)) link.sendText(id, { body: text }).catch(fail);
        },
        close() {
          if (sockets.delete(id)) void link.closeSocket(id);
        },
      };
    },
  };
}
