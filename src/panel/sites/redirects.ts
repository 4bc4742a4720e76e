import { z } from 'zod';

import { msg } from '../../locales';
import { isOlderThan } from '../client/edition';
import { FieldError } from '../client/errors';
import { flag, numeric, optionalText, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { checkSite } from './check';
import { readBindings } from './domains';
import { makesLoop, type Routing } from './redirectLoops';
import { readableSource, splitAddress, type Redirect } from './redirectRules';
import type { Setting, Write } from './setting';
import { requireRunning, searchSites, writeSite, type SiteRef } from './sites';
import { directivesIn, prepareVhostEdit, readVhost, withMarker } from './vhost';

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

export const listRedirects = async (panel: Panel, site: SiteRef) =>
  (await panel.read('/site?action=GetRedirectList', { sitename: site.name }, z.array(redirectRow))).flat();

/** Without this line in the site's config, its redirects are listed and do nothing. */
export const includesRedirects = (vhost: string) =>
  directivesIn(vhost, 'include').some(({ value }) => value.includes('/redirect/'));

/** With the last redirect, the panel deletes all from its marker to its include, so the two go side by side first. */
const withIncludeAtMarker = (vhost: string) =>
  vhost.replace(
    /(#SSL-END.*\n)([^]*\n)(.*\/redirect\/.*\*\.conf;.*\n)/,
    (whole, marker: string, between: string, include: string) =>
      /^(\s*#(?!include).*)?\s*$/.test(between) ? whole : marker + include + between,
  );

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
  const [[own, ...others], restoreMarker] = await Promise.all([
    readRoutings(panel, site, redirect.target),
    prepareVhostEdit(panel, site, withMarker(MARKER)),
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
  return ((job) => restoreMarker(job).then(() => writeSite(panel, 'CreateRedirect', params))) as Write;
}

export async function prepareRemoval(panel: Panel, site: SiteRef, { name }: Redirect): Promise<Write> {
  const keepOwnLines = await prepareVhostEdit(panel, site, withIncludeAtMarker);
  return (job) =>
    keepOwnLines(job).then(() =>
      writeSite(panel, 'DeleteRedirect', { sitename: site.name, redirectname: name }),
    );
}

/** The site's own program can redirect too, as WordPress does to its one address, and only a visit shows that. */
export async function findRedirectHarm(panel: Panel, { site }: { site: SiteRef }) {
  const [vhost, { answer }] = await Promise.all([readVhost(panel, site), checkSite(panel, site)]);
  if (!includesRedirects(vhost)) return msg('sites.redirects.notApplied');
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
  findHarm: findRedirectHarm,
};
