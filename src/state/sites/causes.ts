import type { Application } from '../../panel/applications/list';
import type { PathFault, SiteCheck } from '../../panel/sites/check';
import type { Clue } from '../../panel/sites/clues';
import type { PasswordGap } from '../../panel/sites/passwordCover';
import type { Site } from '../../panel/sites/sites';
import type { ConfigFault } from '../../panel/webServer/config';

export type Cause =
  | { kind: 'service'; application: Application }
  | { kind: 'config'; fault: ConfigFault }
  | { kind: 'password'; gap: PasswordGap }
  | { kind: 'loop' | 'unknown' }
  | Clue
  | PathFault;

const isAboutMysql = /mysql|SQLSTATE|PDOException|database/i;

const findStopped = (applications: Application[], isSought: (application: Application) => boolean) =>
  applications.find((application) => application.state === 'stopped' && isSought(application));

/** The web server or else the site's PHP, if it is stopped. */
export const stoppedServiceOf = ({ phpVersion }: Pick<Site, 'phpVersion'>, applications: Application[]) =>
  findStopped(applications, ({ kind }) => kind === 'web') ??
  findStopped(applications, ({ id }) => id === `php-fpm-${phpVersion}`);

function causeOfFailure(
  { answer, clue, pathFault, state }: SiteCheck,
  applications: Application[],
): Cause | null {
  const mysql = findStopped(applications, ({ kind }) => kind === 'database');
  if ('failure' in answer && answer.failure === 'loop') return { kind: 'loop' };
  if (clue?.kind === 'proxy' || clue?.kind === 'rules') return clue;
  if (pathFault && pathFault.kind !== 'noDocument') return pathFault;
  if (clue && !(mysql && clue.kind === 'php' && isAboutMysql.test(clue.message))) return clue;
  // With any status but 403, some rule or proxy answered in place of the missing document.
  if (state === 'refusing') return 'status' in answer && answer.status === 403 ? pathFault : null;
  return mysql ? { kind: 'service', application: mysql } : null;
}

/** What to fix, most urgent first. A broken config or a stopped PHP is told even while the front page answers. */
export function causesOf(check: SiteCheck | undefined, site: Site, applications: Application[]): Cause[] {
  const config: Cause[] = check?.fault ? [{ kind: 'config', fault: check.fault }] : [];
  if (site.status === 'stopped') return config;

  const application = stoppedServiceOf(site, applications);
  // A web server cannot be started until its config loads.
  if (application?.kind === 'web') return [...config, { kind: 'service', application }];
  if (application) return [{ kind: 'service', application }, ...config];

  if (check?.state !== 'down' && check?.state !== 'refusing') return config;
  const cause = causeOfFailure(check, applications);
  if (cause) return [cause, ...config];
  return config.length === 0 && check.state === 'down' ? [{ kind: 'unknown' }] : config;
}
