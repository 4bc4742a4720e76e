import type { AccessRequest, LogEntry } from './entry';

export const statusClasses = ['all', '4xx', '5xx'] as const;

export interface RequestFilter {
  statusClass: (typeof statusClasses)[number];
  /** A connecting or a forwarded one. */
  address?: string;
  /** Without its query. */
  path?: string;
}

export const allRequests: RequestFilter = { statusClass: 'all' };

/** Fewer refused requests than this are a person mistyping. */
const MANY_REQUESTS = 20;

const pageOf = ({ path }: AccessRequest) => path.replace(/\?.*/s, '');

export const isNarrowing = ({ statusClass, address, path }: RequestFilter) =>
  statusClass !== 'all' || address !== undefined || path !== undefined;

export function filterRequests(entries: LogEntry[], filter: RequestFilter) {
  if (!isNarrowing(filter)) return entries;
  const { statusClass, address, path } = filter;
  return entries.filter(
    ({ request }) =>
      request &&
      (statusClass === 'all' || statusClass === `${Math.floor(request.status / 100)}xx`) &&
      (address === undefined || address === request.address || address === request.forwardedFor) &&
      (path === undefined || path === pageOf(request)),
  );
}

/** Largest first. */
function groupedBy(requests: AccessRequest[], keyOf: (request: AccessRequest) => string | undefined) {
  const groups = new Map<string, AccessRequest[]>();
  for (const request of requests) {
    const key = keyOf(request);
    if (key && !groups.get(key)?.push(request)) groups.set(key, [request]);
  }
  return [...groups].map(([key, members]) => ({ key, members })).sort(bySize);
}

const bySize = (one: { members: unknown[] }, other: { members: unknown[] }) =>
  other.members.length - one.members.length;

/** The busiest addresses and paths. A forwarded request counts for its proxy and for the visitor that it names. */
export function summariseTraffic(entries: LogEntry[], most: number) {
  const requests = entries.flatMap(({ request }) => request ?? []);
  const times = entries.flatMap(({ time }) => time ?? []);
  const connecting = groupedBy(requests, ({ address }) => address).slice(0, most);
  const forwarded = groupedBy(requests, ({ forwardedFor }) => forwardedFor).slice(0, most);

  const addresses = [...connecting, ...forwarded]
    .sort(bySize)
    .slice(0, most)
    .map((group) => {
      const { key: address, members } = group;
      // A failed login often answers 200 with its form again.
      const attempts = members.filter(
        ({ status, method }) => Math.floor(status / 100) === 4 || method === 'POST',
      );
      return {
        address,
        count: members.length,
        path: groupedBy(members, pageOf)[0]?.key ?? '',
        isForwarded: forwarded.includes(group),
        forwards: connecting.includes(group) && members.some(({ forwardedFor }) => forwardedFor),
        isSuspect: attempts.length >= Math.max(MANY_REQUESTS, 0.8 * members.length),
      };
    });
  const paths = groupedBy(requests, pageOf)
    .slice(0, most)
    .map(({ key, members }) => ({ path: key, count: members.length }));
  return { addresses, paths, since: times.length > 0 ? Math.min(...times) : null };
}
