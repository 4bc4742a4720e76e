import { z } from 'zod';

import { msg, t, verbatim } from '../../locales';
import { hasCode, nullIfAbsent, PanelError } from '../client/errors';
import { numeric, text } from '../client/fields';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { plainText } from '../client/text';
import { writeAndVerify } from '../client/writeAndVerify';
import {
  formatDomain,
  HTTP_PORT,
  isSameDomain,
  readableDomain,
  readableName,
  type Domain,
} from './domainNames';
import { refuseBusyPorts } from './ports';
import { domainListRule, domainsIn } from './rules';
import { searchSites, writeSite, type Site } from './sites';

const domainRows = z.array(z.object({ id: numeric, pid: numeric, name: text, port: numeric }));

export const readBindings = (panel: Panel, siteId?: number) =>
  panel.read('/data?action=getData', { table: 'domain', list: 'True', search: siteId ?? '' }, domainRows);

/** The one that the site is named after comes first, then the oldest. */
export async function listDomains(panel: Panel, site: Site): Promise<Domain[]> {
  const rank = ({ id, name }: { id: number; name: string }) => (readableName(name) === site.label ? 0 : id);
  const rows = await readBindings(panel, site.id);
  return rows.sort((a, b) => rank(a) - rank(b)).map(({ name, port }) => ({ name, port }));
}

export const domainsMissing = (wanted: Domain[], bound: Domain[]) =>
  wanted.filter((domain) => !bound.some((other) => isSameDomain(domain, other)));

/** The panel would drop such a domain without a word, or stop halfway through the list. */
export async function refuseTakenDomains(panel: Panel, wanted: Domain[]) {
  const bindings = (await readBindings(panel).catch(nullIfAbsent)) ?? [];
  const served = new Set([HTTP_PORT, ...bindings.map(({ port }) => port)]);
  const newPorts = wanted.map(({ port }) => port).filter((port) => !served.has(port));
  await refuseBusyPorts(panel, newPorts);

  const taken = bindings.find((binding) => wanted.some((domain) => isSameDomain(domain, binding)));
  const owner = taken && (await searchSites(panel, taken.name)).find(({ id }) => id === taken.pid);
  if (!taken || !owner) return;
  throw new PanelError(
    'invalid',
    msg('sites.domains.taken', { domain: readableDomain(taken), site: owner.label }),
  );
}

/** BaoTa answers for each domain, under no status of its own. */
const refusalsInReply = z
  .object({ domains: z.array(z.object({ status: z.boolean(), msg: z.string() })) })
  .transform(({ domains }) => domains.filter(({ status }) => !status).map(({ msg }) => plainText(msg)))
  .catch([]);

export async function addDomains(panel: Panel, site: Site, typed: string) {
  const wanted = domainsIn(parseOrThrow(domainListRule, typed));
  const readMissing = async () => domainsMissing(wanted, await listDomains(panel, site));

  // Leaving out those that it has lets the same list be sent again after a failure halfway.
  let missing = await readMissing();
  if (missing.length === 0) throw new PanelError('invalid', msg('sites.domains.alreadyThere'));
  await refuseTakenDomains(panel, missing);

  const params = { id: site.id, webname: site.name, domain: missing.map(formatDomain).join(',') };
  let reasons: string[] = [];
  try {
    return await writeAndVerify({
      send: async () => (reasons = refusalsInReply.parse(await writeSite(panel, 'AddDomain', params))),
      readBack: async () => (missing = await readMissing()).length === 0,
    });
  } catch (error) {
    if (!hasCode(error, 'no-effect')) throw error;
    const notAdded = t('sites.domains.notAdded', { domains: missing.map(readableDomain).join(', ') });
    throw new PanelError('no-effect', verbatim([notAdded, ...reasons].join('\n')));
  }
}

export const removeDomain = (panel: Panel, site: Site, domain: Domain) =>
  writeAndVerify({
    send: () =>
      writeSite(panel, 'DelDomain', {
        id: site.id,
        webname: site.name,
        domain: domain.name,
        port: domain.port,
      }),
    readBack: async () => !(await listDomains(panel, site)).some((other) => isSameDomain(domain, other)),
  });

export function isCovered({ certificate }: Site, { name }: Domain) {
  const wildcard = name.replace(/^[^.]+/, '*');
  return certificate?.names.some((covered) => covered === name || covered === wildcard) ?? false;
}

/** Where a browser finds the site under this domain. */
export function addressOf(site: Site, domain: Domain) {
  const name = encodeURIComponent(domain.name);
  return isCovered(site, domain) ? `https://${name}/` : `http://${formatDomain({ ...domain, name })}/`;
}
