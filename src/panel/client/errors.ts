import { msg, translate, verbatim, type Message } from '../../locales';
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
  /** The value has changed on the server since its form read it, so nothing was written. */
  | 'conflict'
  | 'cancelled';

/** The message is ready to show, and never holds a secret. */
export class PanelError extends Error {
  /** More about the failure, which Activity keeps. */
  details?: Message[];

  constructor(
    readonly code: ErrorCode,
    readonly reason: Message = msg(`errors.${code}`),
    readonly problem?: Problem,
  ) {
    super(translate(reason));
    this.name = 'PanelError';
  }
}

/** A value that only the server could tell was wrong, such as a name in use. Its form shows it by the field. */
export class FieldError extends PanelError {
  constructor(
    readonly field: string,
    reason: Message,
  ) {
    super('invalid', reason);
  }
}

export function reasonOf(error: unknown): Message {
  if (error instanceof PanelError) return error.reason;
  return error instanceof Error && error.message ? verbatim(error.message) : msg('errors.failed');
}

export const noAccess = (problem: Problem) =>
  new PanelError('no-access', msg(`problems.${problem.cause}.title`), problem);

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is PanelError =>
  error instanceof PanelError && codes.includes(error.code);

/** For `.catch`: the panel answered, but has no such thing or no such call. Other errors go on. */
export function nullIfAbsent(error: unknown): null {
  if (hasCode(error, 'rejected', 'unsupported')) return null;
  throw error;
}
