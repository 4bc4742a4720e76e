import { once } from 'node:events';
import http from 'node:http';
import { pipeline } from 'node:stream';
import { clearTimeout, setTimeout } from 'node:timers';
import { createGunzip } from 'node:zlib';

import {
  TransportError,
  type Exchange,
  type ProgressListener,
  type Reply,
} from '../../src/panel/client/transport';
import { keptAgent, newAgent } from './agents';
import { asTransportError } from './failures';

const WRITE_BYTES = 64 * 1024;

interface Outgoing extends Exchange {
  method: 'GET' | 'POST';
  payload?: Buffer;
  repeatable?: boolean;
  onSent?: ProgressListener;
  onHeaders?: (headers: Reply['headers']) => void;
}

/** Takes the decompressed reply and gives the bytes that become its `body`. */
type BodyReader = (chunks: AsyncIterable<Buffer>, totalBytes: number | null) => Promise<Buffer>;

type Watchdog = ReturnType<typeof startWatchdog>;

function startWatchdog({ idleTimeoutMs, signal }: Exchange) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(new TransportError('timeout')), idleTimeoutMs);
  const cancel = () => controller.abort(new TransportError('cancelled'));
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  return {
    signal: controller.signal,
    noteActivity: () => timer.refresh(),
    stop() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', cancel);
    },
  };
}

async function writePayload(request: http.ClientRequest, { payload, onSent }: Outgoing, watchdog: Watchdog) {
  for (let sent = 0; payload && sent < payload.length;) {
    const piece = payload.subarray(sent, sent + WRITE_BYTES);
    const failed = await new Promise((resolve) => request.write(piece, resolve));
    if (failed) return;
    sent += piece.length;
    watchdog.noteActivity();
    onSent?.(sent, payload.length);
  }
  request.end();
}

async function send(outgoing: Outgoing, watchdog: Watchdog): Promise<http.IncomingMessage> {
  const { url, method, headers, payload, repeatable } = outgoing;
  const request = http.request(url, {
    method,
    headers: { 'Accept-Encoding': 'gzip', ...(payload && { 'Content-Length': payload.length }), ...headers },
    agent: repeatable ? keptAgent(outgoing) : newAgent(outgoing),
    signal: watchdog.signal,
  });
  // Once the reply has begun, its own stream reports a failure.
  request.on('error', () => {});
  void writePayload(request, outgoing, watchdog);
  try {
    const [response] = await once(request, 'response');
    return response;
  } catch (error) {
    const wasStale = request.reusedSocket && !watchdog.signal.aborted;
    if (wasStale) return send({ ...outgoing, repeatable: false }, watchdog);
    throw error;
  }
}

function receive(response: http.IncomingMessage, readBody: BodyReader, watchdog: Watchdog) {
  async function* watched() {
    watchdog.noteActivity();
    for await (const chunk of response) {
      watchdog.noteActivity();
      yield chunk;
    }
  }
  const { 'content-encoding': encoding, 'content-length': length } = response.headers;
  return encoding === 'gzip'
    ? readBody(
        pipeline(watched(), createGunzip(), () => {}),
        null,
      )
    : readBody(watched(), length ? Number(length) : null);
}

export async function exchange(outgoing: Outgoing, readBody: BodyReader): Promise<Reply> {
  const watchdog = startWatchdog(outgoing);
  try {
    watchdog.signal.throwIfAborted();
    const response = await send(outgoing, watchdog);
    const { 'set-cookie': cookies = [], ...others } = response.headers;
    const headers = others as Reply['headers'];
    outgoing.onHeaders?.(headers);
    const body = await receive(response, readBody, watchdog);
    return {
      status: response.statusCode ?? 0,
      headers,
      cookies: cookies.map((cookie) => cookie.replace(/;.*/, '')),
      body: body.toString(),
    };
  } catch (error) {
    throw asTransportError(watchdog.signal.reason ?? error);
  } finally {
    watchdog.stop();
  }
}
