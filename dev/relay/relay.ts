import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

import { RELAY_PATH } from './protocol';
import { servePage } from './servePage';

interface RelayOptions {
  port: number;
  /** The port that the dev page is loaded from. */
  pagePort: number;
  /** Answers plain requests on the relay's port. */
  serveFiles?: RequestListener;
}

const notFound: RequestListener = (_request, response) => response.writeHead(404).end();

/** Panels send no CORS headers, so the browser reaches them through this. No other site may use it. */
export async function startRelay({ port, pagePort, serveFiles = notFound }: RelayOptions) {
  const origins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${pagePort}`);
  const pages = new WebSocketServer({ noServer: true, path: RELAY_PATH });
  const server = createServer(serveFiles).on('upgrade', (request, socket, head) => {
    if (origins.includes(request.headers.origin ?? '')) pages.handleUpgrade(request, socket, head, servePage);
    else socket.destroy();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      pages.clients.forEach((page) => page.terminate());
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
