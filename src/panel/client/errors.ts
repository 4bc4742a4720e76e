import { t } from '../../locales';
import type { Problem } from './problem';

type ErrorCode =
  /** The panel was not reached or did not let us in, so nothing changed. See `problem`. */
  | 'no-access'
  /** The panel said no. The message is its own, as plain text. */
  | 'rejected'
  /** This release lacks the call, or crashed on it. */
  | 'unsupported'
  | 'bad-reply'
  | 'too-large'
  /** We refused to send it. */
  | 'invalid'
  /** The panel claimed success, but reading back shows otherwise. */
  | 'no-effect'
  /** A job went wrong, and the message says how. */
  | 'failed'
  /** A write was sent and no answer tells what came of it. */
  | 'unknown'
  | 'cancelled';

/** The message is ready to show, and never holds a secret. */
export class PanelError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = t(`errors.${code}`),
    readonly problem?: Problem,
  ) {
    super(message);
    this.name = 'PanelError';
  }
}

export const noAccess = (problem: Problem) =>
  new PanelError('no-access', t(`problems.${problem.cause}.title`), problem);

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is PanelError =>
  error instanceof PanelError && codes.includes(error.code);

/** For `.catch`: the panel answered, but has no such thing or no such call. Other errors go on. */
export function nullIfAbsent(error: unknown): null {
  if (hasCode(error, 'rejected', 'unsupported')) return null;
  throw error;
}
