import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { afterAll, onTestFinished } from 'vitest';

import { createNativeTransport } from '../../../src/device/nativeTransport';
import { startJvmLink } from './startJvmLink';

const jvm = startJvmLink();
afterAll(jvm.stop);

export const { certificates, folder, link } = jvm;
export const transport = createNativeTransport(link);

/** A server on loopback for one test, with the requests that it got. A null certificate makes it plain http. */
export async function serve(
  answer = (response) => response.end('ok'),
  certificate = certificates.selfSigned,
) {
  const received = [];
  const connections = [];
  const server = certificate ? https.createServer(certificate) : http.createServer();
  server.keepAliveTimeout = 0;
  server.on('connection', (connection) => connections.push(connection));
  server.on('request', async (request, response) => {
    const { method, url, headers } = request;
    const entry = { method, url, headers };
    received.push(entry);
    entry.body = await buffer(request).catch(() => null);
    answer(response, received.length);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const connection of connections) connection.destroy();
  });

  const endpoint = {
    url: `${certificate ? 'https' : 'http'}://127.0.0.1:${server.address().port}/`,
    headers: {},
    pin: certificate?.details.fingerprint ?? null,
    idleTimeoutMs: 600_000,
  };
  const send = (repeatable) => (changes) =>
    transport.request({
      ...endpoint,
      method: 'POST',
      body: 'a=1',
      maxBytes: 100_000,
      repeatable,
      ...changes,
    });
  return { server, received, connections, endpoint, read: send(true), write: send(false) };
}

export const failureOf = (call) =>
  call.then(
    () => 'none',
    (error) => error.failure,
  );
