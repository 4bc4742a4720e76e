import { addRow, freePath, takeBackup, type Reference } from '../databases/jobs';
import { databasesOf } from '../databases/state';
import { describe, freeBytesAt, JobError, requireSpace, type ActedJob } from '../helper/job';
import type { Machine } from '../machine/machine';
import { sitesOf, type Site } from '../sites/state';
import { writeArchive } from './archives';

export function openSite(machine: Machine, { id }: Reference) {
  const site = sitesOf(machine).get(id);
  if (!site) throw new JobError('siteGone');
  return site;
}

/** Other sites' roots, relative to this one's. */
export const innerRoots = (machine: Machine, site: Site) =>
  sitesOf(machine)
    .all.filter(({ path }) => path.startsWith(`${site.path}/`) && machine.disk.exists(path))
    .map(({ path }) => path.slice(site.path.length + 1));

const linkedTo = (machine: Machine, site: Reference) =>
  databasesOf(machine).all.filter(({ pid }) => pid === site.id);

function takeSiteBackup(machine: Machine, reference: Reference, isScheduled = false) {
  const { id, name, path: root } = openSite(machine, reference);
  if (!machine.disk.exists(root)) throw new JobError('notFound', { path: root });
  requireSpace(machine, '/www/backup', machine.disk.size(root));
  const dumps = [];
  const failures = [];
  for (const database of linkedTo(machine, reference)) {
    try {
      dumps.push(takeBackup(machine, database));
    } catch (error) {
      failures.push({ name: database.name, cause: describe(error) });
    }
  }
  const ending =
    (isScheduled ? '_daily' : '') + (dumps.length > 0 ? `_db${dumps.map((dump) => dump.id).join('-')}` : '');
  const path = freePath(
    machine,
    'yyyyMMdd_HHmmss',
    (stamp) => `/www/backup/site/${name}_${stamp}${ending}.tar.gz`,
  );
  writeArchive(machine, root, path);
  return { ...addRow(machine, 0, id, path), dumps, failures };
}

/** Makes the backup of a task whose script runs the helper. Like the stand-in's other tasks, it prunes nothing. */
export function runBackupScript(machine: Machine, script: string) {
  const encoded = /helper\.py task (\S+)/.exec(script)?.[1];
  if (!encoded) return [];
  const { site, database } = JSON.parse(atob(encoded)).params;
  const printed = (ending: object) => [JSON.stringify({ id: 'task', ...ending })];
  try {
    return printed({
      result: site ? takeSiteBackup(machine, site, true) : takeBackup(machine, database, true),
    });
  } catch (error) {
    if (!(error instanceof JobError)) throw error;
    return printed({ error: { code: error.code, data: error.data } });
  }
}

export const siteBackupJobs = {
  async 'backups.back_up_site'({ site }: { site: Reference }, machine: Machine, job: ActedJob) {
    job.lock(`site:${site.id}`);
    job.journal(() => undefined);
    if (linkedTo(machine, site).length > 0) await job.step('dumping', 1400, 100);
    await job.step('packing', 2400, 100);
    job.commit();
    return takeSiteBackup(machine, site);
  },

  'backups.inspect_site'(params: { site: Reference; measures: boolean }, machine: Machine) {
    const site = openSite(machine, params.site);
    const { disk } = machine;
    return {
      sizeBytes: params.measures && disk.exists(site.path) ? disk.size(site.path) : null,
      freeBytes: freeBytesAt(machine, '/www/backup'),
      sharedWith: sitesOf(machine).all.flatMap((other) =>
        other !== site && other.path === site.path ? other.name : [],
      ),
      leftAlone: innerRoots(machine, site),
    };
  },
};
