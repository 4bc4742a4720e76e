import {
  packBytes,
  unpackBytes,
  type Numbered,
  type PageMessage,
  type RelayMessage,
} from '../relay/protocol';

type Incoming = RelayMessage | { type: 'bytes'; bytes: Uint8Array<ArrayBuffer> };

/** All calls share one WebSocket, since a browser allows only six HTTP connections to a host. */
export function createRelayLink(url: string) {
  const listeners = new Map<number, (message: Incoming) => void>();
  let connection: Promise<WebSocket> | undefined;
  let lastId = 0;

  const connect = () =>
    new Promise<WebSocket>((resolve) => {
      const socket = new WebSocket(url);
      let wasOpen = false;
      socket.binaryType = 'arraybuffer';
      socket.onopen = () => {
        wasOpen = true;
        resolve(socket);
      };
      socket.onmessage = ({ data }) => {
        const message: Numbered<Incoming> =
          typeof data === 'string' ? JSON.parse(data) : { type: 'bytes', ...unpackBytes(data) };
        listeners.get(message.id)?.(message);
      };
      socket.onclose = () => {
        connection = undefined;
        for (const listener of [...listeners.values()]) {
          listener({ type: 'failed', failure: wasOpen ? 'dropped' : 'unreachable' });
        }
      };
    });

  return function startCall(listener: (message: Incoming) => void) {
    const id = ++lastId;
    const opened = (connection ??= connect());
    listeners.set(id, listener);
    return {
      send: (message: PageMessage) =>
        void opened.then((socket) => socket.send(JSON.stringify({ ...message, id }))),
      sendBytes: (bytes: Uint8Array) => void opened.then((socket) => socket.send(packBytes(id, bytes))),
      end: () => listeners.delete(id),
    };
  };
}
