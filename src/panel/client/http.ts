import axios, { type AxiosAdapter } from 'axios';

import { msg } from '../../locales';
import { PanelError } from './errors';
import { multipartForm } from './forms';
import type { DownloadRequest, Endpoint, Reply, SocketListener, Transport, UploadRequest } from './transport';

/** Fixed, because panels turn away any agent that holds "bot", as some phone models do. */
const USER_AGENT = 'Pilotlight/1.1';
/** Three times the largest reply that a screen needs: 31 days of CPU rows. */
export const LARGEST_REPLY_BYTES = 16 * 1024 * 1024;

export type Params = Record<string, string | number>;
type Limits = { timeout: number; signal?: AbortSignal };
type PostOptions = Limits & { isWrite: boolean; fileField?: string };
type Transfer<Request> = Omit<Request, keyof Endpoint>;

/** An encoder would replace half of a surrogate pair, and the call would then name something else. */
function wellFormed(params: Params) {
  if (Object.values(params).some((value) => /\p{Surrogate}/u.test(String(value)))) {
    throw new PanelError('invalid', msg('rules.notUnicode'));
  }
  return params;
}

const withQuery = (url: string, query: Params) => axios.getUri({ url, params: wellFormed(query) });

/** One server's address, pin and cookie, applied to all that is sent to it. */
export function createHttp(transport: Transport, baseUrl: string, pin: string | null) {
  // Each call without its cookie leaves one more file on the server.
  const cookies = new Map<string, string>();

  const endpoint = (path: string, cookie = [...cookies.values()].join('; ')): Endpoint => ({
    url: baseUrl + path,
    headers: { 'User-Agent': USER_AGENT, ...(cookie && { Cookie: cookie }) },
    pin,
  });

  const adapter =
    (repeatable: boolean): AxiosAdapter =>
    async (config) => {
      const isPost = config.method === 'post';
      const { url, headers } = endpoint(config.url ?? '', isPost ? undefined : '');
      const reply = await transport.request({
        url,
        pin,
        method: isPost ? 'POST' : 'GET',
        headers: isPost ? { ...headers, 'Content-Type': String(config.headers['Content-Type']) } : headers,
        body: config.data,
        idleTimeoutMs: config.timeout ?? 0,
        maxBytes: LARGEST_REPLY_BYTES,
        signal: config.signal as AbortSignal | undefined,
        repeatable,
      });
      return { data: reply, status: reply.status, statusText: '', headers: {}, config };
    };
  const reads = axios.create({ adapter: adapter(true) });
  const writes = axios.create({ adapter: adapter(false) });

  return {
    async post(route: string, params: Params, { isWrite, fileField, ...limits }: PostOptions) {
      const { type, body } = fileField
        ? multipartForm(params, fileField)
        : { type: 'application/x-www-form-urlencoded', body: wellFormed(params) };
      const config = { ...limits, headers: { 'Content-Type': type } };
      const { data: reply } = await (isWrite ? writes : reads).post<Reply>(route, body, config);
      for (const cookie of reply.cookies) cookies.set(cookie.split('=')[0] ?? '', cookie);
      return reply;
    },

    /** Leaves the server's cookie alone: a login cookie on a signed call makes it fail. */
    async get(path: string, query: Params, limits: Limits) {
      return (await writes.get<Reply>(withQuery(path, query), limits)).data;
    },

    download(
      path: string,
      query: Params,
      transfer: Transfer<DownloadRequest>,
      headers?: Endpoint['headers'],
    ) {
      const target = endpoint(withQuery(path, query));
      return transport.download({ ...target, ...transfer, headers: { ...target.headers, ...headers } });
    },

    upload: (route: string, transfer: Transfer<UploadRequest>) =>
      transport.upload({ ...endpoint(route), ...transfer }),

    openSocket(path: string, query: Params, listener: SocketListener, cookie?: string) {
      const target = endpoint(withQuery(path, query), cookie);
      return transport.openSocket({ ...target, url: target.url.replace(/^http/, 'ws') }, listener);
    },
  };
}
