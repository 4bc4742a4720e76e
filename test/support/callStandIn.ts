import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { sign } from '../../dev/panel/core/gatekeeper';
import type { StandIn } from '../../dev/panel/standIn';

/** A Blob makes the request multipart; `undefined` leaves a parameter out. */
export type Params = Record<string, string | number | Blob | undefined>;

/** Sends one request straight to a plain-http stand-in, without the app's client. */
export async function callStandIn(
  { url, key }: Pick<StandIn, 'url' | 'key'>,
  path: string,
  params: Params = {},
  { method = 'POST', headers = {}, signed = true } = {},
) {
  const fields = Object.entries({ ...params, ...(signed && sign(key)) }).filter(
    ([, value]) => value !== undefined,
  );
  const form = fields.some(([, value]) => value instanceof Blob) ? new FormData() : new URLSearchParams();
  for (const [name, value] of fields) form.append(name, value);

  const inQuery = method !== 'POST';
  const encoded = new Response(inQuery ? null : form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const request = httpRequest(url, {
    method,
    path: inQuery ? `${path}${path.includes('?') ? '&' : '?'}${form}` : path,
    headers: { ...Object.fromEntries(encoded.headers), ...headers },
    agent: false,
  });
  const [response] = await once(request.end(body), 'response');
  const bytes = await buffer(response.headers['content-encoding'] ? response.pipe(createGunzip()) : response);
  const text = bytes.toString();
  return {
    status: response.statusCode,
    headers: response.headers,
    bytes,
    text,
    json: () => JSON.parse(text),
  };
}
