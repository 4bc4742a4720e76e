import { foldForSearch, matcherFor } from '../../panel/client/search';
import { readableName } from '../../panel/sites/domainNames';
import type { Reading, Seen } from '../../storage/readings';
import type { Server } from '../../storage/servers';

export interface FleetMatch {
  server: Server;
  kind: 'site' | 'database';
  id: number;
  name: string;
  /** The domain or name that matched. */
  title: string;
  seenAt: number | null;
}

type ByServer<Item> = Record<string, Reading<Item>>;

/** Sites and databases by the names last seen: exact matches first, then in the servers' order. */
export function searchFleet(
  typed: string,
  servers: Server[],
  sites: ByServer<Seen['sites']>,
  databases: ByServer<Seen['databases']>,
) {
  // A domain is often pasted as the address of a page.
  const sought = foldForSearch(typed)
    .replace(/。/g, '.')
    .replace(/^https?:\/\/|[:/?#].*$/g, '');
  if (!sought) return [];
  const isSought = matcherFor(sought);
  const isSoughtDomain = (domain: string) =>
    isSought(domain) ||
    (domain.startsWith('*.') && sought.endsWith(domain.slice(1))) ||
    (domain.includes('xn--') && isSought(readableName(domain)));
  const matches: FleetMatch[] = [];

  for (const server of servers) {
    const [ofSites, ofDatabases] = [sites[server.id], databases[server.id]];
    for (const { id, name, label, domains } of ofSites?.items ?? []) {
      const domain = [label, ...domains].find(isSoughtDomain);
      if (domain)
        matches.push({
          server,
          kind: 'site',
          id,
          name,
          title: readableName(domain),
          seenAt: ofSites?.checkedAt ?? null,
        });
    }
    for (const { id, name } of ofDatabases?.items ?? []) {
      if (isSought(name))
        matches.push({
          server,
          kind: 'database',
          id,
          name,
          title: name,
          seenAt: ofDatabases?.checkedAt ?? null,
        });
    }
  }
  const rank = ({ title }: FleetMatch) => Number(title.length !== sought.length);
  return matches.sort((one, other) => rank(one) - rank(other));
}
