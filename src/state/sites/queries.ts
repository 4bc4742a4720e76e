import type { Panel } from '../../panel/client/panel';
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
import type { AnyQuery } from '../queries';
import { queryKeys } from '../queryKeys';

export const sitePagesQuery = (search: string) => ({
  key: [...queryKeys.siteRows, 'pages', search],
  readPage: (panel: Panel, page: number) => listSites(panel, search, page),
});

export const allSitesQuery = { key: [...queryKeys.siteRows, 'all'], read: listAllSites };

export const siteQuery = (site: Pick<Site, 'id' | 'name'>) => ({
  key: [...queryKeys.siteRows, site.id],
  read: (panel: Panel) => readSite(panel, site),
});

export const newSiteQuery = (domains: string) => ({
  key: [...queryKeys.siteRows, 'new', domains],
  read: (panel: Panel) => readNewSite(panel, domains),
});

export const hiddenProjectsQuery = {
  key: [...queryKeys.sites, 'projects'],
  read: (panel: Panel) => listHiddenProjects(panel.background),
};

export const phpVersionsQuery = { key: [...queryKeys.sites, 'php'], read: listPhpVersions };

export const setupQuery = { key: [...queryKeys.sites, 'setup'], read: knownSetup };

export const loginNamesQuery = {
  key: [...queryKeys.sites, 'login-names'],
  async read(panel: Panel) {
    const logins = await Promise.all(loginKinds.map((kind) => listLogins(panel, kind)));
    return logins.flat().map(({ name }) => name);
  },
};

const partOfSite =
  <Data>(part: string, read: (panel: Panel, site: Site) => Promise<Data>) =>
  (site: Site) => ({ key: queryKeys.sitePart(site.id, part), read: (panel: Panel) => read(panel, site) });

export const domainsQuery = partOfSite('domains', listDomains);
export const documentsQuery = partOfSite('documents', readDocuments);
export const proxiesQuery = partOfSite('proxies', listProxies);
export const configFileQuery = partOfSite('config', findConfigFile);
export const removalQuery = partOfSite('removal', planRemoval);

export const rewriteQuery = partOfSite('rewrite', async (panel, site) => {
  const files = await findRewriteFiles(panel, site);
  return { files, lines: await countRuleLines(panel, files.path) };
});

export const firstSiteReads = (): AnyQuery[] => [sitePagesQuery('')];
