import { parseAddress } from '../../utils/addresses';
import type { AccessRequest } from './entry';

export type Client = Pick<AccessRequest, 'address' | 'forwardedFor'>;

const CONNECTING = '<connecting>';
const FORWARDED = '<forwarded>';

const VARIABLE = /\$\{\w+\}|\$\w+|%[<>]?(?:\{[^}]*\})?[a-z]/gi;
const samples: [variable: RegExp, sample: string][] = [
  [/remote_addr\}?$|^%(\{c\})?[ah]$/, CONNECTING],
  [/forwarded.for|(real|connecting|client).?ip/i, FORWARDED],
  [/time_(local|iso8601)|^%(\{.*\})?t$/, '2000-01-01T00:00:00Z'],
  [/^\$\{?status\}?$|^%[<>]?s$/, '200'],
];

/** A line in this format of nginx or Apache, with a mark in the place of each address. */
export const sampleLine = (format: string) =>
  format.replace(VARIABLE, (variable) => samples.find(([pattern]) => pattern.test(variable))?.[1] ?? '-');

/** How a config names the address that this format logs, unless that is the one that connected. */
export function forwardedVariable(format: string, rewritesAddress: boolean) {
  const logged = (mark: string) => format.match(VARIABLE)?.find((variable) => sampleLine(variable) === mark);
  const connecting = logged(CONNECTING);
  if (!connecting)
    return logged(FORWARDED)
      ?.replace(/^\$\{(.*)\}$/, '$$$1')
      .replace(/^%\{(.*)\}i$/, '%{HTTP:$1}');
  if (!rewritesAddress) return undefined;
  return connecting.startsWith('$') ? '$remote_addr' : '%{REMOTE_ADDR}';
}

/** A forwarded header lists the visitor first, and then each proxy. */
const firstAddressIn = (header: string) => parseAddress(header.split(',', 1).join('').trim());

export function clientOf(connecting: string, headers: string[]): Client {
  const address = parseAddress(connecting) ?? connecting;
  const forwardedFor = headers.map(firstAddressIn).find((named) => named && named !== address);
  return forwardedFor ? { address, forwardedFor } : { address };
}

/** What comes before a line's request. A list of addresses is one field. Empty fields stay, so that a count is exact. */
export function parseLead(text: string) {
  const fields = text.replace(/, +/g, ',').split(/[\s"'()|]/);
  const addresses = text.split(/[\s"'()|,]+/).filter((word) => word.length > 2 && parseAddress(word));
  return { fields, addresses };
}

export type Lead = ReturnType<typeof parseLead>;

/**
 * A visitor chooses the forwarded header, the host and the user name, and can put spaces and addresses in
 * them. So among several addresses, only the format's `sample` can tell which one connected.
 */
export function clientInLine({ fields, addresses }: Lead, trailing: string[], sample?: Lead): Client {
  // With HostnameLookups, Apache logs a name.
  if (addresses.length <= 1)
    return clientOf(addresses[0] ?? fields.find((field) => field.includes('.')) ?? '', trailing);

  const marks = sample?.fields ?? [];
  const place = marks.indexOf(CONNECTING);
  const linesUp = fields.length === marks.length;
  const connecting = (linesUp || place === marks.findIndex(Boolean)) && parseAddress(fields[place] ?? '');
  if (!connecting) return clientOf('', addresses);
  return clientOf(connecting, [...fields.filter((_, at) => linesUp && marks[at] === FORWARDED), ...trailing]);
}
