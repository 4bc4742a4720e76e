import type { WebSocket } from 'ws';

import type { Wire } from './link';

/** The panel's end of a WebSocket, behind the emulated link. */
export interface PanelSocket {
  send(text: string): void;
  /** Closes in good order, after the frames already sent. */
  close(code?: number): void;
  /** Breaks the connection with no close frame, after the frames already sent. */
  drop(): void;
  onText(listener: (text: string) => void): void;
  onClose(listener: () => void): void;
}

export function panelSocket(socket: WebSocket, inbound: Wire, outbound: Wire): PanelSocket {
  const receive = inOrder(inbound);
  const send = inOrder(outbound);
  const textListeners: ((text: string) => void)[] = [];

  socket.on('error', () => socket.terminate());
  socket.on('message', (data: Buffer) =>
    receive(data.length, () => textListeners.forEach((listener) => listener(data.toString()))),
  );
  return {
    send: (text) => send(Buffer.byteLength(text), () => socket.send(text)),
    close: (code = 1000) => send(0, () => socket.close(code)),
    drop: () => send(0, () => socket.terminate()),
    onText: (listener) => textListeners.push(listener),
    onClose: (listener) => socket.on('close', () => receive(0, listener)),
  };
}

/** Frames travel at the same time, but none overtakes another. */
function inOrder(wire: Wire) {
  let previous = Promise.resolve();
  return (bytes: number, deliver: () => void) => {
    const arrival = wire.transmit(bytes).then(() => wire.travel());
    previous = Promise.all([previous, arrival]).then(deliver);
  };
}
