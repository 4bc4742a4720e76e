import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

import type { Machine } from '../machine/machine';
import type { Call } from './call';
import { pause, type Wire } from './link';
import { RawReply } from './replies';

/** A slow body moves at least this often. */
const STEP_MS = 50;

/** Adds what the panel's web server adds: the date, a session cookie and compression. */
export function dress(reply: RawReply, call: Call, machine: Machine): RawReply {
  const headers: Record<string, string> = { server: 'nginx', date: machine.now().toJSDate().toUTCString() };

  const cookieName = machine.gate.cookieName;
  if (!call.refused && !call.headers.cookie?.includes(`${cookieName}=`)) {
    headers['set-cookie'] = `${cookieName}=${randomUUID()}; HttpOnly; Path=/`;
  }
  const compress =
    reply.headers['content-type']?.startsWith('application/json') &&
    !reply.headers['content-encoding'] &&
    call.headers['accept-encoding']?.includes('gzip');
  if (compress) headers['content-encoding'] = 'gzip';

  const body = compress ? gzipSync(reply.body) : reply.body;
  return new RawReply(
    reply.status,
    { 'content-length': String(body.length), ...headers, ...reply.headers },
    body,
  );
}

export async function deliver(
  { status, headers, body }: RawReply,
  response: ServerResponse,
  wire: Wire,
  trickleMs = 0,
): Promise<void> {
  await wire.travel();
  response.writeHead(status, headers);
  const stepBytes = Math.ceil(Math.min(wire.bytesIn(STEP_MS), (body.length * STEP_MS) / trickleMs));
  for (let sent = 0; sent < body.length && !response.destroyed;) {
    const piece = body.subarray(sent, sent + Math.min(stepBytes, wire.bytesUntilDrop || 1));
    sent += piece.length;
    await Promise.all([wire.transmit(piece.length), pause((trickleMs * piece.length) / body.length)]);
    await new Promise((resolve) => response.write(piece, resolve));
  }
  response.end();
}
