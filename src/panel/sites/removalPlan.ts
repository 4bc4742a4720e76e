import { msg } from '../../locales';
import { siteOwner } from '../backups/owner';
import { isTaskOf } from '../backups/status';
import { hasCode, PanelError } from '../client/errors';
import type { Panel } from '../client/panel';
import { absolutePathRule, parseOrThrow } from '../client/rules';
import { listAllDatabases } from '../databases/list';
import { isWithin } from '../files/paths';
import { realPathFinder } from '../files/realPath';
import { isBarredToSites } from '../files/systemFolders';
import { isAccountOf, listAllFtpAccounts } from '../ftp/accounts';
import { listTasks } from '../tasks/list';
import { listHiddenProjects } from './projects';
import { siteRootRule } from './rules';
import { listAllSites, type SiteRef } from './sites';

export const siteParts = ['files', 'database', 'ftp', 'tasks'] as const;
export type SitePart = (typeof siteParts)[number];

/** What can go with a site, each by the path or name that the user is shown. */
export type Dependants = Record<SitePart, { id: number; name: string }[]>;

function overlaps(root: string, other: string) {
  const [one, two] = [root, other].map((path) => absolutePathRule.safeParse(path).data);
  return one !== undefined && two !== undefined && (isWithin(one, two) || isWithin(two, one));
}

type Root = Pick<SiteRef, 'path' | 'label'>;

const neighbourOf = (root: string, others: Root[]) => others.find(({ path }) => overlaps(root, path));

/** Why the site's root must stay, if it must. The panel would delete another site's files with it. */
export function reasonToKeepRoot({ path }: Pick<SiteRef, 'path'>, others: Root[]) {
  const neighbour = neighbourOf(path, others);
  if (neighbour) return msg('sites.remove.rootShared', { path, site: neighbour.label });
  return siteRootRule.safeParse(path).success ? null : msg('sites.remove.rootUnsafe', { path });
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
  if (neighbour) return msg('sites.remove.rootShared', { path, site: neighbour.label });
  return isBarredToSites(real) ? msg('sites.remove.rootUnsafe', { path }) : null;
}

export async function readSiteAmongOthers(panel: Panel, { id }: SiteRef) {
  const [sites, projects] = await Promise.all([listAllSites(panel), listHiddenProjects(panel)]);
  const site = sites.find((listed) => listed.id === id);
  if (!site) throw new PanelError('invalid', msg('sites.gone'));
  return { site, others: [...sites, ...projects].filter((other) => other.id !== id) };
}

/** What each option would take. Of several databases only the oldest can go, since its name must be typed. */
export async function planRemoval(panel: Panel, known: SiteRef) {
  const [{ site, others }, databases, accounts, tasks] = await Promise.all([
    readSiteAmongOthers(panel, known),
    listAllDatabases(panel),
    listAllFtpAccounts(panel),
    listTasks(panel),
  ]);
  const rootStays = reasonToKeepRoot(site, others) ?? (await reasonBehindLinks(panel, site, others));
  const linked = databases.filter(({ siteId }) => siteId === site.id).sort((a, b) => a.id - b.id);

  const dependants: Dependants = {
    files: [{ id: site.id, name: site.path }],
    database: linked.slice(0, 1).map(({ id, name }) => ({ id, name })),
    ftp: accounts
      .filter((account) => (rootStays ? account.siteId === site.id : isAccountOf(account, site)))
      .map(({ id, username }) => ({ id, name: username }))
      .sort((a, b) => a.id - b.id),
    tasks: tasks
      .filter(
        (task) => isTaskOf(task, siteOwner(site)) || (task.panelType === 'logs' && task.target === site.name),
      )
      .map(({ id, name }) => ({ id, name })),
  };
  return { dependants, rootStays, others, keptDatabases: linked.slice(1).map(({ name }) => name) };
}
