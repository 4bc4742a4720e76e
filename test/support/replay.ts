import { URL, URLSearchParams } from 'node:url';

import { Call } from '../../dev/panel/core/call';
import { type Reply, type Transport, TransportError } from '../../src/panel/client/transport';
import type { Recording } from './recordings';

/** What a transport gives for this recording. Where no reply came, it throws as a transport does. */
export function toReply({ response }: Recording): Reply {
  if (response.error) throw new TransportError('dropped');
  const { 'set-cookie': cookies = [], ...headers } = Object.fromEntries(
    Object.entries(response.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
  );
  return {
    status: response.status,
    headers: { 'content-type': response.contentType, ...headers },
    cookies: [cookies].flat().map((cookie) => cookie.replace(/;.*/, '')),
    body: 'json' in response ? JSON.stringify(response.json) : (response.text ?? ''),
  };
}

function routeAndParams(url: string, form: Record<string, string> = {}) {
  const { route, params } = new Call('POST', new URL(url.replace(/^\/+/, '/'), 'http://panel'), {}, form, {});
  return { route, params };
}

/** The recorded request, in the form of an entry of `sent`. */
export const recordedRequest = ({ request }: Recording) => routeAndParams(request.path, request.form);

/**
 * Answers each request with the first unused recording of its route, or else the last,
 * preferring those with the same `table` and `path`. `sent` leaves out the signature.
 */
export function replayTransport(given: Recording[]) {
  const sent: ReturnType<typeof routeAndParams>[] = [];
  const used = new Set<Recording>();

  async function answer(url: string, form?: Record<string, string>): Promise<Reply> {
    const { route, params } = routeAndParams(url, form);
    sent.push({ route, params });
    const ofRoute = given.filter((one) => recordedRequest(one).route === route);
    const ofSubject = ofRoute.filter((one) =>
      ['table', 'path'].every((name) => recordedRequest(one).params[name] === params[name]),
    );
    const candidates = ofSubject.length > 0 ? ofSubject : ofRoute;
    const chosen = candidates.find((one) => !used.has(one)) ?? candidates.at(-1);
    if (!chosen) throw new Error(`No recording was given for ${route}`);
    used.add(chosen);
    return toReply(chosen);
  }

  const transport: Transport = {
    canPin: true,
    request: ({ url, body }) => answer(url, Object.fromEntries(new URLSearchParams(body))),
    download: ({ url }) => answer(url),
    upload: ({ url, fields }) => answer(url, fields),
    openSocket() {
      throw new Error('Only HTTP recordings can be replayed');
    },
  };
  return { ...transport, sent };
}
