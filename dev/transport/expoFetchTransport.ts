import { File, FileMode } from 'expo-file-system';
import { fetch, type FetchRequestInit } from 'expo/fetch';

import {
  TransportError,
  type DownloadRequest,
  type Exchange,
  type Reply,
  type Transport,
} from '../../src/panel/client/transport';

const PREVIEW_BYTES = 4096;

// The DOM's types lack React Native's third argument.
const PhoneWebSocket: new (url: string, protocols: string[], options: { headers: object }) => WebSocket =
  WebSocket;

/** Takes each piece of a reply, with the count of bytes before it, and returns what belongs in its text. */
type Receiver = (chunk: Uint8Array, offset: number, total: number | null) => Uint8Array;

function withLocalFile<T>(access: () => T) {
  try {
    return access();
  } catch {
    throw new TransportError('local-file');
  }
}

function readSlice(file: File, offset: number, length: number) {
  if (file.size < offset + length) throw new TransportError('local-file');
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function readHeaders(received: Headers) {
  const { 'set-cookie': joined = '', ...headers } = Object.fromEntries(received.entries());
  // The platform joins cookies with commas; the comma in an Expires date has no `name=` after it.
  const cookies = [...joined.matchAll(/(?:^|,)\s*([^\s=;,]+=[^;,]*)/g)].flatMap((match) => match.slice(1));
  return { headers, cookies };
}

async function exchange(
  call: Exchange & Pick<DownloadRequest, 'onHeaders'>,
  init: FetchRequestInit,
  receive: Receiver,
): Promise<Reply> {
  // The system's trust must not stand in for a pin.
  if (call.pin) throw new TransportError('certificate-untrusted');
  if (call.signal?.aborted) throw new TransportError('cancelled');
  const controller = new AbortController();
  const abort = () => controller.abort();
  call.signal?.addEventListener('abort', abort);
  let idle = setTimeout(abort, call.idleTimeoutMs);

  try {
    const response = await fetch(call.url, {
      ...init,
      headers: call.headers,
      redirect: 'manual',
      credentials: 'omit',
      signal: controller.signal,
    });
    const { headers, cookies } = readHeaders(response.headers);
    call.onHeaders?.(headers);
    const total = Number(response.headers.get('content-length')) || null;
    const reader = response.body?.getReader();
    const decoder = new TextDecoder();
    let body = '';
    let offset = 0;
    for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
      clearTimeout(idle);
      idle = setTimeout(abort, call.idleTimeoutMs);
      body += decoder.decode(receive(next.value, offset, total), { stream: true });
      offset += next.value.length;
    }
    return { status: response.status, headers, cookies, body: body + decoder.decode() };
  } catch (error) {
    if (error instanceof TransportError) throw error;
    if (call.signal?.aborted) throw new TransportError('cancelled');
    // expo/fetch gives no error codes, so it is never certain that nothing was sent.
    throw new TransportError(controller.signal.aborted ? 'timeout' : 'dropped');
  } finally {
    clearTimeout(idle);
    call.signal?.removeEventListener('abort', abort);
    abort();
  }
}

/** For Expo Go. It cannot pin, name a network failure, or stop Android from repeating a dropped request. */
export const expoFetchTransport: Transport = {
  canPin: false,

  request: (call) =>
    exchange(call, { method: call.method, body: call.body }, (chunk, offset) => {
      if (offset + chunk.length > call.maxBytes) throw new TransportError('too-large');
      return chunk;
    }),

  async download(call) {
    const file = new File(call.fileUri);
    withLocalFile(() => {
      if (call.offset > 0 && file.size === call.offset) return;
      // expo-file-system cannot shorten a file.
      const kept = call.offset > 0 && readSlice(file, 0, call.offset);
      file.create({ overwrite: true });
      if (kept) file.write(kept);
    });
    return exchange(call, { method: 'GET' }, (chunk, offset, total) => {
      withLocalFile(() => file.write(chunk, { append: true }));
      call.onProgress?.(offset + chunk.length, total);
      return chunk.subarray(0, Math.max(0, PREVIEW_BYTES - offset));
    });
  },

  async upload(call) {
    const { field, fileUri, offset, length } = call.part;
    const file = new File(fileUri);
    const slice = withLocalFile(() => readSlice(file, offset, length));
    const body = new FormData();
    for (const [name, value] of Object.entries(call.fields)) body.append(name, value);
    // React Native's Blob cannot be made from bytes; expo/fetch reads a part through its `bytes`.
    body.append(field, Object.assign(file, { bytes: async () => slice }));
    const reply = await exchange(call, { method: 'POST', body }, (chunk) => chunk);
    call.onProgress?.(length, length);
    return reply;
  },

  openSocket({ url, headers, pin }, listener) {
    if (pin) {
      const refusal = setTimeout(() => listener.onClose(new TransportError('certificate-untrusted')));
      return { send: () => undefined, close: () => clearTimeout(refusal) };
    }
    const socket = new PhoneWebSocket(url, [], { headers });
    let error: TransportError | undefined;
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }: { data: string | ArrayBuffer }) =>
      listener.onText(typeof data === 'string' ? data : new TextDecoder().decode(data));
    socket.onerror = () => (error = new TransportError('dropped'));
    socket.onclose = () => listener.onClose(error);
    return {
      send(text) {
        if (socket.readyState === WebSocket.OPEN) socket.send(text);
      },
      close() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  },
};
