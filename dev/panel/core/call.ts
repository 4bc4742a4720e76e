import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { URL, URLSearchParams } from 'node:url';

/** Throw it where the real handler raises: the caller gets the edition's crash page. */
export class PanelCrash extends Error {}

/** One request to the panel, as handlers read it and as tests find it in `calls`. */
export class Call {
  readonly at = Date.now();
  /** Like `/system?action=GetNetWork`, or the bare path where there is no action. */
  readonly route: string;
  /** The `action` parameter, or else the last part of the path. */
  readonly action: string;
  /** Query and body together, without the action and the signature. */
  readonly params: Record<string, string>;
  readonly signature: { time: string; token: string } | null;
  /** Whether the gate turned it away. */
  refused = false;
  /** The size of the reply's body on the wire; 0 until it is sent. */
  replyBytes = 0;

  constructor(
    readonly method: string,
    readonly url: URL,
    readonly headers: IncomingHttpHeaders,
    form: Record<string, string>,
    private readonly files: Record<string, Buffer>,
  ) {
    const {
      action,
      request_time: time,
      request_token: token,
      ...params
    } = { ...Object.fromEntries(url.searchParams), ...form };
    this.route = action ? `${this.path}?action=${action}` : this.path;
    this.action = action ?? this.path.split('/').findLast(Boolean) ?? '';
    this.params = params;
    this.signature = time && token ? { time, token } : null;
  }

  get path(): string {
    return this.url.pathname;
  }

  get isV2(): boolean {
    return this.path.startsWith('/v2/');
  }

  get(name: string): string | undefined {
    return this.params[name];
  }

  need(name: string): string {
    return orCrash(this.params[name]);
  }

  /** The bytes of a multipart file field. */
  needFile(name: string): Buffer {
    return orCrash(this.files[name]);
  }
}

/** For what the real handler uses without a check, such as the row of an unknown id. */
export function orCrash<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new PanelCrash();
  return value;
}

export async function parseCall(request: IncomingMessage, body = Buffer.alloc(0)): Promise<Call> {
  const url = new URL((request.url ?? '/').replace(/^\/+/, '/'), 'http://panel');
  const form: Record<string, string> = {};
  const files: Record<string, Buffer> = {};
  for (const [name, value] of await fieldsOf(body, request.headers['content-type'] ?? '')) {
    if (typeof value === 'string') form[name] = value;
    else files[name] = Buffer.from(await value.arrayBuffer());
  }
  return new Call(request.method ?? 'GET', url, request.headers, form, files);
}

type Fields = Iterable<[string, string | Blob]>;

async function fieldsOf(body: Buffer<ArrayBuffer>, type: string): Promise<Fields> {
  if (type.startsWith('application/x-www-form-urlencoded')) return new URLSearchParams(body.toString());
  if (!type.startsWith('multipart/form-data')) return [];
  const form = await new Response(body, { headers: { 'content-type': type } }).formData();
  // React Native's FormData type hides that Node's can be iterated.
  return form as typeof form & Fields;
}
