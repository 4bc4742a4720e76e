import { EventEmitter } from 'node:events';
import { describe, expect, test, vi } from 'vitest';

import { TransportError } from '../panel/client/transport';
import { createNativeTransport } from './nativeTransport';

const endpoint = { url: 'https://panel.example.test/', headers: { Cookie: 'a=1' }, pin: 'ab'.repeat(32) };
const exchange = { ...endpoint, idleTimeoutMs: 15_000 };
const read = { ...exchange, method: 'GET', maxBytes: 100, repeatable: true };
const reply = { status: 200, headers: {}, cookies: [], body: 'ok' };

function setUp() {
  const events = new EventEmitter();
  const started = [];
  const pending = () =>
    vi.fn((id) => new Promise((resolve, reject) => started.push({ id, resolve, reject })));
  const immediate = () => vi.fn(async () => undefined);
  const link = {
    request: pending(),
    download: pending(),
    upload: pending(),
    openSocket: pending(),
    cancel: immediate(),
    sendText: immediate(),
    closeSocket: immediate(),
    addListener: (name, listener) => events.on(name, listener),
  };
  const emit = (name, body, index = 0) => events.emit(name, { id: started[index].id, ...body });
  return { link, started, emit, transport: createNativeTransport(link) };
}

describe('an exchange', () => {
  test('hands the module plain data and returns its reply', async () => {
    const { transport, link, started } = setUp();
    const result = transport.request({ ...read, signal: new AbortController().signal });
    started[0].resolve({ reply });
    expect(await result).toEqual(reply);
    expect(link.request).toHaveBeenCalledExactlyOnceWith(started[0].id, { ...read, body: '' });
  });

  test('reports a certificate, with null for dates that the platform cannot read', async () => {
    const { transport, started } = setUp();
    const certificate = { fingerprint: 'cd'.repeat(32), subject: 'panel' };
    const result = transport.request(read);
    started[0].resolve({ error: { failure: 'certificate-changed', certificate } });
    await expect(result).rejects.toEqual(
      new TransportError('certificate-changed', { ...certificate, validFrom: null, validTo: null }),
    );
  });

  test("keeps the module's own words out of the error", async () => {
    const { transport, started } = setUp();
    const result = transport.request(read).catch((error) => error);
    started[0].reject(new Error('Cannot convert request_token=0123'));
    expect(await result).toEqual(new TransportError('dropped'));
    expect(await result).not.toHaveProperty('cause');
  });

  test('is not started once aborted', async () => {
    const { transport, started } = setUp();
    await expect(transport.request({ ...read, signal: AbortSignal.abort() })).rejects.toThrow('cancelled');
    expect(started).toEqual([]);
  });

  test('is cancelled only while it runs', async () => {
    const { transport, link, started } = setUp();
    const controller = new AbortController();
    const [first] = [1, 2].map(() => transport.request({ ...read, signal: controller.signal }));
    started[0].resolve({ reply });
    await first;
    controller.abort();
    expect(link.cancel).toHaveBeenCalledExactlyOnceWith(started[1].id);
  });

  test('hears its own progress until it ends', async () => {
    const { transport, started, emit } = setUp();
    const onProgress = vi.fn();
    const download = transport.download({ ...exchange, fileUri: 'file:///a', onProgress });
    void transport.download({ ...exchange, fileUri: 'file:///b' });
    emit('progress', { done: 1, total: -1 });
    emit('progress', { done: 2, total: 9 }, 1);
    started[0].resolve({ reply });
    await download;
    emit('progress', { done: 3, total: -1 });
    expect(onProgress).toHaveBeenCalledExactlyOnceWith(1, null);
  });
});

describe('a socket', () => {
  function open() {
    const context = setUp();
    const listener = { onOpen: vi.fn(), onText: vi.fn(), onClose: vi.fn() };
    return { ...context, listener, socket: context.transport.openSocket(endpoint, listener) };
  }

  test('is opened with a socket scheme', () => {
    expect(open().link.openSocket.mock.calls[0][1].url).toBe('wss://panel.example.test/');
  });

  test('sends text in a record, where a NUL does not cut it', () => {
    const { socket, link, started } = open();
    socket.send('a\0b');
    expect(link.sendText).toHaveBeenCalledExactlyOnceWith(started[0].id, { body: 'a\0b' });
  });

  test('reports its end once and last', () => {
    const { listener, emit } = open();
    emit('socketOpen');
    emit('socketText', { text: '$ ' });
    emit('socketClose', { error: { failure: 'timeout' } });
    emit('socketText', { text: 'late' });
    emit('socketClose');
    expect(listener.onOpen).toHaveBeenCalledOnce();
    expect(listener.onText).toHaveBeenCalledExactlyOnceWith('$ ');
    expect(listener.onClose).toHaveBeenCalledExactlyOnceWith(new TransportError('timeout'));
  });

  test('neither sends nor reports after we close it', () => {
    const { socket, link, listener, emit } = open();
    socket.close();
    socket.close();
    socket.send('reboot\r');
    emit('socketClose');
    expect(link.closeSocket).toHaveBeenCalledOnce();
    expect(link.sendText).not.toHaveBeenCalled();
    expect(listener.onClose).not.toHaveBeenCalled();
  });

  test('ends when some text could not be sent, so that the rest cannot run without it', async () => {
    const { socket, link, listener } = open();
    link.sendText.mockRejectedValueOnce(new Error('Cannot convert'));
    socket.send('cd /tmp/old && ');
    await vi.waitFor(() => expect(link.closeSocket).toHaveBeenCalledOnce());
    expect(listener.onClose).toHaveBeenCalledExactlyOnceWith(new TransportError('dropped'));
  });
});
