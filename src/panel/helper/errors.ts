import { msg, type Message } from '../../locales';
import { helper as english } from '../../locales/en/helper';
import { formatBytes } from '../../utils/sizes';
import { PanelError } from '../client/errors';
import type { ErrorWording } from './definition';
import { failureSchema, type Failure } from './states';

const panelCodes: Partial<Record<string, PanelError['code']>> = {
  cancelled: 'cancelled',
  interrupted: 'unknown',
  lost: 'unknown',
  recoveryFailed: 'unknown',
};

/** A job's own verdict, as opposed to trouble in reaching it. */
export class HelperError extends PanelError {
  constructor(
    readonly failure: Failure,
    reason: Message,
  ) {
    super(panelCodes[failure.code] ?? 'failed', reason);
  }
}

export const failedWith = (error: unknown, ...codes: string[]): error is HelperError =>
  error instanceof HelperError && codes.includes(error.failure.code);

/** A name with each byte that is not UTF-8 shown as �, since a phone cannot draw or store half a pair. */
export const printable = (text: string) => text.replace(/\p{Surrogate}/gu, '\ufffd');

/** An error's or a step's data as values for `msg`. A number named `…Bytes` becomes a size. */
export function valuesOf(data: Failure['data']): Record<string, string | number> {
  const shown = ([name, value]: [string, unknown]) => {
    if (typeof value === 'number') return [name, name.endsWith('Bytes') ? formatBytes(value) : value];
    return [name, printable([value].flat().join(', '))];
  };
  return Object.fromEntries(Object.entries(data).map(shown));
}

const isCommon = (code: string): code is keyof typeof english.errors => Object.hasOwn(english.errors, code);

function commonWording({ code, data }: Failure, wording?: ErrorWording): Message {
  if (!isCommon(code)) return msg('helper.errors.crashed', { reason: code });
  const cause = failureSchema.safeParse(data.cause).data;
  const values = { ...valuesOf(data), ...(cause && { cause: describeFailure(cause, wording) }) };
  const reason = msg(`helper.errors.${code}`, values);
  return typeof data.path === 'string' && data.path !== ''
    ? msg('helper.atPath', { reason, path: printable(data.path) })
    : reason;
}

export function errorOf(failure: Failure, wording?: ErrorWording): PanelError {
  const own = wording?.[failure.code]?.(failure.data);
  return own instanceof PanelError ? own : new HelperError(failure, own ?? commonWording(failure, wording));
}

export const describeFailure = (failure: Failure, wording?: ErrorWording): Message =>
  errorOf(failure, wording).reason;

export const panelTooOld = () => new PanelError('unsupported', msg('helper.updatePanel'));
