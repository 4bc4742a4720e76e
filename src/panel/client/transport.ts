/**
 * Moves bytes to and from a panel. An implementation never follows a redirect, keeps no cookies or cache,
 * asks for compressed replies, and never repeats a request that is not marked `repeatable`.
 */
export interface Transport {
  /** False where our native module is absent, as in Expo Go. */
  readonly canPin: boolean;
  request(request: TextRequest): Promise<Reply>;
  /**
   * A GET streamed to a file, which keeps what has arrived if the call fails. The reply's `body` is the first
   * 4 KB, where a refusal would be.
   */
  download(request: DownloadRequest): Promise<Reply>;
  /** A multipart POST, never repeated. */
  upload(request: UploadRequest): Promise<Reply>;
  openSocket(endpoint: Endpoint, listener: SocketListener): Socket;
}

export interface Endpoint {
  url: string;
  headers: Record<string, string>;
  /** Trust the one certificate with this fingerprint and no other; null leaves trust to the system. */
  pin: string | null;
}

export interface Exchange extends Endpoint {
  /** Give up after this long without a byte moving; a slow, steady transfer never times out. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
}

export interface TextRequest extends Exchange {
  method: 'GET' | 'POST';
  body?: string;
  /** The most that the reply may hold once decompressed. */
  maxBytes: number;
  /** True for a read, which may go again once if a kept connection was stale. Others get a new connection. */
  repeatable: boolean;
}

export type ProgressListener = (doneBytes: number, totalBytes: number | null) => void;

export interface DownloadRequest extends Exchange {
  fileUri: string;
  /** The file is cut to this length, and the reply's body is written after that. */
  offset: number;
  /** Called before any progress, so that a download that fails midway can be resumed. */
  onHeaders?: (headers: Reply['headers']) => void;
  /** Counts only this reply's bytes, and only once they are in the file. */
  onProgress?: ProgressListener;
}

export interface UploadRequest extends Exchange {
  fields: Record<string, string>;
  /** A slice of a local file, since panels limit the size of one request. */
  part: { field: string; fileUri: string; offset: number; length: number };
  onProgress?: ProgressListener;
}

export interface Reply {
  status: number;
  /** Names are in lower case. Set-Cookie is in `cookies` instead. */
  headers: Record<string, string>;
  /** The `name=value` of each cookie that the reply sets. */
  cookies: string[];
  /** Decoded as UTF-8. */
  body: string;
}

export interface SocketListener {
  onOpen(): void;
  onText(text: string): void;
  /** Called once and last, unless we closed first. `error` is absent when the panel closed in good order. */
  onClose(error?: TransportError): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Certificate {
  /** SHA-256 of the leaf certificate, as 64 lower-case hex digits. */
  fingerprint: string;
  subject: string;
  /** Milliseconds since 1970; null where the platform cannot read the date. */
  validFrom: number | null;
  validTo: number | null;
}

export type TransportFailure =
  | 'name-not-found'
  | 'connection-refused'
  /** No connection was made, so nothing was sent. */
  | 'unreachable'
  | 'timeout'
  /** The connection ended before the reply did, or an upgrade to a socket was turned down. */
  | 'dropped'
  /** https was spoken to a port that does not speak it. */
  | 'not-tls'
  | 'certificate-untrusted'
  | 'certificate-changed'
  | 'too-large'
  /** The file on the phone could not be read or written. */
  | 'local-file'
  | 'cancelled';

/** Carries no URL, body or platform text, any of which may hold a signature. */
export class TransportError extends Error {
  constructor(
    readonly failure: TransportFailure,
    /** What the server presented, for the two certificate failures. */
    readonly certificate?: Certificate,
  ) {
    super(failure);
    this.name = 'TransportError';
  }
}
