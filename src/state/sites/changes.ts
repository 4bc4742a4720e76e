import { msg, t } from '../../locales';
import { addLogin, createSite, mainDomainOf, type SiteCreated } from '../../panel/sites/create';
import { readableDomain } from '../../panel/sites/domainNames';
import { loginKinds, type Login, type LoginKind, type NewSite } from '../../panel/sites/newSite';
import { controlNodeProject, type NodeCommand } from '../../panel/sites/nodeProjects';
import { deleteSite, resumeDeletion, SITE_DELETION, type Extras } from '../../panel/sites/remove';
import { siteRefSchema, type Site, type SiteRef } from '../../panel/sites/sites';
import type { Change, Resumer } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { databaseTarget, ftpTarget, pathTarget, siteBackupTarget, siteTarget, taskTarget } from '../targets';
import { configTargets, reloadTargets } from './defineSettingChange';
import { nodeProjectsQuery } from './queries';

const listsOfParts = [
  queryKeys.siteRows,
  queryKeys.databases,
  queryKeys.ftp,
  queryKeys.files,
  queryKeys.tasks,
  queryKeys.backups,
];

const loginTarget = (kind: LoginKind, { name }: { name: string }) =>
  kind === 'database' ? databaseTarget({ name }) : ftpTarget({ username: name });

export function siteCreation(site: NewSite): Change<SiteCreated> {
  const name = readableDomain(mainDomainOf(site));
  const logins = loginKinds
    .filter((kind) => site[kind].isWanted)
    .map((kind) => loginTarget(kind, site[kind]));
  return {
    touches: [...reloadTargets(name), pathTarget(site.path), ...logins],
    title: msg('sites.create.job', { name }),
    run: (panel, job) => createSite(panel, site, job),
    done: () => msg('sites.create.created', { name }),
    quiet: true,
    refresh: listsOfParts,
  };
}

export const loginAddition = (site: Site, kind: LoginKind, login: Login): Change => ({
  touches: [siteTarget(site), loginTarget(kind, login), ...(kind === 'ftp' ? [pathTarget(site.path)] : [])],
  title: msg(`sites.${kind}.job`, { login: login.name, name: site.label }),
  run: (panel) => addLogin(panel, site, kind, login),
  done: () => msg('sites.added', { name: login.name }),
  refresh: listsOfParts,
});

/** Its own dialog has asked already. A database, as everywhere, also needs its name typed. */
export function siteDeletion(site: SiteRef, extras: Extras): Change {
  const { files = [], database = [], ftp = [], tasks = [] } = extras;
  return {
    touches: [
      ...configTargets(site),
      siteBackupTarget(site),
      ...files.map(({ name }) => pathTarget(name)),
      ...database.map(databaseTarget),
      ...ftp.map((account) => loginTarget('ftp', account)),
      ...tasks.map(taskTarget),
    ],
    title: msg('sites.remove.job', { name: site.label }),
    confirm: database[0] && {
      title: t('sites.remove.question', { name: database[0].name }),
      message: t('sites.remove.databaseMessage', { name: site.label }),
      action: t('common.delete'),
      destructive: true,
      typedName: database[0].name,
    },
    run: (panel, job) => deleteSite(panel, site, extras, job),
    done: () => msg('sites.remove.done', { name: site.label }),
    refresh: listsOfParts,
    long: true,
  };
}

export const siteDeletionResumer: Resumer = {
  kind: SITE_DELETION,
  resume(data) {
    const site = siteRefSchema.parse(data);
    return { ...siteDeletion(site, {}), run: (panel, job) => resumeDeletion(panel, site, job) };
  },
};

export function nodeCommand(project: SiteRef, command: NodeCommand): Change {
  const words = { name: project.label, path: project.path };
  return {
    touches: [siteTarget(project), ...(command === 'stop' ? [] : [pathTarget(project.path)])],
    title: msg(`sites.node.${command}.job`, words),
    confirm: {
      title: t(`sites.node.${command}.question`, words),
      message: t(`sites.node.${command}.message`, words),
      action: t(`sites.node.${command}.action`),
      destructive: command === 'stop',
    },
    run: (panel, job) => controlNodeProject(panel, project.name, command, job),
    done: () => msg(`sites.node.${command}.done`, words),
    refresh: [nodeProjectsQuery.key, queryKeys.siteParts(project.id)],
  };
}
