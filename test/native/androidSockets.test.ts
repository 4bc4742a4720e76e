import { EventEmitter, once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocketServer } from 'ws';

import { createNativeTransport } from '../../src/device/nativeTransport';
import { certificates, link, serve, transport } from './jvm/android';

async function serveSockets(options, certificate) {
  const { server, endpoint } = await serve(undefined, certificate);
  const sockets = new WebSocketServer({ server, ...options });
  return { sockets, endpoint: { ...endpoint, url: endpoint.url.replace('https', 'wss') } };
}

function open(endpoint, through = transport) {
  const events = new EventEmitter();
  const texts = [];
  const socket = through.openSocket(endpoint, {
    onOpen: () => events.emit('open'),
    onText: (text) => texts.push(text),
    onClose: (error) => events.emit('close', error),
  });
  return {
    ...socket,
    texts,
    opened: once(events, 'open'),
    closed: once(events, 'close').then(([error]) => error),
  };
}

test('a pinned socket carries headers and text in order, until the panel closes it', async () => {
  const { sockets, endpoint } = await serveSockets();
  sockets.on('connection', (peer, request) => {
    peer.send(request.headers.cookie);
    peer.on('message', (text) => (String(text) === 'exit' ? peer.close() : peer.send(String(text))));
  });
  const socket = open({ ...endpoint, headers: { Cookie: 'session=1' } });
  await socket.opened;
  for (const text of ['你好', '', '\u0003', 'a\0b', 'exit']) socket.send(text);
  expect(await socket.closed).toBeUndefined();
  expect(socket.texts).toEqual(['session=1', '你好', '', '\u0003', 'a\0b']);
});

test('closing delivers what was sent before it', async () => {
  const { sockets, endpoint } = await serveSockets();
  const socket = open(endpoint);
  const [[peer]] = await Promise.all([once(sockets, 'connection'), socket.opened]);
  socket.send('exit');
  socket.close();
  const [[text], [code]] = await Promise.all([once(peer, 'message'), once(peer, 'close')]);
  expect([String(text), code]).toEqual(['exit', 1000]);
});

test.each([
  ['certificate-untrusted', null],
  ['certificate-changed', '0'.repeat(64)],
])('a socket reports %s', async (failure, pin) => {
  const { endpoint } = await serveSockets({}, certificates.wrongName);
  const error = await open({ ...endpoint, pin }).closed;
  expect(error).toMatchObject({ failure, certificate: certificates.wrongName.details });
});

test.each([200, 302, 408, 503])(
  'an upgrade answered with %i is dropped, and asked for once',
  async (status) => {
    const headers = { location: '/login', 'retry-after': '0' };
    const { endpoint, received } = await serve((response) => response.writeHead(status, headers).end());
    expect((await open(endpoint).closed).failure).toBe('dropped');
    expect(received).toHaveLength(1);
  },
);

test('a cut link is dropped', async () => {
  const { sockets, endpoint } = await serveSockets();
  sockets.on('connection', (peer) => peer.terminate());
  expect((await open(endpoint).closed).failure).toBe('dropped');
});

test('unanswered pings end a socket, while answered ones keep a quiet socket open', async () => {
  const impatient = createNativeTransport({
    ...link,
    openSocket: (id, call) => link.openSocket(id, { ...call, idleTimeoutMs: 2000 }),
  });
  const [dead, quiet] = [await serveSockets({ autoPong: false }), await serveSockets()];
  quiet.sockets.on('connection', async (peer) => {
    for (let pings = 0; pings < 3; pings++) await once(peer, 'ping');
    peer.close();
  });
  const ends = await Promise.all([dead, quiet].map(({ endpoint }) => open(endpoint, impatient).closed));
  expect(ends.map((error) => error?.failure)).toEqual(['timeout', undefined]);
});

test('seventy sockets to one host are open at once', async () => {
  const { sockets, endpoint } = await serveSockets({}, null);
  await Promise.all(Array.from({ length: 70 }, () => open(endpoint).opened));
  expect(sockets.clients.size).toBe(70);
});
