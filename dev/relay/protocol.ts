import type {
  Certificate,
  Endpoint,
  Exchange,
  Reply,
  TextRequest,
  TransportFailure,
} from '../../src/panel/client/transport';

export const RELAY_PATH = '/relay';

/** What starts a call. None names a file: a file's bytes travel in binary frames. */
export type Opening =
  | { type: 'request'; request: Omit<TextRequest, 'signal'> }
  | { type: 'download'; request: Omit<Exchange, 'signal'> }
  | { type: 'upload'; request: Omit<Exchange, 'signal'>; fields: Record<string, string>; field: string }
  | { type: 'socket'; endpoint: Endpoint };

export type PageMessage = Opening | { type: 'text'; text: string } | { type: 'cancel' };

export type RelayMessage =
  | { type: 'headers'; headers: Reply['headers'] }
  | { type: 'progress'; doneBytes: number; totalBytes: number | null }
  | { type: 'reply'; reply: Reply }
  | { type: 'failed'; failure: TransportFailure; certificate?: Certificate }
  | { type: 'open' }
  | { type: 'text'; text: string }
  | { type: 'closed' };

/** Every text frame is a message with the number of the call that it belongs to. */
export type Numbered<Message> = Message & { id: number };

const ID_BYTES = 4;

export function packBytes(id: number, bytes: Uint8Array) {
  const frame = new Uint8Array(ID_BYTES + bytes.length);
  new DataView(frame.buffer).setUint32(0, id);
  frame.set(bytes, ID_BYTES);
  return frame;
}

export const unpackBytes = (frame: ArrayBuffer) => ({
  id: new DataView(frame).getUint32(0),
  bytes: new Uint8Array(frame, ID_BYTES),
});
