import {
  TransportError,
  type ProgressListener,
  type Reply,
  type Transport,
} from '../../src/panel/client/transport';
import type { Opening } from '../relay/protocol';
import type { FileCache } from './files';
import { createRelayLink } from './relayLink';

interface ExchangeOptions {
  signal?: AbortSignal;
  payload?: Uint8Array;
  onHeaders?: (headers: Reply['headers']) => void;
  onProgress?: ProgressListener;
  onBytes?: (bytes: Uint8Array<ArrayBuffer>) => void;
}

export function createRelayTransport(relayUrl: string, cache: FileCache): Transport {
  const startCall = createRelayLink(relayUrl);

  async function exchange(opening: Opening, options: ExchangeOptions) {
    const { signal, payload, onHeaders, onProgress, onBytes } = options;
    if (signal?.aborted) throw new TransportError('cancelled');
    return new Promise<Reply>((resolve, reject) => {
      const call = startCall((message) => {
        if (message.type === 'headers') onHeaders?.(message.headers);
        if (message.type === 'progress') onProgress?.(message.doneBytes, message.totalBytes);
        if (message.type === 'bytes') onBytes?.(message.bytes);
        if (message.type === 'reply') settle(message.reply);
        if (message.type === 'failed') settle(new TransportError(message.failure, message.certificate));
      });
      function settle(outcome: Reply | TransportError) {
        call.end();
        signal?.removeEventListener('abort', cancel);
        if (outcome instanceof TransportError) reject(outcome);
        else resolve(outcome);
      }
      function cancel() {
        call.send({ type: 'cancel' });
        settle(new TransportError('cancelled'));
      }
      signal?.addEventListener('abort', cancel);
      if (payload) call.sendBytes(payload);
      call.send(opening);
    });
  }

  return {
    canPin: true,

    request: ({ signal, ...request }) => exchange({ type: 'request', request }, { signal }),

    async download({ signal, onHeaders, onProgress, fileUri, offset, ...request }) {
      const kept = (cache.get(fileUri) ?? new Blob()).slice(0, offset);
      if (kept.size < offset) throw new TransportError('local-file');
      const pieces: BlobPart[] = [kept];
      const onBytes = (bytes: BlobPart) => pieces.push(bytes);
      return exchange({ type: 'download', request }, { signal, onHeaders, onProgress, onBytes }).finally(() =>
        cache.set(fileUri, new Blob(pieces)),
      );
    },

    async upload({ signal, onProgress, fields, part, ...request }) {
      const slice = cache.get(part.fileUri)?.slice(part.offset, part.offset + part.length);
      const bytes = await slice?.arrayBuffer().catch(() => undefined);
      if (bytes?.byteLength !== part.length) throw new TransportError('local-file');
      const payload = new Uint8Array(bytes);
      return exchange(
        { type: 'upload', request, fields, field: part.field },
        { signal, onProgress, payload },
      );
    },

    openSocket(endpoint, listener) {
      const call = startCall((message) => {
        if (message.type === 'open') return listener.onOpen();
        if (message.type === 'text') return listener.onText(message.text);
        call.end();
        listener.onClose(
          message.type === 'failed' ? new TransportError(message.failure, message.certificate) : undefined,
        );
      });
      call.send({ type: 'socket', endpoint });
      return {
        send: (text) => call.send({ type: 'text', text }),
        close() {
          call.send({ type: 'cancel' });
          call.end();
        },
      };
    },
  };
}
