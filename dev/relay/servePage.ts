import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL, type URL } from 'node:url';

import type { WebSocket } from 'ws';

import type { Endpoint, ProgressListener, Reply, Socket } from '../../src/panel/client/transport';
import { asTransportError } from '../transport/failures';
import { nodeTransport } from '../transport/nodeTransport';
import {
  packBytes,
  unpackBytes,
  type Numbered,
  type Opening,
  type PageMessage,
  type RelayMessage,
} from './protocol';

type HttpOpening = Exclude<Opening, { type: 'socket' }>;

/** The ws library would also open a local socket file that a URL names. */
const NETWORK_SOCKET = /^(ws|http)s?:/;

async function withScratchFile(work: (file: URL) => Promise<Reply>) {
  const folder = await mkdtemp(join(tmpdir(), 'pilotlight-relay-'));
  return work(pathToFileURL(join(folder, 'transfer'))).finally(() => rm(folder, { recursive: true }));
}

function failed(error: unknown): RelayMessage {
  const { failure, certificate } = asTransportError(error);
  return { type: 'failed', failure, certificate };
}

/** Runs one page's calls side by side, and ends them when the page goes. */
export function servePage(page: WebSocket) {
  const running = new Map<number, Pick<Socket, 'close'> & Partial<Socket>>();
  const uploads = new Map<number, Uint8Array>();
  const tell = (id: number, message: RelayMessage) => page.send(JSON.stringify({ ...message, id }));

  async function perform(id: number, opening: HttpOpening, signal: AbortSignal) {
    const onProgress: ProgressListener = (doneBytes, totalBytes) =>
      tell(id, { type: 'progress', doneBytes, totalBytes });

    switch (opening.type) {
      case 'request':
        return nodeTransport.request({ ...opening.request, signal });
      case 'download':
        return withScratchFile(async (file) => {
          const onHeaders = (headers: Reply['headers']) => tell(id, { type: 'headers', headers });
          const target = { fileUri: file.href, offset: 0, signal, onHeaders, onProgress };
          try {
            return await nodeTransport.download({ ...opening.request, ...target });
          } finally {
            // Piece by piece, so that other calls' answers pass in between.
            for await (const piece of createReadStream(file, { signal })) {
              await new Promise((resolve) => page.send(packBytes(id, piece), resolve));
            }
          }
        });
      case 'upload':
        return withScratchFile(async (file) => {
          const { request, fields, field } = opening;
          const bytes = uploads.get(id) ?? new Uint8Array();
          await writeFile(file, bytes);
          const part = { field, fileUri: file.href, offset: 0, length: bytes.length };
          return nodeTransport.upload({ ...request, fields, part, signal, onProgress });
        });
    }
  }

  function finish(id: number, message: RelayMessage) {
    running.delete(id);
    uploads.delete(id);
    tell(id, message);
  }

  function startExchange(id: number, opening: HttpOpening) {
    const controller = new AbortController();
    perform(id, opening, controller.signal).then(
      (reply) => finish(id, { type: 'reply', reply }),
      (error) => finish(id, failed(error)),
    );
    return { close: () => controller.abort() };
  }

  const openSocket = (id: number, endpoint: Endpoint) =>
    nodeTransport.openSocket(endpoint, {
      onOpen: () => tell(id, { type: 'open' }),
      onText: (text) => tell(id, { type: 'text', text }),
      onClose: (error) => finish(id, error ? failed(error) : { type: 'closed' }),
    });

  function obey(message: Numbered<PageMessage>) {
    const { id } = message;
    if (message.type === 'text') {
      running.get(id)?.send?.(message.text);
    } else if (message.type === 'cancel') {
      running.get(id)?.close();
      running.delete(id);
    } else if (message.type !== 'socket') {
      running.set(id, startExchange(id, message));
    } else if (NETWORK_SOCKET.test(message.endpoint.url)) {
      running.set(id, openSocket(id, message.endpoint));
    } else {
      tell(id, { type: 'failed', failure: 'unreachable' });
    }
  }

  page.binaryType = 'arraybuffer';
  page.addEventListener('message', ({ data }) => {
    try {
      if (typeof data === 'string') return obey(JSON.parse(data));
      const { id, bytes } = unpackBytes(data as ArrayBuffer);
      uploads.set(id, bytes);
    } catch {
      page.terminate();
    }
  });
  page.on('error', () => page.terminate());
  page.on('close', () => running.forEach((call) => call.close()));
}
