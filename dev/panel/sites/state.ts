import { type Call, orCrash } from '../core/call';
import type { Machine } from '../machine/machine';
import { Rows } from '../machine/rows';
import { machineState } from '../machine/state';
import { writeVhost } from './vhost';

export interface Site {
  id: number;
  name: string;
  rname: string;
  path: string;
  status: '0' | '1';
  ps: string;
  addtime: string;
  edate: string;
  project_type: string;
  /** BaoTa's `php_run_path`. */
  notedRunPath?: string;
  certificate?: { issuer: string; dns: string[]; daysLeft: number };
}

interface Proxy {
  proxyname: string;
  sitename: string;
  proxydir: string;
  proxysite: string;
  todomain: string;
  type: number;
  advanced: number;
}

export interface Redirect {
  sitename: string;
  redirectname: string;
  tourl: string;
  redirectdomain: string[];
  redirectpath: string;
  redirecttype: string;
  type: number;
  domainorpath: string;
  holdpath: number;
}

export const sitesOf = machineState(() => new Rows<Site>());
export const domainsOf = machineState(
  () => new Rows<{ id: number; pid: number; name: string; port: number; addtime: string }>(),
);
export const proxiesOf = machineState(() => new Set<Proxy>());
export const redirectsOf = machineState(() => new Set<Redirect>());

export const siteOf = (call: Call, machine: Machine) => orCrash(sitesOf(machine).get(call.need('id')));

export const siteNamed = (machine: Machine, name: string) =>
  sitesOf(machine).all.find((site) => site.name === name);

export const domainsOfSite = (machine: Machine, id: number | string) =>
  domainsOf(machine).all.filter(({ pid }) => pid === Number(id));

export const proxiesOfSite = (machine: Machine, name: string) =>
  [...proxiesOf(machine)].filter(({ sitename }) => sitename === name);

export const redirectsOfSite = (machine: Machine, name: string) =>
  [...redirectsOf(machine)].filter(({ sitename }) => sitename === name);

export const bindDomain = (machine: Machine, site: Site, name: string, port = 80) =>
  domainsOf(machine).add({ pid: site.id, name, port, addtime: machine.localTime() });

type NewSite = Pick<Site, 'name'> & Partial<Omit<Site, 'id'>> & { php?: string; port?: number };

/** Makes the row, its first domain, its root and its web-server files. */
export function addSite(machine: Machine, { php = '83', port = 80, ...fields }: NewSite): Site {
  const site = sitesOf(machine).add({
    rname: fields.name,
    path: `/www/wwwroot/${fields.name}`,
    status: '1',
    ps: fields.name,
    addtime: machine.localTime(),
    edate: '0000-00-00',
    project_type: 'PHP',
    ...fields,
  });
  bindDomain(machine, site, site.rname.replace(/_\d+$/, ''), port);
  if (!machine.disk.exists(site.path)) machine.disk.makeFolder(site.path, { owner: 'www', group: 'www' });
  if (site.project_type === 'PHP') writeVhost(machine, { ...site, php, port });
  return site;
}

export const logSiteWork = (machine: Machine, english: string, chinese: string) =>
  machine.log(machine.say('Site manager', '网站管理'), machine.say(english, chinese));
