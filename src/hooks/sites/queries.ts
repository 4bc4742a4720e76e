import type { Panel } from '../../panel/client/panel';
import { listSiteBackups } from '../../panel/sites/backups';
import { countRuleLines, findConfigFile, findRewriteFiles } from '../../panel/sites/configFiles';
import { readNewSite } from '../../panel/sites/create';
import { listDomains } from '../../panel/sites/domains';
import { listLogins } from '../../panel/sites/links';
import { loginKinds } from '../../panel/sites/newSite';
import { listPhpVersions } from '../../panel/sites/php';
import { listHiddenProjects } from '../../panel/sites/projects';
import { listProxies } from '../../panel/sites/proxies';
import { planRemoval } from '../../panel/sites/remove';
import { readDocuments } from '../../panel/sites/settings';
import { listAllSites, listSites, readSite, type Site } from '../../panel/sites/sites';
import { knownSetup } from '../../panel/system/setup';
import type { AnyQuery } from '../panel/queries';

export const sitesKey = ['sites'];

/** Starts the key of every read that holds rows of the site list. */
export const siteRowsKey = [...sitesKey, 'rows'];

export const sitePagesQuery = (search: string) => ({
  key: [...siteRowsKey, 'pages', search],
  readPage: (panel: Panel, page: number) => listSites(panel, search, page),
});

export const allSitesQuery = { key: [...siteRowsKey, 'all'], read: listAllSites };

export const siteQuery = (site: Site) => ({
  key: [...siteRowsKey, site.id],
  read: (panel: Panel) => readSite(panel, site),
});

export const newSiteQuery = (domains: string) => ({
  key: [...siteRowsKey, 'new', domains],
  read: (panel: Panel) => readNewSite(panel, domains),
});

export const hiddenProjectsQuery = {
  key: [...sitesKey, 'projects'],
  read: (panel: Panel) => listHiddenProjects(panel.background),
};

export const phpVersionsQuery = { key: [...sitesKey, 'php'], read: listPhpVersions };

export const setupQuery = { key: [...sitesKey, 'setup'], read: knownSetup };

export const loginNamesQuery = {
  key: [...sitesKey, 'login-names'],
  async read(panel: Panel) {
    const logins = await Promise.all(loginKinds.map((kind) => listLogins(panel, kind)));
    return logins.flat().map(({ name }) => name);
  },
};

export const sitePartKey = (id: number, part: string) => [...sitesKey, id, part];

const partOfSite =
  <Data>(part: string, read: (panel: Panel, site: Site) => Promise<Data>) =>
  (site: Site) => ({ key: sitePartKey(site.id, part), read: (panel: Panel) => read(panel, site) });

export const domainsQuery = partOfSite('domains', listDomains);
export const documentsQuery = partOfSite('documents', readDocuments);
export const proxiesQuery = partOfSite('proxies', listProxies);
export const configFileQuery = partOfSite('config', findConfigFile);
export const siteBackupsQuery = partOfSite('backups', listSiteBackups);
export const removalQuery = partOfSite('removal', planRemoval);

export const rewriteQuery = partOfSite('rewrite', async (panel, site) => {
  const files = await findRewriteFiles(panel, site);
  return { files, lines: await countRuleLines(panel, files.path) };
});

export const firstSiteReads = (): AnyQuery[] => [sitePagesQuery('')];
