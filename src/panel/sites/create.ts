import { msg, t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { createDatabase } from '../databases/manage';
import { LOCALHOST } from '../databases/rules';
import { findFolder, statPath } from '../files/listing';
import { realPath } from '../files/realPath';
import { agreeOrCancel } from '../client/job';
import { isBarredToSites } from '../files/systemFolders';
import { createFtpAccount } from '../ftp/manage';
import { formatDomain, isSameDomain, readableName, type Domain } from './domainNames';
import { domainsMissing, listDomains, refuseTakenDomains } from './domains';
import { listLogins, readLinks } from './links';
import { loginKinds, newSiteRule, type Login, type LoginKind, type NewSite } from './newSite';
import { domainsIn, mainDomainIn } from './rules';
import { searchSites, writeSite, type Site } from './sites';

const CHARSET = 'utf8mb4';

export function mainDomainOf({ domains }: Pick<NewSite, 'domains'>) {
  const main = mainDomainIn(domains);
  if (!main) throw new PanelError('invalid', msg('sites.rules.noDomain'));
  return main;
}

/** Newest first. BaoTa adds the port to the name where a site on another port already has it. */
async function sitesNamedAfter(panel: Panel, { name, port }: Domain) {
  const labels = [name, `${name}_${port}`].map(readableName);
  const found = await searchSites(panel, name);
  return found.filter(({ label }) => labels.includes(label)).sort((a, b) => b.id - a.id);
}

async function refuseTakenName(panel: Panel, kind: LoginKind, { isWanted, name }: NewSite[LoginKind]) {
  if (isWanted && (await listLogins(panel, kind)).some((login) => login.name === name)) {
    throw new PanelError('invalid', msg(`sites.${kind}.taken`, { name }));
  }
}

/** The panel would also take a file for a root, and follows a link to wherever it leads. */
async function inspectRoot(panel: Panel, path: string) {
  const [entry, destination] = await Promise.all([statPath(panel, path), realPath(panel, path)]);
  if (isBarredToSites(destination)) throw new PanelError('invalid', msg('sites.rules.systemFolder'));
  if (!entry) return { isEmpty: true };
  const folder = await findFolder(panel, path);
  if (!folder) throw new PanelError('invalid', msg('ftp.rules.notAFolder', { path }));
  return { isEmpty: folder.total === 0 };
}

/** With any of these left out, some edition crashes after it has made part of the site. */
function requestFor(site: NewSite, main: Domain) {
  const { database, ftp } = site;
  const others = domainsIn(site.domains).filter((domain) => !isSameDomain(domain, main));
  return {
    webname: JSON.stringify({
      domain: main.name,
      domainlist: others.map(formatDomain),
      count: others.length,
    }),
    port: main.port,
    path: site.path,
    version: site.phpVersion,
    type: 'PHP',
    type_id: 0,
    ps: readableName(main.name),
    set_ssl: 0,
    ftp: String(ftp.isWanted),
    ...(ftp.isWanted && { ftp_username: ftp.name, ftp_password: ftp.password }),
    sql: database.isWanted ? 'MySQL' : 'false',
    ...(database.isWanted && { datauser: database.name, datapassword: database.password, codeing: CHARSET }),
  };
}

/** Verifies the site alone. `readNewSite` tells which of its parts came with it. */
export async function createSite(panel: Panel, typed: NewSite, job: Job) {
  const site = parseOrThrow(newSiteRule, typed);
  const main = mainDomainOf(site);
  const [namesakes, root] = await Promise.all([
    sitesNamedAfter(panel, main),
    inspectRoot(panel, site.path),
    refuseTakenDomains(panel, domainsIn(site.domains)),
    ...loginKinds.map((kind) => refuseTakenName(panel, kind, site[kind])),
  ]);
  if (!root.isEmpty) {
    await agreeOrCancel(job, {
      title: t('sites.create.usedRootQuestion'),
      message: t('sites.create.usedRootMessage', { path: site.path }),
      action: t('sites.create.usedRootAction'),
      destructive: true,
    });
  }
  return writeAndVerify({
    send: () => writeSite(panel, 'AddSite', requestFor(site, main)),
    readBack: async () => (await sitesNamedAfter(panel, main)).length > namesakes.length,
  });
}

/** What the server has of a site that was asked for. The panel drops a part that fails and says no more. */
export async function readNewSite(panel: Panel, domains: string) {
  const [site] = await sitesNamedAfter(panel, mainDomainOf({ domains }));
  if (!site) throw new PanelError('no-effect');
  const [bound, links] = await Promise.all([listDomains(panel, site), readLinks(panel, site.id)]);
  return { site, bound, dropped: domainsMissing(domainsIn(domains), bound), links };
}

export type MadeSite = Awaited<ReturnType<typeof readNewSite>>;

export const missingLogins = (asked: NewSite, { links }: MadeSite) =>
  loginKinds.filter(
    (kind) => asked[kind].isWanted && !links[kind].some(({ name }) => name === asked[kind].name),
  );

/** Unlike `AddSite`, these calls say why they fail. */
export function addLogin(panel: Panel, site: Site, kind: LoginKind, { name, password }: Login) {
  const login = { username: name, password };
  return kind === 'database'
    ? createDatabase(panel, { ...login, name, access: LOCALHOST, charset: CHARSET }, site.id)
    : createFtpAccount(panel, { ...login, path: site.path, note: site.label }, site.id);
}
