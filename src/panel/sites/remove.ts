import { t } from '../../locales';
import { PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { absolutePathRule } from '../client/rules';
import { verified } from '../client/verified';
import { statPath } from '../files/listing';
import { isWithin } from '../files/paths';
import { readLinks } from './links';
import { loginKinds } from './newSite';
import { listHiddenProjects } from './projects';
import { siteRootRule } from './rules';
import { listAllSites, readSite, type Site } from './sites';

export const siteParts = ['files', ...loginKinds] as const;
export type SitePart = (typeof siteParts)[number];

/** What is to go with a site, each by the path or name that the user was shown. */
export type Extras = Partial<Record<SitePart, string>>;

function overlaps(root: string, other: string) {
  const [one, two] = [root, other].map((path) => absolutePathRule.safeParse(path).data);
  return one !== undefined && two !== undefined && (isWithin(one, two) || isWithin(two, one));
}

/** Why the site's root must stay, if it must. The panel would delete another site's files with it. */
export function reasonToKeepRoot({ path }: Pick<Site, 'path'>, others: Pick<Site, 'path' | 'label'>[]) {
  const neighbour = others.find((other) => overlaps(path, other.path));
  if (neighbour) return t('sites.remove.rootShared', { path, site: neighbour.label });
  return siteRootRule.safeParse(path).success ? null : t('sites.remove.rootUnsafe', { path });
}

/** What each option would take. Of several databases or FTP accounts, the panel deletes only the oldest. */
export async function planRemoval(panel: Panel, { id }: Site) {
  const [sites, projects, links] = await Promise.all([
    listAllSites(panel),
    listHiddenProjects(panel),
    readLinks(panel, id),
  ]);
  const site = sites.find((listed) => listed.id === id);
  if (!site) throw new PanelError('invalid', t('sites.gone'));
  const others = [...sites, ...projects].filter((other) => other.id !== id);
  const named: Extras = { files: site.path, database: links.database[0]?.name, ftp: links.ftp[0]?.name };
  return {
    named,
    rootStays: reasonToKeepRoot(site, others),
    alsoLinked: loginKinds.flatMap((kind) => links[kind].slice(1).map(({ name }) => name)),
    /** The panel deletes every log whose name starts with the site's. */
    losingLogs: others.filter(({ name }) => name.startsWith(site.name)).map(({ label }) => label),
  };
}

export type RemovalPlan = Awaited<ReturnType<typeof planRemoval>>;

async function refuseIfChanged(panel: Panel, site: Site, extras: Extras) {
  const { named, rootStays } = await planRemoval(panel, site);
  if (extras.files && rootStays) throw new PanelError('invalid', rootStays);
  if (siteParts.some((part) => extras[part] && extras[part] !== named[part])) {
    throw new PanelError('invalid', t('sites.remove.changed'));
  }
}

async function readLeftovers(panel: Panel, site: Site, extras: Extras) {
  const [root, links] = await Promise.all([
    extras.files && statPath(panel, extras.files),
    readLinks(panel, site.id),
  ]);
  const logins = loginKinds.flatMap((kind) => links[kind].filter(({ name }) => name === extras[kind]));
  return [...(root ? [extras.files] : []), ...logins.map(({ name }) => name)];
}

export async function deleteSite(panel: Panel, site: Site, extras: Extras) {
  const hasExtras = siteParts.some((part) => extras[part]);
  if (hasExtras) await refuseIfChanged(panel, site, extras);

  const params = {
    id: site.id,
    webname: site.name,
    ...(extras.files && { path: 1 }),
    ...(extras.database && { database: 1 }),
    ...(extras.ftp && { ftp: 1 }),
  };
  const deleted = await verified({
    send: () => panel.write('/site?action=DeleteSite', params, { pace: 'long' }),
    readBack: async () => (await readSite(panel, site)) === null,
  });

  const left = hasExtras ? await readLeftovers(panel, site, extras).catch(() => null) : [];
  if (deleted.verified && left?.length) {
    throw new PanelError(
      'no-effect',
      t('sites.remove.leftovers', { name: site.label, left: left.join(', ') }),
    );
  }
  return { verified: deleted.verified && left !== null };
}
