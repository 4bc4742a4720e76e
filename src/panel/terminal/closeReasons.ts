import { t } from '../../locales';
import { decodeBody } from '../client/decode';
import { diagnoseFailure, diagnoseMessage } from '../client/diagnose';
import { isOlderThan, type Edition } from '../client/edition';
import { noAccess } from '../client/errors';
import type { Problem } from '../client/problem';
import { rejection } from '../client/rejection';
import type { TransportError } from '../client/transport';
import type { SshLogin } from './login';

const loginReasons = ['needs-login', 'wrong-login', 'method-off', 'key-locked'] as const;

type Reason =
  | (typeof loginReasons)[number]
  | 'sshd-down'
  | 'needs-update'
  | 'no-socket'
  | 'timeout'
  | 'dropped'
  | 'exited'
  | 'closed'
  | 'background';

/** Why there is no shell. The message is ready to show. */
export interface CloseReason {
  reason: Reason | 'failed';
  message: string;
}

export const closeReason = (reason: Reason): CloseReason => ({
  reason,
  // Its banner can outlast a change of language.
  get message() {
    return t(`terminal.closeReasons.${reason}`);
  },
});
export const failedWith = (message: string): CloseReason => ({ reason: 'failed', message });
const shutOut = (problem: Problem) => failedWith(noAccess(problem).message);

export const callsForLogin = ({ reason }: CloseReason) => loginReasons.some((one) => one === reason);

/** These releases want a browser's session on the socket. */
const mayRefuseKey = (edition: Edition) =>
  edition.family === 'aapanel' && !isOlderThan(edition, '6.5') && isOlderThan(edition, '6.8.27');

/** For a socket that closed before any shell opened. */
export function closeReasonOfEarlyClose(edition: Edition, error?: TransportError) {
  const problem = error && error.failure !== 'dropped' && diagnoseFailure(error, true);
  if (problem) return shutOut(problem);
  return closeReason(mayRefuseKey(edition) ? 'needs-update' : 'no-socket');
}

const wrappedFailure = /^\{'result': ['"](.*)['"]\}$|^BT-Terminal Error:(.*)|^(unknown error:.*)/s;

const sshFailures: [RegExp, Reason][] = [
  [/^(Account or Password incorrect|[帐账]号或密码错误)/, 'wrong-login'],
  [/^(Password or private key cannot both be empty|请先开启快速登录功能)/, 'needs-login'],
  [/^Unsupported authentication type/, 'method-off'],
  [/^unknown error:.*private key file is encrypted/s, 'key-locked'],
  [/^(Connection failure|连接目标服务器失败)/, 'sshd-down'],
];

/** A WebSocket's first frame is either the shell's greeting, which gives null, or the reason for no shell. */
export function closeReasonOfFirstFrame(
  frame: string,
  edition: Edition,
  login: SshLogin | null,
): CloseReason | null {
  if (/^(<Response \d+ bytes|token error$)/.test(frame))
    return mayRefuseKey(edition) ? closeReason('needs-update') : shutOut({ cause: 'api-off' });

  const decoded = decodeBody(frame);
  const refusal = decoded.kind === 'refusal' ? decoded.message : undefined;
  const problem = refusal && diagnoseMessage(refusal);
  if (problem) return shutOut(problem);

  const unwrapped = refusal ?? wrappedFailure.exec(frame)?.slice(1).join('');
  const reason = sshFailures.find(([pattern]) => pattern.test(unwrapped ?? frame))?.[1];
  if (reason)
    return !login && callsForLogin(closeReason(reason)) ? closeReason('needs-login') : closeReason(reason);
  if (unwrapped === undefined) return null;

  // Of a traceback, only the last line says anything to a user.
  const lastLine =
    unwrapped
      .split(/\n|\\n/)
      .filter(Boolean)
      .pop() ?? '';
  const secrets = { password: login?.password ?? '', key_password: login?.passphrase ?? '' };
  return failedWith(rejection(lastLine, secrets).message);
}
