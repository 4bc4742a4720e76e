import { msg } from '../../locales';
import { readableName } from '../../panel/sites/domainNames';
import type { Disk } from '../../panel/system/status';
import { isCritical } from '../../panel/system/usage';
import type { Reading, Readings, Seen } from '../../storage/readings';
import { DAY_MS, MINUTE_MS } from '../../utils/durations';
import { formatPercent } from '../../utils/sizes';
import { certificateWarning } from '../sites/certificateWarning';
import type { Alert } from './alert';

/** More than this of one sort become one alert, so that they cannot crowd out everything else. */
const MOST_NAMED = 3;
const severities = ['bad', 'warning', 'muted'];

const serviceAlerts = (services: Seen['services'][]) =>
  services
    .filter(({ state, stoppedByUserAt }) => state === 'stopped' && !stoppedByUserAt)
    .map(({ id, name, pid }): Alert => ({
      kind: 'service',
      application: { id, name },
      subject: id,
      // The pid that a crash leaves behind tells it from an earlier one, even if no check came between.
      state: pid ? `stopped ${pid}` : 'stopped',
      severity: 'bad',
      title: msg('alerts.stopped', { name }),
    }));

function usageAlert(kind: 'disk' | 'inodes', path: string, usedPct = 0): Alert[] {
  if (!isCritical(usedPct)) return [];
  const title = msg(`alerts.${kind}`, { path, percent: formatPercent(usedPct) });
  return [{ kind, path, subject: path, state: Math.round(usedPct), severity: 'bad', title }];
}

const diskAlerts = (disks: Disk[]) =>
  disks.flatMap(({ path, usedPct, inodesUsedPct }) => [
    ...usageAlert('disk', path, usedPct),
    ...usageAlert('inodes', path, inodesUsedPct),
  ]);

function certificateAlert({ id, name, label, certificate }: Seen['sites'], ageMs: number): Alert[] {
  if (!certificate) return [];
  const count = certificate.daysLeft - Math.floor(ageMs / DAY_MS);
  const severity = certificateWarning({ ...certificate, daysLeft: count })?.tone;
  if (!severity) return [];
  const soon =
    count > 0 ? msg('alerts.certificate.expiresIn', { count }) : msg('alerts.certificate.expiresNow');
  const title = severity === 'bad' ? msg('alerts.certificate.expired') : soon;
  // Once dismissed, it comes back when the certificate has expired rather than every day.
  const state = `${certificate.endsOn} ${severity}`;
  return [{ kind: 'certificate', site: { id, name }, subject: name, state, severity, title, detail: label }];
}

function certificateAlerts(sites: Seen['sites'][], ageMs: number) {
  const alerts = sites
    .flatMap((site) => certificateAlert(site, ageMs))
    .sort((one, other) => (one.state < other.state ? -1 : 1));

  return (['bad', 'warning'] as const).flatMap((severity): Alert[] => {
    const some = alerts.filter((alert) => alert.severity === severity);
    const total = some.length;
    if (total <= MOST_NAMED) return some;
    return [
      {
        kind: 'certificate',
        subject: `* ${severity}`,
        state: total,
        severity,
        title: msg(`alerts.certificates.${severity}`, { total }),
      },
    ];
  });
}

type BackupFault = Seen['backups'];

function backupAlertsOf(
  faults: BackupFault[],
  of: BackupFault['kind'],
  fault: BackupFault['fault'],
): Alert[] {
  const owners = faults.filter((owner) => owner.kind === of && owner.fault === fault);
  const common = { kind: 'backup', of, severity: fault === 'failed' ? 'bad' : 'warning' } as const;
  const subjectOf = (name: string) => (fault === 'missing' ? name : `${name} ${of} ${fault}`);
  const total = owners.length;
  if (total > MOST_NAMED) {
    return [
      {
        ...common,
        subject: subjectOf('*'),
        state: total,
        title: msg(`alerts.backups.${fault}`, { owners: msg(`alerts.owners.${of}`, { total }) }),
      },
    ];
  }
  return owners.map(({ id, name, lastUsableAt }) => ({
    ...common,
    owner: { id, name },
    subject: subjectOf(name),
    state: lastUsableAt === null ? 'no-backup' : `since ${lastUsableAt}`,
    title: msg(`alerts.backup.${fault}`, { name: of === 'site' ? readableName(name) : name }),
  }));
}

const backupAlerts = (faults: BackupFault[]) =>
  (['failed', 'overdue', 'missing'] as const).flatMap((fault) => [
    ...backupAlertsOf(faults, 'database', fault),
    ...backupAlertsOf(faults, 'site', fault),
  ]);

function uncheckedAlerts(readings: Readings) {
  const hasUnknownService = readings.services?.items.some(({ state }) => state === 'unknown');
  return (['services', 'sites', 'backups'] as const)
    .filter((check) => readings[check]?.hasFailed || (check === 'services' && hasUnknownService))
    .map((check): Alert => ({
      kind: 'unchecked',
      subject: check,
      state: 'failed',
      severity: 'muted',
      title: msg(`alerts.unchecked.${check}`),
    }));
}

function dated<Item>(reading: Reading<Item> | undefined, rule: (items: Item[], ageMs: number) => Alert[]) {
  const checkedAt = Math.ceil((reading?.checkedAt ?? 0) / MINUTE_MS) * MINUTE_MS;
  return rule(reading?.items ?? [], Math.max(0, Date.now() - checkedAt)).map((alert) => ({
    ...alert,
    checkedAt,
  }));
}

/** All that a server's last readings show, worst first. */
export const findAlerts = (disks: Disk[], readings: Readings): Alert[] =>
  [
    ...dated(readings.services, serviceAlerts),
    ...diskAlerts(disks),
    ...dated(readings.sites, certificateAlerts),
    ...dated(readings.backups, backupAlerts),
    ...uncheckedAlerts(readings),
  ].sort((one, other) => severities.indexOf(one.severity) - severities.indexOf(other.severity));
