import { msg } from '../../locales';
import { PanelError } from '../../panel/client/errors';
import type { Panel } from '../../panel/client/panel';
import { statPath } from '../../panel/files/listing';
import { checkSite } from '../../panel/sites/check';
import { countRuleLines, findConfigFile, findRewriteFiles } from '../../panel/sites/configFiles';
import { readNewSite } from '../../panel/sites/create';
import { listDomains } from '../../panel/sites/domains';
import { listLogins } from '../../panel/sites/links';
import { loginKinds } from '../../panel/sites/newSite';
import { listNodeProjects, readNodeLog } from '../../panel/sites/nodeProjects';
import { protectionIn } from '../../panel/sites/password';
import { findPasswordGap } from '../../panel/sites/passwordCover';
import { listPhpVersions } from '../../panel/sites/php';
import { readPhpLimits } from '../../panel/sites/phpLimits';
import { listHiddenProjects } from '../../panel/sites/projects';
import { listProxiedSites, listProxies } from '../../panel/sites/proxies';
import { includesRedirects, listRedirects } from '../../panel/sites/redirects';
import { planRemoval } from '../../panel/sites/removalPlan';
import { listSites } from '../../panel/sites/search';
import { listServableFolders, servedFolderIn } from '../../panel/sites/servedFolder';
import { readDocuments } from '../../panel/sites/settings';
import { listAllSites, readSite, type Site } from '../../panel/sites/sites';
import { readVhosts } from '../../panel/sites/vhost';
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

export const proxiedSitesQuery = { key: [...queryKeys.siteRows, 'proxied'], read: listProxiedSites };

export const nodeProjectsQuery = { key: [...queryKeys.sites, 'node'], read: listNodeProjects };

export const phpLimitsQuery = (version: string) => ({
  key: [...queryKeys.sites, 'php-limits', version],
  read: (panel: Panel) => readPhpLimits(panel, version),
});

/** Apart from the site's other reads, since it follows every change on the server. */
export const siteCheckQuery = (site: Site) => ({
  key: [...queryKeys.sites, 'check', site.id],
  read: (panel: Panel) => checkSite(panel, site),
});

export const entryQuery = (path: string) => ({
  key: [...queryKeys.files, 'entry', path],
  async read(panel: Panel) {
    const entry = await statPath(panel, path);
    if (!entry) throw new PanelError('failed', msg('helper.errors.notFound'));
    return entry;
  },
});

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

export const redirectsQuery = partOfSite('redirects', listRedirects);
export const servableFoldersQuery = partOfSite('folders', listServableFolders);
export const nodeLogQuery = partOfSite('log', (panel, { name }) => readNodeLog(panel, name));

/** The settings that live only in the site's config. */
export const vhostQuery = partOfSite('vhost', async (panel, site) => {
  const vhosts = await readVhosts(panel, site);
  return {
    webServer: vhosts.webServer,
    servedFolder: servedFolderIn(vhosts.live, site),
    protection: protectionIn(vhosts),
    passwordGap: findPasswordGap(vhosts, site),
    appliesRedirects: includesRedirects(vhosts),
  };
});

export const rewriteQuery = partOfSite('rewrite', async (panel, site) => {
  const files = await findRewriteFiles(panel, site);
  return { files, lines: await countRuleLines(panel, files.path) };
});

export const firstSiteReads = (): AnyQuery[] => [sitePagesQuery('')];
