import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';

import { failureOf, serve } from './jvm/android';

const silence = () => undefined;
const dropSecond = (response, count) => (count === 2 ? response.destroy() : response.end('ok'));
const gzipped = (text) => (response) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(text));

describe('a request', () => {
  test('carries its headers and body, and gets a compressed reply as text', async () => {
    const panel = await serve(gzipped('面板 🔥'));
    const headers = { 'user-agent': 'Pilotlight', 'content-type': 'text/plain', 'accept-encoding': 'gzip' };
    expect((await panel.write({ headers, body: '网站' })).body).toBe('面板 🔥');
    expect(panel.received).toMatchObject([{ method: 'POST', headers, body: Buffer.from('网站') }]);
  });

  test('reports cookies, and keeps neither them nor the reply', async () => {
    const panel = await serve((response) => {
      response.setHeader('Set-Cookie', ['a=1; Expires=Fri, 01 Jan 2100 00:00:00 GMT', 'b=x=y; HttpOnly']);
      response.setHeader('Cache-Control', 'max-age=600').end();
    });
    const reply = await panel.read({ method: 'GET' });
    await panel.read({ method: 'GET' });
    expect(reply.cookies).toEqual(['a=1', 'b=x=y']);
    expect(reply.headers['cache-control']).toBe('max-age=600');
    expect(reply.headers).not.toHaveProperty('set-cookie');
    expect(panel.received[1].headers).not.toHaveProperty('cookie');
  });

  test.each([
    ['plain', (text) => (response) => response.end(text)],
    ['compressed', gzipped],
  ])('holds a %s reply to maxBytes', async (_, answerWith) => {
    const panel = await serve(answerWith('x'.repeat(5000)));
    expect((await panel.read({ maxBytes: 5000 })).body).toHaveLength(5000);
    expect(await failureOf(panel.read({ maxBytes: 4999 }))).toBe('too-large');
  });

  test('reaches a host whose first address is closed', async () => {
    const panel = await serve();
    const url = panel.endpoint.url.replace('127.0.0.1', 'closed-then-open.test');
    expect((await panel.write({ url })).body).toBe('ok');
  });

  test('is not held up by a hundred that hang on the same host, and those can be cancelled', async () => {
    const [dead, live] = [await serve(silence, null), await serve()];
    const controllers = Array.from({ length: 100 }, () => new AbortController());
    const hanging = controllers.map(({ signal }) => failureOf(dead.read({ signal })));
    await vi.waitUntil(() => dead.received.length === 100, 25_000);
    expect((await live.read()).body).toBe('ok');
    for (const controller of controllers) controller.abort();
    expect(new Set(await Promise.all(hanging))).toEqual(new Set(['cancelled']));
  });
});

describe('nothing is repeated unasked', () => {
  test.each([301, 302, 307, 308, 401, 407, 408, 421, 503])('a %i is returned as it came', async (status) => {
    const headers = { location: '/login', 'retry-after': '0', 'www-authenticate': 'Basic realm="panel"' };
    const panel = await serve((response) => response.writeHead(status, headers).end('no'));
    expect(await panel.write()).toMatchObject({ status, headers, body: 'no' });
    expect(await panel.read({ method: 'GET' })).toMatchObject({ status });
    expect(panel.received).toHaveLength(2);
  });

  test('reads share a connection, and each write has its own', async () => {
    const panel = await serve();
    for (const send of [panel.read, panel.write, panel.write, panel.read]) await send();
    expect(panel.connections).toHaveLength(3);
  });

  test('a dropped write arrives once', async () => {
    const panel = await serve(dropSecond);
    await panel.read();
    expect(await failureOf(panel.write())).toBe('dropped');
    expect(panel.received).toHaveLength(2);
  });

  test("a dropped write is not tried at the host's next address", async () => {
    const panel = await serve((response) => response.destroy());
    const url = panel.endpoint.url.replace('127.0.0.1', 'open-then-closed.test');
    expect(await failureOf(panel.write({ url }))).toBe('dropped');
    expect(panel.received).toHaveLength(1);
  });

  test('a read goes again when its kept connection was stale', async () => {
    const panel = await serve(dropSecond);
    await panel.read();
    expect((await panel.read()).body).toBe('ok');
    expect(panel.received).toHaveLength(3);
  });

  test('a read goes again only once, and never after a new connection', async () => {
    const panel = await serve((response, count) => (count === 1 ? response.end() : response.destroy()));
    await panel.read();
    expect(await failureOf(panel.read())).toBe('dropped');
    expect(panel.received).toHaveLength(3);
    expect(await failureOf(panel.read())).toBe('dropped');
    expect(panel.received).toHaveLength(4);
  });
});

describe('a failure is named', () => {
  test('for an unknown name, a closed port and an address that is none', async () => {
    const panel = await serve();
    await once(panel.server.close(), 'close');
    expect(await failureOf(panel.read({ url: 'https://missing.test/' }))).toBe('name-not-found');
    expect(await failureOf(panel.read())).toBe('connection-refused');
    expect(await failureOf(panel.read({ url: 'panel' }))).toBe('unreachable');
  });

  test('for https to an http port, and the reverse', async () => {
    const [plain, secure] = [await serve(undefined, null), await serve()];
    expect(await failureOf(plain.read({ url: plain.endpoint.url.replace('http', 'https') }))).toBe('not-tls');
    expect(await failureOf(secure.read({ url: secure.endpoint.url.replace('https', 'http') }))).toBe(
      'dropped',
    );
  });

  test('for a handshake that is cut', async () => {
    const panel = await serve();
    panel.server.on('connection', (connection) => connection.destroy());
    expect(await failureOf(panel.write())).toBe('unreachable');
  });

  test('for a reply that is cut', async () => {
    const panel = await serve((response) => response.write('{"sta', () => response.destroy()));
    expect(await failureOf(panel.write())).toBe('dropped');
  });

  test('for silence, but not for a reply that trickles for longer than the idle timeout', async () => {
    const slow = await serve(async (response) => {
      for (let sent = 0; sent < 40; sent++) await pause(100, response.write('.'));
      response.end();
    }, null);
    const silent = await serve(silence, null);
    const patience = { idleTimeoutMs: 3000 };
    const [reply, failure] = await Promise.all([slow.read(patience), failureOf(silent.read(patience))]);
    expect(reply.body).toHaveLength(40);
    expect(failure).toBe('timeout');
    expect(silent.received).toHaveLength(1);
  });
});
