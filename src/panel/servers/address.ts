import { toASCII } from 'punycode/';

import { tidy } from '../client/rules';

const addressParts =
  /^(?:([a-z][a-z\d+.-]*):?\/\/+)?(?:[^/?#@]*@)?(\[[\da-f:.]+\]|[^/?#:]+)(?::(\d*))?(?:[/?#].*)?$/i;
const hostName = /^([a-z\d_]([a-z\d_-]{0,61}[a-z\d_])?\.)*[a-z\d]([a-z\d-]{0,61}[a-z\d])?$/;

type AddressFault = 'empty' | 'scheme' | 'host' | 'port';

function isHost(host: string) {
  if (host.startsWith('[')) return host.includes(':');
  if (!/^[\d.]+$/.test(host)) return host.length <= 253 && hostName.test(host);
  // A leading zero is octal to some resolvers, which would send the signature to another machine.
  const octets = host.split('.');
  return octets.length === 4 && octets.every((octet) => /^(0|[1-9]\d*)$/.test(octet) && Number(octet) <= 255);
}

/**
 * Scheme, host and port of an address as people paste it. Any path goes, since the API is not behind the
 * security entrance. Hermes has no `URL` that converts international names.
 */
export function parsePanelUrl(typed: string): { baseUrl: string } | { fault: AddressFault } {
  const text = tidy(typed).replace(/。/g, '.');
  if (!text) return { fault: 'empty' };

  // The panel's own `bt default` prints a label before the address.
  const address = /^[^/?#]*?(https?:\/\/\S+?)[>"']?$/i.exec(text)?.[1] ?? text;
  const parts = addressParts.exec(
    address.replace(/\s*([:./])\s*/g, '$1').replace(/^(https?):\/(?!\/)/i, '$1://'),
  );
  if (!parts) return { fault: /:[^/]*[^\d/]/.test(address.replace(/^\w+:\/\//, '')) ? 'port' : 'host' };

  const [, typedScheme = 'https', typedHost = '', port = ''] = parts;
  const scheme = typedScheme.toLowerCase();
  const host = toASCII(typedHost.slice(0, 300).toLowerCase().replace(/\.$/, ''));
  if (scheme !== 'http' && scheme !== 'https') return { fault: 'scheme' };
  if (!isHost(host) || /^https?$/.test(host)) return { fault: 'host' };
  if (port && !(Number(port) >= 1 && Number(port) <= 65535)) return { fault: 'port' };

  const isDefaultPort = !port || Number(port) === (scheme === 'https' ? 443 : 80);
  return { baseUrl: `${scheme}://${host}${isDefaultPort ? '' : `:${Number(port)}`}` };
}

export const hostOf = (baseUrl: string) => baseUrl.replace(/^https?:\/\/|:\d+$/g, '');

/** Whether a signature sent to this address could be read on the way. */
export const isExposed = (baseUrl: string) =>
  baseUrl.startsWith('http:') && !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostOf(baseUrl));

export const withScheme = (baseUrl: string, scheme: 'http' | 'https') => baseUrl.replace(/^https?/, scheme);
