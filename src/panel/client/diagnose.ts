import { DateTime } from 'luxon';

import type { Problem } from './problem';
import type { Reply, TransportError } from './transport';

const ALLOWED_SKEW_MS = 5 * 60_000;

function isClockOff(dateHeader = '') {
  return Math.abs(DateTime.fromHTTP(dateHeader).toMillis() - Date.now()) > ALLOWED_SKEW_MS;
}

/** The gate's own messages, which do not follow the panel's language. They can answer any call. */
export function diagnoseMessage(message: string, dateHeader?: string): Problem | null {
  if (/^(Secret key verification failed|密钥校验失败)/.test(message)) {
    return { cause: 'wrong-key', clockIsOff: isClockOff(dateHeader) };
  }
  const lockedOut = /^(\d+ consecutive verification failures|连续\d+次验证失败)/.test(message);
  const unlisted = /^IP( validation failed| verification failed|校验失败)/.test(message);
  if (!lockedOut && !unlisted) return null;

  // aaPanel 6.8 words an unlisted address as a lock-out; only the address tells them apart.
  const address = /\[([\da-f.:]+)\]/i.exec(message)?.[1];
  return unlisted || address ? { cause: 'not-whitelisted', address } : { cause: 'locked-out' };
}

export function diagnoseRedirect({ status, headers }: Reply, isHttps: boolean): Problem | null {
  if (status < 300 || status >= 400) return null;
  const location = headers.location ?? '';
  if (/\/close\b/.test(location)) return { cause: 'panel-closed' };
  if (/\/(login|bind)\b/.test(location)) return { cause: 'api-off' };
  return { cause: !isHttps && /^https:.*\?action=/.test(location) ? 'needs-https' : 'not-a-panel' };
}

/** Only sound for the status call: on any other, the same pages also mean that its handler crashed. */
export function diagnosePage({ status, body, headers }: Reply): Problem {
  if (status === 401) return { cause: 'basic-auth', clockIsOff: isClockOff(headers.date) };
  if (status === 403 || body.includes('<title>Access Denied')) return { cause: 'access-denied' };
  if (status === 404) return { cause: 'api-off' };
  if (status === 400 && body.includes('HTTPS port')) return { cause: 'needs-https' };
  return { cause: status >= 500 ? 'panel-restarting' : 'not-a-panel' };
}

export function diagnoseFailure({ failure, certificate }: TransportError, isHttps: boolean): Problem | null {
  switch (failure) {
    case 'too-large':
    case 'local-file':
    case 'cancelled':
      return null;
    case 'dropped':
      return { cause: isHttps ? 'dropped' : 'dropped-on-http' };
    case 'certificate-untrusted':
    case 'certificate-changed':
      return { cause: failure, certificate, clockIsOff: (certificate?.validFrom ?? 0) > Date.now() };
    default:
      return { cause: failure };
  }
}
