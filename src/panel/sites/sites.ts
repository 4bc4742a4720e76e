import { DateTime } from 'luxon';
import { z } from 'zod';

import { msg } from '../../locales';
import { PanelError } from '../client/errors';
import { escapedText, numeric, optionalText, text } from '../client/fields';
import type { Params } from '../client/http';
import type { Panel } from '../client/panel';
import { tidy } from '../client/rules';
import { readTablePage, readWholeTable, type Page } from '../client/table';
import { parseDomain, readableName } from './domainNames';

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
    backup_count: numeric.catch(0),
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
    backupCount: row.backup_count,
    certificate: row.ssl,
    /** Set for a Node, proxy or html project, on which the site calls report success and do nothing. */
    projectType: ['PHP', 'WP'].includes(row.project_type) ? null : row.project_type,
  }));

export type Site = z.infer<typeof siteRow>;
export type Certificate = NonNullable<Site['certificate']>;

/** The panel matches only the first word of a search, and never finds a name by a word that holds `_`. */
function searchWord(typed: string) {
  const domain = parseDomain(typed);
  const words = ('name' in domain ? domain.name : tidy(typed)).split(/[^\p{L}\p{N}.-]+/u);
  return words.reduce((longest, word) => (word.length > longest.length ? word : longest));
}

const sitesTable = (search = '') => ({ table: 'sites', type: -1, search: searchWord(search) });

export async function listSites(panel: Panel, search: string, page: number): Promise<Page<Site>> {
  const params = sitesTable(search);
  // Given no word, the panel would list every site.
  return search && !params.search
    ? { rows: [], total: 0, hasMore: false }
    : readTablePage(panel, params, siteRow, page);
}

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

/** Most of these test and reload the web server before they answer, which is slow with many sites. */
export const writeSite = (panel: Panel, action: string, params: Params) =>
  panel.write(`/site?action=${action}`, params, { timeoutMs: 60_000 });
