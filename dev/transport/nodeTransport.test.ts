import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { downloadsResume } from '../../test/support/downloadRules';
import {
  describeUpload,
  endpoint,
  listenTo,
  read,
  serve,
  serveSockets,
} from '../../test/support/plainServer';
import { asTransportError } from './failures';
import { nodeTransport } from './nodeTransport';

const failureOf = (pending) => pending.catch((error) => error.failure);
const sayOk = (_request, response) => response.end('ok');

async function scratchFile() {
  const folder = await mkdtemp(join(tmpdir(), 'transport-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return pathToFileURL(join(folder, 'a file'));
}

describe('a request', () => {
  it('gives the decompressed text and the cookies, and follows no redirect', async () => {
    const server = await serve((_request, response) => {
      const headers = { Location: '/next', 'Content-Encoding': 'gzip', 'Set-Cookie': ['a=1; Path=/', 'b=2'] };
      response.writeHead(302, headers).end(gzipSync('宝塔'));
    });
    const reply = await nodeTransport.request(read(server.url));
    expect(reply).toMatchObject({
      status: 302,
      headers: { location: '/next' },
      cookies: ['a=1', 'b=2'],
      body: '宝塔',
    });
    expect(server.requests.map(({ headers }) => headers['accept-encoding'])).toEqual(['gzip']);
  });

  it('refuses a reply that is too large once decompressed', async () => {
    const server = await serve((_request, response) =>
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(500_000))),
    );
    expect(await failureOf(nodeTransport.request(read(server.url, { maxBytes: 9999 })))).toBe('too-large');
  });

  it('keeps a connection for reads and gives each write its own', async () => {
    const server = await serve(sayOk);
    for (const repeatable of [true, true, false, false])
      await nodeTransport.request(read(server.url, { repeatable }));
    expect(new Set(server.requests.map(({ socket }) => socket)).size).toBe(3);
  });

  it('repeats a read on a stale connection, and never a write', async () => {
    const server = await serve((request, response) =>
      server.requests.length % 2 ? response.end('ok') : request.socket.destroy(),
    );
    await nodeTransport.request(read(server.url));
    expect((await nodeTransport.request(read(server.url))).body).toBe('ok');
    expect(await failureOf(nodeTransport.request(read(server.url, { repeatable: false })))).toBe('dropped');
    expect(server.requests).toHaveLength(4);
  });

  it.each([{}, { 'Content-Encoding': 'gzip' }])('reports a cut reply as dropped: %o', async (headers) => {
    const server = await serve((request, response) =>
      response
        .writeHead(200, headers)
        .write(gzipSync('half').subarray(0, 12), () => request.socket.destroy()),
    );
    expect(await failureOf(nodeTransport.request(read(server.url)))).toBe('dropped');
  });

  it('times out on silence, before the reply or within it', async () => {
    for (const stall of [() => {}, (_request, response) => response.write('a start')]) {
      const server = await serve(stall);
      expect(await failureOf(nodeTransport.request(read(server.url, { idleTimeoutMs: 50 })))).toBe('timeout');
    }
  });

  it('can be cancelled', async () => {
    const controller = new AbortController();
    const server = await serve(() => controller.abort());
    const pending = nodeTransport.request(read(server.url, { signal: controller.signal }));
    expect(await failureOf(pending)).toBe('cancelled');
  });

  it('tells a port without https from a closed one', async () => {
    const server = await serve(sayOk);
    expect(await failureOf(nodeTransport.request(read(server.url.replace('http', 'https'))))).toBe('not-tls');
    server.close();
    expect(await failureOf(nodeTransport.request(read(server.url)))).toBe('connection-refused');
  });

  it('tells an unknown name from a host with no route', () => {
    expect(asTransportError({ code: 'ENOTFOUND', syscall: 'getaddrinfo' }).failure).toBe('name-not-found');
    expect(asTransportError({ code: 'EHOSTUNREACH', syscall: 'connect' }).failure).toBe('unreachable');
  });
});

describe('a self-signed certificate', () => {
  it('gets nothing until its own fingerprint is pinned', async () => {
    const server = await serve(sayOk, { secure: true });
    const attempt = (pin) => nodeTransport.request(read(server.url, { pin })).catch((error) => error);

    const { failure, certificate } = await attempt(null);
    expect(failure).toBe('certificate-untrusted');
    expect(certificate.fingerprint).toBe(server.fingerprint);
    expect(certificate.validTo).toBeGreaterThan(certificate.validFrom);
    expect(await attempt('0'.repeat(64))).toMatchObject({ failure: 'certificate-changed', certificate });
    expect((await attempt(certificate.fingerprint)).body).toBe('ok');
    expect((await attempt(null)).failure).toBe('certificate-untrusted');
    expect(server.requests).toHaveLength(1);
  });

  it('is checked for sockets too', async () => {
    const server = await serveSockets((socket) => socket.close(), { secure: true });
    expect(await listenTo(nodeTransport, endpoint(server.url))).toEqual(['certificate-untrusted']);
    expect(await listenTo(nodeTransport, endpoint(server.url, { pin: server.fingerprint }))).toEqual([
      'open',
      'closed',
    ]);
  });
});

describe('a transfer', () => {
  it('downloads every byte, with progress and the head of the file', async () => {
    const content = Buffer.concat([Buffer.alloc(5000, 'a'), randomBytes(300_000)]);
    const server = await serve((_request, response) => response.end(content));
    const [file, onProgress] = [await scratchFile(), vi.fn()];
    const reply = await nodeTransport.download(
      endpoint(server.url, { fileUri: file.href, offset: 0, onProgress }),
    );
    expect(content.equals(await readFile(file))).toBe(true);
    expect(reply.body).toBe('a'.repeat(4096));
    expect(onProgress).toHaveBeenLastCalledWith(content.length, content.length);
  });

  downloadsResume(async () => {
    const file = await scratchFile();
    return { transport: nodeTransport, fileUri: file.href, saved: () => readFile(file, 'utf8') };
  });

  it('uploads one slice beside its fields, and sends nothing for a missing file', async () => {
    const server = await serve(describeUpload);
    const file = await scratchFile();
    const part = { field: 'blob', fileUri: file.href, offset: 2, length: 3 };
    const upload = () => nodeTransport.upload(endpoint(server.url, { fields: { name: '名' }, part }));
    expect(await failureOf(upload())).toBe('local-file');
    await writeFile(file, '0123456');
    expect(JSON.parse((await upload()).body)).toEqual({ name: '名', blob: '234' });
    expect(server.requests).toHaveLength(1);
  });
});

describe('a socket', () => {
  it('reports a lost link and a refused upgrade as dropped', async () => {
    const lost = await serveSockets((socket) => socket.on('message', () => socket.terminate()));
    expect(await listenTo(nodeTransport, endpoint(lost.url))).toEqual(['open', 'dropped']);
    const refusing = await serve(sayOk);
    expect(await listenTo(nodeTransport, endpoint(refusing.url.replace('http', 'ws')))).toEqual(['dropped']);
  });
});
