import { type Handler, table } from '../area';
import type { Call } from '../core/call';
import { v2 } from '../core/replies';
import { perEdition } from '../editions';
import type { Machine } from '../machine/machine';
import { matchesSearch } from '../tables/search';
import { domainsOf, domainsOfSite, type Site, sitesOf } from './state';
import { readSetting } from './vhost';

function isListed({ project_type: type }: Site, call: Call, machine: Machine) {
  return machine.isBaota || type === ((call.isV2 && call.get('project_type')) || 'PHP');
}

function sslOf({ certificate }: Site, machine: Machine) {
  if (!certificate) return -1;
  const { issuer, dns, daysLeft } = certificate;
  const end = machine.now().plus({ days: daysLeft + 1 });
  return {
    issuer,
    ...(machine.isBaota && { issuer_O: issuer }),
    notAfter: end.toISODate(),
    notBefore: end.minus({ days: 90 }).toISODate(),
    dns,
    subject: dns[0],
    endtime: daysLeft,
  };
}

export const sitesTable = table({
  rows: (machine) => sitesOf(machine).all,
  filter(call, machine) {
    const bound = domainsOf(machine).all.filter(({ name }) => matchesSearch(call, name));
    const foundByDomain = new Set(bound.map(({ pid }) => pid));
    return (site) =>
      isListed(site, call, machine) &&
      (foundByDomain.has(site.id) || matchesSearch(call, site.name, site.ps));
  },
  present(site, machine) {
    const php = readSetting(machine, site.name, 'php') ?? '00';
    return {
      ...site,
      certificate: undefined,
      notedRunPath: undefined,
      backup_count: machine.backups.all.filter(({ type, pid }) => type === 0 && pid === site.id).length,
      domain: domainsOfSite(machine, site.id).length,
      ssl: sslOf(site, machine),
      php_version: php === '00' ? machine.say('Static', '静态') : [...php].join('.'),
    };
  },
  answerMs: perEdition(74, 176, 39),
});

export const projectRoutes: Record<string, Handler> = {
  '/v2/site?action=get_site_list': v2((_call, machine) =>
    sitesOf(machine).all.map(({ id, name }) => ({ id, name })),
  ),
};

export const domainTable = table({
  rows: (machine) => domainsOf(machine).all,
  filter(call) {
    const search = call.get('search');
    return ({ pid, name }) => !search || String(pid) === search || name === search;
  },
});
