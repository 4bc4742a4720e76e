import { parseAddress } from '../../utils/addresses';
import type { AccessRequest } from './entry';

export type Client = Pick<AccessRequest, 'address' | 'forwardedFor'>;

/** A forwarded header lists the visitor first, and then each proxy. */
export const firstAddressIn = (header: string) => parseAddress(header.split(',', 1).join('').trim());

export function clientOf(connecting: string, headers: string[]): Client {
  const address = parseAddress(connecting) ?? connecting;
  const forwardedFor = headers.map(firstAddressIn).find((named) => named && named !== address);
  return forwardedFor ? { address, forwardedFor } : { address };
}

/** The fields before a line's time. A list of addresses is one field. */
export const leadingFields = (start: string) =>
  start
    .replace(/, +/g, ',')
    .split(/[\s"'()|]+/)
    .filter(Boolean);

const isList = (field = '') => field.includes(',') && firstAddressIn(field) !== null;

/** Whether a line shows its format to be `$remote_addr $http_x_forwarded_for - $remote_user`. */
export const hasHeaderSecond = ([first = '', second, ...rest]: string[]) =>
  rest.length === 2 && (second === '-' || isList(second)) && rest[0] === '-' && parseAddress(first) !== null;

/**
 * The connecting address is the last field before the first dash, with any host name or forwarded header in
 * front of it. What follows the dash is a user name, which a visitor can choose.
 */
export function clientInFields(leading: string[], trailing: string[], isHeaderSecond: boolean): Client {
  const fields = leading.slice(
    Math.max(
      0,
      leading.findIndex((field) => field !== '-'),
    ),
  );
  const start = Math.max(
    0,
    fields.findIndex((field) => firstAddressIn(field) !== null),
  );
  const dash = fields.indexOf('-', start);
  const named = fields.slice(start, dash < 0 ? undefined : dash);
  const addresses = named.filter((field) => firstAddressIn(field) !== null);
  const singles = addresses.filter((field) => !isList(field));
  // A list alone is only the header, so who connected is not known.
  const connecting = addresses.length > 0 ? singles.at(isHeaderSecond ? 0 : -1) : named.at(-1);
  return clientOf(connecting ?? '', [...addresses, ...trailing]);
}
