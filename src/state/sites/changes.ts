import { msg, t } from '../../locales';
import { addLogin, createSite, mainDomainOf } from '../../panel/sites/create';
import { readableDomain } from '../../panel/sites/domainNames';
import type { Login, LoginKind, NewSite } from '../../panel/sites/newSite';
import { deleteSite, type Extras } from '../../panel/sites/remove';
import type { Site } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { databaseTarget, ftpTarget, pathTarget, siteBackupTarget, siteTarget } from '../targets';

const listsOfParts = [queryKeys.siteRows, queryKeys.databases, queryKeys.ftp, queryKeys.files];

export function siteCreation(site: NewSite): Change {
  const name = readableDomain(mainDomainOf(site));
  return {
    touches: [`new-site:${name}`],
    title: msg('sites.create.job', { name }),
    run: (panel, job) => createSite(panel, site, job),
    done: () => msg('sites.create.done', { name }),
    quiet: true,
    refresh: listsOfParts,
  };
}

export const loginAddition = (site: Site, kind: LoginKind, login: Login): Change => ({
  touches: [siteTarget(site)],
  title: msg(`sites.${kind}.job`, { login: login.name, name: site.label }),
  run: (panel) => addLogin(panel, site, kind, login),
  done: () => msg('sites.added', { name: login.name }),
  refresh: listsOfParts,
});

/** Its own dialog has asked already. A database, as everywhere, also needs its name typed. */
export const siteDeletion = (site: Site, extras: Extras): Change => ({
  touches: [
    siteTarget(site),
    siteBackupTarget(site),
    ...(extras.files ? [pathTarget(extras.files)] : []),
    ...(extras.database ? [databaseTarget({ name: extras.database })] : []),
    ...(extras.ftp ? [ftpTarget({ username: extras.ftp })] : []),
  ],
  title: msg('sites.remove.job', { name: site.label }),
  confirm: extras.database
    ? {
        title: t('sites.remove.question', { name: extras.database }),
        message: t('sites.remove.databaseMessage', { name: site.label }),
        action: t('common.delete'),
        destructive: true,
        typedName: extras.database,
      }
    : undefined,
  run: (panel) => deleteSite(panel, site, extras),
  done: () => msg('sites.remove.done', { name: site.label }),
  refresh: listsOfParts,
  long: true,
});
