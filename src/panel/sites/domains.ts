import { z } from 'zod';

import { msg, verbatim } from '../../locales';
import { FieldError, hasCode, nullIfAbsent, PanelError } from '../client/errors';
import { numeric, text } from '../client/fields';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { plainText } from '../client/text';
import type { Changed } from '../client/writeAndVerify';
import { editApache, runsApache, withHostLast, withSettingsOn } from './apache';
import {
  formatDomain,
  HTTP_PORT,
  isSameDomain,
  readableDomain,
  readableName,
  type Domain,
} from './domainNames';
import { testBeforeWriting, writeLive } from './live';
import { updateCover } from './passwordCover';
import { refuseBusyPorts } from './ports';
import { domainListRule, domainsIn } from './rules';
import type { Setting } from './setting';
import { requireSite, searchSites, writeSite, type Site, type SiteRef } from './sites';

const domainRows = z.array(z.object({ id: numeric, pid: numeric, name: text, port: numeric }));

export const readBindings = (panel: Panel, siteId?: number) =>
  panel.read('/data?action=getData', { table: 'domain', list: 'True', search: siteId ?? '' }, domainRows);

/** The one that the site is named after comes first, then the oldest. */
export async function listDomains(panel: Panel, site: SiteRef): Promise<Domain[]> {
  const rank = ({ id, name }: { id: number; name: string }) => (readableName(name) === site.label ? 0 : id);
  const rows = await readBindings(panel, site.id);
  return rows.sort((a, b) => rank(a) - rank(b)).map(({ name, port }) => ({ name, port }));
}

export const domainsMissing = (wanted: Domain[], bound: Domain[]) =>
  wanted.filter((domain) => !bound.some((other) => isSameDomain(domain, other)));

/** Why each of these cannot be had, where it cannot. The panel would drop it without a word, or stop halfway. */
async function findTaken(panel: Panel, wanted: Domain[]) {
  const bindings = (await readBindings(panel).catch(nullIfAbsent)) ?? [];
  const served = new Set([HTTP_PORT, ...bindings.map(({ port }) => port)]);
  const newPorts = wanted.map(({ port }) => port).filter((port) => !served.has(port));
  await refuseBusyPorts(panel, newPorts);

  const clashes = bindings.filter((binding) => wanted.some((domain) => isSameDomain(domain, binding)));
  const taken = clashes.map(async (domain) => {
    const owner = (await searchSites(panel, domain.name)).find(({ id }) => id === domain.pid);
    const words = owner && { domain: readableDomain(domain), site: owner.label };
    return words ? [{ ...domain, reason: msg('sites.domains.taken', words) }] : [];
  });
  return (await Promise.all(taken)).flat();
}

export async function refuseTakenDomains(panel: Panel, wanted: Domain[]) {
  const [taken] = await findTaken(panel, wanted);
  if (taken) throw new FieldError('domains', taken.reason);
}

/** BaoTa answers for each domain, under no status of its own. */
const refusalsInReply = z
  .object({ domains: z.array(z.object({ status: z.boolean(), msg: z.string() })) })
  .transform(({ domains }) => domains.filter(({ status }) => !status).map(({ msg }) => plainText(msg)))
  .catch([]);

export async function sendDomains(panel: Panel, site: SiteRef, domains: Domain[]) {
  const params = { id: site.id, webname: site.name, domain: domains.map(formatDomain).join(',') };
  const refusals = refusalsInReply.parse(await writeSite(panel, 'AddDomain', params));
  if (refusals.length > 0) throw new PanelError('rejected', verbatim(refusals.join('\n')));
}

async function bindDomains(panel: Panel, site: SiteRef, domains: Domain[], job: Job) {
  if (!(await runsApache(panel))) return sendDomains(panel, site, domains);
  const oldPorts = (await listDomains(panel, site)).map(({ port }) => port);
  const newPorts = domains.map(({ port }) => port).filter((port) => !oldPorts.includes(port));
  // Also after a refusal, which leaves the domains before it in place.
  await sendDomains(panel, site, domains).finally(async () => {
    if (newPorts.length === 0) return;
    await updateCover(panel, site, job);
    await editApache(panel, site, withSettingsOn(site, newPorts), job);
  });
}

async function sendRemoval(panel: Panel, site: SiteRef, domain: Domain, job: Job) {
  await editApache(panel, site, withHostLast(domain), job);
  await writeSite(panel, 'DelDomain', {
    id: site.id,
    webname: site.name,
    domain: domain.name,
    port: domain.port,
  });
}

export interface DomainsAdded extends Changed {
  added: Domain[];
}

/** Adds those that can be added, and warns of each of the others. */
export async function addDomains(
  panel: Panel,
  site: SiteRef,
  typed: string,
  job: Job,
): Promise<DomainsAdded> {
  const wanted = domainsIn(parseOrThrow(domainListRule, typed));
  const [bound, clashes, config] = await Promise.all([
    listDomains(panel, site),
    findTaken(panel, wanted),
    testBeforeWriting(panel),
  ]);
  const taken = clashes.filter(({ pid }) => pid !== site.id);
  const warnings = taken.map(({ reason }) => reason);
  const free = domainsMissing(wanted, [...bound, ...taken]);
  if (free.length === 0) throw new FieldError('domains', warnings[0] ?? msg('sites.domains.alreadyThere'));

  let missing: Domain[] = [];
  const hasAddedSome = async () =>
    (missing = domainsMissing(free, await listDomains(panel, site))).length < free.length;
  const changed = await writeLive(panel, job, {
    config,
    // A refusal of one domain leaves those before it in place.
    send: () =>
      bindDomains(panel, site, free, job).catch(async (error: unknown) => {
        if (!hasCode(error, 'rejected') || !(await hasAddedSome())) throw error;
        warnings.push(error.reason);
      }),
    readBack: hasAddedSome,
    async takeBack() {
      for (const domain of domainsMissing(free, missing)) await sendRemoval(panel, site, domain, job);
    },
  });
  const left = [...taken, ...missing].map(readableDomain).join(', ');
  if (left) warnings.unshift(msg('sites.domains.notAdded', { domains: left }));
  return {
    ...changed,
    added: domainsMissing(free, missing),
    warnings: [...warnings, ...(changed.warnings ?? [])],
  };
}

/** Whether the site has this domain. */
export const domainSetting: Setting<{ site: SiteRef; domain: Domain }, boolean> = {
  rule: z.boolean(),
  read: async (panel, { site, domain }) =>
    (await listDomains(panel, site)).some((one) => isSameDomain(domain, one)),
  async prepare(panel, { site, domain }, isWanted) {
    if (!isWanted) return (job) => sendRemoval(panel, site, domain, job);
    await Promise.all([requireSite(panel, site), refuseTakenDomains(panel, [domain])]);
    return (job) => bindDomains(panel, site, [domain], job);
  },
  isRemoval: (isWanted) => !isWanted,
};

export function isCovered({ certificate }: Site, { name }: Domain) {
  const wildcard = name.replace(/^[^.]+/, '*');
  return certificate?.names.some((covered) => covered === name || covered === wildcard) ?? false;
}

/** Where a browser finds the site under this domain. */
export function addressOf(site: Site, domain: Domain) {
  const name = encodeURIComponent(domain.name);
  return isCovered(site, domain) ? `https://${name}/` : `http://${formatDomain({ ...domain, name })}/`;
}
