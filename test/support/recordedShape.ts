import assert from 'node:assert/strict';

import type { StandIn } from '../../dev/panel/standIn';
import { callStandIn, type Params } from './callStandIn';
import type { Recording } from './recordings';

/** Sends a recorded request to a stand-in, freshly signed. */
export function sendRecorded(standIn: StandIn, { request }: Recording, paramOverrides: Params = {}) {
  const { method, path, form, signed } = request;
  const headers = Object.fromEntries(
    Object.entries(request.headers ?? {}).filter(([, value]) => value !== null),
  );
  return callStandIn(standIn, path, { ...form, ...paramOverrides }, { method, headers, signed });
}

/**
 * Checks that a stand-in answers a recorded request with the same HTTP status, the same success or failure,
 * and no field that the real panel lacks or gives another type. Returns the stand-in's JSON, or else its text.
 */
export async function expectRecordedShape(standIn: StandIn, recording: Recording, paramOverrides?: Params) {
  const { edition, name, response } = recording;
  const reply = await sendRecorded(standIn, recording, paramOverrides);
  const check = (problems: string[]) =>
    assert.ok(
      problems.length === 0,
      `${edition}/${name}: ${problems.join('; ')}\nThe stand-in sent ${reply.text.slice(0, 400)}`,
    );

  check(unequal('the HTTP status', reply.status, response.status));
  if (!('json' in response)) {
    check(unequal('being JSON', isJson(reply.headers['content-type']), isJson(response.contentType)));
    return reply.text;
  }
  const json = reply.json();
  check(unequal('failure', isFailure(json), isFailure(response.json)));
  check([...new Set(differences(json, [response.json], 'reply'))]);
  return json;
}

const unequal = (what: string, given: unknown, recorded: unknown) =>
  given === recorded ? [] : [`${what} is ${given}, recorded ${recorded}`];

const isJson = (contentType?: string) => Boolean(contentType?.startsWith('application/json'));

function isFailure(json): boolean {
  if (typeof json === 'string') return json.startsWith('Traceback');
  return json?.status === false || json?.status === -1 || json?.message?.status === false;
}

function typeOf(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/** An item of a list may be like any recorded item; an empty recorded list says nothing about its items. */
function differences(given, samples, where: string): string[] {
  const alike = samples.filter((sample) => typeOf(sample) === typeOf(given));
  if (samples.length === 0) return [`${where} is not in the recording`];
  if (alike.length === 0) return unequal(where, typeOf(given), typeOf(samples[0]));

  if (Array.isArray(given)) {
    const items = alike.flat();
    return items.length === 0 ? [] : given.flatMap((item) => differences(item, items, `${where}[]`));
  }
  if (typeOf(given) !== 'object') return [];
  return Object.entries(given).flatMap(([field, value]) => {
    const recorded = alike.filter((sample) => field in sample).map((sample) => sample[field]);
    return differences(value, recorded, `${where}.${field}`);
  });
}
