import { msg, t, verbatim } from '../../locales';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { absolutePathRule, parseOrThrow } from '../client/rules';
import { writeAndVerify } from '../client/writeAndVerify';
import { statPath } from '../files/listing';
import { isWithin } from '../files/paths';
import { realPathFinder } from '../files/realPath';
import { isBarredToSites } from '../files/systemFolders';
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

type Root = Pick<Site, 'path' | 'label'>;

const neighbourOf = (root: string, others: Root[]) => others.find(({ path }) => overlaps(root, path));

/** Why the site's root must stay, if it must. The panel would delete another site's files with it. */
export function reasonToKeepRoot({ path }: Pick<Site, 'path'>, others: Root[]) {
  const neighbour = neighbourOf(path, others);
  if (neighbour) return t('sites.remove.rootShared', { path, site: neighbour.label });
  return siteRootRule.safeParse(path).success ? null : t('sites.remove.rootUnsafe', { path });
}

/** Links can make one folder of two roots that look unrelated. */
async function reasonBehindLinks(panel: Panel, { path }: Root, others: Root[]) {
  const realPath = realPathFinder(panel);
  // A root that cannot be followed, such as a proxy's empty one, is compared as it is written.
  async function follow(root: string) {
    try {
      return await realPath(parseOrThrow(absolutePathRule, root));
    } catch (error) {
      if (hasCode(error, 'invalid', 'failed')) return root;
      throw error;
    }
  }
  const [real, realOthers] = await Promise.all([
    follow(path),
    Promise.all(others.map(async (other) => ({ label: other.label, path: await follow(other.path) }))),
  ]);
  const neighbour = neighbourOf(real, [...others, ...realOthers]);
  if (neighbour) return t('sites.remove.rootShared', { path, site: neighbour.label });
  return isBarredToSites(real) ? t('sites.remove.rootUnsafe', { path }) : null;
}

/** What each option would take. Of several databases or FTP accounts, the panel deletes only the oldest. */
export async function planRemoval(panel: Panel, { id }: Site) {
  const [sites, projects, links] = await Promise.all([
    listAllSites(panel),
    listHiddenProjects(panel),
    readLinks(panel, id),
  ]);
  const site = sites.find((listed) => listed.id === id);
  if (!site) throw new PanelError('invalid', msg('sites.gone'));
  const others = [...sites, ...projects].filter((other) => other.id !== id);
  const named: Extras = { files: site.path, database: links.database[0]?.name, ftp: links.ftp[0]?.name };
  return {
    named,
    rootStays: reasonToKeepRoot(site, others) ?? (await reasonBehindLinks(panel, site, others)),
    alsoLinked: loginKinds.flatMap((kind) => links[kind].slice(1).map(({ name }) => name)),
    /** The panel deletes every log whose name starts with the site's. */
    losingLogs: others.filter(({ name }) => name.startsWith(site.name)).map(({ label }) => label),
  };
}

async function refuseIfChanged(panel: Panel, site: Site, extras: Extras) {
  const { named, rootStays } = await planRemoval(panel, site);
  if (extras.files && rootStays) throw new PanelError('invalid', verbatim(rootStays));
  if (siteParts.some((part) => extras[part] && extras[part] !== named[part])) {
    throw new PanelError('invalid', msg('sites.remove.changed'));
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
  const deleted = await writeAndVerify({
    send: () => panel.write('/site?action=DeleteSite', params, { pace: 'long' }),
    readBack: async () => (await readSite(panel, site)) === null,
  });

  const left = hasExtras ? await readLeftovers(panel, site, extras).catch(() => null) : [];
  if (deleted.verified && left?.length) {
    throw new PanelError(
      'no-effect',
      msg('sites.remove.leftovers', { name: site.label, left: left.join(', ') }),
    );
  }
  return { verified: deleted.verified && left !== null };
}
