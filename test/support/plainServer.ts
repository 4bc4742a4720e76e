// Bare servers and calls for testing a transport, with nothing of a panel about them.
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

import { testCertificate } from '../../dev/certificates';

const { key, cert, fingerprint } = testCertificate('self-signed');

export async function serve(answer, { secure = false } = {}) {
  const server = secure ? https.createServer({ key, cert }) : http.createServer();
  const requests = [];
  server.on('request', (request) => requests.push(request)).on('request', answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return {
    server,
    requests,
    close,
    url: `${secure ? 'https' : 'http'}://127.0.0.1:${server.address().port}`,
    fingerprint,
  };
}

export async function serveSockets(onConnection, options?) {
  const served = await serve(() => {}, options);
  new WebSocketServer({ server: served.server }).on('connection', onConnection);
  return { ...served, url: served.url.replace('http', 'ws') };
}

export const endpoint = (url, more = {}) => ({ url, headers: {}, pin: null, idleTimeoutMs: 30_000, ...more });

export const read = (url, more = {}) =>
  endpoint(url, { method: 'POST', body: 'a=1', maxBytes: 1_000_000, repeatable: true, ...more });

/** Opens a socket, says hello, and gives all that happened until it closed. */
export const listenTo = (transport, target) =>
  new Promise((resolve) => {
    const heard = [];
    const socket = transport.openSocket(target, {
      onOpen() {
        heard.push('open');
        socket.send('hello');
      },
      onText: (text) => heard.push(text),
      onClose: (error) => resolve([...heard, error?.failure ?? 'closed']),
    });
  });

/** Answers a multipart POST with the text of each of its parts. */
export async function describeUpload(request, response) {
  const form = await new Response(await buffer(request), { headers: request.headers }).formData();
  const parts = [...form].map(async ([name, value]) => [name, await new Blob([value]).text()]);
  response.end(JSON.stringify(Object.fromEntries(await Promise.all(parts))));
}
