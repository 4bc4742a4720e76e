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

const privateHost = /^\w+:\/\/(10\.|127\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.|\[f[c-e])/i;
const vendorHost = /^\w+:\/\/([\w-]+\.)*(aapanel\.com|bt\.cn)(\/|$)/i;
/** Pages of the panel, which someone who is logged in may copy in place of the entrance. */
const panelPage =
  /^\/(apsess_.*|login|home|site|wp|ftp|database|docker|control|firewall|security|btwaf|waf|files|logs|xterm|crontab|soft|config|mail|ssl\w*|v2)$/;

/** The panel's `bt default` prints several labelled addresses. The public one works from anywhere. */
function addressIn(typed: string) {
  const text = tidy(typed).replace(/。/g, '.');
  const urls = text
    .split(/\s+/)
    .flatMap((word) => /^[^/?#]*?(https?:\/\/\S+?)[>"']?$/i.exec(word)?.[1] ?? []);
  // A keyboard may have put spaces into one address.
  if (urls.length === 1 && /^https?:/i.test(text) && !/\susername/i.test(text)) return text;
  const rank = (url: string) => (privateHost.test(url) ? 2 : Number(url.includes('[')));
  return urls.filter((url) => !vendorHost.test(url)).sort((one, other) => rank(one) - rank(other))[0] ?? text;
}

export const isEntrance = (path: string) => /^\/[\w.-]+$/.test(path) && !panelPage.test(path);

/** The security entrance in an address as people paste it, such as `/a1b2c3d4`; empty if it has none. */
export function entranceOf(typed: string) {
  const path = /^(?:\w+:?\/\/+)?[^/?#]+(\/[^/?#\s]+)\/?(?:#.*)?$/.exec(addressIn(typed))?.[1] ?? '';
  return isEntrance(path) ? path : '';
}

/**
 * Scheme, host and port of an address as people paste it. Any path goes, since the API is not behind the
 * security entrance. Hermes has no `URL` that converts international names.
 */
export function parsePanelUrl(typed: string): { baseUrl: string } | { fault: AddressFault } {
  const address = addressIn(typed);
  if (!address) return { fault: 'empty' };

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

/** Host and port, which tell two panels on one machine apart. */
export const authorityOf = (baseUrl: string) => baseUrl.replace(/^https?:\/\//, '');

/** Whether a signature sent to this address could be read on the way. */
export const isExposed = (baseUrl: string) =>
  baseUrl.startsWith('http:') && !/^(localhost|127(\.\d+){3}|\[::1\])$/.test(hostOf(baseUrl));

export const withScheme = (baseUrl: string, scheme: 'http' | 'https') => baseUrl.replace(/^https?/, scheme);
