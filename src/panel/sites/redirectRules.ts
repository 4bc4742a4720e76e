import { z } from 'zod';

import { t } from '../../locales';
import { typedText } from '../client/rules';
import { parseDomain, readableName, type Domain } from './domainNames';
import { addressOf } from './domains';
import { isWildcard } from './rules';
import type { Site } from './sites';

/** Undo stores this. The panel writes each source into a regular expression that matches a prefix. */
export const redirectSchema = z.object({
  name: z.string(),
  /** Empty for a redirect of a path. */
  domains: z.array(z.string()),
  path: z.string(),
  target: z.string(),
  status: z.number(),
  keepsPath: z.boolean(),
  isOn: z.boolean(),
});

export type Redirect = z.infer<typeof redirectSchema>;

const LONGEST = 500;
const addressParts = /^(?:(https?):\/\/)?([^/?#:]*)(:\d+)?(.*)$/i;

export function splitAddress(address: string) {
  const [, scheme = '', host = '', port = '', rest = ''] = addressParts.exec(address) ?? [];
  return { scheme: scheme.toLowerCase(), host: host.toLowerCase(), port, rest };
}

export function decodePath(path: string) {
  try {
    return decodeURIComponent(path);
  } catch {
    return path;
  }
}

const hex = (character: string) => character.charCodeAt(0).toString(16).padStart(2, '0');

/** The web server matches the decoded path. A hex escape is the one kind that nginx passes on unquoted. */
const exactPath = (path: string) =>
  `${decodePath(path).replace(/[^\w/.~\u0080-\uffff-]/g, (character) => `\\x${hex(character)}`)}$`;

/** A source as its user typed it. One from the panel's own form matches a prefix, which `…` shows. */
export function readableSource({ domains, path }: Redirect) {
  if (domains.length > 0) return domains.map((name) => readableName(name.replace(/\$$/, ''))).join(', ');
  const plain = path.replace(/\\x(\w\w)/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
  return path.endsWith('$') ? plain.slice(0, -1) : `${plain}…`;
}

/** `;`, `$`, quotes, braces and spaces all mean something to nginx. */
const encodeTarget = (rest: string) =>
  rest.replace(/[^\w/.~?=&%#:@+,-]/gu, (character) =>
    character < '\u0080' ? `%${hex(character).toUpperCase()}` : encodeURIComponent(character),
  );

export const originOf = (site: Site, domain: Domain) => addressOf(site, domain).replace(/\/$/, '');

/** Named as the panel names its own. */
export const domainRedirect = (from: string, target: string, status = 301): Redirect => ({
  name: String(Date.now()),
  domains: [`${from}$`],
  path: '',
  // The visitor's path is appended, with its own slash.
  target: target.replace(/\/+$/, ''),
  status,
  keepsPath: true,
  isOn: true,
});

function parseTarget(typed: string, site: Site, domains: Domain[]) {
  const { scheme, host, port, rest } = splitAddress(typed);
  const named = host ? parseDomain(host) : domains.find((domain) => !isWildcard(domain));
  const isValid =
    /^([/?#]|$)/.test(rest) && !/\p{Surrogate}/u.test(rest) && (host || /^\/(?!\/)/.test(typed));
  if (!isValid || !named || 'fault' in named || isWildcard(named)) return null;
  const own = !scheme && !port && domains.find(({ name }) => name === named.name);
  return (own ? originOf(site, own) : `${scheme || 'https'}://${named.name}${port}`) + encodeTarget(rest);
}

function parseSource(typed: string, domains: Domain[]) {
  const { host, rest } = splitAddress(typed);
  const parsed = parseDomain(host);
  const own = domains.find(
    (domain) => 'name' in parsed && domain.name === parsed.name && !isWildcard(domain),
  );
  if (host ? !own : !rest.startsWith('/')) return t('sites.redirects.rules.source');
  const path = rest.replace(/#.*/, '');
  if (path.includes('?')) return t('sites.redirects.rules.query');
  return own && path.length <= 1 ? { domain: own.name } : { path };
}

/** From one exact path or one whole domain of the site, to a path on it or to any address. */
export const newRedirectRule = (site: Site, domains: Domain[]) =>
  z
    .object({ from: typedText, to: typedText, isPermanent: z.boolean() })
    .transform((typed, context): Redirect => {
      function refuse(field: 'from' | 'to', message: string) {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      }
      const long = (['from', 'to'] as const).find((field) => typed[field].length > LONGEST);
      if (long) return refuse(long, t('sites.redirects.rules.length', { most: LONGEST }));

      const source = parseSource(typed.from, domains);
      const target = parseTarget(typed.to, site, domains);
      if (typeof source === 'string') return refuse('from', source);
      if (target === null) return refuse('to', t('sites.redirects.rules.target'));

      const redirect = domainRedirect(source.domain ?? '', target, typed.isPermanent ? 301 : 302);
      if (source.path)
        return { ...redirect, domains: [], path: exactPath(source.path), target, keepsPath: false };
      return /[?#]/.test(target) ? refuse('to', t('sites.redirects.rules.domainTarget')) : redirect;
    });
