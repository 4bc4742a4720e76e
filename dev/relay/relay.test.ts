import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { downloadsResume } from '../../test/support/downloadRules';
import {
  describeUpload,
  endpoint,
  listenTo,
  read,
  serve,
  serveSockets,
} from '../../test/support/plainServer';
import { createRelayTransport } from '../browser/relayTransport';
import { RELAY_PATH } from './protocol';
import { startRelay } from './relay';

/** The browser's transport, as a page loaded from `origin` would run it. */
async function openPage(origin = 'http://localhost:8081') {
  const relay = await startRelay({ port: 0, pagePort: 8081 });
  onTestFinished(relay.close);
  vi.stubGlobal('WebSocket', function (url) {
    return new WebSocket(url, { origin }).on('error', () => {});
  });
  const cache = new Map();
  return { cache, transport: createRelayTransport(`ws://127.0.0.1:${relay.port}${RELAY_PATH}`, cache) };
}

it('answers no page but the dev page', async () => {
  const server = await serve((_request, response) => response.end());
  const { transport } = await openPage('http://localhost:3000');
  await expect(transport.request(read(server.url))).rejects.toMatchObject({ failure: 'unreachable' });
  expect(server.requests).toEqual([]);
});

it('answers one call while twenty hang, and hangs up on those when they are cancelled', async () => {
  const silent = await serve(() => {});
  const prompt = await serve((_request, response) => response.end('ok'));
  const { transport } = await openPage();
  const controllers = Array.from({ length: 20 }, () => new AbortController());
  const hanging = controllers.map(({ signal }) =>
    transport.request(read(silent.url, { signal })).catch((error) => error.failure),
  );
  await expect.poll(() => silent.requests.length, { timeout: 20_000 }).toBe(20);
  expect((await transport.request(read(prompt.url))).body).toBe('ok');

  controllers.forEach((controller) => controller.abort());
  await Promise.all(silent.requests.map(({ socket }) => once(socket, 'close')));
  expect(new Set(await Promise.all(hanging))).toEqual(new Set(['cancelled']));
});

it('passes on the certificate that it would not trust', async () => {
  const { url, fingerprint } = await serve(() => {}, { secure: true });
  const { transport } = await openPage();
  await expect(transport.request(read(url))).rejects.toMatchObject({ certificate: { fingerprint } });
});

it('carries files both ways', async () => {
  const content = randomBytes(200_000).toString('hex');
  const source = await serve((_request, response) => response.end(content));
  const target = await serve(describeUpload);
  const { transport, cache } = await openPage();

  await transport.download(endpoint(source.url, { fileUri: 'cache:1/a', offset: 0 }));
  expect(await cache.get('cache:1/a').text()).toBe(content);

  const part = { field: 'blob', fileUri: 'cache:1/a', offset: 10, length: 300_000 };
  const reply = await transport.upload(endpoint(target.url, { fields: { name: 'a' }, part }));
  expect(JSON.parse(reply.body)).toEqual({ name: 'a', blob: content.slice(10, 300_010) });
});

downloadsResume(async () => {
  const { transport, cache } = await openPage();
  return { transport, fileUri: 'cache:1/a', saved: () => cache.get('cache:1/a').text() };
});

it('carries a socket, but to no local file', async () => {
  const server = await serveSockets((socket) =>
    socket.on('message', (text) => socket.send(`${text} again`, () => socket.close())),
  );
  const { transport } = await openPage();
  expect(await listenTo(transport, endpoint(server.url))).toEqual(['open', 'hello again', 'closed']);
  const toFile = endpoint(`ws+unix:${import.meta.dirname}/relay.ts`);
  expect(await listenTo(transport, toFile)).toEqual(['unreachable']);
});
