import { openAsBlob } from 'node:fs';
import { open, stat, truncate } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import FormData from 'form-data';
import { WebSocket } from 'ws';

import { TransportError, type Transport, type UploadRequest } from '../../src/panel/client/transport';
import { newAgent } from './agents';
import { exchange } from './exchange';
import { asTransportError, failLocalFile } from './failures';

const DOWNLOAD_HEAD_BYTES = 4096;
const CLOSED_WITHOUT_FRAME = 1006;

async function readSlice({ fileUri, offset, length }: UploadRequest['part']) {
  const slice = (await openAsBlob(fileURLToPath(fileUri))).slice(offset, offset + length);
  if (slice.size < length) failLocalFile();
  return Buffer.from(await slice.arrayBuffer());
}

async function openAt(fileUri: string, offset: number) {
  const path = fileURLToPath(fileUri);
  if (offset === 0) return open(path, 'w');
  if ((await stat(path)).size < offset) failLocalFile();
  await truncate(path, offset);
  return open(path, 'a');
}

/** Does in Node what our native module does on a phone, for the relay and the tests. */
export const nodeTransport: Transport = {
  canPin: true,

  request({ body, maxBytes, ...request }) {
    const payload = body === undefined ? undefined : Buffer.from(body);
    return exchange({ ...request, payload }, async (chunks) => {
      const received: Buffer[] = [];
      let size = 0;
      for await (const chunk of chunks) {
        size += chunk.length;
        if (size > maxBytes) throw new TransportError('too-large');
        received.push(chunk);
      }
      return Buffer.concat(received);
    });
  },

  async download({ fileUri, offset, onProgress, ...request }) {
    const file = await openAt(fileUri, offset).catch(failLocalFile);
    return exchange({ ...request, method: 'GET' }, async (chunks, totalBytes) => {
      const head: Buffer[] = [];
      let size = 0;
      for await (const chunk of chunks) {
        await file.appendFile(chunk).catch(failLocalFile);
        if (size < DOWNLOAD_HEAD_BYTES) head.push(chunk);
        size += chunk.length;
        onProgress?.(size, totalBytes);
      }
      return Buffer.concat(head).subarray(0, DOWNLOAD_HEAD_BYTES);
    }).finally(() => file.close());
  },

  async upload({ fields, part, onProgress, ...request }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append(part.field, await readSlice(part).catch(failLocalFile), 'blob');
    const headers = form.getHeaders(request.headers);
    return exchange(
      { ...request, method: 'POST', headers, payload: form.getBuffer(), onSent: onProgress },
      buffer,
    );
  },

  openSocket(endpoint, listener) {
    const socket = new WebSocket(endpoint.url, { headers: endpoint.headers, agent: newAgent(endpoint) });
    let ended = false;
    const end = (error?: TransportError) => {
      if (ended) return;
      ended = true;
      listener.onClose(error);
    };
    socket.on('open', () => listener.onOpen());
    socket.on('message', (data) => ended || listener.onText(data.toString()));
    socket.on('error', (error) => end(asTransportError(error)));
    socket.on('close', (code) =>
      end(code === CLOSED_WITHOUT_FRAME ? new TransportError('dropped') : undefined),
    );
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close() {
        ended = true;
        socket.close();
      },
    };
  },
};
