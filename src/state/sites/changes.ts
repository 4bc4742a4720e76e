import { msg, t } from '../../locales';
import type { Job } from '../../panel/client/job';
import type { Panel } from '../../panel/client/panel';
import type { Changed } from '../../panel/client/writeAndVerify';
import {
  addLogin,
  createSite,
  mainDomainOf,
  missingLogins,
  readNewSite,
  type MadeSite,
} from '../../panel/sites/create';
import { readableDomain } from '../../panel/sites/domainNames';
import type { Login, LoginKind, NewSite } from '../../panel/sites/newSite';
import { deleteSite, type Extras } from '../../panel/sites/remove';
import type { Site } from '../../panel/sites/sites';
import type { Change } from '../../runtime/change';
import { queryKeys } from '../queryKeys';
import { databaseTarget, ftpTarget, pathTarget, siteBackupTarget, siteTarget } from '../targets';

const listsOfParts = [queryKeys.siteRows, queryKeys.databases, queryKeys.ftp, queryKeys.files];

export interface SiteCreation extends Changed {
  made?: MadeSite;
}

/** A part that the panel dropped is a warning, so that it is told even if the form has been left. */
async function createAndCheck(panel: Panel, site: NewSite, job: Job): Promise<SiteCreation> {
  const created = await createSite(panel, site, job);
  const made = await readNewSite(panel, site.domains).catch(() => undefined);
  if (!made) return { verified: false };
  const warnings = missingLogins(site, made).map((kind) =>
    msg(`sites.${kind}.missing`, { name: site[kind].name }),
  );
  const domains = made.dropped.map(readableDomain).join(', ');
  if (domains) warnings.push(msg('sites.domains.notAdded', { domains }));
  return { ...created, made, warnings };
}

export function siteCreation(site: NewSite): Change<SiteCreation> {
  const name = readableDomain(mainDomainOf(site));
  return {
    touches: [`new-site:${name}`],
    title: msg('sites.create.job', { name }),
    run: (panel, job) => createAndCheck(panel, site, job),
    done: () => msg('sites.create.created', { name }),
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
