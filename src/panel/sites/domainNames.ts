import { toASCII, toUnicode } from 'punycode/';

import { tidy } from '../client/rules';

export interface Domain {
  /** In lower case and punycode. */
  name: string;
  port: number;
}

type DomainFault = 'name' | 'singleLabel' | 'port' | 'reservedPort';

export const HTTP_PORT = 80;

/** The panels refuse these. A site on SSH's or MySQL's port would keep the web server from starting. */
const RESERVED_PORTS = [
  21, 22, 25, 443, 888, 999, 3306, 7800, 8080, 8188, 8189, 8288, 8289, 8290, 8443, 8888,
];

const addressParts = /^(?:(https?):?\/\/+)?([^/?#:]*)(?::([^/?#]*))?(?:[/?#].*)?$/;
// DNS, the panels and nginx all take an underscore.
const label = /^\w([\w-]{0,61}\w)?$/;

function isHostName(name: string) {
  const labels = name.replace(/^\*\./, '').split('.');
  if (!/^[\d.*]+$/.test(name)) return name.length <= 253 && labels.every((part) => label.test(part));
  return /^((0|[1-9]\d*)(\.|$)){4}$/.test(name) && labels.every((octet) => Number(octet) <= 255);
}

/** One domain as people paste it: a whole URL, capitals, an international name, a wildcard, a port. */
export function parseDomain(typed: string): Domain | { fault: DomainFault } {
  const text = tidy(typed).toLowerCase().replace(/。/g, '.');
  const [, scheme, host = '', typedPort = ''] = addressParts.exec(text) ?? [];
  const name = toASCII(host.slice(0, 300).replace(/\.$/, ''));
  if (!isHostName(name)) return { fault: 'name' };
  if (!name.replace(/^\*\./, '').includes('.')) return { fault: 'singleLabel' };

  // A site gets https from its certificate, so the port in a pasted https address is not one to bind.
  if (typedPort === '' || (scheme === 'https' && typedPort === '443')) return { name, port: HTTP_PORT };
  const port = Number(typedPort);
  if (!/^\d+$/.test(typedPort) || port < 1 || port > 65535) return { fault: 'port' };
  return RESERVED_PORTS.includes(port) ? { fault: 'reservedPort' } : { name, port };
}

/** The items of a typed list, whatever separates or quotes them. */
export const splitList = (typed: string) =>
  tidy(typed)
    .split(/[\s,;、"'“”‘’<>]+/)
    .filter(Boolean);

export const formatDomain = ({ name, port }: Domain) => (port === HTTP_PORT ? name : `${name}:${port}`);

export const isSameDomain = (one: Domain, other: Domain) =>
  one.name === other.name && one.port === other.port;

/** An international name in its own letters. */
export function readableName(name: string) {
  try {
    return toUnicode(name);
  } catch {
    return name;
  }
}

export const readableDomain = ({ name, port }: Domain) => formatDomain({ name: readableName(name), port });
