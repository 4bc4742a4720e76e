import { t } from '../../locales';
import type { Application } from '../../panel/applications/list';
import type { Database } from '../../panel/databases/list';
import type { Site } from '../../panel/sites/sites';
import type { Disk } from '../../panel/system/status';
import { fullDisks } from '../../panel/system/usage';
import { formatPercent } from '../../utils/sizes';
import { certificateWarning } from '../sites/certificateWarning';
import type { Alert } from './alert';

/** More than this are one alert, so that they cannot crowd out everything else. */
const MOST_NAMED = 3;

export const diskAlerts = (disks: Disk[]): Alert[] =>
  fullDisks({ disks }).map(({ path, usedPct }) => ({
    kind: 'disk',
    path,
    subject: path,
    state: formatPercent(usedPct),
    severity: 'bad',
    title: t('overview.attention.disk', { path, percent: formatPercent(usedPct) }),
  }));

export const serviceAlerts = (stopped: Application[]): Alert[] =>
  stopped.map((application) => ({
    kind: 'service',
    application,
    subject: application.id,
    state: 'stopped',
    severity: 'bad',
    title: t('overview.attention.stopped', { name: application.name }),
  }));

export const certificateAlerts = (sites: Site[]) =>
  sites.flatMap((site): Alert | [] => {
    const warning =
      site.status === 'running' && site.projectType === null && certificateWarning(site.certificate);
    if (!warning) return [];
    return {
      kind: 'certificate',
      site,
      subject: site.name,
      // Once dismissed, it comes back when the certificate has expired rather than every day.
      state: `${site.certificate?.endsOn} ${warning.tone}`,
      severity: warning.tone,
      title: warning.text,
      detail: site.label,
    };
  });

export function backupAlerts(databases: Database[]): Alert[] {
  const unprotected = databases.filter(({ backupCount }) => backupCount === 0);
  const total = unprotected.length;
  const common = { kind: 'backup', severity: 'warning' } as const;
  if (total > MOST_NAMED) {
    return [
      { ...common, subject: '*', state: String(total), title: t('overview.attention.noBackups', { total }) },
    ];
  }
  return unprotected.map(({ id, name }) => ({
    ...common,
    database: { id, name },
    subject: name,
    state: 'no-backup',
    title: t('overview.attention.noBackup', { name }),
  }));
}
