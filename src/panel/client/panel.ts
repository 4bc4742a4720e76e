import type { z } from 'zod';

import type { PollOptions } from '../../utils/poll';
import type { Edition } from './edition';
import type { Params } from './http';
import type {
  DownloadRequest,
  ProgressListener,
  Reply,
  Socket,
  SocketListener,
  UploadRequest,
} from './transport';

export interface CallOptions {
  /** `long` lifts the 10 s limit for work done inside the request; `stalling` also blocks the panel. */
  pace?: 'long' | 'stalling';
  /** A limit of this call's own, in place of its pace's. */
  timeoutMs?: number;
  /** Sends this parameter as an uploaded file, which keeps it out of the panel's request log. */
  fileField?: string;
  signal?: AbortSignal;
}

export interface ReadOptions extends CallOptions {
  /** Hands a reply with a false status to the schema, for calls where that is a state. */
  falseIsData?: boolean;
}

interface TransferOptions {
  onProgress?: ProgressListener;
  signal?: AbortSignal;
}

interface DownloadOptions extends TransferOptions {
  /** Keeps the local file's first `offset` bytes and asks for the rest, if the server's still has this ETag. */
  resume?: { offset: number; etag: string };
  /** Called when the reply turns out to be a file, whole or in part, and not a refusal or a page. */
  onFile?: DownloadRequest['onHeaders'];
}

/** One server's panel. A route is written as recorded, such as `/site?action=SiteStop`. */
export interface Panel {
  readonly baseUrl: string;
  readonly edition: Edition;
  /** The same panel, for reads that no one is waiting for yet. */
  readonly background: Panel;
  /** The same panel, for the checks behind alerts. They hold up no other read. */
  readonly forChecks: Panel;
  /** The same panel for one change: its calls wait behind no read, and `beginWrite` hears of each write. */
  forChange(beginWrite: () => void): Panel;
  /** Call it just before a write leaves by a socket. It throws if the change has been cancelled. */
  beginWrite(): void;
  /** `asked` sends the call even after a refusal, and lifts the block if it is answered. */
  status<T>(schema: z.ZodType<T>, asked?: boolean): Promise<T>;
  /** The schema keeps only the fields that it names, which is how secrets in a reply are dropped. */
  read<T>(route: string, params: Params, schema: z.ZodType<T>, options?: ReadOptions): Promise<T>;
  /** Sent once. Its answer proves little, so call it inside `writeAndVerify`. */
  write(route: string, params: Params, options?: CallOptions): Promise<unknown>;
  /** For a private folder only: it does not count as a write, and may be sent again. */
  upload(
    route: string,
    params: Params,
    part: UploadRequest['part'],
    options?: TransferOptions,
  ): Promise<unknown>;
  download(serverPath: string, fileUri: string, options?: DownloadOptions): Promise<void>;
  /** Signed in the query, unless a `login` cookie and query are given. */
  openSocket(
    path: string,
    listener: SocketListener,
    login?: { cookie: string; query: Params },
  ): Promise<Socket>;
  /** An unsigned GET whose cookies are not kept. */
  visit(path: string, query: Params): Promise<Reply>;
  /**
   * Shares one result of `load` for a while, for facts that seldom change. With `acceptsOld`, an older
   * result is given at once and renewed in the background.
   */
  remember<T>(load: (panel: Panel) => Promise<T>, options?: { acceptsOld: boolean }): Promise<T>;
  /** One value for this server, whichever view of its panel asks, such as a queue or a kept socket. */
  shared<T>(create: (panel: Panel) => T): T;
  /** Asks until `check` gives a value; undefined once the attempts run out. Throws if cancelled. */
  poll<T>(check: (attempt: number) => Promise<T | undefined>, options: PollOptions): Promise<T | undefined>;
  md5(text: string): Promise<string>;
  /** After a pause or a change of network: the next call goes alone, and the rest wait for it. */
  doubt(): void;
}
