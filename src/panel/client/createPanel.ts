import type { z } from 'zod';

import { poll } from '../../utils/poll';
import type { Sleep } from '../../utils/sleep';
import { createCallGate, type UnawaitedLane } from './callGate';
import { createCaller, type Answer, type Call } from './caller';
import { decodeBody } from './decode';
import { diagnoseMessage } from './diagnose';
import type { Edition } from './edition';
import { noAccess, PanelError } from './errors';
import { createHttp, type Params } from './http';
import { createMemory } from './memory';
import type { CallOptions, Panel } from './panel';
import type { Problem } from './problem';
import { rejection } from './rejection';
import { createSigner, type Md5 } from './signing';
import type { Reply, SocketListener, Transport } from './transport';

const STATUS_ROUTE = '/system?action=GetNetWork';
const timeouts = { usual: 10_000, transfer: 30_000, stalling: 90_000, long: 30 * 60_000 };

export interface PanelSettings {
  baseUrl: string;
  pin: string | null;
  readKey: () => Promise<string | null>;
  edition: () => Edition;
  transport: Transport;
  md5: Md5;
  sleep: Sleep;
  /** A refusal from before the app last started. */
  blockedBy?: Problem | null;
  /** Hears of each answer (null), and of each call that shows the panel to be out of reach. */
  onContact?: (problem: Problem | null) => void;
}

function valueOf(answer: Answer, sent: Params, falseIsData = false) {
  if (answer.kind === 'data') return answer.value;
  const error = rejection(answer.message, sent);
  if (falseIsData && error.code === 'rejected') return answer.value;
  throw error;
}

/** Zod's own error is left behind because it quotes the reply. */
function parseReply<T>(schema: z.ZodType<T>, value: unknown) {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new PanelError('bad-reply');
  return parsed.data;
}

/** A file comes as an attachment. Anything else at that address is an ordinary reply, to be judged as one. */
const isFile = (headers: Reply['headers']) =>
  'content-disposition' in headers || headers['content-type'] === 'application/octet-stream';

const fileAsAnswer = (reply: Reply): Reply =>
  isFile(reply.headers) && reply.status < 300 ? { ...reply, status: 200, body: 'true' } : reply;

export function createPanel(settings: PanelSettings): Panel {
  const { baseUrl, blockedBy = null, onContact = () => undefined } = settings;
  const http = createHttp(settings.transport, baseUrl, settings.pin);
  const gate = createCallGate(blockedBy, onContact);
  const sign = createSigner(settings.readKey, settings.md5);
  const memory = createMemory();
  const sharedValues = new Map<unknown, unknown>();

  const post = (route: string, params: Params, isWrite: boolean, options: CallOptions = {}): Call => {
    const { pace, signal, fileField, timeoutMs: timeout = timeouts[pace ?? 'usual'] } = options;
    return {
      send: (signature) =>
        http.post(route, { ...params, ...signature }, { isWrite, timeout, signal, fileField }),
      isWrite,
      stallsPanel: pace === 'stalling',
      ...(pace && { lane: 'long' }),
    };
  };
  const statusCall = { ...post(STATUS_ROUTE, {}, false), isStatus: true };
  const call = createCaller({
    gate,
    sign,
    sendStatus: statusCall.send,
    isHttps: baseUrl.startsWith('https'),
  });

  /** A socket opens even for a wrong key; the refusal is its first frame. */
  function watchFirstFrame(listener: SocketListener): SocketListener {
    let isFirst = true;
    return {
      ...listener,
      onText(text) {
        const first = isFirst ? decodeBody(text) : null;
        isFirst = false;
        const problem = first?.kind === 'refusal' && diagnoseMessage(first.message);
        if (problem) gate.failed(problem);
        listener.onText(text);
      },
    };
  }

  const view = (lane?: UnawaitedLane, beginWrite?: () => void): Panel => ({
    baseUrl,
    get edition() {
      return settings.edition();
    },
    get background() {
      return view('background');
    },
    get forChecks() {
      return view('check');
    },
    forChange: (listener) => view(undefined, listener),
    beginWrite: () => beginWrite?.(),
    doubt: gate.doubt,
    md5: settings.md5,

    shared<T>(create: (panel: Panel) => T) {
      if (!sharedValues.has(create)) sharedValues.set(create, create(view()));
      return sharedValues.get(create) as T;
    },

    async poll(check, options) {
      const found = await poll(check, options, settings.sleep);
      if (found === undefined && options.signal?.aborted) throw new PanelError('cancelled');
      return found;
    },

    remember(load, options) {
      // A screen may come to share the result, so it is never read among the checks.
      const loadNow = () => load(view(lane && 'background'));
      return options?.acceptsOld
        ? memory.latest(load, loadNow, () => load(view('background')))
        : memory.recent(load, loadNow);
    },

    async status(schema, asked) {
      const parsed = schema.safeParse((await call({ ...statusCall, asked })).value);
      if (parsed.success) return parsed.data;
      const problem: Problem = { cause: 'not-a-panel' };
      gate.failed(problem);
      throw noAccess(problem);
    },

    async read(route, params, schema, options) {
      const answer = await call({ lane, beginWrite, ...post(route, params, false, options) });
      return parseReply(schema, valueOf(answer, params, options?.falseIsData));
    },

    write: async (route, params, options) =>
      valueOf(await call({ beginWrite, ...post(route, params, true, options) }), params),

    async upload(route, params, part, options) {
      const send = (signature: Params) => {
        const entries = Object.entries({ ...params, ...signature });
        const fields = Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
        return http.upload(route, { fields, part, idleTimeoutMs: timeouts.transfer, ...options });
      };
      return valueOf(await call({ send, beginWrite, lane: 'long' }), params);
    },

    async download(filename, fileUri, { resume, onFile, ...options } = {}) {
      const transfer = {
        ...options,
        fileUri,
        offset: resume?.offset ?? 0,
        idleTimeoutMs: timeouts.transfer,
        onHeaders: (headers: Reply['headers']) => isFile(headers) && onFile?.(headers),
      };
      const range = resume && { Range: `bytes=${resume.offset}-`, 'If-Range': resume.etag };
      const send = async (signature: Params) => {
        const reply = await http.download('/download', { filename, ...signature }, transfer, range);
        // A short reply can overtake the native module's event.
        transfer.onHeaders(reply.headers);
        return fileAsAnswer(reply);
      };
      if (valueOf(await call({ send, lane: 'long' }), {}) !== true) throw new PanelError('bad-reply');
    },

    openSocket: (path, listener, login) =>
      gate.admit(
        async () =>
          http.openSocket(path, login?.query ?? (await sign()), watchFirstFrame(listener), login?.cookie),
        { beginWrite },
      ),

    visit: (path, query) => gate.admit(() => http.get(path, query, { timeout: timeouts.usual }), {}),
  });

  return view();
}
