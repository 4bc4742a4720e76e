import { domainToASCII } from 'node:url';

import type { Handler } from '../area';
import { orCrash, PanelCrash } from '../core/call';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { bindInApache, unbindInApache } from './apache';
import { bindDomain, domainsOf, domainsOfSite, type Site, sitesOf } from './state';
import { refusalIfBroken } from './vhost';

const REFUSED_PORTS = [21, 25, 443, 888, 8080, 8443, 8888];

export function splitDomain(text: string) {
  const [name = '', port = '80'] = text.trim().toLowerCase().split(':');
  return { name: domainToASCII(name) || name, port: Number(port) };
}

export const isWellFormed = (name: string) => /^([\w*-]+\.)+[\w-]+$/.test(name);

export const refusalOfPort = (machine: Machine, port: number) =>
  REFUSED_PORTS.includes(port) || !(port >= 1 && port <= 65535)
    ? failure(machine.say('Port range is incorrect! should be between 100-65535', '端口范围不合法'))
    : undefined;

export function tryToBind(machine: Machine, site: Site, text: string) {
  const { name, port } = splitDomain(text);
  if (!isWellFormed(name)) return failure(machine.say('Format of domain is invalid!', '域名格式不正确'));
  const bound = domainsOf(machine).all.find(
    (row) => row.name === name && (row.port === port || row.pid === site.id),
  );
  const owner = bound && sitesOf(machine).get(bound.pid)?.name;
  if (owner) {
    return failure(
      machine.say(
        `The specified domain name has been bound by the website [${owner}]`,
        `指定域名[${name}]已被网站[${owner}]绑定过了`,
      ),
    );
  }
  const refusal = refusalOfPort(machine, port);
  if (refusal) return refusal;
  bindDomain(machine, site, name, port);
  bindInApache(machine, site, name, port);
  return success(machine.say('Successfully added site!', '添加成功'));
}

const addDomains: Handler = (call, machine) => {
  const site = orCrash(sitesOf(machine).get(call.need('id')));
  const texts = call.need('domain').split(',');
  if (machine.isBaota) {
    return {
      domains: texts.map((text) => ({ name: splitDomain(text).name, ...tryToBind(machine, site, text) })),
    };
  }
  // aaPanel stops at the first bad one, and keeps those before it.
  return texts.reduce((last, text) => (last.status ? tryToBind(machine, site, text) : last), success(''));
};

const removeDomain: Handler = (call, machine) => {
  const refuse = (english: string, chinese: string) =>
    machine.edition === 'aapanel-8.10'
      ? { status: -1, message: { result: english } }
      : failure(machine.say(english, chinese));
  const bound = domainsOfSite(machine, call.need('id'));
  const domain = bound.find(
    ({ name, port }) => name === call.need('domain') && port === Number(call.need('port')),
  );

  if (!domain && machine.edition === 'aapanel-6.8') throw new PanelCrash();
  if (!domain) return refuse('Domain record not found', '未查询到指定域名，无法删除');
  if (bound.length === 1) return refuse('Last domain cannot be deleted!', '最后一个域名不能删除!');
  domainsOf(machine).remove(domain.id);
  unbindInApache(machine, call.need('webname'), domain.name, domain.port);
  return success(machine.say('Successfully deleted', '删除成功'));
};

export const domainRoutes: Record<string, Handler> = {
  '/site?action=AddDomain': (call, machine) => refusalIfBroken(machine) || addDomains(call, machine),
  '/site?action=DelDomain': removeDomain,
};
