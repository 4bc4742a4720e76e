import type {
  DownloadRequest,
  Exchange,
  Reply,
  TextRequest,
  TransportFailure,
  UploadRequest,
} from '../panel/client/transport';

/** The name under which modules/panel-link registers itself. */
export const PANEL_LINK = 'PanelLink';

export interface NativeFailure {
  failure: TransportFailure;
  certificate?: { fingerprint: string; subject: string; validFrom?: number; validTo?: number };
}

export type Outcome = { reply: Reply } | { error: NativeFailure };

interface Events {
  replyHeaders: { id: number; headers: Reply['headers'] };
  /** `total` is negative when the panel states no length. */
  progress: { id: number; done: number; total: number };
  socketOpen: { id: number };
  socketText: { id: number; text: string };
  socketClose: { id: number; error?: NativeFailure };
}

type Call<Request> = Required<Omit<Request, 'signal' | 'onHeaders' | 'onProgress' | 'part'>>;

interface UploadCall extends Call<UploadRequest>, Omit<UploadRequest['part'], 'field'> {
  fileField: string;
  maxBytes: number;
}

/**
 * The native module. Its functions start in the order in which they are called. A failure is a value,
 * because a rejection has no room for a certificate.
 */
export interface PanelLink {
  request(id: number, call: Call<TextRequest>): Promise<Outcome>;
  download(id: number, call: Call<DownloadRequest>): Promise<Outcome>;
  upload(id: number, call: UploadCall): Promise<Outcome>;
  cancel(id: number): Promise<void>;
  /** `idleTimeoutMs` is the time between pings, and the wait for the upgrade and for each pong. */
  openSocket(id: number, call: Call<Exchange>): Promise<void>;
  /** In a record, because Android cuts a plain string argument at its first NUL. */
  sendText(id: number, call: { body: string }): Promise<void>;
  closeSocket(id: number): Promise<void>;
  addListener<Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void): unknown;
}
