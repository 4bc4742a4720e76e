import type { Handler } from '../area';
import type { Call } from '../core/call';
import { failure, success } from '../core/replies';
import type { Machine } from '../machine/machine';
import { testNginx } from '../webServer/nginxTest';
import { addApacheRule, apacheRedirect, removeApacheRule } from './apache';
import { type Redirect, redirectsOf, redirectsOfSite, type Site } from './state';
import { configPath, editVhost, refusalIfBroken, ruleFolder, rulePath } from './vhost';

/** Where the site's rules send a visitor, if anywhere. As in nginx, each source is a regular expression. */
export function redirectFor(machine: Machine, site: Site, { hostname, pathname, search }: URL) {
  if (!/^\s*include .*\/redirect\//m.test(machine.disk.readText(configPath(site.name)) ?? '')) return null;
  for (const rule of redirectsOfSite(machine, site.name).filter(({ type }) => type === 1)) {
    const rest =
      rule.domainorpath === 'path'
        ? new RegExp(`^${rule.redirectpath}(.*)`).exec(decodeURI(pathname))?.[1]
        : rule.redirectdomain.find((source) => new RegExp(`^${source}`).test(hostname)) && pathname + search;
    if (rest !== undefined) return new URL(rule.tourl + (rule.holdpath ? rest : ''));
  }
  return null;
}

function nginxRule({ domainorpath, redirectdomain, redirectpath, redirecttype, tourl, holdpath }: Redirect) {
  if (domainorpath === 'path') {
    const flag = redirecttype === '301' ? 'permanent' : 'redirect';
    return `rewrite ^${redirectpath}(.*) ${tourl}${holdpath ? '$1' : ''} ${flag};\n`;
  }
  const answer = `return ${redirecttype} ${tourl}${holdpath ? '$request_uri' : ''};`;
  return redirectdomain.map((source) => `if ($host ~ '^${source}') { ${answer} }\n`).join('');
}

const redirectIn = (call: Call, machine: Machine): Redirect => ({
  sitename: call.need('sitename'),
  redirectname: call.need('redirectname'),
  tourl: machine.isBaota ? call.need('tourl').replace(/\/$/, '') : call.need('tourl'),
  redirectdomain: JSON.parse(call.need('redirectdomain')),
  redirectpath: call.need('redirectpath'),
  redirecttype: call.need('redirecttype'),
  type: Number(call.need('type')),
  domainorpath: call.need('domainorpath'),
  holdpath: Number(call.need('holdpath')),
});

export function addRedirect(machine: Machine, rule: Redirect) {
  const { sitename: name, redirectname } = rule;
  if (redirectsOfSite(machine, name).some((other) => other.redirectname === redirectname)) {
    return failure(machine.say('Specified redirect name already exists', '指定重定向名称已存在'));
  }
  redirectsOf(machine).add(rule);

  const before = machine.disk.readText(configPath(name)) ?? '';
  const include = `#SSL-END\n    #referenced redirect rule\n    include ${ruleFolder('redirect', name)}/*.conf;`;
  if (!before.includes('/redirect/')) editVhost(machine, name, (text) => text.replace('#SSL-END', include));
  if (rule.type === 1) machine.disk.write(rulePath('redirect', name, redirectname), nginxRule(rule));
  if (rule.type === 1) addApacheRule(machine, 'redirect', name, redirectname, apacheRedirect(rule));
  // Only the site's own file is put back, and the failure is not reported.
  if (testNginx(machine)) editVhost(machine, name, () => before);
  return success(machine.say('Successfully created file!', '创建成功'));
}

export const redirectRoutes: Record<string, Handler> = {
  '/site?action=GetRedirectList': (call, machine) => redirectsOfSite(machine, call.need('sitename')),

  '/site?action=CreateRedirect': (call, machine) =>
    refusalIfBroken(machine) ?? addRedirect(machine, redirectIn(call, machine)),

  '/site?action=DeleteRedirect'(call, machine) {
    const name = call.need('sitename');
    const rules = redirectsOfSite(machine, name);
    const rule = rules.find(({ redirectname }) => redirectname === call.need('redirectname'));
    if (!rule) return null;
    redirectsOf(machine).delete(rule);
    machine.disk.remove(rulePath('redirect', name, rule.redirectname));
    removeApacheRule(machine, 'redirect', name, rule.redirectname);
    // Whatever else stands between the marker and the include goes with it.
    const withoutInclude = (text: string) => text.replace(/#SSL-END[^]*\/redirect\/.*\*\.conf;/, '#SSL-END');
    if (rules.length === 1) editVhost(machine, name, withoutInclude);
    return success(machine.say('Successfully deleted', '删除成功'));
  },
};
