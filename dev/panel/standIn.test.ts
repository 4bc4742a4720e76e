import { once } from 'node:events';
import { Agent, get } from 'node:https';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { callStandIn } from '../../test/support/callStandIn';
import { standInForTest } from '../../test/support/standInForTest';
import { testCertificate } from '../certificates';
import { areas } from './areas';
import { sign } from './core/gatekeeper';
import { RawReply, redirect } from './core/replies';

const STATUS = '/system?action=GetNetWork';

const stopRedis = (standIn) =>
  callStandIn(standIn, '/system?action=ServiceAdmin', { name: 'redis', type: 'stop' });
const signedQuery = (key) => new URLSearchParams(sign(key));

function addArea(area) {
  areas.push(area);
  onTestFinished(() => void areas.pop());
}

describe('faults', () => {
  test.each([
    ['drop-before', 'dropped', true],
    ['drop-after', 'dropped', false],
    ['crash-after', /404 Not Found/, false],
    ['false-success', /"status":true/, true],
    ['refuse', /"status":false/, true],
    ['cut', /^{"status":true,[^}]*$/, false],
    [{ reply: { status: 502, body: 'gateway' } }, 'gateway', true],
    [{ delayMs: 5 }, /"status":true/, false],
    [{ trickleMs: 150 }, /^{"status":true,.*}$/, false],
  ])('%j spoils one call', async (fault, expected, stillRunning) => {
    const standIn = await standInForTest();
    standIn.faults.on('ServiceAdmin', fault);
    const { text } = await stopRedis(standIn).catch(() => ({ text: 'dropped' }));
    expect(text).toMatch(expected);
    expect(standIn.machine.services.redis.running).toBe(stillRunning);
    expect((await stopRedis(standIn)).json().status).toBe(true);
  });

  test('a rule skips, repeats and leaves other calls alone', async () => {
    const standIn = await standInForTest();
    standIn.faults.on((call) => call.params.name === 'redis', 'refuse', { skip: 1, times: 2 });
    const results = [];
    for (let sent = 0; sent < 4; sent += 1) {
      expect((await callStandIn(standIn, STATUS)).json()).toHaveProperty('cpu');
      results.push((await stopRedis(standIn)).json().status);
    }
    expect(results).toEqual([true, false, false, true]);
  });

  test('hanging calls stay in flight until the panel stops, and it comes back on its port', async () => {
    const standIn = await standInForTest();
    const { url, key } = standIn;
    standIn.faults.on('GetNetWork', 'hang', { times: 3 });
    const hanging = Promise.allSettled([1, 2, 3].map(() => callStandIn(standIn, STATUS)));
    await vi.waitUntil(() => standIn.calls.length === 3, 20_000);

    await standIn.stop();
    expect((await hanging).map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
    await expect(callStandIn(standIn, STATUS)).rejects.toMatchObject({ code: 'ECONNREFUSED' });
    await standIn.start();
    expect((await callStandIn({ url, key }, STATUS)).status).toBe(200);
    expect(standIn.mostInFlight).toBe(3);
  });
});

test('compresses JSON, sets its cookie until it comes back, and dates replies by its own clock', async () => {
  const standIn = await standInForTest();
  standIn.machine.gate.clockSkewMs = Date.parse('2001-06-01') - Date.now();
  const url = `${standIn.url}${STATUS}&${signedQuery(standIn.key)}`;

  const first = await fetch(url);
  expect(standIn.calls[0].replyBytes).toBeLessThan((await first.text()).length);
  expect(first.headers.get('date')).toContain('2001');
  const second = await fetch(url, { headers: { cookie: first.headers.get('set-cookie').split(';')[0] } });
  expect(second.headers.has('set-cookie')).toBe(false);
});

test('presents the certificate that it was last given, also to a client that keeps connections', async () => {
  const standIn = await standInForTest('aapanel-6.8', { certificate: 'self-signed' });
  const agent = new Agent({ keepAlive: true, rejectUnauthorized: false });
  for (const name of ['replacement', 'private-issuer', 'self-signed']) {
    standIn.useCertificate(name);
    await vi.waitUntil(() => Object.keys(agent.freeSockets).length === 0, 20_000);
    const [response] = await once(
      get(`${standIn.url}${STATUS}&${signedQuery(standIn.key)}`, { agent }),
      'response',
    );
    const presented = response.socket.getPeerX509Certificate();
    expect(testCertificate(name).cert).toContain(presented.toString());
    expect([response.statusCode, presented.subjectAltName]).toEqual([200, undefined]);
    await once(response.resume(), 'end');
  }
});

test('carries a multipart upload and a raw reply byte for byte over a slow link', async () => {
  addArea({
    routes: { '/mirror': (call) => new RawReply(200, { name: call.need('name') }, call.needFile('blob')) },
  });
  const standIn = await standInForTest();
  standIn.link = { latencyMs: 10, bitsPerSecond: 10_000_000, panelTime: true };
  const bytes = Buffer.from(Array.from({ length: 200_000 }, (_, index) => index % 251));

  const reply = await callStandIn(standIn, '/mirror', { name: 'a.bin', blob: new Blob([bytes]) });
  expect([reply.headers.name, reply.bytes.equals(bytes)]).toEqual(['a.bin', true]);
});

test('an unsigned route needs no signature, and a handler can leave a call to the next area', async () => {
  addArea({ unsignedRoutes: { '/door': (call) => call.get('to') && redirect(call.get('to')) } });
  addArea({ unsignedRoutes: { '/door': () => 'second' } });
  const standIn = await standInForTest();
  expect((await callStandIn(standIn, '/door', { to: '/in' }, { signed: false })).headers.location).toBe(
    '/in',
  );
  expect((await callStandIn(standIn, '/door', {}, { signed: false })).json()).toBe('second');
});

test.each([
  [undefined, 'in'],
  ['wrong', 'wrong-key'],
])('a socket with key %s learns its verdict, and its frames keep their order', async (key, verdict) => {
  const echo = (socket, _call, _machine, refusal) => {
    socket.send(refusal?.reason ?? 'in');
    socket.onText((text) => (text === 'bye' ? socket.close() : socket.send(text)));
  };
  addArea({ sockets: { '/echo': echo } });
  const standIn = await standInForTest('aapanel-8.10', { certificate: 'self-signed' });
  Object.assign(standIn.link, { latencyMs: 10, bitsPerSecond: 10_000_000 });

  const socket = new WebSocket(`${standIn.url}/echo?${signedQuery(key ?? standIn.key)}`, {
    rejectUnauthorized: false,
  });
  const sent = ['x'.repeat(50_000), '短'];
  const received = [];
  socket.on('message', (frame) => received.push(frame.toString()));
  socket.on('open', () => [...sent, 'bye'].forEach((frame) => socket.send(frame)));
  const [code] = await once(socket, 'close');
  expect([code, ...received]).toEqual([1000, verdict, ...sent]);
});
