import { DateTime } from 'luxon';
import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { escapedText, numeric, optionalText, text } from '../client/fields';
import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { readTablePage, readWholeTable } from '../client/table';
import { readableName } from './domainNames';

/** The panel's version code for a site without PHP. */
export const STATIC = '00';

const certificate = z
  .object({
    issuer: optionalText,
    issuer_O: optionalText,
    dns: z.array(text).catch([]),
    notAfter: optionalText,
    endtime: numeric,
  })
  .transform((ssl) => ({
    issuer: ssl.issuer_O || ssl.issuer,
    names: ssl.dns,
    endsOn: ssl.notAfter,
    daysLeft: ssl.endtime,
  }));

/** The list spells `82` as `8.2`, and translates its words for no PHP and for a PHP of the user's own. */
function phpCodeOf(listed: string) {
  if (/^\d\.\d+$/.test(listed)) return listed.replace('.', '');
  return /^(other|其[它他])$/i.test(listed) ? 'other' : STATIC;
}

export const isDate = (day: string) => /^\d{4}-\d\d-\d\d$/.test(day) && DateTime.fromISO(day).isValid;

export const siteRow = z
  .object({
    id: numeric,
    name: text,
    rname: escapedText,
    path: text,
    status: text,
    ps: escapedText,
    edate: optionalText,
    php_version: optionalText,
    project_type: text.catch('PHP'),
    domain: numeric.catch(1),
    ssl: certificate.nullable().catch(null),
  })
  .transform((row) => ({
    id: row.id,
    /** What the panel calls it in requests and file names, which is not always a domain of it. */
    name: row.name,
    label: readableName(row.rname || row.name),
    path: row.path,
    status: row.status === '0' ? ('stopped' as const) : ('running' as const),
    phpVersion: phpCodeOf(row.php_version),
    /** The last day on which it runs, as `2027-06-30`. */
    expiry: isDate(row.edate) ? row.edate : null,
    note: row.ps,
    domainCount: row.domain,
    certificate: row.ssl,
    /** Set for a Node, proxy or html project, on which the site calls report success and do nothing. */
    projectType: ['PHP', 'WP'].includes(row.project_type) ? null : row.project_type,
  }));

export type Site = z.infer<typeof siteRow>;

/** As much of a site as a change needs. Undo and checkpoints store it. */
export const siteRefSchema = z.object({
  id: z.number(),
  name: z.string(),
  label: z.string(),
  path: z.string(),
});
export type SiteRef = z.infer<typeof siteRefSchema>;
export const refOf = (site: SiteRef) => siteRefSchema.parse(site);

export type Certificate = NonNullable<Site['certificate']>;

/** The panel matches only the first word of a search, and never finds a name by a word that holds `_`. */
const searchWord = (typed: string) =>
  typed.split(/[^\p{L}\p{N}.-]+/u).reduce((longest, word) => (word.length > longest.length ? word : longest));

const sitesTable = (search = '') => ({ table: 'sites', type: -1, search: searchWord(search) });

export const listSitePage = (panel: Panel, word: string, page: number) =>
  readTablePage(panel, sitesTable(word), siteRow, page);

export const listAllSites = (panel: Panel) => readWholeTable(panel, sitesTable(), siteRow);

/** Every site with this in its name, its note or one of its domains. */
export const searchSites = (panel: Panel, name: string) => readWholeTable(panel, sitesTable(name), siteRow);

/** The site as it is now; null once it has been deleted. */
export async function readSite(panel: Panel, { id, name }: Pick<Site, 'id' | 'name'>) {
  // aaPanel 6.8 stores some international names unconverted, where their converted form finds nothing.
  const found = await searchSites(panel, name.replace(/[^\w.-]+/g, ' '));
  return found.find((site) => site.id === id) ?? null;
}

export async function requireSite(panel: Panel, site: Pick<Site, 'id' | 'name'>) {
  const found = await readSite(panel, site);
  if (!found) throw new PanelError('failed', msg('sites.gone'));
  return found;
}

/** A stopped site's includes are commented out: a new rule would go untested, and a new root would serve PHP source. */
export async function requireRunning(panel: Panel, site: SiteRef) {
  const found = await requireSite(panel, site);
  if (found.status !== 'running') throw new PanelError('invalid', msg('sites.needsRunning'));
  return found;
}

/** Most of these test and reload the web server before they answer, which is slow with many sites. */
export const writeSite = (panel: Panel, action: string, params: Params) =>
  panel.write(`/site?action=${action}`, params, { timeoutMs: 60_000 });
