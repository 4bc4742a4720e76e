import { parser, Transport, transports } from 'engine.io-client';
import io from 'socket.io-client';

import type { Params } from '../client/http';
import type { Socket, SocketListener } from '../client/transport';

type OpenSocket = (path: string, query: Params, listener: SocketListener) => Promise<Socket>;

/** Carries Engine.IO over the app's own socket, which checks the server's pin. */
class HandedInTransport extends Transport {
  private link?: Socket;
  private isAbandoned = false;

  async doOpen() {
    const listener: SocketListener = {
      onOpen: () => this.onOpen(),
      onText: (frame) => this.receive(frame),
      onClose: (error) => this.onError('closed', error),
    };
    try {
      this.link = await (this.agent as OpenSocket)(
        this.path,
        { ...this.query, transport: 'websocket' },
        listener,
      );
      if (this.isAbandoned) this.link.close();
    } catch (error) {
      this.onError('not opened', error);
    }
  }

  doClose() {
    this.isAbandoned = true;
    this.link?.close();
  }

  write(packets: unknown[]) {
    this.writable = false;
    for (const packet of packets) parser.encodePacket(packet, false, (frame) => this.link?.send(frame));
    // Engine.IO counts what it handed over only after this call returns.
    queueMicrotask(() => {
      this.writable = true;
      this.emit('drain');
    });
  }

  /** Engine.IO throws on a handshake that is not JSON. */
  private receive(frame: string) {
    try {
      this.onData(frame);
    } catch {
      this.onError('unreadable');
    }
  }
}

transports.handedIn = HandedInTransport;

/** A Socket.IO 2 client that never reconnects. The `description` of its errors is what the socket failed with. */
export function connectSocketIo(openSocket: OpenSocket) {
  // Of the options that reach a transport, `agent` is the one that stands for what makes connections.
  const throughOurSocket: object = { transports: ['handedIn'], agent: openSocket, timeout: false };
  // The address is never used: `openSocket` knows its server.
  return io('ws://panel.invalid', { ...throughOurSocket, forceNew: true, reconnection: false });
}
