import { decodePath, splitAddress, type Redirect } from './redirectRules';

const MOST_HOPS = 20;

export interface Routing {
  hosts: string[];
  redirects: Redirect[];
}

const serves = ({ hosts }: Routing, host: string) =>
  hosts.some((name) => name === host || (name.startsWith('*.') && host.endsWith(name.slice(1))));

/** What follows the matched prefix. A source that is no valid pattern matches nothing. */
function restAfter(source: string, text: string) {
  try {
    return new RegExp(`^${source}(.*)`).exec(text)?.at(-1);
  } catch {
    return undefined;
  }
}

function follow({ domains, path: source, target, keepsPath, isOn }: Redirect, host: string, path: string) {
  if (!isOn) return undefined;
  const isForHost = domains.some((domain) => restAfter(domain, host) !== undefined);
  const rest = domains.length > 0 ? (isForHost ? path : undefined) : restAfter(source, path);
  return rest === undefined ? undefined : target + (keepsPath ? rest : '');
}

/** Follows an address as a browser would, through the redirects of these sites. */
function neverArrives(sites: Routing[], start: string) {
  let address = start;
  for (let hops = 0; hops < MOST_HOPS; hops += 1) {
    const { host, rest } = splitAddress(address);
    const path = decodePath(rest.replace(/[?#].*/, '')) || '/';
    const next = sites
      .find((site) => serves(site, host))
      ?.redirects.map((redirect) => follow(redirect, host, path))
      .find(Boolean);
    if (!next) return false;
    address = next;
  }
  return true;
}

/** Whether some address that arrives today would go round for ever, once the first site has this redirect too. */
export function makesLoop([own, ...others]: [Routing, ...Routing[]], added: Redirect) {
  const before = [own, ...others];
  const after = [{ ...own, redirects: [added, ...own.redirects] }, ...others];
  const targets = before.flatMap(({ redirects }) => redirects).map(({ target }) => target);
  return (
    neverArrives(after, added.target) ||
    targets.some((target) => neverArrives(after, target) && !neverArrives(before, target))
  );
}
