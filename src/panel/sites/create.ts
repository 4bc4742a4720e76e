import { msg, t, type Message } from '../../locales';
import { isOlderThan } from '../client/edition';
import { FieldError, PanelError, reasonOf } from '../client/errors';
import { agreeOrCancel, type Job } from '../client/job';
import type { Panel } from '../client/panel';
import { parseOrThrow } from '../client/rules';
import type { Changed } from '../client/writeAndVerify';
import { createDatabase } from '../databases/manage';
import { LOCALHOST } from '../databases/rules';
import { findFolder, statPath } from '../files/listing';
import { setPermissions } from '../files/permissions';
import { realPath } from '../files/realPath';
import { isBarredToSites } from '../files/systemFolders';
import { createFtpAccount } from '../ftp/manage';
import { editConfig } from './configEdits';
import { vhostPath } from './configFiles';
import { formatDomain, isSameDomain, readableDomain, readableName, type Domain } from './domainNames';
import { domainsMissing, listDomains, refuseTakenDomains } from './domains';
import { listLogins, readLinks } from './links';
import { testBeforeWriting, writeLive } from './live';
import { loginKinds, newSiteRule, type Login, type LoginKind, type NewSite } from './newSite';
import { withSourceHidden } from './phpSource';
import { applyPreset } from './presets';
import { deleteSite } from './remove';
import { domainsIn, mainDomainIn } from './rules';
import { searchSites, STATIC, writeSite, type Site } from './sites';
import { findUserInis, returnUserInis } from './userIni';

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
    throw new FieldError(`${kind}.name`, msg(`sites.${kind}.taken`, { name }));
  }
}

/** The panel would also take a file for a root, and follows a link to wherever it leads. */
async function inspectRoot(panel: Panel, path: string) {
  const [entry, destination] = await Promise.all([statPath(panel, path), realPath(panel, path)]);
  if (isBarredToSites(destination)) throw new FieldError('path', msg('sites.rules.systemFolder'));
  if (!entry) return { isNew: true, isEmpty: true };
  const folder = await findFolder(panel, path);
  if (!folder) throw new FieldError('path', msg('ftp.rules.notAFolder', { path }));
  return { isNew: false, isEmpty: folder.total === 0 };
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

/** BaoTa 11.8 leaves a new root to root, unless an FTP account came with it, and PHP then cannot write there. */
async function giveRootToWww(panel: Panel, path: string, job: Job) {
  if (panel.edition.family !== 'baota' || isOlderThan(panel.edition, '11.8')) return;
  await setPermissions(panel, { path, owner: 'www', group: 'www' }, job);
}

function warningsOfParts(asked: NewSite, made: MadeSite) {
  const warnings = missingLogins(asked, made).map((kind) =>
    msg(`sites.${kind}.missing`, { name: asked[kind].name }),
  );
  const domains = made.dropped.map(readableDomain).join(', ');
  return domains ? [...warnings, msg('sites.domains.notAdded', { domains })] : warnings;
}

export interface SiteCreated extends Changed {
  made?: MadeSite;
  /** Those of its warnings that `made` does not show. */
  setupWarnings?: Message[];
}

/** Each part that is missing is a warning, so that it is told even if the form has been left. */
export async function createSite(panel: Panel, typed: NewSite, job: Job): Promise<SiteCreated> {
  const site = parseOrThrow(newSiteRule(panel.edition), typed);
  const main = mainDomainOf(site);
  const [namesakes, root, config] = await Promise.all([
    sitesNamedAfter(panel, main),
    inspectRoot(panel, site.path),
    testBeforeWriting(panel),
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
  const userInis = root.isEmpty ? [] : await findUserInis(panel, site.path);

  // A step that fails from here on is a warning, since the site is there by then.
  const setupWarnings: Message[] = [];
  const warnOf = (step: 'userIni' | 'owner' | 'source' | 'preset') => (error: unknown) =>
    setupWarnings.push(msg(`sites.create.${step}Failed`, { reason: reasonOf(error) }));
  const created = await writeLive(panel, job, {
    config,
    send: () => writeSite(panel, 'AddSite', requestFor(site, main)),
    readBack: async () => (await sitesNamedAfter(panel, main)).length > namesakes.length,
    async takeBack() {
      const { site: newest, links } = await readNewSite(panel, site.domains);
      if (!namesakes.some(({ id }) => id === newest.id)) await deleteSite(panel, newest, links, job);
    },
  }).finally(() => returnUserInis(panel, userInis, job).catch(warnOf('userIni')));

  const made = await readNewSite(panel, site.domains).catch(() => undefined);
  if (!made || namesakes.some(({ id }) => id === made.site.id)) {
    return { verified: false, warnings: [msg('sites.create.unchecked'), ...setupWarnings] };
  }
  setupWarnings.push(...(created.warnings ?? []));
  if (root.isNew) await giveRootToWww(panel, site.path, job).catch(warnOf('owner'));
  if (!root.isEmpty && site.phpVersion === STATIC) {
    await editConfig(panel, vhostPath(made.site), withSourceHidden, job).catch(warnOf('source'));
  }
  if (site.preset !== 'none') await applyPreset(panel, made.site, site.preset, job).catch(warnOf('preset'));
  return { ...created, made, setupWarnings, warnings: [...warningsOfParts(site, made), ...setupWarnings] };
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
