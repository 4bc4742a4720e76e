import { z } from 'zod';

import { msg } from '../../locales';
import { isOlderThan } from '../client/edition';
import { FieldError } from '../client/errors';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { editApache, editApacheFile, includesRules, runsApache, withoutRules, withRules } from './apache';
import { checkSite } from './check';
import { ruleFolder } from './configFiles';
import { readBindings } from './domains';
import { makesLoop, type Routing } from './redirectLoops';
import { readableSource, splitAddress, type Redirect } from './redirectRules';
import { inOrder, type Setting, type Write } from './setting';
import { requireRunning, searchSites, writeSite, type SiteRef } from './sites';
import { directivesIn, prepareVhostEdit, readVhosts, withMarker, type Vhosts } from './vhost';

const MARKER = '#SSL-END';

const redirectRow = z
  .object({
    redirectname: text,
    domainorpath: optionalText,
    redirectdomain: z.array(text).catch([]),
    redirectpath: optionalText,
    tourl: optionalText,
    redirecttype: numeric.catch(301),
    holdpath: flag.catch(false),
    type: flag.catch(true),
    errorpage: flag.catch(false),
  })
  .transform((row): Redirect[] => {
    const isOfDomain = row.domainorpath === 'domain';
    const redirect = {
      name: row.redirectname,
      domains: isOfDomain ? row.redirectdomain : [],
      path: isOfDomain ? '' : row.redirectpath,
      target: row.tourl,
      status: row.redirecttype,
      keepsPath: row.holdpath,
      isOn: row.type,
    };
    // The panel keeps the target of its 404 page in the same list.
    return row.errorpage ? [] : [redirect];
  });

const readRows = (panel: Panel, site: SiteRef) =>
  panel.read('/site?action=GetRedirectList', { sitename: site.name }, z.array(redirectRow));

export const listRedirects = async (panel: Panel, site: SiteRef) => (await readRows(panel, site)).flat();

/** Without an include in the site's config, its redirects are listed and do nothing. */
export const includesRedirects = ({ webServer, nginx, live }: Vhosts) =>
  webServer === 'apache'
    ? includesRules(live, 'redirect')
    : directivesIn(nginx, 'include').some(({ value }) => value.includes('/redirect/'));

/** With the last redirect, the panel deletes all from its marker to its include, so the two go side by side first. */
const withIncludeAtMarker = (vhost: string) =>
  vhost.replace(
    /(#SSL-END.*\n)([^]*\n)(.*\/redirect\/.*\*\.conf;.*\n)/,
    (whole, marker: string, between: string, include: string) =>
      /^(\s*#(?!include).*)?\s*$/.test(between) ? whole : marker + include + between,
  );

/** In the panel's rule, Apache takes a target's `%2` for a variable, encodes its `%` and `#`, and misses a domain with a port. */
function mendedForApache(rule: string, { domains, target, keepsPath }: Redirect) {
  const onAnyPort = rule.replaceAll('%{HTTP_HOST}', '%{SERVER_NAME}');
  if (!/[%#]/.test(target)) return onAnyPort;
  const literal = target.replaceAll('%', '\\%');
  if (!keepsPath) return onAnyPort.replaceAll(` ${target} [`, () => ` ${literal} [NE,`);
  if (domains.length === 0) return rule;
  // With NE, the visitor's path has to come from the request line, where it is still encoded.
  const encodedPath = String.raw`RewriteCond %{THE_REQUEST} \s(/[^?\s]*)`;
  return onAnyPort.replaceAll(
    `RewriteRule ^(.*) ${target}$1 [`,
    () => `${encodedPath}\n\t\tRewriteRule ^ ${literal}%1 [NE,`,
  );
}

/** This site's routing, and that of the site on this server that the target belongs to. */
async function readRoutings(panel: Panel, site: SiteRef, target: string): Promise<[Routing, ...Routing[]]> {
  const [bindings, redirects] = await Promise.all([readBindings(panel), listRedirects(panel, site)]);
  const hostsOf = (id: number) => bindings.filter(({ pid }) => pid === id).map(({ name }) => name);
  const { host } = splitAddress(target);
  const ownerId = bindings.find(({ name, pid }) => name === host && pid !== site.id)?.pid;
  const owner = ownerId && (await searchSites(panel, host)).find(({ id }) => id === ownerId);
  const others = owner ? [{ hosts: hostsOf(owner.id), redirects: await listRedirects(panel, owner) }] : [];
  return [{ hosts: hostsOf(site.id), redirects }, ...others];
}

const sourcesOf = ({ domains, path }: Redirect) =>
  (path ? [path] : domains).map((one) => one.replace(/\$$/, ''));

/** `replaced` are the redirects that will have been removed by the time that this one is sent. */
export async function prepareAddition(
  panel: Panel,
  site: SiteRef,
  redirect: Redirect,
  replaced: Redirect[] = [],
) {
  const [[own, ...others], restoreMarker, hash] = await Promise.all([
    readRoutings(panel, site, redirect.target),
    prepareVhostEdit(panel, site, withMarker(MARKER)),
    panel.md5(redirect.name),
    requireRunning(panel, site),
  ]);
  const staying = own.redirects.filter(({ name }) => !replaced.some((gone) => gone.name === name));
  if (staying.flatMap(sourcesOf).some((source) => sourcesOf(redirect).includes(source))) {
    throw new FieldError('from', msg('sites.redirects.taken', { from: readableSource(redirect) }));
  }
  if (redirect.isOn && makesLoop([{ ...own, redirects: staying }, ...others], redirect)) {
    throw new FieldError('to', msg('sites.redirects.loop'));
  }

  const dropsLastSlash = panel.edition.family === 'baota' && !isOlderThan(panel.edition, '11.7');
  const params = {
    sitename: site.name,
    redirectname: redirect.name,
    domainorpath: redirect.path ? 'path' : 'domain',
    redirectdomain: JSON.stringify(redirect.domains),
    redirectpath: redirect.path,
    tourl: dropsLastSlash ? redirect.target.replace(/\/$/, '//') : redirect.target,
    redirecttype: redirect.status,
    holdpath: Number(redirect.keepsPath),
    type: Number(redirect.isOn),
  };
  const apacheRule = `${ruleFolder(site, 'redirect', 'apache')}/${hash}_${site.name}.conf`;
  return inOrder(
    restoreMarker,
    () => writeSite(panel, 'CreateRedirect', params),
    (job) => editApacheFile(panel, apacheRule, (rule) => mendedForApache(rule, redirect), job),
    (job) => editApache(panel, site, withRules(site, 'redirect'), job),
  );
}

export async function prepareRemoval(panel: Panel, site: SiteRef, { name }: Redirect): Promise<Write> {
  const keepOwnLines = await prepareVhostEdit(panel, site, withIncludeAtMarker);
  return async (job) => {
    await keepOwnLines(job);
    const isLast = (await runsApache(panel)) && (await readRows(panel, site)).length === 1;
    if (isLast) await editApache(panel, site, withoutRules('redirect'), job);
    await writeSite(panel, 'DeleteRedirect', { sitename: site.name, redirectname: name });
  };
}

/** The site's own program can redirect too, as WordPress does to its one address, and only a visit shows that. */
export async function findRedirectHarm(panel: Panel, site: SiteRef, target: string) {
  const [vhosts, { answer }] = await Promise.all([readVhosts(panel, site), checkSite(panel, site, target)]);
  if (!includesRedirects(vhosts)) return msg('sites.redirects.notApplied');
  return 'failure' in answer && answer.failure === 'loop' ? msg('sites.redirects.loopsWithSite') : undefined;
}

/** Whether the site has this redirect. */
export const redirectSetting: Setting<{ site: SiteRef; redirect: Redirect }, boolean> = {
  rule: z.boolean(),
  read: async (panel, { site, redirect }) =>
    (await listRedirects(panel, site)).some(({ name }) => name === redirect.name),
  prepare: (panel, { site, redirect }, isWanted) =>
    isWanted ? prepareAddition(panel, site, redirect) : prepareRemoval(panel, site, redirect),
  isRemoval: (isWanted) => !isWanted,
  findHarm: (panel, { site, redirect }) => findRedirectHarm(panel, site, redirect.target),
};
