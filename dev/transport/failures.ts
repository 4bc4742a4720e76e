import { TransportError, type TransportFailure } from '../../src/panel/client/transport';

function failureOf({ code = '', syscall }: NodeJS.ErrnoException): TransportFailure {
  if (syscall === 'getaddrinfo') return 'name-not-found';
  if (code === 'ECONNREFUSED') return 'connection-refused';
  if (code === 'ETIMEDOUT') return 'timeout';
  if (syscall === 'connect' || code.endsWith('UNREACH') || code === 'ERR_INVALID_URL') return 'unreachable';
  if (code === 'EPROTO' || code.startsWith('ERR_SSL_')) return 'not-tls';
  return 'dropped';
}

export function asTransportError(error: unknown) {
  return error instanceof TransportError
    ? error
    : new TransportError(failureOf(error as NodeJS.ErrnoException));
}

export function failLocalFile(): never {
  throw new TransportError('local-file');
}
