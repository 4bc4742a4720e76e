export type Decoded =
  | { kind: 'data'; value: unknown }
  /** `value` is kept because a false status is sometimes data: no certificate, monitoring off. */
  | { kind: 'refusal'; message: string; value: unknown }
  | { kind: 'traceback' }
  | { kind: 'not-json' };

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function messageOf(value: unknown): string {
  if (isRecord(value)) return messageOf(value.result ?? value.msg ?? value.error_msg);
  if (Array.isArray(value)) return messageOf(value[0]);
  return typeof value === 'string' ? value : '';
}

/** Goes by the reply's shape alone: either family of routes can answer in the other's form. */
export function decodeBody(body: string): Decoded {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    return { kind: 'not-json' };
  }

  const envelope = isRecord(json) && 'timestamp' in json && 'message' in json ? json : null;
  const value = envelope ? envelope.message : json;
  const failed =
    (envelope !== null && envelope.status !== 0 && envelope.status !== true) ||
    (isRecord(value) && value.status === false);

  const message = failed || typeof value === 'string' ? messageOf(value) : '';
  if (message.startsWith('Traceback')) return { kind: 'traceback' };
  return failed ? { kind: 'refusal', message, value } : { kind: 'data', value };
}
